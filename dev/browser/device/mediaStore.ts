import type {Backend} from '../../../src/api/backend';
import type {MediaStore} from '../../../src/services/MediaStore';
import {createMediaKey} from '../../client/mediaKeys';
import {getDevApiUrl, type StackAddress} from '../../stackSettings';
import {readBlob} from './images';

const REQUEST_TIMEOUT_MS = 15_000;

const sendRequest = async (method: string, url: string, body?: Blob) => {
  const response = await fetch(url, {
    method,
    body,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} failed with status ${response.status}`);
  }
};

/** Keeps uploads on this computer, through the preview server. */
export const createMediaStore = (
  address: StackAddress,
  backend: Backend,
): MediaStore => ({
  upload: async (file, onProgress) => {
    const url = `${getDevApiUrl(address)}/media/${createMediaKey(
      backend,
      file,
    )}`;
    await sendRequest('PUT', url, await readBlob(file.uri));
    onProgress?.(1);
    return url;
  },
  delete: url => sendRequest('DELETE', url),
});
