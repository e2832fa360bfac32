import {setUpServer} from '../support/server';

const server = setUpServer();
let member;

const registerPush = (caller, deviceId, pushToken) =>
  server.call(caller, 'registerPush', {deviceId, pushToken});
const listRegistrations = () => server.listDocuments('pushRegistrations');

beforeEach(async () => {
  member = await server.createMember({'pushOptIn.rewards': true});
  await registerPush(member, 'phone', 'token-1');
});

test('a push carries the token of each of the member’s devices', async () => {
  await registerPush(member, 'tablet', 'token-2');
  await registerPush(server.staff, 'staff-phone', 'token-3');
  await server.awardPoints(member, 5);

  expect(await server.deliverPushes()).toMatchObject([
    {pushTokens: ['token-1', 'token-2']},
  ]);
});

test.each([
  ['the same device', 'phone', 'token-2'],
  ['a reinstall with the same token', 'reinstalled', 'token-1'],
])('a new member on %s replaces the last one', async (_, id, pushToken) => {
  await registerPush(server.staff, id, pushToken);
  expect(await listRegistrations()).toMatchObject([
    {id, userId: server.staff.id, pushToken},
  ]);
});

test('a token of the maximum length is accepted', async () => {
  await registerPush(member, 'tablet', 'a'.repeat(4096));
  expect(await listRegistrations()).toHaveLength(2);
});

test.each([
  ['token-1', 0],
  ['another-token', 1],
])(
  'a signed-out phone that unregisters with %s leaves %d',
  async (pushToken, expectedCount) => {
    await server.call(null, 'unregisterPush', {deviceId: 'phone', pushToken});
    expect(await listRegistrations()).toHaveLength(expectedCount);
  },
);
