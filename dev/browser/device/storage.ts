import type {FileStore} from '../../../src/services/FileStore';
import type {KeyValueStorage} from '../../../src/services/KeyValueStorage';
import {DEVICE_NAME} from './deviceStore';
import {readBlob} from './images';

const KEY_PREFIX = `app:${DEVICE_NAME}:`;

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};

const openCache = () => caches.open(`files:${DEVICE_NAME}`);
const objectUrls = new Map<string, string>();

export const fileStore: FileStore = {
  listFiles: async () => {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      const name = new URL(request.url).pathname.slice(1);
      const response = !objectUrls.has(name) && (await cache.match(request));
      if (response) {
        objectUrls.set(name, URL.createObjectURL(await response.blob()));
      }
    }
    return Object.fromEntries(objectUrls);
  },
  downloadFile: async (url, name) => {
    await (
      await openCache()
    ).put(`/${name}`, new Response(await readBlob(url)));
  },
  deleteFile: async name => {
    await (await openCache()).delete(`/${name}`);
    objectUrls.delete(name);
  },
  readBytes: async uri =>
    new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
};
