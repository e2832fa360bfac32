import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {BOOTH_PHOTO_SIZE, computeCoverCrop} from '../../../domain/booth/crop';
import {assertProperty} from '../support/assertProperty';

test.each([
  [
    '3:4 portrait',
    3024,
    4032,
    {scaled: {width: 1200, height: 1600}, left: 0, top: 0},
  ],
  [
    '9:16 portrait',
    1080,
    1920,
    {scaled: {width: 1200, height: 2133}, left: 0, top: 266},
  ],
  [
    'landscape',
    4032,
    3024,
    {scaled: {width: 2133, height: 1600}, left: 466, top: 0},
  ],
  [
    'square',
    500,
    500,
    {scaled: {width: 1600, height: 1600}, left: 200, top: 0},
  ],
])('centres a %s capture', (_, width, height, expected) => {
  expect(computeCoverCrop({width, height}, BOOTH_PHOTO_SIZE)).toEqual(expected);
});

test('the crop lies inside the scaled capture', () => {
  const edge = fc.integer({min: 1, max: 9000});
  assertProperty(
    fc.property(edge, edge, (width, height) => {
      const {scaled, left, top} = computeCoverCrop(
        {width, height},
        BOOTH_PHOTO_SIZE,
      );

      expect(Math.min(left, top)).toBe(0);
      expect(left + BOOTH_PHOTO_SIZE.width).toBeLessThanOrEqual(scaled.width);
      expect(top + BOOTH_PHOTO_SIZE.height).toBeLessThanOrEqual(scaled.height);
    }),
  );
});
