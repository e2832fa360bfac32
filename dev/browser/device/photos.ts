import type {Size} from '../../../domain/booth/crop';
import type {LocalImage, Photos} from '../../../src/services/Photos';
import {showBanner} from './banner';
import {createCanvasContext, encodeJpeg, loadImage} from './images';

const describeImage = async (blob: Blob): Promise<LocalImage> => {
  const uri = URL.createObjectURL(blob);
  const {width, height} = await loadImage(uri);
  return {uri, width, height, mimeType: blob.type, byteCount: blob.size};
};

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

export const photos: Photos = {
  pickImage: async () => {
    const file = await chooseFile();
    return file ? describeImage(file) : null;
  },
  resizeImage: async (uri, maxEdgePixels) => {
    const image = await loadImage(uri);
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(image.width, image.height),
    );
    const size: Size = {
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
    };
    const context = createCanvasContext(size);
    context.drawImage(image, 0, 0, size.width, size.height);
    return describeImage(await encodeJpeg(context));
  },
  saveToGallery: async uri =>
    Object.assign(document.createElement('a'), {
      href: uri,
      download: 'houselights.jpg',
    }).click(),
  shareImage: async () => showBanner('Share sheet', 'A photo'),
};
