import type {Size} from '../../../domain/booth/crop';

export const readBlob = async (uri: string): Promise<Blob> => {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} failed with status ${response.status}`);
  }
  return response.blob();
};

/** The browser applies the EXIF orientation while decoding. */
export const loadImage = async (uri: string): Promise<HTMLImageElement> => {
  const image = Object.assign(document.createElement('img'), {src: uri});
  await image.decode();
  return image;
};

export const createCanvasContext = ({
  width,
  height,
}: Size): CanvasRenderingContext2D => {
  const context = Object.assign(document.createElement('canvas'), {
    width,
    height,
  }).getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`Failed to create a ${width}x${height} canvas`);
  }
  return context;
};

export const encodeJpeg = ({canvas}: CanvasRenderingContext2D): Promise<Blob> =>
  new Promise((resolve, reject) =>
    canvas.toBlob(
      blob =>
        blob ? resolve(blob) : reject(new Error('JPEG encoding failed')),
      'image/jpeg',
      0.9,
    ),
  );
