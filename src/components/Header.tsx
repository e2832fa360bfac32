import {useNavigation} from '@react-navigation/native';
import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TARGET_SIZE, RADII} from '../constants/theme';
import {IconButton} from './IconButton';
import {ChevronLeft, X} from './icons';
import {Backdrop, Column, Row, useBreakpoints} from './layout';
import {Rings} from './Rings';
import {getContentStyle} from './Screen';
import {Text} from './Text';
import {createThemedStyles, useColors} from './theme';

interface TabHeaderProps {
  caption: string;
  title: string;
}

/** The orange header of a tab. Its children are its action buttons. */
export const TabHeader: FC<PropsWithChildren<TabHeaderProps>> = ({
  caption,
  title,
  children,
}) => {
  const styles = useStyles();
  const {headerRing} = useColors();
  const {isNarrow} = useBreakpoints();
  return (
    <View
      style={[
        styles.tabHeader,
        {paddingTop: Math.max(useSafeAreaInsets().top + 6, 16)},
      ]}>
      <Backdrop>
        <Rings
          colors={[headerRing, headerRing, headerRing]}
          outerSize={300}
          innerSize={150}
          style={styles.rings}
        />
      </Backdrop>
      <Row gap={8} style={getContentStyle('content')}>
        <Column fill>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {caption}
          </Text>
          <Text
            role="heading"
            variant={isNarrow ? 'title' : 'display'}
            numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {children}
      </Row>
    </View>
  );
};

interface StackHeaderProps {
  title: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  /** Replaces the default of going back. */
  onBack?(): void;
}

/** The header of an inner screen. Its child is an optional action button. */
export const StackHeader: FC<PropsWithChildren<StackHeaderProps>> = ({
  title,
  isModal,
  onBack,
  children,
}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row
      gap={8}
      style={[
        getContentStyle('content'),
        styles.stackHeader,
        {paddingTop: useSafeAreaInsets().top + 10},
      ]}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      <Column fill>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </Column>
      <View style={styles.action}>{children}</View>
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  tabHeader: {
    paddingBottom: 16,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.poster,
    borderBottomRightRadius: RADII.poster,
    backgroundColor: colors.header,
  },
  rings: {position: 'absolute', right: -108, bottom: -106},
  stackHeader: {paddingBottom: 4},
  action: {minWidth: MIN_TARGET_SIZE},
}));
