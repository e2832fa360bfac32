import {jest} from '@jest/globals';
import {Platform} from 'react-native';
import type {CameraViewProps} from 'react-native-vision-camera';
import {FakeImage} from './fakeNitroImage';

/** As in the library, the photo's size is unrotated and its image is upright. */
export const fakePhoto = {
  width: 4032,
  height: 3024,
  toImageAsync: jest.fn(async () => new FakeImage(3024, 4032, ['capture'])),
  dispose: jest.fn(),
};

const photoOutput = {capturePhoto: async () => fakePhoto};

export const CommonResolutions = {QHD_4_3: {width: 1944, height: 2592}};

export const Camera = jest.fn((_props: CameraViewProps) => null);

export const getCameraProps = (): CameraViewProps => Camera.mock.lastCall![0];

export const useCameraDevice = jest.fn((): {hasTorch: boolean} | undefined => ({
  hasTorch: true,
}));

export const usePhotoOutput = (): typeof photoOutput => photoOutput;

export const useObjectOutput = jest.fn(() => {
  if (Platform.OS !== 'ios') {
    throw new Error('CameraObjectOutput is available only on iOS');
  }
  return {};
});

export const isScannedCode = (object: object): boolean => 'value' in object;
