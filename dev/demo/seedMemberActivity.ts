import {MINUTES_PER_DAY} from '../../domain/time/durations';
import type {TestUser} from '../stack/adminClient';
import type {SeedContext} from './seedContext';

const FAN_NAMES = [
  'Dev Raman',
  'June L.',
  'Rob B.',
  'tix4less',
  'Priya Nair',
  'Marcus Bell',
  'Ines Duarte',
  'Kofi Mensah',
  'Hana Sato',
  'Leo Brandt',
];

/** A purchase in hundredths, or the id of a perk to redeem. */
type Visit = number | string;

/** Ends at 320 points and 985 lifetime, so the first demo award reaches VIP. */
const MEMBER_VISITS: Visit[] = [
  18600,
  14250,
  9800,
  16400,
  'copper-room-tote',
  12775,
  8800,
  10700,
  'early-bird',
  3100,
  'house-draft',
  4250,
];
const VIP_VISITS: Visit[] = [
  48000,
  46500,
  50000,
  'copper-room-tote',
  42000,
  49500,
  'skip-the-line',
  47000,
  45000,
  'loaded-fries',
  8600,
  5800,
  'soundcheck-pass',
  3600,
];

const recordVisit = async (
  {getClient}: SeedContext,
  staff: TestUser,
  member: TestUser,
  visit: Visit,
  minutesAgo: number,
) => {
  const {call, scanMember} = getClient(minutesAgo);
  const scanId = await scanMember(staff, member);
  await (typeof visit === 'number'
    ? call(staff, 'awardPoints', {scanId, purchaseCents: visit})
    : call(staff, 'redeemPerk', {scanId, perkId: visit}));
};

const recordHistory = async (
  context: SeedContext,
  member: TestUser,
  visits: Visit[],
) => {
  for (const [index, visit] of visits.entries()) {
    const daysAgo = (visits.length - index) * 6;
    await recordVisit(
      context,
      context.staff,
      member,
      visit,
      daysAgo * MINUTES_PER_DAY + index * 7,
    );
  }
};

const seedRewards = async (context: SeedContext, fans: TestUser[]) => {
  const {member, vip, staff} = context;
  const {call, createContent, createUser} = context.getClient();
  const bartender = await createUser({displayName: 'Alex Kim', isStaff: true});

  await createContent(
    staff,
    'perks',
    {name: 'Early bird entry', costPoints: 140},
    'early-bird',
  );
  await recordHistory(context, member, MEMBER_VISITS);
  await call(staff, 'deleteContent', {kind: 'perks', id: 'early-bird'});
  await recordHistory(context, vip, VIP_VISITS);
  for (const regular of fans.slice(-3)) {
    await recordHistory(context, regular, [48000, 46000, 21000]);
  }

  for (const [index, fan] of [...fans, vip].entries()) {
    await recordVisit(
      context,
      index % 3 ? staff : bartender,
      fan,
      1400 + ((index * 730) % 3100),
      60 - index * 4,
    );
  }
  await recordVisit(context, bartender, vip, 'house-draft', 10);
};

const seedWall = async (
  {member, vip, getClient, uploadArt}: SeedContext,
  fans: TestUser[],
) => {
  const [dev = vip, june = vip, rob = vip, reseller = vip] = fans;
  const posts = [
    {
      author: vip,
      minutesAgo: 1500,
      text: 'Third show this month and the sound has never been better. Whoever is on the desk: thank you.',
    },
    {
      author: member,
      minutesAgo: 41,
      text: 'Front row for Saffron Motel, as promised. Not moving until the encore.',
    },
    {
      author: rob,
      minutesAgo: 34,
      text: 'To the tall guy in the hat: some of us came to see the band.',
      reason: 'unkind',
      reportCount: 1,
    },
    {
      author: june,
      minutesAgo: 18,
      text: 'First time here. Who was that opener? Those harmonies!',
    },
    {
      author: reseller,
      minutesAgo: 12,
      text: 'Cheap passes for every show, message me before they go!!!',
      reason: 'spam',
      reportCount: 3,
    },
    {
      author: dev,
      minutesAgo: 2,
      text: 'Odessa Vane just silenced the whole room with one note.',
      photoUrl: await uploadArt(dev, 'stage.jpg'),
    },
  ];

  for (const [
    index,
    {author, minutesAgo, text, photoUrl, reason, reportCount = 0},
  ] of posts.entries()) {
    const {call} = getClient(minutesAgo);
    const postId = `post-${index}`;
    await call(author, 'createPost', {postId, text, photoUrl});
    for (const reporter of fans.slice(fans.length - reportCount)) {
      await call(reporter, 'reportPost', {postId, reason});
    }
  }
};

/** Members with their points and posts. */
export const seedMemberActivity = async (
  context: SeedContext,
): Promise<void> => {
  const fans = await Promise.all(
    FAN_NAMES.map(displayName => context.getClient().createUser({displayName})),
  );
  await seedRewards(context, fans);
  await seedWall(context, fans);
};
