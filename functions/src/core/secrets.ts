import {customAlphabet} from 'nanoid';

/**
 * Letters and digits only. Mail apps drop a trailing `-` or `_` from a link,
 * and underscores could form one of Firestore's reserved `__x__` ids.
 */
export const generateSecret: (length: number) => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
);
