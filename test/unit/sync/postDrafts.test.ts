import {beforeEach, describe, expect, jest, test} from '@jest/globals';
import {CallError} from '../../../domain/callError';
import {buildProfile} from '../support/builders';
import {
  launchRuntime,
  listCallInputs,
  runtime,
  server,
  services,
  signIn,
} from '../support/runtimeFixture';
import {delayNextCall, flushPromises} from '../support/timers';

const CONTENT = {text: 'What a night', photoUri: 'file:///photo.jpg'};

const getDraft = () => runtime.local.postDraft.getState();

/** Resolves to the failure's reason, or to undefined on success. */
const publishDraft = () =>
  runtime.postDrafts.publishDraft(() => {}).catch(error => error.reason);

beforeEach(async () => {
  await launchRuntime();
  await signIn();
  runtime.postDrafts.editDraft(CONTENT);
});

test('publishing posts the uploaded photo and clears the draft', async () => {
  await publishDraft();

  const [photoUrl] = services.media.urls;
  expect(listCallInputs('createPost')).toMatchObject([
    {text: CONTENT.text, photoUrl},
  ]);
  expect(getDraft()).toBeNull();
});

test('two concurrent publishes upload and post once', async () => {
  await Promise.all([publishDraft(), publishDraft()]);

  expect(services.media.urls.size).toBe(1);
  expect(listCallInputs('createPost')).toHaveLength(1);
});

test('a failed upload posts nothing and keeps the draft', async () => {
  services.media.upload.mockRejectedValueOnce(new Error('Upload stalled'));

  expect(await publishDraft()).toBe('no-response');
  expect(listCallInputs('createPost')).toEqual([]);
  expect(getDraft()).toMatchObject({...CONTENT, isUnconfirmed: false});
});

test('a rejected post deletes its upload and keeps the draft', async () => {
  server.api.call.mockRejectedValueOnce(new CallError('blocked-word'));

  expect(await publishDraft()).toBe('blocked-word');
  expect(services.media.urls.size).toBe(0);
  expect(getDraft()).toMatchObject({...CONTENT, isUnconfirmed: false});
});

describe.each([
  ['discarding', () => runtime.postDrafts.discardDraft()],
  ['signing out', () => runtime.session.signOut()],
])('%s during the upload', (_, removeDraft) => {
  beforeEach(async () => {
    delayNextCall(services.media.upload, 1000);
    publishDraft();
    await removeDraft();
    await jest.advanceTimersByTimeAsync(1000);
  });

  test('leaves no draft and no post', () => {
    expect(getDraft()).toBeNull();
    expect(listCallInputs('createPost')).toEqual([]);
  });

  test('leaves no orphan file', () => {
    expect(services.media.urls.size).toBe(0);
  });
});

test('a late response does not clear the next member’s draft', async () => {
  delayNextCall(server.api.call, 1000);
  publishDraft();
  await flushPromises();
  await runtime.session.signOut();
  await signIn(buildProfile({id: 'theo'}));
  runtime.postDrafts.editDraft({text: 'Second draft'});

  await jest.advanceTimersByTimeAsync(1000);

  expect(getDraft()).toMatchObject({text: 'Second draft'});
});

describe('after a lost response', () => {
  beforeEach(async () => {
    server.api.call.mockRejectedValueOnce(new CallError('no-response'));
    await publishDraft();
  });

  test('a retry after a restart reuses the post id and the upload', async () => {
    await launchRuntime();

    await publishDraft();

    const [firstInput, secondInput] = listCallInputs('createPost');
    expect(secondInput).toEqual(firstInput);
    expect(services.media.urls.size).toBe(1);
  });

  test('edits are ignored', () => {
    runtime.postDrafts.editDraft({text: 'Edited'});

    expect(getDraft()).toMatchObject(CONTENT);
  });

  test('discarding deletes the post, if it exists, and the upload', async () => {
    const {postId} = getDraft();
    server.api.call.mockRejectedValueOnce(new CallError('not-found'));

    await runtime.postDrafts.discardDraft();

    expect(listCallInputs('deletePost')).toEqual([{postId}]);
    expect(services.media.urls.size).toBe(0);
  });

  test('discarding offline keeps the upload, which the post may use', async () => {
    server.api.call.mockRejectedValueOnce(new CallError('no-response'));

    await expect(runtime.postDrafts.discardDraft()).rejects.toThrow();

    expect(services.media.urls).toContain(getDraft().photoUrl);
  });
});
