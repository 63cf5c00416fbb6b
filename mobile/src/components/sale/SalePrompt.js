import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import CardPrompt from "../reader/CardPrompt.js";

/**
 * Waits for the card that pays `amountMinor`. Mount it once per armed sale. The iPhone's sheet
 * blocks the screen, so with `offersTip` it says how to reach the tip.
 */
export default function SalePrompt({ amountMinor, offersTip, isBusy, ...promptProps }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const payMessage = t("reader.payMessage", { amount: formatAmountWithSymbol(amountMinor) });
  return (
    <CardPrompt
      title={isBusy ? t("common.oneMoment") : t("reader.tapCard")}
      sessionMessage={offersTip ? `${payMessage}\n${t("tip.sheetHint")}` : payMessage}
      startsSession
      isPayment
      isBusy={isBusy}
      {...promptProps}
    />
  );
}
