import { z } from "zod";
import { MAX_AMOUNT_MINOR } from "../amount.js";
import {
  MAX_PASSWORD_LENGTH,
  MAX_PRICE_COUNT,
  MAX_TERMS_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "../limits.js";
import { MAX_BASIS_POINTS } from "../settlement.js";
import {
  amountSchema,
  createTextSchema,
  digitTextSchema,
  emailSchema,
  nameSchema,
  pinSchema,
} from "./fields.js";

export const VENUE_TYPES = ["market", "night"];
export const MAX_ALIAS_LENGTH = 40;
export const SELLING_STAND_KINDS = ["stand", "bar", "kitchen"];

export const commissionSchema = z.int().min(0).max(MAX_BASIS_POINTS);

const termsSchema = createTextSchema({ maxLength: MAX_TERMS_LENGTH });

/** An amount of 0 turns its feature off. */
const featureAmountSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

/** An empty string becomes null. */
const contactPhoneSchema = digitTextSchema
  .max(30)
  .regex(/^(\+?[\d ()-]{2,}\d)?$/, "must be a phone number")
  .transform((text) => text || null)
  .nullable();

/** An empty string becomes null, which hides the method. */
const bankTransferAliasSchema = digitTextSchema
  .max(MAX_ALIAS_LENGTH)
  .transform((text) => text || null)
  .nullable();

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const venueSettingsSchema = z.object({
  name: nameSchema,
  type: z.enum(VENUE_TYPES),
  festiveTheme: z.boolean(),
  termsAr: termsSchema,
  termsEn: termsSchema,
  validityDays: z.int().min(1).max(3650),
  splitPaymentAllowed: z.boolean(),
  refundsAllowed: z.boolean(),
  tipsAllowed: z.boolean(),
  defaultCommissionBasisPoints: commissionSchema,
  maxBalanceMinor: amountSchema,
  dayStartHour: z.int().min(0).max(23),
  offlineAllowanceMinor: featureAmountSchema,
  cardDepositMinor: featureAmountSchema,
  contactPhone: contactPhoneSchema,
  bankTransferAlias: bankTransferAliasSchema,
});

export const standKindSchema = z.enum([...SELLING_STAND_KINDS, "entrance"]);
export const firstStaffSchema = z.object({ name: nameSchema, pin: pinSchema });

export const standSettingsSchema = z.object({
  name: nameSchema,
  commissionBasisPoints: commissionSchema,
});

export const priceSchema = z.object({ name: nameSchema, amountMinor: amountSchema });
export const priceListSchema = z.array(priceSchema).max(MAX_PRICE_COUNT);
