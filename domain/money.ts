import {LIMITS} from './limits';
import type {ParseResult} from './parseResult';

const CURRENCY = '(?:[A-Z]{3}|[A-Z]{0,2}[$£-¥\u20a0-\u20bf]|KR\\.?)';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'gi');
/** A dash in place of the fraction, as in "25,-", means none. */
const PLAIN_AMOUNT = /^(\d*)(?:[.,](?:(\d{0,2})|[-–]))?$/;
const AMBIGUOUS_AMOUNT = /^([1-9]\d{0,2})[.,](\d{3})$/;
const GROUPED_AMOUNTS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}))?$/,
];

/** Parses a typed amount into hundredths, without floating-point arithmetic. */
export const parseMoney = (text: string): ParseResult<number> => {
  const amount = text.normalize('NFKC').trim().replace(CURRENCY_AFFIX, '');

  const [, head, tail] = AMBIGUOUS_AMOUNT.exec(amount) ?? [];
  if (head && tail) {
    return {
      error: `Do you mean ${head}${tail} or ${head}.${tail.slice(
        0,
        2,
      )}? Type it that way.`,
    };
  }

  const match = [PLAIN_AMOUNT, ...GROUPED_AMOUNTS]
    .map(pattern => pattern.exec(amount))
    .find(Boolean);
  if (!match || !/\d/.test(amount)) {
    return {error: 'Enter an amount like 25 or 25.40.'};
  }

  const [, units = '', fraction = ''] = match;
  const cents =
    Number(units.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return cents > LIMITS.moneyCents
    ? {
        error: `The most you can enter is ${formatMoney(
          LIMITS.moneyCents,
          null,
        )}.`,
      }
    : {value: cents};
};

// Constructing an Intl formatter is slow on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

/** Omits ".00". A null `currency` gives a plain number. */
export const formatMoney = (cents: number, currency: string | null): string => {
  const fractionDigits = cents % 100 === 0 ? 0 : 2;
  const key = `${currency}/${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      ...(currency && {style: 'currency', currency}),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter.format(cents / 100);
};

export const getCurrencySymbol = (currency: string | null): string =>
  formatMoney(0, currency).replace('0', '');

/** The form that `parseMoney` reads back without ambiguity. */
export const formatMoneyInput = (cents: number): string =>
  (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
