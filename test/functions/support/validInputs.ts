// A valid value for every input field. The ids refer to nothing.
import {SHOW, VENUE} from './server';

const IMAGE_URL = 'https://images.houselights.test/one.jpg';
const EMAIL = 'fan@houselights.test';
const REGISTRATION = {deviceId: 'phone', pushToken: 'push-token'};

export const CONTENT_FIELDS = {
  events: {
    ...SHOW,
    slots: [{artistId: 'artist', time: '21:00'}],
    genres: ['Jazz'],
    description: 'Two sets.',
    coverText: '$10',
    agePolicy: '21+',
    status: 'scheduled',
    imageUrl: IMAGE_URL,
    ticketUrl: 'https://tickets.houselights.test/late-set',
    soldOut: true,
  },
  artists: {
    name: 'Nora Vale',
    bio: 'A pianist.',
    genres: ['Jazz'],
    imageUrl: IMAGE_URL,
    catalogueArtistId: 12,
    albums: [
      {
        title: 'First Light',
        year: 2025,
        artworkUrl: IMAGE_URL,
        storeUrl: 'https://store.houselights.test/1',
      },
    ],
  },
  menuItems: {
    section: 'drinks',
    name: 'Soda',
    description: 'Cold.',
    priceCents: 350,
    tags: ['Vegan'],
    available: false,
    sortOrder: 2,
  },
  overlays: {
    name: 'Marquee',
    imageUrl: IMAGE_URL,
    active: true,
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
  },
  perks: {
    name: 'Free soda',
    description: 'Any size.',
    costPoints: 50,
    minTier: 'vip',
    active: true,
    icon: 'drink',
  },
  announcements: {title: 'Open late', body: 'Until four.', audience: 'vip'},
};

export const CALL_INPUTS = {
  createProfile: {displayName: 'Maya'},
  requestMagicLink: {email: EMAIL},
  redeemMagicLink: {email: EMAIL, token: 'token'},
  deleteAccount: {},
  listStaff: {},
  setStaffRole: {staff: true, scanId: 'scan', userId: 'user'},
  issueQrToken: {perkId: 'perk'},
  scanToken: {token: 'token', shortCode: 'K7M4TX', attemptId: 'attempt'},
  awardPoints: {scanId: 'scan', purchaseCents: 500, points: 5},
  redeemPerk: {scanId: 'scan', perkId: 'perk'},
  undoPointTxn: {txnId: 'txn', note: 'Typo'},
  saveVenue: {
    ...VENUE,
    uses24Hours: true,
    firstWeekday: 1,
    address: '1 Main St',
    contactEmail: EMAIL,
    version: 0,
  },
  saveContent: {
    kind: 'perks',
    id: 'perk',
    version: 0,
    fields: CONTENT_FIELDS.perks,
    notifyFollowers: true,
  },
  deleteContent: {kind: 'perks', id: 'perk'},
  createPost: {postId: 'post', text: 'Hello', photoUrl: IMAGE_URL},
  deletePost: {postId: 'post'},
  reportPost: {postId: 'post', reason: 'spam'},
  moderatePost: {postId: 'post', action: 'hide'},
  setMuted: {userId: 'user', muted: true},
  saveBlockedWords: {add: ['scalper'], remove: ['tout']},
  registerPush: REGISTRATION,
  unregisterPush: REGISTRATION,
  sendAnnouncement: {announcementId: 'announcement'},
  tellFans: {eventId: 'event'},
};

/** Of two fields that exclude each other, the one to leave out. */
const EXCLUDED_FIELDS = {
  scanToken: {shortCode: null},
  awardPoints: {points: null},
};

export const getValidInput = name => ({
  ...CALL_INPUTS[name],
  ...EXCLUDED_FIELDS[name],
});
