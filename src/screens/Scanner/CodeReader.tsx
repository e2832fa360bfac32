import {useState, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ScanResult} from '../../../domain/rewards/types';
import {Button} from '../../components/Button';
import {CircleAlert, Flashlight, Keyboard} from '../../components/icons';
import {layoutStyles, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/Screen';
import {useRuntime} from '../../context/RuntimeContext';
import {useCameraAccess} from '../../hooks/useCameraAccess';
import {useIsOnline} from '../../hooks/useConnection';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {CameraExplainer, CameraFailure} from '../shared/CameraExplainer';
import {OfflineNotice} from '../shared/OfflineBanner';
import {ScanFrame} from './ScanFrame';
import {ScannerLayout} from './ScannerLayout';
import {TypedCodeForm} from './TypedCodeForm';
import {useCodeLookup} from './useCodeLookup';

interface CodeReaderProps {
  title: string;
  hint: string;
  /** Hides the controls and ignores codes. The camera stays on for the next guest. */
  isPaused: boolean;
  onScan(scan: ScanResult): void;
}

/** Reads a member's code from the camera or the keyboard. Children sit above its buttons. */
export const CodeReader: FC<PropsWithChildren<CodeReaderProps>> = ({
  title,
  hint,
  isPaused,
  onScan,
  children,
}) => {
  const {QrCamera} = useRuntime().cameras;
  const access = useCameraAccess();
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const lookup = useCodeLookup(scan => {
    setIsTyping(false);
    onScan(scan);
  });
  const {message: failureMessage, retryToken} = lookup.failure ?? {};

  const handleCode = (value: string) => {
    if (isOnline && !isPaused && !isTyping) {
      lookup.handleCameraCode(value);
    }
  };

  const renderViewfinder = () => {
    if (access !== 'denied' && !hasCameraFailed) {
      return (
        !isTyping &&
        isOnline && (
          <ScanFrame
            hint={lookup.isPending ? 'Checking the code…' : hint}
            isBusy={lookup.isPending}
          />
        )
      );
    }
    return (
      <ScrollBody>
        {access === 'denied' ? (
          <CameraExplainer
            message="The scanner needs the camera to read QR codes. You can still type a code."
            lastStep="Come back and scan"
          />
        ) : (
          <CameraFailure onRetry={() => setHasCameraFailed(false)} />
        )}
      </ScrollBody>
    );
  };

  const cameraControls = (
    <>
      <OfflineNotice message="Scanning needs a connection." />
      {failureMessage && isOnline ? (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={failureMessage}
          action={
            retryToken
              ? {label: 'Retry', onPress: () => lookup.lookUpToken(retryToken)}
              : undefined
          }
        />
      ) : null}
      {children}
      <Row gap={10} align="stretch">
        <Button
          fill
          size="large"
          role="switch"
          aria-checked={isTorchOn}
          tone={isTorchOn ? 'gold' : 'neutral'}
          icon={Flashlight}
          label="Torch"
          disabled={!hasTorch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <Button
          fill
          size="large"
          icon={Keyboard}
          label="Type code"
          disabled={!isOnline || lookup.isPending}
          onPress={() => setIsTyping(true)}
        />
      </Row>
    </>
  );

  return (
    <View style={layoutStyles.fill}>
      {access === 'granted' && !hasCameraFailed && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <QrCamera
            isActive={isActive}
            isTorchOn={isTorchOn && !isPaused}
            onCodeRead={handleCode}
            onTorchAvailabilityChange={setHasTorch}
            onError={() => setHasCameraFailed(true)}
          />
        </View>
      )}
      {!isPaused && (
        <ScannerLayout
          title={title}
          controls={
            isTyping ? (
              <TypedCodeForm
                onSubmit={lookup.lookUpShortCode}
                onCancel={() => setIsTyping(false)}
              />
            ) : (
              cameraControls
            )
          }>
          {renderViewfinder()}
        </ScannerLayout>
      )}
    </View>
  );
};
