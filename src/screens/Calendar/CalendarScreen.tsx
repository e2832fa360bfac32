import {memo, useCallback, useMemo, useState, type FC} from 'react';
import {formatCount} from '../../../domain/text';
import {formatDate, getMonthOf, shiftMonth} from '../../../domain/time/dates';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {TabHeader} from '../../components/Header';
import {CalendarDays, Ticket} from '../../components/icons';
import {useBreakpoints} from '../../components/layout';
import {MonthGrid, type DateMark} from '../../components/MonthGrid';
import {InsetsOverride, Screen} from '../../components/Screen';
import {SectionHeading} from '../../components/SectionHeading';
import {SplitView} from '../../components/SplitView';
import {Stepper} from '../../components/Stepper';
import {useVenue} from '../../hooks/useCatalogue';
import {useTonight} from '../../hooks/useVenueTime';
import {useAppNavigation} from '../../navigation/routes';
import {OfflineBanner} from '../shared/OfflineBanner';
import {PagedList} from '../shared/PagedList';
import {ShowRow} from '../shared/ShowRow';
import {CalendarFilterBar, useCalendarFilter} from './CalendarFilter';
import {CalendarLinks} from './CalendarLinks';
import {EventDetail} from './EventDetailScreen';
import {useMonthEvents} from './useMonthEvents';

const MonthHeader = memo<{month: string; onStep(offset: number): void}>(
  ({month, onStep}) => (
    <TabHeader caption="Calendar" title={formatDate(month, 'monthAndYear')}>
      <Stepper unit="month" onStep={onStep} />
    </TabHeader>
  ),
);

export const CalendarScreen: FC = () => {
  const navigation = useAppNavigation();
  const {isSplit} = useBreakpoints();
  const tonight = useTonight();
  const {firstWeekday} = useVenue();
  // A null selection follows tonight as it rolls over.
  const [selection, setSelection] = useState<{
    month: string;
    night?: string;
  } | null>(null);
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const month = selection?.month ?? getMonthOf(tonight);
  const night = selection?.night ?? null;

  const list = useMonthEvents(month);
  const filter = useCalendarFilter(list.items);
  const marks = useMemo(
    () =>
      Object.fromEntries<DateMark>([
        ...list.items.map(event => [event.night, 'hollow'] as const),
        ...filter.matchingEvents.map(event => [event.night, 'solid'] as const),
      ]),
    [list.items, filter.matchingEvents],
  );
  const firstNight = month === getMonthOf(tonight) ? tonight : `${month}-01`;
  const events = filter.matchingEvents.filter(event =>
    night ? event.night === night : event.night >= firstNight,
  );
  const detailEvent = isSplit
    ? events.find(({id}) => id === openEventId) ?? events[0]
    : undefined;

  const showMonth = useCallback(
    (nextMonth: string) => setSelection({month: nextMonth}),
    [],
  );
  const stepMonth = useCallback(
    (offset: number) =>
      setSelection(current => ({
        month: shiftMonth(current?.month ?? getMonthOf(tonight), offset),
      })),
    [tonight],
  );
  const toggleNight = useCallback(
    (date: string) =>
      setSelection(current => ({
        month: getMonthOf(date),
        night: current?.night === date ? undefined : date,
      })),
    [],
  );
  const openEvent = useCallback(
    (eventId: string) =>
      isSplit
        ? setOpenEventId(eventId)
        : navigation.navigate('EventDetail', {eventId}),
    [isSplit, navigation],
  );

  const getEmptyState = (): Omit<EmptyStateProps, 'icon'> => {
    if (filter.isActive) {
      return {
        title: 'No shows match',
        message: 'Try another date, or clear the filter.',
        action: {label: 'Clear filter', onPress: filter.clear},
      };
    }
    return night
      ? {
          title: 'No shows that night',
          message: 'Nights with a dot have a show.',
        }
      : {
          title: 'No shows booked',
          message: 'Shows appear here as soon as the venue adds them.',
        };
  };

  const showCount = formatCount(
    events.length,
    filter.genre ? `${filter.genre.label} show` : 'show',
  );
  const isFromTonight = firstNight === tonight && !night;
  const header = (
    <>
      <OfflineBanner />
      <MonthGrid
        month={month}
        today={tonight}
        firstWeekday={firstWeekday}
        selectedDate={night}
        marks={marks}
        onSelectDate={toggleNight}
        onChangeMonth={showMonth}
      />
      <CalendarFilterBar filter={filter} />
      <SectionHeading
        title={night ? formatDate(night, 'long') : showCount}
        detail={isFromTonight ? 'From tonight' : undefined}
        action={
          isFromTonight
            ? undefined
            : {label: 'Back to today', onPress: () => setSelection(null)}
        }
      />
    </>
  );

  const detail = detailEvent ? (
    <InsetsOverride top={0}>
      <EventDetail key={detailEvent.id} event={detailEvent} />
    </InsetsOverride>
  ) : (
    <EmptyState
      icon={Ticket}
      title="Pick a show"
      message="Its details open here."
    />
  );

  return (
    <Screen>
      <MonthHeader month={month} onStep={stepMonth} />
      <SplitView detail={isSplit && detail}>
        <PagedList
          list={{...list, items: events}}
          header={header}
          footer={<CalendarLinks />}
          emptyState={{icon: CalendarDays, ...getEmptyState()}}
          renderItem={event => (
            <ShowRow
              event={event}
              isSelected={event === detailEvent}
              onPress={openEvent}
            />
          )}
        />
      </SplitView>
    </Screen>
  );
};
