import { z } from "zod";
import { DEVICE_ROLES } from "../../lib/routeOptions.js";

export const deviceSchema = z.object({
  id: z.guid(),
  venueId: z.guid(),
  standId: z.guid().nullable(),
  role: z.enum(DEVICE_ROLES),
  number: z.int(),
  label: z.string(),
  appVersion: z.string(),
  firstBoundAt: z.iso.datetime(),
  lastSyncAt: z.iso.datetime().nullable(),
  queuedOperationCount: z.int(),
});

export const listedDeviceSchema = deviceSchema.extend({
  standName: z.string().nullable(),
  lastStaffName: z.string().nullable(),
});
export const deviceListSchema = z.object({ devices: z.array(listedDeviceSchema) });
export const boundDeviceSchema = z.object({ device: deviceSchema, token: z.string() });
