import { getDatabaseName, getDatabaseUrl, queryMaintenanceDatabase } from "./database.js";

const URL_FORMAT = "postgres://USER:PASSWORD@HOST:5432/naqra_dev";

/** SQLSTATE class 28 is "invalid authorization". pg itself raises SASL for a missing password. */
function isAuthenticationError(error) {
  return error.code?.startsWith("28") || error.message.startsWith("SASL");
}

function describeConnectionError(error) {
  const { host, username } = new URL(getDatabaseUrl());
  if (isAuthenticationError(error)) {
    return [
      `PostgreSQL at ${host} refused the role "${username}" (${error.message}).`,
      `Set DATABASE_URL to a role that can create databases: ${URL_FORMAT}`,
      "To create one, run this as a PostgreSQL superuser: createuser --createdb --pwprompt naqra",
    ].join("\n");
  }
  return [
    `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}).`,
    'Start it ("sudo service postgresql start", or "brew services start postgresql" on macOS),',
    `or set DATABASE_URL to another server: ${URL_FORMAT}`,
  ].join("\n");
}

/** Throws an error whose message says how to make PostgreSQL available. */
export async function assertPostgresAvailable() {
  const url = process.env.DATABASE_URL;
  if (url && !(/^postgres(ql)?:\/\//.test(url) && URL.canParse(url) && getDatabaseName())) {
    throw new Error(`DATABASE_URL must have the form ${URL_FORMAT}`);
  }
  try {
    await queryMaintenanceDatabase("SELECT 1");
  } catch (error) {
    throw new Error(describeConnectionError(error));
  }
}

export async function assertCanCreateDatabases() {
  const { rows } = await queryMaintenanceDatabase(
    "SELECT rolname, rolcreatedb, rolsuper FROM pg_roles WHERE rolname = current_user",
  );
  const [role] = rows;
  if (!role.rolcreatedb && !role.rolsuper) {
    throw new Error(
      `The PostgreSQL role "${role.rolname}" cannot create databases.\n` +
        `Run this as a PostgreSQL superuser: ALTER ROLE "${role.rolname}" CREATEDB;`,
    );
  }
}
