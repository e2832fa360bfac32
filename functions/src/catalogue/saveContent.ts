import stringifyStable from 'fast-json-stable-stringify';
import {CallError, createInvalidFieldError} from '../../../domain/callError';
import type {CallInputs} from '../../../domain/calls';
import {CONTENT_SCHEMAS} from '../../../domain/catalogue/contentSchemas';
import {listSearchPrefixes} from '../../../domain/catalogue/search';
import type {ContentKind} from '../../../domain/catalogue/types';
import {HTTPS_URL_MESSAGE, HTTPS_URL_PATTERN} from '../../../domain/schemas';
import {validateInput, type CallDefinition} from '../core/callDefinition';
import {createHashId} from '../core/hash';
import {cleanUpMedia} from '../core/media';
import {runTransaction} from '../core/store';
import type {ServerContext} from '../services/ServerServices';
import {
  CONTENT_HOOKS,
  getContentPartition,
  listContentImages,
} from './contentKinds';
import {invalidatePartitions} from './revisions';

const validateImage = async (
  {media}: ServerContext,
  {field, url}: {field: string; url: string},
) => {
  if (!HTTPS_URL_PATTERN.test(url) && !(await media?.ownerOf(url))) {
    throw createInvalidFieldError(field, HTTPS_URL_MESSAGE);
  }
};

const saveDocument = <Kind extends ContentKind>(
  context: ServerContext,
  kind: Kind,
  {id, version, notifyFollowers = true, ...input}: CallInputs['saveContent'],
) => {
  const hooks = CONTENT_HOOKS[kind];
  const fields = validateInput(CONTENT_SCHEMAS[kind], input.fields, 'fields');
  const fieldsHash = createHashId(stringifyStable(fields));

  return runTransaction(context.db, async transaction => {
    const previous = await transaction.get(kind, id);
    const isRepeat =
      previous?.version === version + 1 && previous.fieldsHash === fieldsHash;
    if (isRepeat) {
      return {removedUrls: []};
    }
    if ((previous?.version ?? 0) !== version) {
      throw new CallError('changed-meanwhile');
    }

    const now = context.getNow();
    const metadata = {
      id,
      version: version + 1,
      fieldsHash,
      createdAt: previous?.createdAt ?? now,
      updatedAt: now,
    };
    const document = await hooks.prepareSave(
      {...context, transaction},
      {fields, metadata, previous, notifyFollowers},
    );
    const images = listContentImages(kind, document);
    await Promise.all(images.map(image => validateImage(context, image)));

    const mediaUrls = images.map(image => image.url);
    const searchPrefixes = listSearchPrefixes(
      hooks.getSearchText?.(document) ?? '',
    );
    const indexedDocument = {...document, mediaUrls, searchPrefixes};
    transaction.set<ContentKind>(kind, indexedDocument);
    invalidatePartitions(transaction, [
      getContentPartition(kind, document),
      getContentPartition(kind, previous ?? document),
    ]);
    return {
      removedUrls: listContentImages(kind, previous)
        .map(image => image.url)
        .filter(url => !mediaUrls.includes(url)),
    };
  });
};

export const saveContent: CallDefinition<'saveContent'> = {
  access: 'staff',
  handle: async (context, input) => {
    const {removedUrls} = await saveDocument(context, input.kind, input);
    await cleanUpMedia(context, removedUrls);
    return {version: input.version + 1};
  },
};
