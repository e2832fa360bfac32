import {ValidationError, type Schema} from 'yup';
import type {FieldError} from '../../../../domain/catalogue/schedule';
import type {ParseResult} from '../../../../domain/parseResult';

export interface ValidatedFields<Fields> {
  /** Usable only if there are no errors. */
  fields?: Fields;
  errors: FieldError[];
}

/** Returns a parsed value, or records its error against `field`. */
export type FieldReader = <Value>(
  field: string,
  result: ParseResult<Value>,
) => Value | undefined;

/** Converts typed values with `toInput`, then validates them as the server will. */
export const validateFields = <Fields>(
  schema: Schema<Fields>,
  toInput: (readField: FieldReader) => unknown,
): ValidatedFields<Fields> => {
  const parseErrors: FieldError[] = [];
  const input = toInput((field, {value, error}) => {
    if (error !== undefined) {
      parseErrors.push({field, message: error});
    }
    return value;
  });

  try {
    return {
      fields: schema.validateSync(input, {abortEarly: false}),
      errors: parseErrors,
    };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const schemaErrors = error.inner.map(({path = '', message}) => ({
      field: path,
      message,
    }));
    return {errors: [...parseErrors, ...schemaErrors]};
  }
};
