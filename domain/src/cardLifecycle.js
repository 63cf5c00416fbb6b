import { APPROVED } from "./cardChecks.js";
import { getRefundableMinor, hasFunds } from "./cardFunds.js";

export const HOLD_REASONS = ["lost", "disputed"];

/** The fields of a card that no guest has used. */
export const SPARE_CARD_FIELDS = {
  status: "spare",
  balanceMinor: 0,
  promoMinor: 0,
  depositMinor: 0,
  isDepositDue: true,
  validUntil: null,
  termsAnswer: "none",
  termsLang: null,
  termsAt: null,
  holderName: null,
  holdReason: null,
  replacedBy: null,
  replacesCardId: null,
  returnedAt: null,
};

// A transition returns `{ status, card }` with status `applied`, or `duplicate` when the card is
// already in that state; or `{ status: "rejected", code, card }`. It never changes its argument.

function evaluateStatusChange(card, { status, holdReason, role }) {
  if (status !== "hold" && holdReason) return "invalid_input";
  // A held row is never written off, so its hold can be lifted after its return.
  if (card.returnedAt && status === "hold") return "card_returned";
  if (card.status === "spare") return "card_not_activated";
  if (card.status === "replaced") return "card_replaced";
  return role === "entrance" && card.holdReason === "disputed" ? "card_disputed" : APPROVED;
}

/** Switches a card between `active` and `hold`. Without `holdReason`, a hold keeps its reason. */
export function changeCardStatus(card, status, { holdReason, role } = {}) {
  const outcome = evaluateStatusChange(card, { status, holdReason, role });
  if (outcome !== APPROVED) return { status: "rejected", code: outcome, card };
  const newReason = status === "hold" ? (holdReason ?? card.holdReason ?? "lost") : null;
  if (card.status === status && card.holdReason === newReason) return { status: "duplicate", card };
  return { status: "applied", card: { ...card, status, holdReason: newReason } };
}

/** The entrance can set `holderName` and hold a card as lost. A manager can change every field. */
export function isCardChangePermitted({ status, holdReason, label }, role) {
  if (role === "manager") return true;
  return status !== "active" && holdReason !== "disputed" && label === undefined;
}

/** Records a guest's answer on a spare card. An acceptance activates it. */
export function answerTerms(card, { termsAnswer, termsLang, termsAt }) {
  const isAccepted = termsAnswer === "accepted";
  if (card.returnedAt) return { status: "rejected", code: "card_returned", card };
  if (card.status === "active" && isAccepted) return { status: "duplicate", card };
  if (card.status !== "spare") return { status: "rejected", code: "card_not_spare", card };
  const status = isAccepted ? "active" : "spare";
  return { status: "applied", card: { ...card, status, termsAnswer, termsLang, termsAt } };
}

/** `movements` are movements of the card. */
export function isUnusedSpare(card, movements) {
  return card.status === "spare" && movements.length === 0;
}

function isWrittenOff(movements) {
  return movements.some(({ type }) => type === "write_off" || type === "debt_write_off");
}

/** Checks the card to be replaced. `movements` are its movements, which a returned row needs. */
export function evaluateReplacedCard(card, movements = []) {
  if (card.status === "replaced") return "card_replaced";
  // A reversal after a write-off can credit a charge that the guest never paid for.
  if (card.returnedAt && (!hasFunds(card) || isWrittenOff(movements))) return "card_returned";
  if (card.status === "spare") return "card_not_activated";
  return card.holdReason === "disputed" ? "card_disputed" : APPROVED;
}

export function isCardReplaceable(card) {
  return evaluateReplacedCard(card) === APPROVED;
}

export function evaluateReplacement({ oldCard, oldCardMovements, newCard, newCardMovements = [] }) {
  const outcome = evaluateReplacedCard(oldCard, oldCardMovements);
  if (outcome !== APPROVED) return outcome;
  if (!newCard) return "unknown_card";
  return isUnusedSpare(newCard, newCardMovements) ? APPROVED : "card_not_spare";
}

/** `role` is the role of the device that returns the card. */
export function evaluateReturn({ card, role, venue, businessDate }) {
  if (role !== "manager" && card.status === "hold") return "card_on_hold";
  if (role !== "manager" && card.status === "replaced") return "card_replaced";
  return getRefundableMinor({ card, venue, businessDate }) > 0 ? "card_not_empty" : APPROVED;
}

/** Returns true when the entrance offers New guest for the card. */
export function isCardReissuable(card) {
  return card.status === "active" && card.depositMinor === 0 && card.balanceMinor <= 0;
}
