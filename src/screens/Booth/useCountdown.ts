import {useEffect, useState} from 'react';
import {SECOND_MS} from '../../../domain/time/durations';

interface Countdown {
  /** Null while it is not running. */
  secondsLeft: number | null;
  start(seconds: number): void;
  cancel(): void;
}

/** Cancels itself when `isEnabled` turns false. `onComplete` must be stable. */
export const useCountdown = (
  isEnabled: boolean,
  onComplete: () => void,
): Countdown => {
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);

  useEffect(() => {
    if (!isEnabled || secondsLeft === null) {
      setSecondsLeft(null);
      return undefined;
    }
    const timer = setTimeout(() => {
      setSecondsLeft(secondsLeft > 1 ? secondsLeft - 1 : null);
      if (secondsLeft === 1) {
        onComplete();
      }
    }, SECOND_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, secondsLeft, onComplete]);

  return {
    secondsLeft,
    start: seconds => (seconds > 0 ? setSecondsLeft(seconds) : onComplete()),
    cancel: () => setSecondsLeft(null),
  };
};
