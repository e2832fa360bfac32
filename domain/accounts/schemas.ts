import {LIMITS} from '../limits';
import {
  booleanSchema,
  createObjectSchema,
  createStringSchema,
  emailSchema,
  idSchema,
} from '../schemas';
import {cleanLine} from '../text';

const {displayNameMinLength, displayNameMaxLength, passwordMinLength} = LIMITS;
const DISPLAY_NAME_MESSAGE = `Use ${displayNameMinLength} to ${displayNameMaxLength} characters.`;
const PASSWORD_MESSAGE = `Use at least ${passwordMinLength} characters.`;

const DAMAGED_LINK_MESSAGE = 'This link is incomplete. Ask for a new one.';

export const MAGIC_LINK_MINUTES = 15;

/** Counts code points, as the regular expression in the security rules does. */
export const displayNameSchema = createStringSchema(cleanLine)
  .required(DISPLAY_NAME_MESSAGE)
  .test('length', DISPLAY_NAME_MESSAGE, (name = '') => {
    const length = Array.from(name).length;
    return length >= displayNameMinLength && length <= displayNameMaxLength;
  });

export const newPasswordSchema = createStringSchema()
  .required(PASSWORD_MESSAGE)
  .min(passwordMinLength, PASSWORD_MESSAGE);

export const createProfileSchema = createObjectSchema({
  displayName: displayNameSchema,
});

export const requestMagicLinkSchema = createObjectSchema({email: emailSchema});

export const redeemMagicLinkSchema = createObjectSchema({
  email: emailSchema,
  token: createStringSchema()
    .required(DAMAGED_LINK_MESSAGE)
    .max(200, DAMAGED_LINK_MESSAGE),
});

export const setStaffRoleSchema = createObjectSchema({
  staff: booleanSchema.required(),
  scanId: idSchema.nullable(),
  userId: idSchema.nullable(),
});
