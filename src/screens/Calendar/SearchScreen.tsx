import {useState, type FC} from 'react';
import type {Artist, VenueEvent} from '../../../domain/catalogue/types';
import {StackHeader} from '../../components/Header';
import {Search} from '../../components/icons';
import {Column} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SectionHeading} from '../../components/SectionHeading';
import {SearchField} from '../../components/TextField';
import {useArtistSearch} from '../../hooks/useArtistSearch';
import {useIsOnline} from '../../hooks/useConnection';
import {
  usePastEventSearch,
  useUpcomingEventSearch,
} from '../../hooks/useEventSearch';
import {useAppNavigation} from '../../navigation/routes';
import {ArtistRow} from '../shared/ArtistRow';
import {OfflineBanner} from '../shared/OfflineBanner';
import {PagedList} from '../shared/PagedList';
import {ShowRow} from '../shared/ShowRow';
import {ArtistDirectoryLink} from './CalendarLinks';

const toResults = (
  sectionTitle: string,
  documents: Array<Artist | VenueEvent>,
) =>
  documents.map((document, index) => ({
    id: `${sectionTitle}/${document.id}`,
    heading: index === 0 ? sectionTitle : null,
    document,
  }));

export const SearchScreen: FC = () => {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const artists = useArtistSearch(query, hasQuery);
  const upcomingEvents = useUpcomingEventSearch(query);
  const pastEvents = usePastEventSearch(query, hasQuery);
  // Offline, the cached matches are the complete result.
  const lastSection = useIsOnline() && hasQuery ? pastEvents : upcomingEvents;
  const results = [
    ...toResults('Artists', artists.items),
    ...toResults('Upcoming shows', upcomingEvents.items),
    ...toResults('Earlier shows', pastEvents.items),
  ];

  return (
    <Screen>
      <StackHeader title="Search" />
      <PagedList
        list={{...lastSection, items: hasQuery ? results : []}}
        header={
          <>
            <SearchField
              autoFocus
              label="Search shows and artists"
              value={query}
              onChangeText={setQuery}
            />
            <OfflineBanner />
          </>
        }
        footer={<ArtistDirectoryLink />}
        emptyState={{
          icon: Search,
          title: hasQuery ? 'Nothing found' : 'Find your night',
          message: hasQuery
            ? 'Check the spelling, or try fewer words.'
            : 'Search by show, artist or genre.',
        }}
        renderItem={({heading, document}) => (
          <Column gap={10}>
            {heading !== null && <SectionHeading title={heading} />}
            {'night' in document ? (
              <ShowRow
                event={document}
                onPress={eventId =>
                  navigation.navigate('EventDetail', {eventId})
                }
              />
            ) : (
              <ArtistRow
                artist={document}
                onPress={({id}) =>
                  navigation.navigate('ArtistProfile', {artistId: id})
                }
              />
            )}
          </Column>
        )}
      />
    </Screen>
  );
};
