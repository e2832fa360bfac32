// The contracts of the app's half of media and push.
import type {PushMessage} from '../../domain/push/types';
import type {MediaFile, MediaStore} from '../../src/services/MediaStore';
import type {PushService} from '../../src/services/PushService';

export interface AppMediaFixture {
  /** Signed in as a member. */
  media: MediaStore;
  file: MediaFile;
  hasFile(url: string): Promise<boolean>;
}

export interface AppPushFixture {
  push: PushService;
  /** Sends through the server's half of the same vendor. */
  sendToToken(message: PushMessage, pushToken: string): Promise<void>;
}

export const describeAppMediaStore = (
  name: string,
  createFixture: () => AppMediaFixture | Promise<AppMediaFixture>,
) => {
  describe(`The app's MediaStore: ${name}`, () => {
    test('each upload of one file gets its own URL', async () => {
      const {media, file} = await createFixture();
      expect(await media.upload(file)).not.toBe(await media.upload(file));
    });

    test('upload progress ends at 1', async () => {
      const {media, file} = await createFixture();
      const onProgress = jest.fn();
      await media.upload(file, onProgress);
      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test('an uploaded file exists until it is deleted', async () => {
      const {media, file, hasFile} = await createFixture();
      const url = await media.upload(file);
      expect(await hasFile(url)).toBe(true);
      await media.delete(url);
      expect(await hasFile(url)).toBe(false);
    });

    test('delete resolves for a missing file', async () => {
      const {media, file} = await createFixture();
      const url = await media.upload(file);
      await media.delete(url);
      await expect(media.delete(url)).resolves.toBeUndefined();
    });
  });
};

export const describeAppPushService = (
  name: string,
  createFixture: () => AppPushFixture | Promise<AppPushFixture>,
) => {
  describe(`The app's PushService: ${name}`, () => {
    test('a message sent to the registered token arrives unchanged', async () => {
      const {push, sendToToken} = await createFixture();
      const message: PushMessage = {
        category: 'events',
        title: '<b>Late</b> "Checkout"',
        body: 'Doors at 7',
        target: {type: 'event', id: 'show'},
      };
      const pushToken = await push.register();
      let unsubscribe;
      const whenReceived = new Promise(resolve => {
        unsubscribe = push.subscribeToMessages(resolve);
      });

      await sendToToken(message, pushToken);

      expect(await whenReceived.finally(unsubscribe)).toEqual(message);
    });

    test('registering again returns the same token', async () => {
      const {push} = await createFixture();
      expect(await push.register()).toBe(await push.register());
    });

    test('unregister invalidates the token', async () => {
      const {push} = await createFixture();
      const oldToken = await push.register();
      await push.unregister();
      expect(await push.register()).not.toBe(oldToken);
    });
  });
};
