import {useIsFocused} from '@react-navigation/native';
import {
  useMemo,
  type FC,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
  type ScrollViewProps,
  type StatusBarStyle,
  type ViewStyle,
} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import {GUTTER, MAX_WIDTHS, type ColorName} from '../constants/theme';
import {layoutStyles} from './layout';
import {createThemedStyles, useColors, useIsDark} from './theme';

export type ContentWidth = keyof typeof MAX_WIDTHS;

/** Centres content between the gutters, up to a maximum width. */
export const getContentStyle = (width: ContentWidth): ViewStyle => ({
  width: '100%',
  maxWidth: MAX_WIDTHS[width] + 2 * GUTTER,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
});

/** The content style of a screen's scroll view or list. */
export const useScrollContentStyle = (
  width: ContentWidth,
  gap: number,
): ViewStyle => ({
  ...getContentStyle(width),
  flexGrow: 1,
  gap,
  paddingTop: 16,
  paddingBottom: 16 + useSafeAreaInsets().bottom,
});

/** Tells descendants that an ancestor already clears some of the safe area. */
export const InsetsOverride: FC<PropsWithChildren<Partial<EdgeInsets>>> = ({
  children,
  ...insets
}) => {
  const {top, right, bottom, left} = {...useSafeAreaInsets(), ...insets};
  // A new object would render every consumer again along with the screen.
  const value = useMemo(
    () => ({top, right, bottom, left}),
    [top, right, bottom, left],
  );
  return (
    <SafeAreaInsetsContext.Provider value={value}>
      {children}
    </SafeAreaInsetsContext.Provider>
  );
};

const FocusedStatusBar: FC<{barStyle?: StatusBarStyle}> = ({barStyle}) => {
  const themeStyle = useIsDark() ? 'light-content' : 'dark-content';
  return useIsFocused() && <StatusBar barStyle={barStyle ?? themeStyle} />;
};

interface ScreenProps {
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  background?: ColorName;
  statusBarStyle?: StatusBarStyle;
}

/** Owns the ground colour, the status bar and keyboard avoidance. */
export const Screen: FC<PropsWithChildren<ScreenProps>> = ({
  footer,
  background = 'ground',
  statusBarStyle,
  children,
}) => {
  const styles = useStyles();
  const {left, right, bottom} = useSafeAreaInsets();
  const groundStyle = {
    backgroundColor: useColors()[background],
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layoutStyles.fill, groundStyle]}>
      <FocusedStatusBar barStyle={statusBarStyle} />
      <InsetsOverride bottom={footer ? 0 : bottom}>{children}</InsetsOverride>
      {footer && (
        <View style={[styles.footer, {paddingBottom: Math.max(bottom, 12)}]}>
          <View style={[getContentStyle('form'), styles.footerContent]}>
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  width?: ContentWidth;
  gap?: number;
}

export const ScrollBody: FC<ScrollBodyProps> = ({
  width = 'form',
  gap = 12,
  contentContainerStyle,
  ...scrollProps
}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    {...scrollProps}
    contentContainerStyle={[
      useScrollContentStyle(width, gap),
      contentContainerStyle,
    ]}
  />
);

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  footerContent: {gap: 10},
}));
