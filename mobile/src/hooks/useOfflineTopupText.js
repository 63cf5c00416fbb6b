import { useFormatters } from "./useFormatters.js";
import { useIsCompactScreen } from "./useIsCompactScreen.js";
import { useLocale } from "./useLocale.js";
import { useVenue } from "./useVenue.js";

/**
 * Says what an offline top-up waits for and when it can be spent, to staff or to the guest. A
 * compact screen omits that the top-up is queued, and shortens the staff's text about the terms.
 */
export function useOfflineTopupText({ acceptedTermsLang, isForGuest }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, formatGuestAmount } = useFormatters();
  const isCompact = useIsCompactScreen();
  const { offlineAllowanceMinor = 0 } = useVenue();

  function getText(name) {
    return isForGuest
      ? t(`guest.offline.${name}`, { amount: formatGuestAmount(offlineAllowanceMinor) })
      : t(`payment.offline.${name}`, { amount: formatAmountWithSymbol(offlineAllowanceMinor) });
  }

  const queueName = acceptedTermsLang ? "termsAndTopup" : "topup";
  const spendingName = offlineAllowanceMinor > 0 ? "allowance" : "spendableLater";
  if (isCompact && !acceptedTermsLang) return getText(spendingName);
  if (isCompact && !isForGuest) return getText(`compactTerms.${spendingName}`);
  return `${getText(queueName)} ${getText(spendingName)}`;
}
