import pg from "pg";
import { ApiError } from "../errors.js";

// SQLSTATE classes and codes for a lost or refused connection, a missing database, exhausted
// resources, a shutdown, a read-only standby and a transaction timeout.
const UNAVAILABLE_SQLSTATE = /^(08|28|55000|3D|53|57|25006|25P03)/;

/** The driver reports a network failure or a timeout as an error without a SQLSTATE. */
function translateDriverError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code);
  return isStatementError ? error : new ApiError("database_unavailable", { cause: error });
}

function toCamelCase(columnName) {
  return columnName.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

/** Runs a statement on a pool or a client, and returns `{ fields, rows }` with rows as arrays. */
export async function executeStatement(database, text, values) {
  try {
    return await database.query({ text, values, rowMode: "array" });
  } catch (error) {
    throw translateDriverError(error);
  }
}

/** Returns the rows of a statement as objects with camelCase keys. */
export async function queryRows(database, text, values) {
  const { fields, rows } = await executeStatement(database, text, values);
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((row) => {
    const record = {};
    keys.forEach((key, index) => {
      record[key] = row[index];
    });
    return record;
  });
}

/** Returns the first row of a statement, or undefined. */
export async function queryRow(database, text, values) {
  const [row] = await queryRows(database, text, values);
  return row;
}

export async function acquireClient(pool) {
  try {
    return await pool.connect();
  } catch (error) {
    throw new ApiError("database_unavailable", { cause: error });
  }
}

export async function runTransaction(pool, callback, mode = "ISOLATION LEVEL READ COMMITTED") {
  const client = await acquireClient(pool);
  let isClientBroken = false;
  try {
    await executeStatement(client, `BEGIN ${mode}`);
    const result = await callback(client);
    await executeStatement(client, "COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => {
      isClientBroken = true;
    });
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}

/** Runs `callback(client)` so that all of its queries see the same committed state. */
export function readSnapshot(pool, callback) {
  return runTransaction(pool, callback, "ISOLATION LEVEL REPEATABLE READ READ ONLY");
}
