import { z } from "zod";
import { languageQuerySchema } from "../../lib/pageLanguage.js";
import { createFileResponse } from "../../lib/responses.js";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { PAGE_HELMET_OPTIONS, renderBalancePage } from "./page.js";
import { getBalanceContent, getBalanceUrl } from "./service.js";

export default async function registerBalancePageRoutes(app) {
  app.post("/cards/:id/balance-link", {
    config: { roles: ["entrance", "manager"] },
    schema: { params: idParamsSchema, response: { 200: z.object({ url: z.string().nullable() }) } },
    async handler({ context, caller, params }) {
      return { url: await getBalanceUrl(context, caller, params.id) };
    },
  });

  app.get("/balance/:token", {
    config: { roles: ["anyone"] },
    schema: {
      params: z.object({ token: z.string() }),
      querystring: languageQuerySchema,
      response: createFileResponse("text/html"),
    },
    helmet: PAGE_HELMET_OPTIONS,
    async handler({ context, params, query }, reply) {
      const content = await getBalanceContent(context, params.token);
      const language = query.lang ?? content.card.termsLang ?? "ar";
      reply.type("text/html; charset=utf-8");
      return renderBalancePage(content, language);
    },
  });
}
