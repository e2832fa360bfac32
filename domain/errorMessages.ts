import {CallError, type CallErrorReason} from './callError';

export const ERROR_MESSAGES: Record<CallErrorReason, string> = {
  'signed-out': 'We couldn’t confirm your account. Try again or sign in again.',
  'staff-only': 'Only staff can do this.',
  'not-found': 'That’s no longer here.',
  'rate-limited': 'Too many tries. Wait a minute, then try again.',
  busy: 'Things are busy right now. Try again.',
  invalid: 'Check what you entered and try again.',
  'code-expired': 'Code expired, ask the guest to refresh',
  'own-account': 'That’s your own account. Ask a colleague to do it.',
  'scan-expired': 'That scan timed out and nothing changed. Scan them again.',
  'scan-used': 'That scan has been used. Scan them again.',
  'too-few-points': 'Not enough points for this perk.',
  'tier-too-low': 'This perk needs a higher tier.',
  'perk-inactive': 'This perk is no longer on offer.',
  'points-spent': 'These points have been spent. Undo the perk first.',
  'too-old': 'Entries can be undone for 7 days only.',
  'last-staff': 'The venue needs one staff member. Add a colleague first.',
  'changed-meanwhile': 'This was changed after you opened it.',
  'venue-not-set': 'Save the venue settings first, so show times are right.',
  'artist-booked': 'This artist has upcoming shows.',
  muted: 'Staff have paused your posting. Talk to us at the bar.',
  'blocked-word': 'Your post has a word that our house rules don’t allow.',
  'not-author': 'Only the author can delete a post.',
  'already-reported': 'You’ve already reported this post.',
  'own-post': 'You can’t report your own post.',
  'mail-unavailable':
    'We can’t email a link right now. Use a password instead.',
  'link-expired':
    'This link has expired, was already used or was sent to another address. Ask for a new one.',
  'no-response':
    'We couldn’t reach the venue. Check your connection and try again.',
};

/** Returns the text to show a user for any thrown value. */
export const getErrorMessage = (error: unknown): string =>
  error instanceof CallError
    ? error.details.userMessage ?? ERROR_MESSAGES[error.reason]
    : 'Something went wrong. Try again.';
