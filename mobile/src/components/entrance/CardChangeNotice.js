import { isCardExpired } from "@naqra/domain/cardChecks";
import { formatCardName } from "@naqra/domain/uid";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Notice from "../ui/Notice.js";

/** Says what is known of a replacement or a return, and what to do with the card. */
export default function CardChangeNotice({ change: { type, card, newCard, outcome } }) {
  const { t } = useLocale();
  const { describeError } = useFormatters();
  const businessDate = useBusinessDate();
  const names = { name: formatCardName(card), newName: newCard && formatCardName(newCard) };

  if (!outcome) return <Notice tone="warning" message={t(`cardChange.unknown.${type}`, names)} />;
  if (outcome.errorCode) {
    const cause = describeError(outcome.errorCode);
    return <Notice tone="danger" message={t(`cardChange.refused.${type}`, { ...names, cause })} />;
  }
  const sentences = [t(`cardChange.applied.${type}`, names)];
  if (isCardExpired(outcome.card, businessDate)) sentences.push(t("replace.expired"));
  return <Notice tone="primary" message={sentences.join(" ")} />;
}
