import {createRange} from '../../../domain/arrays';
import {createLayer, POSTER_SIZE, type Motif} from './layers';
import type {Shade} from './palettes';
import {
  getPolarPoint,
  traceCapsule,
  traceCircle,
  traceRectangle,
  traceSector,
  traceStar,
} from './paths';

/** A scalloped sun over water. */
export const drawSundown: Motif = getRandom => {
  const x = getRandom(160, 240);
  const horizon = 232;
  const scallopCount = 10 + 2 * Math.floor(getRandom(0, 3));
  const stepAngle = 180 / scallopCount;

  const traceScallops = (radius: number, startAngle: number) => {
    const bulge = radius * Math.sin(Math.PI / scallopCount / 2) * 1.04;
    const points = createRange(scallopCount + 2).map(index =>
      getPolarPoint(x, horizon, radius, startAngle + index * stepAngle),
    );
    return `M${x} ${horizon + 60}L${points.join(`A${bulge} ${bulge} 0 0 1 `)}Z`;
  };

  const rippleShades: Shade[] = [
    'light',
    'bright',
    'bright',
    'mid',
    'mid',
    'deep',
    'deep',
  ];
  return [
    createLayer('deep', traceScallops(222, 180), 0.45),
    createLayer('deep', traceScallops(176, 180 - stepAngle / 2)),
    createLayer('mid', traceScallops(134, 180)),
    createLayer('bright', traceScallops(96, 180 - stepAngle / 2)),
    createLayer('light', traceCircle(x, horizon, 70)),
    createLayer('ground', traceRectangle(0, horizon, POSTER_SIZE, POSTER_SIZE)),
    ...rippleShades.map((shade, index) => {
      const width = 190 - index * 24;
      const left = x - width / 2 + (index % 2 ? 1 : -1) * getRandom(0, 20);
      return createLayer(
        shade,
        traceCapsule(left, horizon + 9 + index * 21, width, 12 - index),
      );
    }),
  ];
};

/** A record in offset rings. */
export const drawVinyl: Motif = getRandom => {
  const x = getRandom(215, 255);
  const y = getRandom(165, 190);
  const angle = getRandom(-70, -40);
  const grooves = createRange(8).map(index =>
    traceCircle(x, y, 66 + index * 10),
  );
  const traceReflections = (offset: number, sweep: number) =>
    traceSector(x, y, 136, angle + offset, sweep) +
    traceSector(x, y, 136, angle + offset + 180, sweep);

  return [
    createLayer('deep', traceRectangle(0, 0, POSTER_SIZE, POSTER_SIZE)),
    createLayer('mid', traceCircle(x - 56, y + 28, 226)),
    createLayer('bright', traceCircle(x - 28, y + 14, 186)),
    createLayer('light', traceCircle(x - 10, y + 5, 158)),
    createLayer('ground', traceCircle(x, y, 142)),
    {...createLayer('deep', grooves.join('')), strokeWidth: 1.8},
    createLayer('light', traceReflections(0, 26), 0.2),
    createLayer('light', traceReflections(31, 7), 0.12),
    createLayer('ground', traceCircle(x, y, 56)),
    createLayer('mid', traceCircle(x, y, 50)),
    createLayer('bright', traceSector(x, y, 50, angle + 90, 180)),
    createLayer('light', traceCircle(x, y, 16)),
    createLayer('ground', traceCircle(x, y, 5)),
  ];
};

/** A lit stage. */
export const drawArches: Motif = getRandom => {
  const x = getRandom(170, 230);
  const y = getRandom(190, 210);
  const bulbRadius = 197;
  const bulbs = [
    ...createRange(19).map(index =>
      traceCircle(...getPolarPoint(x, y, bulbRadius, 180 + index * 10), 5),
    ),
    ...[34, 68, 102].map(
      drop =>
        traceCircle(x - bulbRadius, y + drop, 5) +
        traceCircle(x + bulbRadius, y + drop, 5),
    ),
  ];

  const archShades: Shade[] = [
    'mid',
    'deep',
    'ground',
    'deep',
    'mid',
    'bright',
    'light',
    'ground',
  ];
  return [
    ...archShades.map((shade, index) => {
      const radius = 272 - index * 30;
      return createLayer(
        shade,
        `M${x - radius} 320V${y}a${radius} ${radius} 0 0 1 ${
          2 * radius
        } 0V320Z`,
      );
    }),
    createLayer('light', bulbs.join('')),
    createLayer('ground', traceRectangle(0, 316, POSTER_SIZE, 84)),
    createLayer(
      'bright',
      traceCapsule(x - 110, 324, 220, 14) + traceStar(x, y + 24, 42),
    ),
    createLayer('mid', traceCapsule(x - 160, 346, 320, 14)),
    createLayer('deep', traceRectangle(0, 368, POSTER_SIZE, 14)),
  ];
};
