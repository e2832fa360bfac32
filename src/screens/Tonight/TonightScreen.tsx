import {Fragment, type FC} from 'react';
import {findNextEvent} from '../../../domain/catalogue/events';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {joinDetails} from '../../../domain/text';
import {formatDate, shiftDate} from '../../../domain/time/dates';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Header';
import {MoonStar} from '../../components/icons';
import {useBreakpoints} from '../../components/layout';
import {LoadState} from '../../components/LoadState';
import {Screen, ScrollBody} from '../../components/Screen';
import {SectionHeading} from '../../components/SectionHeading';
import {useCatalogue, useVenue} from '../../hooks/useCatalogue';
import {useCachedList} from '../../hooks/useContent';
import {useTonight} from '../../hooks/useVenueTime';
import {useAppNavigation} from '../../navigation/routes';
import {MenuLink} from '../shared/MenuLink';
import {OfflineBanner} from '../shared/OfflineBanner';
import {SetTimeline} from './SetTimeline';
import {ShowPoster} from './ShowPoster';
import {TonightActions} from './TonightActions';

const NoShowsTonight: FC<{nextEvent?: VenueEvent; tonight: string}> = ({
  nextEvent,
  tonight,
}) => {
  const navigation = useAppNavigation();
  if (!nextEvent) {
    return (
      <EmptyState
        icon={MoonStar}
        title="No shows tonight"
        message="The stage is resting. New shows appear here once they’re booked."
      />
    );
  }
  const returnDate =
    nextEvent.night === shiftDate(tonight, 1)
      ? 'tomorrow'
      : `on ${formatDate(nextEvent.night, 'long')}`;
  return (
    <>
      <EmptyState
        icon={MoonStar}
        title="No shows tonight"
        message={`The stage is resting. We’re back ${returnDate}.`}
      />
      <SectionHeading
        title="Next show"
        action={{
          label: 'All shows',
          onPress: () => navigation.navigate('Tabs', {screen: 'Calendar'}),
        }}
      />
      <ShowPoster event={nextEvent} />
    </>
  );
};

export const TonightScreen: FC = () => {
  const tonight = useTonight();
  const venue = useVenue();
  const {
    items: events,
    status,
    retry,
  } = useCachedList(useCatalogue(catalogue => catalogue.events));
  const tonightEvents = events.filter(event => event.night === tonight);
  const {isNarrow} = useBreakpoints();

  return (
    <Screen>
      <TabHeader
        title="Tonight"
        caption={joinDetails([
          !isNarrow && venue.name,
          formatDate(tonight, 'short'),
        ])}>
        <TonightActions />
      </TabHeader>
      <ScrollBody>
        <OfflineBanner />
        {status !== 'loaded' && <LoadState status={status} onRetry={retry} />}
        {status === 'loaded' && tonightEvents.length === 0 && (
          <NoShowsTonight
            nextEvent={findNextEvent(events, tonight)}
            tonight={tonight}
          />
        )}
        {tonightEvents.map(event => (
          <Fragment key={event.id}>
            <ShowPoster event={event} />
            {event.slots.length > 0 && <SetTimeline event={event} />}
          </Fragment>
        ))}
        <MenuLink />
      </ScrollBody>
    </Screen>
  );
};
