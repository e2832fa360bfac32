import {beforeEach, describe, expect, jest, test} from '@jest/globals';
import {CallError} from '../../../domain/callError';
import {ignoreError} from '../../../src/utils/ignoreError';
import {buildEvent, buildProfile} from '../support/builders';
import {
  launchRuntime,
  runtime,
  server,
  services,
  signIn,
} from '../support/runtimeFixture';
import {delayNextCall, flushPromises} from '../support/timers';

const getProfile = () => runtime.local.profile.getState();

const listPersonalKeys = () =>
  [...services.storage.entries.keys()].filter(
    key => !key.startsWith('catalogue/'),
  );

beforeEach(launchRuntime);

test('a launch has the stored profile before Auth reports', async () => {
  await signIn();
  server.setReachable(false);

  await launchRuntime();

  expect(getProfile()).toEqual(buildProfile());
});

test('the profile follows the server', async () => {
  await signIn();

  server.setDocument('users', buildProfile({pointsBalance: 25}));
  await flushPromises();

  expect(getProfile().pointsBalance).toBe(25);
});

test('a failed profile read leaves the user a guest', async () => {
  server.api.fetchDocument.mockRejectedValueOnce(new CallError('no-response'));

  await expect(signIn()).rejects.toThrow('no-response');

  expect(server.api.getUserId()).toBeNull();
  expect(getProfile()).toBeNull();
});

test('a user without a profile document is reported as such', async () => {
  await runtime.session.authenticate(() => server.setUserId('maya'));

  expect(runtime.session.getState().isProfileMissing).toBe(true);
});

test('a failed profile listener is replaced', async () => {
  await signIn();
  const [, , {onError}] = server.api.subscribeToDocument.mock.lastCall;
  server.api.subscribeToDocument.mockClear();

  onError();
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.api.subscribeToDocument).toHaveBeenCalledWith(
    'users',
    'maya',
    expect.anything(),
  );
});

describe('with a member’s data on the phone', () => {
  beforeEach(async () => {
    server.setDocument('pointTxns', {id: 'txn', userId: 'maya'});
    await runtime.local.magicLinkEmail.save('maya@houselights.test');
    await signIn();
    await runtime.reminderSync.addReminder(buildEvent());
    await runtime.local.pendingScanAction.save({});
    await runtime.local.hasAnsweredPushPrompt.save(true);
    runtime.postDrafts.editDraft({text: 'Unsent'});
    runtime.queryClient.setQueryData(['staff'], ['Sam']);
  });

  test.each([
    ['signing out', () => runtime.session.signOut()],
    ['a revoked sign-in', () => server.setUserId(null)],
  ])('%s leaves nothing', async (_, signOut) => {
    await signOut();
    await flushPromises();

    expect(listPersonalKeys()).toEqual([]);
    expect(services.notifications.scheduled.size).toBe(0);
    expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('another member who signs in without a sign-out inherits nothing', async () => {
    // An account that was deleted on another phone stays signed in for up to an hour.
    server.deleteDocument('users', 'maya');
    await flushPromises();

    await signIn(buildProfile({id: 'theo'}));

    expect(listPersonalKeys().sort()).toEqual([
      'account/profile',
      'account/recentTxns',
    ]);
    expect(services.notifications.scheduled.size).toBe(0);
  });

  test('the same member who signs in again keeps it', async () => {
    await signIn();

    expect(runtime.local.reminders.getState()).toHaveLength(1);
  });
});

describe('while the staff claim is refreshing', () => {
  beforeEach(async () => {
    await signIn();
    delayNextCall(server.api.ensureStaffClaim, 1000);
    server.setDocument('users', buildProfile({role: 'staff'}));
    await flushPromises();
  });

  test('the staff role is withheld', async () => {
    expect(getProfile().role).toBe('member');

    await jest.advanceTimersByTimeAsync(1000);

    expect(getProfile().role).toBe('staff');
  });

  test('a sign-out is not reversed by the late result', async () => {
    await runtime.session.signOut();

    await jest.advanceTimersByTimeAsync(1000);

    expect(listPersonalKeys()).toEqual([]);
  });
});

test('a profile read that completes after a sign-out is never published', async () => {
  const publishedProfiles = [];
  runtime.local.profile.subscribe(profile => publishedProfiles.push(profile));
  delayNextCall(server.api.fetchDocument, 1000);
  signIn().catch(ignoreError);
  await flushPromises();

  await runtime.session.signOut();
  await jest.advanceTimersByTimeAsync(1000);

  expect(publishedProfiles).toEqual([]);
});
