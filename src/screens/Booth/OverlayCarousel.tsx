import {useEffect, useRef, type ComponentRef, type FC} from 'react';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import {getOverlayStatus} from '../../../domain/booth/overlays';
import {useBreakpoints} from '../../components/layout';
import {SamplePortrait} from '../../components/SamplePortrait';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import {RADII} from '../../constants/theme';
import {useRuntime} from '../../context/RuntimeContext';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useTonight} from '../../hooks/useVenueTime';
import {getOverlayFileName} from '../../sync/overlayFiles';

const ITEM_WIDTH = 76;

interface BoothOverlay {
  id: string;
  name: string;
  /** A local file, or null for the plain frame. */
  uri: string | null;
}

const PLAIN_FRAME: BoothOverlay = {id: '', name: 'Plain', uri: null};

/** The plain frame, then each overlay that is live tonight and on disk. */
export const useBoothOverlays = (): [BoothOverlay, ...BoothOverlay[]] => {
  const tonight = useTonight();
  const urisByName = useStore(useRuntime().overlayFiles);
  const venueOverlays = useCatalogue(catalogue => catalogue.overlays).flatMap(
    overlay => {
      const uri = urisByName[getOverlayFileName(overlay)];
      return uri && getOverlayStatus(overlay, tonight) === 'live'
        ? {id: overlay.id, name: overlay.name, uri}
        : [];
    },
  );
  return [PLAIN_FRAME, ...venueOverlays];
};

interface OverlayCarouselProps {
  overlays: BoothOverlay[];
  selected: BoothOverlay;
  onSelect(overlayId: string): void;
}

export const OverlayCarousel: FC<OverlayCarouselProps> = ({
  overlays,
  selected,
  onSelect,
}) => {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const {isShort} = useBreakpoints();
  const centeredOffset =
    (overlays.indexOf(selected) + 0.5) * ITEM_WIDTH -
    useWindowDimensions().width / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({x: Math.max(0, centeredOffset)});
  }, [centeredOffset]);

  return (
    <View role="radiogroup" aria-label="Overlay">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        {overlays.map(({id, name, uri}) => {
          const isSelected = id === selected.id;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={styles.item}>
              <View
                style={[styles.outline, isSelected && styles.selectedOutline]}>
                <View
                  style={[styles.thumbnail, isShort && styles.smallThumbnail]}>
                  <SamplePortrait />
                  {uri !== null && (
                    <Image
                      source={{uri}}
                      resizeMethod="resize"
                      style={StyleSheet.absoluteFill}
                    />
                  )}
                </View>
              </View>
              <Text
                variant="chip"
                color={isSelected ? 'brandText' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: {flexGrow: 1, justifyContent: 'center'},
  item: {width: ITEM_WIDTH, alignItems: 'center', gap: 2},
  outline: {
    padding: 3,
    borderRadius: RADII.thumbnail,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedOutline: {borderColor: colors.brand},
  thumbnail: {
    width: 51,
    height: 68,
    overflow: 'hidden',
    borderRadius: RADII.chip,
  },
  smallThumbnail: {width: 36, height: 48},
}));
