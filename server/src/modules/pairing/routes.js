import {
  appVersionSchema,
  idSchema,
  nameSchema,
  pairingCodeSchema,
} from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { NO_CONTENT_RESPONSE } from "../../lib/responses.js";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { signDeviceToken } from "../../lib/tokens.js";
import { createFailureLimitHooks } from "../../plugins/rateLimits.js";
import { newStandSchema } from "../stands/standSetup.js";
import { listUnusedPairingCodes, listUsedPairingCodes } from "./repository.js";
import {
  createdPairingCodeSchema,
  pairedDeviceSchema,
  pairingCodeListSchema,
  pairingTargetSchema,
} from "./responses.js";
import {
  createPairingCode,
  lookUpPairingCode,
  redeemPairingCode,
  revokePairingCode,
} from "./service.js";

const MAX_FAILURES_PER_ADDRESS = 30;

const newPairingCodeSchema = z.object({
  id: idSchema,
  role: z.enum(["stand", "entrance"]),
  standId: idSchema.nullable().default(null),
});

const redemptionSchema = z.object({
  code: pairingCodeSchema,
  deviceId: idSchema,
  label: nameSchema,
  appVersion: appVersionSchema,
  newStand: newStandSchema.optional(),
});

export default async function registerPairingRoutes(app) {
  const failureLimitHooks = createFailureLimitHooks(app, [{ max: MAX_FAILURES_PER_ADDRESS }]);

  app.get("/pairing-codes", {
    config: { roles: ["manager"] },
    schema: { response: { 200: pairingCodeListSchema } },
    async handler({ context, caller }) {
      return {
        pairingCodes: await listUnusedPairingCodes(
          context.pool,
          caller.venueId,
          context.clock.now(),
        ),
        usedPairingCodes: await listUsedPairingCodes(
          context.pool,
          caller.venueId,
          context.clock.now(),
        ),
      };
    },
  });

  app.post("/pairing-codes", {
    config: { roles: ["manager"] },
    schema: { body: newPairingCodeSchema, response: { 201: createdPairingCodeSchema } },
    async handler({ context, caller, body }, reply) {
      const { pairingCode, code } = await createPairingCode(context, caller, body);
      return reply.code(201).send({ pairingCode, code });
    },
  });

  app.delete("/pairing-codes/:id", {
    config: { roles: ["manager"] },
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    async handler({ context, caller, params }, reply) {
      await revokePairingCode(context, caller, params.id);
      return reply.code(204).send();
    },
  });

  app.post("/pairing-codes/lookup", {
    config: { roles: ["anyone"] },
    schema: { body: z.object({ code: pairingCodeSchema }), response: { 200: pairingTargetSchema } },
    ...failureLimitHooks,
    handler: ({ context, body }) => lookUpPairingCode(context, body.code),
  });

  app.post("/pairing-codes/redeem", {
    config: { roles: ["anyone"] },
    schema: { body: redemptionSchema, response: { 200: pairedDeviceSchema } },
    ...failureLimitHooks,
    async handler({ context, body }) {
      const { device, ...setup } = await redeemPairingCode(context, body);
      return { device, token: signDeviceToken(app.jwt, device), ...setup };
    },
  });
}
