import {hasTransparency, readPngHeader} from './png';

const MAX_HEIGHT_PIXELS = 4096;
const ASPECT_RATIO_TOLERANCE = 0.005;

/** Returns what staff must change in the file, or null if it is usable. */
export const validateOverlayFile = (bytes: Uint8Array): string | null => {
  const header = readPngHeader(bytes);
  if (!header) {
    return 'That file isn’t a PNG. Export the overlay as a PNG.';
  }

  const {width, height} = header;
  const isThreeByFour =
    Math.abs(width / height - 3 / 4) <= ASPECT_RATIO_TOLERANCE;
  if (!isThreeByFour) {
    return `That PNG is ${width} × ${height}. Make it 3:4, such as 1200 × 1600.`;
  }
  if (height > MAX_HEIGHT_PIXELS) {
    return `That PNG is ${width} × ${height}. Scale it down to 1200 × 1600.`;
  }

  try {
    return hasTransparency(bytes, header)
      ? null
      : 'That PNG has no transparency, so it would cover the photo. Export it with a transparent background.';
  } catch {
    return 'That PNG is damaged. Export it again.';
  }
};
