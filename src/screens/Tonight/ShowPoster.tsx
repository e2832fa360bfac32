import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {joinDetails} from '../../../domain/text';
import {formatClockTime} from '../../../domain/time/clockTime';
import {formatNight} from '../../../domain/time/nights';
import {Chip} from '../../components/Chip';
import {DoorOpen} from '../../components/icons';
import {Row, useBreakpoints} from '../../components/layout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {RADII} from '../../constants/theme';
import {useVenue} from '../../hooks/useCatalogue';
import {useTonight} from '../../hooks/useVenueTime';
import {useAppNavigation} from '../../navigation/routes';
import {ArtworkPanel, useEventArtwork} from '../shared/Artwork';
import {ShowStatusChip} from '../shared/ShowRow';

export const ShowPoster: FC<{event: VenueEvent}> = ({event}) => {
  const navigation = useAppNavigation();
  const tonight = useTonight();
  const {isShort, isNarrow} = useBreakpoints();
  const doors = formatClockTime(event.doors, useVenue().uses24Hours);
  const details = joinDetails([
    event.night !== tonight && formatNight(event.night, tonight),
    event.genres.slice(0, 2).join(', '),
    event.coverText,
    event.agePolicy,
  ]);

  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}>
      <ArtworkPanel
        {...useEventArtwork(event)}
        style={[styles.poster, isShort && styles.shortPoster]}
        captionStyle={styles.caption}>
        <Text
          variant={isNarrow ? 'title' : 'display'}
          color="white"
          numberOfLines={3}>
          {event.title}
        </Text>
        {details !== '' && (
          <Text variant="small" color="white" numberOfLines={2}>
            {details}
          </Text>
        )}
      </ArtworkPanel>
      <Row wrap gap={6} justify="flex-end" style={styles.badges}>
        <ShowStatusChip event={event} />
        <Chip tone="white" icon={DoorOpen} label={`Doors ${doors}`} />
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  poster: {minHeight: 270, paddingTop: 48, borderRadius: RADII.poster},
  shortPoster: {minHeight: 180},
  caption: {paddingHorizontal: 16},
  badges: {position: 'absolute', top: 14, left: 16, right: 16},
});
