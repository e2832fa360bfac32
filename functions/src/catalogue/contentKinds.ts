import type {
  ContentDocuments,
  ContentKind,
} from '../../../domain/catalogue/types';
import {artistHooks} from './artistHooks';
import type {ContentHooks} from './contentHooks';
import {eventHooks} from './eventHooks';

export const CONTENT_HOOKS: {[Kind in ContentKind]: ContentHooks<Kind>} = {
  events: eventHooks,
  artists: artistHooks,
  menuItems: {
    prepareSave: async (_, edit) => ({...edit.fields, ...edit.metadata}),
  },
  perks: {prepareSave: async (_, edit) => ({...edit.fields, ...edit.metadata})},
  overlays: {
    prepareSave: async (_, edit) => ({...edit.fields, ...edit.metadata}),
    getImages: ({imageUrl}) => ({imageUrl}),
  },
  announcements: {
    prepareSave: async (_, {fields, metadata, previous}) => ({
      ...fields,
      ...metadata,
      sentAt: previous?.sentAt ?? null,
      recipientCount: previous?.recipientCount ?? 0,
    }),
  },
};

export const getContentPartition = <Kind extends ContentKind>(
  kind: Kind,
  document: ContentDocuments[Kind],
): string => CONTENT_HOOKS[kind].getPartition?.(document) ?? kind;

export const listContentImages = <Kind extends ContentKind>(
  kind: Kind,
  document: ContentDocuments[Kind] | null,
): Array<{field: string; url: string}> =>
  Object.entries(
    (document && CONTENT_HOOKS[kind].getImages?.(document)) ?? {},
  ).flatMap(([field, url]) => (url ? {field, url} : []));
