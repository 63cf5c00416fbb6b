import { queryRow } from "../../database/query.js";

/** Returns the card's existing token, or stores and returns `newToken`. */
export async function upsertBalanceToken(database, cardId, newToken) {
  const { token } = await queryRow(
    database,
    `INSERT INTO balance_links (card_id, token) VALUES ($1, $2)
     ON CONFLICT (card_id) DO UPDATE SET token = balance_links.token RETURNING token`,
    [cardId, newToken],
  );
  return token;
}

export function findBalanceLink(database, token) {
  return queryRow(database, "SELECT card_id FROM balance_links WHERE token = $1", [token]);
}

/** Returns the sequence after which a card's movements appear on its balance page. */
export async function getLinkStartSequence(database, cardId) {
  const card = await queryRow(database, "SELECT link_start_sequence FROM cards WHERE id = $1", [
    cardId,
  ]);
  return card.linkStartSequence;
}
