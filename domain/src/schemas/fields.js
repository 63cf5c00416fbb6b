import { z } from "zod";
import { MAX_AMOUNT_MINOR } from "../amount.js";
import { normalizeDigits } from "../digits.js";
import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REASON_LENGTH,
  MAX_SLIP_REF_LENGTH,
} from "../limits.js";
import { normalizePairingCode, PAIRING_CODE_LENGTH } from "../pairingCode.js";
import { PIN_LENGTH } from "../pin.js";
import { normalizeText } from "../text.js";
import { isRandomUid, isValidUid, stripUidFormatting } from "../uid.js";

// PostgreSQL text holds neither NUL nor a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const MIN_TIME_MS = Date.parse("1900-01-01");
const MAX_TIME_MS = Date.parse("9999-01-01");

function isInTimeRange(text) {
  const timeMs = Date.parse(text);
  return timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS;
}

const textSchema = z.string().overwrite(normalizeText);

/** Normalized text with its digits converted to 0-9. */
export const digitTextSchema = textSchema.overwrite(normalizeDigits);

function addTextChecks(stringSchema, { minLength = 1, maxLength }) {
  return stringSchema
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), "must not contain NUL or a lone surrogate");
}

/** Keeps format characters, because an operation's fingerprint covers its text as it was sent. */
export function createVerbatimTextSchema(lengthLimits) {
  return addTextChecks(z.string().trim(), lengthLimits);
}

export function createTextSchema(lengthLimits) {
  return addTextChecks(textSchema, lengthLimits);
}

/** An empty string becomes null. */
function createNullableTextSchema(maxLength) {
  return createTextSchema({ minLength: 0, maxLength })
    .transform((text) => text || null)
    .nullable();
}

export const LANGUAGES = ["ar", "en"];

export const languageSchema = z.enum(LANGUAGES);
export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH });
export const reasonSchema = createTextSchema({ minLength: 3, maxLength: MAX_REASON_LENGTH });
export const labelSchema = createNullableTextSchema(MAX_LABEL_LENGTH);
export const slipRefSchema = digitTextSchema
  .nullable()
  .pipe(createNullableTextSchema(MAX_SLIP_REF_LENGTH));
export const appVersionSchema = createTextSchema({ maxLength: 40 });
export const amountSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
export const emailSchema = digitTextSchema.toLowerCase().max(254).pipe(z.email());

export const pinSchema = digitTextSchema
  .length(PIN_LENGTH)
  .regex(/^\d+$/, "must contain digits only");

export const pairingCodeSchema = z
  .string()
  .overwrite(normalizePairingCode)
  .length(PAIRING_CODE_LENGTH);

export const uidSchema = z
  .string()
  .overwrite(stripUidFormatting)
  .refine(isValidUid, "must be 4, 7, 8 or 10 hexadecimal bytes");

export const registrableUidSchema = uidSchema.refine(
  (uid) => !isRandomUid(uid),
  "must not be a random UID (4 bytes starting with 08)",
);

export const dateSchema = z.iso.date().refine(isInTimeRange, "year must be 1900 to 9998");

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isInTimeRange, "year must be 1900 to 9998")
  .transform((text) => new Date(text).toISOString());
