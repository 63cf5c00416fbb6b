import { getPaidBalanceMinor } from "@naqra/domain/cardChecks";

/** A link created after a full refund would show the next guest's balance to the leaving guest. */
export function canShowBalanceLink(card, lastOperationType) {
  return lastOperationType !== "refund" || getPaidBalanceMinor(card) > 0;
}
