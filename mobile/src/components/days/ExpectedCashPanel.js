import { useLocale } from "../../hooks/useLocale.js";
import FigureRow from "../ui/FigureRow.js";
import Panel from "../ui/Panel.js";

export default function ExpectedCashPanel({ day, totals }) {
  const { t } = useLocale();
  return (
    <Panel hasRows>
      <FigureRow label={t("totals.cashTopups")} amountMinor={totals.cashTopupMinor} />
      <FigureRow label={t("totals.cashRefunds")} amountMinor={-totals.cashRefundMinor} />
      <FigureRow label={t("day.expectedCash")} amountMinor={day.cashExpectedMinor} isTotal />
      {day.status === "closed" && (
        <FigureRow label={t("day.countedCash")} amountMinor={day.cashCountedMinor} isTotal />
      )}
    </Panel>
  );
}
