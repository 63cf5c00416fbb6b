import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";
import { useVenue } from "./useVenue.js";

/** Returns a function that describes each amount of `getReturnAmounts` that is not paid out. */
export function useReturnNotes() {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const { refundsAllowed } = useVenue();
  const remainingKey = refundsAllowed ? "cardReturn.notes.expired" : "cardReturn.notes.refundsOff";

  return function listReturnNotes({ remainingMinor, withheldDepositMinor, revokedMinor }) {
    return [
      [remainingKey, remainingMinor],
      ["cardReturn.notes.debt", -remainingMinor],
      ["cardReturn.notes.deposit", withheldDepositMinor],
      ["cardReturn.notes.promo", revokedMinor],
    ]
      .filter(([, amountMinor]) => amountMinor > 0)
      .map(([key, amountMinor]) => t(key, { amount: formatAmountWithSymbol(amountMinor) }));
  };
}
