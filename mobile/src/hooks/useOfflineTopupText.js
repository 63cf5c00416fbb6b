import { useFormatters } from "./useFormatters.js";
import { useIsCompactScreen } from "./useIsCompactScreen.js";
import { useLocale } from "./useLocale.js";
import { useVenue } from "./useVenue.js";

/**
 * Says what an offline top-up waits for and when it can be spent, to staff or to the guest. A
 * compact screen has room for the second sentence only.
 */
export function useOfflineTopupText({ acceptedTermsLang, isForGuest }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, formatGuestAmount } = useFormatters();
  const isCompact = useIsCompactScreen();
  const { offlineAllowanceMinor = 0 } = useVenue();

  function getSentence(name) {
    return isForGuest
      ? t(`guest.offline.${name}`, { amount: formatGuestAmount(offlineAllowanceMinor) })
      : t(`payment.offline.${name}`, { amount: formatAmountWithSymbol(offlineAllowanceMinor) });
  }

  const queueSentence = getSentence(acceptedTermsLang ? "termsAndTopup" : "topup");
  const spendingSentence = getSentence(offlineAllowanceMinor > 0 ? "allowance" : "spendableLater");
  return isCompact ? spendingSentence : `${queueSentence} ${spendingSentence}`;
}
