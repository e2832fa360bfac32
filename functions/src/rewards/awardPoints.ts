import {createInvalidFieldError} from '../../../domain/callError';
import {getPurchasePoints} from '../../../domain/rewards/points';
import type {CallDefinition} from '../core/callDefinition';
import {runScanAction} from './runScanAction';

export const awardPoints: CallDefinition<'awardPoints'> = {
  access: 'staffClaim',
  handle: (context, input) => {
    const purchaseCents = input.purchaseCents ?? null;
    const points = purchaseCents
      ? getPurchasePoints(purchaseCents)
      : input.points;
    if (!points || (purchaseCents && input.points)) {
      throw createInvalidFieldError(
        'points',
        'Enter a purchase or points, not both.',
      );
    }

    return runScanAction(context, {
      scanId: input.scanId,
      action: 'earn',
      isSameRequest: txn =>
        txn.points === points && txn.purchaseCents === purchaseCents,
      getDetails: () => ({points, purchaseCents, perkId: null, perkName: null}),
    });
  },
};
