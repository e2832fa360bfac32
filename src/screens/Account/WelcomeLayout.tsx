import type {FC, PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {X} from '../../components/icons';
import {Column, useBreakpoints} from '../../components/layout';
import {Logo} from '../../components/Logo';
import {PALETTES} from '../../components/poster/palettes';
import {PosterCanvas} from '../../components/poster/Poster';
import {drawSundown} from '../../components/poster/radialMotifs';
import {Screen, useScrollContentStyle} from '../../components/Screen';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {GUTTER, RADII} from '../../constants/theme';

const SUN_LAYERS = drawSundown((min, max) => (min + max) / 2);
const ABOVE_HORIZON = {
  viewBox: '0 0 400 232',
  preserveAspectRatio: 'xMidYMax slice',
};

interface WelcomeLayoutProps {
  title: string;
  message: string;
  /** Omitted on the Me tab, which has nothing to close. */
  onClose?(): void;
}

export const WelcomeLayout: FC<PropsWithChildren<WelcomeLayoutProps>> = ({
  title,
  message,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const {isShort} = useBreakpoints();
  return (
    <Screen statusBarStyle="light-content">
      <View style={[styles.statusBar, {height: useSafeAreaInsets().top}]} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.art, isShort && styles.shortArt]}>
          <PosterCanvas
            palette={PALETTES.ember}
            layers={SUN_LAYERS}
            crop={ABOVE_HORIZON}
          />
          {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
        </View>
        <View style={styles.panel}>
          <View style={useScrollContentStyle('sheet', 14)}>
            <View style={styles.logo}>
              <Logo size={68} />
            </View>
            <Column gap={2}>
              <Text role="heading" variant="display" align="center">
                {title}
              </Text>
              <Text color="muted" align="center">
                {message}
              </Text>
            </Column>
            {children}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  statusBar: {backgroundColor: PALETTES.ember.ground},
  art: {height: 200, paddingTop: 10, paddingLeft: GUTTER},
  shortArt: {height: 100},
  panel: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.ground,
  },
  logo: {
    alignSelf: 'center',
    marginTop: -54,
    marginBottom: -10,
    padding: 4,
    borderRadius: 20,
    backgroundColor: colors.ground,
  },
}));
