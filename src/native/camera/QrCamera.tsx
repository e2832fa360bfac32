import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import type {QrCameraProps} from '../../services/Camera';
import {useQrOutput} from './useQrOutput';

/** CameraX rejects a superseded torch request; the session keeps running. */
const isCancellationError = (error: Error): boolean =>
  error.message.includes('OperationCanceledException');

export const QrCamera = ({
  isActive,
  isTorchOn,
  onCodeRead,
  onTorchAvailabilityChange,
  onError,
}: QrCameraProps): ReactElement => {
  const qrOutput = useQrOutput({onCodeRead, onError});
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const [isSessionRunning, setIsSessionRunning] = useState(false);

  useEffect(() => {
    onTorchAvailabilityChange(hasTorch);
  }, [hasTorch, onTorchAvailabilityChange]);

  const handleError = (error: Error): void => {
    if (!isCancellationError(error)) {
      onError(error);
    }
  };

  // Android rejects even `off` when there is no torch or the camera is closed.
  const canSetTorch = hasTorch && isActive && isSessionRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[qrOutput]}
      orientationSource="interface"
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      onError={handleError}
    />
  );
};
