import jpeg from 'jpeg-js';
import {PNG} from 'pngjs';

const paintPixels = (width, height, getColor) => {
  const data = Buffer.alloc(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    data.set(
      getColor((index % width) / width, Math.floor(index / width) / height),
      index * 4,
    );
  }
  return {width, height, data};
};

/** `getColor` maps coordinates from 0 to 1 to an RGBA array. */
export const createPngFile = (width, height, getColor) => ({
  name: 'image.png',
  mimeType: 'image/png',
  buffer: PNG.sync.write(paintPixels(width, height, getColor)),
});

export const createJpegFile = (width, height, getColor, exifBuffer?) => ({
  name: 'image.jpg',
  mimeType: 'image/jpeg',
  buffer: jpeg.encode({...paintPixels(width, height, getColor), exifBuffer}, 50)
    .data,
});

/** Rounds each channel to 0 or 255, which removes JPEG noise. */
export const readPrimaryColor = ({width, data}, x, y) => {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 4)].map(value =>
    value > 127 ? 255 : 0,
  );
};

export const RED = [255, 0, 0, 255];
export const GREEN = [0, 255, 0, 255];
export const BLUE = [0, 0, 255, 255];
export const TRANSPARENT = [0, 0, 0, 0];

/** Big-endian EXIF with orientation 6 and a GPS block that holds a latitude reference. */
export const ROTATED_GPS_EXIF = Buffer.from(
  [
    '457869660000',
    '4d4d002a00000008',
    '0002',
    '011200030000000100060000',
    '882500040000000100000026',
    '00000000',
    '0001',
    '00010002000000024e000000',
    '00000000',
  ].join(''),
  'hex',
);
