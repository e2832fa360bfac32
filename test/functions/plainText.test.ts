import {renderMagicLinkPage} from '../../functions/src/accounts/magicLinkPage';
import {renderPrivacyPage} from '../../functions/src/accounts/privacyPage';
import {setUpServer} from './support/server';

const server = setUpServer();

beforeEach(() =>
  server.saveVenue({name: '<b>"Copper";\r\nBcc: x', address: '<b>1 Main St'}),
);

test('a mail has the venue’s name unescaped, on one line', async () => {
  await server.call(null, 'requestMagicLink', {email: 'fan@houselights.test'});

  expect(server.mail.send).toHaveBeenCalledWith({
    to: 'fan@houselights.test',
    subject: 'Your sign-in link for <b>"Copper"; Bcc: x',
    text: expect.stringContaining('<b>"Copper"; Bcc: x'),
  });
});

test.each([
  ['magic link', renderMagicLinkPage],
  ['privacy', renderPrivacyPage],
])('the %s page escapes the venue’s details', async (_, renderPage) => {
  const {body} = await renderPage(server.context, {token: 'token'});

  expect(body).toContain('&lt;b&gt;&quot;Copper&quot;; Bcc: x');
  expect(body).not.toContain('<b>');
});

test.each([[undefined], ['"><b>'], [['a', 'b']], [{toString: 'a'}]])(
  'the magic link page has no link for token %j',
  async token => {
    expect(await renderMagicLinkPage(server.context, {token})).toMatchObject({
      status: 400,
      body: expect.not.stringContaining('<a '),
    });
  },
);
