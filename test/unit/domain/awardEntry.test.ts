import {expect, test} from '@jest/globals';
import {
  applyKeypadKey,
  BACKSPACE_KEY,
  parseAwardEntry,
} from '../../../domain/rewards/awardEntry';

test.each([
  ['25.40', 'purchase', '25.40'],
  ['.5', 'purchase', '0.5'],
  ['007', 'purchase', '7'],
  ['1..2.5', 'purchase', '1.25'],
  ['1.250', 'purchase', '1.25'],
  ['123456789', 'purchase', '1234567'],
  ['12345', 'points', '1234'],
  ['.', 'points', ''],
])('keys %j in %s mode enter %j', (keys, mode, expected) => {
  expect(
    [...keys].reduce((text, key) => applyKeypadKey(text, key, mode), ''),
  ).toBe(expected);
});

test.each([
  ['25.', '25'],
  ['', ''],
])('backspace turns %j into %j', (text, expected) => {
  expect(applyKeypadKey(text, BACKSPACE_KEY, 'purchase')).toBe(expected);
});

test.each([
  ['25.40', 25, false],
  ['1.', 1, false],
  ['500.99', 500, false],
  ['501', 500, true],
  ['620', 500, true],
])('a purchase of %s earns %i, with isCapped %s', (text, points, isCapped) => {
  expect(parseAwardEntry(text, 'purchase').value).toMatchObject({
    points,
    isCapped,
  });
});

test.each(['', '0', '0.99', '1000001'])('rejects a purchase of %j', text => {
  expect(parseAwardEntry(text, 'purchase').error).toBeDefined();
});

test.each([1, 500])('accepts %i typed points', points => {
  expect(parseAwardEntry(String(points), 'points').value.amount).toEqual({
    points,
  });
});

test.each(['', '0', '501'])('rejects %j typed points', text => {
  expect(parseAwardEntry(text, 'points').error).toBe(
    'One award is 1 to 500 points.',
  );
});
