import { readdir } from "node:fs/promises";
import { parse } from "node:path";
import { fileURLToPath } from "node:url";
import { acquireClient, queryRow, queryRows } from "./query.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

// SQL_ASCII stores UTF-8 bytes unchanged. Every other encoding lacks characters that users type.
const SUPPORTED_ENCODINGS = ["UTF8", "SQL_ASCII"];

async function assertSupportedEncoding(pool) {
  const { serverEncoding } = await queryRow(pool, "SHOW server_encoding");
  if (!SUPPORTED_ENCODINGS.includes(serverEncoding)) {
    throw new Error(
      `The database's encoding must be UTF8, received ${serverEncoding}. ` +
        'Create it with "createdb --encoding=UTF8 --locale=C --template=template0".',
    );
  }
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool) {
  // Imported here, so that a running server does not hold it in memory.
  const { runner } = await import("node-pg-migrate");
  await assertSupportedEncoding(pool);
  const client = await acquireClient(pool);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      // Several hosts may run the migrations at once during a deployment.
      advisoryLockMode: "wait",
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}

export async function assertMigrated(pool) {
  await assertSupportedEncoding(pool);
  const { tableName } = await queryRow(pool, "SELECT to_regclass('migrations') AS table_name");
  const appliedMigrations = tableName ? await queryRows(pool, "SELECT name FROM migrations") : [];
  const appliedNames = appliedMigrations.map(({ name }) => name);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingFileName = fileNames.find(
    (fileName) => !appliedNames.includes(parse(fileName).name),
  );
  if (pendingFileName) {
    throw new Error(`Migration ${pendingFileName} is not applied. Run "npm run migrate" first.`);
  }
}
