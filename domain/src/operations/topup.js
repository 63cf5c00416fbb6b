import { evaluateTopup, extendValidUntil } from "../cardChecks.js";
import {
  createPaymentOperationSchema,
  paymentSchema,
  toPaymentMovement,
} from "./shared/payment.js";

export const topup = {
  schema: createPaymentOperationSchema("topup"),
  normalizedTextSchema: paymentSchema,
  onlineRoles: ["entrance"],
  queuedRoles: ["entrance"],

  evaluateOperation({ card, balanceChangeMinor, venue: { maxBalanceMinor } }) {
    return evaluateTopup({ card, amountMinor: balanceChangeMinor, maxBalanceMinor });
  },

  listMovements: ({ operation }) => [toPaymentMovement(operation)],

  getCardChanges({ card: { validUntil }, venue: { validityDays }, businessDate }) {
    return { validUntil: extendValidUntil({ validUntil, businessDate, validityDays }) };
  },
};
