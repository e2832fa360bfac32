// How documents map between Firestore and the domain types.
import {DEFAULT_PROFILE_SETTINGS, type Profile} from './accounts/types';
import {
  DEFAULT_VENUE_SETTINGS,
  type CatalogueIndex,
  type ContentDocuments,
} from './catalogue/types';
import type {AwardTally, PointTxn, QrToken, StaffTotals} from './rewards/types';
import type {ServerDocuments} from './serverDocuments';
import type {BlockedWords, Mute, Post, Report} from './wall/types';

export interface Documents extends ContentDocuments, ServerDocuments {
  users: Profile;
  venue: CatalogueIndex;
  qrTokens: QrToken;
  pointTxns: PointTxn;
  staffTotals: StaffTotals;
  awardTallies: AwardTally;
  posts: Post;
  reports: Report;
  mutes: Mute;
  moderation: BlockedWords;
}

export type CollectionName = keyof Documents;

type Fields = Record<string, unknown>;

/** Values of the optional fields, which an imported document may lack. */
const FIELD_DEFAULTS: {[Name in CollectionName]?: Partial<Documents[Name]>} = {
  users: DEFAULT_PROFILE_SETTINGS,
  venue: {settings: DEFAULT_VENUE_SETTINGS, revisions: {}},
  qrTokens: {perkId: null, scanId: null},
  pointTxns: {
    purchaseCents: null,
    perkName: null,
    scanId: null,
    undoneAt: null,
  },
  staffTotals: {newVipCount: 0},
  artists: {bio: '', genres: [], albums: [], imageUrl: null},
  events: {description: '', genres: [], slots: [], artistIds: []},
  menuItems: {description: '', tags: []},
  overlays: {validFrom: null, validTo: null},
  perks: {description: '', icon: 'gift'},
  announcements: {sentAt: null, recipientCount: 0},
  posts: {photoUrl: null, reviewStatus: null},
};

const isPlainObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value?.constructor?.name === 'Object';

const mapLeaves = (
  value: unknown,
  convert: (leaf: unknown, key: string) => unknown,
  key = '',
): unknown => {
  if (Array.isArray(value)) {
    return value.map(item => mapLeaves(item, convert));
  }
  if (isPlainObject(value)) {
    return Object.fromEntries(
      Object.entries(value).map(([childKey, child]) => [
        childKey,
        mapLeaves(child, convert, childKey),
      ]),
    );
  }
  return convert(value, key);
};

/** The client and admin SDKs each have their own Timestamp class. */
const isTimestamp = (value: unknown): value is {toMillis(): number} =>
  typeof value === 'object' && value !== null && 'toMillis' in value;

/** Converts Firestore timestamps to epoch milliseconds. */
export const decodeDocument = <Name extends CollectionName>(
  collection: Name,
  id: string,
  data: Fields,
): Documents[Name] => {
  const fields: Fields = {...FIELD_DEFAULTS[collection], ...data, id};
  // Only queries use this field, and it would double the size of the cache.
  delete fields.searchPrefixes;
  return mapLeaves(fields, leaf =>
    isTimestamp(leaf) ? leaf.toMillis() : leaf,
  ) as Documents[Name];
};

/** Stores `setTime` and every field whose name ends in "At" as a timestamp. */
export const encodeDocument = (fields: object): Fields =>
  mapLeaves(fields, (leaf, key) =>
    typeof leaf === 'number' && (key.endsWith('At') || key === 'setTime')
      ? new Date(leaf)
      : leaf,
  ) as Fields;
