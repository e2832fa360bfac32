import {expectRefusal} from '../support/outcomes';
import {setUpServer, START_TIME} from '../support/server';

const server = setUpServer();

test('createProfile makes a standard member with push off, whatever else is sent', async () => {
  const user = await server.createMember();
  await server.db.doc(`users/${user.id}`).delete();
  await server.call(user, 'createProfile', {
    displayName: ' Maya \n Okafor ',
    role: 'staff',
    pointsBalance: 99,
  });

  expect(await server.getDocument('users', user.id)).toEqual({
    id: user.id,
    email: user.email,
    displayName: 'Maya Okafor',
    role: 'member',
    pointsBalance: 0,
    lifetimePoints: 0,
    tier: 'standard',
    pushOptIn: {events: false, announcements: false, rewards: false},
    follows: [],
    blocks: [],
    acceptedHouseRules: false,
    createdAt: START_TIME,
  });
});

test('a repeat of createProfile changes nothing', async () => {
  const member = await server.createMember({pointsBalance: 40});
  const profile = await server.getDocument('users', member.id);
  await server.call(member, 'createProfile', {displayName: 'Another Name'});

  expect(await server.getDocument('users', member.id)).toEqual(profile);
});

test('createProfile needs an Auth user', () =>
  expectRefusal(
    server.call({id: 'missing'}, 'createProfile', {displayName: 'Maya'}),
    'signed-out',
  ));
