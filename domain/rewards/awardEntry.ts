// The amount that staff type on the scanner's keypad.
import {LIMITS} from '../limits';
import {parseMoney} from '../money';
import type {ParseResult} from '../parseResult';
import {getPurchasePoints} from './points';

export type AwardMode = 'purchase' | 'points';
export type AwardAmount = {purchaseCents: number} | {points: number};

export const BACKSPACE_KEY = 'backspace';

const PARTIAL_ENTRY_PATTERNS: Record<AwardMode, RegExp> = {
  purchase: /^\d{0,7}(\.\d{0,2})?$/,
  points: /^\d{0,4}$/,
};

/** Returns `text` unchanged if the key would make it malformed. */
export const applyKeypadKey = (
  text: string,
  key: string,
  mode: AwardMode,
): string => {
  const nextText =
    key === BACKSPACE_KEY
      ? text.slice(0, -1)
      : (text + key).replace(/^0(?=\d)/, '').replace(/^\./, '0.');
  return PARTIAL_ENTRY_PATTERNS[mode].test(nextText) ? nextText : text;
};

export interface AwardEntry {
  amount: AwardAmount;
  points: number;
  /** The purchase is worth more than one award can give. */
  isCapped: boolean;
}

export const parseAwardEntry = (
  text: string,
  mode: AwardMode,
): ParseResult<AwardEntry> => {
  if (mode === 'points') {
    const points = Number(text);
    return Number.isInteger(points) &&
      points >= 1 &&
      points <= LIMITS.awardPoints
      ? {value: {amount: {points}, points, isCapped: false}}
      : {error: `One award is 1 to ${LIMITS.awardPoints} points.`};
  }

  const {value: purchaseCents, error} = parseMoney(text);
  if (error !== undefined) {
    return {error};
  }
  const points = getPurchasePoints(purchaseCents);
  return points > 0
    ? {
        value: {
          amount: {purchaseCents},
          points,
          isCapped: purchaseCents >= (points + 1) * 100,
        },
      }
    : {error: 'A purchase under 1 earns no points.'};
};
