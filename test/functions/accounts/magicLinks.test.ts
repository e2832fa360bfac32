import * as logger from 'firebase-functions/logger';
import {signIn} from '../../../dev/faults/httpClient';
import {createRange} from '../../../domain/arrays';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time/durations';
import {generateId} from '../../../src/utils/generateId';
import {stackSettings} from '../../support/stack';
import {dumpDatabase} from '../support/database';
import {expectRefusal, raceRequests} from '../support/outcomes';
import {setUpServer} from '../support/server';

jest.mock('firebase-functions/logger');

const server = setUpServer();
let newEmail;

beforeEach(() => {
  newEmail = `${generateId()}@houselights.test`;
});

const requestLink = email => server.call(null, 'requestMagicLink', {email});
const redeemLink = (email, token) =>
  server.call(null, 'redeemMagicLink', {email, token});

const requestToken = async email => {
  await requestLink(email);
  const [{text}] = server.mail.send.mock.lastCall;
  return new URL(/http\S+/.exec(text)[0]).searchParams.get('token');
};

const signInByLink = async email => {
  const {customToken, passwordRemoved} = await redeemLink(
    email,
    await requestToken(email),
  );
  const idToken = await signIn(stackSettings, {token: customToken});
  return {
    claims: await server.context.auth.verifyIdToken(idToken),
    passwordRemoved,
  };
};

describe('requestMagicLink', () => {
  test('answers the same for known and unknown addresses', async () => {
    expect(await requestLink(newEmail)).toEqual(
      await requestLink(server.staff.email),
    );
    expect(server.mail.send.mock.calls.map(([{to}]) => to)).toEqual([
      newEmail,
      server.staff.email,
    ]);
  });

  test('mails a token of letters and digits, which mail apps link whole', async () => {
    expect(await requestToken(newEmail)).toMatch(/^[A-Za-z0-9]{43}$/);
  });

  test('stores neither the token nor the address', async () => {
    const token = await requestToken(newEmail);
    const storedText = JSON.stringify(await dumpDatabase(server.db));

    expect(storedText).not.toContain(token);
    expect(storedText).not.toContain(newEmail);
  });

  test('allows five links an hour for one address', async () => {
    for (let count = 0; count < 5; count++) {
      await requestLink(newEmail);
    }
    await expectRefusal(requestLink(newEmail.toUpperCase()), 'rate-limited');

    server.clock.now += HOUR_MS;
    await requestLink(newEmail);
    expect(server.mail.send).toHaveBeenCalledTimes(6);
  });

  test('past 500 links an hour to new addresses, mails only existing accounts', async () => {
    const batch = server.db.batch();
    for (const index of createRange(499)) {
      batch.set(server.db.doc(`magicLinks/${index}`), {
        signUpRequestedAt: new Date(server.clock.now),
      });
    }
    await batch.commit();

    await requestLink(newEmail);
    await requestLink(`second-${newEmail}`);
    await requestLink(server.staff.email);

    expect(server.mail.send.mock.calls.map(([{to}]) => to)).toEqual([
      newEmail,
      server.staff.email,
    ]);
    expect(logger.warn).toHaveBeenCalledTimes(1);
  });

  test('reports a failing mail service', async () => {
    server.mail.send.mockRejectedValue(new Error('Vendor unavailable'));
    await expectRefusal(requestLink(newEmail), 'mail-unavailable');
  });

  test('names an address that only Firebase Authentication rejects', async () => {
    jest
      .spyOn(server.context.auth, 'getUserByEmail')
      .mockRejectedValue({code: 'auth/invalid-email'});
    await expectRefusal(requestLink('a..b@houselights.test'), 'invalid', {
      field: 'email',
    });
  });
});

describe('redeemMagicLink', () => {
  test('creates a verified account for a new address', async () => {
    expect(await signInByLink(newEmail)).toMatchObject({
      claims: {email: newEmail, email_verified: true},
      passwordRemoved: false,
    });
  });

  test('finds an account whatever the address’s case and spacing', async () => {
    const {claims} = await signInByLink(
      ` ${server.staff.email.toUpperCase()} `,
    );
    expect(claims).toMatchObject({uid: server.staff.id, staff: true});
  });

  test('removes the password and sessions of an unverified account', async () => {
    const member = await server.createMember();
    const revokeRefreshTokens = jest.spyOn(
      server.context.auth,
      'revokeRefreshTokens',
    );

    expect(await signInByLink(member.email)).toMatchObject({
      passwordRemoved: true,
    });
    expect(revokeRefreshTokens).toHaveBeenCalledWith(member.id);
    await expect(signIn(stackSettings, member)).rejects.toThrow(
      'INVALID_PASSWORD',
    );
  });

  test('keeps the password of a verified account', async () => {
    const member = await server.createMember();
    await server.context.auth.updateUser(member.id, {emailVerified: true});

    expect(await signInByLink(member.email)).toMatchObject({
      passwordRemoved: false,
    });
    expect(await signIn(stackSettings, member)).toEqual(expect.any(String));
  });

  test('keeps the password if no custom token can be signed', async () => {
    const member = await server.createMember();
    jest
      .spyOn(server.context.auth, 'createCustomToken')
      .mockRejectedValue(new Error('Missing IAM role'));

    await expect(signInByLink(member.email)).rejects.toThrow(
      'Missing IAM role',
    );
    expect(await signIn(stackSettings, member)).toEqual(expect.any(String));
  });

  test('works for 15 minutes', async () => {
    const tokens = [await requestToken(newEmail), await requestToken(newEmail)];
    server.clock.now += 15 * MINUTE_MS - 1;
    expect(await redeemLink(newEmail, tokens[0])).toHaveProperty('customToken');

    server.clock.now += 1;
    await expectRefusal(redeemLink(newEmail, tokens[1]), 'link-expired');
  });

  test('refuses another address without spending the link', async () => {
    const token = await requestToken(newEmail);

    await expectRefusal(redeemLink(server.staff.email, token), 'link-expired');
    expect(await redeemLink(newEmail, token)).toHaveProperty('customToken');
  });

  test('accepts two links to a new address at once', async () => {
    const tokens = [await requestToken(newEmail), await requestToken(newEmail)];
    expect(
      await raceRequests(tokens, token => redeemLink(newEmail, token)),
    ).toEqual({ok: 2});
  });
});
