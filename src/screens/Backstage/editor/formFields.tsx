import type {FC} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {
  formatClockTime,
  parseClockTime,
} from '../../../../domain/time/clockTime';
import {FilterChip} from '../../../components/Chip';
import {ErrorText, Field} from '../../../components/Field';
import {FormText, type FormTextProps} from '../../../components/FormText';
import {Row} from '../../../components/layout';
import type {Option} from '../../../components/SegmentedTabs';
import {SwitchRow} from '../../../components/Switch';
import {useVenue} from '../../../hooks/useCatalogue';

export interface FormFieldProps {
  /** The field's path in the enclosing `FormProvider`. */
  name: string;
  label: string;
}

export const URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;

export const FormSwitch: FC<FormFieldProps & {subtitle?: string}> = ({
  name,
  ...rowProps
}) => {
  const {field} = useController<Record<string, boolean>>({name});
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
};

export const FormChoice: FC<
  FormFieldProps & {options: ReadonlyArray<Option<string | number>>}
> = ({name, label, options}) => {
  const {field} = useController<Record<string, string | number>>({name});
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label} gap={8}>
        {options.map(({value, ...option}) => (
          <FilterChip
            key={value}
            {...option}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
};

/** Rewrites a typed time in the venue's style. Its error goes in a `FormError`. */
export const FormTime: FC<FormTextProps> = props => {
  const {getValues, setValue} = useFormContext<Record<string, string>>();
  const {uses24Hours} = useVenue();

  const reformatTime = () => {
    const {value} = parseClockTime(getValues(props.name) ?? '', uses24Hours);
    if (value) {
      setValue(props.name, formatClockTime(value, uses24Hours), {
        shouldDirty: true,
      });
    }
  };

  return (
    <FormText
      {...props}
      isCompact
      selectTextOnFocus
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      onBlur={reformatTime}
    />
  );
};

/** A field's error, for placing under a row of fields. */
export const FormError: FC<{name: string}> = ({name}) => {
  const {getFieldState, formState} = useFormContext();
  return <ErrorText message={getFieldState(name, formState).error?.message} />;
};
