import { z } from "zod";
import { responseIdSchema, responseTimeSchema } from "../../lib/responses.js";
import { boundDeviceSchema } from "../devices/responses.js";
import { standSchema } from "../stands/responses.js";
import { venueSchema } from "../venues/responses.js";

const pairingCodeRecordSchema = z.object({
  id: responseIdSchema,
  role: z.enum(["stand", "entrance"]),
  standId: responseIdSchema.nullable(),
  standName: z.string().nullable(),
  codeSuffix: z.string().nullable(),
  createdAt: responseTimeSchema,
  expiresAt: responseTimeSchema,
});

const usedPairingCodeSchema = pairingCodeRecordSchema.extend({
  deviceId: responseIdSchema,
  deviceNumber: z.int(),
  deviceLabel: z.string(),
});

export const pairingCodeListSchema = z.object({
  pairingCodes: z.array(pairingCodeRecordSchema),
  usedPairingCodes: z.array(usedPairingCodeSchema),
});

export const createdPairingCodeSchema = z.object({
  pairingCode: pairingCodeRecordSchema,
  code: z.string(),
});

export const pairingTargetSchema = z.object({
  role: pairingCodeRecordSchema.shape.role,
  venue: venueSchema.pick({ id: true, name: true, type: true }),
  stand: standSchema.pick({ id: true, name: true }).nullable(),
});

export const pairedDeviceSchema = boundDeviceSchema.extend({
  firstStaffId: responseIdSchema.optional(),
  earlierSetup: z
    .object({ standName: z.string(), staffName: z.string().nullable() })
    .optional()
    .describe("What applies instead, when a repeated request has another newStand"),
});
