import { buildFilterSql } from "../../database/buildFilterSql.js";
import { executeStatement, queryRow, queryRows } from "../../database/query.js";

const ENTRIES_WITH_VOIDS = `
  stand_entries AS entry LEFT JOIN stand_entry_voids AS void
    ON (void.entry_id, void.venue_id) = (entry.id, entry.venue_id)`;

const SELECT_ENTRIES = `
  SELECT
    entry.*, entry.cash_entry_id IS NOT NULL AS is_from_day_cash,
    (SELECT name FROM staff WHERE id = entry.created_by) AS created_by_name,
    void.entry_id IS NOT NULL AS is_voided, void.reason AS void_reason,
    void.created_at AS voided_at,
    (SELECT name FROM staff WHERE id = void.created_by) AS voided_by_name
  FROM ${ENTRIES_WITH_VOIDS}`;

function buildEntryFilterSql(venueId, { standId, from, to }) {
  return buildFilterSql([venueId], { "stand_id = ?": standId, "date >= ?": from, "date <= ?": to });
}

export function findStandEntry(database, venueId, entryId) {
  return queryRow(database, `${SELECT_ENTRIES} WHERE entry.venue_id = $1 AND entry.id = $2`, [
    venueId,
    entryId,
  ]);
}

export function findLastPayout(database, venueId, standId) {
  return queryRow(
    database,
    `${SELECT_ENTRIES}
     WHERE entry.venue_id = $1 AND stand_id = $2 AND type = 'payout' AND void.entry_id IS NULL
     ORDER BY sequence DESC LIMIT 1`,
    [venueId, standId],
  );
}

/** Returns the entries, newest first. Each of the `filters` is optional. */
export function listStandEntries(database, venueId, filters) {
  const { filterSql, values } = buildEntryFilterSql(venueId, filters);
  return queryRows(
    database,
    `${SELECT_ENTRIES} WHERE entry.venue_id = $1 AND ${filterSql} ORDER BY sequence DESC`,
    values,
  );
}

/** Returns each stand's sums, for `sumStandEntries`. Each of the `filters` is optional. */
export function listStandEntryGroups(database, venueId, filters) {
  const { filterSql, values } = buildEntryFilterSql(venueId, filters);
  return queryRows(
    database,
    `SELECT
       stand_id, type, void.entry_id IS NOT NULL AS is_voided,
       sum(amount_minor)::bigint AS amount_minor
     FROM ${ENTRIES_WITH_VOIDS} WHERE entry.venue_id = $1 AND ${filterSql} GROUP BY 1, 2, 3`,
    values,
  );
}

export function insertStandEntry(database, entry) {
  return executeStatement(
    database,
    `INSERT INTO stand_entries (
       venue_id, id, stand_id, date, type, amount_minor, method, reference, reason,
       cash_entry_id, created_by, created_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [
      entry.venueId,
      entry.id,
      entry.standId,
      entry.date,
      entry.type,
      entry.amountMinor,
      entry.method,
      entry.reference,
      entry.reason,
      entry.cashEntryId,
      entry.createdBy,
      new Date(entry.timeMs),
    ],
  );
}

export function insertStandEntryVoid(database, entryVoid) {
  const { venueId, entryId, reason, cashEntryId, createdBy, timeMs } = entryVoid;
  return executeStatement(
    database,
    `INSERT INTO stand_entry_voids
       (venue_id, entry_id, reason, cash_entry_id, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [venueId, entryId, reason, cashEntryId, createdBy, new Date(timeMs)],
  );
}
