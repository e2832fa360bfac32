// Hand-offs to other apps, each with its failure message.
import {Linking} from 'react-native';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';

export const openExternalUrl = (url: string): void => {
  Linking.openURL(url).catch(() =>
    showToast(
      'Couldn’t open the link',
      'No app on this phone can open it.',
      'error',
    ),
  );
};

export const useOpenSettings = (): (() => void) => {
  const {permissions} = useRuntime();
  return () =>
    permissions
      .openSettings()
      .catch(() =>
        showToast(
          'Couldn’t open Settings',
          'Open it from your home screen.',
          'error',
        ),
      );
};

export const showShareError = (): void =>
  showToast('Couldn’t share', 'Try again.', 'error');
