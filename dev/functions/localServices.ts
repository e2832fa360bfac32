import {existsSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {APP_LINK_PREFIX} from '../../domain/links';
import type {MediaStore} from '../../functions/src/services/MediaStore';
import type {ServerServices} from '../../functions/src/services/ServerServices';
import {
  MEDIA_KEY_PATTERN,
  PHONE_MEDIA_DIRECTORY_NAME,
} from '../client/mediaKeys';
import {
  getDevApiUrl,
  getFunctionsUrl,
  getOrigin,
  type StackSettings,
} from '../stackSettings';
import {appendToOutbox} from './outbox';

const createLocalMedia = (settings: StackSettings): MediaStore => {
  const urlPrefix = `${getDevApiUrl(settings)}/media/`;

  const findUpload = (url: string) => {
    const match =
      url.startsWith(urlPrefix) &&
      MEDIA_KEY_PATTERN.exec(url.slice(urlPrefix.length));
    return match
      ? {ownerId: match[1], file: path.join(settings.mediaDirectory, match[0])}
      : null;
  };

  return {
    ownerOf: async url => {
      // A debug build keeps its files on the phone, where only the URL can tell.
      if (url.startsWith('file:')) {
        const [, key = ''] = url.split(`/${PHONE_MEDIA_DIRECTORY_NAME}/`);
        return MEDIA_KEY_PATTERN.exec(key)?.[1] ?? null;
      }
      const upload = findUpload(url);
      return (upload && existsSync(upload.file) && upload.ownerId) || null;
    },
    delete: async url => {
      const upload = findUpload(url);
      if (upload) {
        await rm(upload.file, {force: true});
      }
    },
  };
};

export const createLocalServices = (
  settings: StackSettings,
): ServerServices => ({
  getNow: Date.now,
  getFunctionsUrl: () => getFunctionsUrl(settings),
  appLinks: [
    {label: 'Open Houselights', prefix: APP_LINK_PREFIX},
    {
      label: 'Open the browser preview',
      prefix: `${getOrigin(settings, 'preview')}/`,
    },
  ],
  mail: {send: message => appendToOutbox(settings, 'mail', [message])},
  push: {
    send: (message, recipients) =>
      appendToOutbox(
        settings,
        'push',
        recipients.map(recipient => ({...recipient, ...message})),
      ),
  },
  media: createLocalMedia(settings),
});
