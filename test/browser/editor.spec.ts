import {expect} from '@playwright/test';
import {shiftDate} from '../../domain/time/dates';
import {
  listDocuments,
  listFieldValues,
  listMediaFiles,
  readDocument,
} from './support/documents';
import {saveForm} from './support/editor';
import {test} from './support/fixtures';
import {loseNextCall} from './support/network';
import {
  chooseFile,
  expectText,
  fillFields,
  findButton,
  findByRole,
  findField,
  tapButton,
  tapTab,
} from './support/screen';

const NEW_EVENT_PATH = '/manage/events/edit';
const STAGE_PHOTO = 'dev/demo/art/stage.jpg';

const openSavedEvent = async (openPhone, venue, fields = {}) => {
  await venue.createEvent({title: 'Open Mic', ...fields});
  const phone = await openPhone({user: venue.staff, path: '/manage/events'});
  await tapButton(phone, /Open Mic/);
  return phone;
};

test('a typed time is written back in the venue’s style', async ({
  openPhone,
  venue,
}) => {
  const phone = await openPhone({user: venue.staff, path: NEW_EVENT_PATH});
  await fillFields(phone, {Show: '2100', Title: 'Open Mic'});
  await expect(findField(phone, 'Show')).toHaveValue('9:00 PM');
});

test('a set outside the show gets its error beside it', async ({
  openPhone,
  venue,
}) => {
  const artistId = await venue.createContent('artists', {name: 'Odessa Vane'});
  const phone = await openSavedEvent(openPhone, venue, {
    slots: [{artistId, time: '20:00'}],
  });
  await fillFields(phone, {'Set time for Odessa Vane': '6pm'});
  await tapButton(phone, 'Save event');
  await expectText(phone, 'Pick a time from 7:00 PM to 11:00 PM.');
  await expectText(phone, '1 thing to fix');
});

test('an artist’s genres fill in the event’s', async ({openPhone, venue}) => {
  await venue.createContent('artists', {
    name: 'Saffron Motel',
    genres: ['Indie', 'Soul'],
  });
  const phone = await openPhone({user: venue.staff, path: NEW_EVENT_PATH});
  await tapButton(phone, 'Add artist');
  await tapButton(phone, /^Saffron Motel/);
  await expect(findField(phone, 'Genres')).toHaveValue('Indie, Soul');
});

test('a new event takes the last show’s times', async ({openPhone, venue}) => {
  await venue.createEvent({title: 'Matinee', doors: '14:15'});
  const phone = await openPhone({user: venue.staff, path: NEW_EVENT_PATH});
  await expect(findField(phone, 'Doors')).toHaveValue('2:15 PM');
});

test('"Save and add another" moves on to the next night', async ({
  openPhone,
  backend,
  venue,
}) => {
  const phone = await openPhone({user: venue.staff, path: NEW_EVENT_PATH});
  await fillFields(phone, {Title: 'First'});
  await tapButton(phone, 'Save and add another');
  await expect(findField(phone, 'Title')).toHaveValue('');
  await fillFields(phone, {Title: 'Second'});
  await saveForm(phone, 'Save event');
  expect((await listFieldValues(backend, 'events', 'night')).sort()).toEqual([
    venue.tonight,
    shiftDate(venue.tonight, 1),
  ]);
});

test('a duplicate is saved as a separate show on a new date', async ({
  openPhone,
  backend,
  venue,
}) => {
  const phone = await openSavedEvent(openPhone, venue);
  await tapButton(phone, 'Duplicate');
  await tapButton(phone, 'Date: Pick a date');
  await tapButton(phone, 'Next month');
  await findByRole(phone, 'radio', / 15$/).click();
  await saveForm(phone, 'Save event');
  expect(await listFieldValues(backend, 'events', 'title')).toEqual([
    'Open Mic',
    'Open Mic',
  ]);
});

test('a weekly repeat that loses a response adds each show once', async ({
  openPhone,
  backend,
  venue,
}) => {
  const phone = await openSavedEvent(openPhone, venue);
  await tapButton(phone, 'Repeat');
  await fillFields(phone, {'How many more weeks?': '2'});
  await loseNextCall(phone, 'saveContent', 'response');
  await tapButton(phone, 'Add the shows');
  await expectText(phone, /couldn’t reach the venue/);

  await tapButton(phone, 'Add the shows');

  await expectText(phone, '2 shows added');
  expect((await listFieldValues(backend, 'events', 'night')).sort()).toEqual(
    [0, 7, 14].map(days => shiftDate(venue.tonight, days)),
  );
});

