import './support/mockNativeLibraries';
import {beforeEach, expect, jest, test} from '@jest/globals';
import {act, render, screen} from '@testing-library/react-native';
import {useObjectOutput, type ScannedObject} from 'react-native-vision-camera';
import type * as BarcodeScanner from 'react-native-vision-camera-barcode-scanner';
import {QrCamera} from '../../src/native/camera/QrCamera';
import {describeOnPlatform} from './support/describeOnPlatform';
import {getCameraProps, useCameraDevice} from './support/fakeVisionCamera';

const props = {
  isActive: true,
  isTorchOn: true,
  onCodeRead: jest.fn(),
  onTorchAvailabilityChange: jest.fn(),
  onError: jest.fn(),
};

const renderRunningCamera = (): void => {
  render(<QrCamera {...props} />);
  act(() => getCameraProps().onStarted?.());
};

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({hasTorch: true});
});

test('torch availability is reported when the device loads', () => {
  useCameraDevice.mockReturnValueOnce(undefined);
  render(<QrCamera {...props} />);
  screen.rerender(<QrCamera {...props} />);
  expect(props.onTorchAvailabilityChange.mock.calls).toEqual([[false], [true]]);
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('isTorchOn %s sets the torch mode to %s', (isTorchOn, expected) => {
  renderRunningCamera();
  screen.rerender(<QrCamera {...props} isTorchOn={isTorchOn} />);
  expect(getCameraProps().torchMode).toBe(expected);
});

test('the torch mode is unset before the session starts', () => {
  render(<QrCamera {...props} />);
  expect(getCameraProps().torchMode).toBeUndefined();
});

test('the torch mode is unset on a device without a torch', () => {
  useCameraDevice.mockReturnValue({hasTorch: false});
  renderRunningCamera();
  expect(getCameraProps().torchMode).toBeUndefined();
});

test('an inactive view releases the camera and its torch', () => {
  renderRunningCamera();
  screen.rerender(<QrCamera {...props} isActive={false} />);
  expect(getCameraProps()).toMatchObject({
    isActive: false,
    torchMode: undefined,
  });
});

test('a session error is reported', () => {
  const error = new Error('No CameraDevice exists at position "back"!');
  render(<QrCamera {...props} />);
  getCameraProps().onError?.(error);
  expect(props.onError).toHaveBeenCalledWith(error);
});

test('a superseded torch request is not reported', () => {
  renderRunningCamera();
  getCameraProps().onError?.(
    new Error('androidx.camera.core.CameraControl$OperationCanceledException'),
  );
  expect(props.onError).not.toHaveBeenCalled();
});

describeOnPlatform('ios', () => {
  const getOutputOptions = () => jest.mocked(useObjectOutput).mock.lastCall![0];

  test('only scanned objects with a value are reported', () => {
    renderRunningCamera();
    const objects = [
      {type: 'face'},
      {type: 'qr', value: undefined},
      {type: 'qr', value: 'K7M4TX'},
    ];
    getOutputOptions().onObjectsScanned?.(
      objects as unknown as ScannedObject[],
    );
    expect(props.onCodeRead.mock.calls).toEqual([['K7M4TX']]);
  });

  test('the object types keep their identity between renders', () => {
    renderRunningCamera();
    const {types} = getOutputOptions();
    screen.rerender(<QrCamera {...props} />);
    expect(getOutputOptions().types).toBe(types);
  });
});

describeOnPlatform('android', () => {
  // A static import would throw in the iOS project.
  const {useBarcodeScannerOutput} = jest.requireMock<typeof BarcodeScanner>(
    'react-native-vision-camera-barcode-scanner',
  );
  const getOutputOptions = () =>
    jest.mocked(useBarcodeScannerOutput).mock.lastCall![0];

  test('only barcodes with a value are reported', () => {
    renderRunningCamera();
    const barcodes = [{rawValue: undefined}, {rawValue: 'K7M4TX'}];
    getOutputOptions().onBarcodeScanned(barcodes as BarcodeScanner.Barcode[]);
    expect(props.onCodeRead.mock.calls).toEqual([['K7M4TX']]);
  });

  test('the barcode formats keep their identity between renders', () => {
    renderRunningCamera();
    const {barcodeFormats} = getOutputOptions();
    screen.rerender(<QrCamera {...props} />);
    expect(getOutputOptions().barcodeFormats).toBe(barcodeFormats);
  });
});
