import {describe, expect, test} from '@jest/globals';
import {TONES} from '../../../src/components/tones';
import {DARK_COLORS, LIGHT_COLORS} from '../../../src/constants/theme';

const MIN_CONTRAST = 4.5;

/** The colours that lie under each background that is not opaque. */
const UNDERLYING_COLORS = {
  transparent: ['ground', 'surface', 'sunken'],
  glass: ['panel'],
};

const parseColor = color => {
  if (color === 'transparent') {
    return [0, 0, 0, 0];
  }
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map(hex => parseInt(hex, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
};

/** WCAG relative luminance of `color` drawn over `underlyingColor`. */
const getLuminance = (color, underlyingColor = color) => {
  const upper = parseColor(color);
  const lower = parseColor(underlyingColor);
  const alpha = upper[3];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (upper[index] * alpha + lower[index] * (1 - alpha)) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
};

const cases = Object.entries(TONES).flatMap(([tone, {background}]) =>
  (UNDERLYING_COLORS[background] ?? ['ground']).map(name => [tone, name]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_, colors) => {
  test.each(cases)(
    'tone %s over %s has enough contrast',
    (tone, underlyingName) => {
      const {foreground, background} = TONES[tone];
      const luminances = [
        getLuminance(colors[foreground]),
        getLuminance(colors[background], colors[underlyingName]),
      ];

      expect(
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
