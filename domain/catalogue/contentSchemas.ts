// The fields that staff enter for each kind of content.
import * as yup from 'yup';
import {LIMITS} from '../limits';
import {formatMoney} from '../money';
import {TIERS} from '../rewards/types';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createOptionalLineSchema,
  createStringSchema,
  createTitleSchema,
  descriptionSchema,
  httpsUrlSchema,
  idSchema,
  imageUrlSchema,
  LIST_MESSAGE,
} from '../schemas';
import {CLOCK_TIME_PATTERN} from '../time/clockTime';
import {isValidDate} from '../time/dates';
import {dedupeTags} from './tags';
import {AUDIENCES, MENU_SECTIONS, PERK_ICONS, type ContentKind} from './types';

const DATE_MESSAGE = 'Pick a date.';
const TIME_MESSAGE = 'Enter a time.';

const dateSchema = createStringSchema(text => text || null).test({
  name: 'date',
  message: DATE_MESSAGE,
  skipAbsent: true,
  test: (date = '') => isValidDate(date),
});

const clockTimeSchema = createStringSchema()
  .required(TIME_MESSAGE)
  .matches(CLOCK_TIME_PATTERN, TIME_MESSAGE);

const tagsSchema = yup
  .array(
    createStringSchema()
      .required()
      .max(
        LIMITS.tagLength,
        `Keep each one to ${LIMITS.tagLength} characters.`,
      ),
  )
  .transform((tags: unknown) =>
    Array.isArray(tags) && tags.every(tag => typeof tag === 'string')
      ? dedupeTags(tags)
      : tags,
  )
  .typeError(LIST_MESSAGE)
  .max(LIMITS.tagCount, `Use ${LIMITS.tagCount} at most.`)
  .default([]);

const slotSchema = createObjectSchema({
  artistId: idSchema.required(),
  time: clockTimeSchema,
});

const albumSchema = createObjectSchema({
  title: createTitleSchema('Enter the album’s title.'),
  year: createIntegerSchema(1900, 2200, 'Enter a year like 2025.')
    .nullable()
    .default(null),
  artworkUrl: imageUrlSchema,
  storeUrl: httpsUrlSchema,
});

const schemasByKind = {
  events: createObjectSchema({
    title: createTitleSchema('Give the show a title.'),
    night: dateSchema.required(DATE_MESSAGE),
    doors: clockTimeSchema,
    starts: clockTimeSchema,
    ends: clockTimeSchema,
    slots: yup
      .array(slotSchema)
      .typeError(LIST_MESSAGE)
      .max(LIMITS.slotCount, `A show has ${LIMITS.slotCount} sets at most.`)
      .default([]),
    genres: tagsSchema,
    description: descriptionSchema,
    coverText: createOptionalLineSchema(),
    agePolicy: createOptionalLineSchema(),
    status: createEnumSchema(['scheduled', 'cancelled']).default('scheduled'),
    imageUrl: imageUrlSchema,
    ticketUrl: httpsUrlSchema,
    soldOut: booleanSchema.default(false),
  }),
  artists: createObjectSchema({
    name: createTitleSchema('Enter the artist’s name.'),
    bio: descriptionSchema,
    genres: tagsSchema,
    imageUrl: imageUrlSchema,
    catalogueArtistId: createIntegerSchema(0, Number.MAX_SAFE_INTEGER)
      .nullable()
      .default(null),
    albums: yup
      .array(albumSchema)
      .typeError(LIST_MESSAGE)
      .max(
        LIMITS.albumCount,
        `An artist has ${LIMITS.albumCount} albums at most.`,
      )
      .default([]),
  }),
  menuItems: createObjectSchema({
    section: createEnumSchema(MENU_SECTIONS).required('Choose a section.'),
    name: createTitleSchema('Give the item a name.'),
    description: descriptionSchema,
    priceCents: createIntegerSchema(
      0,
      LIMITS.moneyCents,
      `A price is from 0 to ${formatMoney(LIMITS.moneyCents, null)}.`,
    ).required('Enter a price.'),
    tags: tagsSchema,
    available: booleanSchema.default(true),
    sortOrder: createIntegerSchema(-1e12, 1e12).default(0),
  }),
  overlays: createObjectSchema({
    name: createTitleSchema('Give the overlay a name.'),
    imageUrl: imageUrlSchema.required('Add a PNG.'),
    active: booleanSchema.default(true),
    validFrom: dateSchema.nullable().default(null),
    validTo: dateSchema
      .nullable()
      .default(null)
      .test(
        'order',
        'The last night can’t be before the first.',
        (validTo, {parent}) =>
          !validTo ||
          typeof parent.validFrom !== 'string' ||
          !isValidDate(parent.validFrom) ||
          parent.validFrom <= validTo,
      ),
  }),
  perks: createObjectSchema({
    name: createTitleSchema('Give the perk a name.'),
    description: descriptionSchema,
    costPoints: createIntegerSchema(0, LIMITS.perkCostPoints).required(
      'Enter the cost in points.',
    ),
    minTier: createEnumSchema(TIERS).default('standard'),
    active: booleanSchema.default(true),
    icon: createEnumSchema(PERK_ICONS).default('gift'),
  }),
  announcements: createObjectSchema({
    title: createTitleSchema('Give the announcement a title.'),
    body: descriptionSchema.required('Write a message.'),
    audience: createEnumSchema(AUDIENCES).default('all'),
  }),
};

export type ContentFields = {
  [Kind in ContentKind]: yup.InferType<(typeof schemasByKind)[Kind]>;
};

export const CONTENT_SCHEMAS: {
  [Kind in ContentKind]: yup.Schema<ContentFields[Kind]>;
} = schemasByKind;

export const CONTENT_KINDS = Object.keys(schemasByKind) as ContentKind[];
