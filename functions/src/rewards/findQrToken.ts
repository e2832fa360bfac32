import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import type {QrToken} from '../../../domain/rewards/types';
import {createReader, decodeSnapshot} from '../core/store';

export const findQrToken = async (
  db: Firestore,
  code: {token?: string | null; shortCode?: string | null},
): Promise<{token: QrToken; snapshot: DocumentSnapshot} | null> => {
  const tokenId = code.shortCode
    ? (await createReader(db).get('shortCodes', code.shortCode))?.token
    : code.token;
  if (!tokenId) {
    return null;
  }
  const snapshot = await db.collection('qrTokens').doc(tokenId).get();
  const token = decodeSnapshot('qrTokens', snapshot);
  return token && {token, snapshot};
};
