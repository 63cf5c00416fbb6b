import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Notice from "../ui/Notice.js";

/** Renders nothing unless the movement overdrew a card that had passed to a new guest. */
export default function ShortfallNotice({ movement: { shortfallMinor } }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  if (!shortfallMinor) return null;
  const amount = formatAmountWithSymbol(shortfallMinor);
  return <Notice tone="danger" message={t("review.shortfall", { amount })} />;
}
