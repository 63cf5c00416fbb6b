import { APPROVED, evaluatePaidDebit } from "@naqra/domain/cardChecks";

/** Returns true for a top-up whose reversal would be refused, because the guest has spent from it. */
export function needsCorrection(movement) {
  const { type, amountMinor, heldDepositMinor, cardBalanceMinor, cardPromoMinor } = movement;
  if (type !== "topup") return false;
  const card = { balanceMinor: cardBalanceMinor, promoMinor: cardPromoMinor };
  return evaluatePaidDebit({ card, amountMinor: amountMinor - heldDepositMinor }) !== APPROVED;
}
