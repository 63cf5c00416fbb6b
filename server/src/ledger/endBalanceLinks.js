import { executeStatement } from "../database/query.js";

/**
 * Deletes the links of `cardIds` and of the cards that they replaced, which lead to the same page.
 * The next link shows only later movements.
 */
export function endBalanceLinks(database, cardIds) {
  return executeStatement(
    database,
    `WITH RECURSIVE chain AS (
       SELECT id, replaces_card_id FROM cards WHERE id = ANY($1)
       UNION ALL
       SELECT cards.id, cards.replaces_card_id
       FROM chain JOIN cards ON cards.id = chain.replaces_card_id
     ),
     deleted_links AS (DELETE FROM balance_links WHERE card_id = ANY(ARRAY(SELECT id FROM chain)))
     UPDATE cards
     SET link_start_sequence = (SELECT max(sequence) FROM movements WHERE card_id = cards.id)
     WHERE id = ANY($1)`,
    [cardIds],
  );
}
