import { useLocale } from "../../hooks/useLocale.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import CashEntriesPanel from "./CashEntriesPanel.js";
import ShiftPanel from "./ShiftPanel.js";

/** `onRecount(count)` is omitted for a closed day. */
export default function DrawerDetails({ drawer, onRecount }) {
  const { role, totals, shifts, entries, expectedMinor } = drawer;
  const { t } = useLocale();

  function renderNonZeroRows(amountsByKey) {
    return Object.entries(amountsByKey)
      .map(([key, amountMinor]) => renderNonZeroRow(t(key), amountMinor))
      .filter(Boolean);
  }

  const nonCashRows = renderNonZeroRows({
    "totals.terminalTotal": totals.terminalMinor,
    "drawers.transferTotal": totals.bankTransferMinor,
  });

  return (
    <>
      {role === "seller" && <Notice message={t("drawers.splitCashHint")} />}
      <Panel hasRows>
        {renderNonZeroRows({
          "cashEntry.types.cash_in": totals.cashInMinor,
          "totals.cashTopups": totals.cashTopupMinor,
          "drawers.splitCash": totals.cashPartMinor,
          "drawers.lateCash": totals.unexplainedLateCashMinor,
          "totals.cashRefunds": -totals.cashRefundMinor,
          "cashEntry.types.cash_out": -totals.cashOutMinor,
          "drawers.endedShifts": expectedMinor - totals.cashExpectedMinor,
        })}
        <ValueRow label={t("drawers.inDrawer")} amountMinor={expectedMinor} isTotal />
      </Panel>
      {shifts.map((shift, index) => (
        <ShiftPanel
          key={shift.counts[0].id}
          shift={shift}
          shiftNumber={index + 1}
          onRecount={onRecount && (() => onRecount(shift.counts.at(-1)))}
        />
      ))}
      {nonCashRows.length > 0 && (
        <Panel title={t("day.notInDrawer")} hasRows>
          {nonCashRows}
        </Panel>
      )}
      <CashEntriesPanel entries={entries} />
    </>
  );
}
