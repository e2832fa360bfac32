// A scanId is its document's id, or "<document id>-<n>" when an undo issued it.
import {CallError} from '../../../domain/callError';
import type {QrToken} from '../../../domain/rewards/types';
import type {Scan} from '../../../domain/serverDocuments';
import type {CallerContext} from '../core/callDefinition';

export const isTokenScannable = (token: QrToken, now: number): boolean =>
  token.scanId === null && now < token.expiresAt;

export const getScanDocumentId = (scanId: string): string =>
  /^[0-9a-f]+(?=-\d+$)/.exec(scanId)?.[0] ?? scanId;

export const getNextScanId = (scan: Scan): string =>
  `${scan.id}-${Object.keys(scan.permits).length}`;

export const isScanOpen = (
  {callerId, getNow}: CallerContext,
  scan: Scan,
): boolean => scan.staffId === callerId && getNow() < scan.expiresAt;

export const requireValidScan = (
  context: CallerContext,
  scan: Scan | null,
  scanId: string,
): Scan => {
  if (!scan?.permits[scanId] || !isScanOpen(context, scan)) {
    throw new CallError('scan-expired');
  }
  return scan;
};
