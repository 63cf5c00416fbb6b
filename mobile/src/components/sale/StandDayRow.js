import ShoppingBagIcon from "lucide-react-native/icons/shopping-bag";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { isolateText } from "../../utils/language.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import StatusPill from "../ui/StatusPill.js";

/** A sale, or the compensation of one. The amount is its effect on the stand's charged total. */
export default function StandDayRow({ movement, isUndone }) {
  const { t, language } = useLocale();
  const { formatAmountWithSymbol, formatTime, joinParts, describeMovementType } = useFormatters();
  const { type, items, note, cashPartMinor, tipMinor, isQueued } = movement;
  const isSale = type === "charge";
  const itemTexts = (items ?? []).map(({ name, quantity }) =>
    quantity === 1 ? name : `${isolateText(name, language)} ×${quantity}`,
  );
  const cashText =
    cashPartMinor !== 0 &&
    t(isSale ? "standDay.cashTaken" : "standDay.cashReturned", {
      amount: formatAmountWithSymbol(Math.abs(cashPartMinor)),
    });
  const tipText =
    tipMinor !== 0 &&
    t(isSale ? "tip.added" : "tip.returned", {
      amount: formatAmountWithSymbol(Math.abs(tipMinor)),
    });
  const subtitleLines = [
    joinParts(formatTime(movement.occurredAt), movement.staffName),
    joinParts(t("card.name", { name: movement.cardName }), cashText, tipText),
  ];

  function renderBadge() {
    if (isUndone) return <StatusPill tone="neutral" label={t("standDay.undone")} />;
    return isQueued && <StatusPill tone="warning" label={t("movements.badges.waiting")} />;
  }

  return (
    <ListRow
      icon={isSale ? ShoppingBagIcon : Undo2Icon}
      tone={isSale ? "neutral" : "warning"}
      title={(isSale && joinParts(...itemTexts, note)) || describeMovementType(type)}
      subtitle={subtitleLines.join("\n")}
      badge={renderBadge()}
      endElement={<Amount amountMinor={movement.chargedMinor} />}
    />
  );
}
