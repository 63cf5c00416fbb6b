import { useFormatters } from "./useFormatters.js";
import { useIsCompactScreen } from "./useIsCompactScreen.js";
import { useLocale } from "./useLocale.js";
import { useVenue } from "./useVenue.js";

/**
 * Says what an offline top-up waits for and when it can be spent, to staff or to the guest. A
 * compact screen has room for the second sentence only, or for a shorter text that also tells staff
 * of a queued acceptance. The guest has read that on Terms.
 */
export function useOfflineTopupText({ acceptedTermsLang, isForGuest }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, formatGuestAmount } = useFormatters();
  const isCompact = useIsCompactScreen();
  const { offlineAllowanceMinor = 0 } = useVenue();

  const formatAmount = isForGuest ? formatGuestAmount : formatAmountWithSymbol;
  const values = { amount: formatAmount(offlineAllowanceMinor) };
  const getSentence = (name) =>
    t(isForGuest ? `guest.offline.${name}` : `payment.offline.${name}`, values);

  const queueName = acceptedTermsLang ? "termsAndTopup" : "topup";
  const spendingName = offlineAllowanceMinor > 0 ? "allowance" : "spendableLater";
  if (!isCompact) return `${getSentence(queueName)} ${getSentence(spendingName)}`;
  if (isForGuest || !acceptedTermsLang) return getSentence(spendingName);
  return t(`payment.offline.compactTerms.${spendingName}`, values);
}
