import { compareNames } from "@naqra/domain/text";
import { executeStatement, prepareStatement, queryRow, queryRows } from "../../database/query.js";

const SELECT_ACTIVE_DEVICES = prepareStatement(`
  SELECT id, venue_id, stand_id, role, token_version, first_bound_at
  FROM devices WHERE id = ANY($1) AND revoked_at IS NULL`);

export function findActiveDevices(database, deviceIds) {
  return queryRows(database, SELECT_ACTIVE_DEVICES, [deviceIds]);
}

export function findDevice(database, venueId, deviceId) {
  return queryRow(database, "SELECT * FROM devices WHERE venue_id = $1 AND id = $2", [
    venueId,
    deviceId,
  ]);
}

export async function listActiveDevices(database, venueId) {
  const devices = await queryRows(
    database,
    `SELECT *, (SELECT name FROM stands WHERE id = stand_id) AS stand_name
     FROM devices WHERE venue_id = $1 AND revoked_at IS NULL ORDER BY first_bound_at, id`,
    [venueId],
  );
  return devices.sort((first, second) => compareNames(first.standName, second.standName));
}

/** Invalidates the device's earlier tokens. Returns undefined when another venue has `id`. */
export function upsertDevice(database, { id, venueId, standId, role, label, appVersion, timeMs }) {
  return queryRow(
    database,
    `INSERT INTO devices (id, venue_id, stand_id, role, label, app_version, first_bound_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET
       stand_id = $3, role = $4, label = $5, app_version = $6,
       token_version = devices.token_version + 1, revoked_at = NULL, is_signed_out = false
     WHERE devices.venue_id = $2
     RETURNING *`,
    [id, venueId, standId, role, label, appVersion, new Date(timeMs)],
  );
}

export function markDeviceRevoked(database, deviceId, { timeMs, isSignedOut }) {
  return executeStatement(
    database,
    "UPDATE devices SET revoked_at = $2, is_signed_out = $3 WHERE id = $1",
    [deviceId, new Date(timeMs), isSignedOut],
  );
}

export function markDeviceSynced(database, deviceId, { timeMs, queuedOperationCount, appVersion }) {
  return executeStatement(
    database,
    `UPDATE devices SET
       last_sync_at = $2, queued_operation_count = $3, app_version = coalesce($4, app_version)
     WHERE id = $1`,
    [deviceId, new Date(timeMs), queuedOperationCount, appVersion],
  );
}
