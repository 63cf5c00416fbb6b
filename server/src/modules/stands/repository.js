import { addDisplayNames } from "@naqra/domain/standNames";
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
    `SELECT * FROM stands WHERE venue_id = $1 AND kind = 'entrance' AND NOT archived
     ORDER BY created_at, id LIMIT 1`,
    [venueId],
  );
}

export async function listStands(database, venueId) {
  const stands = await queryRows(
    database,
    `SELECT id, venue_id, name, kind, commission_basis_points, archived, created_at
     FROM stands WHERE venue_id = $1 ORDER BY id`,
    [venueId],
  );
  return addDisplayNames(stands).sort((first, second) =>
    compareNames(first.displayName, second.displayName),
  );
}

/** A selling stand gets the venue's default commission. Returns undefined when `id` is in use. */
export function insertStand(database, { id, venueId, name, kind, timeMs }) {
  return queryRow(
    database,
    `INSERT INTO stands (id, venue_id, name, kind, created_at, commission_basis_points)
     SELECT $1, id, $3, $4, $5, CASE $4 WHEN 'entrance' THEN 0 ELSE default_commission_basis_points END
     FROM venues WHERE id = $2
     ON CONFLICT DO NOTHING RETURNING *`,
    [id, venueId, name, kind, new Date(timeMs)],
  );
}

export function updateStand(database, venueId, standId, { name, commissionBasisPoints, archived }) {
  return queryRow(
    database,
    `UPDATE stands SET
       name = coalesce($3, name),
       commission_basis_points = coalesce($4, commission_basis_points),
       archived = coalesce($5, archived)
     WHERE venue_id = $1 AND id = $2 RETURNING *`,
    [venueId, standId, name, commissionBasisPoints, archived],
  );
}

/** Returns undefined when `pricesVersion` is given and differs from the stand's. */
export function updateStandPrices(database, venueId, standId, { prices, pricesVersion }) {
  return queryRow(
    database,
    `UPDATE stands SET prices = $3, prices_version = prices_version + 1
     WHERE venue_id = $1 AND id = $2 AND prices_version = coalesce($4, prices_version)
     RETURNING *`,
    [venueId, standId, JSON.stringify(prices), pricesVersion],
  );
}
