import { ALERT_TYPES } from "@naqra/domain/alerts";
import { z } from "zod";
import { responseIdSchema } from "../../lib/responses.js";

export const alertSchema = z.object({
  type: z.enum(ALERT_TYPES),
  staffId: responseIdSchema.nullable(),
  staffName: z.string().nullable(),
  amountMinor: z.int(),
  movementIds: z.array(responseIdSchema),
  movementCount: z.int(),
  deviceNumbers: z.array(z.int()).describe("The devices that made movementIds"),
  revokedDeviceNumber: z.int().optional(),
  revokedDeviceLabel: z.string().optional(),
});

export const cashVoidSchema = alertSchema.pick({
  staffId: true,
  staffName: true,
  amountMinor: true,
  movementIds: true,
  movementCount: true,
});
