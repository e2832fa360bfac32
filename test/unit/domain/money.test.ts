import {describe, expect, test} from '@jest/globals';
import fc from 'fast-check';
import {LIMITS} from '../../../domain/limits';
import {formatMoney, formatMoneyInput, parseMoney} from '../../../domain/money';
import {parseInteger} from '../../../domain/parseInteger';
import {assertProperty} from '../support/assertProperty';

describe('parseMoney', () => {
  test.each([
    '25.40',
    '25,40',
    '$25.40',
    ' 25.4 ',
    '$ 25.40',
    '25,40 €',
    '25,40\u00a0€',
    'USD 25.40',
    '25.40eur',
    'R$25,40',
    'kr. 25,40',
    '２５．４０',
  ])('reads %j as 2,540 hundredths', text => {
    expect(parseMoney(text)).toEqual({value: 2540});
  });

  test.each([
    ['0', 0],
    ['.5', 50],
    ['25.', 2500],
    ['25,-', 2500],
    ['CHF 25.–', 2500],
    ['1.15', 115],
    ['1,250.00', 125_000],
    ['1.250,00', 125_000],
    ['1 250', 125_000],
    ['1’250.50', 125_050],
    ['1,000,000', LIMITS.moneyCents],
  ])('reads %j as %i hundredths', (text, value) => {
    expect(parseMoney(text)).toEqual({value});
  });

  test.each(['1,250', '1.250', '$1,250'])('asks what %j means', text => {
    expect(parseMoney(text).error).toBe(
      'Do you mean 1250 or 1.25? Type it that way.',
    );
  });

  test.each([
    '',
    '.',
    '$',
    'free',
    '-5',
    '1e3',
    '5k',
    '25 40',
    '1.2.3',
    '12,34,56',
    '8-12',
    '25.4000',
    '0.250',
    '0,250',
    '50¢',
  ])('rejects %j', text => {
    expect(parseMoney(text).error).toBe('Enter an amount like 25 or 25.40.');
  });

  test('names the limit when it is exceeded', () => {
    expect(parseMoney('1000000.01').error).toContain('1,000,000');
  });

  test('reads back any amount that a form was prefilled with', () => {
    assertProperty(
      fc.property(fc.nat(LIMITS.moneyCents), cents => {
        expect(parseMoney(formatMoneyInput(cents))).toEqual({value: cents});
      }),
    );
  });
});

test.each([
  [2540, 'USD', '$25.40'],
  [700, 'EUR', '€7'],
  [120_000, 'JPY', '¥1,200'],
  [2540, null, '25.40'],
])('formatMoney writes %i in %s as %s', (cents, currency, expected) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});

describe('parseInteger', () => {
  test.each(['1500', ' 1,500 ', '1.500', '1 500', '１５００'])(
    'reads %j as 1500',
    text => {
      expect(parseInteger(text)).toEqual({value: 1500});
    },
  );

  test('reads blank text as null', () => {
    expect(parseInteger(' ')).toEqual({value: null});
  });

  test.each(['1.5', '0.500', '-1', '1e3', 'ten'])('rejects %j', text => {
    expect(parseInteger(text).error).toBeDefined();
  });
});
