import type {FC} from 'react';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {APP_LINK_PREFIX} from '../../../domain/links';
import {formatClockTime} from '../../../domain/time/clockTime';
import {formatDateNear} from '../../../domain/time/dates';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {
  Ban,
  CalendarPlus,
  ChevronRight,
  Share,
  Ticket,
} from '../../components/icons';
import {Column, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {SectionHeading} from '../../components/SectionHeading';
import {Text} from '../../components/Text';
import {useRuntime} from '../../context/RuntimeContext';
import {useVenue} from '../../hooks/useCatalogue';
import {useContent} from '../../hooks/useContent';
import {useTonight} from '../../hooks/useVenueTime';
import type {StackScreen} from '../../navigation/routes';
import {SlotRow} from '../shared/ArtistRow';
import {useEventArtwork} from '../shared/Artwork';
import {HeroPage} from '../shared/HeroPage';
import {MissingDocument} from '../shared/MissingDocument';
import {openExternalUrl, showShareError} from '../shared/systemActions';
import {useCalendarFeedUrl} from './CalendarLinks';
import {EventFacts} from './EventFacts';
import {ReminderSwitch} from './ReminderSwitch';

export const EventDetail: FC<{event: VenueEvent; onBack?(): void}> = ({
  event,
  onBack,
}) => {
  const {shareText} = useRuntime();
  const {name: venueName, uses24Hours} = useVenue();
  const tonight = useTonight();
  const feedUrl = useCalendarFeedUrl();
  const date = formatDateNear(event.night, tonight, 'long');
  const isCancelled = event.status === 'cancelled';
  const isUpcoming = !isCancelled && event.night >= tonight;
  const {ticketUrl} = event;

  const shareEvent = () => {
    const timing = isCancelled
      ? 'cancelled'
      : `doors ${formatClockTime(event.doors, uses24Hours)}`;
    const link = ticketUrl ?? `${APP_LINK_PREFIX}events/${event.id}`;
    shareText(
      `${event.title} at ${venueName}: ${date}, ${timing}.\n${link}`,
    ).catch(showShareError);
  };

  return (
    <HeroPage
      {...useEventArtwork(event)}
      subtitle={date}
      genres={event.genres}
      toolbarAction={
        <IconButton icon={Share} label="Share" onPress={shareEvent} />
      }
      footer={event.night >= tonight && <ReminderSwitch event={event} />}
      onBack={onBack}>
      {isCancelled && (
        <Notice
          tone="danger"
          icon={Ban}
          message="Cancelled. This show won’t go ahead."
        />
      )}
      {isUpcoming && event.soldOut && (
        <Notice tone="danger" icon={Ban} message="Sold out" />
      )}
      <EventFacts event={event} />
      {event.description !== '' && <Text>{event.description}</Text>}

      <Column gap={2}>
        <SectionHeading title="Lineup" />
        {event.slots.length === 0 && (
          <Text color="muted">The lineup hasn’t been announced.</Text>
        )}
        {event.slots.map((slot, index) => (
          <SlotRow
            key={index}
            slot={slot}
            trailing={
              <Row gap={6}>
                <Text variant="label">
                  {formatClockTime(slot.time, uses24Hours)}
                </Text>
                <Icon icon={ChevronRight} size={20} color="muted" />
              </Row>
            }
          />
        ))}
      </Column>

      {isUpcoming && !event.soldOut && ticketUrl ? (
        <Button
          icon={Ticket}
          label="Get tickets"
          onPress={() => openExternalUrl(ticketUrl)}
        />
      ) : null}
      {isUpcoming && (
        <Button
          tone="soft"
          icon={CalendarPlus}
          label="Add to calendar"
          onPress={() => openExternalUrl(`${feedUrl}?event=${event.id}`)}
        />
      )}
    </HeroPage>
  );
};

export const EventDetailScreen: StackScreen<'EventDetail'> = ({
  route,
  navigation,
}) => {
  const {document: event, ...loadState} = useContent(
    'events',
    route.params.eventId,
  );
  return event ? (
    <EventDetail key={event.id} event={event} onBack={navigation.goBack} />
  ) : (
    <MissingDocument {...loadState} noun="Show" onBack={navigation.goBack} />
  );
};
