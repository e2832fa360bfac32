import './support/mockNativeLibraries';
import {beforeEach, expect, jest, test} from '@jest/globals';
import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {BoothCamera} from '../../src/native/camera/BoothCamera';
import type {BoothCameraHandle} from '../../src/services/Camera';
import {
  createdImages,
  FakeImage,
  Images,
  saveImage,
} from './support/fakeNitroImage';
import {fakePhoto, getCameraProps} from './support/fakeVisionCamera';

const OVERLAY_URI = 'file:///new%20year.png';

const renderCamera = (): BoothCameraHandle => {
  const ref = createRef<BoothCameraHandle>();
  render(<BoothCamera ref={ref} isActive facing="front" onError={jest.fn()} />);
  return ref.current!;
};

const mockCaptureSize = (width: number, height: number): void => {
  fakePhoto.toImageAsync.mockResolvedValueOnce(
    new FakeImage(width, height, ['capture']),
  );
};

const getSavedImage = (): FakeImage => saveImage.mock.lastCall![0];

const countDisposedImages = (): number =>
  createdImages.filter(image => image.isDisposed).length;

beforeEach(() => {
  jest.clearAllMocks();
  createdImages.length = 0;
});

test('the viewfinder uses the requested camera', () => {
  renderCamera();
  expect(getCameraProps().device).toBe('front');
});

test('capturePhoto returns the file URI of a JPEG', async () => {
  expect(await renderCamera().capturePhoto(null)).toBe(
    'file:///app/Caches/nitro_image.jpg',
  );
});

test.each([
  [3024, 4032],
  [4032, 3024],
  [1080, 1920],
  [1000, 1000],
])('a %i x %i capture is saved at 1200 x 1600', async (width, height) => {
  mockCaptureSize(width, height);
  await renderCamera().capturePhoto(OVERLAY_URI);
  expect(getSavedImage()).toMatchObject({width: 1200, height: 1600});
});

test('a landscape capture is resized and then cropped at its centre', async () => {
  mockCaptureSize(4032, 3024);
  await renderCamera().capturePhoto(null);
  expect(getSavedImage().operations).toEqual([
    'capture',
    'resize 2133x1600',
    'crop 466,0 to 1666,1600',
  ]);
});

test('the overlay is scaled and drawn last, unmirrored', async () => {
  await renderCamera().capturePhoto(OVERLAY_URI);
  expect(getSavedImage().operations.at(-1)).toBe(
    'draw (load /new year.png, resize 1200x1600) at 0,0 1200x1600',
  );
});

test('no image is disposed before the save', async () => {
  let disposedCountAtSave: number | undefined;
  saveImage.mockImplementationOnce(() => {
    disposedCountAtSave = countDisposedImages();
    return '/photo.jpg';
  });
  await renderCamera().capturePhoto(OVERLAY_URI);
  expect(disposedCountAtSave).toBe(0);
});

test('native memory is released after a capture', async () => {
  await renderCamera().capturePhoto(OVERLAY_URI);
  expect(countDisposedImages()).toBe(createdImages.length);
  expect(fakePhoto.dispose).toHaveBeenCalledTimes(1);
});

test('native memory is released when the overlay fails to load', async () => {
  Images.loadFromFileAsync.mockRejectedValueOnce(new Error('Failed to load'));
  await expect(renderCamera().capturePhoto(OVERLAY_URI)).rejects.toThrow(
    'Failed to load',
  );
  expect(countDisposedImages()).toBe(createdImages.length);
  expect(fakePhoto.dispose).toHaveBeenCalledTimes(1);
});
