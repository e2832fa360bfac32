import {useState, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {Gradient} from '../../components/Gradient';
import {Backdrop, Column} from '../../components/layout';
import {getPosterPalette} from '../../components/poster/designPoster';
import {Poster} from '../../components/poster/Poster';
import {RADII} from '../../constants/theme';
import {useRuntime} from '../../context/RuntimeContext';
import {useCatalogue} from '../../hooks/useCatalogue';

/** Keeps white text above a contrast of 5.7, even over a white photo. */
const SCRIM_OPACITY = 0.74;

export interface ArtworkSource {
  /** Seeds the poster that shows while `imageUrl` is missing, loading or broken. */
  name: string;
  imageUrl?: string | null;
}

export const useEventArtwork = (event: VenueEvent): ArtworkSource => {
  const headlinerId = event.slots.at(-1)?.artistId ?? '';
  const headlinerImageUrl = useCatalogue(
    catalogue => catalogue.artistsById[headlinerId]?.imageUrl,
  );
  return {name: event.title, imageUrl: event.imageUrl ?? headlinerImageUrl};
};

const Artwork: FC<ArtworkSource> = ({name, imageUrl}) => {
  const {RemoteImage} = useRuntime();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <Backdrop>
      <Poster name={name} />
      {imageUrl && imageUrl !== failedUrl ? (
        <RemoteImage
          uri={imageUrl}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(imageUrl)}
        />
      ) : null}
    </Backdrop>
  );
};

export const Thumbnail: FC<ArtworkSource & {size?: number}> = ({
  size = 52,
  name,
  imageUrl,
}) => (
  <View style={[styles.thumbnail, {width: size, height: size}]}>
    <Artwork name={name} imageUrl={imageUrl} />
  </View>
);

interface ArtworkPanelProps extends ArtworkSource {
  style: StyleProp<ViewStyle>;
  captionStyle: StyleProp<ViewStyle>;
}

/** Artwork with its children on a scrim along the bottom. */
export const ArtworkPanel: FC<PropsWithChildren<ArtworkPanelProps>> = ({
  name,
  imageUrl,
  style,
  captionStyle,
  children,
}) => {
  const {ground} = getPosterPalette(name);
  return (
    <View style={[styles.panel, {backgroundColor: ground}, style]}>
      <Artwork name={name} imageUrl={imageUrl} />
      <View style={styles.fade}>
        <Gradient colors={[ground, ground]} opacities={[0, SCRIM_OPACITY]} />
      </View>
      <View>
        <Gradient colors={[ground, ground]} opacities={[SCRIM_OPACITY, 0.94]} />
        <Column gap={4} style={[styles.caption, captionStyle]}>
          {children}
        </Column>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: {overflow: 'hidden', borderRadius: RADII.thumbnail},
  panel: {justifyContent: 'flex-end', overflow: 'hidden'},
  fade: {height: 44},
  caption: {paddingBottom: 16},
});
