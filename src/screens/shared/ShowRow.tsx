import {memo, type FC} from 'react';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {joinDetails} from '../../../domain/text';
import {formatClockTime} from '../../../domain/time/clockTime';
import {formatNight} from '../../../domain/time/nights';
import {Chip} from '../../components/Chip';
import {Ban} from '../../components/icons';
import {Row, useBreakpoints} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {useVenue} from '../../hooks/useCatalogue';
import {useTonight} from '../../hooks/useVenueTime';
import {Thumbnail, useEventArtwork} from './Artwork';

/** Renders nothing for a show that is on and has tickets. */
export const ShowStatusChip: FC<{event: VenueEvent}> = ({event}) =>
  (event.status === 'cancelled' || event.soldOut) && (
    <Chip
      tone="danger"
      icon={Ban}
      label={event.status === 'cancelled' ? 'Cancelled' : 'Sold out'}
    />
  );

interface ShowRowProps {
  event: VenueEvent;
  isSelected?: boolean;
  onPress(eventId: string): void;
}

export const ShowRow = memo<ShowRowProps>(({event, isSelected, onPress}) => {
  const doors = formatClockTime(event.doors, useVenue().uses24Hours);
  return (
    <ListRow
      overline={formatNight(event.night, useTonight())}
      title={event.title}
      subtitle={
        event.status === 'scheduled'
          ? joinDetails([`Doors ${doors}`, event.coverText])
          : undefined
      }
      leading={
        <Thumbnail
          {...useEventArtwork(event)}
          size={useBreakpoints().isNarrow ? 52 : 66}
        />
      }
      isSelected={isSelected}
      onPress={() => onPress(event.id)}>
      <Row>
        <ShowStatusChip event={event} />
      </Row>
    </ListRow>
  );
});
