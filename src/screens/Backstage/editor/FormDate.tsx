import {useState, type FC, type PropsWithChildren} from 'react';
import {useController} from 'react-hook-form';
import {
  formatDate,
  formatDateNear,
  getMonthOf,
  shiftMonth,
} from '../../../../domain/time/dates';
import {Button} from '../../../components/Button';
import {Field, useInputBoxStyles} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {CalendarDays} from '../../../components/icons';
import {layoutStyles} from '../../../components/layout';
import {MonthGrid} from '../../../components/MonthGrid';
import {Sheet, type SheetProps} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useCatalogue, useVenue} from '../../../hooks/useCatalogue';
import {useTonight} from '../../../hooks/useVenueTime';
import type {FormFieldProps} from './formFields';

interface DateSheetProps extends SheetProps {
  date: string | null;
  onSelect(date: string): void;
}

/** A month grid whose dots show the nights that are already booked. */
export const DateSheet: FC<PropsWithChildren<DateSheetProps>> = ({
  title,
  date,
  onSelect,
  onClose,
  children,
}) => {
  const tonight = useTonight();
  const events = useCatalogue(catalogue => catalogue.events);
  const [month, setMonth] = useState(getMonthOf(date ?? tonight));

  return (
    <Sheet title={title} onClose={onClose}>
      <Stepper
        unit="month"
        onStep={offset => setMonth(shiftMonth(month, offset))}>
        <Text variant="heading" align="center" style={layoutStyles.fill}>
          {formatDate(month, 'monthAndYear')}
        </Text>
      </Stepper>
      <MonthGrid
        month={month}
        today={tonight}
        firstWeekday={useVenue().firstWeekday}
        selectedDate={date}
        marks={Object.fromEntries(events.map(event => [event.night, 'solid']))}
        onSelectDate={selectedDate => {
          onSelect(selectedDate);
          onClose();
        }}
        onChangeMonth={setMonth}
      />
      {children}
    </Sheet>
  );
};

/** With `emptyLabel`, the date is optional and can be cleared. */
export const FormDate: FC<FormFieldProps & {emptyLabel?: string}> = ({
  name,
  label,
  emptyLabel,
}) => {
  const boxStyles = useInputBoxStyles();
  const tonight = useTonight();
  const {field, fieldState} = useController<Record<string, string>>({name});
  const [isOpen, setIsOpen] = useState(false);
  const text = field.value
    ? formatDateNear(field.value, tonight)
    : emptyLabel ?? 'Pick a date';

  const clearDate = () => {
    field.onChange('');
    setIsOpen(false);
  };

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[boxStyles.box, fieldState.invalid && boxStyles.invalid]}>
        <Icon icon={CalendarDays} size={20} color="muted" />
        <Text color={field.value ? 'ink' : 'muted'} style={layoutStyles.fill}>
          {text}
        </Text>
      </Touchable>
      {isOpen && (
        <DateSheet
          title={label}
          date={field.value || null}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}>
          {emptyLabel ? (
            <Button tone="outline" label={emptyLabel} onPress={clearDate} />
          ) : null}
        </DateSheet>
      )}
    </Field>
  );
};
