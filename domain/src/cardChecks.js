import { addDaysToDate } from "./businessDate.js";

// Each evaluate function returns APPROVED or an error code.
export const APPROVED = "approved";

const OUTCOME_BY_STATUS = {
  replaced: "card_replaced",
  hold: "card_on_hold",
  spare: "card_not_activated",
  active: APPROVED,
};

export function evaluateCardStatus(card) {
  if (!card) return "unknown_card";
  return card.returnedAt ? "card_returned" : OUTCOME_BY_STATUS[card.status];
}

/** A card is valid through the whole of its `validUntil` business date. */
export function isCardExpired(card, businessDate) {
  return card.validUntil !== null && card.validUntil < businessDate;
}

export function evaluateCharge({ card, amountMinor, businessDate }) {
  const statusOutcome = evaluateCardStatus(card);
  if (statusOutcome !== APPROVED) return statusOutcome;
  if (isCardExpired(card, businessDate)) return "card_expired";
  return card.balanceMinor < amountMinor ? "short_balance" : APPROVED;
}

/** Returns the part of the balance that is not free credit. It is negative on a card in debt. */
export function getPaidBalanceMinor(card) {
  return card.balanceMinor - card.promoMinor;
}

/** Evaluates a debit that free credit cannot pay. A debit of 0 or less is never refused. */
export function evaluatePaidDebit({ card, amountMinor }) {
  return amountMinor > 0 && getPaidBalanceMinor(card) < amountMinor ? "short_balance" : APPROVED;
}

export function evaluateTopup({ card, amountMinor, maxBalanceMinor }) {
  const statusOutcome = evaluateCardStatus(card);
  if (statusOutcome !== APPROVED) return statusOutcome;
  return card.balanceMinor + amountMinor > maxBalanceMinor ? "max_balance_exceeded" : APPROVED;
}

export function isSplitAllowed(venue) {
  return venue.type === "night" && venue.splitPaymentAllowed;
}

/** Returns `validUntil` after a top-up, which never moves it earlier. */
export function extendValidUntil({ validUntil, businessDate, validityDays }) {
  const extendedDate = addDaysToDate(businessDate, validityDays);
  return validUntil !== null && validUntil > extendedDate ? validUntil : extendedDate;
}
