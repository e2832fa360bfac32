// Sliding-window rate limits.
import {CallError} from '../../../domain/callError';
import type {RateLimitWindow} from '../../../domain/serverDocuments';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../domain/time/durations';
import {createHashId} from './hash';

const RATE_LIMITS = {
  qrTokens: {
    maxCount: 30,
    windowMs: MINUTE_MS,
    userMessage: 'That’s 30 codes in a minute. Wait a moment for the next one.',
  },
  wrongCodes: {
    maxCount: 10,
    windowMs: MINUTE_MS,
    userMessage: 'That’s 10 wrong codes in a minute. Wait, or use the camera.',
  },
  posts: {
    maxCount: 10,
    windowMs: HOUR_MS,
    userMessage: 'You can post 10 times an hour.',
  },
  magicLinks: {
    maxCount: 5,
    windowMs: HOUR_MS,
    userMessage: 'We send 5 links an hour to one address. Check your inbox.',
  },
  fanAlerts: {
    maxCount: 1,
    windowMs: HOUR_MS,
    userMessage: 'Fans were already told about this show in the last hour.',
  },
};

type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimit {
  /** The id of this subject's `rateLimits` document. */
  id: string;
  /** Returns the window to store, or throws `rate-limited` if it is full. */
  consume(window: RateLimitWindow | null, now: number): RateLimitWindow;
}

export const getRateLimit = (
  name: RateLimitName,
  subject: string,
): RateLimit => {
  const {maxCount, windowMs, userMessage} = RATE_LIMITS[name];
  const id = `${name}-${createHashId(subject)}`;

  return {
    id,
    consume: (window, now) => {
      const requestTimes = (window?.requestTimes ?? []).filter(
        time => time > now - windowMs,
      );
      if (requestTimes.length >= maxCount) {
        const waitMs = Math.min(...requestTimes) + windowMs - now;
        throw new CallError('rate-limited', {
          userMessage,
          retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
        });
      }
      return {
        id,
        requestTimes: [...requestTimes, now],
        deleteAt: now + windowMs,
      };
    },
  };
};
