import {memo, type FC} from 'react';
import type {Artist, EventSlot} from '../../../domain/catalogue/types';
import {joinDetails} from '../../../domain/text';
import {useBreakpoints} from '../../components/layout';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useAppNavigation} from '../../navigation/routes';
import {Thumbnail} from './Artwork';

interface ArtistRowProps extends Pick<ListRowProps, 'isSelected' | 'variant'> {
  artist: Artist;
  onPress(artist: Artist): void;
}

export const ArtistRow = memo<ArtistRowProps>(
  ({artist, onPress, ...rowProps}) => (
    <ListRow
      {...rowProps}
      title={artist.name}
      subtitle={joinDetails(artist.genres)}
      leading={<Thumbnail name={artist.name} imageUrl={artist.imageUrl} />}
      onPress={() => onPress(artist)}
    />
  ),
);

type SlotRowProps = Pick<ListRowProps, 'trailing' | 'style' | 'children'> & {
  slot: EventSlot;
};

/** One act of a lineup, which opens their profile. */
export const SlotRow: FC<SlotRowProps> = ({slot, ...rowProps}) => {
  const navigation = useAppNavigation();
  const artist = useCatalogue(
    catalogue => catalogue.artistsById[slot.artistId],
  );
  const name = artist?.name ?? slot.artistName;
  return (
    <ListRow
      {...rowProps}
      variant="flat"
      title={name}
      subtitle={joinDetails(artist?.genres ?? [])}
      leading={
        <Thumbnail
          name={name}
          imageUrl={artist?.imageUrl}
          size={useBreakpoints().isNarrow ? 44 : 52}
        />
      }
      onPress={() =>
        navigation.push('ArtistProfile', {artistId: slot.artistId})
      }
    />
  );
};
