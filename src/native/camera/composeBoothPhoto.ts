import {Images, type Image} from 'react-native-nitro-image';
import type {Photo} from 'react-native-vision-camera';
import {BOOTH_PHOTO_SIZE, computeCoverCrop} from '../../../domain/booth/crop';
import {convertPathToUri, convertUriToPath} from '../fileUri';

const JPEG_QUALITY = 90;

/** Crops `photo`, draws the overlay over it and returns the JPEG's URI. */
export const composeBoothPhoto = async (
  photo: Photo,
  overlayUri: string | null,
): Promise<string> => {
  const {width, height} = BOOTH_PHOTO_SIZE;
  // Disposed only after saving: on Android, a resize or crop that changes
  // nothing shares its source's bitmap.
  const images: Image[] = [];
  const trackImage = (image: Image): Image => {
    images.push(image);
    return image;
  };

  try {
    // Unlike `photo`, the image has its rotation and selfie mirroring applied.
    const upright = trackImage(await photo.toImageAsync());
    const {scaled, left, top} = computeCoverCrop(upright, BOOTH_PHOTO_SIZE);
    // Resize first: on iOS, crop ignores the orientation that resize applies.
    const resized = trackImage(
      await upright.resizeAsync(scaled.width, scaled.height),
    );
    let result = trackImage(
      await resized.cropAsync(left, top, left + width, top + height),
    );

    if (overlayUri !== null) {
      const overlay = trackImage(
        await Images.loadFromFileAsync(convertUriToPath(overlayUri)),
      );
      // On Android, resize requests bilinear filtering and renderInto does not.
      const resizedOverlay = trackImage(
        await overlay.resizeAsync(width, height),
      );
      result = trackImage(
        await result.renderIntoAsync(resizedOverlay, 0, 0, width, height),
      );
    }

    return convertPathToUri(
      await result.saveToTemporaryFileAsync('jpg', JPEG_QUALITY),
    );
  } finally {
    images.forEach(image => image.dispose());
  }
};
