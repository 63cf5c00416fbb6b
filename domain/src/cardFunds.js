import { getPaidBalanceMinor, isCardExpired } from "./cardChecks.js";
import { getBalanceChangeMinor } from "./movementTypes.js";

/** Returns the `depositMinor` that the card's next top-up takes, or 0. */
export function getDueDepositMinor({ card, venue: { cardDepositMinor = 0 } }) {
  return card.isDepositDue ? cardDepositMinor : 0;
}

/** Returns the highest `amountMinor` of a refund that also returns the card's deposit. */
export function getRefundableMinor({ card, venue, businessDate }) {
  const paidMinor = getPaidBalanceMinor(card);
  const isBalanceRefundable = venue.refundsAllowed && !isCardExpired(card, businessDate);
  const balancePartMinor = isBalanceRefundable ? paidMinor : Math.min(paidMinor, 0);
  return Math.max(balancePartMinor + card.depositMinor, 0);
}

/** Returns the part of `balanceMinor` that a refund can pay. */
export function getRefundableBalanceMinor({ card, venue, businessDate }) {
  return getRefundableMinor({ card: { ...card, depositMinor: 0 }, venue, businessDate });
}

/** Returns true when the card has a balance, a debt, free credit or a deposit. */
export function hasFunds({ balanceMinor, promoMinor, depositMinor }) {
  return balanceMinor !== 0 || promoMinor > 0 || depositMinor > 0;
}

/** Returns the part of a MovementDraft's amount that is free credit. A charge spends it first. */
export function getDraftPromoMinor(card, draft) {
  const { type, amountMinor, laterPromoMinor = 0 } = draft;
  if (type === "charge") return Math.min(amountMinor, card.promoMinor - laterPromoMinor);
  return (draft.target ?? draft).promoMinor ?? 0;
}

/** Returns the signed amount by which a movement changes its card's `promoMinor`. */
export function getPromoChangeMinor({ type, promoMinor }) {
  return getBalanceChangeMinor({ type, amountMinor: promoMinor });
}

/** Returns `balanceMinor` and `promoMinor` of `card` after a MovementDraft. */
export function getBalancesAfter(card, draft) {
  const promoMinor = getDraftPromoMinor(card, draft);
  return {
    balanceMinor: card.balanceMinor + getBalanceChangeMinor(draft),
    promoMinor: card.promoMinor + getPromoChangeMinor({ type: draft.type, promoMinor }),
  };
}
