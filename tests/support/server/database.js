import { randomBytes } from "node:crypto";
import { applyMigrations } from "@naqra/server/database/migrations";
import { createPool } from "@naqra/server/database/createPool";
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryMaintenanceDatabase,
} from "../../../dev/server/database.js";

export function generateDatabaseName() {
  return `naqra_test_${randomBytes(6).toString("hex")}`;
}

/** Creates a database on the server at DATABASE_URL. The caller must call `drop()`. */
export async function createEmptyDatabase({ encoding } = {}) {
  const name = generateDatabaseName();
  if (encoding) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${name} ENCODING '${encoding}' LOCALE 'C' TEMPLATE template0`,
    );
  } else {
    await createDatabase(name);
  }
  const url = getDatabaseUrl(name);
  const pool = createPool(url);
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

/**
 * Creates a migrated database. No test crashes PostgreSQL, so a commit waits for the disk only with
 * `isDurable`, which benchmarks set.
 */
export async function createTestDatabase({ encoding, isDurable } = {}) {
  const database = await createEmptyDatabase({ encoding });
  if (!isDurable) {
    await queryMaintenanceDatabase(`ALTER DATABASE ${database.name} SET synchronous_commit = off`);
  }
  await applyMigrations(database.pool);
  return database;
}
