import {foldText, splitFoldedWords} from '../text';
import type {ReportReason} from './types';

export const AUTO_HIDE_REPORT_COUNT = 3;
export const BLOCKED_WORDS_ID = 'blockedWords';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  unkind: 'Unkind',
  explicit: 'Explicit',
  other: 'Something else',
};

export const HOUSE_RULES = [
  'Be kind. No harassment, hate or threats.',
  'Keep it decent. No nudity or graphic content.',
  'No spam, ads or ticket resale.',
  'Ask before you post a photo of someone else.',
  'Staff may hide posts and mute anyone who breaks these rules.',
] as const;

/**
 * Matches whole words and phrases, so that "ass" does not block "bass". An
 * entry that starts or ends with a symbol, such as "a$$" or an emoji, matches
 * literally: its words alone would block far more than staff intended.
 */
export const findBlockedWord = (
  text: string,
  blockedWords: readonly string[],
): string | undefined => {
  const foldedText = foldText(text);
  const paddedWords = ` ${splitFoldedWords(text).join(' ')} `;

  return blockedWords.find(entry => {
    const foldedEntry = foldText(entry);
    const phrase = splitFoldedWords(entry).join(' ');
    const hasOuterSymbol =
      phrase.at(0) !== foldedEntry.at(0) ||
      phrase.at(-1) !== foldedEntry.at(-1);
    return hasOuterSymbol
      ? foldedText.includes(foldedEntry)
      : phrase !== '' && paddedWords.includes(` ${phrase} `);
  });
};
