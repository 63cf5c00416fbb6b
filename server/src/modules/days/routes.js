import { z } from "zod";
import { sendCsv } from "../../lib/csv.js";
import { pageQuerySchema } from "../../lib/pagination.js";
import { createFileResponse } from "../../lib/responses.js";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { createDayReport } from "./report.js";
import { dayDetailsSchema, dayPageSchema, daySchema } from "./responses.js";
import { closeDay, getDayDetails, getDayPage } from "./service.js";

const closeRequestSchema = z.object({
  cashExpectedMinor: z.int(),
  cashCountedMinor: z.int().min(0),
  overrideUnsynced: z.boolean().default(false),
});

export default async function registerDayRoutes(app, context) {
  app.get("/days", {
    config: { roles: ["manager"] },
    schema: { querystring: pageQuerySchema, response: { 200: dayPageSchema } },
    handler: ({ caller, query }) => getDayPage(context, caller, query.cursor),
  });

  app.get("/days/:id", {
    config: { roles: ["manager"] },
    schema: { params: idParamsSchema, response: { 200: dayDetailsSchema } },
    handler: ({ caller, params }) => getDayDetails(context, caller, params.id),
  });

  app.post("/days/:id/close", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      body: closeRequestSchema,
      response: { 200: z.object({ day: daySchema }) },
    },
    async handler({ caller, params, body }) {
      return { day: await closeDay(context, caller, params.id, body) };
    },
  });

  app.get("/days/:id/report.csv", {
    config: { roles: ["manager"] },
    schema: { params: idParamsSchema, response: createFileResponse("text/csv") },
    async handler({ caller, params }, reply) {
      return sendCsv(reply, await createDayReport(context, caller, params.id));
    },
  });
}
