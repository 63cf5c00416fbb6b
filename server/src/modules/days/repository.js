import { executeStatement, queryRow, queryRows } from "../../database/query.js";
import { PAGE_SIZE } from "../../lib/pagination.js";

const DAY_COLUMNS = `
  id, venue_id, date, status, cash_expected_minor, cash_counted_minor, skipped_devices,
  closed_at, closed_by, (SELECT name FROM staff WHERE id = closed_by) AS closed_by_name`;

export function findDay(database, venueId, dayId) {
  return queryRow(database, `SELECT ${DAY_COLUMNS} FROM days WHERE venue_id = $1 AND id = $2`, [
    venueId,
    dayId,
  ]);
}

export function listDays(database, venueId, offset) {
  return queryRows(
    database,
    `SELECT ${DAY_COLUMNS} FROM days WHERE venue_id = $1
     ORDER BY date DESC, sequence DESC OFFSET $2 LIMIT $3`,
    [venueId, offset, PAGE_SIZE + 1],
  );
}

export function listOpenDays(database, venueId) {
  return queryRows(
    database,
    "SELECT id, date FROM days WHERE venue_id = $1 AND status = 'open' ORDER BY date",
    [venueId],
  );
}

export async function listDayIdsOfDate(database, venueId, date) {
  const days = await queryRows(database, "SELECT id FROM days WHERE venue_id = $1 AND date = $2", [
    venueId,
    date,
  ]);
  return days.map((day) => day.id);
}

export function freezeCommissions(database, venueId, dayId) {
  return executeStatement(
    database,
    `INSERT INTO day_commissions (day_id, stand_id, commission_basis_points)
     SELECT $2, id, commission_basis_points FROM stands WHERE venue_id = $1 AND kind <> 'entrance'`,
    [venueId, dayId],
  );
}

export function markDayClosed(database, dayId, closing) {
  return queryRow(
    database,
    `UPDATE days SET
       status = 'closed', cash_expected_minor = $2, cash_counted_minor = $3,
       card_balance_change_minor = $4, skipped_devices = $5, closed_at = $6, closed_by = $7
     WHERE id = $1 RETURNING ${DAY_COLUMNS}`,
    [
      dayId,
      closing.cashExpectedMinor,
      closing.cashCountedMinor,
      closing.cardBalanceChangeMinor,
      JSON.stringify(closing.skippedDevices),
      new Date(closing.closedAtMs),
      closing.closedBy,
    ],
  );
}

export function listReportRows(database, venueId, { dayId, afterSequence, limit }) {
  return queryRows(
    database,
    `SELECT
       movement.sequence, occurred_at, type, method, amount_minor, slip_ref, reason,
       stands.name AS stand_name, staff.name AS staff_name, cards.uid, cards.label
     FROM (
       SELECT * FROM movements WHERE venue_id = $1 AND day_id = $2 AND sequence > $3
       ORDER BY sequence LIMIT $4
     ) AS movement
     LEFT JOIN stands ON stands.id = movement.stand_id
     JOIN staff ON staff.id = movement.staff_id
     JOIN cards ON cards.id = movement.card_id
     ORDER BY movement.sequence`,
    [venueId, dayId, afterSequence, limit],
  );
}
