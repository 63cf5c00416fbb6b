import { executeStatement, prepareStatement } from "../database/query.js";
import { endBalanceLinks } from "./endBalanceLinks.js";
import { insertPromoActivity } from "./promoActivity.js";
import { saveCards } from "./saveCards.js";

const INSERT_MOVEMENTS = prepareStatement(`
  INSERT INTO movements (
    venue_id, id, day_id, card_id, stand_id, staff_id, device_id,
    type, amount_minor, method, slip_ref, note, reason, items,
    ref_movement_id, parent_movement_id, is_cancel,
    created_at_device, earliest_at, occurred_at, received_at, offline, is_received_after_close,
    is_clock_set_back, review, review_reason, replaced_card_id,
    reporting_staff_id, reporting_time, fingerprint, promo_minor, previous_card,
    corrected_movement_id, is_balance_renewal, is_staff_disabled
  )
  SELECT $1, * FROM json_to_recordset($2) AS movement (
    id uuid, "dayId" uuid, "cardId" uuid, "standId" uuid, "staffId" uuid, "deviceId" uuid,
    type text, "amountMinor" bigint, method text, "slipRef" text, note text, reason text,
    items jsonb, "refMovementId" uuid, "parentMovementId" uuid, "isCancel" boolean,
    "createdAtDevice" timestamptz, "earliestAt" timestamptz, "occurredAt" timestamptz,
    "receivedAt" timestamptz, offline boolean, "isReceivedAfterClose" boolean,
    "isClockSetBack" boolean, review text,
    "reviewReason" text, "replacedCardId" uuid,
    "reportingStaffId" uuid, "reportingTime" timestamptz, fingerprint text,
    "promoMinor" bigint, "previousCard" jsonb,
    "correctedMovementId" uuid, "isBalanceRenewal" boolean, "isStaffDisabled" boolean
  )`);

function insertDays(client, venueId, days) {
  return executeStatement(
    client,
    `INSERT INTO days (venue_id, id, date)
     SELECT $1, * FROM json_to_recordset($2) AS day (id uuid, date date)`,
    [venueId, JSON.stringify(days)],
  );
}

/** The table's trigger adds the movements to day_totals. */
function insertMovements(client, venueId, movements) {
  return executeStatement(client, INSERT_MOVEMENTS, [venueId, JSON.stringify(movements)]);
}

function upsertRefusals(client, venueId, refusals) {
  return executeStatement(
    client,
    `INSERT INTO refusals (venue_id, id, device_id, fingerprint, code, is_final)
     SELECT $1, * FROM json_to_recordset($2) AS refusal (
       id uuid, "deviceId" uuid, fingerprint text, code text, "isFinal" boolean
     )
     ON CONFLICT (venue_id, id) DO UPDATE SET
       fingerprint = excluded.fingerprint, code = excluded.code, is_final = excluded.is_final`,
    [venueId, JSON.stringify(refusals)],
  );
}

/** Sets `review` on those of `movementIds` whose review is pending. */
export function resolveReviews(client, venueId, movementIds, review) {
  return executeStatement(
    client,
    "UPDATE movements SET review = $3 WHERE venue_id = $1 AND id = ANY($2) AND review = 'pending'",
    [venueId, movementIds, review],
  );
}

/** Writes `ledger.changes` in one round trip. The statements run in the order listed. */
export async function saveChanges(client, ledger, storedCardsById) {
  const { venue, changes } = ledger;
  const { days, movements, emptiedCardIds, acceptedReviewIds, reversedReviewIds, refusalsById } =
    changes;
  await Promise.all([
    days.length > 0 && insertDays(client, venue.id, days),
    movements.length > 0 && insertMovements(client, venue.id, movements),
    saveCards(client, venue.id, changes, storedCardsById),
    insertPromoActivity(client, ledger),
    emptiedCardIds.length > 0 && endBalanceLinks(client, emptiedCardIds),
    acceptedReviewIds.length > 0 && resolveReviews(client, venue.id, acceptedReviewIds, "accepted"),
    reversedReviewIds.length > 0 && resolveReviews(client, venue.id, reversedReviewIds, "reversed"),
    refusalsById.size > 0 && upsertRefusals(client, venue.id, [...refusalsById.values()]),
  ]);
}
