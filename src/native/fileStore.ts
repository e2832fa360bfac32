import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stopDownload,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import {nanoid} from 'nanoid/non-secure';
import type {FileStore} from '../services/FileStore';
import {convertPathToUri, convertUriToPath} from './fileUri';

const STORE_DIRECTORY = `${DocumentDirectoryPath}/downloads`;
export const DOWNLOAD_TIMEOUT_MS = 60_000;

export const getStoredPath = (name: string): string =>
  `${STORE_DIRECTORY}/${name}`;

const ensureStoreDirectory = (): Promise<void> =>
  mkdir(STORE_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});

export const deleteFileIfExists = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/**
 * The library's timeouts are insufficient: on iOS a resumable failure never
 * settles its promise, and Android drops `readTimeout` after a redirect.
 */
const downloadWithTimeout = (
  url: string,
  path: string,
): Promise<DownloadResultT> =>
  new Promise((resolve, reject) => {
    const {jobId, promise} = downloadFile({fromUrl: url, toFile: path});
    const timer = setTimeout(() => {
      reject(
        new Error(
          `Download of ${url} timed out after ${DOWNLOAD_TIMEOUT_MS} ms`,
        ),
      );
      stopDownload(jobId);
    }, DOWNLOAD_TIMEOUT_MS);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });

export const fileStore: FileStore = {
  listFiles: async () => {
    await ensureStoreDirectory();
    const entries = await readDir(STORE_DIRECTORY);
    return Object.fromEntries(
      entries.map(({name, path}) => [name, convertPathToUri(path)]),
    );
  },

  downloadFile: async (url, name) => {
    // Outside the store, so a terminated process leaves no partial file in it.
    const temporaryPath = `${CachesDirectoryPath}/${nanoid()}.download`;
    try {
      const {statusCode} = await downloadWithTimeout(url, temporaryPath);
      if (statusCode < 200 || statusCode > 299) {
        throw new Error(`Download of ${url} failed with status ${statusCode}`);
      }
      await ensureStoreDirectory();
      // On iOS, moveFile rejects when the destination exists.
      await deleteFileIfExists(getStoredPath(name));
      await moveFile(temporaryPath, getStoredPath(name));
    } finally {
      await deleteFileIfExists(temporaryPath);
    }
  },

  deleteFile: name => deleteFileIfExists(getStoredPath(name)),

  readBytes: async uri => {
    // The library's `ascii` is Latin-1: one character per byte, from 0 to 255.
    const content = await readFile(convertUriToPath(uri), 'ascii');
    const bytes = new Uint8Array(content.length);
    for (let index = 0; index < content.length; index++) {
      bytes[index] = content.charCodeAt(index);
    }
    return bytes;
  },
};
