import { compareNames } from "@naqra/domain/text";
import { executeStatement, prepareStatement, queryRow, queryRows } from "../../database/query.js";

// Every request runs this statement, so the columns that only a sync needs have their own.
const SELECT_ACTIVE_DEVICES = prepareStatement(`
  SELECT id, venue_id, stand_id, role, last_staff_id, token_version
  FROM devices WHERE id = ANY($1) AND revoked_at IS NULL`);

const SELECT_SYNC_DETAILS = prepareStatement(
  "SELECT number, label, first_bound_at, last_sync_at FROM devices WHERE id = $1",
);

export function findActiveDevices(database, deviceIds) {
  return queryRows(database, SELECT_ACTIVE_DEVICES, [deviceIds]);
}

export function findDeviceSyncDetails(database, deviceId) {
  return queryRow(database, SELECT_SYNC_DETAILS, [deviceId]);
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
    `SELECT
       *, (SELECT name FROM stands WHERE id = stand_id) AS stand_name,
       (SELECT name FROM staff WHERE id = last_staff_id) AS last_staff_name
     FROM devices WHERE venue_id = $1 AND revoked_at IS NULL ORDER BY number`,
    [venueId],
  );
  return devices.sort((first, second) => compareNames(first.standName, second.standName));
}

/** Returns the `{ deviceNumber, deviceLabel }` of each of `movementIds`, in a Map by movement id. */
export async function findMovementDevices(database, venueId, movementIds) {
  const rows = await queryRows(
    database,
    `SELECT movements.id, number AS device_number, label AS device_label
     FROM movements JOIN devices ON devices.id = device_id
     WHERE movements.venue_id = $1 AND movements.id = ANY($2)`,
    [venueId, movementIds],
  );
  return new Map(rows.map(({ id, ...device }) => [id, device]));
}

/**
 * Invalidates the device's earlier tokens. Returns undefined when another venue has `id`. A new
 * device takes the venue's next number, so the caller holds the venue lock.
 */
export function upsertDevice(database, { id, venueId, standId, role, label, appVersion, timeMs }) {
  return queryRow(
    database,
    `INSERT INTO devices (id, venue_id, stand_id, role, label, app_version, first_bound_at, number)
     VALUES (
       $1, $2, $3, $4, $5, $6, $7,
       (SELECT coalesce(max(number), 0) + 1 FROM devices WHERE venue_id = $2)
     )
     ON CONFLICT (id) DO UPDATE SET
       stand_id = $3, role = $4, app_version = $6,
       label = CASE WHEN devices.is_label_edited THEN devices.label ELSE $5 END,
       token_version = devices.token_version + 1, revoked_at = NULL, is_signed_out = false
     WHERE devices.venue_id = $2
     RETURNING *`,
    [id, venueId, standId, role, label, appVersion, new Date(timeMs)],
  );
}

export function updateDeviceLabel(database, deviceId, label) {
  return queryRow(
    database,
    "UPDATE devices SET label = $2, is_label_edited = true WHERE id = $1 RETURNING *",
    [deviceId, label],
  );
}

/** Ignores a `staffId` that does not belong to the device's stand. */
/** Skips a locked row, because authentication runs outside the venue's pool share. */
export function updateLastStaffId(database, deviceId, staffId) {
  return executeStatement(
    database,
    `UPDATE devices SET last_staff_id = staff.id FROM staff
     WHERE devices.id = (SELECT id FROM devices WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED)
       AND staff.id = $2
       AND staff.venue_id = devices.venue_id AND staff.stand_id IS NOT DISTINCT FROM devices.stand_id`,
    [deviceId, staffId],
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
