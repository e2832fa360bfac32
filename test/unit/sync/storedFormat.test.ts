// The fixture is what released phones hold. Never regenerate it: add a migration instead.
import {beforeEach, expect, test} from '@jest/globals';
import storedRecords from '../fixtures/storageVersion1.json';
import {
  launchRuntime,
  runtime,
  server,
  services,
} from '../support/runtimeFixture';

beforeEach(async () => {
  for (const [key, record] of Object.entries(storedRecords)) {
    services.storage.entries.set(key, JSON.stringify(record));
  }
  server.setReachable(false);
  await launchRuntime();
});

test('a version 1 catalogue opens offline', () => {
  expect(runtime.catalogue.getState()).toMatchObject({
    hasLoaded: true,
    settings: {name: 'The Copper Room', timeZone: 'America/New_York'},
    events: [{title: 'Late Checkout', slots: [{artistName: 'Saffron Motel'}]}],
    artists: [{name: 'Saffron Motel'}],
    menuItems: [{priceCents: 700}],
    overlays: [{name: 'Marquee'}],
    perks: [{costPoints: 50}],
  });
});

test.each(
  Object.keys(storedRecords).filter(key => !key.startsWith('catalogue/')),
)('version 1 record %s opens', key => {
  const [, storeName] = key.split('/');

  expect(runtime.local[storeName].getState()).toEqual(storedRecords[key].value);
});
