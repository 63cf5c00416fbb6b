import { uniq } from "es-toolkit";
import { listOperationIds } from "../operations.js";
import { normalizeText } from "../text.js";
import { findOpenDay, getMovementTimeMs } from "./bookingDay.js";
import { bookOperation } from "./bookOperation.js";
import { getEarliestTimestamp, isClockSetForward } from "./earliestTime.js";
import { findCardAtTime, listCardMovements } from "./state.js";

/** The review reason that overrides every other. */
export const REISSUE_REVIEW_REASON = "card_reissued";

/** The reasons that a movement on a held card can have. */
export const HOLD_REVIEW_REASONS = ["card_on_hold", REISSUE_REVIEW_REASON];

function hasReusedId(ledger, operation) {
  const ids = listOperationIds(operation);
  return uniq(ids).length < ids.length || ids.some((id) => ledger.movementsById.has(id));
}

/** Returns true when the open day has an uncompensated top-up that the operation repeats. */
function isDuplicateSlip(ledger, { operation, isQueued, receivedAtMs }, card) {
  if (isQueued || operation.type !== "topup" || operation.method === "cash") return false;
  const day = findOpenDay(ledger, ledger.getBusinessDate(receivedAtMs));
  return listCardMovements(ledger, card.id).some(
    (movement) =>
      movement.type === "topup" &&
      movement.dayId === day?.id &&
      movement.method === operation.method &&
      movement.slipRef === normalizeText(operation.slipRef) &&
      movement.amountMinor === operation.amountMinor &&
      !ledger.compensatedMovementIds.has(movement.id),
  );
}

/** Returns `{ card, mayBeEarlierGuest }`. `card` is the likeliest row to have been tapped. */
function findTappedCard(ledger, ledgerCommand) {
  const { operation, isQueued } = ledgerCommand;
  const datedCard = isQueued
    ? findCardAtTime(ledger, operation.cardUid, getMovementTimeMs(ledgerCommand))
    : ledger.cardsByUid.get(operation.cardUid);
  const earliestAt = getEarliestTimestamp(ledgerCommand);
  const earliestCard = earliestAt
    ? findCardAtTime(ledger, operation.cardUid, Date.parse(earliestAt))
    : datedCard;
  const card = isClockSetForward(ledgerCommand) ? earliestCard : datedCard;
  return { card, mayBeEarlierGuest: card !== earliestCard };
}

/** Applies an operation that names a tapped card in `cardUid`. */
export function applyCardOperation(ledger, ledgerCommand) {
  const { operation, isQueued } = ledgerCommand;
  const { card, mayBeEarlierGuest } = findTappedCard(ledger, ledgerCommand);
  if (!card) return { status: "rejected", code: "unknown_card" };
  if (hasReusedId(ledger, operation)) return { status: "rejected", code: "id_conflict" };
  if (mayBeEarlierGuest && !isQueued) return { status: "rejected", code: "card_reissued" };
  if (isDuplicateSlip(ledger, ledgerCommand, card)) {
    return { status: "rejected", code: "duplicate_slip", card: { ...card } };
  }

  const reviewReason = mayBeEarlierGuest && !card.returnedAt ? REISSUE_REVIEW_REASON : null;
  const result = bookOperation(ledger, ledgerCommand, { card, reviewReason });
  if (result.movement?.type === "refund" && card.balanceMinor === 0) {
    ledger.changes.emptiedCardIds.push(card.id);
  }
  return result;
}
