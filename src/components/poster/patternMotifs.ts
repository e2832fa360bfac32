import {createRange} from '../../../domain/arrays';
import {createLayer, POSTER_SIZE, type Layer, type Motif} from './layers';
import type {Shade} from './palettes';
import {
  traceCapsule,
  traceCircle,
  traceRectangle,
  traceSector,
  traceStar,
} from './paths';

/** Waves under a moon. */
export const drawRibbons: Motif = getRandom => {
  const phase = getRandom(0, 2 * Math.PI);
  const amplitude = getRandom(28, 40);
  const moonX = getRandom(130, 270);
  const starSide = moonX > 200 ? -1 : 1;

  const waveShades: Shade[] = [
    'bright',
    'mid',
    'deep',
    'ground',
    'bright',
    'light',
    'mid',
    'deep',
    'ground',
  ];
  return [
    createLayer('deep', traceCircle(moonX, 128, 112), 0.35),
    createLayer('deep', traceCircle(moonX, 128, 86)),
    createLayer(
      'light',
      traceCircle(moonX, 128, 62) + traceStar(200 + starSide * 112, 54, 8),
    ),
    createLayer('bright', traceStar(200 + starSide * 148, 92, 17)),
    ...waveShades.map((shade, waveIndex) => {
      const points = createRange(81).map(index => {
        const x = index * 5;
        const swell = amplitude * Math.sin(x / 52 + phase + waveIndex * 0.32);
        return `L${x} ${(172 + waveIndex * 27 + swell).toFixed(1)}`;
      });
      return createLayer(
        shade,
        `M0 ${POSTER_SIZE}${points.join('')}V${POSTER_SIZE}Z`,
      );
    }),
  ];
};

const TILE_SHADES: ReadonlyArray<
  readonly [background: Shade, foreground: Shade]
> = [
  ['ground', 'bright'],
  ['mid', 'light'],
  ['deep', 'mid'],
  ['bright', 'ground'],
  ['ground', 'mid'],
  ['light', 'deep'],
  ['deep', 'bright'],
];

/** The paths of each 100-unit tile, painted in alternating shades. */
const TILE_PATTERNS = [
  [traceSector(0, 0, 100, 0, 90)],
  [traceCircle(50, 50, 42), traceCircle(50, 50, 14)],
  [traceSector(50, 0, 50, 0, 180) + traceSector(50, 50, 50, 0, 180)],
  [100, 80, 60, 40, 20].map(radius => traceSector(0, 0, radius, 0, 90)),
  ['M0 100A100 100 0 0 1 100 0A100 100 0 0 1 0 100Z'],
  [traceStar(50, 50, 46)],
];

/** A geometric quilt. */
export const drawTiles: Motif = getRandom => {
  const shadeOffset = Math.floor(getRandom(0, TILE_SHADES.length));
  const patternOffset = Math.floor(getRandom(0, TILE_PATTERNS.length));
  // Slightly oversized, so that antialiasing leaves no seams.
  const backgroundPath = traceRectangle(-0.3, -0.3, 100.6, 100.6);

  return createRange(16).flatMap(index => {
    const row = Math.floor(index / 4);
    const shades = TILE_SHADES[(index + shadeOffset) % TILE_SHADES.length];
    const pattern =
      TILE_PATTERNS[(index * 5 + row + patternOffset) % TILE_PATTERNS.length] ??
      [];
    const rotation = Math.floor(getRandom(0, 4)) * 90;
    const transform = `translate(${(index % 4) * 100} ${
      row * 100
    }) rotate(${rotation} 50 50)`;
    return [backgroundPath, ...pattern].map(
      (path, depth): Layer => ({
        path,
        transform,
        shade: shades?.[depth % 2] ?? 'ground',
      }),
    );
  });
};

/** Meter bars. */
export const drawLevels: Motif = getRandom => {
  const phase = getRandom(0, 2 * Math.PI);
  const bars = createRange(9).map(index => ({
    left: 4 + index * 44,
    centerY: 180 + 34 * Math.sin(index * 0.8 + phase),
    height:
      58 + 80 * Math.abs(Math.sin(index * 0.7 + phase)) + getRandom(0, 20),
  }));
  const traceBars = (extraHeight: number) =>
    bars
      .map(({left, centerY, height}) =>
        traceCapsule(
          left,
          centerY - (height + extraHeight) / 2,
          40,
          height + extraHeight,
        ),
      )
      .join('');

  return [
    createLayer('deep', traceBars(200)),
    createLayer('mid', traceBars(120)),
    createLayer('bright', traceBars(50)),
    createLayer('light', traceBars(-18)),
  ];
};
