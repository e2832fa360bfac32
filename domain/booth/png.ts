// PNG decoders on npm need TextDecoder or Node's zlib, and Hermes has neither.
import {unzlibSync} from 'fflate';
import {sumBy} from '../arrays';

export interface PngHeader {
  width: number;
  height: number;
  bitDepth: number;
  colorType: number;
  isInterlaced: boolean;
}

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const HEADER_BYTE_COUNT = 29;
const CHUNK_OVERHEAD_BYTES = 12;
const PALETTE_COLOR_TYPE = 3;

/** Channel counts of the colour types that end in an alpha channel. */
const ALPHA_CHANNEL_COUNTS: Record<number, number> = {4: 2, 6: 4};

type Pass = readonly [left: number, top: number, xStep: number, yStep: number];
const SINGLE_PASS: Pass[] = [[0, 0, 1, 1]];
const ADAM7_PASSES: Pass[] = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Returns null if `bytes` is not a PNG. */
export const readPngHeader = (bytes: Uint8Array): PngHeader | null => {
  if (
    bytes.length < HEADER_BYTE_COUNT ||
    SIGNATURE.some((byte, index) => bytes[index] !== byte)
  ) {
    return null;
  }
  const view = createView(bytes);
  return {
    width: view.getUint32(16),
    height: view.getUint32(20),
    bitDepth: view.getUint8(24),
    colorType: view.getUint8(25),
    isInterlaced: view.getUint8(28) === 1,
  };
};

/** Concatenates the data of every chunk of `type`. */
const readChunkData = (bytes: Uint8Array, type: string): Uint8Array => {
  const parts: Uint8Array[] = [];
  let offset = SIGNATURE.length;
  while (offset + CHUNK_OVERHEAD_BYTES <= bytes.length) {
    const length = createView(bytes).getUint32(offset);
    if (
      String.fromCharCode(...bytes.subarray(offset + 4, offset + 8)) === type
    ) {
      parts.push(bytes.subarray(offset + 8, offset + 8 + length));
    }
    offset += length + CHUNK_OVERHEAD_BYTES;
  }

  const data = new Uint8Array(sumBy(parts, part => part.length));
  let dataOffset = 0;
  for (const part of parts) {
    data.set(part, dataOffset);
    dataOffset += part.length;
  }
  return data;
};

/**
 * The prediction of each row filter (None, Sub, Up, Average, Paeth). The scan
 * stops at the first transparent pixel, so every earlier alpha is 255.
 */
const predictAlpha = (filter: number, column: number, row: number): number => {
  const left = column > 0 ? 255 : 0;
  const above = row > 0 ? 255 : 0;
  const average = Math.floor((left + above) / 2);
  return [0, left, above, average, Math.max(left, above)][filter] ?? 0;
};

/** Throws if the pixel data is corrupt or truncated. */
export const hasTransparency = (
  bytes: Uint8Array,
  header: PngHeader,
): boolean => {
  const scanlines = createView(unzlibSync(readChunkData(bytes, 'IDAT')));
  const channelCount = ALPHA_CHANNEL_COUNTS[header.colorType];
  if (!channelCount) {
    // tRNS holds the palette's alphas, or else the one colour that is transparent.
    const transparency = readChunkData(bytes, 'tRNS');
    return header.colorType === PALETTE_COLOR_TYPE
      ? transparency.some(alpha => alpha < 255)
      : transparency.length > 0;
  }

  const sampleBytes = header.bitDepth / 8;
  const passes = header.isInterlaced ? ADAM7_PASSES : SINGLE_PASS;
  let offset = 0;
  for (const [left, top, xStep, yStep] of passes) {
    const columnCount = Math.ceil((header.width - left) / xStep);
    const rowCount = Math.ceil((header.height - top) / yStep);
    for (let row = 0; columnCount > 0 && row < rowCount; row++) {
      const filter = scanlines.getUint8(offset++);
      for (let column = 0; column < columnCount; column++) {
        offset += channelCount * sampleBytes;
        const residual = scanlines.getUint8(offset - sampleBytes);
        if ((residual + predictAlpha(filter, column, row)) % 256 < 255) {
          return true;
        }
      }
    }
  }
  return false;
};
