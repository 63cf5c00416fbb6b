import { executeStatement } from "../../database/query.js";

export default async function registerHealthRoutes(app, { pool }) {
  app.get("/health", { config: { roles: ["anyone"] } }, async () => {
    await executeStatement(pool, "SELECT 1");
    return { status: "ok" };
  });

  app.get("/openapi.json", { config: { roles: ["anyone"] } }, async () => app.swagger());
}
