import { STAFF_ROLES } from "@naqra/domain/roles";
import { cashEntryTypeSchema } from "@naqra/domain/schemas/cash";
import { z } from "zod";
import { daySchema } from "../days/responses.js";

const cashRecordSchema = z.object({
  id: z.guid(),
  dayId: z.guid(),
  createdAt: z.iso.datetime(),
  createdBy: z.guid(),
  createdByName: z.string(),
});

export const cashEntrySchema = cashRecordSchema.extend({
  staffId: z.guid().nullable(),
  type: cashEntryTypeSchema,
  amountMinor: z.int(),
  reason: z.string().nullable(),
  countId: z.guid().nullable(),
});

export const cashCountSchema = cashRecordSchema.extend({
  staffId: z.guid(),
  expectedMinor: z.int(),
  countedMinor: z.int(),
  replacesCountId: z.guid().nullable(),
});

const entryTotalsSchema = z.object({ cashInMinor: z.int(), cashOutMinor: z.int() });

const drawerSchema = z.object({
  staffId: z.guid(),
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
  day: daySchema.pick({ date: true, status: true }).extend({ id: z.guid().nullable() }),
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
      staffId: z.guid().nullable(),
      amountMinor: z.int(),
      movementIds: z.array(z.guid()),
    }),
  ),
});

export const ownShiftsSchema = z.object({
  openShifts: z.array(z.object({ dayId: z.guid(), date: z.iso.date(), shiftIndex: z.int() })),
  lastCount: cashCountSchema.nullable(),
});
