import {deflateSync} from 'node:zlib';
import {PNG} from 'pngjs';

/** `getAlpha(x, y)` returns 0 to 255. `options` are those of pngjs. */
export const encodePng = (
  getAlpha,
  {width = 9, height = 12, ...options} = {},
) => {
  const is16Bit = options.bitDepth === 16;
  const samples = new (is16Bit ? Uint16Array : Uint8Array)(
    width * height * 4,
  ).map((_, index) => {
    const pixelIndex = Math.floor(index / 4);
    const value =
      index % 4 === 3
        ? getAlpha(pixelIndex % width, Math.floor(pixelIndex / width))
        : (index * 37) % 256;
    return is16Bit ? value * 257 : value;
  });
  return PNG.sync.write(
    {width, height, data: Buffer.from(samples.buffer)},
    options,
  );
};

/** The CRC is left zero, because the code under test does not read it. */
const encodeChunk = (type, data) => {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  chunk.set(data, 8);
  return chunk;
};

/** Builds a 3 × 4 PNG in the formats that pngjs cannot write. `rows` are unfiltered. */
export const assemblePng = ({
  colorType,
  rows,
  bitDepth = 8,
  isInterlaced = false,
  chunks = {},
}) =>
  Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodeChunk('IHDR', [
      ...[0, 0, 0, 3],
      ...[0, 0, 0, 4],
      ...[bitDepth, colorType, 0, 0, Number(isInterlaced)],
    ]),
    ...Object.entries(chunks).map(([type, data]) => encodeChunk(type, data)),
    encodeChunk(
      'IDAT',
      deflateSync(Buffer.from(rows.flatMap(row => [0, ...row]))),
    ),
    encodeChunk('IEND', []),
  ]);
