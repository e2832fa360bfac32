import {LIMITS} from '../limits';
import {formatMoney} from '../money';
import {
  createIntegerSchema,
  createObjectSchema,
  createOptionalLineSchema,
  createStringSchema,
  idSchema,
} from '../schemas';

export const QR_TOKEN_LENGTH = 21;
export const QR_TOKEN_PATTERN = new RegExp(`^[\\w-]{${QR_TOKEN_LENGTH}}$`);
export const SHORT_CODE_LENGTH = 6;

const SHORT_CODE_MESSAGE = 'A code has six letters and digits, like K7M 4TX.';

export const shortCodeSchema = createStringSchema(text =>
  text
    .normalize('NFKC')
    .replace(/[\s.\u2010-\u2015-]/g, '')
    .toUpperCase(),
)
  .required(SHORT_CODE_MESSAGE)
  .matches(new RegExp(`^[A-Z0-9]{${SHORT_CODE_LENGTH}}$`), SHORT_CODE_MESSAGE);

export const issueQrTokenSchema = createObjectSchema({
  perkId: idSchema.nullable(),
});

export const scanTokenSchema = createObjectSchema({
  token: idSchema.nullable(),
  shortCode: shortCodeSchema.notRequired(),
  attemptId: idSchema.nullable(),
});

export const awardPointsSchema = createObjectSchema({
  scanId: idSchema.required(),
  purchaseCents: createIntegerSchema(
    100,
    LIMITS.moneyCents,
    `A purchase must be from 1 to ${formatMoney(LIMITS.moneyCents, null)}.`,
  ).nullable(),
  points: createIntegerSchema(1, LIMITS.awardPoints).nullable(),
});

export const redeemPerkSchema = createObjectSchema({
  scanId: idSchema.required(),
  perkId: idSchema.required(),
});

export const undoPointTxnSchema = createObjectSchema({
  txnId: idSchema.required(),
  note: createOptionalLineSchema(),
});
