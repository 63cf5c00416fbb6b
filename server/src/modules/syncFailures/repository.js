import { buildFilterSql } from "../../database/buildFilterSql.js";
import { executeStatement, queryRow, queryRows } from "../../database/query.js";
import { PAGE_SIZE } from "../../lib/pagination.js";

/** Each of `failures` is `{ status, code, json, hash }`. */
export function insertSyncFailures(database, device, failures, timeMs) {
  return executeStatement(
    database,
    `INSERT INTO sync_failures
       (venue_id, device_id, received_at, status, code, operation, operation_hash)
     SELECT $1, $2, $3, * FROM unnest($4::text[], $5::text[], $6::json[], $7::text[])`,
    [
      device.venueId,
      device.id,
      new Date(timeMs),
      failures.map(({ status }) => status),
      failures.map(({ code }) => code),
      failures.map(({ json }) => json),
      failures.map(({ hash }) => hash),
    ],
  );
}

/** Returns those of `hashes` that the device's stored or recently omitted failures have. */
export async function listKnownHashes(database, deviceId, hashes) {
  const rows = await queryRows(
    database,
    `SELECT hash FROM sync_failures, unnest(omitted_hashes || operation_hash) AS hash
     WHERE device_id = $1 AND hash = ANY($2)`,
    [deviceId, hashes],
  );
  return rows.map(({ hash }) => hash);
}

export async function countStoredFailures(database, deviceId) {
  const { count } = await queryRow(
    database,
    "SELECT count(*) FROM sync_failures WHERE device_id = $1 AND dismissed_at IS NULL",
    [deviceId],
  );
  return count;
}

/** Counts `hashes` on the device's newest listed failure, which keeps the last `maxHashCount`. */
export function addOmittedFailures(database, deviceId, { hashes, maxHashCount }) {
  return executeStatement(
    database,
    `UPDATE sync_failures SET
       omitted_count = omitted_count + cardinality($2::text[]),
       omitted_hashes = ($2::text[] || omitted_hashes)[:$3]
     WHERE id = (
       SELECT id FROM sync_failures WHERE device_id = $1 AND dismissed_at IS NULL
       ORDER BY sequence DESC LIMIT 1
     )`,
    [deviceId, hashes, maxHashCount],
  );
}

export function listSyncFailures(database, venueId, beforeSequence) {
  const { filterSql, values } = buildFilterSql([venueId, PAGE_SIZE + 1], {
    "sequence < ?": beforeSequence,
  });
  return queryRows(
    database,
    `SELECT
       failure.id, sequence, status, code, operation, omitted_count, received_at, device_id,
       devices.number AS device_number, devices.label AS device_label, stands.name AS stand_name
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

/** Includes the omitted failures. */
export async function countSyncFailures(database, venueId) {
  const { count } = await queryRow(
    database,
    `SELECT coalesce(sum(1 + omitted_count), 0) AS count FROM sync_failures
     WHERE venue_id = $1 AND dismissed_at IS NULL`,
    [venueId],
  );
  return count;
}

export function dismissSyncFailure(database, venueId, failureId, timeMs) {
  return queryRow(
    database,
    `UPDATE sync_failures SET dismissed_at = coalesce(dismissed_at, $3)
     WHERE venue_id = $1 AND id = $2 RETURNING sequence`,
    [venueId, failureId, new Date(timeMs)],
  );
}

export function dismissOlderSyncFailures(database, venueId, sequence, timeMs) {
  return executeStatement(
    database,
    `UPDATE sync_failures SET dismissed_at = $3
     WHERE venue_id = $1 AND dismissed_at IS NULL AND sequence < $2`,
    [venueId, sequence, new Date(timeMs)],
  );
}
