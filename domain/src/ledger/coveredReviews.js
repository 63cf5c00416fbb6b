import { APPROVED, evaluateCharge, getPaidBalanceMinor } from "../cardChecks.js";
import { TOPUP_COVERED_CODES } from "../offlineAllowance.js";
import { getLaterPromoMinor } from "./laterPromo.js";
import { listCardMovements } from "./state.js";

function isAwaitingTopup({ type, review, reviewReason }) {
  return type === "charge" && review === "pending" && TOPUP_COVERED_CODES.includes(reviewReason);
}

/** Returns true when a queued top-up occurred before `charge` and was booked after it. */
function hasDelayedTopup(movements, charge) {
  return movements
    .slice(movements.indexOf(charge))
    .some(
      ({ type, offline, occurredAt }) =>
        type === "topup" && offline && occurredAt <= charge.occurredAt,
    );
}

function getEarliestPossibleTimestamp({ earliestAt, occurredAt }) {
  return earliestAt && earliestAt < occurredAt ? earliestAt : occurredAt;
}

/** Free credit cannot cover a tip. */
function hasUnpaidTip(movements, charge, card) {
  const isTip = ({ type, parentMovementId }) => type === "tip" && parentMovementId === charge.id;
  return getPaidBalanceMinor(card) < 0 && movements.some(isTip);
}

/** Accepts each charge of `card` that is in review only because it arrived before its top-up. */
export function acceptCoveredReviews(ledger, card) {
  const movements = listCardMovements(ledger, card.id).filter(
    ({ id }) => !ledger.compensatedMovementIds.has(id),
  );
  for (const charge of movements.filter(isAwaitingTopup)) {
    const businessDate = ledger.getBusinessDate(Date.parse(charge.occurredAt));
    // This is approved when the card is active, valid, and not negative without later free credit.
    const amountMinor = getLaterPromoMinor(ledger, card, getEarliestPossibleTimestamp(charge));
    const outcome = evaluateCharge({ card, amountMinor, businessDate });
    const isCovered = outcome === APPROVED && !hasUnpaidTip(movements, charge, card);
    if (isCovered && hasDelayedTopup(movements, charge)) {
      charge.review = "accepted";
      ledger.changes.acceptedReviewIds.push(charge.id);
    }
  }
}
