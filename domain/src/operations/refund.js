import { APPROVED, evaluateCardStatus, getPaidBalanceMinor, isCardExpired } from "../cardChecks.js";
import {
  createPaymentOperationSchema,
  listPaymentMovements,
  paymentSchema,
} from "./shared/payment.js";

export const refund = {
  schema: createPaymentOperationSchema("refund"),
  normalizedTextSchema: paymentSchema,
  onlineRoles: ["entrance"],
  queuedRoles: [],

  evaluateOperation({ operation: { amountMinor, depositMinor }, card, venue, businessDate }) {
    // The deposit is paid back also on an expired card, and with refunds off.
    const balancePartMinor = amountMinor - (depositMinor ?? 0);
    if (balancePartMinor > 0 && !venue.refundsAllowed) return "refunds_not_allowed";
    const statusOutcome = evaluateCardStatus(card);
    if (statusOutcome !== APPROVED) return statusOutcome;
    if (depositMinor && depositMinor !== card.depositMinor) return "deposit_mismatch";
    if (balancePartMinor > 0 && isCardExpired(card, businessDate)) return "card_expired";
    return balancePartMinor > getPaidBalanceMinor(card) ? "short_balance" : APPROVED;
  },

  listMovements: ({ operation }) => listPaymentMovements(operation, "deposit_return"),
};
