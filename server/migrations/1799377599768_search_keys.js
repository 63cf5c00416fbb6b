import { toSearchKey } from "@naqra/domain/text";

/** Recomputes the keys in JavaScript, because SQL's text functions vary with encoding and locale. */
export async function up(pgm) {
  const cards = await pgm.db.select(
    `SELECT card_id AS id, cards.label, card_search_keys.label AS "searchKey"
     FROM card_search_keys JOIN cards ON cards.id = card_id WHERE cards.label IS NOT NULL`,
  );
  const outdatedCards = cards.filter(({ label, searchKey }) => toSearchKey(label) !== searchKey);
  await pgm.db.query(
    `UPDATE card_search_keys SET label = new_key.label
     FROM unnest($1::uuid[], $2::text[]) AS new_key (id, label) WHERE card_id = new_key.id`,
    [outdatedCards.map(({ id }) => id), outdatedCards.map(({ label }) => toSearchKey(label))],
  );
}
