import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {createAdminClient} from '../../../dev/stack/adminClient';
import {PROJECT_ID} from '../../../dev/stackSettings';
import {stackSettings} from '../../support/stack';

const {call, context, createUser} = createAdminClient(stackSettings);

// `createAdminClient` has put the emulators' addresses in `process.env`.
const runGrantStaff = (...codeParts) =>
  promisify(execFile)(
    'npm',
    [
      'run',
      '--silent',
      'grant-staff',
      '--',
      '--project',
      PROJECT_ID,
      ...codeParts,
    ],
    {
      env: {...process.env, npm_config_update_notifier: 'false'},
    },
  );

const readField = async (documentPath, field) =>
  (await context.db.doc(documentPath).get()).get(field);

afterAll(() => context.db.terminate());

test('the code from My QR makes its member staff, and is spent', async () => {
  const member = await createUser({displayName: 'Sam Ortiz'});
  const {token, shortCode} = await call(member, 'issueQrToken');
  const {stdout} = await runGrantStaff(
    shortCode.slice(0, 3).toLowerCase(),
    shortCode.slice(3),
  );

  expect(stdout).toBe(`Sam Ortiz (${member.email}) is now staff.\n`);
  expect(await readField(`users/${member.id}`, 'role')).toBe('staff');
  expect((await context.auth.getUser(member.id)).customClaims).toEqual({
    staff: true,
  });
  expect(await readField(`qrTokens/${token}`, 'scanId')).not.toBeNull();
});

test('an expired code fails and grants nothing', async () => {
  const member = await createUser({displayName: 'Sam Ortiz'});
  const {token, shortCode} = await call(member, 'issueQrToken');
  await context.db.doc(`qrTokens/${token}`).update({expiresAt: new Date(0)});

  await expect(runGrantStaff(shortCode)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is expired, used or unknown'),
  });
  expect(await readField(`users/${member.id}`, 'role')).toBe('member');
});

test('no code prints the usage', () =>
  expect(runGrantStaff()).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  }));
