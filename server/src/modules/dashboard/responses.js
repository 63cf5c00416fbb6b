import { z } from "zod";
import { responseTimeSchema } from "../../lib/responses.js";
import { alertSchema } from "../alerts/responses.js";
import { daySchema, dayTotalsSchema } from "../days/responses.js";
import { listedMovementSchema } from "../movements/responses.js";
import { standTotalsSchema } from "../stands/responses.js";

export const dashboardSchema = z.object({
  businessDate: z.iso.date(),
  totals: dayTotalsSchema,
  alerts: z.array(alertSchema),
  stands: z.array(standTotalsSchema),
  movements: z.array(listedMovementSchema),
  hourlyCharges: z.array(z.object({ hourStart: responseTimeSchema, chargedMinor: z.int() })),
  lateMovementCount: z.int(),
  openDays: z.array(daySchema.pick({ id: true, date: true })),
  closedDays: z.array(daySchema.pick({ id: true, closedAt: true })),
  pendingReviewCount: z.int(),
  syncFailureCount: z.int(),
  cardBalanceMinor: z.int(),
  hasCards: z.boolean(),
  hasEntranceDevice: z.boolean(),
  hasStandDevice: z.boolean(),
  hasCharges: z.boolean(),
});
