import {expect} from '@playwright/test';
import {formatDate, shiftDate} from '../../domain/time/dates';
import {
  addNewArtist,
  createEventByForm,
  saveForm,
  setUpVenueByForm,
} from './support/editor';
import {test} from './support/fixtures';
import {
  expectNoText,
  expectText,
  fillFields,
  findButton,
  findByRole,
  findText,
  swipeLeft,
  tapButton,
  tapTab,
} from './support/screen';

const setClock = instant => page =>
  page.clock.install({time: new Date(instant)});

/** A New York show on Friday 2027-01-15, with sets at 23:00 and 00:30. */
const createLateShow = async (backend, venue) => {
  await backend.call(venue.staff, 'saveVenue', {
    name: 'The Copper Room',
    timeZone: 'America/New_York',
    currency: 'USD',
  });
  const slots = [
    {
      artistId: await venue.createContent('artists', {name: 'Closer'}),
      time: '00:30',
    },
    {
      artistId: await venue.createContent('artists', {name: 'Opener'}),
      time: '23:00',
    },
  ];
  await venue.createEvent({
    title: 'Late Show',
    night: '2027-01-15',
    starts: '21:00',
    ends: '02:00',
    slots,
  });
};

test('check 1: each screen of a new backend shows its empty message', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await expectText(phone, 'No shows tonight');
  await tapButton(phone, /^Drinks and bites/);
  await expectText(phone, 'No menu yet');
  await tapButton(phone, 'Back');
  await tapTab(phone, 'Calendar');
  await expectText(phone, 'No shows booked');
  await tapTab(phone, 'Wall');
  await expectText(phone, 'No posts yet');
});

test('check 2: Tonight lists both artists in set order', async ({
  openPhone,
  backend,
}) => {
  const staffPhone = await setUpVenueByForm(openPhone, backend);
  await tapButton(staffPhone, 'New event');
  await fillFields(staffPhone, {Title: 'Double Bill', Show: '9pm'});
  await addNewArtist(staffPhone, 'Second Act');
  await addNewArtist(staffPhone, 'First Act');
  await fillFields(staffPhone, {
    'Set time for Second Act': '2200',
    'Set time for First Act': '21.00',
  });
  await saveForm(staffPhone, 'Save event');

  const guestPhone = await openPhone();

  await expect(findText(guestPhone, / Act$/)).toHaveText([
    'First Act',
    'Second Act',
  ]);
});

test('check 3: the jazz filter shows only the jazz event, also after a restart', async ({
  openPhone,
  backend,
}) => {
  const staffPhone = await setUpVenueByForm(openPhone, backend);
  await createEventByForm(staffPhone, {Title: 'Loud Night', Genres: 'Rock'});
  await createEventByForm(staffPhone, {Title: 'Smooth Night', Genres: 'jazz '});
  const phone = await openPhone({path: '/calendar'});

  await findByRole(phone, 'radio', 'Jazz').click();

  await expect(findText(phone, / Night$/)).toHaveText(['Smooth Night']);
  await phone.reload();
  await expect(findText(phone, / Night$/)).toHaveText(['Smooth Night']);
});

test('the timeline moves with the clock, past midnight and on to the next night', async ({
  openPhone,
  backend,
  venue,
}) => {
  await createLateShow(backend, venue);
  const phone = await openPhone({prepare: setClock('2027-01-16T04:10Z')});
  const statuses = findText(phone, /^(Played|On now|Up next)$/);
  await expect(statuses).toHaveText(['On now', 'Up next']);

  await phone.clock.fastForward('01:50:00');
  await expect(statuses).toHaveText(['Played', 'On now']);

  await phone.clock.fastForward('05:00:00');
  await expectText(phone, 'No shows tonight');
});

test('a phone in Tokyo shows the venue’s night and times', async ({
  openPhone,
  backend,
  venue,
}) => {
  await createLateShow(backend, venue);
  const phone = await openPhone({
    path: '/calendar',
    timezoneId: 'Asia/Tokyo',
    prepare: setClock('2027-01-10T12:00Z'),
  });
  await findByRole(phone, 'radio', 'Friday, January 15, has shows').click();
  await tapButton(phone, /Late Show/);
  await expectText(phone, '9:00 PM');
});

test('the next show skips a cancelled one', async ({openPhone, venue}) => {
  await venue.createEvent({
    title: 'Called Off',
    night: shiftDate(venue.tonight, 1),
    status: 'cancelled',
  });
  await venue.createEvent({
    title: 'Going Ahead',
    night: shiftDate(venue.tonight, 2),
  });
  const phone = await openPhone();
  await expectText(phone, 'Going Ahead');
  await expectNoText(phone, 'Called Off');
});

test('a cancelled show keeps its place on Tonight with a badge', async ({
  openPhone,
  venue,
}) => {
  await venue.createEvent({title: 'Called Off', status: 'cancelled'});
  await expect(findButton(await openPhone(), /Called Off/)).toContainText(
    'Cancelled',
  );
});

