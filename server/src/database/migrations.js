import { readdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { acquireClient, queryRow, queryRows } from "./query.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool) {
  const client = await acquireClient(pool);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}

export async function assertMigrated(pool) {
  const { tableName } = await queryRow(pool, "SELECT to_regclass('migrations') AS table_name");
  const appliedMigrations = tableName ? await queryRows(pool, "SELECT name FROM migrations") : [];
  const appliedFileNames = appliedMigrations.map(({ name }) => `${name}.sql`);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingFileName = fileNames.find((fileName) => !appliedFileNames.includes(fileName));
  if (pendingFileName) {
    throw new Error(`Migration ${pendingFileName} is not applied. Run "npm run migrate" first.`);
  }
}
