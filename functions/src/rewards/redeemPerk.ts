import {CallError} from '../../../domain/callError';
import {getPerkRestriction} from '../../../domain/rewards/points';
import type {CallDefinition} from '../core/callDefinition';
import {runScanAction} from './runScanAction';

export const redeemPerk: CallDefinition<'redeemPerk'> = {
  access: 'staffClaim',
  handle: (context, {scanId, perkId}) =>
    runScanAction(context, {
      scanId,
      action: 'redeem',
      perkId,
      isSameRequest: txn => txn.perkId === perkId,
      getDetails: (member, perk) => {
        if (!perk) {
          throw new CallError('not-found', {
            userMessage: 'This perk has been removed.',
          });
        }
        const restriction = getPerkRestriction(member, perk);
        if (restriction) {
          throw new CallError(restriction);
        }
        // Subtraction, because negating a cost of 0 would store -0.
        const points = 0 - perk.costPoints;
        return {points, purchaseCents: null, perkId, perkName: perk.name};
      },
    }),
};
