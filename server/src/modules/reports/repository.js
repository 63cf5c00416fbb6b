import { queryRow, queryRows } from "../../database/query.js";
import { MOVEMENT_NAME_COLUMNS, MOVEMENT_NAME_JOINS } from "../days/closedNames.js";
import { REPORT_SLIP_COLUMN } from "../days/repository.js";

/** Returns 0 when the venue has no movement. */
export async function findLastSequence(database, venueId) {
  const { sequence } = await queryRow(
    database,
    "SELECT coalesce(max(sequence), 0) AS sequence FROM movements WHERE venue_id = $1",
    [venueId],
  );
  return sequence;
}

export function listWorkbookMovements(database, venueId, page) {
  return queryRows(
    database,
    `SELECT
       movement.id, movement.sequence, movement.stand_id, occurred_at, type, method, amount_minor,
       note, reason, is_cancel, offline, is_received_after_close, ${REPORT_SLIP_COLUMN},
       coalesce(ref_movement_id, parent_movement_id, corrected_movement_id) AS related_id,
       ${MOVEMENT_NAME_COLUMNS}
     FROM (
       SELECT * FROM movements
       WHERE venue_id = $1 AND day_id = $2 AND sequence > $3 AND sequence <= $4
       ORDER BY sequence LIMIT $5
     ) AS movement
     ${MOVEMENT_NAME_JOINS}
     ORDER BY movement.sequence`,
    [venueId, page.dayId, page.afterSequence, page.lastSequence, page.limit],
  );
}
