import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {queryByField} from '../../../domain/queries';
import type {QrToken} from '../../../domain/rewards/types';
import {buildQuery, decodeSnapshot} from '../core/store';

interface FoundQrToken {
  token: QrToken;
  snapshot: DocumentSnapshot;
}

/** Short codes are random, not unique, so one can match several tokens. */
export const findQrTokens = async (
  db: Firestore,
  code: {token?: string | null; shortCode?: string | null},
): Promise<FoundQrToken[]> => {
  const shortCodeSpec = queryByField(
    'qrTokens',
    'shortCode',
    '==',
    code.shortCode,
  );
  const snapshots = code.token
    ? [await db.collection('qrTokens').doc(code.token).get()]
    : (await buildQuery(db, shortCodeSpec).get()).docs;

  return snapshots.flatMap(snapshot => {
    const token = decodeSnapshot('qrTokens', snapshot);
    return token ? {token, snapshot} : [];
  });
};
