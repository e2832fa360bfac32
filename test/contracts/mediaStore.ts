import type {MediaStore} from '../../functions/src/services/MediaStore';

export interface MediaFixture {
  media: MediaStore;
  /** Uploads a new file as the app of `userId` would, and returns its URL. */
  uploadFile(userId: string): Promise<string>;
  hasFile(url: string): Promise<boolean>;
}

/** The server finds a file's users by comparing URLs, so an alias would evade that check. */
const URL_VARIANTS: Array<[string, (url: string) => string]> = [
  ['another host', url => url.replace(/\/\/[^/]*/, '//other.test')],
  ['another address that contains it', url => `https://other.test/?${url}`],
  ['an added parameter', url => `${url}${url.includes('?') ? '&' : '?'}a=1`],
  ['a fragment', url => `${url}#a`],
  ['a dot segment', url => url.replace(/\/(?=[^/]*$)/, '/a/../')],
];

/** Declares the Jest tests that every `MediaStore` must pass. */
export const describeMediaStore = (
  name: string,
  createFixture: () => MediaFixture | Promise<MediaFixture>,
) => {
  describe(`MediaStore: ${name}`, () => {
    test('an upload’s URL fits in a Firestore query', async () => {
      const {uploadFile} = await createFixture();
      expect(Buffer.byteLength(await uploadFile('maya'))).toBeLessThanOrEqual(
        1500,
      );
    });

    test('ownerOf returns the uploader', async () => {
      const {media, uploadFile} = await createFixture();

      expect(await media.ownerOf(await uploadFile('maya'))).toBe('maya');
      expect(await media.ownerOf(await uploadFile('theo'))).toBe('theo');
    });

    test.each(URL_VARIANTS)(
      'ownerOf returns null for an upload’s URL with %s',
      async (_, changeUrl) => {
        const {media, uploadFile} = await createFixture();
        expect(
          await media.ownerOf(changeUrl(await uploadFile('maya'))),
        ).toBeNull();
      },
    );

    test('ownerOf returns null for text that is not a URL', async () => {
      const {media} = await createFixture();
      expect(await media.ownerOf('% not a URL')).toBeNull();
    });

    test('delete removes only the given file', async () => {
      const {media, uploadFile, hasFile} = await createFixture();
      const deletedUrl = await uploadFile('maya');
      const keptUrl = await uploadFile('maya');
      await media.delete(deletedUrl);

      expect(await hasFile(deletedUrl)).toBe(false);
      expect(await hasFile(keptUrl)).toBe(true);
    });

    test('delete resolves for a missing file', async () => {
      const {media, uploadFile} = await createFixture();
      const url = await uploadFile('maya');
      await media.delete(url);

      await expect(media.delete(url)).resolves.toBeUndefined();
    });
  });
};
