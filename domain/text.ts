import removeAccents from 'remove-accents';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** Control characters other than tab and newline, bidi overrides and U+200B. */
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\u200b\u202a-\u202e]/g;

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Also drops unpaired surrogates, which Firestore cannot store as UTF-8. */
export const cleanParagraphs = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SURROGATES, match => (match.length === 2 ? match : ''))
    .normalize('NFC')
    .trim();

export const cleanLine = (text: string): string =>
  cleanParagraphs(text).replace(/\s+/g, ' ');

/** Folds case, accents and full-width forms for comparison. */
export const foldText = (text: string): string =>
  removeAccents(cleanLine(text).normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');

/** ASCII and general punctuation, symbols and emoji. */
const WORD_SEPARATORS =
  /(?:[\s!-/:-@[-`{-\u00bf\u2000-\u2bff\u3000-\u303f]|\ufe0f|[\ud83c-\ud83e][\udc00-\udfff])+/;

export const splitFoldedWords = (text: string): string[] =>
  foldText(text).split(WORD_SEPARATORS).filter(Boolean);

/** 32-bit FNV-1a. Not cryptographic. */
export const hashText = (text: string): number => {
  /* eslint-disable no-bitwise */
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
  /* eslint-enable no-bitwise */
};

export const formatInteger = (value: number): string =>
  INTEGER_FORMAT.format(value);

/** `formatCount(1200, 'point')` returns "1,200 points". */
export const formatCount = (count: number, noun: string): string =>
  `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;

export const joinDetails = (
  parts: ReadonlyArray<string | null | undefined | false>,
): string => parts.filter(Boolean).join(' · ');

export const capitalize = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

export const getFirstName = (displayName: string): string =>
  displayName.split(' ')[0] ?? displayName;
