import { useLocale } from "../../hooks/useLocale.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";
import CashEntriesPanel from "./CashEntriesPanel.js";

export default function OfficeDetails({ office }) {
  const { t } = useLocale();
  return (
    <>
      <Panel hasRows>
        <ValueRow label={t("drawers.fromShifts")} amountMinor={office.shiftCashMinor} />
        <ValueRow label={t("cashEntry.types.cash_in")} amountMinor={office.cashInMinor} />
        {renderNonZeroRow(t("drawers.officeLateCash"), office.unexplainedLateCashMinor)}
        <ValueRow label={t("cashEntry.types.cash_out")} amountMinor={-office.cashOutMinor} />
        <ValueRow label={t("drawers.inOffice")} amountMinor={office.expectedMinor} isTotal />
      </Panel>
      <CashEntriesPanel entries={office.entries} />
    </>
  );
}
