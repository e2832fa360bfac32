import {SORT_ORDER_STEP} from '../../domain/catalogue/menu';
import {toSlug, type SeedContext} from './seedContext';

const MENU = [
  ['specials', 'Copper Sour', 'Rye, burnt honey, lemon', 1200, []],
  ['drinks', 'House draft', 'Crisp local lager, 16 oz', 700, ['Local']],
  ['drinks', 'Smoke Machine', 'Mezcal, pineapple, chili', 1300, ['Spicy']],
  ['drinks', 'Quiet Set', 'Hibiscus, ginger, soda', 600, ['Zero proof']],
  ['drinks', 'Feedback IPA', 'Hazy and bitter, 16 oz', 850, ['Local']],
  ['drinks', 'Encore Old Fashioned', 'Bourbon, demerara, orange', 1400, []],
  ['drinks', 'House red or white', 'Ask what’s open', 1000, ['Vegan']],
  [
    'drinks',
    'Cold brew',
    'Roasted two doors down',
    450,
    ['Zero proof', 'Local'],
  ],
  ['bites', 'Loaded fries', 'Cheddar, jalapeño', 900, ['Vegetarian', 'Spicy']],
  ['bites', 'Crispy cauliflower', 'Tahini, lime, herbs', 1000, ['Vegan']],
  ['bites', 'Smash sliders', 'Two, with pickles and house sauce', 1200, []],
  ['bites', 'Hot honey wings', 'Six, with blue cheese', 1300, ['Spicy']],
  ['bites', 'Warm pretzel', 'Beer mustard', 650, ['Vegetarian']],
] as const;

const PERKS = [
  ['House draft', 'Any pint on tap', 150, 'standard', 'drink'],
  ['Loaded fries', 'One basket, any topping', 200, 'standard', 'food'],
  ['Skip the line', 'You and one friend', 300, 'vip', 'entry'],
  ['Copper Room tote', 'Heavy canvas, fits records', 375, 'standard', 'merch'],
  ['Soundcheck pass', 'Watch the headliner warm up', 250, 'vip_plus', 'music'],
] as const;

const OVERLAY_NAMES = ['Copper wave', 'Marquee', 'Vinyl', 'Arch'];

const ANNOUNCEMENTS = [
  {
    minutesAgo: 4000,
    audience: 'all',
    title: 'The kitchen now stays open late',
    body: 'You asked, and the fryer listened. Bites are served until the last encore, every night we’re open.',
  },
  {
    minutesAgo: 1500,
    audience: 'vip',
    title: 'First pick of the spring shows',
    body: 'VIPs can reserve tickets at the bar a week before they go on sale. Just show your QR.',
  },
  {
    minutesAgo: 180,
    audience: 'all',
    title: 'Signed records tonight',
    body: 'Saffron Motel will be at the merch table after their set, with the first pressing of Late Checkout.',
  },
];

/** The venue's settings, menu, perks, overlays and announcements. */
export const seedVenueContent = async ({
  staff,
  timeZone,
  getClient,
  uploadArt,
}: SeedContext): Promise<void> => {
  const {call, createContent} = getClient();
  await call(staff, 'saveVenue', {
    name: 'The Copper Room',
    timeZone,
    currency: 'USD',
    address: '48 Foundry Lane, Eastport',
    contactEmail: 'hello@example.com',
  });

  for (const [
    index,
    [section, name, description, priceCents, tags],
  ] of MENU.entries()) {
    const fields = {
      section,
      name,
      description,
      priceCents,
      tags,
      available: name !== 'Smoke Machine',
      sortOrder: (index + 1) * SORT_ORDER_STEP,
    };
    await createContent(staff, 'menuItems', fields, toSlug(name));
  }
  for (const [name, description, costPoints, minTier, icon] of PERKS) {
    await createContent(
      staff,
      'perks',
      {name, description, costPoints, minTier, icon},
      toSlug(name),
    );
  }
  for (const name of OVERLAY_NAMES) {
    const imageUrl = await uploadArt(staff, `overlay-${toSlug(name)}.png`);
    await createContent(staff, 'overlays', {name, imageUrl}, toSlug(name));
  }
  for (const {minutesAgo, ...fields} of ANNOUNCEMENTS) {
    const client = getClient(minutesAgo);
    const announcementId = await client.createContent(
      staff,
      'announcements',
      fields,
      toSlug(fields.title),
    );
    await client.call(staff, 'sendAnnouncement', {announcementId});
  }
};
