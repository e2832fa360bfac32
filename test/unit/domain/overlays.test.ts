import {describe, expect, test} from '@jest/globals';
import {createRange} from '../../../domain/arrays';
import {validateOverlayFile} from '../../../domain/booth/overlayFile';
import {getOverlayStatus} from '../../../domain/booth/overlays';
import {buildOverlay} from '../support/builders';
import {assemblePng, encodePng} from '../support/encodePng';

const COLOR_TYPES = {rgb: 2, palette: 3, grayAlpha: 4, rgba: 6};
const NO_TRANSPARENCY = 'has no transparency';

test.each([
  [{}, 'live'],
  [{validFrom: '2027-01-15', validTo: '2027-01-15'}, 'live'],
  [{validFrom: '2027-01-16'}, 'scheduled'],
  [{validTo: '2027-01-14'}, 'ended'],
  [{active: false}, 'inactive'],
])('on 2027-01-15, overlay %j is %s', (fields, status) => {
  expect(getOverlayStatus(buildOverlay(fields), '2027-01-15')).toBe(status);
});

describe.each(
  createRange(5).flatMap(filterType => [
    {filterType},
    {filterType, bitDepth: 16},
    {filterType, colorType: COLOR_TYPES.grayAlpha},
  ]),
)('a PNG with %j', options => {
  test('is rejected if every pixel is opaque', () => {
    expect(validateOverlayFile(encodePng(() => 255, options))).toContain(
      NO_TRANSPARENCY,
    );
  });

  test.each([
    [0, 0],
    [8, 0],
    [0, 11],
    [8, 11],
  ])('is accepted if pixel %i,%i is transparent', (column, row) => {
    const png = encodePng(
      (x, y) => (x === column && y === row ? 0 : 255),
      options,
    );

    expect(validateOverlayFile(png)).toBeNull();
  });
});

describe('an interlaced PNG', () => {
  /** The pixel count of each Adam7 scanline of a 3 × 4 image. */
  const scanlineWidths = [1, 1, 2, 1, 1, 3, 3];
  const encodeInterlaced = lastAlpha => {
    const rows = scanlineWidths.map(width =>
      Array(width).fill([9, 9, 9, 255]).flat(),
    );
    rows.at(-1).splice(-1, 1, lastAlpha);
    return assemblePng({colorType: COLOR_TYPES.rgba, isInterlaced: true, rows});
  };

  test('is rejected if every pixel is opaque', () => {
    expect(validateOverlayFile(encodeInterlaced(255))).toContain(
      NO_TRANSPARENCY,
    );
  });

  test('is accepted if its last pixel is transparent', () => {
    expect(validateOverlayFile(encodeInterlaced(0))).toBeNull();
  });
});

describe('a palette PNG', () => {
  const encodePalette = chunks =>
    assemblePng({
      colorType: COLOR_TYPES.palette,
      rows: Array(4).fill([0, 1, 0]),
      chunks: {PLTE: [0, 0, 0, 9, 9, 9], ...chunks},
    });

  test.each([{}, {tRNS: [255, 255]}])('is rejected with chunks %j', chunks => {
    expect(validateOverlayFile(encodePalette(chunks))).toContain(
      NO_TRANSPARENCY,
    );
  });

  test('is accepted with a transparent entry', () => {
    expect(validateOverlayFile(encodePalette({tRNS: [255, 0]}))).toBeNull();
  });
});

test('a 16-bit RGB PNG whose transparent colour is white is accepted', () => {
  const png = assemblePng({
    colorType: COLOR_TYPES.rgb,
    bitDepth: 16,
    rows: Array(4).fill(Array(18).fill(255)),
    chunks: {tRNS: Array(6).fill(255)},
  });

  expect(validateOverlayFile(png)).toBeNull();
});

test.each([
  ['an empty file', new Uint8Array(), 'isn’t a PNG'],
  ['a JPEG', Buffer.alloc(64, 'ffd8ffe0', 'hex'), 'isn’t a PNG'],
  [
    'an RGB PNG',
    encodePng(() => 255, {colorType: COLOR_TYPES.rgb}),
    NO_TRANSPARENCY,
  ],
  [
    'a landscape PNG',
    encodePng(() => 0, {width: 12, height: 9}),
    '12 × 9. Make it 3:4',
  ],
  [
    'a PNG truncated after its header',
    encodePng(() => 0).subarray(0, 33),
    'damaged',
  ],
  [
    'a PNG truncated in its pixel data',
    encodePng(() => 0).subarray(0, -30),
    'damaged',
  ],
])('the message for %s says what to change', (_, bytes, message) => {
  expect(validateOverlayFile(bytes)).toContain(message);
});
