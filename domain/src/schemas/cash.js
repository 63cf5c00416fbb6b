import { uniqBy } from "es-toolkit";
import { z } from "zod";
import { BANK_METHODS } from "../bankReports.js";
import { idSchema, reasonSchema } from "./fields.js";

/** A drawer holds many payments, so its limit is far above that of one payment. */
export const MAX_CASH_INTEGER_DIGITS = 7;
const MAX_CASH_MINOR = 9_999_999_999;

export const cashEntryTypeSchema = z.enum(["cash_in", "cash_out"]);

/** `reportedMinor` is negative when refunds exceed payments. */
export const bankReportSchema = z.object({
  method: z.enum(BANK_METHODS),
  expectedMinor: z.int(),
  reportedMinor: z.int().min(-MAX_CASH_MINOR).max(MAX_CASH_MINOR),
});

export const bankReportListSchema = z
  .array(bankReportSchema)
  .refine(
    (reports) => uniqBy(reports, ({ method }) => method).length === reports.length,
    "must not repeat a method",
  );

export const newCashEntrySchema = z.object({
  id: idSchema,
  type: cashEntryTypeSchema,
  amountMinor: z.int().min(1).max(MAX_CASH_MINOR),
  staffId: idSchema.nullable(),
  reason: reasonSchema.nullable().default(null),
  dayId: idSchema.nullish(),
  countId: idSchema.nullable().default(null),
});

export const newCashCountSchema = z.object({
  id: idSchema,
  staffId: idSchema,
  countedMinor: z.int().min(0).max(MAX_CASH_MINOR),
  dayId: idSchema.nullish(),
  replacesCountId: idSchema.nullable().default(null),
  shiftIndex: z.int32().min(0).nullish(),
});
