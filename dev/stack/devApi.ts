// HTTP access to the local media files and outboxes, for the preview and debug builds.
import {existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {MEDIA_KEY_PATTERN} from '../client/mediaKeys';
import {readOutbox} from '../functions/outbox';
import {getDevApiUrl, type StackSettings} from '../stackSettings';

/** Returns the file's URL. */
export const storeMediaFile = async (
  settings: StackSettings,
  key: string,
  content: Uint8Array,
): Promise<string> => {
  const file = path.join(settings.mediaDirectory, key);
  await mkdir(path.dirname(file), {recursive: true});
  await writeFile(file, content);
  return `${getDevApiUrl(settings)}/media/${key}`;
};

const handleMediaRequest = async (
  settings: StackSettings,
  key: string,
  request: IncomingMessage,
  response: ServerResponse,
) => {
  const file = path.join(settings.mediaDirectory, key);
  if (request.method === 'PUT') {
    await storeMediaFile(settings, key, await buffer(request));
    response.end();
  } else if (request.method === 'DELETE') {
    await rm(file, {force: true});
    response.end();
  } else if (existsSync(file)) {
    response
      .setHeader(
        'Content-Type',
        key.endsWith('.png') ? 'image/png' : 'image/jpeg',
      )
      .end(await readFile(file));
  } else {
    response.writeHead(404).end();
  }
};

export const handleDevApiRequest = async (
  settings: StackSettings,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> => {
  const [, resource, key = ''] =
    /^\/(\w+)\/?(.*)$/.exec(request.url ?? '') ?? [];
  const sendJson = (body: unknown) =>
    response
      .setHeader('Content-Type', 'application/json')
      .end(JSON.stringify(body));

  if (resource === 'mail') {
    sendJson(readOutbox(settings, 'mail'));
  } else if (resource === 'push') {
    const entries = readOutbox(settings, 'push').filter(entry =>
      entry.pushTokens.includes(key),
    );
    sendJson(
      entries.map(({category, title, body, target}) => ({
        category,
        title,
        body,
        target,
      })),
    );
  } else if (resource === 'media' && MEDIA_KEY_PATTERN.test(key)) {
    await handleMediaRequest(settings, key, request, response);
  } else {
    response.writeHead(404).end();
  }
};
