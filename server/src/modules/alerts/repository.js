import { PAYMENT_VOID_TYPES } from "@naqra/domain/alerts/voidAlerts";
import { queryRows } from "../../database/query.js";

// Each statement narrows a day to the movements that can raise an alert, through a partial index.
// `@naqra/domain/alerts` decides which of them do.

const COLUMNS = `
  id, sequence, day_id, card_id, staff_id, reporting_staff_id, type, method, amount_minor, slip_ref,
  device_id, created_at_device, ref_movement_id, parent_movement_id, corrected_movement_id,
  occurred_at, offline, is_received_after_close, is_balance_renewal, is_clock_set_back,
  is_staff_disabled`;

/**
 * Returns the top-ups that share a slip, and their voids. For one day, it reads only the slips in
 * the partial index of `topup_count > 1`.
 */
export function listRepeatedSlipMovements(database, venueId, dayIds) {
  return queryRows(
    database,
    `WITH topups AS (
       SELECT ${COLUMNS} FROM movements
       WHERE venue_id = $1 AND day_id = ANY($2) AND type = 'topup' AND method <> 'cash'
         AND slip_ref = ANY(ARRAY(
           SELECT slip_ref FROM slip_counts
           WHERE day_id = ANY($2) AND (topup_count > 1 OR cardinality($2) > 1)
           GROUP BY slip_ref HAVING sum(topup_count) > 1
         ))
     )
     SELECT * FROM topups
     UNION ALL
     SELECT ${COLUMNS} FROM movements
     WHERE venue_id = $1 AND ref_movement_id = ANY(ARRAY(SELECT id FROM topups))`,
    [venueId, dayIds],
  );
}

/** Returns the payments of each refunded card with large cash refunds, a transfer or a renewal. */
export function listRefundedCardMovements(database, venueId, { dayIds, toleranceMinor }) {
  return queryRows(
    database,
    `SELECT ${COLUMNS} FROM movements
     WHERE type IN ('topup', 'topup_void', 'refund', 'refund_void', 'deposit', 'deposit_void',
         'deposit_return', 'deposit_return_void', 'transfer_in')
       AND card_id = ANY(ARRAY(
         SELECT card_id FROM movements
         WHERE venue_id = $1 AND day_id = ANY($2) AND type = 'refund' AND method = 'cash'
         GROUP BY card_id HAVING sum(amount_minor) > $3
         UNION ALL
         SELECT card_id FROM movements
         WHERE venue_id = $1 AND day_id = ANY($2) AND type = 'refund'
           AND card_id IN (
             SELECT card_id FROM movements
             WHERE venue_id = $1 AND (type = 'transfer_in' OR is_balance_renewal)
           )
       ))`,
    [venueId, dayIds, toleranceMinor],
  );
}

/** Returns the top-ups, charges and refunds of each card that its cashier refunded after a top-up. */
export function listRefundAfterTopupMovements(database, dayIds) {
  return queryRows(
    database,
    `SELECT ${COLUMNS} FROM movements
     WHERE type IN ('topup', 'topup_void', 'charge', 'refund', 'refund_void')
       AND card_id = ANY(ARRAY(SELECT card_id FROM refunds_after_topup WHERE day_id = ANY($1)))`,
    [dayIds],
  );
}

/** Returns the voids of payments, and the payments and refunds of their and their targets' cards. */
export function listVoidedPaymentMovements(database, venueId, dayIds) {
  return queryRows(
    database,
    `WITH voids AS (
       SELECT ${COLUMNS} FROM movements
       WHERE venue_id = $1 AND day_id = ANY($2) AND type = ANY($3)
     )
     SELECT * FROM voids
     UNION ALL
     SELECT ${COLUMNS} FROM movements
     WHERE type IN ('topup', 'charge', 'cash_part', 'refund', 'refund_void')
       AND card_id = ANY(ARRAY(
         SELECT card_id FROM voids
         UNION
         SELECT card_id FROM movements
         WHERE venue_id = $1 AND id = ANY(ARRAY(SELECT ref_movement_id FROM voids))
       ))`,
    [venueId, dayIds, PAYMENT_VOID_TYPES],
  );
}

/** Returns all the venue's late terminal payments and transfers, if `dayIds` received any. */
export function listLateBankMovements(database, venueId, dayIds) {
  return queryRows(
    database,
    `WITH payments AS (
       SELECT ${COLUMNS} FROM movements
       WHERE venue_id = $1 AND is_received_after_close AND method IN ('terminal', 'bank_transfer')
     )
     SELECT * FROM payments WHERE EXISTS (SELECT FROM payments WHERE day_id = ANY($2))`,
    [venueId, dayIds],
  );
}

/** Returns the movements that raise an alert on their own. */
export function listFlaggedMovements(database, venueId, dayIds) {
  return queryRows(
    database,
    `SELECT ${COLUMNS} FROM movements
     WHERE venue_id = $1 AND day_id = ANY($2)
       AND (type = 'refund_void' OR is_clock_set_back OR is_staff_disabled)`,
    [venueId, dayIds],
  );
}
