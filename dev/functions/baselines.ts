import {getFirestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';

/** The callables that `npm run bench` compares against. */
export const createBaselineFunctions = (): Record<string, unknown> => ({
  baselineEmpty: onCall(() => null),
  baselineTransaction: onCall(() =>
    getFirestore().runTransaction(async transaction => {
      const snapshot = await transaction.get(
        getFirestore().doc('baselines/counter'),
      );
      transaction.set(snapshot.ref, {count: (snapshot.get('count') ?? 0) + 1});
    }),
  ),
});
