import type {FC, PropsWithChildren} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {GUTTER, MAX_WIDTHS, RADII} from '../constants/theme';
import {IconButton} from './IconButton';
import {X} from './icons';
import {layoutStyles, Row, useBreakpoints} from './layout';
import {useRiseStyle} from './motion';
import {Text} from './Text';
import {createThemedStyles} from './theme';

export interface SheetProps {
  title: string;
  onClose(): void;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export const Sheet: FC<PropsWithChildren<SheetProps>> = ({
  title,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const riseStyle = useRiseStyle();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      {/* A modal is a separate native window, with its own gesture root and insets. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              styles.backdrop,
              riseStyle.backdrop,
            ]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={layoutStyles.fill}
            />
          </Animated.View>
          <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[
                styles.sheet,
                useBreakpoints().isWide && styles.tabletSheet,
                riseStyle.panel,
              ]}>
              <Row gap={12} style={styles.header}>
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={3}
                  style={layoutStyles.fill}>
                  {title}
                </Text>
                <IconButton
                  tone="neutral"
                  icon={X}
                  label="Close"
                  onPress={onClose}
                />
              </Row>
              <ScrollView keyboardShouldPersistTaps="handled">
                <SafeAreaView edges={['bottom']} style={styles.content}>
                  {children}
                </SafeAreaView>
              </ScrollView>
            </Animated.View>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = createThemedStyles(colors => ({
  backdrop: {backgroundColor: colors.backdrop},
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: 64,
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  tabletSheet: {maxWidth: MAX_WIDTHS.sheet},
  header: {padding: GUTTER, paddingBottom: 8},
  content: {gap: 12, padding: GUTTER, paddingTop: 4},
}));
