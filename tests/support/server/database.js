import { randomBytes } from "node:crypto";
import { applyMigrations } from "@naqra/server/database/migrations";
import { createPool } from "@naqra/server/database/pool";
import { createDatabase, dropDatabase, getDatabaseUrl } from "../../../dev/server/database.js";

export function generateDatabaseName() {
  return `naqra_test_${randomBytes(6).toString("hex")}`;
}

/** Creates a migrated database on the server at DATABASE_URL. The caller must call `drop()`. */
export async function createTestDatabase() {
  const name = generateDatabaseName();
  await createDatabase(name);
  const url = getDatabaseUrl(name);
  const pool = createPool(url);
  await applyMigrations(pool);
  return {
    name,
    url,
    pool,
    async drop() {
      await pool.end();
      await dropDatabase(name);
    },
  };
}
