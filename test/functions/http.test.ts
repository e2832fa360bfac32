// The built functions in the emulator. Each function's first call starts a process.
import ICAL from 'ical.js';
import {setTimeout as sleep} from 'node:timers/promises';
import {postCall, signIn} from '../../dev/faults/httpClient';
import {readOutbox} from '../../dev/functions/outbox';
import {createAdminClient} from '../../dev/stack/adminClient';
import {resetBackend} from '../../dev/stack/resetBackend';
import {getFunctionsUrl, getOrigin, PROJECT_ID} from '../../dev/stackSettings';
import {WARM_UP_INPUT} from '../../domain/calls';
import {stackSettings} from '../support/stack';
import {expectRefusal} from './support/outcomes';
import {SHOW, VENUE} from './support/server';
import {getValidInput} from './support/validInputs';

const FUNCTIONS_URL = getFunctionsUrl(stackSettings);
const PUSH_TIMEOUT_MS = 45_000;

const admin = createAdminClient(stackSettings);
const idTokens = {};
let staff;
let member;

const callAs = (caller, name, data) =>
  postCall(stackSettings, idTokens[caller], name, data);

const fetchDocument = (caller, documentPath, method) =>
  fetch(
    `${getOrigin(
      stackSettings,
      'firestore',
    )}/v1/projects/${PROJECT_ID}/databases/(default)/documents/${documentPath}`,
    {
      method,
      headers: {Authorization: `Bearer ${idTokens[caller]}`},
    },
  );

const waitForPushes = async () => {
  const deadline = Date.now() + PUSH_TIMEOUT_MS;
  while (
    readOutbox(stackSettings, 'push').length === 0 &&
    Date.now() < deadline
  ) {
    await sleep(50);
  }
  return readOutbox(stackSettings, 'push');
};

beforeAll(async () => {
  await resetBackend(stackSettings);
  staff = await admin.createUser({displayName: 'Sam Ortiz', isStaff: true});
  member = await admin.createUser({displayName: 'Maya Okafor'});
  idTokens.staff = await signIn(stackSettings, staff);
  idTokens.member = await signIn(stackSettings, member);
  await admin.call(staff, 'saveVenue', VENUE);
});

afterAll(() => admin.context.db.terminate());

describe('a callable', () => {
  test.each([
    ['guest', 'token', 'UNAUTHENTICATED', {reason: 'signed-out'}],
    ['member', 'token', 'PERMISSION_DENIED', {reason: 'staff-only'}],
    ['staff', 'a/b', 'INVALID_ARGUMENT', {reason: 'invalid', field: 'token'}],
    [
      'staff',
      '__name__',
      'INVALID_ARGUMENT',
      {reason: 'invalid', field: 'token'},
    ],
    [
      'staff',
      {toString: 1},
      'INVALID_ARGUMENT',
      {reason: 'invalid', field: 'token'},
    ],
  ])(
    'answers %s and token %j with %s and details',
    async (caller, token, status, details) => {
      expect(await callAs(caller, 'scanToken', {token})).toMatchObject({
        error: {status, details},
      });
    },
  );

  test('words an expired code for staff', async () => {
    expect(
      await callAs('staff', 'scanToken', {token: 'unknown'}),
    ).toMatchObject({
      error: {
        message: 'Code expired, ask the guest to refresh',
        details: {reason: 'code-expired'},
      },
    });
  });

  test('answers a warm-up call without running its handler', async () => {
    expect(await callAs('staff', 'scanToken', WARM_UP_INPUT)).toEqual({
      result: null,
    });
  });
});

describe('the ID token of a deleted staff member', () => {
  let user;

  beforeAll(async () => {
    user = await admin.createUser({displayName: 'Ines Duarte', isStaff: true});
    idTokens.deleted = await signIn(stackSettings, user);
    await admin.call(user, 'deleteAccount');
  });

  test.each(['createProfile', 'issueQrToken', 'scanToken'])(
    'cannot call %s',
    async name => {
      expect(await callAs('deleted', name, getValidInput(name))).toMatchObject({
        error: {details: {reason: 'signed-out'}},
      });
    },
  );

  test('cannot read what staff can', async () => {
    expect(
      (await fetchDocument('staff', 'reports/missing', 'GET')).status,
    ).toBe(404);
    expect(
      (await fetchDocument('deleted', 'reports/missing', 'GET')).status,
    ).toBe(403);
  });

  test('cannot write its profile', async () => {
    expect(
      (await fetchDocument('deleted', `users/${user.id}`, 'PATCH')).status,
    ).toBe(403);
  });
});

test('HEAD and GET of a mailed link spend nothing', async () => {
  const email = 'fan@houselights.test';
  await admin.call(null, 'requestMagicLink', {email});
  const [url] = /http\S+/.exec(readOutbox(stackSettings, 'mail')[0].text);
  const token = new URL(url).searchParams.get('token');

  expect((await fetch(url, {method: 'HEAD'})).status).toBe(200);
  expect(await (await fetch(url)).text()).toContain(
    `href="houselights://magic-link?token=${token}"`,
  );

  expect(
    await admin.call(null, 'redeemMagicLink', {email, token}),
  ).toHaveProperty('customToken');
  await expectRefusal(
    admin.call(null, 'redeemMagicLink', {email, token}),
    'link-expired',
  );
});

test('the magic link page is not cached, and runs no script', async () => {
  const {headers} = await fetch(`${FUNCTIONS_URL}/openMagicLink?token=token`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

describe('calendarFeed', () => {
  test('serves a show as iCalendar', async () => {
    const response = await fetch(
      `${FUNCTIONS_URL}/calendarFeed?event=${await admin.createContent(
        staff,
        'events',
        SHOW,
      )}`,
    );
    const calendar = new ICAL.Component(ICAL.parse(await response.text()));

    expect(response.headers.get('content-type')).toBe(
      'text/calendar; charset=utf-8',
    );
    expect(
      calendar.getFirstSubcomponent('vevent').getFirstPropertyValue('summary'),
    ).toBe(SHOW.title);
  });

  test.each([
    ['GET', 404],
    ['POST', 405],
  ])('answers %s of a missing show with %d', async (method, status) => {
    expect(
      (await fetch(`${FUNCTIONS_URL}/calendarFeed?event=missing`, {method}))
        .status,
    ).toBe(status);
  });
});

test('the deliverPush trigger sends a queued push', async () => {
  await admin.context.db
    .doc(`users/${member.id}`)
    .update({'pushOptIn.rewards': true});
  await admin.call(staff, 'awardPoints', {
    scanId: await admin.scanMember(staff, member),
    points: 5,
  });

  expect(await waitForPushes()).toMatchObject([
    {userId: member.id, category: 'rewards', title: '+5 points'},
  ]);
});
