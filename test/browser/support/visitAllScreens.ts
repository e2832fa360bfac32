// Visits every screen, sheet and scanner step of the demo venue.
import {installFakeWebcam} from '../../../dev/stack/fakeWebcam';
import {openLink, setDeviceState} from '../../../dev/stack/phones';
import {readShortCode, tapKeys} from './rewards';
import {expectText, fillFields, findButton, tapButton, tapTab} from './screen';

type RouteSteps = [path: string, ...buttonsToTap: Array<string | RegExp>];

const ROUTES_BY_ROLE: Record<string, RouteSteps[]> = {
  guest: [
    ['/me', 'Create account'],
    ['/sign-in', 'Forgot password?'],
    ['/magic-link'],
    ['/about'],
    ['/licences'],
    ['/events/deleted'],
  ],
  member: [
    ['/', /Doors/],
    ['/calendar'],
    ['/search'],
    ['/artists'],
    ['/artists/saffron-motel'],
    ['/menu'],
    ['/booth', 'Take photo'],
    ['/wall', /^Report post/],
    ['/wall', /^View photo/],
    ['/compose'],
    ['/announcements'],
    ['/announcements/signed-records-tonight'],
    ['/me'],
    ['/perks'],
    ['/history'],
    ['/settings', 'Sign out'],
    ['/settings/profile'],
    ['/settings/notifications'],
    ['/settings/blocked'],
    ['/settings/delete'],
    ['/qr'],
  ],
  staff: [
    ['/me'],
    ['/card'],
    ['/ledger', /^Undo/],
    ['/team'],
    ['/team/add'],
    ['/venue'],
    ['/manage/events', /Doors/, 'Add artist'],
    ['/manage/events/edit', 'Save event', /^Date/],
    ['/manage/artists'],
    ['/manage/artists/edit?id=saffron-motel'],
    ['/manage/menuItems', 'New item'],
    ['/manage/overlays', 'New overlay'],
    ['/manage/perks', 'New perk'],
    ['/manage/announcements', 'New announcement'],
    ['/moderation'],
    ['/moderation/words'],
    ['/moderation/muted'],
    ['/scan', 'Type code'],
  ],
};

const visitRoutes = async (phone, role, inspect) => {
  for (const [path, ...buttonNames] of ROUTES_BY_ROLE[role]) {
    await openLink(phone, path);
    await inspect(phone, `${role} ${path}`);
    for (const name of buttonNames) {
      await findButton(phone, name).first().click();
      await inspect(phone, `${role} ${path} ${name}`);
    }
    await phone.keyboard.press('Escape');
  }
};

const visitScanSteps = async ({member, staff}, inspect) => {
  await fillFields(staff, {'Code under their QR': await readShortCode(member)});
  await tapButton(staff, 'Find member');
  await tapTab(staff, 'Redeem');
  await inspect(staff, 'redeem');
  await tapTab(staff, 'Award');
  await tapKeys(staff, '620.50');
  await inspect(staff, 'award');
  await tapButton(staff, 'Award 500 points');
  await expectText(staff, 'Scan next');
  await inspect(staff, 'scan result');
  await expectText(member, 'New code');
  await inspect(member, 'receipt');
};

const visitFailureStates = async (phone, inspect) => {
  await setDeviceState(phone, {
    isOffline: true,
    blockedPermissions: ['camera'],
  });
  for (const path of ['/', '/booth', '/compose', '/qr']) {
    await openLink(phone, path);
    await inspect(phone, `offline ${path}`);
  }
};

export const visitAllScreens = async (
  openPhone,
  users,
  phoneOptions,
  inspect,
) => {
  const phones = {};
  for (const role of Object.keys(ROUTES_BY_ROLE)) {
    const prepare = role === 'staff' ? installFakeWebcam : undefined;
    phones[role] = await openPhone({
      ...phoneOptions,
      user: users[role],
      prepare,
    });
    await expectText(phones[role], 'Set times');
    await visitRoutes(phones[role], role, inspect);
  }
  await visitScanSteps(phones, inspect);
  await visitFailureStates(phones.member, inspect);
};
