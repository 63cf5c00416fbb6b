import {
  APPROVED,
  evaluatePaidDebit,
  evaluateTopup,
  extendValidUntil,
  getPaidBalanceMinor,
} from "../cardChecks.js";
import { languageSchema } from "../schemas/fields.js";
import {
  createPaymentOperationSchema,
  listPaymentMovements,
  paymentSchema,
} from "./shared/payment.js";

function isActivation({ operation, card }) {
  return Boolean(operation.acceptedTermsLang) && card.status === "spare";
}

function getActivationChanges(context) {
  if (!isActivation(context)) return {};
  const { operation, occurredAt = operation.createdAtDevice } = context;
  return {
    status: "active",
    termsAnswer: "accepted",
    termsLang: operation.acceptedTermsLang,
    termsAt: occurredAt,
  };
}

function evaluateCard(context) {
  const { operation, balanceChangeMinor, venue } = context;
  const { maxBalanceMinor } = venue;
  const card = { ...context.card, ...getActivationChanges(context) };
  const outcome = evaluateTopup({ card, amountMinor: balanceChangeMinor, maxBalanceMinor });
  if (outcome !== APPROVED) return outcome;
  if (operation.depositMinor && !card.isDepositDue) return "deposit_not_due";
  return evaluatePaidDebit({ card, amountMinor: -balanceChangeMinor });
}

function isDeclineOverridden(context) {
  return isActivation(context) && context.card.termsAnswer === "declined";
}

export const topup = {
  schema: createPaymentOperationSchema("topup", {
    acceptedTermsLang: languageSchema.nullish(),
  }),
  normalizedTextSchema: paymentSchema,
  onlineRoles: ["entrance"],
  queuedRoles: ["entrance"],

  evaluateOperation(context) {
    return context.venue.isSuspended ? "venue_suspended" : evaluateCard(context);
  },

  evaluateQueuedOperation(context) {
    if (context.card.returnedAt) return "card_returned";
    return isDeclineOverridden(context) ? "terms_declined" : evaluateCard(context);
  },

  needsConnection(context) {
    const isInDebt = getPaidBalanceMinor(context.card) < 0;
    return isDeclineOverridden(context) || (isActivation(context) && isInDebt);
  },

  listMovements: ({ operation }) => listPaymentMovements(operation, "deposit"),

  getCardChanges(context) {
    const {
      card: { validUntil },
      venue: { validityDays },
      businessDate,
    } = context;
    return {
      ...getActivationChanges(context),
      validUntil: extendValidUntil({ validUntil, businessDate, validityDays }),
      isDepositDue: false,
    };
  },
};
