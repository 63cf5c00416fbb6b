import { MAX_CARDS_PER_SYNC, MAX_OPERATIONS_PER_SYNC } from "@naqra/domain/limits";
import { appVersionSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { DEVICE_ROLES } from "../../lib/routeOptions.js";
import { syncResponseSchema } from "./responses.js";
import { serializeSyncResponse } from "./serializeSyncResponse.js";
import { syncDevice } from "./service.js";

const SYNC_BODY_LIMIT_BYTES = 1024 * 1024;

const syncRequestSchema = z.object({
  operations: z.array(z.unknown()).max(MAX_OPERATIONS_PER_SYNC).default([]),
  remainingOperationCount: z.int32().min(0).default(0),
  cardCursor: z.int().min(0).nullable().default(null),
  cardLimit: z.int().min(1).max(MAX_CARDS_PER_SYNC).default(MAX_CARDS_PER_SYNC),
  profileHash: z.string().nullish(),
  standDayHash: z.string().nullish(),
  deviceTimeMs: z.number().optional(),
  isClockSetBack: z.boolean().optional(),
  appVersion: appVersionSchema.nullish(),
});

export default async function registerSyncRoutes(app) {
  app.post("/sync", {
    config: { roles: DEVICE_ROLES, skipStaffCheck: true },
    bodyLimit: SYNC_BODY_LIMIT_BYTES,
    schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } },
    async handler({ context, caller, body }, reply) {
      const json = serializeSyncResponse(await syncDevice(context, caller, body));
      return reply.type("application/json; charset=utf-8").send(json);
    },
  });
}
