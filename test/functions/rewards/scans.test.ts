import {MINUTE_MS, SECOND_MS} from '../../../domain/time/durations';
import {expectRefusal} from '../support/outcomes';
import {setUpServer, START_TIME} from '../support/server';

const server = setUpServer();
let member;

beforeEach(async () => {
  member = await server.createMember();
});

const issueToken = input => server.call(member, 'issueQrToken', input);
const scanCode = (input, staff = server.staff) =>
  server.call(staff, 'scanToken', input);

describe('issueQrToken', () => {
  test('stores a 21-character token with a code free of look-alikes', async () => {
    const issued = await issueToken();

    expect(issued).toEqual({
      token: expect.stringMatching(/^[A-Za-z0-9]{21}$/),
      shortCode: expect.stringMatching(/^[^01OILa-z]{6}$/),
      expiresInSeconds: 90,
    });
    const stored = await server.db.doc(`qrTokens/${issued.token}`).get();
    expect(stored.get('userId')).toBe(member.id);
    expect(stored.get('expiresAt').toMillis()).toBe(
      START_TIME + 90 * SECOND_MS,
    );
  });

  test('allows 30 tokens a minute', async () => {
    for (let count = 0; count < 30; count++) {
      await issueToken();
    }
    await expectRefusal(issueToken(), 'rate-limited', {retryAfterSeconds: 60});

    server.clock.now += MINUTE_MS;
    expect(await issueToken()).toHaveProperty('token');
  });
});

describe('scanToken', () => {
  test('returns the member and their chosen perk, without an email or id', async () => {
    const {token} = await issueToken({perkId: 'soda'});

    expect(await scanCode({token})).toEqual({
      scanId: expect.any(String),
      displayName: 'Maya Okafor',
      pointsBalance: 0,
      lifetimePoints: 0,
      tier: 'standard',
      perkId: 'soda',
    });
  });

  test('accepts a token for its full lifetime, even after a newer one', async () => {
    const {token} = await issueToken();
    server.clock.now += 90 * SECOND_MS - 1;
    await issueToken();

    expect(await scanCode({token})).toHaveProperty('scanId');
  });

  test('refuses a token and its code after 90 seconds', async () => {
    const {token, shortCode} = await issueToken();
    server.clock.now += 90 * SECOND_MS;

    await expectRefusal(scanCode({token}), 'code-expired');
    await expectRefusal(scanCode({shortCode}), 'code-expired');
  });

  test('refuses an unknown token', () =>
    expectRefusal(scanCode({token: 'a'.repeat(21)}), 'code-expired'));

  test.each(['token', 'shortCode'])('using the %s spends both', async field => {
    const issued = await issueToken();
    await scanCode({[field]: issued[field]});

    await expectRefusal(scanCode({token: issued.token}), 'code-expired');
    await expectRefusal(
      scanCode({shortCode: issued.shortCode}),
      'code-expired',
    );
  });

  test.each(['k7m 4tx', 'K7M-4TX'])('reads %j as K7M4TX', async shortCode => {
    const {token} = await issueToken();
    await server.db.doc('shortCodes/K7M4TX').set({token});

    expect(await scanCode({shortCode})).toHaveProperty('scanId');
  });

  test('needs exactly one of token and shortCode', async () => {
    await expectRefusal(scanCode({}), 'invalid');
    await expectRefusal(scanCode(await issueToken()), 'invalid');
  });

  test('returns the same scan for a repeated attempt, even after the token expires', async () => {
    const input = {token: (await issueToken()).token, attemptId: 'attempt'};
    const firstScan = await scanCode(input);
    server.clock.now += 2 * MINUTE_MS;

    expect(await scanCode(input)).toEqual(firstScan);
    expect(await server.listDocuments('scans')).toMatchObject([
      {expiresAt: START_TIME + 5 * MINUTE_MS},
    ]);
  });

  test('does not return a scan to a colleague with the same attemptId', async () => {
    const input = {token: (await issueToken()).token, attemptId: 'attempt'};
    await scanCode(input);

    await expectRefusal(
      scanCode(input, await server.createStaff()),
      'code-expired',
    );
  });

  test('refuses the caller’s own code without spending it', async () => {
    const {token} = await server.call(server.staff, 'issueQrToken');

    await expectRefusal(scanCode({token}), 'own-account');
    expect(await scanCode({token}, await server.createStaff())).toHaveProperty(
      'scanId',
    );
  });

  test('blocks typed codes, but not the camera, after 10 wrong ones in a minute', async () => {
    for (let count = 0; count < 10; count++) {
      await expectRefusal(scanCode({shortCode: '000000'}), 'code-expired');
    }
    const {token, shortCode} = await issueToken();

    await expectRefusal(scanCode({shortCode}), 'rate-limited');
    expect(await scanCode({token})).toHaveProperty('scanId');
  });
});
