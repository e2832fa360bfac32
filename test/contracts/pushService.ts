import type {PushMessage} from '../../domain/push/types';
import type {PushService} from '../../functions/src/services/PushService';

export interface PushFixture {
  push: PushService;
  /** The same implementation, set up so that its vendor rejects every request. */
  failingPush: PushService;
  /** Returns the token of a new device. */
  createPushToken(): Promise<string>;
  /** Returns the messages that the vendor has accepted for `pushToken`. */
  readDevice(pushToken: string): Promise<PushMessage[]>;
}

const MESSAGES: PushMessage[] = [
  {
    category: 'events',
    title: 'Moved: <b>"Björk"; 🎸',
    body: 'Now Friday.',
    target: {type: 'event', id: 'show'},
  },
  {
    category: 'announcements',
    title: 'Open late',
    body: 'Until\nfour.',
    target: {type: 'announcement', id: 'news'},
  },
  {
    category: 'rewards',
    title: '+25 points',
    body: 'Bar purchase.',
    target: {type: 'me'},
  },
];
const [MESSAGE] = MESSAGES;

/** Declares the Jest tests that every `PushService` must pass. */
export const describePushService = (
  name: string,
  createFixture: () => PushFixture | Promise<PushFixture>,
) => {
  describe(`PushService: ${name}`, () => {
    test.each(MESSAGES)(
      'sends a message of $category to each device of a member',
      async message => {
        const {push, createPushToken, readDevice} = await createFixture();
        const pushTokens = [await createPushToken(), await createPushToken()];
        await push.send(message, [{userId: 'member', pushTokens}]);

        for (const pushToken of pushTokens) {
          expect(await readDevice(pushToken)).toMatchObject([message]);
        }
      },
    );

    test('sends to a full page of 500 members', async () => {
      const {push, createPushToken, readDevice} = await createFixture();
      const pushTokens = await Promise.all(
        Array.from({length: 500}, () => createPushToken()),
      );
      await push.send(
        MESSAGE,
        pushTokens.map((pushToken, index) => ({
          userId: `member-${index}`,
          pushTokens: [pushToken],
        })),
      );

      for (const pushToken of pushTokens) {
        expect(await readDevice(pushToken)).toHaveLength(1);
      }
    });

    test('accepts a page with no devices', async () => {
      const {push} = await createFixture();
      await expect(
        push.send(MESSAGE, [{userId: 'member', pushTokens: []}]),
      ).resolves.toBeUndefined();
    });

    test('sends to the other devices if one token is stale', async () => {
      const {push, createPushToken, readDevice} = await createFixture();
      const pushToken = await createPushToken();
      await push.send(MESSAGE, [
        {userId: 'member', pushTokens: ['stale-token', pushToken]},
      ]);

      expect(await readDevice(pushToken)).toHaveLength(1);
    });

    test('rejects if the vendor does not accept the page', async () => {
      const {failingPush, createPushToken} = await createFixture();
      const recipient = {
        userId: 'member',
        pushTokens: [await createPushToken()],
      };

      await expect(
        failingPush.send(MESSAGE, [recipient]),
      ).rejects.toBeDefined();
    });
  });
};
