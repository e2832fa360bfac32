import './support/mockNativeLibraries';
import {beforeEach, expect, jest, test} from '@jest/globals';
import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  request,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import {createPermissions} from '../../src/native/permissions';
import {describeOnPlatform} from './support/describeOnPlatform';

beforeEach(() => {
  jest.clearAllMocks();
});

test.each<[NativeStatus, string]>([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('native status %s maps to %s', async (nativeStatus, expected) => {
  jest.mocked(check).mockResolvedValueOnce(nativeStatus);
  expect(await createPermissions().getStatus('camera')).toBe(expected);
});

test('getStatus shows no prompt', async () => {
  await createPermissions().getStatus('camera');
  expect(request).not.toHaveBeenCalled();
});

test('the notification status comes from checkNotifications', async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValueOnce({status: 'denied', settings: {}});
  expect(await createPermissions().getStatus('notifications')).toBe(
    'requestable',
  );
});

test('a notification request asks for alerts and sound', async () => {
  await createPermissions().request('notifications');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

test("a camera request names the platform's permission", async () => {
  await createPermissions().request('camera');
  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

describeOnPlatform('ios', () => {
  test('a gallery request asks for add-only access', async () => {
    await createPermissions().request('gallery');
    expect(request).toHaveBeenCalledWith(
      'ios.permission.PHOTO_LIBRARY_ADD_ONLY',
    );
  });
});

describeOnPlatform('android', () => {
  const setApiLevel = (apiLevel: number): void => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  };

  test('a gallery request asks for storage on API 28', async () => {
    setApiLevel(28);
    await createPermissions().request('gallery');
    expect(request).toHaveBeenCalledWith(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
  });

  test('the gallery is granted without a prompt on API 29', async () => {
    setApiLevel(29);
    expect(await createPermissions().request('gallery')).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });

  test('a blocked request stays blocked although check reports denied', async () => {
    const permissions = createPermissions();
    jest.mocked(request).mockResolvedValueOnce('blocked');
    await permissions.request('camera');

    jest.mocked(check).mockResolvedValueOnce('denied');
    expect(await permissions.getStatus('camera')).toBe('blocked');
  });

  test('a grant in Settings replaces the cached blocked status', async () => {
    const permissions = createPermissions();
    jest.mocked(request).mockResolvedValueOnce('blocked');
    await permissions.request('camera');

    jest.mocked(check).mockResolvedValueOnce('granted');
    expect(await permissions.getStatus('camera')).toBe('granted');
  });
});
