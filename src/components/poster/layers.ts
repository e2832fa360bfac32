import type {Shade} from './palettes';

export const POSTER_SIZE = 400;

export interface Layer {
  path: string;
  shade: Shade;
  opacity?: number;
  /** Strokes the path at this width instead of filling it. */
  strokeWidth?: number;
  transform?: string;
}

/** Returns a seeded number from `min` up to `max`. */
export type RandomSource = (min: number, max: number) => number;

/** Returns the layers of a poster, bottom first. */
export type Motif = (getRandom: RandomSource) => Layer[];

export const createLayer = (
  shade: Shade,
  path: string,
  opacity?: number,
): Layer => ({shade, path, opacity});
