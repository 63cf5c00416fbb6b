import { bankReportListSchema } from "@naqra/domain/schemas/cash";
import { idSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { sendCsv } from "../../lib/csv.js";
import { pageQuerySchema } from "../../lib/pagination.js";
import { createFileResponse } from "../../lib/responses.js";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { closeDay, closeEarlierDays, getEarlierDays } from "./closingService.js";
import { createDayReport } from "./report.js";
import { dayDetailsSchema, dayPageSchema, daySchema, earlierDaysSchema } from "./responses.js";
import { getDayDetails, getDayPage } from "./service.js";

const readinessSchema = z.object({ syncedSince: z.iso.datetime({ offset: true }).optional() });

const overrideSchema = readinessSchema.extend({
  overrideUnsynced: z.boolean().default(false),
  overriddenDeviceIds: z.array(idSchema).optional(),
});

const closeRequestSchema = overrideSchema.extend({
  cashExpectedMinor: z.int(),
  cashCountedMinor: z.int().min(0).nullable(),
  bankReports: bankReportListSchema.default([]),
});

export default async function registerDayRoutes(app) {
  app.get("/days", {
    config: { roles: ["manager"] },
    schema: { querystring: pageQuerySchema, response: { 200: dayPageSchema } },
    handler: ({ context, caller, query }) => getDayPage(context, caller, query.cursor),
  });

  app.get("/days/:id", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      querystring: readinessSchema,
      response: { 200: dayDetailsSchema },
    },
    handler: ({ context, caller, params, query }) =>
      getDayDetails(context, caller, params.id, query),
  });

  app.post("/days/:id/close", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      body: closeRequestSchema,
      response: { 200: z.object({ day: daySchema }) },
    },
    async handler({ context, caller, params, body }) {
      return { day: await closeDay(context, caller, params.id, body) };
    },
  });

  app.get("/earlier-days", {
    config: { roles: ["manager"] },
    schema: { querystring: readinessSchema, response: { 200: earlierDaysSchema } },
    handler: ({ context, caller, query }) => getEarlierDays(context, caller, query),
  });

  app.post("/earlier-days/close", {
    config: { roles: ["manager"] },
    schema: {
      body: overrideSchema.extend({ lastDate: z.iso.date() }),
      response: { 200: z.object({ closedDayCount: z.int() }) },
    },
    async handler({ context, caller, body }) {
      return { closedDayCount: await closeEarlierDays(context, caller, body) };
    },
  });

  app.get("/days/:id/report.csv", {
    config: { roles: ["manager"] },
    schema: { params: idParamsSchema, response: createFileResponse("text/csv") },
    async handler({ context, caller, params }, reply) {
      return sendCsv(reply, await createDayReport(context, caller, params.id));
    },
  });
}
