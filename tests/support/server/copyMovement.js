const COPIED_COLUMNS = `
  venue_id, day_id, card_id, stand_id, staff_id, device_id, type, amount_minor, promo_minor, method, reason,
  ref_movement_id, created_at_device, earliest_at, occurred_at, received_at, offline, is_received_after_close,
  parent_movement_id, is_cancel, review, reporting_staff_id, reporting_time`;

/** Inserts copies of a movement with `changedColumns`, bypassing the ledger rules. */
export function copyMovement(pool, { id }, changedColumns = {}, copyCount = 1) {
  return pool.query(
    `INSERT INTO movements (id, ${COPIED_COLUMNS})
     SELECT gen_random_uuid(), ${COPIED_COLUMNS}
     FROM json_populate_record((SELECT movements FROM movements WHERE id = $1), $2),
       generate_series(1, $3)`,
    [id, changedColumns, copyCount],
  );
}
