import { idSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { pageQuerySchema } from "../../lib/pagination.js";
import { NO_CONTENT_RESPONSE } from "../../lib/responses.js";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { syncFailurePageSchema } from "./responses.js";
import { dismissFailure, dismissFailuresThrough, getSyncFailurePage } from "./service.js";

export default async function registerSyncFailureRoutes(app) {
  app.get("/sync-failures", {
    config: { roles: ["manager"] },
    schema: { querystring: pageQuerySchema, response: { 200: syncFailurePageSchema } },
    handler: ({ context, caller, query }) => getSyncFailurePage(context, caller, query.cursor),
  });

  app.post("/sync-failures/:id/dismiss", {
    config: { roles: ["manager"] },
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    async handler({ context, caller, params }, reply) {
      await dismissFailure(context, caller, params.id);
      return reply.code(204).send();
    },
  });

  app.post("/sync-failures/dismiss", {
    config: { roles: ["manager"] },
    schema: { body: z.object({ newestFailureId: idSchema }), response: NO_CONTENT_RESPONSE },
    async handler({ context, caller, body }, reply) {
      await dismissFailuresThrough(context, caller, body.newestFailureId);
      return reply.code(204).send();
    },
  });
}
