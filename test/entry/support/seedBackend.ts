// Runs in its own process: firebase-admin cannot load under the React Native preset.
import {seedTestLogins} from '../../../dev/demo/seed';
import {createAdminClient} from '../../../dev/stack/adminClient';
import {resetBackend} from '../../../dev/stack/resetBackend';
import {getFunctionsUrl} from '../../../dev/stackSettings';
import {shiftDate} from '../../../domain/time/dates';
import {getNightOf} from '../../../domain/time/nights';
import {stackSettings} from '../../support/stack';

const IMAGE_URL = 'https://images.houselights.test/image.png';
const VENUE_HOUR = 21;

const {call, createContent, scanMember} = createAdminClient(stackSettings, {
  push: null,
});

/** A zone where it is evening, so that the night cannot roll over during a run. */
const getEveningTimeZone = () => {
  const hoursBehindUtc =
    ((new Date().getUTCHours() - VENUE_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
};

const seedCatalogue = async ({staff}) => {
  const timeZone = getEveningTimeZone();
  const night = getNightOf(Date.now(), timeZone);
  const times = {night, doors: '19:00', starts: '20:00', ends: '23:45'};
  const slots = [
    {artistId: 'minimal', time: '20:00'},
    {artistId: 'full', time: '23:00'},
  ];
  const album = {
    title: 'Vacancy',
    year: 2025,
    artworkUrl: IMAGE_URL,
    storeUrl: 'https://records.houselights.test/vacancy',
  };
  // Id `full` has every optional field, and id `minimal` has none.
  const documents = [
    ['artists', 'minimal', {name: 'Odessa Vane'}],
    [
      'artists',
      'full',
      {
        name: 'Saffron Motel',
        bio: 'Formed in a laundromat.',
        genres: ['Soul'],
        imageUrl: IMAGE_URL,
        albums: [album],
      },
    ],
    ['events', 'minimal', {...times, title: 'Open Mic'}],
    [
      'events',
      'full',
      {
        ...times,
        title: 'Late Checkout',
        slots,
        genres: ['Soul'],
        description: 'The new record in full.',
        coverText: '$18',
        agePolicy: '21+',
        imageUrl: IMAGE_URL,
        ticketUrl: 'https://tickets.houselights.test/1',
        soldOut: true,
      },
    ],
    [
      'events',
      'cancelled',
      {...times, title: 'Blue Hour', slots, status: 'cancelled'},
    ],
    [
      'events',
      'past',
      {...times, title: 'First Night', slots, night: shiftDate(night, -60)},
    ],
    [
      'menuItems',
      'minimal',
      {section: 'drinks', name: 'Tap water', priceCents: 0},
    ],
    [
      'menuItems',
      'full',
      {
        section: 'specials',
        name: 'Copper Sour',
        description: 'Rye and honey',
        priceCents: 1250,
        tags: ['Local'],
        available: false,
      },
    ],
    ['perks', 'minimal', {name: 'Earplugs', costPoints: 0}],
    [
      'perks',
      'full',
      {
        name: 'Skip the line',
        description: 'With a friend',
        costPoints: 300,
        minTier: 'vip',
      },
    ],
    [
      'overlays',
      'full',
      {name: 'Marquee', imageUrl: IMAGE_URL, validFrom: night, validTo: night},
    ],
    [
      'announcements',
      'sent',
      {title: 'Kitchen open late', body: 'Until the last encore.'},
    ],
    [
      'announcements',
      'full',
      {title: 'Spring shows', body: 'On sale soon.', audience: 'vip'},
    ],
  ];

  await call(staff, 'saveVenue', {
    name: 'The Copper Room',
    timeZone,
    currency: 'USD',
    address: '48 Foundry Lane',
    contactEmail: 'hello@houselights.test',
  });
  for (const [kind, id, fields] of documents) {
    await createContent(staff, kind, fields, id);
  }
  await call(staff, 'sendAnnouncement', {announcementId: 'sent'});
};

const seedActivity = async ({staff, member, vip}) => {
  const scanId = await scanMember(staff, member);
  await call(staff, 'awardPoints', {scanId, purchaseCents: 2540});
  await call(staff, 'redeemPerk', {scanId, perkId: 'minimal'});
  await call(vip, 'createPost', {postId: 'reported', text: 'Those harmonies!'});
  await call(staff, 'reportPost', {postId: 'reported', reason: 'spam'});
  await call(staff, 'setMuted', {userId: vip.id, muted: true});
  await call(staff, 'saveBlockedWords', {add: ['resale'], remove: []});
};

/** A cold start can outlast the app's call timeout, and the Team screen does not retry. */
const startListStaffFunction = () =>
  fetch(`${getFunctionsUrl(stackSettings)}/listStaff`, {method: 'HEAD'});

const seedBackend = async () => {
  await resetBackend(stackSettings);
  const users = await seedTestLogins(stackSettings);
  await seedCatalogue(users);
  await seedActivity(users);
};

startListStaffFunction();
seedBackend();
