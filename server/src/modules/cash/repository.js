import { randomUUID } from "node:crypto";
import { uniq } from "es-toolkit";
import { queryRow, queryRows } from "../../database/query.js";

const RECORD_COLUMNS = `
  *, (SELECT role FROM staff WHERE staff.id = staff_id) AS staff_role,
  (SELECT name FROM staff WHERE staff.id = created_by) AS created_by_name`;

function createRecordQueries(table) {
  const selectSql = `SELECT ${RECORD_COLUMNS} FROM ${table}`;
  return {
    findRecord: (database, venueId, id) =>
      queryRow(database, `${selectSql} WHERE venue_id = $1 AND id = $2`, [venueId, id]),
    listRecords: (database, dayIds) =>
      queryRows(database, `${selectSql} WHERE day_id = ANY($1) ORDER BY sequence`, [dayIds]),
  };
}

export const { findRecord: findCashEntry, listRecords: listCashEntries } =
  createRecordQueries("cash_entries");

export const { findRecord: findCashCount, listRecords: listCashCounts } =
  createRecordQueries("cash_counts");

function listSharedValues({ venueId, id, dayId, staffId, createdBy, timeMs }) {
  return [venueId, id, dayId, staffId, createdBy, new Date(timeMs)];
}

export function insertCashEntry(database, entry) {
  return queryRow(
    database,
    `INSERT INTO cash_entries (
       venue_id, id, day_id, staff_id, created_by, created_at, type, amount_minor, reason, count_id
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING ${RECORD_COLUMNS}`,
    [...listSharedValues(entry), entry.type, entry.amountMinor, entry.reason, entry.countId],
  );
}

export function insertCashCount(database, count) {
  return queryRow(
    database,
    `INSERT INTO cash_counts (
       venue_id, id, day_id, staff_id, created_by, created_at,
       expected_minor, counted_minor, replaces_count_id
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${RECORD_COLUMNS}`,
    [...listSharedValues(count), count.expectedMinor, count.countedMinor, count.replacesCountId],
  );
}

export function insertOpenDay(database, venueId, date) {
  return queryRow(
    database,
    "INSERT INTO days (id, venue_id, date) VALUES ($1, $2, $3) RETURNING id, date, status",
    [randomUUID(), venueId, date],
  );
}

/** Returns the cash movements of each drawer in `counts` that were booked after its first count. */
export function listMovementsAfterCounts(database, venueId, counts) {
  const dayIds = uniq(counts.map(({ dayId }) => dayId));
  const staffIds = uniq(counts.map(({ staffId }) => staffId));
  return queryRows(
    database,
    `WITH first_counts AS (
       SELECT day_id, staff_id, min(sequence) AS sequence FROM cash_counts
       WHERE day_id = ANY($2) AND staff_id = ANY($3) GROUP BY day_id, staff_id
     )
     SELECT
       id, movements.sequence, movements.day_id, movements.staff_id, reporting_staff_id, type, method,
       amount_minor, ref_movement_id, corrected_movement_id, occurred_at, offline,
       is_received_after_close
     FROM movements
     JOIN first_counts
       ON (first_counts.day_id, first_counts.staff_id) = (movements.day_id, reporting_staff_id)
     WHERE venue_id = $1 AND movements.day_id = ANY($2) AND method = 'cash'
       AND movements.sequence > (SELECT min(sequence) FROM first_counts)
       AND movements.sequence > first_counts.sequence
     ORDER BY movements.sequence`,
    [venueId, dayIds, staffIds],
  );
}

export function listLateCashMovements(database, venueId) {
  return queryRows(
    database,
    `SELECT * FROM movements WHERE venue_id = $1 AND is_received_after_close AND method = 'cash'
     ORDER BY sequence`,
    [venueId],
  );
}

export function listDayClosings(database, venueId) {
  return queryRows(
    database,
    `SELECT
       id, date, status, closed_at, closed_by, cash_expected_minor, cash_counted_minor,
       unexplained_late_cash, office_late_cash, bank_reports
     FROM days WHERE venue_id = $1 ORDER BY sequence`,
    [venueId],
  );
}
