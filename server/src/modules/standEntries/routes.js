import { reasonSchema } from "@naqra/domain/schemas/fields";
import { newStandEntrySchema, newStandFeesSchema } from "@naqra/domain/schemas/standEntry";
import { z } from "zod";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { standEntrySchema } from "./responses.js";
import { recordStandEntries, voidStandEntry } from "./service.js";

export default async function registerStandEntryRoutes(app) {
  app.post("/stands/:id/entries", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      body: newStandEntrySchema,
      response: { 201: z.object({ standEntry: standEntrySchema }) },
    },
    async handler({ context, caller, params, body }, reply) {
      const entry = { ...body, standId: params.id };
      const [standEntry] = await recordStandEntries(context, caller, [entry]);
      return reply.code(201).send({ standEntry });
    },
  });

  app.post("/stand-fees", {
    config: { roles: ["manager"] },
    schema: {
      body: newStandFeesSchema,
      response: { 201: z.object({ standEntries: z.array(standEntrySchema) }) },
    },
    async handler({ context, caller, body: { entries, amountMinor, reason } }, reply) {
      const fees = entries.map((entry) => ({ ...entry, type: "fee", amountMinor, reason }));
      return reply
        .code(201)
        .send({ standEntries: await recordStandEntries(context, caller, fees) });
    },
  });

  app.post("/stand-entries/:id/void", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      body: z.object({ reason: reasonSchema }),
      response: { 200: z.object({ standEntry: standEntrySchema }) },
    },
    async handler({ context, caller, params, body }) {
      return { standEntry: await voidStandEntry(context, caller, params.id, body.reason) };
    },
  });
}
