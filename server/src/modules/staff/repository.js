import { compareNames } from "@naqra/domain/text";
import { buildFilterSql } from "../../database/buildFilterSql.js";
import { queryRow, queryRows } from "../../database/query.js";
import { ApiError } from "../../errors.js";

const STAFF_COLUMNS = "id, venue_id, stand_id, name, role, active, can_refund";

/** The caller holds the venue lock. A disabled staff member keeps their PIN. */
async function assertPinIsUnused(database, { id, venueId, pinHash }) {
  const owner = await queryRow(
    database,
    "SELECT active FROM staff WHERE venue_id = $1 AND pin_hash = $2 AND id <> $3",
    [venueId, pinHash, id],
  );
  if (owner) throw new ApiError("duplicate_pin", { isStaffDisabled: !owner.active });
}

export function findStaffMember(database, venueId, staffId) {
  return queryRow(database, `SELECT ${STAFF_COLUMNS} FROM staff WHERE venue_id = $1 AND id = $2`, [
    venueId,
    staffId,
  ]);
}

/** Each filter is optional. */
export async function listStaff(database, venueId, { ids, role } = {}) {
  const { filterSql, values } = buildFilterSql([venueId], { "id = ANY(?)": ids, "role = ?": role });
  const staff = await queryRows(
    database,
    `SELECT ${STAFF_COLUMNS}, (SELECT name FROM stands WHERE id = stand_id) AS stand_name
     FROM staff WHERE venue_id = $1 AND ${filterSql} ORDER BY sequence`,
    values,
  );
  return staff.sort((first, second) => compareNames(first.standName, second.standName));
}

/** Returns the active staff members who can unlock `device`, with their PIN hashes. */
export function listDeviceStaff(database, { venueId, standId }) {
  return queryRows(
    database,
    `SELECT id, stand_id, name, role, active, can_refund, pin_hash FROM staff
     WHERE venue_id = $1 AND stand_id IS NOT DISTINCT FROM $2 AND active ORDER BY sequence`,
    [venueId, standId],
  );
}

export async function countActiveManagers(database, venueId) {
  const { count } = await queryRow(
    database,
    "SELECT count(*) FROM staff WHERE venue_id = $1 AND role = 'manager' AND active",
    [venueId],
  );
  return count;
}

/** Returns undefined when `id` is in use. */
export async function insertStaffMember(database, staffMember) {
  const { id, venueId, standId, name, role, pinHash, canRefund = true } = staffMember;
  await assertPinIsUnused(database, staffMember);
  return queryRow(
    database,
    `INSERT INTO staff (id, venue_id, stand_id, name, role, pin_hash, can_refund)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING RETURNING ${STAFF_COLUMNS}`,
    [id, venueId, standId, name, role, pinHash, canRefund],
  );
}

/** Returns the staff member that an earlier request with exactly these fields created. */
export function findIdenticalStaffMember(database, { id, venueId, name, pinHash }) {
  const { filterSql, values } = buildFilterSql([venueId, name, pinHash], { "id = ?": id });
  return queryRow(
    database,
    `SELECT ${STAFF_COLUMNS} FROM staff
     WHERE venue_id = $1 AND name = $2 AND pin_hash = $3 AND ${filterSql}`,
    values,
  );
}

export async function updateStaffMember(database, venueId, staffId, changes) {
  const { name, active, pinHash, canRefund } = changes;
  if (pinHash) await assertPinIsUnused(database, { id: staffId, venueId, pinHash });
  return queryRow(
    database,
    `UPDATE staff SET
       name = coalesce($2, name), active = coalesce($3, active), pin_hash = coalesce($4, pin_hash),
       can_refund = coalesce($5, can_refund)
     WHERE id = $1 RETURNING ${STAFF_COLUMNS}`,
    [staffId, name, active, pinHash, canRefund],
  );
}
