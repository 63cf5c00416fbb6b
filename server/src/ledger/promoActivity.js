import { formatCardName } from "@naqra/domain/uid";
import { executeStatement } from "../database/query.js";

const ACTIONS_BY_TYPE = { promo_grant: "card_credit_granted", promo_revoke: "card_credit_revoked" };

/**
 * Logs each grant and revocation that an operation booked. A return or a write-off books its
 * revocation without a fingerprint, and has its own entry.
 */
export async function insertPromoActivity(client, { venue, changes, cardsById }) {
  const entries = changes.movements
    .filter(({ type, fingerprint }) => type in ACTIONS_BY_TYPE && fingerprint)
    .map(({ type, staffId, cardId, amountMinor, reason, receivedAt }) => ({
      staffId,
      action: ACTIONS_BY_TYPE[type],
      details: { cardId, name: formatCardName(cardsById.get(cardId)), amountMinor, reason },
      receivedAt,
    }));
  if (entries.length === 0) return;
  await executeStatement(
    client,
    `INSERT INTO activity_entries (venue_id, staff_id, action, details, created_at)
     SELECT $1, * FROM json_to_recordset($2)
       AS entry ("staffId" uuid, action text, details jsonb, "receivedAt" timestamptz)`,
    [venue.id, JSON.stringify(entries)],
  );
}
