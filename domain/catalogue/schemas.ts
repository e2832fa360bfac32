import * as yup from 'yup';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createOptionalLineSchema,
  createStringSchema,
  createTitleSchema,
  idSchema,
  optionalEmailSchema,
} from '../schemas';
import {cleanLine} from '../text';
import {isSupportedTimeZone} from '../time/zone';
import {CONTENT_KINDS} from './contentSchemas';
import {resolveTimeZoneName} from './timeZoneNames';

const TIME_ZONE_MESSAGE =
  'Enter the zone’s main city, like New York or Europe/Berlin.';
const CURRENCY_MESSAGE = 'Enter a three-letter currency code, like USD or EUR.';

const kindSchema = createEnumSchema(CONTENT_KINDS).required();
const versionSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

/** An omitted optional field keeps its stored value. */
export const saveVenueSchema = createObjectSchema({
  name: createTitleSchema('Enter the venue’s name.'),
  timeZone: createStringSchema(resolveTimeZoneName)
    .required(TIME_ZONE_MESSAGE)
    // Abbreviations such as EST are fixed offsets, and wrong for half the year.
    .matches(/^(UTC|[\w/+-]{1,30}\/[\w+-]{1,30})$/, TIME_ZONE_MESSAGE)
    .test('supported', TIME_ZONE_MESSAGE, isSupportedTimeZone),
  currency: createStringSchema(text => cleanLine(text).toUpperCase())
    .required(CURRENCY_MESSAGE)
    .matches(/^[A-Z]{3}$/, CURRENCY_MESSAGE),
  uses24Hours: booleanSchema,
  firstWeekday: createIntegerSchema(0, 6),
  address: createOptionalLineSchema(240).optional().default(undefined),
  contactEmail: optionalEmailSchema,
  /** The version that the form was loaded from. */
  version: versionSchema,
});

export const saveContentSchema = createObjectSchema({
  kind: kindSchema,
  id: idSchema.required(),
  version: versionSchema.required(),
  /** Validated by the schema of `kind`. */
  fields: yup.mixed().required(),
  /** False for the copies of a weekly repeat, so followers get one push. */
  notifyFollowers: booleanSchema,
});

export const deleteContentSchema = createObjectSchema({
  kind: kindSchema,
  id: idSchema.required(),
});
