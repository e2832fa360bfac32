import {beforeEach, describe, expect, jest, test} from '@jest/globals';
import {createRange} from '../../../domain/arrays';
import {RECENT_ARTIST_LIMIT} from '../../../src/sync/pullCatalogue';
import {buildArtist, buildEvent, buildPerk, NOW} from '../support/builders';
import {
  launchRuntime,
  runtime,
  saveContent,
  server,
  services,
} from '../support/runtimeFixture';
import {delayNextCall, flushPromises} from '../support/timers';

const JANUARY_EVENT = buildEvent({id: 'january'});
const FEBRUARY_EVENT = buildEvent({id: 'february', night: '2027-02-10'});
const JANUARY_KEY = 'catalogue/events-2027-01';

const getCatalogue = () => runtime.catalogue.getState();
const listEventIds = () => getCatalogue().events.map(event => event.id);

describe('after a first launch', () => {
  beforeEach(async () => {
    await saveContent(
      'events',
      FEBRUARY_EVENT,
      JANUARY_EVENT,
      buildEvent({id: 'december', night: '2026-12-31'}),
    );
    await launchRuntime();
    jest.clearAllMocks();
  });

  test('the cache holds shows from the current month on, in order', () => {
    expect(listEventIds()).toEqual(['january', 'february']);
  });

  test('a launch with nothing changed reads only the index', async () => {
    await launchRuntime();

    expect(server.api.subscribeToDocument).toHaveBeenCalledTimes(1);
    expect(server.api.fetchDocuments).not.toHaveBeenCalled();
  });

  test('an edit fetches and stores only its partition', async () => {
    await saveContent('events', {...JANUARY_EVENT, title: 'Renamed'});

    expect(getCatalogue().events[0].title).toBe('Renamed');
    expect(server.api.fetchDocuments).toHaveBeenCalledTimes(1);
    expect(services.storage.setItem.mock.calls.map(([key]) => key)).toEqual([
      JANUARY_KEY,
      'catalogue/manifest',
    ]);
  });

  test('an unchanged list keeps its identity', async () => {
    const {events} = getCatalogue();

    await saveContent('perks', buildPerk());

    expect(getCatalogue().events).toBe(events);
  });

  test('a deleted show leaves the cache', async () => {
    server.deleteContent('events', 'january');
    await flushPromises();

    expect(listEventIds()).toEqual(['february']);
  });

  test('a show that is briefly in two months is listed once', async () => {
    await saveContent(
      'events',
      buildEvent({id: 'january', night: '2027-02-20', version: 2}),
    );

    expect(listEventIds()).toEqual(['february', 'january']);
  });

  test.each([
    ['2027-02-01T10:59Z', true],
    ['2027-02-01T11:00Z', false],
  ])('at %s, whether January is stored is %s', async (now, isStored) => {
    jest.setSystemTime(Date.parse(now));

    await launchRuntime();

    expect(services.storage.entries.has(JANUARY_KEY)).toBe(isStored);
  });

  test('edits during a pull share one later pull', async () => {
    delayNextCall(server.api.fetchDocuments, 1000);
    for (const id of ['first', 'second', 'third']) {
      await saveContent('perks', buildPerk({id}));
    }
    expect(server.api.fetchDocuments).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1000);

    expect(server.api.fetchDocuments).toHaveBeenCalledTimes(2);
    expect(getCatalogue().perks).toHaveLength(3);
  });

  test('a launch without a server shows the stored copy', async () => {
    server.setReachable(false);

    await launchRuntime();

    expect(listEventIds()).toEqual(['january', 'february']);
    expect(getCatalogue().updatedAt).toBe(NOW);
  });

  test('a failed pull keeps the cached shows', async () => {
    server.api.fetchDocuments.mockRejectedValueOnce(new Error('unavailable'));

    await saveContent('events', buildEvent({id: 'added'}));

    expect(listEventIds()).toEqual(['january', 'february']);
  });

  describe.each([JANUARY_KEY, 'catalogue/manifest'])('record %s', key => {
    test.each([
      ['truncated', json => json.slice(0, 40)],
      ['altered', json => json.replace('2027', '2028')],
      ['null', () => 'null'],
      ['without a value', () => '{"version":1}'],
      [
        'from a later version',
        json => json.replace('"version":1', '"version":2'),
      ],
    ])('is refetched when it is %s', async (_, corruptRecord) => {
      const {entries} = services.storage;
      entries.set(key, corruptRecord(entries.get(key)));

      await launchRuntime();

      expect(server.api.fetchDocuments).toHaveBeenCalled();
      expect(getCatalogue().events).toEqual([JANUARY_EVENT, FEBRUARY_EVENT]);
    });
  });

  test.each(['getItem', 'setItem'])(
    'sync continues when storage.%s fails',
    async method => {
      services.storage[method].mockRejectedValue(new Error('SQLITE_FULL'));
      await launchRuntime();

      await saveContent('perks', buildPerk());

      expect(getCatalogue().perks).toHaveLength(1);
    },
  );
});

describe('with more artists than the limit', () => {
  const artists = createRange(RECENT_ARTIST_LIMIT + 50).map(index =>
    buildArtist({id: `artist-${index}`, updatedAt: index}),
  );
  const [oldestArtist] = artists;

  beforeEach(async () => {
    await saveContent('artists', ...artists);
    await launchRuntime();
  });

  test('only the most recently edited are cached', () => {
    expect(getCatalogue().artists).toHaveLength(RECENT_ARTIST_LIMIT);
    expect(getCatalogue().artists).not.toContainEqual(oldestArtist);
  });

  test('a pull of events fetches the artists that the cache lacks', async () => {
    await saveContent('events', buildEvent({artistIds: [oldestArtist.id]}));

    expect(getCatalogue().artists).toContainEqual(oldestArtist);
  });

  test('an opened artist stays cached, within the limit, across a refetch', async () => {
    runtime.catalogue.rememberArtist(oldestArtist);

    await saveContent('artists', buildArtist({id: 'new', updatedAt: NOW}));

    expect(getCatalogue().artists).toContainEqual(oldestArtist);
    expect(getCatalogue().artists).toHaveLength(RECENT_ARTIST_LIMIT);
  });

  test('an artist opened during a pull is cached after it', async () => {
    delayNextCall(server.api.fetchDocuments, 1000);
    await saveContent('perks', buildPerk());

    runtime.catalogue.rememberArtist(oldestArtist);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCatalogue().artists).toContainEqual(oldestArtist);
  });
});
