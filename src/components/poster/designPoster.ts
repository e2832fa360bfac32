import {hashText} from '../../../domain/text';
import type {Layer, RandomSource} from './layers';
import {PALETTES, type Palette} from './palettes';
import {drawLevels, drawRibbons, drawTiles} from './patternMotifs';
import {drawArches, drawSundown, drawVinyl} from './radialMotifs';

export interface PosterDesign {
  palette: Palette;
  layers: Layer[];
}

const MOTIFS = [
  drawSundown,
  drawVinyl,
  drawArches,
  drawRibbons,
  drawTiles,
  drawLevels,
];
const PALETTE_LIST = Object.values(PALETTES);

const hashName = (name: string) => hashText(name.trim().toLowerCase());

/** A linear congruential generator. */
const createRandomSource = (seed: number): RandomSource => {
  let state = seed;
  return (min, max) => {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return min + ((max - min) * state) / 2 ** 32;
  };
};

export const getPosterPalette = (name: string): Palette =>
  PALETTE_LIST[Math.floor(hashName(name) / 256) % PALETTE_LIST.length] ??
  PALETTES.ember;

/** A pure function of the name, so that a name always has the same poster. */
export const designPoster = (name: string): PosterDesign => {
  const hash = hashName(name);
  const drawMotif = MOTIFS[hash % MOTIFS.length] ?? drawSundown;
  return {
    palette: getPosterPalette(name),
    layers: drawMotif(createRandomSource(hash)),
  };
};
