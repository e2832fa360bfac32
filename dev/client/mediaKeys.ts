import type {Backend} from '../../src/api/backend';
import type {MediaFile} from '../../src/services/MediaStore';
import {generateId} from '../../src/utils/generateId';

/** A key is "<uploader id>/<file name>". */
export const MEDIA_KEY_PATTERN = /^([\w-]+)\/[\w-]+\.(?:jpg|png)$/;

export const PHONE_MEDIA_DIRECTORY_NAME = 'local-media';

export const createMediaKey = (
  {auth}: Backend,
  {mimeType}: MediaFile,
): string => {
  if (!auth.currentUser) {
    throw new Error('MediaStore.upload requires a signed-in user');
  }
  const extension = mimeType === 'image/png' ? 'png' : 'jpg';
  return `${auth.currentUser.uid}/${generateId()}.${extension}`;
};
