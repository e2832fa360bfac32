import {useState, type FC, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Chip} from '../../components/Chip';
import {Gradient} from '../../components/Gradient';
import {IconButton} from '../../components/IconButton';
import {ChevronLeft} from '../../components/icons';
import {layoutStyles, Row, useBreakpoints} from '../../components/layout';
import {
  getContentStyle,
  Screen,
  useScrollContentStyle,
} from '../../components/Screen';
import {Text} from '../../components/Text';
import {createThemedStyles, useColors} from '../../components/theme';
import {RADII} from '../../constants/theme';
import {ArtworkPanel, type ArtworkSource} from './Artwork';
import {OfflineBanner} from './OfflineBanner';

const LONG_TITLE_LENGTH = 40;
const TOOLBAR_HEIGHT = 62;

interface HeroPageProps extends ArtworkSource {
  genres: readonly string[];
  subtitle?: string;
  heroAction?: ReactNode;
  toolbarAction?: ReactNode;
  footer?: ReactNode;
  /** Omitted in a split view, which has nothing to go back from. */
  onBack?(): void;
}

const PageBody: FC<PropsWithChildren> = ({children}) => (
  <View style={useScrollContentStyle('form', 12)}>
    <OfflineBanner />
    {children}
  </View>
);

/** A scrolling page under full-width artwork, for a show or an artist. */
export const HeroPage: FC<PropsWithChildren<HeroPageProps>> = ({
  name,
  imageUrl,
  genres,
  subtitle,
  heroAction,
  toolbarAction,
  footer,
  onBack,
  children,
}) => {
  const styles = useStyles();
  const {onBrand} = useColors();
  const {top} = useSafeAreaInsets();
  const heroHeight = useBreakpoints().isShort ? 220 : 280;
  const [isPastHero, setIsPastHero] = useState(false);

  return (
    <Screen
      footer={footer}
      statusBarStyle={onBack && !isPastHero ? 'light-content' : undefined}>
      <View
        style={[
          styles.toolbar,
          isPastHero && styles.solidToolbar,
          {paddingTop: top},
        ]}>
        {!isPastHero && (
          <Gradient colors={[onBrand, onBrand]} opacities={[0.55, 0]} />
        )}
        <Row gap={12} style={[getContentStyle('content'), styles.toolbarRow]}>
          {onBack && (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
          )}
          <Text
            aria-hidden
            variant="heading"
            numberOfLines={1}
            style={layoutStyles.fill}>
            {isPastHero && name}
          </Text>
          {toolbarAction}
        </Row>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setIsPastHero(
            nativeEvent.contentOffset.y > heroHeight - 2 * TOOLBAR_HEIGHT,
          )
        }>
        <ArtworkPanel
          name={name}
          imageUrl={imageUrl}
          style={[
            styles.hero,
            {minHeight: heroHeight + top, paddingTop: top + TOOLBAR_HEIGHT},
          ]}
          captionStyle={getContentStyle('form')}>
          <Text
            role="heading"
            variant={name.length > LONG_TITLE_LENGTH ? 'title' : 'display'}
            color="white">
            {name}
          </Text>
          <Row gap={12} align="flex-end">
            <Row fill wrap gap={6}>
              {subtitle ? (
                <Text variant="strong" color="white" style={styles.subtitle}>
                  {subtitle}
                </Text>
              ) : null}
              {genres.map(genre => (
                <Chip key={genre} tone="glass" label={genre} />
              ))}
            </Row>
            {heroAction}
          </Row>
        </ArtworkPanel>
        <PageBody>{children}</PageBody>
      </ScrollView>
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  toolbar: {position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0},
  solidToolbar: {backgroundColor: colors.ground},
  toolbarRow: {height: TOOLBAR_HEIGHT},
  hero: {
    borderBottomLeftRadius: RADII.poster,
    borderBottomRightRadius: RADII.poster,
  },
  subtitle: {flexGrow: 1, maxWidth: '100%'},
}));
