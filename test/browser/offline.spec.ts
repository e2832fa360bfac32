import {expect} from '@playwright/test';
import {createEventByForm, setUpVenueByForm} from './support/editor';
import {test} from './support/fixtures';
import {setOffline, stallBackend} from './support/network';
import {
  expectImage,
  expectNoText,
  expectText,
  findButton,
  tapTab,
} from './support/screen';

const OFFLINE_BANNER = /^Offline, last updated \d/;

const DISCONNECTIONS = {
  'the phone goes offline': phone => phone.context().setOffline(true),
  'the app restarts offline': async phone => {
    await setOffline(phone, true);
    await phone.reload();
  },
  'the server never answers': async phone => {
    await stallBackend(phone);
    await phone.reload();
  },
};

for (const [situation, disconnect] of Object.entries(DISCONNECTIONS)) {
  test(`check 11: Calendar shows cached events and Compose is disabled when ${situation}`, async ({
    openPhone,
    backend,
    member,
  }) => {
    await createEventByForm(await setUpVenueByForm(openPhone, backend), {
      Title: 'Cached Show',
    });
    const phone = await openPhone({user: member});

    await disconnect(phone);

    await tapTab(phone, 'Calendar');
    await expectText(phone, 'Cached Show');
    await expectText(phone, OFFLINE_BANNER);
    await tapTab(phone, 'Wall');
    await expect(findButton(phone, 'Post')).toBeDisabled();
  });
}

test('the cache catches up by itself when the phone is back online', async ({
  openPhone,
  venue,
}) => {
  const phone = await openPhone();
  await expectText(phone, 'No shows tonight');
  await setOffline(phone, true);
  await venue.createEvent({title: 'Added Meanwhile'});

  await setOffline(phone, false);

  await expectText(phone, 'Added Meanwhile');
  await expectNoText(phone, OFFLINE_BANNER);
});

test('a first launch offline says so instead of claiming that nothing is on', async ({
  openPhone,
}) => {
  const phone = await openPhone({device: {isOffline: true}});
  await expectText(phone, 'Can’t reach the venue');
});

test('the balance shows after a restart when the server never answers', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({user: member});
  await stallBackend(phone);
  await phone.goto('/me');
  await expectImage(phone, 'Balance: 0 points');
});

test('a damaged store is replaced from the server', async ({
  openPhone,
  venue,
  member,
}) => {
  await venue.createEvent({title: 'Still Here'});
  const phone = await openPhone({user: member});
  await phone.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('app:'))
      .forEach(key =>
        localStorage.setItem(key, localStorage[key].slice(0, 40)),
      ),
  );
  await phone.reload();
  await expectText(phone, 'Still Here');
});
