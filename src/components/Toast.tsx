import type {FC} from 'react';
import {AccessibilityInfo, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {getErrorMessage} from '../../domain/errorMessages';
import {RADII, SHADOWS} from '../constants/theme';
import {Card} from './Card';
import {Column} from './layout';
import {getContentStyle} from './Screen';
import {Text} from './Text';
import {createThemedStyles} from './theme';

/** Clears the tab bar, and a screen's pinned footer. */
const BOTTOM_OFFSET = 92;

const ToastCard: FC<ToastConfigParams<unknown>> = ({
  type,
  text1,
  text2,
  isVisible,
}) => {
  const styles = useStyles();
  return (
    <View aria-hidden={!isVisible} style={getContentStyle('sheet')}>
      <Card role="status" style={styles.card}>
        <View style={[styles.accent, type === 'error' && styles.errorAccent]} />
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {text1}
          </Text>
          {text2 ? (
            <Text variant="small" color="muted" numberOfLines={4}>
              {text2}
            </Text>
          ) : null}
        </Column>
      </Card>
    </View>
  );
};

const renderToast: ToastConfig[string] = params => <ToastCard {...params} />;
const RENDERERS: ToastConfig = {success: renderToast, error: renderToast};

export const ToastHost: FC = () => (
  <Toast
    config={RENDERERS}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
  />
);

export const showToast = (
  title: string,
  message = '',
  type: 'success' | 'error' = 'success',
): void => {
  // The library lifts a toast above the keyboard on iOS only.
  Keyboard.dismiss();
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: type === 'error' ? 5000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
};

export const showErrorToast = (title: string, error: unknown): void =>
  showToast(title, getErrorMessage(error), 'error');

const useStyles = createThemedStyles(colors => ({
  card: {flexDirection: 'row', gap: 14, boxShadow: SHADOWS.floating},
  accent: {width: 6, borderRadius: RADII.round, backgroundColor: colors.brand},
  errorAccent: {backgroundColor: colors.danger},
}));
