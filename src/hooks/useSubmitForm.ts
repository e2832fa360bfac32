import {yupResolver} from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type {AnyObjectSchema, Schema} from 'yup';
import {CallError} from '../../domain/callError';
import {getErrorMessage} from '../../domain/errorMessages';

interface SubmitForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: string | undefined;
  submit(): void;
}

/** A validated form that shows a failed submission beside the field it names. */
export const useSubmitForm = <Values extends FieldValues>(
  schema: Schema<Partial<NoInfer<Values>>>,
  defaultValues: Values,
  onSubmit: (values: Values) => Promise<unknown>,
): SubmitForm<Values> => {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(schema as AnyObjectSchema) as Resolver<Values>,
  });
  const {isSubmitting, errors} = form.formState;

  const showError = (error: unknown) => {
    const field = error instanceof CallError ? error.details.field : undefined;
    const name =
      field && field in defaultValues ? (field as Path<Values>) : 'root';
    form.setError(name, {message: getErrorMessage(error)});
  };

  const submit = () => {
    if (!isSubmitting) {
      form.handleSubmit(values => onSubmit(values).catch(showError))();
    }
  };

  return {form, isSubmitting, formError: errors.root?.message, submit};
};
