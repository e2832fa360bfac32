import {useState, type FC} from 'react';
import {TabHeader} from '../../components/Header';
import {Screen, ScrollBody} from '../../components/Screen';
import {ThemeProvider} from '../../components/theme';
import {useCameraAccess} from '../../hooks/useCameraAccess';
import {CameraExplainer, CameraFailure} from '../shared/CameraExplainer';
import {BoothCapture} from './BoothCapture';

export const BoothScreen: FC = () => {
  const access = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (access === 'denied' || hasCameraFailed) {
    return (
      <Screen>
        <TabHeader caption="Take the night home" title="Booth" />
        <ScrollBody>
          {access === 'denied' ? (
            <CameraExplainer
              message="The booth needs camera access to take your picture. Photos stay on your phone unless you share or post them."
              lastStep="Come back and strike a pose"
            />
          ) : (
            <CameraFailure onRetry={() => setHasCameraFailed(false)} />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <ThemeProvider scheme="dark">
      <Screen>
        {access === 'granted' && (
          <BoothCapture onCameraError={() => setHasCameraFailed(true)} />
        )}
      </Screen>
    </ThemeProvider>
  );
};
