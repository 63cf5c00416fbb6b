import { executeStatement, queryRow } from "../../database/query.js";
import { ApiError } from "../../errors.js";

const WRITE_PROBE_INTERVAL_MS = 5000;

// A new table needs a new disk block. An update would reuse free space and succeed on a full disk.
const WRITE_PROBE = "CREATE TEMPORARY TABLE write_probe ON COMMIT DROP AS SELECT 1";

/** Returns a function that throws `database_unavailable` unless the database accepts writes. */
export function createHealthCheck({ pool, clock }) {
  let lastWriteTimeMs = -Infinity;

  return async function checkHealth() {
    const { transactionReadOnly } = await queryRow(pool, "SHOW transaction_read_only");
    if (transactionReadOnly === "on") {
      throw new ApiError("database_unavailable", { message: "The database is read-only" });
    }
    // The route is public, so the request rate must not set the write rate.
    if (Math.abs(clock.now() - lastWriteTimeMs) < WRITE_PROBE_INTERVAL_MS) return;
    await executeStatement(pool, WRITE_PROBE);
    lastWriteTimeMs = clock.now();
  };
}
