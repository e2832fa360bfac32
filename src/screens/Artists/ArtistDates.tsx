import type {FC} from 'react';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {queryPastArtistEvents} from '../../../domain/queries';
import {formatClockTime} from '../../../domain/time/clockTime';
import {formatDate} from '../../../domain/time/dates';
import {Column, Row} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {RADII} from '../../constants/theme';
import {useCatalogue, useVenue} from '../../hooks/useCatalogue';
import {useLiveList} from '../../hooks/useLiveList';
import {useTonight} from '../../hooks/useVenueTime';
import {useAppNavigation} from '../../navigation/routes';
import {ListStatus} from '../shared/PagedList';
import {ShowStatusChip} from '../shared/ShowRow';

const EARLIER_PAGE_SIZE = 5;

const DateRow: FC<{event: VenueEvent; artistId: string}> = ({
  event,
  artistId,
}) => {
  const navigation = useAppNavigation();
  const tonight = useTonight();
  const slot = event.slots.find(candidate => candidate.artistId === artistId);
  const setTime = formatClockTime(
    slot?.time ?? event.starts,
    useVenue().uses24Hours,
  );
  const day =
    event.night === tonight ? 'Tonight' : formatDate(event.night, 'weekday');

  return (
    <ListRow
      variant="flat"
      title={event.title}
      subtitle={
        event.night < tonight
          ? formatDate(event.night, 'shortWithYear')
          : `${day}, on at ${setTime}`
      }
      leading={
        <Column align="center" style={useStyles().date}>
          <Text variant="overline" color="brandText">
            {formatDate(event.night, 'monthAbbreviation')}
          </Text>
          <Text variant="heading" color="brandText">
            {formatDate(event.night, 'dayOfMonth')}
          </Text>
        </Column>
      }
      onPress={() => navigation.push('EventDetail', {eventId: event.id})}>
      <Row>
        <ShowStatusChip event={event} />
      </Row>
    </ListRow>
  );
};

export const UpcomingDates: FC<{artistId: string}> = ({artistId}) => {
  const tonight = useTonight();
  const events = useCatalogue(catalogue => catalogue.events).filter(
    event => event.night >= tonight && event.artistIds.includes(artistId),
  );
  return (
    <Column gap={2}>
      <SectionHeading title="Playing here" />
      {events.length === 0 && <Text color="muted">No upcoming dates yet.</Text>}
      {events.map(event => (
        <DateRow key={event.id} event={event} artistId={artistId} />
      ))}
    </Column>
  );
};

/** Last on the page, so that nothing moves when it loads. */
export const EarlierDates: FC<{artistId: string}> = ({artistId}) => {
  const list = useLiveList(
    queryPastArtistEvents(artistId, useTonight()),
    EARLIER_PAGE_SIZE,
  );
  return (
    list.items.length > 0 && (
      <Column gap={2}>
        <SectionHeading title="Earlier nights" />
        {list.items.map(event => (
          <DateRow key={event.id} event={event} artistId={artistId} />
        ))}
        <ListStatus list={list} />
      </Column>
    )
  );
};

const useStyles = createThemedStyles(colors => ({
  date: {
    minWidth: 48,
    padding: 4,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.tint,
  },
}));
