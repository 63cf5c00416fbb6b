import { z } from "zod";
import { executeStatement } from "../../database/query.js";

export default async function registerHealthRoutes(app, { pool }) {
  app.get("/health", {
    config: { roles: ["anyone"] },
    schema: { response: { 200: z.object({ status: z.literal("ok") }) } },
    async handler() {
      await executeStatement(pool, "SELECT 1");
      return { status: "ok" };
    },
  });

  app.get("/openapi.json", {
    config: { roles: ["anyone"] },
    schema: { response: { 200: z.looseObject({ openapi: z.string() }) } },
    handler: async () => app.swagger(),
  });
}
