import { formatDecimal, formatPlainAmount } from "@naqra/domain/amount";
import { getStatementFileName } from "@naqra/domain/reportFileNames";
import { getOtherDatesMinor, getOwedChangeMinor } from "@naqra/domain/standAccount";
import { compact } from "es-toolkit";
import { createNumericCell, toAmountCells } from "../../lib/csv.js";
import { STATEMENT_TEXT } from "./statementText.js";

/** A section is an empty row, a header and `rows`. A section without rows is left out. */
function toSection(header, rows) {
  return rows.length > 0 ? [[""], header, ...rows] : [];
}

function listSummaryRows({ from, to, currency, totals }, text) {
  const toRow = ([label, amountMinor]) => [label, ...toAmountCells([amountMinor], currency)];
  const toNonZeroRows = (lines) => lines.filter(([, amountMinor]) => amountMinor !== 0).map(toRow);
  return [
    [text.range, from, to],
    [text.currency, currency],
    [""],
    toRow([text.cardSales, totals.chargedMinor]),
    ...toNonZeroRows([
      [text.commission, -totals.commissionMinor],
      [text.tips, totals.tipMinor],
    ]),
    toRow([text.earned, totals.payableMinor]),
    ...toNonZeroRows([
      [text.credits, totals.creditMinor],
      [text.fees, -totals.feeMinor],
      [text.paid, -totals.paidMinor],
      [text.otherDates, getOtherDatesMinor(totals)],
    ]),
    toRow([text.owed, totals.owedMinor]),
    ...toNonZeroRows([[text.splitCashHeld, totals.cashPartMinor]]),
  ];
}

function listDayRows({ days, totals, currency }, text) {
  if (days.length === 0) return [];
  const toCells = ({ chargeCount, chargedMinor, commissionMinor, tipMinor, payableMinor }) => [
    createNumericCell(String(chargeCount)),
    ...toAmountCells([chargedMinor, commissionMinor, tipMinor, payableMinor], currency),
  ];
  const amountLabels = [text.cardSales, text.commission, text.tips, text.earned];
  return toSection(
    [text.date, text.saleCount, ...amountLabels, text.commissionPercent],
    [
      ...days.map((day) => [
        day.date,
        ...toCells(day),
        formatDecimal(day.commissionBasisPoints, 2),
      ]),
      [text.total, ...toCells(totals)],
    ],
  );
}

/** A voided entry has an amount of 0, so the column's sum is the effect on the amount owed. */
function listEntryRows({ entries, currency }, text) {
  const rows = entries.toReversed().map((entry) => {
    const amountText = formatPlainAmount(entry.amountMinor, currency);
    const voidText = entry.isVoided && `${text.voided} (${amountText}): ${entry.voidReason}`;
    return [
      entry.date,
      text.entryTypes[entry.type],
      ...toAmountCells([entry.isVoided ? 0 : getOwedChangeMinor(entry)], currency),
      compact([text.methods[entry.method], entry.reference, entry.reason, voidText]).join(" · "),
    ];
  });
  return toSection([text.date, text.type, text.amount, text.details], rows);
}

function listItemRows({ items, currency }, text) {
  const rows = items.map(({ name, quantity, amountMinor, totalMinor }) => [
    name,
    createNumericCell(String(quantity)),
    ...toAmountCells([amountMinor, totalMinor], currency),
  ]);
  return toSection([text.item, text.quantity, text.price, text.total], rows);
}

function listTipRows({ tips, currency }, text) {
  const rows = tips.map(({ name, tipMinor }) => [name, ...toAmountCells([tipMinor], currency)]);
  return toSection([text.name, text.tips], rows);
}

/** The whole statement in sections, with labels in `language`, for a vendor to read. */
export function createStatementDocument(statement, language) {
  const text = STATEMENT_TEXT[language];
  const sections = [listSummaryRows, listDayRows, listEntryRows, listItemRows, listTipRows];
  return {
    fileName: getStatementFileName(statement),
    header: [text.title, statement.stand.displayName, statement.venueName],
    rowBatches: [sections.flatMap((listRows) => listRows(statement, text))],
  };
}
