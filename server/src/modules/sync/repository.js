import { buildFilterSql } from "../../database/buildFilterSql.js";
import { executeStatement, queryRow, queryRows } from "../../database/query.js";
import { PAGE_SIZE } from "../../lib/pagination.js";
import { computeFingerprint } from "../../lib/sha256.js";

/** Stores each of `failures` once, however often the device sends its operation. */
export function insertSyncFailures(database, device, failures, timeMs) {
  const operationTexts = failures.map(({ operation }) => JSON.stringify(operation));
  return executeStatement(
    database,
    `INSERT INTO sync_failures
       (venue_id, device_id, received_at, status, code, operation, operation_hash)
     SELECT $1, $2, $3, * FROM unnest($4::text[], $5::text[], $6::json[], $7::text[])
     ON CONFLICT DO NOTHING`,
    [
      device.venueId,
      device.id,
      new Date(timeMs),
      failures.map(({ result }) => result.status),
      failures.map(({ result }) => result.code),
      operationTexts,
      operationTexts.map(computeFingerprint),
    ],
  );
}

export function listSyncFailures(database, venueId, beforeSequence) {
  const { filterSql, values } = buildFilterSql([venueId, PAGE_SIZE + 1], {
    "sequence < ?": beforeSequence,
  });
  return queryRows(
    database,
    `SELECT
       failure.id, sequence, status, code, operation, received_at, device_id,
       devices.label AS device_label, stands.name AS stand_name
     FROM sync_failures AS failure
     JOIN devices ON devices.id = device_id
     LEFT JOIN stands ON stands.id = devices.stand_id
     WHERE failure.venue_id = $1 AND dismissed_at IS NULL AND ${filterSql}
     ORDER BY sequence DESC LIMIT $2`,
    values,
  );
}

export function listMovementAmounts(database, venueId, movementIds) {
  return queryRows(
    database,
    "SELECT id, amount_minor FROM movements WHERE venue_id = $1 AND id = ANY($2)",
    [venueId, movementIds],
  );
}

export async function countSyncFailures(database, venueId) {
  const { count } = await queryRow(
    database,
    "SELECT count(*) FROM sync_failures WHERE venue_id = $1 AND dismissed_at IS NULL",
    [venueId],
  );
  return count;
}

export function dismissSyncFailure(database, venueId, failureId, timeMs) {
  return queryRow(
    database,
    `UPDATE sync_failures SET dismissed_at = coalesce(dismissed_at, $3)
     WHERE venue_id = $1 AND id = $2 RETURNING id`,
    [venueId, failureId, new Date(timeMs)],
  );
}

/** Returns a stand's totals for one business date, as groups for `@naqra/domain/dayTotals`. */
export function listStandGroups(database, venueId, { standId, businessDate }) {
  return queryRows(
    database,
    `SELECT type, movement_count, amount_minor FROM day_totals
     WHERE day_id = ANY(ARRAY(SELECT id FROM days WHERE venue_id = $1 AND date = $2))
       AND stand_id = $3`,
    [venueId, businessDate, standId],
  );
}
