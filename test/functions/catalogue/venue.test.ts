import {expectRefusal} from '../support/outcomes';
import {setUpServer, SHOW, VENUE} from '../support/server';

const server = setUpServer();

const readSettings = async () =>
  (await server.getDocument('venue', 'catalogue')).settings;

test('events need the settings, even once other content is saved', async () => {
  await server.createContent('artists', {name: 'Nora Vale'});
  await expectRefusal(server.createContent('events', SHOW), 'venue-not-set');
});

test('an omitted field keeps its value, and an empty one is cleared', async () => {
  await server.saveVenue({
    uses24Hours: true,
    address: '1 Main St',
    contactEmail: 'hi@houselights.test',
  });
  await server.saveVenue({contactEmail: ''});

  expect(await readSettings()).toEqual({
    ...VENUE,
    uses24Hours: true,
    firstWeekday: 0,
    address: '1 Main St',
    contactEmail: null,
    version: 2,
  });
});

test('a repeat changes nothing', async () => {
  await server.saveVenue({version: 0});
  await server.saveVenue({version: 0});

  expect(await readSettings()).toMatchObject({version: 1});
});

test('a save from an earlier version conflicts', async () => {
  await server.saveVenue({version: 0});
  await expectRefusal(
    server.saveVenue({version: 0, name: 'Other'}),
    'changed-meanwhile',
  );
});

test.each([
  ['timeZone', 'EST'],
  ['timeZone', 'Mars/Olympus'],
  ['currency', 'ABC'],
])('%s cannot be %s', (field, value) =>
  expectRefusal(server.saveVenue({[field]: value}), 'invalid', {field}),
);

describe('a change of zone', () => {
  beforeEach(() => server.saveVenue());

  test('keeps an upcoming show at its wall-clock times, in a new version', async () => {
    const artistId = await server.createContent('artists', {name: 'Nora Vale'});
    const id = await server.createContent('events', {
      ...SHOW,
      night: '2027-01-22',
      slots: [{artistId, time: '00:30'}],
    });
    const {revisions} = await server.getDocument('venue', 'catalogue');
    await server.saveVenue({timeZone: 'Europe/Berlin'});

    expect(await server.getDocument('events', id)).toMatchObject({
      version: 2,
      starts: '21:00',
      doorsAt: Date.parse('2027-01-22T19:00Z'),
      startsAt: Date.parse('2027-01-22T20:00Z'),
      endsAt: Date.parse('2027-01-23T01:00Z'),
      slots: [
        {
          artistName: 'Nora Vale',
          time: '00:30',
          setTime: Date.parse('2027-01-22T23:30Z'),
        },
      ],
    });
    expect(
      (await server.getDocument('venue', 'catalogue')).revisions,
    ).not.toEqual(revisions);
  });

  test('leaves a past show alone', async () => {
    const id = await server.createContent('events', {
      ...SHOW,
      night: '2027-01-08',
    });
    const event = await server.getDocument('events', id);
    await server.saveVenue({timeZone: 'Europe/Berlin'});

    expect(await server.getDocument('events', id)).toEqual(event);
  });
});
