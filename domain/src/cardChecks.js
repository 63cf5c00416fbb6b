import { addDaysToDate } from "./businessDate.js";

// Each evaluate function returns APPROVED or an error code.
export const APPROVED = "approved";

const OUTCOME_BY_STATUS = {
  replaced: "card_replaced",
  hold: "card_on_hold",
  spare: "card_not_activated",
  active: APPROVED,
};

function evaluateCardStatus(card) {
  return card ? OUTCOME_BY_STATUS[card.status] : "unknown_card";
}

/** A card is valid through the whole of its `validUntil` business date. */
export function isCardExpired(card, businessDate) {
  return card.validUntil !== null && card.validUntil < businessDate;
}

export function evaluateCharge({ card, amountMinor, businessDate }) {
  const statusOutcome = evaluateCardStatus(card);
  if (statusOutcome !== APPROVED) return statusOutcome;
  if (isCardExpired(card, businessDate)) return "card_expired";
  return evaluateDebit({ card, amountMinor });
}

export function evaluateDebit({ card, amountMinor }) {
  return card.balanceMinor < amountMinor ? "short_balance" : APPROVED;
}

export function evaluateTopup({ card, amountMinor, maxBalanceMinor }) {
  const statusOutcome = evaluateCardStatus(card);
  if (statusOutcome !== APPROVED) return statusOutcome;
  return card.balanceMinor + amountMinor > maxBalanceMinor ? "max_balance_exceeded" : APPROVED;
}

export function isSplitAllowed(venue) {
  return venue.type === "night" && venue.splitPaymentAllowed;
}

function evaluateSplit({ card, amountMinor, businessDate, venue }) {
  if (!isSplitAllowed(venue)) return "split_not_allowed";
  const chargeOutcome = evaluateCharge({ card, amountMinor, businessDate });
  if (chargeOutcome !== APPROVED) return chargeOutcome;
  // A split charges the full balance. A higher balance means the cash part is too large.
  return card.balanceMinor === amountMinor ? APPROVED : "balance_changed";
}

/** Evaluates a `charge`, `topup` or `refund` operation against the tapped card. */
export function evaluateCardOperation({ operation, card, venue, businessDate }) {
  const { type, amountMinor, cashPart } = operation;
  if (type === "topup") {
    return evaluateTopup({ card, amountMinor, maxBalanceMinor: venue.maxBalanceMinor });
  }
  if (type === "refund" && !venue.refundsAllowed) return "refunds_not_allowed";
  if (cashPart) return evaluateSplit({ card, amountMinor, businessDate, venue });
  return evaluateCharge({ card, amountMinor, businessDate });
}

/** Returns `validUntil` after a top-up, which never moves it earlier. */
export function extendValidUntil({ validUntil, businessDate, validityDays }) {
  const extendedDate = addDaysToDate(businessDate, validityDays);
  return validUntil !== null && validUntil > extendedDate ? validUntil : extendedDate;
}

export function isCardReplaceable(card) {
  return card.status === "active" || card.status === "hold";
}

export function evaluateReplacement({ oldCard, newCard }) {
  if (oldCard.status === "replaced") return "card_replaced";
  if (!isCardReplaceable(oldCard)) return "card_not_activated";
  if (!newCard) return "unknown_card";
  return newCard.status === "spare" ? APPROVED : "card_not_spare";
}
