import { CACHE_ROW_FIELDS } from "@naqra/domain/cacheRow";
import { toSearchKey } from "@naqra/domain/text";
import { snakeCase } from "es-toolkit";
import { executeStatement, queryRow, queryRows } from "../../database/query.js";
import { CARD_COLUMNS } from "../../ledger/cardColumns.js";
import { saveSearchKeys } from "../../ledger/searchKeys.js";

const CACHE_ROW_COLUMNS = CACHE_ROW_FIELDS.map(snakeCase).join(", ");

export function findCard(database, venueId, cardId) {
  return queryRow(database, `SELECT ${CARD_COLUMNS} FROM cards WHERE venue_id = $1 AND id = $2`, [
    venueId,
    cardId,
  ]);
}

export function findCardByUid(database, venueId, uid) {
  return queryRow(
    database,
    `SELECT ${CARD_COLUMNS} FROM cards WHERE venue_id = $1 AND uid = $2 AND returned_at IS NULL`,
    [venueId, uid],
  );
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

/** Returns the id of a card and of each card that it replaced, directly or in a chain. */
export async function listHistoryCardIds(database, cardId) {
  const cards = await queryRows(
    database,
    `WITH RECURSIVE chain AS (
       SELECT id, replaces_card_id FROM cards WHERE id = $1
       UNION ALL
       SELECT cards.id, cards.replaces_card_id
       FROM chain JOIN cards ON cards.id = chain.replaces_card_id
     )
     SELECT id FROM chain`,
    [cardId],
  );
  return cards.map(({ id }) => id);
}

/** Sums a card's uncompensated payments. `nonCashMethod` is that of its largest non-cash top-up. */
export function getPaymentTotals(database, cardId) {
  return queryRow(
    database,
    `WITH payments AS (
       SELECT type, method, amount_minor, sequence, day_id FROM movements AS payment
       WHERE card_id = $1 AND type IN ('topup', 'refund') AND NOT EXISTS (
         SELECT FROM movements WHERE ref_movement_id = payment.id AND venue_id = payment.venue_id
       )
     )
     SELECT
       coalesce(sum(amount_minor) FILTER (WHERE type = 'topup'), 0)::bigint AS cash_topup_minor,
       coalesce(sum(amount_minor) FILTER (WHERE type = 'refund'), 0)::bigint AS cash_refund_minor,
       coalesce(sum(amount_minor) FILTER (WHERE type = 'refund' AND days.status = 'open'), 0)::bigint
         AS day_cash_refund_minor,
       (
         SELECT method FROM payments WHERE type = 'topup' AND method <> 'cash'
         ORDER BY amount_minor DESC, sequence DESC LIMIT 1
       ) AS non_cash_method
     FROM payments JOIN days ON days.id = payments.day_id WHERE method = 'cash'`,
    [cardId],
  );
}

export async function hasAnyCard(database, venueId) {
  const card = await queryRow(
    database,
    "SELECT id FROM cards WHERE venue_id = $1 AND returned_at IS NULL LIMIT 1",
    [venueId],
  );
  return card !== undefined;
}

/**
 * Skips each UID that is already registered, and returns the number of inserted cards. The caller
 * holds the venue lock.
 */
export async function insertCards(database, venueId, cards) {
  const insertedCards = await queryRows(
    database,
    `INSERT INTO cards (venue_id, uid, uid_hash, label)
     SELECT $1, * FROM json_to_recordset($2) AS card (uid text, "uidHash" text, label text)
     ON CONFLICT (uid, venue_id) WHERE returned_at IS NULL DO NOTHING RETURNING id, uid, label`,
    [venueId, JSON.stringify(cards)],
  );
  await saveSearchKeys(database, venueId, insertedCards);
  return insertedCards.length;
}

/** Writes the fields that hold no money. The caller holds the venue lock. */
export function updateCard(database, card) {
  const { id, label, status, termsAnswer, termsLang, termsAt, holderName, holdReason } = card;
  const labelKey = label && toSearchKey(label);
  const holderKey = holderName && toSearchKey(holderName);
  return queryRow(
    database,
    `WITH search_key AS (
       UPDATE card_search_keys SET label = $7, holder_name = $10
       WHERE card_id = $1 AND (label, holder_name) IS DISTINCT FROM ($7, $10)
     )
     UPDATE cards SET
       label = $2, status = $3, terms_answer = $4, terms_lang = $5, terms_at = $6,
       holder_name = $8, hold_reason = $9,
       version = CASE WHEN returned_at IS NULL THEN nextval('card_versions') ELSE version END
     WHERE id = $1 RETURNING ${CARD_COLUMNS}`,
    [
      id,
      label,
      status,
      termsAnswer,
      termsLang,
      termsAt,
      labelKey,
      holderName,
      holdReason,
      holderKey,
    ],
  );
}

/** Returns cache rows, in version order, for the cards that changed after `afterVersion`. */
export async function listCacheRows(database, venueId, { afterVersion, limit }) {
  const { rows } = await executeStatement(
    database,
    `SELECT ${CACHE_ROW_COLUMNS} FROM cards
     WHERE venue_id = $1 AND version > $2 AND returned_at IS NULL ORDER BY version LIMIT $3`,
    [venueId, afterVersion, limit],
  );
  return rows;
}
