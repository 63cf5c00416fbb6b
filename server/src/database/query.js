import { camelCase } from "es-toolkit";
import pg from "pg";
import { ApiError } from "../errors.js";
import { computeFingerprint } from "../lib/sha256.js";

// SQLSTATE classes and codes for a lost or refused connection, a missing database, exhausted
// resources, a shutdown, an I/O error, a read-only standby, a deadlock and each timeout.
const UNAVAILABLE_SQLSTATE = /^(08|28|55000|3D|53|57|58|25006|40|25P03|55P03)/;
const FAILED_TRANSACTION_SQLSTATE = "25P02";

const latestErrorsByClient = new WeakMap();

/**
 * The statements that follow a failed one in its transaction all fail with one SQLSTATE, and a
 * `Promise.all` may reject with any of them. Returns the error that failed the transaction.
 */
function getOriginalError(client, error) {
  if (error.code !== FAILED_TRANSACTION_SQLSTATE) latestErrorsByClient.set(client, error);
  return latestErrorsByClient.get(client) ?? error;
}

/** The driver reports a network failure or a timeout as an error without a SQLSTATE. */
function translateDriverError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code);
  return isStatementError ? error : new ApiError("database_unavailable", { cause: error });
}

/**
 * Returns a statement that each connection parses once. PostgreSQL may then reuse one plan for all
 * parameter values, so use it only for inserts and lookups by key.
 */
export function prepareStatement(text) {
  return { name: computeFingerprint(text), text };
}

/**
 * Runs `statement`, which is SQL text or a result of `prepareStatement`, on a pool or a client.
 * Returns `{ fields, rows }` with rows as arrays.
 */
export async function executeStatement(database, statement, values) {
  const { name, text } = typeof statement === "string" ? { text: statement } : statement;
  try {
    return await database.query({ name, text, values, rowMode: "array" });
  } catch (error) {
    throw translateDriverError(getOriginalError(database, error));
  }
}

/** Returns the rows of a statement as objects with camelCase keys. */
export async function queryRows(database, statement, values) {
  const { fields, rows } = await executeStatement(database, statement, values);
  const keys = fields.map((field) => camelCase(field.name));
  // The driver keeps `rows` reachable until the next full garbage collection, so it is emptied.
  return rows.splice(0).map((row) => {
    const record = {};
    keys.forEach((key, index) => {
      record[key] = row[index];
    });
    return record;
  });
}

/** Returns the first row of a statement, or undefined. */
export async function queryRow(database, statement, values) {
  const [row] = await queryRows(database, statement, values);
  return row;
}

export async function acquireClient(pool) {
  try {
    return await pool.connect();
  } catch (error) {
    throw new ApiError("database_unavailable", { cause: error });
  }
}

/**
 * Returns false when the connection must be closed instead, which also rolls back. After a database
 * error it may be outside a transaction, or hold a prepared statement that a migration outdated.
 */
async function tryRollback(client, error) {
  if (!(error instanceof ApiError) || error.code === "database_unavailable") return false;
  return client.query("ROLLBACK").then(
    () => true,
    () => false,
  );
}

export async function runTransaction(pool, callback, mode = "ISOLATION LEVEL READ COMMITTED") {
  const client = await acquireClient(pool);
  try {
    // BEGIN shares a round trip with the callback's first statements.
    const [, result] = await Promise.all([
      executeStatement(client, `BEGIN ${mode}`),
      callback(client),
    ]);
    await executeStatement(client, "COMMIT");
    client.release();
    return result;
  } catch (error) {
    const isReusable = await tryRollback(client, error);
    client.release(!isReusable);
    throw error;
  }
}

/** Runs `callback(client)` so that all of its queries see the same committed state. */
export function readSnapshot(pool, callback) {
  return runTransaction(pool, callback, "ISOLATION LEVEL REPEATABLE READ READ ONLY");
}
