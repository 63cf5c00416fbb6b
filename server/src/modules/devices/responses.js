import { z } from "zod";
import { responseIdSchema, responseTimeSchema } from "../../lib/responses.js";
import { DEVICE_ROLES } from "../../lib/routeOptions.js";

export const deviceSchema = z.object({
  id: responseIdSchema,
  venueId: responseIdSchema,
  standId: responseIdSchema.nullable(),
  role: z.enum(DEVICE_ROLES),
  number: z.int(),
  label: z.string(),
  appVersion: z.string(),
  firstBoundAt: responseTimeSchema,
  lastSyncAt: responseTimeSchema.nullable(),
  queuedOperationCount: z.int(),
});

export const listedDeviceSchema = deviceSchema.extend({
  standName: z.string().nullable(),
  lastStaffName: z.string().nullable(),
});
export const deviceListSchema = z.object({ devices: z.array(listedDeviceSchema) });
export const boundDeviceSchema = z.object({ device: deviceSchema, token: z.string() });
