import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import CardPrompt from "../reader/CardPrompt.js";

/** Waits for the card that pays `amountMinor`. Mount it once per armed sale. */
export default function SalePrompt({ amountMinor, isBusy, ...promptProps }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  return (
    <CardPrompt
      title={isBusy ? t("common.oneMoment") : t("reader.tapCard")}
      sessionMessage={t("reader.payMessage", { amount: formatAmountWithSymbol(amountMinor) })}
      startsSession
      isPayment
      isBusy={isBusy}
      {...promptProps}
    />
  );
}
