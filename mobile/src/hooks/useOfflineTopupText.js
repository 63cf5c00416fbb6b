import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";
import { useVenue } from "./useVenue.js";

/** Says what an offline top-up waits for and when it can be spent, to staff or to the guest. */
export function useOfflineTopupText({ acceptedTermsLang, isForGuest }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const { offlineAllowanceMinor = 0 } = useVenue();
  const amount = formatAmountWithSymbol(offlineAllowanceMinor);
  const sentenceNames = [
    acceptedTermsLang ? "termsAndTopup" : "topup",
    offlineAllowanceMinor > 0 ? "allowance" : "spendableLater",
  ];
  return sentenceNames
    .map((name) => t(isForGuest ? `guest.offline.${name}` : `payment.offline.${name}`, { amount }))
    .join(" ");
}
