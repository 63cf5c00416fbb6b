import { CURRENCIES } from "@naqra/domain/amount";
import { VENUE_TYPES } from "@naqra/domain/schemas/venue";
import { z } from "zod";
import { responseIdSchema, responseTimeSchema } from "../../lib/responses.js";

export const venueSchema = z.object({
  id: responseIdSchema,
  name: z.string(),
  type: z.enum(VENUE_TYPES),
  currency: z.enum(Object.keys(CURRENCIES)),
  timeZone: z.string(),
  dayStartHour: z.int(),
  previousDayStarts: z.array(z.object({ lastDate: z.iso.date(), dayStartHour: z.int() })),
  validityDays: z.int(),
  maxBalanceMinor: z.int(),
  termsAr: z.string(),
  termsEn: z.string(),
  festiveTheme: z.boolean(),
  splitPaymentAllowed: z.boolean(),
  refundsAllowed: z.boolean(),
  tipsAllowed: z.boolean(),
  offlineAllowanceMinor: z.int(),
  cardDepositMinor: z.int(),
  defaultCommissionBasisPoints: z.int(),
  contactPhone: z.string().nullable(),
  bankTransferAlias: z.string().nullable(),
  isSuspended: z.boolean(),
  cardCacheId: responseIdSchema,
  createdAt: responseTimeSchema,
});
