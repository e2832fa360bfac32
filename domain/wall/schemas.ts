import {countGraphemes} from 'unicode-segmenter/grapheme';
import * as yup from 'yup';
import {LIMITS} from '../limits';
import {
  booleanSchema,
  createEnumSchema,
  createObjectSchema,
  createStringSchema,
  createTitleSchema,
  idSchema,
  imageUrlSchema,
  LIST_MESSAGE,
} from '../schemas';
import {cleanParagraphs} from '../text';
import {REPORT_REASONS} from './types';

/** Counts what a reader sees as characters, after trimming. */
export const measurePostLength = (text: string): number =>
  countGraphemes(cleanParagraphs(text));

export const postTextSchema = createStringSchema(cleanParagraphs)
  .required('Write something first.')
  .test(
    'length',
    `Use ${LIMITS.postLength} characters or fewer.`,
    text => measurePostLength(text) <= LIMITS.postLength,
  )
  .test(
    'bytes',
    `This text is over ${LIMITS.postBytes / 1000} kB. Remove some symbols.`,
    text => new TextEncoder().encode(text).length <= LIMITS.postBytes,
  );

const postIdSchema = idSchema.required();

export const createPostSchema = createObjectSchema({
  postId: postIdSchema,
  text: postTextSchema,
  photoUrl: imageUrlSchema,
});

export const deletePostSchema = createObjectSchema({postId: postIdSchema});

export const reportPostSchema = createObjectSchema({
  postId: postIdSchema,
  reason: createEnumSchema(REPORT_REASONS).required(),
});

export const moderatePostSchema = createObjectSchema({
  postId: postIdSchema,
  action: createEnumSchema(['hide', 'restore']).required(),
});

export const setMutedSchema = createObjectSchema({
  userId: idSchema.required(),
  muted: booleanSchema.required(),
});

export const BLOCKED_WORD_COUNT_MESSAGE = `The list holds ${LIMITS.blockedWordCount} words at most.`;

const wordListSchema = yup
  .array(createTitleSchema('Enter a word.'))
  .typeError(LIST_MESSAGE)
  .max(LIMITS.blockedWordCount, BLOCKED_WORD_COUNT_MESSAGE)
  .required();

/** Takes changes, not the whole list, so concurrent edits merge. */
export const saveBlockedWordsSchema = createObjectSchema({
  add: wordListSchema,
  remove: wordListSchema,
});
