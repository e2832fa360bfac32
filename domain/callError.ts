export type CallErrorReason =
  | 'signed-out'
  | 'staff-only'
  | 'not-found'
  | 'rate-limited'
  | 'busy'
  | 'invalid'
  | 'code-expired'
  | 'own-account'
  | 'scan-expired'
  | 'scan-used'
  | 'too-few-points'
  | 'tier-too-low'
  | 'perk-inactive'
  | 'points-spent'
  | 'too-old'
  | 'last-staff'
  | 'changed-meanwhile'
  | 'venue-not-set'
  | 'artist-booked'
  | 'muted'
  | 'blocked-word'
  | 'not-author'
  | 'already-reported'
  | 'own-post'
  | 'mail-unavailable'
  | 'link-expired'
  /** Client only: no response arrived, so the call may or may not have run. */
  | 'no-response';

export interface CallErrorDetails {
  /** The path of the invalid input field. */
  field?: string;
  /** User-facing text that is more specific than the reason's default. */
  userMessage?: string;
  retryAfterSeconds?: number;
}

/** An expected failure of a callable function, on the server or in the app. */
export class CallError extends Error {
  readonly reason: CallErrorReason;
  readonly details: CallErrorDetails;

  constructor(reason: CallErrorReason, details: CallErrorDetails = {}) {
    super(`Call failed with reason "${reason}": ${JSON.stringify(details)}`);
    this.reason = reason;
    this.details = details;
  }
}

export const createInvalidFieldError = (
  field: string,
  userMessage: string,
): CallError => new CallError('invalid', {field, userMessage});

export const hasErrorReason = (
  error: unknown,
  ...reasons: CallErrorReason[]
): boolean => error instanceof CallError && reasons.includes(error.reason);

/**
 * True if `error` proves that no attempt with this input took effect. `busy`
 * and `signed-out` are raised before the server looks for an earlier attempt.
 */
export const isFinalRejection = (error: unknown): boolean =>
  error instanceof CallError &&
  !hasErrorReason(error, 'no-response', 'busy', 'signed-out');
