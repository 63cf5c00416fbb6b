import { buildFilterSql } from "../../database/buildFilterSql.js";
import { executeStatement, queryRow, queryRows } from "../../database/query.js";
import { CARD_COLUMNS } from "../../ledger/cardColumns.js";
import { PAGE_SIZE } from "../../lib/pagination.js";

// A cutoff is `{ venueId, before, beforeTime }`: a business date, and the time at which it starts.

// Selects the cards to which writeOffCard applies.
const IS_LEFTOVER_SQL = `
  venue_id = $1 AND status IN ('active', 'spare')
  AND (balance_minor <> 0 OR promo_minor > 0 OR deposit_minor > 0)
  AND (valid_until < $2 OR returned_at < $3)`;

/** Returns the parameters of IS_LEFTOVER_SQL. */
function toCutoffValues({ venueId, before, beforeTime }) {
  return [venueId, before, beforeTime];
}

export function listLeftoverCardPage(database, cutoff, beforeVersion) {
  const { filterSql, values } = buildFilterSql([...toCutoffValues(cutoff), PAGE_SIZE + 1], {
    "version < ?": beforeVersion,
  });
  return queryRows(
    database,
    `SELECT ${CARD_COLUMNS} FROM cards WHERE ${IS_LEFTOVER_SQL} AND ${filterSql}
     ORDER BY version DESC LIMIT $4`,
    values,
  );
}

export function listAllLeftoverCards(database, cutoff) {
  return queryRows(
    database,
    `SELECT
       uid, label, holder_name, valid_until, returned_at, balance_minor, promo_minor, deposit_minor
     FROM cards WHERE ${IS_LEFTOVER_SQL} ORDER BY valid_until, uid`,
    toCutoffValues(cutoff),
  );
}

export function sumLeftoverCards(database, cutoff) {
  return queryRow(
    database,
    `SELECT
       count(*) AS card_count,
       coalesce(sum(balance_minor), 0)::bigint AS balance_minor,
       coalesce(sum(promo_minor), 0)::bigint AS promo_minor,
       coalesce(sum(greatest(-balance_minor, 0)), 0)::bigint AS debt_minor,
       coalesce(sum(deposit_minor), 0)::bigint AS deposit_minor
     FROM cards WHERE ${IS_LEFTOVER_SQL}`,
    toCutoffValues(cutoff),
  );
}

export function findWriteOff(database, venueId, writeOffId) {
  return queryRow(database, "SELECT * FROM write_offs WHERE venue_id = $1 AND id = $2", [
    venueId,
    writeOffId,
  ]);
}

/** Returns the new write-off, or undefined when `writeOffId` is in use. */
export function insertWriteOff(database, { venueId, before }, writeOffId) {
  return queryRow(
    database,
    `INSERT INTO write_offs (venue_id, id, before) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING *`,
    [venueId, writeOffId, before],
  );
}

export function updateWriteOff(database, writeOff) {
  const { venueId, id, cardCount, balanceMinor, depositMinor } = writeOff;
  const { skippedCardCount, remainingCardCount } = writeOff;
  return executeStatement(
    database,
    `UPDATE write_offs SET
       card_count = $3, balance_minor = $4, deposit_minor = $5,
       skipped_card_count = $6, remaining_card_count = $7
     WHERE venue_id = $1 AND id = $2`,
    [venueId, id, cardCount, balanceMinor, depositMinor, skippedCardCount, remainingCardCount],
  );
}

/** Records the current leftover cards as those of a write-off, and returns their totals. */
export function insertWriteOffCards(database, cutoff, writeOffId) {
  return queryRow(
    database,
    `WITH inserted AS (
       INSERT INTO write_off_cards
         (venue_id, write_off_id, position, card_id, balance_minor, deposit_minor)
       SELECT venue_id, $4, row_number() OVER (), id, balance_minor, deposit_minor
       FROM cards WHERE ${IS_LEFTOVER_SQL}
       RETURNING balance_minor
     )
     SELECT count(*) AS card_count, coalesce(sum(balance_minor), 0)::bigint AS balance_minor
     FROM inserted`,
    [...toCutoffValues(cutoff), writeOffId],
  );
}

/** Deletes and returns the cards of a write-off after the first `remainingCardCount`. */
export function takeWriteOffCards(database, { venueId, id, remainingCardCount }) {
  return queryRows(
    database,
    `DELETE FROM write_off_cards WHERE venue_id = $1 AND write_off_id = $2 AND position > $3
     RETURNING card_id, balance_minor, deposit_minor`,
    [venueId, id, remainingCardCount],
  );
}

/** Deletes the unprocessed cards of each write-off whose date is `before` or earlier. */
export function deleteWriteOffCards(database, { venueId, before }) {
  return executeStatement(
    database,
    `DELETE FROM write_off_cards WHERE venue_id = $1
     AND write_off_id IN (SELECT id FROM write_offs WHERE venue_id = $1 AND before <= $2)`,
    [venueId, before],
  );
}

/** Replaces the details of the activity entry whose details have the same `writeOffId`. */
export function updateWriteOffActivity(database, venueId, details) {
  return executeStatement(
    database,
    "UPDATE activity_entries SET details = $3 WHERE venue_id = $1 AND details ->> 'writeOffId' = $2",
    [venueId, details.writeOffId, JSON.stringify(details)],
  );
}
