import { normalizeDigits } from "@naqra/domain/digits";
import { executeStatement, queryRow, queryRows } from "../../database/query.js";
import { CARD_COLUMNS } from "../../ledger/cardColumns.js";
import { PAGE_SIZE } from "../../lib/pagination.js";

/** Makes a label comparable regardless of case, digit script and Unicode form. */
function toSearchLabel(label) {
  return label && normalizeDigits(label.normalize("NFKC")).toLowerCase();
}

export function findCard(database, venueId, cardId) {
  return queryRow(database, `SELECT ${CARD_COLUMNS} FROM cards WHERE venue_id = $1 AND id = $2`, [
    venueId,
    cardId,
  ]);
}

export function findCardByUid(database, venueId, uid) {
  return queryRow(database, `SELECT ${CARD_COLUMNS} FROM cards WHERE venue_id = $1 AND uid = $2`, [
    venueId,
    uid,
  ]);
}

/** Follows `replacedBy` from each of `cardIds`. `originalId` names the card a row stands for. */
export function listCurrentCards(database, cardIds) {
  return queryRows(
    database,
    `WITH RECURSIVE chain AS (
       SELECT id AS original_id, * FROM cards WHERE id = ANY($1)
       UNION ALL
       SELECT chain.original_id, cards.* FROM chain JOIN cards ON cards.id = chain.replaced_by
     )
     SELECT original_id, ${CARD_COLUMNS} FROM chain WHERE replaced_by IS NULL`,
    [cardIds],
  );
}

export async function hasAnyCard(database, venueId) {
  const { version } = await queryRow(
    database,
    "SELECT max(version) AS version FROM cards WHERE venue_id = $1",
    [venueId],
  );
  return version !== null;
}

/** Lists an exact label first, then a matching UID tail, then the newest cards. */
export function searchCards(database, venueId, { labelPart, uidPart, offset }) {
  return queryRows(
    database,
    `SELECT ${CARD_COLUMNS} FROM cards
     WHERE venue_id = $1 AND (strpos(search_label, $2) > 0 OR strpos(uid, $3) > 0)
     ORDER BY
       (search_label = $2) IS TRUE DESC,
       (right(uid, length($3)) = $3) IS TRUE DESC,
       sequence DESC
     OFFSET $4 LIMIT $5`,
    [venueId, toSearchLabel(labelPart), uidPart, offset, PAGE_SIZE + 1],
  );
}

/** Skips each UID that is already registered, and returns the number of inserted cards. */
export async function insertCards(database, venueId, cards) {
  const rows = cards.map((card) => ({ ...card, searchLabel: toSearchLabel(card.label) }));
  const { rowCount } = await executeStatement(
    database,
    `INSERT INTO cards (venue_id, uid, uid_hash, label, search_label)
     SELECT $1, * FROM json_to_recordset($2)
       AS card (uid text, "uidHash" text, label text, "searchLabel" text)
     ON CONFLICT (venue_id, uid) DO NOTHING`,
    [venueId, JSON.stringify(rows)],
  );
  return rowCount;
}

/** Writes the fields that hold no money. The caller holds the venue lock. */
export function updateCard(database, { id, label, status, termsAnswer, termsLang, termsAt }) {
  return queryRow(
    database,
    `UPDATE cards SET
       label = $2, status = $3, terms_answer = $4, terms_lang = $5, terms_at = $6,
       search_label = $7, version = nextval('card_versions')
     WHERE id = $1 RETURNING ${CARD_COLUMNS}`,
    [id, label, status, termsAnswer, termsLang, termsAt, toSearchLabel(label)],
  );
}

/** Returns cache rows, in version order, for the cards that changed after `afterVersion`. */
export async function listCacheRows(database, venueId, { afterVersion, limit }) {
  const { rows } = await executeStatement(
    database,
    `SELECT uid_hash, status, balance_minor, valid_until, version FROM cards
     WHERE venue_id = $1 AND version > $2 ORDER BY version LIMIT $3`,
    [venueId, afterVersion, limit],
  );
  return rows;
}
