import './support/mockNativeLibraries';
import {beforeEach, expect, jest, test} from '@jest/globals';
import {DOWNLOAD_TIMEOUT_MS, fileStore} from '../../src/native/fileStore';
import {
  downloadFile,
  fileContents,
  mkdir,
  stopDownload,
} from './support/fakeFileSystem';

const OVERLAY_URL = 'https://example.com/overlay.png';
const STORED_PATH = '/app/Documents/downloads/overlay.png';
const JOB_ID = 7;

const mockPartialDownload = (
  getResult: () => Promise<{statusCode: number}>,
): void => {
  downloadFile.mockImplementationOnce(({toFile}) => {
    fileContents.set(toFile, 'partial content');
    return {jobId: JOB_ID, promise: getResult()};
  });
};

const downloadOverlay = (): Promise<void> =>
  fileStore.downloadFile(OVERLAY_URL, 'overlay.png');

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  fileContents.clear();
});

test('a downloaded file is listed by name with an encoded URI', async () => {
  await fileStore.downloadFile(OVERLAY_URL, 'new year.png');
  expect(await fileStore.listFiles()).toEqual({
    'new year.png': 'file:///app/Documents/downloads/new%20year.png',
  });
});

test('the store directory is excluded from backups', async () => {
  await fileStore.listFiles();
  expect(mkdir).toHaveBeenCalledWith('/app/Documents/downloads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a download replaces a file of the same name', async () => {
  fileContents.set(STORED_PATH, 'old content');
  await downloadOverlay();
  expect([...fileContents]).toEqual([
    [STORED_PATH, `content of ${OVERLAY_URL}`],
  ]);
});

test('a 404 rejects and keeps the existing file', async () => {
  fileContents.set(STORED_PATH, 'old content');
  downloadFile.mockReturnValueOnce({
    jobId: JOB_ID,
    promise: Promise.resolve({statusCode: 404}),
  });
  await expect(downloadOverlay()).rejects.toThrow('status 404');
  expect([...fileContents]).toEqual([[STORED_PATH, 'old content']]);
});

test('an interrupted download leaves no partial file', async () => {
  mockPartialDownload(() => Promise.reject(new Error('Connection reset')));
  await expect(downloadOverlay()).rejects.toThrow('Connection reset');
  expect(fileContents.size).toBe(0);
});

test('a download that never settles is stopped at the timeout', async () => {
  mockPartialDownload(() => new Promise(() => {}));
  const errorPromise = downloadOverlay().catch(error => error);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS);
  expect((await errorPromise).message).toContain('timed out');
  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('a completed download clears its timeout', async () => {
  await downloadOverlay();
  expect(jest.getTimerCount()).toBe(0);
});

test('deleteFile removes a stored file', async () => {
  await downloadOverlay();
  await fileStore.deleteFile('overlay.png');
  expect(await fileStore.listFiles()).toEqual({});
});

test('deleteFile resolves for a missing file', async () => {
  await expect(fileStore.deleteFile('missing.png')).resolves.toBeUndefined();
});

test('readBytes preserves bytes above 127', async () => {
  fileContents.set('/picked.png', '\x89P\x00\xff');
  expect(await fileStore.readBytes('file:///picked.png')).toEqual(
    Uint8Array.of(0x89, 0x50, 0x00, 0xff),
  );
});

test('readBytes decodes a percent-encoded URI', async () => {
  fileContents.set('/new year.png', 'A');
  expect(await fileStore.readBytes('file:///new%20year.png')).toHaveLength(1);
});
