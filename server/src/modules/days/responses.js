import { bankReportSchema } from "@naqra/domain/schemas/cash";
import { z } from "zod";
import { createPageSchema, responseIdSchema, responseTimeSchema } from "../../lib/responses.js";
import { alertSchema, cashVoidSchema } from "../alerts/responses.js";
import { listedDeviceSchema } from "../devices/responses.js";
import { salesTotalsSchema, standTotalsSchema } from "../stands/responses.js";

// A closed day stores these objects, so a field that is added here must be optional.
const unsyncedDeviceSchema = listedDeviceSchema
  .pick({
    id: true,
    label: true,
    standName: true,
    lastSyncAt: true,
    queuedOperationCount: true,
    number: true,
    lastStaffName: true,
  })
  .partial({ number: true, lastStaffName: true })
  .extend({ revokedAt: responseTimeSchema.nullish(), lastStaffId: responseIdSchema.nullish() });

export const daySchema = z.object({
  id: responseIdSchema,
  venueId: responseIdSchema,
  date: z.iso.date(),
  dayNumber: z.int().describe("The position among the days of this date, from 1"),
  status: z.enum(["open", "closed"]),
  cashExpectedMinor: z.int(),
  cashCountedMinor: z.int().nullable(),
  bankReports: z.array(bankReportSchema),
  skippedDevices: z.array(unsyncedDeviceSchema).nullable(),
  skippedDeviceCount: z.int(),
  closedAt: responseTimeSchema.nullable(),
  closedBy: responseIdSchema.nullable(),
  closedByName: z.string().nullable(),
});

export const dayPageSchema = createPageSchema(
  "days",
  daySchema
    .omit({ skippedDevices: true })
    .extend({ ...salesTotalsSchema.shape, dateDayCount: z.int() }),
);

export const dayTotalsSchema = salesTotalsSchema.extend({
  cashTopupMinor: z.int(),
  terminalTopupMinor: z.int(),
  cashRefundMinor: z.int(),
  terminalRefundMinor: z.int(),
  bankTransferTopupMinor: z.int(),
  bankTransferRefundMinor: z.int(),
  promoMinor: z.int(),
  depositMinor: z.int(),
  reversedMinor: z.int(),
  cashInMinor: z.int(),
  cashOutMinor: z.int(),
  lateCashMinor: z.int(),
  unexplainedLateCashMinor: z.int(),
  lateTerminalMinor: z.int(),
  lateBankTransferMinor: z.int(),
});

const readinessSchema = z.object({
  unsyncedDevices: z.array(unsyncedDeviceSchema),
  syncedDeviceCount: z.int(),
  pendingReviewCount: z.int(),
});

export const earlierDaysSchema = readinessSchema.extend({
  dayCount: z.int(),
  firstDate: z.iso.date().nullable(),
  lastDate: z.iso.date().nullable(),
  cashExpectedMinor: z.int(),
  totals: salesTotalsSchema,
  stands: z.array(standTotalsSchema),
});

export const dayDetailsSchema = readinessSchema.extend({
  day: daySchema,
  totals: dayTotalsSchema,
  alerts: z.array(alertSchema),
  cashVoids: z.array(cashVoidSchema),
  stands: z.array(standTotalsSchema),
  cashByStaff: z.array(
    z.object({ staffId: responseIdSchema, name: z.string(), cashExpectedMinor: z.int() }),
  ),
  revokedDevices: z.array(unsyncedDeviceSchema),
});
