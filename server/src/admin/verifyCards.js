import { getAccountChangeMinor, MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { snakeCase } from "es-toolkit";
import { queryRows } from "../database/query.js";

/** Each card `field` is the sum of `movementColumn`, signed by the movement's effect on `account`. */
const SUMMED_FIELDS = [
  { field: "balanceMinor", account: "card", movementColumn: "amount_minor" },
  { field: "promoMinor", account: "card", movementColumn: "promo_minor" },
  { field: "depositMinor", account: "deposits", movementColumn: "amount_minor" },
];

async function findSumMismatches(client, { field, account, movementColumn }) {
  const signs = MOVEMENT_TYPES.map((type) =>
    getAccountChangeMinor({ type, amountMinor: 1 }, account),
  );
  const cardColumn = snakeCase(field);
  const rows = await queryRows(
    client,
    `SELECT id, ${cardColumn} AS stored_minor, coalesce(movement_sum, 0)::bigint AS movement_sum
     FROM cards LEFT JOIN (
       SELECT card_id, sum(${movementColumn} * sign) AS movement_sum
       FROM movements JOIN unnest($1::text[], $2::int[]) AS signs (type, sign) USING (type)
       GROUP BY card_id
     ) AS sums ON card_id = id
     WHERE ${cardColumn} <> coalesce(movement_sum, 0)`,
    [MOVEMENT_TYPES, signs],
  );
  return rows.map(
    ({ id, storedMinor, movementSum }) =>
      `Card ${id}: ${field} is ${storedMinor}, its movements sum to ${movementSum}`,
  );
}

/** A returned or replaced row takes no deposit, so its `isDepositDue` is not checked. */
async function findDepositDueMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT id, is_deposit_due
     FROM cards LEFT JOIN (
       SELECT DISTINCT card_id FROM movements AS topup
       WHERE type = 'topup' AND NOT EXISTS (
         SELECT FROM movements WHERE (ref_movement_id, venue_id) = (topup.id, topup.venue_id)
       )
     ) AS topups ON card_id = id
     WHERE returned_at IS NULL AND replaced_by IS NULL
       AND is_deposit_due <> (deposit_minor = 0 AND card_id IS NULL AND replaces_card_id IS NULL)`,
  );
  return rows.map(
    ({ id, isDepositDue }) =>
      `Card ${id}: isDepositDue is ${isDepositDue}, its movements give ${!isDepositDue}`,
  );
}

async function findVersionMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT returned.id FROM cards AS returned JOIN cards AS successor USING (uid, venue_id)
     WHERE returned.returned_at IS NOT NULL AND successor.returned_at IS NULL
       AND returned.version >= successor.version`,
  );
  return rows.map(
    ({ id }) => `Card ${id}: it is returned, but its version is not below its successor's`,
  );
}

async function findReplacementMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT new_card.id, old_card.id AS old_card_id
     FROM cards AS new_card LEFT JOIN cards AS old_card ON old_card.replaced_by = new_card.id
     WHERE new_card.replaces_card_id IS DISTINCT FROM old_card.id`,
  );
  return rows.map(({ id, oldCardId }) => `Card ${id}: replacesCardId must be ${oldCardId}`);
}

async function findUnreviewedReissues(client) {
  const rows = await queryRows(
    client,
    `SELECT DISTINCT movements.id, card_id
     FROM movements
     JOIN cards ON cards.id = card_id
     JOIN cards AS earlier ON (earlier.uid, earlier.venue_id) = (cards.uid, cards.venue_id)
     WHERE review = 'none' AND type IN ('charge', 'topup', 'refund') AND corrected_movement_id IS NULL
       AND earliest_at < occurred_at
       AND earlier.version < cards.version AND earlier.returned_at >= earliest_at`,
  );
  return rows.map(
    ({ id, cardId }) =>
      `Card ${cardId}: movement ${id} may be an earlier guest's, but has no review`,
  );
}

/** A replacement is left out, because its free credit can have been granted to an earlier card. */
async function findLaterPromoCharges(client) {
  const rows = await queryRows(
    client,
    `SELECT charge.id, card_id
     FROM movements AS charge JOIN cards ON cards.id = card_id
     WHERE type = 'charge' AND offline AND charge.promo_minor > 0 AND replaces_card_id IS NULL
       AND sequence > (SELECT after_sequence FROM rule_starts WHERE name = 'later_promo')
       AND charge.promo_minor > (
         SELECT coalesce(sum(amount_minor), 0) FROM movements
         WHERE card_id = charge.card_id AND type = 'promo_grant' AND occurred_at <= charge.occurred_at
       )`,
  );
  return rows.map(
    ({ id, cardId }) => `Card ${cardId}: charge ${id} spends free credit that was granted after it`,
  );
}

/** Returns one line for each stored card field that contradicts the movements or another row. */
export async function findCardMismatches(client) {
  const lineLists = await Promise.all([
    ...SUMMED_FIELDS.map((summedField) => findSumMismatches(client, summedField)),
    findDepositDueMismatches(client),
    findVersionMismatches(client),
    findReplacementMismatches(client),
    findUnreviewedReissues(client),
    findLaterPromoCharges(client),
  ]);
  return lineLists.flat();
}
