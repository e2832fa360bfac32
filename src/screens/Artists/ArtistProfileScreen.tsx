import {useEffect, type FC} from 'react';
import type {Album, Artist} from '../../../domain/catalogue/types';
import {Button} from '../../components/Button';
import {Check, ExternalLink, Heart} from '../../components/icons';
import {Column, useBreakpoints} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {Text} from '../../components/Text';
import {showErrorToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useIsMember, useProfileValue} from '../../hooks/useAccount';
import {useContent} from '../../hooks/useContent';
import {useProfileList} from '../../hooks/useProfileList';
import {useAppNavigation, type StackScreen} from '../../navigation/routes';
import {Thumbnail} from '../shared/Artwork';
import {HeroPage} from '../shared/HeroPage';
import {MissingDocument} from '../shared/MissingDocument';
import {PushPrompt} from '../shared/PushPrompt';
import {openExternalUrl} from '../shared/systemActions';
import {EarlierDates, UpcomingDates} from './ArtistDates';

const AlbumRow: FC<Album> = ({title, year, artworkUrl, storeUrl}) => (
  <ListRow
    variant="flat"
    title={title}
    subtitle={year?.toString()}
    leading={
      <Thumbnail
        name={title}
        imageUrl={artworkUrl}
        size={useBreakpoints().isNarrow ? 56 : 76}
      />
    }
    trailing={
      storeUrl && (
        <Button
          size="small"
          tone="soft"
          icon={ExternalLink}
          label="Store"
          aria-label={`Store page for ${title}`}
          onPress={() => openExternalUrl(storeUrl)}
        />
      )
    }
  />
);

const ArtistProfile: FC<{artist: Artist}> = ({artist}) => {
  const navigation = useAppNavigation();
  const {catalogue} = useRuntime();
  const isMember = useIsMember();
  const isFollowing = useProfileValue(
    profile => profile?.follows.includes(artist.id) ?? false,
  );
  const follows = useProfileList('follows');

  useEffect(() => catalogue.rememberArtist(artist), [catalogue, artist]);

  const toggleFollow = () =>
    follows.mutate(
      {id: artist.id, isIncluded: !isFollowing},
      {onError: error => showErrorToast('Couldn’t save that', error)},
    );

  return (
    <HeroPage
      name={artist.name}
      imageUrl={artist.imageUrl}
      genres={artist.genres}
      onBack={navigation.goBack}
      heroAction={
        <Button
          size="small"
          tone={isFollowing ? 'white' : 'primary'}
          icon={isFollowing ? Check : Heart}
          label={isFollowing ? 'Following' : 'Follow'}
          isLoading={follows.isPending}
          onPress={
            isMember
              ? toggleFollow
              : () => navigation.navigate('SignIn', {purpose: 'follow'})
          }
        />
      }>
      {isFollowing && <PushPrompt title="Hear when they’re booked?" />}
      {artist.bio !== '' && <Text>{artist.bio}</Text>}
      <UpcomingDates artistId={artist.id} />
      <Column gap={2}>
        <SectionHeading title="Albums" />
        {artist.albums.length === 0 && (
          <Text color="muted">No albums listed.</Text>
        )}
        {artist.albums.map((album, index) => (
          <AlbumRow key={index} {...album} />
        ))}
      </Column>
      <EarlierDates artistId={artist.id} />
    </HeroPage>
  );
};

export const ArtistProfileScreen: StackScreen<'ArtistProfile'> = ({
  route,
  navigation,
}) => {
  const {document: artist, ...loadState} = useContent(
    'artists',
    route.params.artistId,
  );
  return artist ? (
    <ArtistProfile artist={artist} />
  ) : (
    <MissingDocument {...loadState} noun="Artist" onBack={navigation.goBack} />
  );
};
