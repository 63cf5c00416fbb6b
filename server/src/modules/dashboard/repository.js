import { queryRow } from "../../database/query.js";

/** Returns `{ hasEntranceDevice, hasStandDevice, hasCharges }`. `hasCharges` covers every day. */
export function getSetupProgress(database, venueId) {
  return queryRow(
    database,
    `WITH bound_devices AS (SELECT role FROM devices WHERE venue_id = $1 AND revoked_at IS NULL)
     SELECT
       EXISTS (SELECT FROM bound_devices WHERE role = 'entrance') AS has_entrance_device,
       EXISTS (SELECT FROM bound_devices WHERE role = 'stand') AS has_stand_device,
       EXISTS (
         SELECT FROM day_totals
         WHERE day_id = ANY(ARRAY(SELECT id FROM days WHERE venue_id = $1)) AND type = 'charge'
       ) AS has_charges`,
    [venueId],
  );
}
