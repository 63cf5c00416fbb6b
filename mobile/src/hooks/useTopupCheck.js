import { evaluateOfflineOperation, evaluateOperation } from "@naqra/domain/operations";
import { useBusinessDate } from "./useBusinessDate.js";
import { useVenue } from "./useVenue.js";

const SMALLEST_TOPUP = { type: "topup", amountMinor: 1, acceptedTermsLang: "ar" };

/** Returns a function that gives APPROVED, or the code with which `card` refuses every top-up. */
export function useTopupCheck() {
  const venue = useVenue();
  const businessDate = useBusinessDate();
  return function evaluateAnyTopup({ card, isOffline }) {
    const context = { operation: SMALLEST_TOPUP, card, venue, businessDate };
    return isOffline ? evaluateOfflineOperation(context) : evaluateOperation(context);
  };
}
