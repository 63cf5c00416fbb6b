import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import ValueRow from "../lists/ValueRow.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";
import DifferencePill from "./DifferencePill.js";

export default function ShiftPanel({ shift, shiftNumber, onRecount }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, formatTime, joinParts } = useFormatters();

  return (
    <Panel title={t("shift.title", { number: shiftNumber })} hasRows>
      <ValueRow label={t("day.expectedCash")} amountMinor={shift.expectedMinor} />
      {shift.counts.map((count) => (
        <ListRow
          key={count.id}
          title={count.replacesCountId ? t("shift.recounted") : t("day.countedCash")}
          subtitle={joinParts(
            formatTime(count.createdAt),
            count.createdByName,
            count.expectedMinor !== shift.expectedMinor &&
              t("shift.expectedThen", { amount: formatAmountWithSymbol(count.expectedMinor) }),
          )}
          badge={count === shift.counts.at(-1) && <DifferencePill shifts={[shift]} />}
          endElement={<Amount amountMinor={count.countedMinor} />}
        />
      ))}
      {onRecount && <ListRow title={t("shift.recount")} onPress={onRecount} />}
    </Panel>
  );
}
