import { z } from "zod";
import { salesTotalsSchema } from "../stands/responses.js";
import { venueSchema } from "../venues/responses.js";

const settlementTotalsSchema = salesTotalsSchema.extend({
  commissionMinor: z.int(),
  payableMinor: z.int(),
});

const settledDaySchema = settlementTotalsSchema.extend({
  dayId: z.guid(),
  date: z.iso.date(),
  commissionBasisPoints: z.int(),
});

const settledStandSchema = settlementTotalsSchema.extend({
  id: z.guid(),
  name: z.string(),
  days: z.array(settledDaySchema),
});

const reconciliationSchema = z.object({
  openingBalanceMinor: z.int(),
  topupMinor: z.int(),
  chargedMinor: z.int(),
  refundMinor: z.int(),
  promoMinor: z.int(),
  depositMinor: z.int(),
  writeOffMinor: z.int(),
  openDayChangeMinor: z.int(),
  closingBalanceMinor: z.int(),
  forfeitedDepositMinor: z.int().describe("Not a term: it changes no card balance"),
});

export const settlementSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  currency: venueSchema.shape.currency,
  closedDayCount: z.int(),
  openDayCount: z.int(),
  stands: z.array(settledStandSchema),
  totals: settlementTotalsSchema,
  reconciliation: reconciliationSchema,
  expiredBalanceMinor: z.int(),
  negativeBalanceMinor: z.int(),
});
