import {useMemo, type FC} from 'react';
import {FormProvider} from 'react-hook-form';
import type {Schema} from 'yup';
import {createObjectSchema} from '../../../domain/schemas';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/Field';
import {FormText, type FormTextProps} from '../../components/FormText';
import {useSubmitForm} from '../../hooks/useSubmitForm';

interface SingleFieldFormProps {
  field: FormTextProps;
  schema: Schema<string>;
  initialValue?: string;
  submitLabel: string;
  clearsOnSuccess?: boolean;
  onSubmit(value: string): Promise<unknown>;
}

export const SingleFieldForm: FC<SingleFieldFormProps> = ({
  field,
  schema,
  initialValue = '',
  submitLabel,
  clearsOnSuccess,
  onSubmit,
}) => {
  const {name} = field;
  const formSchema = useMemo(
    () => createObjectSchema({[name]: schema}),
    [name, schema],
  );
  const {form, isSubmitting, formError, submit} = useSubmitForm(
    formSchema,
    {[name]: initialValue},
    async values => {
      await onSubmit(values[name] ?? '');
      if (clearsOnSuccess) {
        form.resetField(name);
      }
    },
  );

  return (
    <FormProvider {...form}>
      <FormText returnKeyType="done" {...field} onSubmitEditing={submit} />
      <ErrorText message={formError} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
    </FormProvider>
  );
};
