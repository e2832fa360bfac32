import {createInvalidFieldError} from '../../../domain/callError';
import {LIMITS} from '../../../domain/limits';
import type {LocalImage, Photos} from '../../services/Photos';

const rejectUnreadableImage = (): never => {
  throw createInvalidFieldError(
    'image',
    'That picture couldn’t be opened. Choose another.',
  );
};

/** Returns the unmodified file, or null on cancel. Rejects one over the limit. */
export const pickImage = async (photos: Photos): Promise<LocalImage | null> => {
  const image = await photos.pickImage().catch(rejectUnreadableImage);
  if (image && image.byteCount > LIMITS.imageBytes) {
    throw createInvalidFieldError(
      'image',
      'That picture is over 10 MB. Choose a smaller one.',
    );
  }
  return image;
};

/** Resizing also turns the photo upright and strips its location data. */
export const pickResizedPhoto = async (
  photos: Photos,
): Promise<LocalImage | null> => {
  const image = await pickImage(photos);
  return (
    image &&
    photos
      .resizeImage(image.uri, LIMITS.imageEdgePixels)
      .catch(rejectUnreadableImage)
  );
};
