import { applyMigrations } from "@naqra/server/database/migrations";
import { createPool } from "@naqra/server/database/createPool";
import { seedDemoVenues } from "../seed/seedDemoVenues.js";
import { createDevelopmentConfig } from "./config.js";
import { createDatabase, getDatabaseUrl, hasDatabase } from "./database.js";

/**
 * Creates, migrates and seeds the database, skipping completed steps. The seeded movements
 * end at `nowMs`. `seededVenues` lists only the venues that this call created.
 */
export async function prepareDemoDatabase({ databaseName, nowMs = Date.now() }) {
  if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);

  const databaseUrl = getDatabaseUrl(databaseName);
  const pool = createPool(databaseUrl, { queryTimeoutMs: 0 });
  try {
    await applyMigrations(pool);
    const config = createDevelopmentConfig({ databaseUrl });
    return { databaseUrl, seededVenues: await seedDemoVenues({ pool, config, nowMs }) };
  } finally {
    await pool.end();
  }
}
