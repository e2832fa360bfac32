import {customAlphabet} from 'nanoid/non-secure';

/** An id for a new document or attempt. It must be unique, but not secret. */
export const generateId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  20,
);
