import * as yup from 'yup';
import {LIMITS} from './limits';
import {cleanLine, cleanParagraphs, formatInteger} from './text';

type RequiredString = yup.StringSchema<string>;
type DefaultedString = yup.StringSchema<string, yup.AnyObject, string, 'd'>;
export type NullableString = yup.StringSchema<
  string | null,
  yup.AnyObject,
  null,
  'd'
>;

/** Undoes yup's coercion, so that a value of the wrong type is rejected. */
const keepOriginalValue = (_: unknown, original: unknown): unknown => original;

export const createStringSchema = (
  normalize: (text: string) => string | null = text => text,
): yup.StringSchema =>
  yup
    .string()
    .transform((_, original: unknown) =>
      typeof original === 'string' ? normalize(original) : original,
    )
    .typeError('This must be text.');

export const createIntegerSchema = (
  min: number,
  max: number,
  message = `Enter a whole number from ${formatInteger(min)} to ${formatInteger(
    max,
  )}.`,
): yup.NumberSchema =>
  yup
    .number()
    .transform(keepOriginalValue)
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);

export const booleanSchema = yup
  .boolean()
  .transform(keepOriginalValue)
  .typeError('This must be on or off.');

export const createEnumSchema = <Value extends string>(
  values: readonly Value[],
): yup.StringSchema<Value | undefined> =>
  createStringSchema().oneOf(values, `Choose one of: ${values.join(', ')}.`);

/** Drops unknown keys first: yup throws on keys such as `constructor`. */
export const createObjectSchema = <Shape extends yup.ObjectShape>(
  shape: Shape,
): ReturnType<typeof yup.object<yup.AnyObject, Shape>> =>
  yup
    .object(shape)
    .transform((value: unknown) =>
      typeof value === 'object' && value !== null && !Array.isArray(value)
        ? Object.fromEntries(
            Object.entries(value).filter(([key]) => Object.hasOwn(shape, key)),
          )
        : value,
    )
    .typeError('This must be a set of fields.');

export const LIST_MESSAGE = 'This must be a list.';

const describeMaxLength = (maxLength: number): string =>
  `Use ${formatInteger(maxLength)} characters or fewer.`;

export const idSchema = createStringSchema().matches(
  /^(?!__.*__$)[\w-]{1,64}$/,
  'An id is 1 to 64 letters, digits, - or _.',
);

export const isValidId = (value: unknown): value is string =>
  typeof value === 'string' && idSchema.isValidSync(value);

export const createTitleSchema = (emptyMessage: string): RequiredString =>
  createStringSchema(cleanLine)
    .required(emptyMessage)
    .max(LIMITS.titleLength, describeMaxLength(LIMITS.titleLength));

export const createOptionalLineSchema = (
  maxLength: number = LIMITS.titleLength,
  normalize: (text: string) => string = cleanLine,
): NullableString =>
  createStringSchema(text => normalize(text) || null)
    .max(maxLength, describeMaxLength(maxLength))
    .nullable()
    .defined()
    .default(null);

export const descriptionSchema: DefaultedString = createStringSchema(
  cleanParagraphs,
)
  .max(LIMITS.descriptionLength, describeMaxLength(LIMITS.descriptionLength))
  .defined()
  .default('');

/** People paste "tickets.example/show", and keyboards capitalise "Https". */
const normalizeUrl = (text: string): string =>
  cleanLine(text)
    .replace(/^https:/i, 'https:')
    .replace(/^(?=[\w-]+(\.[\w-]+)+([/?#]|$))/, 'https://');

export const HTTPS_URL_PATTERN =
  /^https:\/\/[^\s/?#@.]+(\.[^\s/?#@.]+)+([/?#]\S*)?$/;
export const HTTPS_URL_MESSAGE =
  'Enter a web address that starts with https://';

export const httpsUrlSchema = createOptionalLineSchema(
  LIMITS.urlLength,
  normalizeUrl,
).matches(HTTPS_URL_PATTERN, HTTPS_URL_MESSAGE);

/** The server also checks it against the media store, whose URLs vary. */
export const imageUrlSchema = createOptionalLineSchema(
  LIMITS.urlLength,
  normalizeUrl,
);

export const EMAIL_MESSAGE = 'Enter an email like name@example.com.';

export const optionalEmailSchema = createStringSchema(
  text => cleanLine(text).toLowerCase() || null,
)
  .max(254, EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  .matches(/^[^@]*@[^.]+\../, EMAIL_MESSAGE)
  .nullable();

export const emailSchema = optionalEmailSchema.required('Enter your email.');
