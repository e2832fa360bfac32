import {beforeEach, expect, jest, test} from '@jest/globals';
import {DAY_MS, MINUTE_MS} from '../../../domain/time/durations';
import {getOverlayFileName} from '../../../src/sync/overlayFiles';
import {buildOverlay, NOW} from '../support/builders';
import {
  launchRuntime,
  runtime,
  saveContent,
  server,
  services,
} from '../support/runtimeFixture';

const OVERLAY = buildOverlay({validTo: '2027-01-15'});

const listFileNames = () => Object.keys(runtime.overlayFiles.getState());

beforeEach(launchRuntime);

test.each([
  [{}, 1],
  [{validFrom: '2027-02-01'}, 1],
  [{validTo: '2027-01-14'}, 0],
  [{active: false}, 0],
])('overlay %j has %i stored files', async (fields, fileCount) => {
  await saveContent('overlays', buildOverlay(fields));

  expect(listFileNames()).toHaveLength(fileCount);
});

test('a stored file is available offline after a restart', async () => {
  await saveContent('overlays', OVERLAY);
  server.setReachable(false);
  services.setLinkUp(false);

  await launchRuntime();

  expect(listFileNames()).toEqual([getOverlayFileName(OVERLAY)]);
});

test('a stored file is not downloaded again', async () => {
  await saveContent('overlays', OVERLAY);

  await saveContent('overlays', {...OVERLAY, name: 'Renamed'});

  expect(services.files.downloadFile).toHaveBeenCalledTimes(1);
});

test('a new image replaces the stored file', async () => {
  const editedOverlay = {...OVERLAY, imageUrl: `${OVERLAY.imageUrl}?v=2`};
  await saveContent('overlays', OVERLAY);

  await saveContent('overlays', editedOverlay);

  expect(listFileNames()).toEqual([getOverlayFileName(editedOverlay)]);
});

test('a failed download is retried within a minute', async () => {
  services.files.downloadFile.mockRejectedValueOnce(new Error('Timed out'));
  await saveContent('overlays', OVERLAY, buildOverlay({id: 'other'}));
  expect(listFileNames()).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listFileNames()).toHaveLength(2);
});

test('only the file of an ended overlay is deleted', async () => {
  await services.files.downloadFile(OVERLAY.imageUrl, 'unrelated.jpg');
  await saveContent('overlays', OVERLAY);

  jest.setSystemTime(NOW + DAY_MS);
  await launchRuntime();

  expect(listFileNames()).toEqual(['unrelated.jpg']);
});
