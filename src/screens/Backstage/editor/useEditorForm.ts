import {toNestErrors} from '@hookform/resolvers';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import {dedupeBy} from '../../../../domain/arrays';
import {CallError, hasErrorReason} from '../../../../domain/callError';
import {getErrorMessage} from '../../../../domain/errorMessages';
import {formatCount} from '../../../../domain/text';
import type {ValidatedFields} from './validateFields';

export interface VersionedValues<Values> {
  values: Values;
  /** 0 for a document that does not exist. */
  version: number;
}

export interface EditorFormOptions<Values, Fields> {
  /** Read once, when the form mounts. */
  initialState: VersionedValues<Values>;
  parseValues(values: Values): ValidatedFields<Fields>;
  save(fields: Fields, version: number): Promise<unknown>;
  fetchLatest(): Promise<VersionedValues<Values>>;
  onDirtyChange(isDirty: boolean): void;
}

interface EditorForm<Values extends FieldValues, Fields> {
  form: UseFormReturn<Values, unknown, Fields>;
  isSaving: boolean;
  /** The save was refused because someone else saved first. */
  hasConflict: boolean;
  errorSummary: string | null;
  submit(onSaved: (values: Values) => void): void;
  dismissConflict(): void;
  /** Bases the form on the latest version, with either its values or the typed ones. */
  rebase(keptValues: 'theirs' | 'mine'): Promise<void>;
}

/** Converts yup's `slots[0].time` to `slots.0.time`, and `genres[2]` to `genres`. */
const toFormPath = (path: string) =>
  path.replace(/\[\d+\]$/, '').replace(/\[(\d+)\]/g, '.$1');

export const useEditorForm = <Values extends FieldValues, Fields>({
  initialState,
  parseValues,
  save,
  fetchLatest,
  onDirtyChange,
}: EditorFormOptions<Values, Fields>): EditorForm<Values, Fields> => {
  const baseVersion = useRef(initialState.version);
  const [errorCount, setErrorCount] = useState(0);

  const resolver: Resolver<Values, unknown, Fields> = (values, _, options) => {
    const {fields, errors} = parseValues(values);
    const entries = dedupeBy(
      errors.map(
        ({field, message}) =>
          [toFormPath(field), {type: 'invalid', message}] as const,
      ),
      ([path]) => path,
    );
    setErrorCount(entries.length);
    return fields && entries.length === 0
      ? {values: fields, errors: {}}
      : {
          values: {},
          errors: toNestErrors(Object.fromEntries(entries), options),
        };
  };

  const form = useForm({
    defaultValues: initialState.values as DefaultValues<Values>,
    resolver,
  });
  const {isDirty, isSubmitted} = form.formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  // One field's change can fix another's error, as with doors and show times.
  useEffect(
    () =>
      isSubmitted ? form.watch(() => form.trigger()).unsubscribe : undefined,
    [form, isSubmitted],
  );

  const saving = useMutation({
    mutationFn: (fields: Fields) => save(fields, baseVersion.current),
    onError: error => {
      const path = toFormPath(
        (error instanceof CallError && error.details.field) || '',
      );
      if (path && get(form.getValues(), path) !== undefined) {
        form.setError(
          path as Path<Values>,
          {message: getErrorMessage(error)},
          {shouldFocus: true},
        );
        setErrorCount(1);
      }
    },
  });
  const hasConflict = hasErrorReason(saving.error, 'changed-meanwhile');
  const saveError =
    saving.error && !hasConflict ? getErrorMessage(saving.error) : null;

  return {
    form,
    isSaving: saving.isPending,
    hasConflict,
    errorSummary:
      isSubmitted && errorCount > 0
        ? `${formatCount(errorCount, 'thing')} to fix`
        : saveError,
    submit: onSaved =>
      form.handleSubmit(fields =>
        saving.mutate(fields, {onSuccess: () => onSaved(form.getValues())}),
      )(),
    dismissConflict: saving.reset,
    rebase: async keptValues => {
      const {values, version} = await fetchLatest();
      baseVersion.current = version;
      if (keptValues === 'theirs') {
        form.reset(values);
      }
      saving.reset();
    },
  };
};
