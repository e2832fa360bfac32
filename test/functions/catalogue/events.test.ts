import {
  queryArtistsByPrefix,
  queryPastEventsByPrefix,
} from '../../../domain/queries';
import {createReader} from '../../../functions/src/core/store';
import {expectRefusal} from '../support/outcomes';
import {setUpServer, SHOW, TONIGHT} from '../support/server';

const LINEUP = [{artistId: 'mo', time: '21:00'}];
const PAST_NIGHT = '2027-01-08';

const server = setUpServer();

const saveEvent = async (fields, version = 0, id = 'show') => {
  await server.saveContent('events', id, version, {...SHOW, ...fields});
  return server.getDocument('events', id);
};
const deleteArtist = () =>
  server.call(server.staff, 'deleteContent', {kind: 'artists', id: 'mo'});

beforeEach(async () => {
  await server.saveVenue();
  await server.createContent('artists', {name: 'MØ'}, 'mo');
});

test('sets are stored by time, with input order breaking ties', async () => {
  await server.createContent('artists', {name: 'Björk'}, 'bjork');
  const {slots, artistIds} = await saveEvent({
    slots: [
      {artistId: 'mo', time: '00:30'},
      {artistId: 'mo', time: '23:00'},
      {artistId: 'bjork', time: '23:00'},
    ],
  });

  expect(artistIds).toEqual(['mo', 'bjork']);
  expect(slots).toMatchObject([
    {order: 0, artistName: 'MØ', setTime: Date.parse('2027-01-16T04:00Z')},
    {order: 1, artistName: 'Björk', setTime: Date.parse('2027-01-16T04:00Z')},
    {order: 2, artistName: 'MØ', setTime: Date.parse('2027-01-16T05:30Z')},
  ]);
});

test('instants are stored as Firestore timestamps', async () => {
  await saveEvent({slots: LINEUP});
  const {startsAt, slots} = (await server.db.doc('events/show').get()).data();

  expect(startsAt.toMillis()).toBe(Date.parse('2027-01-16T02:00Z'));
  expect(slots[0].setTime).toEqual(startsAt);
});

test.each([
  [
    'a show after the clocks change',
    {night: '2027-03-16', starts: '20:00'},
    {startsAt: Date.parse('2027-03-17T00:00Z')},
  ],
  [
    'a skipped time',
    {night: '2027-03-13', ends: '02:00'},
    {ends: '03:00', endsAt: Date.parse('2027-03-14T07:00Z')},
  ],
  [
    'a repeated time',
    {night: '2027-11-06', ends: '01:30'},
    {endsAt: Date.parse('2027-11-07T05:30Z')},
  ],
  [
    'an end after 06:00',
    {ends: '08:00'},
    {endsAt: Date.parse('2027-01-16T13:00Z')},
  ],
])('%s is resolved in venue time', async (_, fields, expected) => {
  expect(await saveEvent(fields)).toMatchObject(expected);
});

test.each([
  ['doors', {doors: '21:01'}],
  ['ends', {ends: '21:00'}],
  ['ends', {ends: '15:01'}],
  ['night', {night: '2027-02-30'}],
  ['ticketUrl', {ticketUrl: 'http://tickets.houselights.test'}],
  ['slots[0].time', {slots: [{artistId: 'mo', time: '19:59'}]}],
  [
    'slots[1].artistId',
    {slots: [...LINEUP, {artistId: 'missing', time: '20:00'}]},
  ],
])('%s is invalid in %j', (field, fields) =>
  expectRefusal(saveEvent(fields), 'invalid', {field}),
);

test('moving a show to another month changes both months’ revisions', async () => {
  await saveEvent();
  const before = await server.getDocument('venue', 'catalogue');
  await saveEvent({night: '2027-02-05'}, 1);
  const {revisions} = await server.getDocument('venue', 'catalogue');

  const changedPartitions = Object.keys(revisions).filter(
    key => revisions[key] !== before.revisions[key],
  );
  expect(changedPartitions.sort()).toEqual([
    'events-2027-01',
    'events-2027-02',
  ]);
});

test('artists and past shows are found by a folded prefix', async () => {
  await saveEvent({night: PAST_NIGHT, slots: LINEUP});
  const {list} = createReader(server.db);

  expect(await list(queryArtistsByPrefix('mo'))).toMatchObject([{name: 'MØ'}]);
  expect(await list(queryPastEventsByPrefix('mo', TONIGHT))).toMatchObject([
    {id: 'show'},
  ]);
});

test('renaming an artist updates upcoming shows only', async () => {
  const upcoming = await saveEvent({slots: LINEUP});
  const past = await saveEvent({night: PAST_NIGHT, slots: LINEUP}, 0, 'past');
  await server.saveContent('artists', 'mo', 1, {name: 'Karen'});

  expect((await server.getDocument('events', 'show')).slots).toEqual([
    {...upcoming.slots[0], artistName: 'Karen'},
  ]);
  expect(await server.getDocument('events', 'past')).toEqual(past);
});

test('an artist with an upcoming show cannot be deleted, and the refusal names it', async () => {
  await saveEvent({slots: LINEUP});
  await expectRefusal(deleteArtist(), 'artist-booked', {
    userMessage: expect.stringContaining('Late Set (Fri, Jan 15)'),
  });
});

test('a past show keeps a deleted artist’s name through an edit', async () => {
  await saveEvent({night: PAST_NIGHT, slots: LINEUP});
  await deleteArtist();

  expect(
    await saveEvent({night: PAST_NIGHT, slots: LINEUP, soldOut: true}, 1),
  ).toMatchObject({slots: [{artistName: 'MØ'}]});
});

test('a deleted artist cannot be booked by moving their past show forward', async () => {
  await saveEvent({night: PAST_NIGHT, slots: LINEUP});
  await deleteArtist();

  await expectRefusal(saveEvent({slots: LINEUP}, 1), 'invalid', {
    field: 'slots[0].artistId',
  });
});
