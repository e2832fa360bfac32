import './support/mockNativeLibraries';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import {beforeEach, describe, expect, jest, test} from '@jest/globals';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import Share from 'react-native-share';
import {photos} from '../../src/native/photos';

const PHOTO_URI = 'file:///app/Caches/photo.jpg';

beforeEach(() => {
  jest.clearAllMocks();
});

describe('pickImage', () => {
  const asset = {
    uri: 'file:///app/Caches/picked.png',
    type: 'image/png',
    fileSize: 48213,
    width: 900,
    height: 1200,
  };

  const mockResponse = (response: ImagePickerResponse): void => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);
  };

  test('returns the picked file', async () => {
    mockResponse({assets: [asset]});
    expect(await photos.pickImage()).toEqual({
      uri: asset.uri,
      mimeType: 'image/png',
      byteCount: 48213,
      width: 900,
      height: 1200,
    });
  });

  test('passes no quality or size option that would re-encode a PNG', async () => {
    await photos.pickImage();
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
  });

  test('normalizes image/jpg', async () => {
    mockResponse({assets: [{...asset, type: 'image/jpg'}]});
    expect(await photos.pickImage()).toMatchObject({mimeType: 'image/jpeg'});
  });

  test('returns null on cancel', async () => {
    mockResponse({didCancel: true});
    expect(await photos.pickImage()).toBeNull();
  });

  test('rejects when the picker resolves with an error code', async () => {
    mockResponse({errorCode: 'others', errorMessage: 'Unsupported file type'});
    await expect(photos.pickImage()).rejects.toThrow('Unsupported file type');
  });

  test.each([0, -1])('rejects an undecodable file of size %i', async size => {
    mockResponse({assets: [{...asset, width: size, height: size}]});
    await expect(photos.pickImage()).rejects.toThrow('unreadable asset');
  });
});

describe('resizeImage', () => {
  const resizedUri = 'file:///app/Caches/resized.jpg';

  beforeEach(() => {
    jest.mocked(ImageResizer.createResizedImage).mockResolvedValue({
      uri: resizedUri,
      path: '/app/Caches/resized.jpg',
      name: 'resized.jpg',
      size: 310422,
      width: 1200,
      height: 1600,
    });
  });

  test('requests a downscale-only JPEG without metadata', async () => {
    const keepMetadata = false;
    await photos.resizeImage(PHOTO_URI, 1600);
    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      PHOTO_URI,
      1600,
      1600,
      'JPEG',
      85,
      0,
      null,
      keepMetadata,
      {mode: 'contain', onlyScaleDown: true},
    );
  });

  test('returns the resized file', async () => {
    expect(await photos.resizeImage(PHOTO_URI, 1600)).toEqual({
      uri: resizedUri,
      mimeType: 'image/jpeg',
      byteCount: 310422,
      width: 1200,
      height: 1600,
    });
  });
});

describe('saveToGallery', () => {
  test('saves without an album', async () => {
    await photos.saveToGallery(PHOTO_URI);
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(PHOTO_URI, {
      type: 'photo',
    });
  });

  test('rejects when access is denied', async () => {
    jest
      .mocked(CameraRoll.saveAsset)
      .mockRejectedValueOnce(new Error('Access to photo library was denied'));
    await expect(photos.saveToGallery(PHOTO_URI)).rejects.toThrow('denied');
  });
});

describe('shareImage', () => {
  test("disables the library's rejection on cancel", async () => {
    await photos.shareImage(PHOTO_URI);
    expect(Share.open).toHaveBeenCalledWith({
      url: PHOTO_URI,
      type: 'image/jpeg',
      failOnCancel: false,
    });
  });
});
