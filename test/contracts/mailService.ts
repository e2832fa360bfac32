import {randomUUID} from 'node:crypto';
import type {
  MailMessage,
  MailService,
} from '../../functions/src/services/MailService';

export interface MailFixture {
  mail: MailService;
  /** The same implementation, set up so that its vendor rejects every message. */
  failingMail: MailService;
  /** Returns the messages that the vendor has accepted for `address`. */
  readInbox(address: string): Promise<MailMessage[]>;
}

const createMessage = () => ({
  to: `${randomUUID()}@houselights.test`,
  subject: 'Your sign-in link for <b>"Café"; 🎸',
  text: `It’s <b>plain</b> & "unescaped".\n\nhttps://houselights.test/openMagicLink?token=${'a'.repeat(
    43,
  )}`,
});

/** Declares the Jest tests that every `MailService` must pass. */
export const describeMailService = (
  name: string,
  createFixture: () => MailFixture | Promise<MailFixture>,
) => {
  describe(`MailService: ${name}`, () => {
    test('sends a message once, with its subject and text unchanged', async () => {
      const {mail, readInbox} = await createFixture();
      const message = createMessage();
      await mail.send(message);

      expect(await readInbox(message.to)).toMatchObject([message]);
    });

    test('sends concurrent messages each to its own recipient', async () => {
      const {mail, readInbox} = await createFixture();
      const messages = ['One', 'Two', 'Three'].map(text => ({
        ...createMessage(),
        text,
      }));
      await Promise.all(messages.map(message => mail.send(message)));

      for (const message of messages) {
        expect(await readInbox(message.to)).toMatchObject([message]);
      }
    });

    test('rejects if the vendor does not accept the message', async () => {
      const {failingMail} = await createFixture();
      await expect(failingMail.send(createMessage())).rejects.toBeDefined();
    });
  });
};
