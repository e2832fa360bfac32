import {DEFAULT_PROFILE_SETTINGS} from '../../../domain/accounts/types';
import {resolveSchedule} from '../../../domain/catalogue/schedule';
import {DEFAULT_VENUE_SETTINGS} from '../../../domain/catalogue/types';

/** Noon on Friday 2027-01-15 at the venue. */
export const NOW = Date.parse('2027-01-15T17:00Z');

export const VENUE = {
  ...DEFAULT_VENUE_SETTINGS,
  name: 'The Copper Room',
  timeZone: 'America/New_York',
  currency: 'USD',
  version: 1,
};

const METADATA = {version: 1, fieldsHash: 'hash', createdAt: 0, updatedAt: 0};

export const buildSchedule = (input = {}, timeZone = VENUE.timeZone) =>
  resolveSchedule(
    {
      night: '2027-01-15',
      doors: '20:00',
      starts: '21:00',
      ends: '02:00',
      slots: [],
      ...input,
    },
    timeZone,
  );

export const buildEvent = (fields = {}) => ({
  ...METADATA,
  id: 'event',
  title: 'Late Checkout',
  description: '',
  coverText: null,
  agePolicy: null,
  status: 'scheduled',
  genres: [],
  imageUrl: null,
  ticketUrl: null,
  soldOut: false,
  artistIds: [],
  ...fields,
  ...buildSchedule(fields),
});

export const buildSlots = (...times) =>
  times.map(time => ({artistId: 'artist', time}));

export const buildArtist = (fields = {}) => ({
  ...METADATA,
  id: 'artist',
  name: 'Saffron Motel',
  sortName: 'saffron motel',
  bio: '',
  genres: [],
  imageUrl: null,
  catalogueArtistId: null,
  albums: [],
  ...fields,
});

export const buildMenuItem = (fields = {}) => ({
  ...METADATA,
  id: 'item',
  section: 'drinks',
  name: 'House draft',
  description: '',
  priceCents: 700,
  tags: [],
  available: true,
  sortOrder: 0,
  ...fields,
});

export const buildOverlay = (fields = {}) => ({
  ...METADATA,
  id: 'overlay',
  name: 'Marquee',
  imageUrl: 'https://images.houselights.test/marquee.png',
  active: true,
  validFrom: null,
  validTo: null,
  ...fields,
});

export const buildPerk = (fields = {}) => ({
  ...METADATA,
  id: 'perk',
  name: 'Loaded fries',
  description: '',
  costPoints: 50,
  minTier: 'standard',
  active: true,
  icon: 'food',
  ...fields,
});

export const buildProfile = (fields = {}) => ({
  ...DEFAULT_PROFILE_SETTINGS,
  id: 'maya',
  email: 'maya@houselights.test',
  displayName: 'Maya Okafor',
  role: 'member',
  pointsBalance: 0,
  lifetimePoints: 0,
  tier: 'standard',
  createdAt: 0,
  ...fields,
});
