import {
  APPROVED,
  evaluateCardOperation,
  evaluateCharge,
  extendValidUntil,
} from "../cardChecks.js";
import { getMovementTimeMs } from "./bookingDay.js";
import { bookMovement } from "./bookMovement.js";
import { getCurrentCard } from "./state.js";

function isCashPartIdInUse(ledger, { id, cashPart }) {
  return Boolean(cashPart) && (cashPart.id === id || ledger.movementsById.has(cashPart.id));
}

/** Returns the charge check that a queued charge fails, or null. */
function getReviewReason({ operation, isQueued }, card, businessDate) {
  if (!isQueued || operation.type !== "charge") return null;
  const outcome = evaluateCharge({ card, amountMinor: operation.amountMinor, businessDate });
  return outcome === APPROVED ? null : outcome;
}

/** Applies a `charge`, `topup` or `refund`. */
export function applyCardOperation(ledger, request) {
  const { operation, isQueued } = request;
  const { venue } = ledger;
  const tappedCard = ledger.cardsByUid.get(operation.cardUid);
  if (!tappedCard) return { status: "rejected", code: "unknown_card" };
  if (isCashPartIdInUse(ledger, operation)) return { status: "rejected", code: "id_conflict" };

  const businessDate = ledger.getBusinessDate(getMovementTimeMs(request));
  // A queued operation has already happened, so no check refuses it.
  if (!isQueued) {
    const outcome = evaluateCardOperation({ operation, card: tappedCard, venue, businessDate });
    // The card is copied, so that a later top-up in the same batch cannot contradict the refusal.
    if (outcome !== APPROVED) return { status: "rejected", code: outcome, card: { ...tappedCard } };
  }

  const card = getCurrentCard(ledger, tappedCard.id);
  const movement = bookMovement(ledger, request, {
    id: operation.id,
    type: operation.type,
    card,
    amountMinor: operation.amountMinor,
    method: operation.method ?? "card",
    slipRef: operation.slipRef,
    note: operation.note,
    reviewReason: getReviewReason(request, tappedCard, businessDate),
  });
  if (operation.cashPart) {
    bookMovement(ledger, request, {
      ...operation.cashPart,
      type: "cash_part",
      card,
      method: "cash",
      refMovementId: movement.id,
    });
  }
  if (operation.type === "topup") {
    const { validityDays } = venue;
    card.validUntil = extendValidUntil({ validUntil: card.validUntil, businessDate, validityDays });
  }
  return { status: "applied", movement, card };
}
