import { appVersionSchema, idSchema, nameSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { NO_CONTENT_RESPONSE } from "../../lib/responses.js";
import { DEVICE_ROLES, idParamsSchema } from "../../lib/routeOptions.js";
import { signDeviceToken } from "../../lib/tokens.js";
import { listActiveDevices } from "./repository.js";
import { boundDeviceSchema, deviceListSchema, deviceSchema } from "./responses.js";
import { bindDevice, renameDevice, revokeDevice } from "./service.js";

const bindingSchema = z.object({
  role: z.enum(DEVICE_ROLES),
  standId: idSchema.nullable().default(null),
  label: nameSchema,
  appVersion: appVersionSchema,
});

export default async function registerDeviceRoutes(app) {
  app.get("/devices", {
    config: { roles: ["manager"] },
    schema: { response: { 200: deviceListSchema } },
    async handler({ context, caller }) {
      return { devices: await listActiveDevices(context.pool, caller.venueId) };
    },
  });

  app.put("/devices/:id", {
    config: { roles: ["account"] },
    schema: { params: idParamsSchema, body: bindingSchema, response: { 200: boundDeviceSchema } },
    async handler({ context, caller, params, body }) {
      const device = await bindDevice(context, caller, { ...body, id: params.id });
      return { device, token: signDeviceToken(app.jwt, device) };
    },
  });

  app.patch("/devices/:id", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      body: z.strictObject({ label: nameSchema }),
      response: { 200: z.object({ device: deviceSchema }) },
    },
    async handler({ context, caller, params, body }) {
      return { device: await renameDevice(context, caller, params.id, body.label) };
    },
  });

  app.delete("/devices/:id", {
    config: { roles: ["manager"] },
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    async handler({ context, caller, params }, reply) {
      await revokeDevice(context, caller, params.id);
      return reply.code(204).send();
    },
  });

  // A locked device has no signed-in staff member, so it signs out with the venue account.
  app.post("/devices/:id/logout", {
    config: { roles: ["account"] },
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    async handler({ context, caller, params }, reply) {
      await revokeDevice(context, caller, params.id);
      return reply.code(204).send();
    },
  });

  // A signed-out device revokes itself, so that it does not block closing the day.
  app.post("/auth/logout", {
    config: { roles: DEVICE_ROLES },
    schema: { response: NO_CONTENT_RESPONSE },
    async handler({ context, caller }, reply) {
      await revokeDevice(context, caller, caller.device.id);
      return reply.code(204).send();
    },
  });
}
