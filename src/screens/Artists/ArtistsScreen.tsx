import {useCallback, useState, type FC} from 'react';
import type {Artist} from '../../../domain/catalogue/types';
import {StackHeader} from '../../components/Header';
import {MicVocal} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/TextField';
import {useArtistSearch} from '../../hooks/useArtistSearch';
import {useAppNavigation} from '../../navigation/routes';
import {ArtistRow} from '../shared/ArtistRow';
import {OfflineBanner} from '../shared/OfflineBanner';
import {PagedList} from '../shared/PagedList';

export const ArtistsScreen: FC = () => {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const openArtist = useCallback(
    ({id}: Artist) => navigation.navigate('ArtistProfile', {artistId: id}),
    [navigation],
  );

  return (
    <Screen>
      <StackHeader title="Artists" />
      <PagedList
        list={useArtistSearch(query)}
        header={
          <>
            <SearchField
              label="Search artists"
              value={query}
              onChangeText={setQuery}
            />
            <OfflineBanner />
          </>
        }
        emptyState={{
          icon: MicVocal,
          title: query ? 'No artist found' : 'No artists yet',
          message: query
            ? 'Check the spelling, or try a genre.'
            : 'Artists appear here once they’re booked.',
        }}
        renderItem={artist => (
          <ArtistRow artist={artist} onPress={openArtist} />
        )}
      />
    </Screen>
  );
};