test('the calendar swipes to the next month and back to today', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    path: '/calendar',
    prepare: setClock('2027-01-10T12:00Z'),
  });
  await swipeLeft(phone, findByRole(phone, 'radio', 'Friday, January 15'));
  await expectText(phone, 'February 2027');
  await tapButton(phone, 'Back to today');
  await expectText(phone, 'January 2027');
});

test('an earlier month loads on demand', async ({openPhone, venue}) => {
  await venue.createEvent({
    title: 'Last Month',
    night: shiftDate(`${venue.tonight.slice(0, 7)}-01`, -1),
  });
  const phone = await openPhone({path: '/calendar'});
  await tapButton(phone, 'Previous month');
  await expectText(phone, 'Last Month');
});

test('search finds an artist and their old show without the accent', async ({
  openPhone,
  venue,
}) => {
  const artistId = await venue.createContent('artists', {name: 'Björk'});
  await venue.createEvent({
    title: 'Long Ago',
    night: shiftDate(venue.tonight, -400),
    slots: [{artistId, time: '20:00'}],
  });
  const phone = await openPhone({path: '/calendar'});
  await tapButton(phone, 'Search shows and artists');
  await fillFields(phone, {'Search shows and artists': 'bjork'});
  await expectText(phone, 'Björk');
  await expectText(phone, 'Long Ago');
});

test('an artist’s profile lists upcoming dates, albums and earlier nights', async ({
  openPhone,
  venue,
}) => {
  const albums = [
    {
      title: 'Pool Lights',
      year: 2025,
      storeUrl: 'https://records.example.com/pool',
    },
  ];
  const artistId = await venue.createContent('artists', {
    name: 'Saffron Motel',
    bio: 'Five friends.',
    albums,
  });
  const slots = [{artistId, time: '21:30'}];
  const night = shiftDate(venue.tonight, 3);
  await venue.createEvent({title: 'Coming Up', night, slots});
  await venue.createEvent({
    title: 'Long Ago',
    night: shiftDate(venue.tonight, -90),
    slots,
  });
  const phone = await openPhone({path: '/artists'});

  await tapButton(phone, 'Saffron Motel');

  await expectText(phone, `${formatDate(night, 'weekday')}, on at 9:30 PM`);
  await expect(findButton(phone, 'Store page for Pool Lights')).toBeVisible();
  await expectText(phone, 'Long Ago');
});

test('the Following filter shows only followed artists’ shows', async ({
  openPhone,
  venue,
  member,
}) => {
  const artistId = await venue.createContent('artists', {name: 'Tin Halo'});
  await venue.createEvent({
    title: 'Their Show',
    slots: [{artistId, time: '20:00'}],
  });
  await venue.createEvent({title: 'Other Show'});
  const phone = await openPhone({user: member, path: `/artists/${artistId}`});
  await tapButton(phone, 'Follow');
  await expectText(phone, 'Following');
  await tapButton(phone, 'Back');
  await tapTab(phone, 'Calendar');

  await findByRole(phone, 'checkbox', 'Following').click();

  await expect(findText(phone, / Show$/)).toHaveText(['Their Show']);
});

test('"Add to calendar" opens the show’s iCalendar file', async ({
  openPhone,
  venue,
}) => {
  const eventId = await venue.createEvent({title: 'Late Checkout'});
  const phone = await openPhone({path: `/events/${eventId}`});
  const whenRequested = phone
    .context()
    .waitForEvent('request', request => request.url().includes('calendarFeed'));

  await tapButton(phone, 'Add to calendar');

  const response = await fetch((await whenRequested).url());
  expect(await response.text()).toContain('SUMMARY:Late Checkout');
});

test('Share passes the show’s details to the share sheet', async ({
  openPhone,
  venue,
}) => {
  const eventId = await venue.createEvent({title: '<b>Late</b> "Checkout";'});
  const phone = await openPhone({path: `/events/${eventId}`});
  await tapButton(phone, 'Share');
  await expect(findButton(phone, /^Share sheet/)).toContainText(
    '<b>Late</b> "Checkout"; at The Copper Room',
  );
});

test('a link to a deleted show says so', async ({openPhone}) => {
  await expectText(
    await openPhone({path: '/events/deleted'}),
    'Show not found',
  );
});

test('on a tablet, a show opens beside the calendar', async ({
  openPhone,
  venue,
}) => {
  await venue.createEvent({title: 'Early Show'});
  await venue.createEvent({
    title: 'Late Show',
    starts: '22:00',
    description: 'After hours.',
  });
  const tablet = await openPhone({
    path: '/calendar',
    viewport: {width: 1024, height: 768},
  });
  await tapButton(tablet, /Late Show/);
  await expectText(tablet, 'After hours.');
  await expect(findButton(tablet, /Early Show/)).toBeVisible();
});
