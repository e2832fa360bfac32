// The server never fetches images, so the phone checks an overlay's file.
import {validateOverlayFile} from '../../../../domain/booth/overlayFile';
import {createInvalidFieldError} from '../../../../domain/callError';
import type {FileStore} from '../../../services/FileStore';
import type {LocalImage} from '../../../services/Photos';
import type {Services} from '../../../services/Services';
import {pickImage} from '../../shared/pickImage';

const TEMPORARY_FILE_NAME = 'unverified-overlay.png';

const verifyOverlayFile = async (files: FileStore, uri: string) => {
  const message = validateOverlayFile(await files.readBytes(uri));
  if (message) {
    throw createInvalidFieldError('imageUrl', message);
  }
};

export const pickOverlayFile = async ({
  photos,
  files,
}: Services): Promise<LocalImage | null> => {
  const image = await pickImage(photos);
  if (image) {
    await verifyOverlayFile(files, image.uri);
  }
  return image && {...image, mimeType: 'image/png'};
};

export const verifyOverlayUrl = async (
  files: FileStore,
  url: string,
): Promise<void> => {
  await files.downloadFile(url, TEMPORARY_FILE_NAME).catch(() => {
    throw createInvalidFieldError(
      'imageUrl',
      'We couldn’t download that file. Check the address and your connection.',
    );
  });
  try {
    await verifyOverlayFile(
      files,
      (await files.listFiles())[TEMPORARY_FILE_NAME] ?? '',
    );
  } finally {
    await files.deleteFile(TEMPORARY_FILE_NAME);
  }
};
