import {useEffect, useRef, useState} from 'react';
import {Vibration} from 'react-native';
import {isFinalRejection} from '../../../domain/callError';
import {SCANNER_CALL_NAMES} from '../../../domain/calls';
import {getErrorMessage} from '../../../domain/errorMessages';
import {QR_TOKEN_PATTERN} from '../../../domain/rewards/schemas';
import type {ScanResult} from '../../../domain/rewards/types';
import {useRuntime} from '../../context/RuntimeContext';
import {generateId} from '../../utils/generateId';

const VIBRATION_MS = 60;

interface LookupFailure {
  message: string;
  /** Set when the lookup got no response, so it can be sent again. */
  retryToken?: string;
}

const FOREIGN_CODE_FAILURE: LookupFailure = {message: "Not a member's code"};

export interface CodeLookup {
  isPending: boolean;
  failure: LookupFailure | null;
  /** Takes every frame's code, and looks each token up once. */
  handleCameraCode(value: string): void;
  lookUpToken(token: string): void;
  /** Rejects on failure, for the form to show beside its field. */
  lookUpShortCode(shortCode: string): Promise<void>;
}

export const useCodeLookup = (
  onScan: (scan: ScanResult) => void,
): CodeLookup => {
  const {api} = useRuntime();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<LookupFailure | null>(null);
  // Refs, because several camera frames can arrive before the next render.
  const isLocked = useRef(false);
  const seenTokens = useRef(new Set<string>());
  const unansweredAttemptIds = useRef(new Map<string, string>());

  useEffect(() => api.warmUp(SCANNER_CALL_NAMES), [api]);

  const lookUpCode = async (field: 'token' | 'shortCode', code: string) => {
    // With the same attempt id, a retry gets the scan whose response was lost.
    const attemptId = unansweredAttemptIds.current.get(code) ?? generateId();
    unansweredAttemptIds.current.set(code, attemptId);
    isLocked.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      const scan = await api.call('scanToken', {[field]: code, attemptId});
      unansweredAttemptIds.current.delete(code);
      onScan(scan);
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  };

  const lookUpToken = (token: string) =>
    lookUpCode('token', token).catch(error =>
      setFailure({
        message: getErrorMessage(error),
        retryToken: isFinalRejection(error) ? undefined : token,
      }),
    );

  const handleCameraCode = (value: string) => {
    if (isLocked.current || seenTokens.current.has(value)) {
      return;
    }
    if (!QR_TOKEN_PATTERN.test(value)) {
      setFailure(current =>
        current?.retryToken ? current : FOREIGN_CODE_FAILURE,
      );
      return;
    }
    seenTokens.current.add(value);
    Vibration.vibrate(VIBRATION_MS);
    lookUpToken(value);
  };

  return {
    isPending,
    failure,
    handleCameraCode,
    lookUpToken,
    lookUpShortCode: shortCode => lookUpCode('shortCode', shortCode),
  };
};
