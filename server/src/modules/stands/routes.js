import { idSchema } from "@naqra/domain/schemas/fields";
import { MAX_SELECTED_STAND_COUNT } from "@naqra/domain/schemas/standEntry";
import { priceListSchema, standSettingsSchema } from "@naqra/domain/schemas/venue";
import { z } from "zod";
import { NO_CONTENT_RESPONSE } from "../../lib/responses.js";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { listStands } from "./repository.js";
import { createdStandSchema, standDaySchema, standListSchema, standSchema } from "./responses.js";
import {
  archiveStands,
  changeStandPrices,
  changeStandSettings,
  createStand,
  getStandDay,
} from "./service.js";
import { newStandSchema } from "./standSetup.js";

export default async function registerStandRoutes(app) {
  app.get("/stands", {
    config: { roles: ["account", "manager"] },
    schema: { response: { 200: standListSchema } },
    async handler({ context, caller }) {
      return { stands: await listStands(context.pool, caller.venueId) };
    },
  });

  app.post("/stands", {
    config: { roles: ["account", "manager"] },
    schema: { body: newStandSchema, response: { 201: createdStandSchema } },
    async handler({ context, caller, body }, reply) {
      const { stand, staffMember } = await createStand(context, caller, body);
      return reply.code(201).send({ stand, staffMember });
    },
  });

  app.patch("/stands/:id", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      body: standSettingsSchema.extend({ archived: z.boolean() }).partial().strict(),
      response: { 200: z.object({ stand: standSchema }) },
    },
    async handler({ context, caller, params, body }) {
      return { stand: await changeStandSettings(context, caller, params.id, body) };
    },
  });

  app.post("/stands/archive", {
    config: { roles: ["manager"] },
    schema: {
      body: z.object({ standIds: z.array(idSchema).min(1).max(MAX_SELECTED_STAND_COUNT) }),
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ context, caller, body }, reply) {
      await archiveStands(context, caller, body.standIds);
      return reply.code(204).send();
    },
  });

  app.put("/stands/:id/prices", {
    config: { roles: ["stand", "manager"] },
    schema: {
      params: idParamsSchema,
      body: z.object({
        prices: priceListSchema,
        pricesVersion: z.int32().nonnegative().optional(),
      }),
      response: { 200: z.object({ stand: standSchema }) },
    },
    async handler({ context, caller, params, body }) {
      return { stand: await changeStandPrices(context, caller, params.id, body) };
    },
  });

  app.get("/stands/:id/today", {
    config: { roles: ["stand", "manager"] },
    schema: { params: idParamsSchema, response: { 200: standDaySchema } },
    handler: ({ context, caller, params }) => getStandDay(context, caller, params.id),
  });
}
