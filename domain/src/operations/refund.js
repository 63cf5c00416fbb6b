import { evaluateCharge } from "../cardChecks.js";
import {
  createPaymentOperationSchema,
  paymentSchema,
  toPaymentMovement,
} from "./shared/payment.js";

export const refund = {
  schema: createPaymentOperationSchema("refund"),
  normalizedTextSchema: paymentSchema,
  onlineRoles: ["entrance"],
  queuedRoles: [],

  evaluateOperation({ card, balanceChangeMinor, venue, businessDate }) {
    if (!venue.refundsAllowed) return "refunds_not_allowed";
    return evaluateCharge({ card, amountMinor: -balanceChangeMinor, businessDate });
  },

  listMovements: ({ operation }) => [toPaymentMovement(operation)],
};
