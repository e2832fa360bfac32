import {useImperativeHandle, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {BoothCameraProps} from '../../services/Camera';
import {composeBoothPhoto} from './composeBoothPhoto';

export const BoothCamera = ({
  ref,
  isActive,
  facing,
  onError,
}: BoothCameraProps): ReactElement => {
  const photoOutput = usePhotoOutput({
    // The smallest preset that covers BOOTH_PHOTO_SIZE in both orientations.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: async overlayUri => {
        const photo = await photoOutput.capturePhoto({}, {});
        try {
          return await composeBoothPhoto(photo, overlayUri);
        } finally {
          photo.dispose();
        }
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={isActive}
      outputs={[photoOutput]}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView ignores the parent's rounded clipping.
      implementationMode="compatible"
      onError={onError}
    />
  );
};
