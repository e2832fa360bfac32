import {useMutation} from '@tanstack/react-query';
import {useRef, useState, type FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column, layoutStyles} from '../../components/layout';
import {SwipeArea} from '../../components/SwipeArea';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {showToast} from '../../components/Toast';
import {useScreenReaderMessage} from '../../components/useScreenReaderMessage';
import {RADII} from '../../constants/theme';
import {useRuntime} from '../../context/RuntimeContext';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useAppNavigation} from '../../navigation/routes';
import type {BoothCameraHandle, CameraFacing} from '../../services/Camera';
import {BoothControls} from './BoothControls';
import {OverlayCarousel, useBoothOverlays} from './OverlayCarousel';
import {PhotoFrame} from './PhotoFrame';
import {useCountdown} from './useCountdown';

export const BoothCapture: FC<{onCameraError(): void}> = ({onCameraError}) => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {BoothCamera} = useRuntime().cameras;
  const isActive = useIsScreenActive();
  const cameraRef = useRef<BoothCameraHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>('front');
  const [timerSeconds, setTimerSeconds] = useState(0);
  const [overlayId, setOverlayId] = useState<string | null>(null);

  const overlays = useBoothOverlays();
  const [plainFrame, firstVenueOverlay] = overlays;
  const overlay =
    overlays.find(({id}) => id === overlayId) ??
    firstVenueOverlay ??
    plainFrame;

  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.capturePhoto(overlay.uri),
    onSuccess: photoUri =>
      photoUri && navigation.navigate('BoothPreview', {photoUri}),
    onError: () => showToast('Couldn’t take the photo', 'Try again.', 'error'),
  });
  const countdown = useCountdown(isActive, capture.mutate);
  useScreenReaderMessage(countdown.secondsLeft?.toString());

  return (
    <Column
      fill
      gap={8}
      style={[styles.container, {paddingTop: useSafeAreaInsets().top + 10}]}>
      <PhotoFrame>
        <SwipeArea
          style={[layoutStyles.fill, layoutStyles.center]}
          onSwipe={offset =>
            setOverlayId(
              (overlays[overlays.indexOf(overlay) + offset] ?? overlay).id,
            )
          }>
          <View
            accessible
            role="img"
            aria-label={`Viewfinder, ${overlay.name} frame`}
            style={StyleSheet.absoluteFill}>
            <BoothCamera
              ref={cameraRef}
              isActive={isActive}
              facing={facing}
              onError={onCameraError}
            />
            {overlay.uri !== null && (
              <Image
                source={{uri: overlay.uri}}
                resizeMode="stretch"
                fadeDuration={0}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
          {countdown.secondsLeft !== null && (
            <View style={[layoutStyles.center, styles.countdown]}>
              <Text variant="figure" color="white">
                {countdown.secondsLeft}
              </Text>
            </View>
          )}
        </SwipeArea>
      </PhotoFrame>
      <OverlayCarousel
        overlays={overlays}
        selected={overlay}
        onSelect={setOverlayId}
      />
      <BoothControls
        timerSeconds={timerSeconds}
        isCountingDown={countdown.secondsLeft !== null}
        isCapturing={capture.isPending}
        onChangeTimer={setTimerSeconds}
        onCapture={() => countdown.start(timerSeconds)}
        onCancelCountdown={countdown.cancel}
        onFlip={() => setFacing(facing === 'front' ? 'back' : 'front')}
      />
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {paddingBottom: 8},
  countdown: {
    width: 104,
    height: 104,
    borderRadius: RADII.round,
    backgroundColor: colors.backdrop,
  },
}));