test('a show is cancelled and reinstated', async ({openPhone, venue}) => {
  const phone = await openSavedEvent(openPhone, venue);
  await tapButton(phone, 'Cancel show');
  await tapButton(phone, 'Cancel the show');
  await tapButton(phone, /Open Mic Cancelled/);
  await tapButton(phone, 'Reinstate');
  await tapButton(phone, 'Reinstate the show');
  await expect(findButton(phone, /Open Mic Doors/)).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({openPhone, venue}) => {
  const phone = await openSavedEvent(openPhone, venue);
  await fillFields(phone, {Title: 'Renamed'});
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Keep editing');
  await expect(findField(phone, 'Title')).toHaveValue('Renamed');

  await tapButton(phone, 'Back');
  await tapButton(phone, 'Discard changes');
  await expect(findButton(phone, /Open Mic/)).toBeVisible();
});

test('on a tablet, picking another row with unsaved changes asks first', async ({
  openPhone,
  venue,
}) => {
  await venue.createContent('perks', {name: 'Draft', costPoints: 1});
  await venue.createContent('perks', {name: 'Fries', costPoints: 2});
  const tablet = await openPhone({
    user: venue.staff,
    path: '/manage/perks',
    viewport: {width: 1024, height: 768},
  });
  await tapButton(tablet, /^Draft/);
  await fillFields(tablet, {Name: 'Renamed'});
  await tapButton(tablet, /^Fries/);
  await tapButton(tablet, 'Discard changes');
  await expect(findField(tablet, 'Name')).toHaveValue('Fries');
});

test.describe('when a colleague saved the same perk first', () => {
  const openConflict = async (openPhone, backend, venue) => {
    await venue.createContent(
      'perks',
      {name: 'Original', costPoints: 10},
      'perk',
    );
    const phone = await openPhone({
      user: venue.staff,
      path: '/manage/perks/edit?id=perk',
    });
    await fillFields(phone, {Name: 'Mine'});
    await backend.call(venue.staff, 'saveContent', {
      kind: 'perks',
      id: 'perk',
      version: 1,
      fields: {name: 'Theirs', costPoints: 10},
    });
    await tapButton(phone, 'Save perk');
    return phone;
  };

  test('their version can be loaded', async ({openPhone, backend, venue}) => {
    const phone = await openConflict(openPhone, backend, venue);
    await tapButton(phone, 'Load the latest version');
    await expect(findField(phone, 'Name')).toHaveValue('Theirs');
  });

  test('their version is replaced only on request', async ({
    openPhone,
    backend,
    venue,
  }) => {
    const phone = await openConflict(openPhone, backend, venue);
    await tapButton(phone, 'Replace it with mine');
    await expect
      .poll(() => readDocument(backend, 'perks', 'perk'))
      .toMatchObject({name: 'Mine', version: 3});
  });
});

for (const lostPart of ['request', 'response']) {
  test(`a show whose ${lostPart} is lost is saved once on the next try`, async ({
    openPhone,
    backend,
    venue,
  }) => {
    const phone = await openPhone({user: venue.staff, path: NEW_EVENT_PATH});
    await fillFields(phone, {Title: 'Open Mic'});
    await loseNextCall(phone, 'saveContent', lostPart);
    await tapButton(phone, 'Save event');
    await expectText(phone, /couldn’t reach the venue/);

    await saveForm(phone, 'Save event');

    expect(await listFieldValues(backend, 'events', 'version')).toEqual([1]);
  });
}

test('an artist is saved with a picture and an album', async ({
  openPhone,
  backend,
  venue,
}) => {
  const phone = await openPhone({
    user: venue.staff,
    path: '/manage/artists/edit',
  });
  await chooseFile(phone, 'Choose picture', STAGE_PHOTO);
  await tapButton(phone, 'Add album');
  await fillFields(phone, {
    Name: 'Tin Halo',
    'Album title': 'Static Saints',
    Year: '2026',
    'Store link': 'records.example.com/static',
  });
  await saveForm(phone, 'Save artist');

  const [artist] = await listDocuments(backend, 'artists');
  expect(artist.albums).toMatchObject([
    {year: 2026, storeUrl: 'https://records.example.com/static'},
  ]);
  expect((await fetch(artist.imageUrl)).status).toBe(200);
});

test('discarding a form deletes its upload', async ({openPhone, venue}) => {
  const phone = await openPhone({
    user: venue.staff,
    path: '/manage/artists/edit',
  });
  await chooseFile(phone, 'Choose picture', STAGE_PHOTO);
  await expectText(phone, 'Replace');
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Discard changes');
  await expect.poll(listMediaFiles).toEqual([]);
});

test('deleting a booked artist is refused with the show’s name', async ({
  openPhone,
  venue,
}) => {
  const artistId = await venue.createContent('artists', {name: 'Tin Halo'});
  await venue.createEvent({
    title: 'Amps to Eleven',
    slots: [{artistId, time: '20:00'}],
  });
  const phone = await openPhone({
    user: venue.staff,
    path: `/manage/artists/edit?id=${artistId}`,
  });
  await tapButton(phone, 'Delete');
  await tapButton(phone, 'Delete artist');
  await expectText(phone, /^Tin Halo is booked for Amps to Eleven/);
});

test('a past event is found under Past and deleted', async ({
  openPhone,
  venue,
}) => {
  await venue.createEvent({
    title: 'Long Ago',
    night: shiftDate(venue.tonight, -90),
  });
  const phone = await openPhone({user: venue.staff, path: '/manage/events'});
  await tapTab(phone, 'Past');
  await tapButton(phone, /Long Ago/);
  await tapButton(phone, 'Delete');
  await tapButton(phone, 'Delete event');
  await expectText(phone, 'No events here');
});
