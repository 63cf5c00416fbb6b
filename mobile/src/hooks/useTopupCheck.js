import { evaluateOfflineOperation, evaluateOperation } from "@naqra/domain/operations";
import { useBusinessDate } from "./useBusinessDate.js";
import { useQueueStatus } from "./useQueueStatus.js";
import { useVenue } from "./useVenue.js";

function hasUnknownChange(cardChanges, uid) {
  return cardChanges.some(
    ({ card, newCard, outcome }) => !outcome && (card.uid === uid || newCard?.uid === uid),
  );
}

/** Returns a function that gives APPROVED, or the code with which `card` refuses every top-up. */
export function useTopupCheck() {
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const cardChanges = useQueueStatus((status) => status.cardChanges);
  return function evaluateAnyTopup({ card, isOffline }) {
    // The card may hold another guest's money, which its cached row does not show.
    if (hasUnknownChange(cardChanges, card.uid)) return "card_change_unknown";
    // A spare that free credit has filled still needs its terms.
    const amountMinor = card.status === "spare" ? 0 : 1;
    const operation = { type: "topup", amountMinor, acceptedTermsLang: "ar" };
    const context = { operation, card, venue, businessDate };
    return isOffline ? evaluateOfflineOperation(context) : evaluateOperation(context);
  };
}
