import {useState, type FC} from 'react';
import {createRange} from '../../../../../domain/arrays';
import type {VenueEvent} from '../../../../../domain/catalogue/types';
import {LIMITS} from '../../../../../domain/limits';
import {createStringSchema} from '../../../../../domain/schemas';
import {cleanLine, formatCount} from '../../../../../domain/text';
import {formatDate, shiftDate} from '../../../../../domain/time/dates';
import {Sheet} from '../../../../components/Sheet';
import {Text} from '../../../../components/Text';
import {showToast} from '../../../../components/Toast';
import {useRuntime} from '../../../../context/RuntimeContext';
import {generateId} from '../../../../utils/generateId';
import {SingleFieldForm} from '../../../shared/SingleFieldForm';

const WEEK_COUNT_MESSAGE = `Enter 1 to ${LIMITS.weeklyRepeatCount} weeks.`;

const weekCountSchema = createStringSchema(cleanLine)
  .required(WEEK_COUNT_MESSAGE)
  .matches(/^0*[1-9]\d*$/, WEEK_COUNT_MESSAGE)
  .test(
    'max',
    WEEK_COUNT_MESSAGE,
    text => Number(text) <= LIMITS.weeklyRepeatCount,
  );

export const RepeatSheet: FC<{event: VenueEvent; onClose(): void}> = ({
  event,
  onClose,
}) => {
  const {api, catalogue} = useRuntime();
  // Both are fixed when the sheet opens, so a retry sends the same saves again.
  const [seriesId] = useState(generateId);
  const [bookedNights] = useState(() =>
    catalogue
      .getState()
      .events.filter(
        ({title, starts}) => title === event.title && starts === event.starts,
      )
      .map(({night}) => night),
  );

  const createCopies = async (weekCount: string) => {
    const nights = createRange(Number(weekCount))
      .map(index => shiftDate(event.night, 7 * (index + 1)))
      .filter(night => !bookedNights.includes(night));
    for (const night of nights) {
      await api.call('saveContent', {
        kind: 'events',
        id: `${seriesId}-${night}`,
        version: 0,
        fields: {...event, night, status: 'scheduled', soldOut: false},
        notifyFollowers: night === nights[0],
      });
    }
    const skippedCount = Number(weekCount) - nights.length;
    showToast(
      `${formatCount(nights.length, 'show')} added`,
      skippedCount > 0
        ? `${formatCount(skippedCount, 'night')} already had it.`
        : '',
    );
    onClose();
  };

  return (
    <Sheet title="Repeat weekly" onClose={onClose}>
      <Text color="muted">
        Adds a separate show each {formatDate(event.night, 'weekday')} after
        this one, at the same times. You can edit each on its own.
      </Text>
      <SingleFieldForm
        field={{
          name: 'weekCount',
          label: 'How many more weeks?',
          inputMode: 'numeric',
        }}
        schema={weekCountSchema}
        initialValue="4"
        submitLabel="Add the shows"
        onSubmit={createCopies}
      />
    </Sheet>
  );
};
