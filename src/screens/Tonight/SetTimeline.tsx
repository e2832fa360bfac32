import type {FC} from 'react';
import {View} from 'react-native';
import {getSetStatuses, type SetStatus} from '../../../domain/catalogue/events';
import type {EventSlot, VenueEvent} from '../../../domain/catalogue/types';
import {formatCount} from '../../../domain/text';
import {formatClockTime} from '../../../domain/time/clockTime';
import {Chip, type ChipProps} from '../../components/Chip';
import {AudioLines} from '../../components/icons';
import {Column, Row, useBreakpoints} from '../../components/layout';
import {SectionHeading} from '../../components/SectionHeading';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {RADII, type ColorName} from '../../constants/theme';
import {useVenue} from '../../hooks/useCatalogue';
import {useNow} from '../../hooks/useVenueTime';
import {SlotRow} from '../shared/ArtistRow';

const STATUS_STYLES: Record<
  SetStatus,
  {timeColor: ColorName; chip?: ChipProps}
> = {
  played: {timeColor: 'muted', chip: {label: 'Played', tone: 'muted'}},
  onNow: {
    timeColor: 'brandText',
    chip: {label: 'On now', tone: 'primary', icon: AudioLines},
  },
  upNext: {timeColor: 'ink', chip: {label: 'Up next', tone: 'soft'}},
  later: {timeColor: 'ink'},
};

interface TimelineRowProps {
  slot: EventSlot;
  status: SetStatus;
  isFirst: boolean;
  isLast: boolean;
}

const TimelineRow: FC<TimelineRowProps> = ({slot, status, isFirst, isLast}) => {
  const styles = useStyles();
  const {isNarrow} = useBreakpoints();
  const [time, period] = formatClockTime(
    slot.time,
    useVenue().uses24Hours,
  ).split(' ');
  const {timeColor, chip} = STATUS_STYLES[status];
  const hasStarted = status === 'played' || status === 'onNow';

  return (
    <Row gap={6}>
      <Column accessible align="flex-end" style={styles.time}>
        <Text variant="strong" color={timeColor} maxFontSizeMultiplier={1.2}>
          {time}
        </Text>
        {period ? (
          <Text variant="caption" color="muted">
            {period}
          </Text>
        ) : null}
      </Column>
      <Column align="center" style={styles.rail}>
        <View
          style={[
            styles.line,
            hasStarted && styles.elapsed,
            isFirst && styles.hidden,
          ]}
        />
        <View
          style={[
            styles.dot,
            hasStarted && styles.elapsed,
            status === 'onNow' && styles.currentDot,
          ]}
        />
        <View
          style={[
            styles.line,
            status === 'played' && styles.elapsed,
            isLast && styles.hidden,
          ]}
        />
      </Column>
      <SlotRow
        slot={slot}
        style={[styles.slot, status === 'onNow' && styles.currentSlot]}
        trailing={chip !== undefined && !isNarrow && <Chip {...chip} />}>
        {chip && isNarrow && (
          <Row>
            <Chip {...chip} />
          </Row>
        )}
      </SlotRow>
    </Row>
  );
};

export const SetTimeline: FC<{event: VenueEvent}> = ({event}) => {
  const statuses = getSetStatuses(event, useNow());
  return (
    <Column gap={6}>
      <SectionHeading
        title="Set times"
        detail={formatCount(event.artistIds.length, 'act')}
      />
      <View>
        {event.slots.map((slot, index) => (
          <TimelineRow
            key={index}
            slot={slot}
            status={statuses[index] ?? 'later'}
            isFirst={index === 0}
            isLast={index === event.slots.length - 1}
          />
        ))}
      </View>
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  time: {minWidth: 44},
  rail: {width: 14, alignSelf: 'stretch'},
  line: {flex: 1, width: 2, backgroundColor: colors.line},
  hidden: {opacity: 0},
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  elapsed: {borderColor: colors.brand, backgroundColor: colors.brand},
  currentDot: {width: 12, height: 12, boxShadow: `0 0 0 4px ${colors.tint}`},
  slot: {
    flex: 1,
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 8,
    marginVertical: 2,
  },
  currentSlot: {backgroundColor: colors.tint},
}));
