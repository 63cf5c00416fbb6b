import { queryRows } from "../database/query.js";

/** Returns one line for each corrected top-up that does not restate a voided one. */
export async function findCorrectionMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT id, corrected_movement_id FROM movements AS topup
     WHERE corrected_movement_id IS NOT NULL AND NOT EXISTS (
       SELECT FROM movements AS target
       JOIN movements AS compensation
         ON (compensation.ref_movement_id, compensation.venue_id) = (target.id, target.venue_id)
       WHERE (target.id, target.venue_id) = (topup.corrected_movement_id, topup.venue_id)
         AND (target.day_id, target.stand_id, target.staff_id, target.method, target.slip_ref)
           IS NOT DISTINCT FROM
           (topup.day_id, topup.stand_id, topup.staff_id, topup.method, topup.slip_ref)
     )`,
  );
  return rows.map(
    ({ id, correctedMovementId }) =>
      `Movement ${id}: it corrects ${correctedMovementId}, which must be a voided top-up with the same day, stand, staff member, method and slip`,
  );
}
