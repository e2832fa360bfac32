import ICAL from 'ical.js';
import {renderCalendarFeed} from '../../../functions/src/catalogue/calendarFeed';
import {setUpServer, SHOW} from '../support/server';

const server = setUpServer();

const readCalendar = async (query = {}) =>
  new ICAL.Component(
    ICAL.parse((await renderCalendarFeed(server.context, query)).body),
  );

const readValues = async (property, query) =>
  (await readCalendar(query))
    .getAllSubcomponents('vevent')
    .map(event => String(event.getFirstPropertyValue(property)));

beforeEach(() => server.saveVenue());

test('an empty programme is a valid calendar', async () => {
  expect(await readValues('summary')).toEqual([]);
});

test('after midnight, the feed lists tonight’s and later shows', async () => {
  for (const night of ['2027-01-22', '2027-01-14', '2027-01-15']) {
    await server.createContent('events', {...SHOW, night});
  }
  server.clock.now = Date.parse('2027-01-16T06:00Z');

  expect(await readValues('dtstart')).toEqual([
    '2027-01-16T02:00:00Z',
    '2027-01-23T02:00:00Z',
  ]);
  expect(await readValues('dtend')).toEqual([
    '2027-01-16T07:00:00Z',
    '2027-01-23T07:00:00Z',
  ]);
});

test('a cancellation keeps the UID and raises the SEQUENCE', async () => {
  const id = await server.createContent('events', SHOW);
  const uids = await readValues('uid');
  await server.saveContent('events', id, 1, {...SHOW, status: 'cancelled'});

  expect(await readValues('uid')).toEqual(uids);
  expect(await readValues('sequence')).toEqual(['2']);
  expect(await readValues('status')).toEqual(['CANCELLED']);
});

test('the event parameter selects one show', async () => {
  await server.createContent('events', SHOW);
  const event = await server.createContent('events', {
    ...SHOW,
    title: 'Encore',
  });

  expect(await readValues('summary', {event})).toEqual(['Encore']);
});

test.each([
  ['missing'],
  [''],
  ['a/b'],
  ['__name__'],
  [['a', 'b']],
  [{toString: 'a'}],
])('event %j is not found', async event => {
  expect(await renderCalendarFeed(server.context, {event})).toMatchObject({
    status: 404,
  });
});

test('special characters and folded lines stay text', async () => {
  const name = `<b>"Ø"; a, b\\n ${'🎸'.repeat(40)}`;
  const description = 'One\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Injected';
  await server.saveVenue({name});
  await server.createContent('events', {...SHOW, title: name, description});

  expect(await readValues('summary')).toEqual([name]);
  expect(await readValues('location')).toEqual([name]);
  expect(await readValues('description')).toEqual([
    expect.stringContaining(description),
  ]);
});
