import { compareNames } from "@naqra/domain/text";
import { queryRow, queryRows } from "../../database/query.js";

export function findStand(database, venueId, standId) {
  return queryRow(database, "SELECT * FROM stands WHERE venue_id = $1 AND id = $2", [
    venueId,
    standId,
  ]);
}

export function findFirstEntrance(database, venueId) {
  return queryRow(
    database,
    "SELECT * FROM stands WHERE venue_id = $1 AND kind = 'entrance' ORDER BY created_at, id LIMIT 1",
    [venueId],
  );
}

export async function listStands(database, venueId) {
  const stands = await queryRows(
    database,
    `SELECT id, venue_id, name, kind, commission_basis_points, created_at
     FROM stands WHERE venue_id = $1 ORDER BY id`,
    [venueId],
  );
  return stands.sort((first, second) => compareNames(first.name, second.name));
}

/** Returns undefined when `id` is in use. */
export function insertStand(database, { id, venueId, name, kind, timeMs }) {
  return queryRow(
    database,
    `INSERT INTO stands (id, venue_id, name, kind, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING *`,
    [id, venueId, name, kind, new Date(timeMs)],
  );
}

export function updateStand(database, venueId, standId, { name, commissionBasisPoints, prices }) {
  return queryRow(
    database,
    `UPDATE stands SET
       name = coalesce($3, name),
       commission_basis_points = coalesce($4, commission_basis_points),
       prices = coalesce($5, prices)
     WHERE venue_id = $1 AND id = $2 RETURNING *`,
    [venueId, standId, name, commissionBasisPoints, JSON.stringify(prices)],
  );
}
