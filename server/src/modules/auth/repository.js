import { queryRow } from "../../database/query.js";

export function findAccount(database, accountId) {
  return queryRow(database, "SELECT * FROM accounts WHERE id = $1", [accountId]);
}

export function findAccountByEmail(database, email) {
  return queryRow(database, "SELECT * FROM accounts WHERE email = $1", [email]);
}

/** Returns undefined when `email` is in use. */
export function insertAccount(database, { venueId, email, passwordHash }) {
  return queryRow(
    database,
    `INSERT INTO accounts (venue_id, email, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [venueId, email, passwordHash],
  );
}

/** Returns undefined when no account has `email`. */
export function updatePasswordHash(database, { email, passwordHash }) {
  return queryRow(
    database,
    `UPDATE accounts SET password_hash = $2, token_version = token_version + 1
     WHERE email = $1 RETURNING id`,
    [email, passwordHash],
  );
}
