import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import type {Backend} from '../../src/api/backend';
import {deleteFileIfExists, getStoredPath} from '../../src/native/fileStore';
import {convertPathToUri, convertUriToPath} from '../../src/native/fileUri';
import type {FileStore} from '../../src/services/FileStore';
import type {MediaStore} from '../../src/services/MediaStore';
import {createMediaKey, PHONE_MEDIA_DIRECTORY_NAME} from '../client/mediaKeys';

/** Keeps uploads on this phone, and lets `files` download their `file:` URLs. */
export const createPhoneMedia = (
  backend: Backend,
  files: FileStore,
): {media: MediaStore; files: FileStore} => ({
  media: {
    upload: async (file, onProgress) => {
      const key = createMediaKey(backend, file);
      const path = `${DocumentDirectoryPath}/${PHONE_MEDIA_DIRECTORY_NAME}/${key}`;
      await mkdir(path.slice(0, path.lastIndexOf('/')));
      await copyFile(convertUriToPath(file.uri), path);
      onProgress?.(1);
      return convertPathToUri(path);
    },
    delete: url => deleteFileIfExists(convertUriToPath(url)),
  },
  files: {
    ...files,
    downloadFile: (url, name) =>
      url.startsWith('file:')
        ? copyFile(convertUriToPath(url), getStoredPath(name))
        : files.downloadFile(url, name),
  },
});
