import { evaluateTopup, extendValidUntil } from "../cardChecks.js";
import { createPromoRules } from "./shared/promo.js";

export const promoGrant = {
  ...createPromoRules("promo_grant"),

  evaluateOperation({ card, balanceChangeMinor: amountMinor, venue }) {
    const { isSuspended, maxBalanceMinor } = venue;
    if (isSuspended) return "venue_suspended";
    // A spare receives free credit like an active card, and needs the terms to spend it.
    const status = card.status === "spare" ? "active" : card.status;
    return evaluateTopup({ card: { ...card, status }, amountMinor, maxBalanceMinor });
  },

  getCardChanges({ card: { validUntil }, venue: { validityDays }, businessDate }) {
    return { validUntil: extendValidUntil({ validUntil, businessDate, validityDays }) };
  },
};
