// Each case is a route, its params, and text that shows once its content has loaded.
import {CONTENT_KINDS} from '../../../domain/catalogue/contentSchemas';

const CONTENT_NAMES = {
  events: 'Late Checkout',
  artists: 'Saffron Motel',
  menuItems: 'Copper Sour',
  overlays: 'Marquee',
  perks: 'Skip the line',
  announcements: 'Spring shows',
};

const PUBLIC_CASES = [
  ['Tabs', {screen: 'Tonight'}, 'On now'],
  ['Tabs', {screen: 'Calendar'}, 'Late Checkout'],
  ['Tabs', {screen: 'Booth'}, 'Marquee'],
  ['Tabs', {screen: 'Wall'}, 'Those harmonies!'],
  ['EventDetail', {eventId: 'full'}, 'The new record in full.'],
  ['Search', undefined, 'Search'],
  ['Artists', undefined, 'Odessa Vane'],
  ['ArtistProfile', {artistId: 'full'}, 'First Night'],
  ['Menu', undefined, '$12.50'],
  ['BoothPreview', {photoUri: 'file:///app/Caches/photo.jpg'}, 'Retake'],
  [
    'PhotoViewer',
    {
      photoUrl: 'https://images.houselights.test/post.jpg',
      authorName: 'Theo Marsh',
    },
    'Theo Marsh',
  ],
  ['Announcements', undefined, 'Kitchen open late'],
  ['Announcement', {announcementId: 'sent'}, 'Until the last encore.'],
  ['About', undefined, '48 Foundry Lane'],
  ['Licences', undefined, 'Figtree'],
];

const SIGNED_IN_CASES = [
  ...PUBLIC_CASES,
  ['MagicLink', {token: 'token'}, 'Already in'],
  ['MyQr', {perkId: 'minimal'}, 'New code in'],
  ['Perks', undefined, 'Skip the line'],
  ['Compose', undefined, 'New post'],
  ['Settings', undefined, 'Blocked people'],
  ['EditProfile', undefined, '@houselights.test'],
  ['NotificationSettings', undefined, 'Notifications'],
  ['BlockedPeople', undefined, 'Nobody is blocked'],
  ['DeleteAccount', undefined, 'What goes'],
];

export const ROUTE_CASES = {
  guest: [
    ...PUBLIC_CASES,
    ['Tabs', {screen: 'Me'}, 'Create account'],
    ['EventDetail', {eventId: 'minimal'}, 'Open Mic'],
    ['EventDetail', {eventId: 'cancelled'}, 'Cancelled'],
    ['EventDetail', {eventId: 'past'}, 'First Night'],
    ['ArtistProfile', {artistId: 'minimal'}, 'First Night'],
    ['MagicLink', {token: 'token'}, 'Almost in'],
    ['SignIn', {purpose: 'reminder'}, 'Create account'],
  ],
  member: [
    ...SIGNED_IN_CASES,
    ['Tabs', {screen: 'Me'}, 'Bar purchase'],
    ['History', undefined, 'Bar purchase'],
  ],
  staff: [
    ...SIGNED_IN_CASES,
    ['Tabs', {screen: 'Me'}, 'Tonight so far'],
    ['History', undefined, 'No points yet'],
    ['MyCard', undefined, 'No points yet'],
    // Before the scanner, whose warm-up calls fill the emulator's request queue.
    ['Team', undefined, 'Sam Ortiz'],
    ['Scanner', undefined, 'Point at the guest’s QR code'],
    ['AddStaff', undefined, 'Add a colleague'],
    ['Ledger', undefined, 'Maya Okafor'],
    ['VenueSettings', undefined, 'The Copper Room'],
    ['Moderation', undefined, 'Those harmonies!'],
    ['BlockedWords', undefined, 'resale'],
    ['MutedMembers', undefined, 'Theo Marsh'],
    ...CONTENT_KINDS.flatMap(kind => [
      ['ContentList', {kind}, CONTENT_NAMES[kind]],
      ['ContentEditor', {kind, id: 'full'}, CONTENT_NAMES[kind]],
      ['ContentEditor', {kind}, 'New '],
    ]),
  ],
};
