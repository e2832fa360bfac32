import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {QrCameraProps} from '../../services/Camera';

// A new array would reconfigure the camera session on each render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** The barcode package is linked only on Android; on iOS its import throws. */
export const useQrOutput = ({
  onCodeRead,
  onError,
}: Pick<QrCameraProps, 'onCodeRead' | 'onError'>): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      for (const {rawValue} of barcodes) {
        if (rawValue) {
          onCodeRead(rawValue);
        }
      }
    },
    onError,
  });
