import { STAFF_ROLES } from "@naqra/domain/roles";
import { cashEntryTypeSchema } from "@naqra/domain/schemas/cash";
import { z } from "zod";
import { responseIdSchema, responseTimeSchema } from "../../lib/responses.js";
import { daySchema } from "../days/responses.js";

const cashRecordSchema = z.object({
  id: responseIdSchema,
  dayId: responseIdSchema,
  createdAt: responseTimeSchema,
  createdBy: responseIdSchema,
  createdByName: z.string(),
});

export const cashEntrySchema = cashRecordSchema.extend({
  staffId: responseIdSchema.nullable(),
  type: cashEntryTypeSchema,
  amountMinor: z.int(),
  reason: z.string().nullable(),
  countId: responseIdSchema.nullable(),
});

export const cashCountSchema = cashRecordSchema.extend({
  staffId: responseIdSchema,
  expectedMinor: z.int(),
  countedMinor: z.int(),
  replacesCountId: responseIdSchema.nullable(),
});

const entryTotalsSchema = z.object({ cashInMinor: z.int(), cashOutMinor: z.int() });

const drawerSchema = z.object({
  staffId: responseIdSchema,
  name: z.string(),
  role: z.enum(STAFF_ROLES),
  standName: z.string().nullable(),
  totals: entryTotalsSchema.extend({
    cashTopupMinor: z.int(),
    cashRefundMinor: z.int(),
    cashPartMinor: z.int(),
    unexplainedLateCashMinor: z.int(),
    cashExpectedMinor: z.int(),
    terminalMinor: z.int(),
    bankTransferMinor: z.int(),
    lateTerminalMinor: z.int(),
    lateBankTransferMinor: z.int(),
  }),
  entries: z.array(cashEntrySchema),
  shifts: z.array(
    z.object({ expectedMinor: z.int(), countedMinor: z.int(), counts: z.array(cashCountSchema) }),
  ),
  expectedMinor: z.int(),
  isShiftOpen: z.boolean(),
});

export const drawersSchema = z.object({
  day: daySchema.pick({ date: true, status: true }).extend({ id: responseIdSchema.nullable() }),
  otherOpenDays: z.array(daySchema.pick({ id: true, date: true })),
  cashExpectedMinor: z.int(),
  office: entryTotalsSchema.extend({
    entries: z.array(cashEntrySchema),
    shiftCashMinor: z.int(),
    unexplainedLateCashMinor: z.int(),
    expectedMinor: z.int(),
  }),
  drawers: z.array(drawerSchema),
  unexplainedLateCash: z.array(
    z.object({
      staffId: responseIdSchema.nullable(),
      amountMinor: z.int(),
      movementIds: z.array(responseIdSchema),
    }),
  ),
});

export const ownShiftsSchema = z.object({
  openShifts: z.array(
    z.object({ dayId: responseIdSchema, date: z.iso.date(), shiftIndex: z.int() }),
  ),
  lastCount: cashCountSchema.nullable(),
});
