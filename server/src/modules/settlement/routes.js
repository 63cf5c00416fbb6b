import { dateSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { requireRecord } from "../../errors.js";
import { sendCsv } from "../../lib/csv.js";
import { createFileResponse } from "../../lib/responses.js";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { findStand } from "../stands/repository.js";
import { createSettlementReport, createStandStatement } from "./report.js";
import { settlementSchema } from "./responses.js";
import { getSettlement } from "./service.js";

const rangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "must not be before from" });

export default async function registerSettlementRoutes(app, context) {
  app.get("/settlement", {
    config: { roles: ["manager"] },
    schema: { querystring: rangeSchema, response: { 200: settlementSchema } },
    handler: ({ caller, query }) => getSettlement(context, caller, query),
  });

  app.get("/settlement.csv", {
    config: { roles: ["manager"] },
    schema: { querystring: rangeSchema, response: createFileResponse("text/csv") },
    async handler({ caller, query }, reply) {
      return sendCsv(reply, createSettlementReport(await getSettlement(context, caller, query)));
    },
  });

  app.get("/stands/:id/statement.csv", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      querystring: rangeSchema,
      response: createFileResponse("text/csv"),
    },
    async handler({ caller, params, query }, reply) {
      const stand = requireRecord(
        await findStand(context.pool, caller.venueId, params.id),
        "stand",
        params.id,
      );
      const settlement = await getSettlement(context, caller, query);
      return sendCsv(reply, createStandStatement(settlement, stand.id));
    },
  });
}
