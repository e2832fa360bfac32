import {createHash} from 'node:crypto';

/** A 40-digit hexadecimal id that does not reveal `parts`. */
export const createHashId = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 40);
