import type {FC} from 'react';
import {useController} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

export interface FormTextProps extends TextFieldProps {
  /** The field's path in the enclosing `FormProvider`. */
  name: string;
}

export const FormText: FC<FormTextProps> = ({name, onBlur, ...fieldProps}) => {
  const {field, fieldState} = useController<Record<string, string>>({name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
};
