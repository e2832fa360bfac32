import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {QrCameraProps} from '../../services/Camera';

// A new array would reconfigure the camera session on each render.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Reads QR codes on iOS. Android resolves `useQrOutput.android.ts` instead. */
export const useQrOutput = ({
  onCodeRead,
}: Pick<QrCameraProps, 'onCodeRead' | 'onError'>): CameraOutput =>
  useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => {
      for (const {value} of objects.filter(isScannedCode)) {
        if (value) {
          onCodeRead(value);
        }
      }
    },
  });
