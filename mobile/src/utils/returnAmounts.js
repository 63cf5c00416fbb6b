import { getPaidBalanceMinor } from "@naqra/domain/cardChecks";
import { getRefundableMinor } from "@naqra/domain/cardFunds";

/**
 * Itemizes the return of `card`. `payoutMinor` is `depositMinor` plus `balancePartMinor`, which is
 * negative when a debt is deducted. `remainingMinor` is the balance of the returned row.
 */
export function getReturnAmounts({ card, venue, businessDate }) {
  const payoutMinor = getRefundableMinor({ card, venue, businessDate });
  const depositMinor = payoutMinor > 0 ? card.depositMinor : 0;
  const balancePartMinor = payoutMinor - depositMinor;
  return {
    payoutMinor,
    depositMinor,
    balancePartMinor,
    withheldDepositMinor: card.depositMinor - depositMinor,
    revokedMinor: card.promoMinor,
    remainingMinor: getPaidBalanceMinor(card) - balancePartMinor,
  };
}
