import { dateSchema, idSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { sendCsv } from "../../lib/csv.js";
import { cursorSchema } from "../../lib/pagination.js";
import { createFileResponse } from "../../lib/responses.js";
import { cardPageSchema } from "../cards/responses.js";
import { createLeftoverReport } from "./report.js";
import { leftoverTotalsSchema, writeOffSchema } from "./responses.js";
import {
  getAllLeftoverCards,
  getLeftoverCardPage,
  getLeftoverTotals,
  runWriteOff,
} from "./service.js";

const cutoffSchema = z.object({ before: dateSchema });

const writeOffRequestSchema = z.strictObject({
  id: idSchema,
  before: dateSchema,
  expectedCardCount: z.int().min(0).optional(),
  expectedBalanceMinor: z.int().optional(),
  maxCardCount: z.int().min(1).optional().describe("The most cards that this request processes"),
});

export default async function registerWriteOffRoutes(app) {
  app.get("/leftover-cards", {
    config: { roles: ["manager"] },
    schema: {
      querystring: cutoffSchema.extend({ cursor: cursorSchema }),
      response: { 200: cardPageSchema },
    },
    handler: ({ context, caller, query }) => getLeftoverCardPage(context, caller, query),
  });

  app.get("/leftover-cards/totals", {
    config: { roles: ["manager"] },
    schema: { querystring: cutoffSchema, response: { 200: leftoverTotalsSchema } },
    handler: ({ context, caller, query }) => getLeftoverTotals(context, caller, query.before),
  });

  app.get("/leftover-cards.csv", {
    config: { roles: ["manager"] },
    schema: { querystring: cutoffSchema, response: createFileResponse("text/csv") },
    async handler({ context, caller, query }, reply) {
      const leftovers = await getAllLeftoverCards(context, caller, query.before);
      return sendCsv(reply, createLeftoverReport(leftovers));
    },
  });

  app.post("/write-offs", {
    config: { roles: ["manager"] },
    schema: { body: writeOffRequestSchema, response: { 200: writeOffSchema } },
    handler: ({ context, caller, body }) => runWriteOff(context, caller, body),
  });
}
