import {
  createContext,
  useContext,
  type FC,
  type PropsWithChildren,
} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from '../constants/theme';

const ColorsContext = createContext(LIGHT_COLORS);

/** Follows the phone's theme unless `scheme` fixes one. */
export const ThemeProvider: FC<
  PropsWithChildren<{scheme?: 'light' | 'dark'}>
> = ({scheme, children}) => {
  const systemScheme = useColorScheme();
  const colors =
    (scheme ?? systemScheme) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
};

export const useColors = (): Colors => useContext(ColorsContext);

export const useIsDark = (): boolean => useColors() === DARK_COLORS;

/** Builds a style sheet once per theme, and returns the hook that selects it. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  defineStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
};
