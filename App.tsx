import {useState, type FC} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary, FullScreenMessage} from './src/components/ErrorBoundary';
import {Settings} from './src/components/icons';
import {ThemeProvider} from './src/components/theme';
import {ToastHost} from './src/components/Toast';
import {RuntimeProvider} from './src/context/RuntimeContext';
import {AppNavigator} from './src/navigation/AppNavigator';
import type {Services} from './src/services/Services';

export const App: FC<{services: Services}> = ({services}) => {
  const [hasCrashed, setHasCrashed] = useState(false);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ErrorBoundary onReset={() => setHasCrashed(true)}>
            <RuntimeProvider services={services}>
              <AppNavigator ignoresLaunchLink={hasCrashed} />
            </RuntimeProvider>
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export const UnconfiguredApp: FC = () => (
  <ThemeProvider>
    <FullScreenMessage
      icon={Settings}
      title="This build has no venue"
      message="Fill in apiKey and projectId in firebase.config.json, then build the app again."
    />
  </ThemeProvider>
);
