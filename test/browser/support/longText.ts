import {LIMITS} from '../../../domain/limits';
import {listDocuments} from './documents';

const createText = length =>
  'Wolfgang Amadeus Wunderkammer Philharmonic '.repeat(9).slice(0, length - 1) +
  'W';

const NAME = createText(LIMITS.displayNameMaxLength);
const TITLE = createText(LIMITS.titleLength);
const TAGS = [createText(LIMITS.tagLength), 'Soul'];

const LONGEST_FIELDS = {
  venue: {'settings.name': TITLE},
  users: {displayName: NAME},
  posts: {authorName: NAME, text: 'W'.repeat(200)},
  pointTxns: {memberName: NAME, staffName: NAME, perkName: TITLE},
  staffTotals: {staffName: NAME, pointsAwarded: 123456},
  events: {title: TITLE, genres: TAGS, coverText: TITLE},
  artists: {name: TITLE, genres: TAGS},
  menuItems: {name: TITLE, tags: TAGS, priceCents: LIMITS.moneyCents},
  overlays: {name: TITLE},
  perks: {name: TITLE},
  announcements: {title: TITLE},
};

/** Gives everything in the backend the longest name that the limits allow. */
export const applyLongestNames = async backend => {
  const {db} = backend.context;
  const batch = db.batch();
  for (const [collection, fields] of Object.entries(LONGEST_FIELDS)) {
    for (const {id} of await listDocuments(backend, collection)) {
      batch.update(db.collection(collection).doc(id), fields);
    }
  }
  await batch.commit();
};
