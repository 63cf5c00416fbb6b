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
