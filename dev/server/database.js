import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/naqra_dev";

/** Returns DATABASE_URL or its default, optionally for another database on the same server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName() {
  return decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
}

/** Runs one statement on the server's maintenance database. */
export async function queryMaintenanceDatabase(text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName) {
  const { rowCount } = await queryMaintenanceDatabase(
    "SELECT FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  return rowCount > 0;
}

export function createDatabase(databaseName, templateName = "template0") {
  const database = pg.escapeIdentifier(databaseName);
  const template = pg.escapeIdentifier(templateName);
  return queryMaintenanceDatabase(
    `CREATE DATABASE ${database} ENCODING 'UTF8' TEMPLATE ${template}`,
  );
}

export function dropDatabase(databaseName) {
  return queryMaintenanceDatabase(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
