import { APPROVED } from "../cardChecks.js";
import { createPromoRules } from "./shared/promo.js";

export const promoRevoke = {
  ...createPromoRules("promo_revoke"),

  evaluateOperation({ operation, card }) {
    if (card.status === "replaced") return "card_replaced";
    return operation.amountMinor > card.promoMinor ? "short_balance" : APPROVED;
  },
};
