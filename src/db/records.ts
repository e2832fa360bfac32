// Versioned JSON records. Storage failures never reject.
import {hashText} from '../../domain/text';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {ignoreError} from '../utils/ignoreError';

/** Raising this requires a migration in `readRecord` for each earlier version. */
const FORMAT_VERSION = 1;

interface Envelope<Value> {
  version: number;
  /** Detects damage much faster than validating a large record's schema. */
  checksum: number;
  value: Value;
}

const computeChecksum = (value: unknown) => hashText(JSON.stringify(value));

/** Returns undefined for a record that is missing, unreadable or damaged. */
export const readRecord = async <Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> => {
  try {
    const {version, checksum, value}: Envelope<Value> = JSON.parse(
      (await storage.getItem(key)) ?? '{}',
    );
    return version === FORMAT_VERSION && checksum === computeChecksum(value)
      ? value
      : undefined;
  } catch {
    return undefined;
  }
};

export const writeRecord = <Value>(
  storage: KeyValueStorage,
  key: string,
  value: Value,
): Promise<void> => {
  const envelope: Envelope<Value> = {
    version: FORMAT_VERSION,
    checksum: computeChecksum(value),
    value,
  };
  return storage.setItem(key, JSON.stringify(envelope)).catch(ignoreError);
};

export const deleteRecord = (
  storage: KeyValueStorage,
  key: string,
): Promise<void> => storage.removeItem(key).catch(ignoreError);
