import {CONTENT_KINDS} from '../../../domain/catalogue/contentSchemas';
import {expectRefusal} from '../support/outcomes';
import {setUpServer} from '../support/server';
import {CONTENT_FIELDS} from '../support/validInputs';

jest.mock('firebase-functions/logger');

const server = setUpServer();

const savePerk = (version, name) =>
  server.saveContent('perks', 'soda', version, {name, costPoints: 50});
const deleteContent = (kind, id) =>
  server.call(server.staff, 'deleteContent', {kind, id});
const readRevisions = async () =>
  (await server.getDocument('venue', 'catalogue')).revisions;

test.each(CONTENT_KINDS)(
  '%s are stored with their known fields, and deleted',
  async kind => {
    await server.saveVenue();
    await server.createContent('artists', {name: 'Nora Vale'}, 'artist');

    expect(
      await server.saveContent(kind, 'one', 0, {
        ...CONTENT_FIELDS[kind],
        unknown: 1,
      }),
    ).toEqual({version: 1});
    const stored = await server.getDocument(kind, 'one');
    expect(stored).toMatchObject(CONTENT_FIELDS[kind]);
    expect(stored).not.toHaveProperty('unknown');

    await deleteContent(kind, 'one');
    expect(await server.getDocument(kind, 'one')).toBeNull();
  },
);

test('genres are one tag whatever their case, accents or spacing', async () => {
  const id = await server.createContent('artists', {
    name: 'Nora',
    genres: ['Jazz', 'jazz ', 'JÁZZ', 'Hip-Hop', 'hip hop'],
  });
  expect(await server.getDocument('artists', id)).toMatchObject({
    genres: ['Jazz', 'Hip-Hop'],
  });
});

describe('versions', () => {
  beforeEach(() => savePerk(0, 'Soda'));

  test('a repeat returns the first result and changes nothing', async () => {
    const revisions = await readRevisions();

    expect(await savePerk(0, 'Soda')).toEqual({version: 1});
    expect(await readRevisions()).toEqual(revisions);
  });

  test.each([0, 2])(
    'a save from version %d conflicts with version 1',
    version => expectRefusal(savePerk(version, 'Cola'), 'changed-meanwhile'),
  );

  test('an edit does not recreate a deleted document', async () => {
    await deleteContent('perks', 'soda');
    await expectRefusal(savePerk(1, 'Cola'), 'changed-meanwhile');
  });

  test('a repeated deletion succeeds', async () => {
    await deleteContent('perks', 'soda');
    await expect(deleteContent('perks', 'soda')).resolves.toBeUndefined();
  });

  test.each([
    ['an edit', () => savePerk(1, 'Cola')],
    ['a deletion', () => deleteContent('perks', 'soda')],
  ])('%s changes only its own kind’s revision', async (_, changePerk) => {
    await server.createContent('artists', {name: 'Nora Vale'});
    const before = await readRevisions();
    await changePerk();
    const after = await readRevisions();

    expect(after.perks).not.toBe(before.perks);
    expect(after.artists).toBe(before.artists);
  });
});

describe('images', () => {
  const saveOverlay = (version, imageUrl) =>
    server.saveContent('overlays', 'one', version, {name: 'Arch', imageUrl});

  test.each([
    'http://images.houselights.test/a.png',
    'file:///a.png',
    'data:image/png;base64,AA==',
  ])('%s is refused', imageUrl =>
    expectRefusal(saveOverlay(0, imageUrl), 'invalid', {field: 'imageUrl'}),
  );

  test('a replaced upload is deleted', async () => {
    const oldUrl = await server.uploadPhoto(server.staff);
    const newUrl = await server.uploadPhoto(server.staff);
    await saveOverlay(0, oldUrl);
    await saveOverlay(1, newUrl);

    expect(await server.hasPhoto(oldUrl)).toBe(false);
    expect(await server.hasPhoto(newUrl)).toBe(true);
  });

  test('an upload is deleted only once nothing uses it', async () => {
    const url = await server.uploadPhoto(server.staff);
    await saveOverlay(0, url);
    const artistId = await server.createContent('artists', {
      name: 'Nora',
      albums: [{title: 'One', artworkUrl: url}],
    });

    await deleteContent('overlays', 'one');
    expect(await server.hasPhoto(url)).toBe(true);
    await deleteContent('artists', artistId);
    expect(await server.hasPhoto(url)).toBe(false);
  });

  test('a failing cleanup does not fail the deletion', async () => {
    await saveOverlay(0, await server.uploadPhoto(server.staff));
    jest
      .spyOn(server.context.media, 'delete')
      .mockRejectedValue(new Error('Store unavailable'));

    await expect(deleteContent('overlays', 'one')).resolves.toBeUndefined();
  });
});
