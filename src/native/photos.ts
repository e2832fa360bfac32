import ImageResizer from '@bam.tech/react-native-image-resizer';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {launchImageLibrary, type Asset} from 'react-native-image-picker';
import Share from 'react-native-share';
import type {LocalImage, Photos} from '../services/Photos';

const JPEG_MIME_TYPE = 'image/jpeg';
const JPEG_QUALITY = 85;
/** Added to the EXIF orientation, which the resizer always applies. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

const parseAsset = (asset: Asset | undefined): LocalImage => {
  const {uri, type, fileSize, width = 0, height = 0} = asset ?? {};
  // An undecodable file has no error code: its size is 0 (iOS) or -1 (Android).
  if (!uri || !type || !fileSize || width <= 0 || height <= 0) {
    throw new Error(`Image picker returned an unreadable asset: ${uri}`);
  }
  return {
    uri,
    // iOS builds the type from the file extension.
    mimeType: type === 'image/jpg' ? JPEG_MIME_TYPE : type,
    byteCount: fileSize,
    width,
    height,
  };
};

export const photos: Photos = {
  pickImage: async () => {
    // Setting `quality` or a maximum size would re-encode the file.
    const {didCancel, errorCode, errorMessage, assets} =
      await launchImageLibrary({
        mediaType: 'photo',
        // Converts HEIC, which iOS would otherwise label as JPEG.
        assetRepresentationMode: 'compatible',
      });
    if (errorCode) {
      throw new Error(`Image picker failed: ${errorMessage ?? errorCode}`);
    }
    return didCancel ? null : parseAsset(assets?.[0]);
  },

  resizeImage: async (uri, maxEdgePixels) => {
    const resized = await ImageResizer.createResizedImage(
      uri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {
      uri: resized.uri,
      mimeType: JPEG_MIME_TYPE,
      byteCount: resized.size,
      width: resized.width,
      height: resized.height,
    };
  },

  saveToGallery: async uri => {
    // An `album` would require read access to the library on iOS.
    await CameraRoll.saveAsset(uri, {type: 'photo'});
  },

  shareImage: async uri => {
    await Share.open({url: uri, type: JPEG_MIME_TYPE, failOnCancel: false});
  },
};
