import {MINUTE_MS} from '../../../domain/time/durations';
import {expectRefusal} from '../support/outcomes';
import {setUpServer} from '../support/server';

const server = setUpServer();

const addStaff = scanId =>
  server.call(server.staff, 'setStaffRole', {scanId, staff: true});
const removeStaff = user =>
  server.call(server.staff, 'setStaffRole', {userId: user.id, staff: false});

const readAccess = async ({id}) => ({
  role: (await server.getDocument('users', id)).role,
  hasClaim:
    (await server.context.auth.getUser(id)).customClaims?.staff === true,
});

test('a scanned colleague gets the role and the claim', async () => {
  const member = await server.createMember();
  await addStaff(await server.scanMember(member));

  expect(await readAccess(member)).toEqual({role: 'staff', hasClaim: true});
});

test('a colleague cannot be added by id', async () => {
  const {id} = await server.createMember();
  await expectRefusal(
    server.call(server.staff, 'setStaffRole', {userId: id, staff: true}),
    'invalid',
    {field: 'scanId'},
  );
});

test('an expired scan adds nobody', async () => {
  const scanId = await server.scanMember(await server.createMember());
  server.clock.now += 5 * MINUTE_MS;

  await expectRefusal(addStaff(scanId), 'scan-expired');
});

test('another staff member’s scan adds nobody', async () => {
  const scanId = await server.scanMember(
    await server.createMember(),
    await server.createStaff(),
  );
  await expectRefusal(addStaff(scanId), 'scan-expired');
});

test('a member whose deletion has started cannot be added', async () => {
  const member = await server.createMember();
  const scanId = await server.scanMember(member);
  await server.db.doc(`users/${member.id}`).update({isDeleting: true});

  await expectRefusal(addStaff(scanId), 'not-found');
});

test('listStaff returns only ids and names, by name', async () => {
  await server.createMember();
  const colleague = await server.createStaff();

  expect(await server.call(server.staff, 'listStaff')).toEqual({
    staff: [
      {id: colleague.id, displayName: 'Ines Duarte'},
      {id: server.staff.id, displayName: 'Sam Ortiz'},
    ],
  });
});

test('a removed colleague loses the role, the claim and their open scan', async () => {
  const colleague = await server.createStaff();
  const scanId = await server.scanMember(
    await server.createMember(),
    colleague,
  );
  await removeStaff(colleague);

  expect(await readAccess(colleague)).toEqual({
    role: 'member',
    hasClaim: false,
  });
  await expectRefusal(
    server.call(colleague, 'awardPoints', {scanId, points: 5}),
    'staff-only',
  );
});

test('the last staff member can neither be removed nor delete their account', async () => {
  await expectRefusal(removeStaff(server.staff), 'last-staff');
  await expectRefusal(server.call(server.staff, 'deleteAccount'), 'last-staff');
  expect(await readAccess(server.staff)).toEqual({
    role: 'staff',
    hasClaim: true,
  });
});
