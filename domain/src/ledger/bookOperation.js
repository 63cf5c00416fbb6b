import { APPROVED } from "../cardChecks.js";
import { getBalanceChangeMinor } from "../movementTypes.js";
import {
  evaluateOperation,
  getCardChanges,
  getReviewReason,
  listMovements,
} from "../operations.js";
import { getMovementTimeMs } from "./bookingDay.js";
import { bookMovements } from "./bookMovements.js";
import { acceptCoveredReviews } from "./coveredReviews.js";
import { getEarliestTimestamp } from "./earliestTime.js";
import { getLaterPromoMinor } from "./laterPromo.js";
import { getCurrentCard } from "./state.js";

/**
 * Evaluates an operation against `card`, and books its movements on the card that holds the
 * balance. `target` is the movement that the operation compensates, with its `parts`.
 * `booking.reviewReason` takes precedence over the result of a queued operation's checks.
 */
export function bookOperation(ledger, ledgerCommand, booking) {
  const { card, target } = booking;
  const { operation, isQueued } = ledgerCommand;
  const timeMs = getMovementTimeMs(ledgerCommand);
  const businessDate = ledger.getBusinessDate(timeMs);
  const occurredAt = new Date(timeMs).toISOString();
  const currentCard = getCurrentCard(ledger, card.id);
  const laterPromoMinor = isQueued
    ? getLaterPromoMinor(ledger, currentCard, getEarliestTimestamp(ledgerCommand) ?? occurredAt)
    : 0;
  const { venue } = ledger;
  const context = { operation, card, target, venue, businessDate, occurredAt, laterPromoMinor };

  // A queued operation has already happened, so a failed check leads to a review, not a refusal.
  const outcome = isQueued ? APPROVED : evaluateOperation(context);
  // The card is copied, so that a later top-up in the same batch cannot contradict the refusal.
  if (outcome !== APPROVED) return { status: "rejected", code: outcome, card: { ...card } };
  const reviewReason = isQueued ? (booking.reviewReason ?? getReviewReason(context)) : null;

  const bookingContext = { ...context, card: currentCard };
  const [ownDraft, ...otherDrafts] = listMovements(bookingContext);
  const replacedCardId = reviewReason && card.replacedBy ? card.id : null;
  const drafts = [{ reviewReason, replacedCardId, ...ownDraft }, ...otherDrafts];
  const cardChanges = getCardChanges(bookingContext);
  const [movement] = bookMovements(ledger, ledgerCommand, currentCard, drafts);
  Object.assign(currentCard, cardChanges);
  if (isQueued && getBalanceChangeMinor(movement) > 0) acceptCoveredReviews(ledger, currentCard);
  return { status: "applied", movement, card: currentCard };
}
