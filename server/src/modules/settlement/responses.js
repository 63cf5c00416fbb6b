import { z } from "zod";
import { responseIdSchema } from "../../lib/responses.js";
import { standEntrySchema } from "../standEntries/responses.js";
import { listedStandSchema, salesTotalsSchema } from "../stands/responses.js";
import { venueSchema } from "../venues/responses.js";

export const reportRangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

const earningsSchema = salesTotalsSchema.extend({
  commissionMinor: z.int(),
  payableMinor: z.int(),
});

const accountSchema = earningsSchema.extend({
  creditMinor: z.int(),
  feeMinor: z.int(),
  paidMinor: z.int(),
  owedMinor: z.int().describe("The current amount, whatever the range"),
});

const settledDaySchema = earningsSchema.extend({
  dayId: responseIdSchema,
  date: z.iso.date(),
  commissionBasisPoints: z.int(),
});

const payeeSchema = listedStandSchema.pick({
  id: true,
  name: true,
  displayName: true,
  archived: true,
});

const reconciliationSchema = z.object({
  openingBalanceMinor: z.int(),
  topupMinor: z.int(),
  chargedMinor: z.int(),
  tipMinor: z.int(),
  refundMinor: z.int(),
  promoMinor: z.int(),
  depositMinor: z.int(),
  writeOffMinor: z.int(),
  openDayChangeMinor: z.int(),
  closingBalanceMinor: z.int(),
  forfeitedDepositMinor: z.int().describe("Not a term: it changes no card balance"),
});

export const settlementSchema = reportRangeSchema.extend({
  currency: venueSchema.shape.currency,
  closedDayCount: z.int(),
  openDayCount: z.int(),
  stands: z.array(payeeSchema.extend(accountSchema.shape)),
  totals: accountSchema,
  reconciliation: reconciliationSchema,
  expiredBalanceMinor: z.int(),
  negativeBalanceMinor: z.int(),
});

export const statementSchema = reportRangeSchema.extend({
  currency: venueSchema.shape.currency,
  stand: payeeSchema,
  totals: accountSchema,
  owedMinor: accountSchema.shape.owedMinor,
  lastPayout: standEntrySchema.nullable().describe("Not voided, whatever the range"),
  openChargedMinor: z.int().describe("Card sales of the range's open days, which are not settled"),
  days: z.array(settledDaySchema),
  items: z.array(
    z.object({ name: z.string(), amountMinor: z.int(), quantity: z.int(), totalMinor: z.int() }),
  ),
  tips: z.array(z.object({ staffId: responseIdSchema, name: z.string(), tipMinor: z.int() })),
  entries: z.array(standEntrySchema),
});
