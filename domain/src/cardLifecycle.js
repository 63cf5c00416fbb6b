import { APPROVED } from "./cardChecks.js";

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

/** Switches a card between the statuses `active` and `hold`. */
export function changeCardStatus(card, status) {
  if (card.status === status) return { status: "duplicate", card };
  if (card.status === "spare") return { status: "rejected", code: "card_not_activated", card };
  if (card.status === "replaced") return { status: "rejected", code: "card_replaced", card };
  return { status: "applied", card: { ...card, status } };
}

/** Records a guest's answer on a spare card. An acceptance activates it. */
export function answerTerms(card, { termsAnswer, termsLang, termsAt }) {
  const isAccepted = termsAnswer === "accepted";
  if (card.status === "active" && isAccepted) return { status: "duplicate", card };
  if (card.status !== "spare") return { status: "rejected", code: "card_not_spare", card };
  const status = isAccepted ? "active" : "spare";
  return { status: "applied", card: { ...card, status, termsAnswer, termsLang, termsAt } };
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
