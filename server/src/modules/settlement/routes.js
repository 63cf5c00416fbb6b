import { languageSchema } from "@naqra/domain/schemas/fields";
import { sendCsv } from "../../lib/csv.js";
import { createFileResponse } from "../../lib/responses.js";
import { dateRangeSchema, idParamsSchema } from "../../lib/routeOptions.js";
import { createSettlementReport, createStatementTable } from "./report.js";
import { reportRangeSchema, settlementSchema, statementSchema } from "./responses.js";
import { getFullRange, getSettlement } from "./service.js";
import { createStatementDocument } from "./statementDocument.js";
import { getStatement } from "./statementService.js";

export default async function registerSettlementRoutes(app) {
  app.get("/report-range", {
    config: { roles: ["stand", "manager"] },
    schema: { response: { 200: reportRangeSchema } },
    handler: ({ context, caller }) => getFullRange(context, caller),
  });

  app.get("/settlement", {
    config: { roles: ["manager"] },
    schema: { querystring: dateRangeSchema, response: { 200: settlementSchema } },
    handler: ({ context, caller, query }) => getSettlement(context, caller, query),
  });

  app.get("/settlement.csv", {
    config: { roles: ["manager"] },
    schema: { querystring: dateRangeSchema, response: createFileResponse("text/csv") },
    async handler({ context, caller, query }, reply) {
      return sendCsv(reply, createSettlementReport(await getSettlement(context, caller, query)));
    },
  });

  app.get("/stands/:id/statement", {
    config: { roles: ["stand", "manager"] },
    schema: {
      params: idParamsSchema,
      querystring: dateRangeSchema,
      response: { 200: statementSchema },
    },
    handler: ({ context, caller, params, query }) =>
      getStatement(context, caller, { ...query, standId: params.id }),
  });

  app.get("/stands/:id/statement.csv", {
    config: { roles: ["stand", "manager"] },
    schema: {
      params: idParamsSchema,
      querystring: dateRangeSchema.safeExtend({ lang: languageSchema.optional() }),
      response: createFileResponse("text/csv"),
    },
    async handler({ context, caller, params, query: { lang, ...range } }, reply) {
      const statement = await getStatement(context, caller, { ...range, standId: params.id });
      return sendCsv(
        reply,
        lang ? createStatementDocument(statement, lang) : createStatementTable(statement),
      );
    },
  });
}
