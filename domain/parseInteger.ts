import type {ParseResult} from './parseResult';

const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([,. '’]\d{3})+)$/;

/** Parses a typed whole number, with or without grouping. Blank text gives null. */
export const parseInteger = (text: string): ParseResult<number | null> => {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') {
    return {value: null};
  }
  return INTEGER_PATTERN.test(digits)
    ? {value: Number(digits.replace(/\D/g, ''))}
    : {error: 'Enter a whole number, in digits.'};
};
