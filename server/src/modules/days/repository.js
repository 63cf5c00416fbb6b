import { executeStatement, queryRow, queryRows } from "../../database/query.js";
import { PAGE_SIZE } from "../../lib/pagination.js";
import { buildNameSql, MOVEMENT_NAME_COLUMNS, MOVEMENT_NAME_JOINS } from "./closedNames.js";

const SAME_DATE_DAYS =
  "days AS other WHERE (other.venue_id, other.date) = (days.venue_id, days.date)";

const LISTED_DAY_COLUMNS = `
  id, venue_id, date, status, cash_expected_minor, cash_counted_minor, closed_at, closed_by,
  bank_reports,
  (SELECT ${buildNameSql("staff.id", "staff.name")} FROM staff WHERE id = closed_by)
    AS closed_by_name,
  coalesce(jsonb_array_length(skipped_devices), 0) AS skipped_device_count,
  (SELECT count(*) FROM ${SAME_DATE_DAYS}) AS date_day_count,
  (SELECT count(*) FROM ${SAME_DATE_DAYS} AND other.sequence <= days.sequence) AS day_number`;

const DAY_COLUMNS = `
  ${LISTED_DAY_COLUMNS}, skipped_devices,
  (SELECT max(other.closed_at) FROM ${SAME_DATE_DAYS} AND other.sequence < days.sequence)
    AS previous_closed_at`;

export function findDay(database, venueId, dayId) {
  return queryRow(database, `SELECT ${DAY_COLUMNS} FROM days WHERE venue_id = $1 AND id = $2`, [
    venueId,
    dayId,
  ]);
}

export function listDays(database, venueId, offset) {
  return queryRows(
    database,
    `SELECT ${LISTED_DAY_COLUMNS} FROM days WHERE venue_id = $1
     ORDER BY date DESC, sequence DESC OFFSET $2 LIMIT $3`,
    [venueId, offset, PAGE_SIZE + 1],
  );
}

export function listDaysBetween(database, venueId, { from, to }) {
  return queryRows(
    database,
    `SELECT ${LISTED_DAY_COLUMNS} FROM days WHERE venue_id = $1 AND date BETWEEN $2 AND $3
     ORDER BY date, sequence`,
    [venueId, from, to],
  );
}

export function listOpenDays(database, venueId) {
  return queryRows(
    database,
    "SELECT id, date FROM days WHERE venue_id = $1 AND status = 'open' ORDER BY date",
    [venueId],
  );
}

export function listOpenDaysBefore(database, venueId, date) {
  return queryRows(
    database,
    `SELECT ${DAY_COLUMNS} FROM days WHERE venue_id = $1 AND status = 'open' AND date < $2
     ORDER BY date`,
    [venueId, date],
  );
}

export function listDaysOfDate(database, venueId, date) {
  return queryRows(
    database,
    `SELECT ${DAY_COLUMNS} FROM days WHERE venue_id = $1 AND date = $2 ORDER BY sequence`,
    [venueId, date],
  );
}

export async function listDayIdsOfDate(database, venueId, date) {
  const days = await queryRows(
    database,
    "SELECT id FROM days WHERE venue_id = $1 AND date = $2 ORDER BY sequence",
    [venueId, date],
  );
  return days.map(({ id }) => id);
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
       card_balance_change_minor = $4, skipped_devices = $5, closed_at = $6, closed_by = $7,
       unexplained_late_cash = $8, office_late_cash = $9, bank_reports = $10,
       close_sequence = nextval('former_names_sequence_seq')
     WHERE id = $1 RETURNING ${DAY_COLUMNS}`,
    [
      dayId,
      closing.cashExpectedMinor,
      closing.cashCountedMinor,
      closing.cardBalanceChangeMinor,
      JSON.stringify(closing.skippedDevices),
      new Date(closing.closedAtMs),
      closing.closedBy,
      JSON.stringify(closing.unexplainedLateCash),
      JSON.stringify(closing.officeLateCash),
      JSON.stringify(closing.bankReports),
    ],
  );
}

/** A void shows its target's slip, so that a slip's rows in a report add up to the bank's figure. */
export const REPORT_SLIP_COLUMN = `
  coalesce(movement.slip_ref, (
    SELECT target.slip_ref FROM movements AS target
    WHERE target.venue_id = movement.venue_id AND target.id = movement.ref_movement_id
  )) AS slip_ref`;

export function listReportRows(database, venueId, { dayId, afterSequence, limit }) {
  return queryRows(
    database,
    `SELECT
       movement.sequence, occurred_at, type, method, amount_minor, reason, ${REPORT_SLIP_COLUMN},
       ${MOVEMENT_NAME_COLUMNS}
     FROM (
       SELECT * FROM movements WHERE venue_id = $1 AND day_id = $2 AND sequence > $3
       ORDER BY sequence LIMIT $4
     ) AS movement
     ${MOVEMENT_NAME_JOINS}
     ORDER BY movement.sequence`,
    [venueId, dayId, afterSequence, limit],
  );
}
