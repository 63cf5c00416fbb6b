import { executeStatement, queryRow, queryRows } from "../../database/query.js";

const PAIRING_CODE_COLUMNS = `
  id, role, stand_id, code_suffix, created_at, expires_at,
  (SELECT name FROM stands WHERE id = stand_id) AS stand_name`;

/**
 * A retry with the same `id` replaces the hash, because the first code never reached the manager.
 * Returns undefined when `id` belongs to another venue or target, or to a used or revoked code.
 */
export function upsertPairingCode(database, pairingCode) {
  const { id, venueId, standId, role, codeHash, codeSuffix, createdAt, expiresAt } = pairingCode;
  return queryRow(
    database,
    `INSERT INTO pairing_codes AS code
       (id, venue_id, stand_id, role, code_hash, created_at, expires_at, code_suffix)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET
       code_hash = $5, created_at = $6, expires_at = $7, code_suffix = $8
     WHERE (code.venue_id, code.stand_id, code.role) IS NOT DISTINCT FROM ($2, $3, $4)
       AND code.revoked_at IS NULL AND code.redeemed_by_device_id IS NULL
     RETURNING ${PAIRING_CODE_COLUMNS}`,
    [id, venueId, standId, role, codeHash, createdAt, expiresAt, codeSuffix],
  );
}

export function listUnusedPairingCodes(database, venueId, timeMs) {
  return queryRows(
    database,
    `SELECT ${PAIRING_CODE_COLUMNS} FROM pairing_codes
     WHERE venue_id = $1 AND expires_at > $2
       AND revoked_at IS NULL AND redeemed_by_device_id IS NULL
     ORDER BY created_at DESC`,
    [venueId, new Date(timeMs)],
  );
}

/** Returns the unexpired codes that have bound a device which is still active. */
export function listUsedPairingCodes(database, venueId, timeMs) {
  return queryRows(
    database,
    `SELECT code.*, number AS device_number, label AS device_label
     FROM (
       SELECT ${PAIRING_CODE_COLUMNS}, redeemed_by_device_id AS device_id FROM pairing_codes
       WHERE venue_id = $1 AND expires_at > $2
     ) AS code
     JOIN devices ON devices.id = device_id AND revoked_at IS NULL
     ORDER BY created_at DESC`,
    [venueId, new Date(timeMs)],
  );
}

/** Returns the code unless it is revoked or expired. It may already be redeemed. */
export function findPairingCode(database, codeHash, timeMs) {
  return queryRow(
    database,
    "SELECT * FROM pairing_codes WHERE code_hash = $1 AND expires_at > $2 AND revoked_at IS NULL",
    [codeHash, new Date(timeMs)],
  );
}

export function markPairingCodeRedeemed(database, pairingCodeId, device) {
  return executeStatement(
    database,
    "UPDATE pairing_codes SET redeemed_by_device_id = $2, stand_id = $3 WHERE id = $1",
    [pairingCodeId, device.id, device.standId],
  );
}

export function markPairingCodeRevoked(database, venueId, pairingCodeId, timeMs) {
  return queryRow(
    database,
    "UPDATE pairing_codes SET revoked_at = $3 WHERE venue_id = $1 AND id = $2 RETURNING *",
    [venueId, pairingCodeId, new Date(timeMs)],
  );
}
