import { z } from "zod";
import { createHealthCheck } from "./createHealthCheck.js";

export default async function registerHealthRoutes(app, { getPoolShare, clock }) {
  const checkHealth = createHealthCheck({ pool: getPoolShare("/health"), clock });

  app.get("/health", {
    config: { roles: ["anyone"] },
    schema: { response: { 200: z.object({ status: z.literal("ok") }) } },
    async handler() {
      await checkHealth();
      return { status: "ok" };
    },
  });

  app.get("/openapi.json", {
    config: { roles: ["anyone"] },
    schema: { response: { 200: z.looseObject({ openapi: z.string() }) } },
    handler: async () => app.swagger(),
  });
}
