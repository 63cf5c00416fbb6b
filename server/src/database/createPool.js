import pg from "pg";

export const CONNECTION_TIMEOUT_MS = 5000;
const LOCK_TIMEOUT_MS = 10_000;
const CLIENT_TIMEOUT_MARGIN_MS = 2000;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

const types = new pg.TypeOverrides();
// Every bigint column holds a safe integer, and dates and times travel as ISO 8601 strings.
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

// A lost connection also rejects its queries, and they report the error. Without a listener,
// the "error" event would terminate the process.
function ignoreConnectionError() {}

/** A `queryTimeoutMs` of 0 disables the timeouts, for migrations and maintenance commands. */
export function createPool(databaseUrl, { queryTimeoutMs = 15_000 } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    max: 10,
    // Concurrent queries on one client share a round trip and run in the order of the calls.
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostgreSQL must time out first, because a waiting backend outlives its client's connection.
    statement_timeout: queryTimeoutMs,
    lock_timeout: Math.min(queryTimeoutMs, LOCK_TIMEOUT_MS),
    // The client's own timeout covers a stalled network.
    query_timeout: queryTimeoutMs && queryTimeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    // Releases the venue lock if this process stops responding inside a transaction.
    idle_in_transaction_session_timeout: queryTimeoutMs,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return pool;
}
