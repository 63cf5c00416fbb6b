import { newCashCountSchema, newCashEntrySchema } from "@naqra/domain/schemas/cash";
import { idSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { DEVICE_ROLES } from "../../lib/routeOptions.js";
import { getDrawers, getOwnShifts } from "./drawerViews.js";
import { cashCountSchema, cashEntrySchema, drawersSchema, ownShiftsSchema } from "./responses.js";
import { recordCashCount, recordCashEntry } from "./service.js";

export default async function registerCashRoutes(app) {
  app.get("/drawers", {
    config: { roles: ["manager"] },
    schema: {
      querystring: z.object({ dayId: idSchema.optional() }),
      response: { 200: drawersSchema },
    },
    handler: ({ context, caller, query }) => getDrawers(context, caller, query.dayId),
  });

  app.get("/shifts", {
    config: { roles: ["entrance", "stand"] },
    schema: { response: { 200: ownShiftsSchema } },
    handler: ({ context, caller }) => getOwnShifts(context, caller),
  });

  app.post("/cash-entries", {
    config: { roles: ["manager"] },
    schema: {
      body: newCashEntrySchema,
      response: { 201: z.object({ cashEntry: cashEntrySchema }) },
    },
    async handler({ context, caller, body }, reply) {
      return reply.code(201).send({ cashEntry: await recordCashEntry(context, caller, body) });
    },
  });

  app.post("/cash-counts", {
    config: { roles: DEVICE_ROLES },
    schema: {
      body: newCashCountSchema,
      response: { 201: z.object({ cashCount: cashCountSchema }) },
    },
    async handler({ context, caller, body }, reply) {
      return reply.code(201).send({ cashCount: await recordCashCount(context, caller, body) });
    },
  });
}
