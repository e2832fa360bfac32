import {memo, useMemo, type FC} from 'react';
import {Pressable, View} from 'react-native';
import {createRange} from '../../domain/arrays';
import {formatDate, listMonthWeeks, shiftMonth} from '../../domain/time/dates';
import {MIN_TARGET_SIZE, RADII, type ColorName} from '../constants/theme';
import {layoutStyles, Row} from './layout';
import {SwipeArea} from './SwipeArea';
import {Text} from './Text';
import {createThemedStyles} from './theme';

const WEEKDAY_INITIALS = 'SMTWTFS';

/** `hollow` marks a date whose shows are all filtered out. */
export type DateMark = 'solid' | 'hollow';

const MARK_LABELS = {solid: ', has shows', hollow: ', has other shows'};

interface DayCellProps {
  date: string;
  mark?: DateMark;
  isToday: boolean;
  isPast: boolean;
  isSelected: boolean;
  onSelect(date: string): void;
}

const getDayColor = ({
  isSelected,
  isToday,
  isPast,
}: DayCellProps): ColorName => {
  if (isSelected) {
    return 'onBrand';
  }
  if (isToday) {
    return 'brandText';
  }
  return isPast ? 'muted' : 'ink';
};

const DayCell = memo<DayCellProps>(props => {
  const {date, mark, isToday, isPast, isSelected, onSelect} = props;
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'long') + (mark ? MARK_LABELS[mark] : '')}
      onPress={() => onSelect(date)}
      style={styles.cell}>
      {({pressed}) => (
        // On Android, a flattened view loses its radius when it gains a background.
        <View
          collapsable={false}
          style={[
            styles.day,
            (isToday || pressed) && styles.today,
            isSelected && styles.selected,
          ]}>
          <Text
            variant={
              (mark && !isPast) || isToday || isSelected ? 'strong' : 'body'
            }
            color={getDayColor(props)}
            maxFontSizeMultiplier={1.3}>
            {Number(date.slice(8))}
          </Text>
          <View
            collapsable={false}
            style={[
              styles.dot,
              mark && styles[mark],
              isSelected && styles.selectedDot,
              isSelected && mark === 'solid' && styles.selectedSolidDot,
            ]}
          />
        </View>
      )}
    </Pressable>
  );
});

interface MonthGridProps {
  month: string;
  today: string;
  firstWeekday: number;
  selectedDate: string | null;
  marks?: Record<string, DateMark>;
  onSelectDate(date: string): void;
  onChangeMonth(month: string): void;
}

export const MonthGrid: FC<MonthGridProps> = ({
  month,
  today,
  firstWeekday,
  selectedDate,
  marks,
  onSelectDate,
  onChangeMonth,
}) => {
  const styles = useStyles();
  const weeks = useMemo(
    () => listMonthWeeks(month, firstWeekday),
    [month, firstWeekday],
  );
  return (
    <SwipeArea
      style={styles.grid}
      onSwipe={offset => onChangeMonth(shiftMonth(month, offset))}>
      <Row aria-hidden style={styles.weekdays}>
        {createRange(7).map(index => (
          <Text
            key={index}
            variant="chip"
            color="muted"
            align="center"
            style={layoutStyles.fill}>
            {WEEKDAY_INITIALS[(firstWeekday + index) % 7]}
          </Text>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, index) =>
            date ? (
              <DayCell
                key={index}
                date={date}
                mark={marks?.[date]}
                isToday={date === today}
                isPast={date < today}
                isSelected={date === selectedDate}
                onSelect={onSelectDate}
              />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </SwipeArea>
  );
};

const useStyles = createThemedStyles(colors => ({
  // Seven 44-point targets fit a 320-point screen only by using the gutters.
  grid: {marginHorizontal: -14, userSelect: 'none'},
  weekdays: {marginBottom: 4},
  cell: {flex: 1, alignItems: 'center'},
  day: {
    width: '100%',
    maxWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 4,
    borderRadius: RADII.field,
  },
  today: {backgroundColor: colors.tint},
  selected: {backgroundColor: colors.brand},
  dot: {width: 6, height: 6, marginTop: 1, borderRadius: RADII.round},
  solid: {backgroundColor: colors.brandText},
  hollow: {borderWidth: 1, borderColor: colors.outline},
  selectedDot: {borderColor: colors.onBrand},
  selectedSolidDot: {backgroundColor: colors.onBrand},
}));
