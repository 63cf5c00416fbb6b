import { getBalanceChangeMinor, getReportAmountMinor } from "@naqra/domain/movementTypes";
import { formatCardName } from "@naqra/domain/uid";
import { formatVenueTime } from "../../../lib/venueTime.js";
import { createSheet, DAY_COLUMNS, listDayTotals, toDayCells } from "./createSheet.js";

const COLUMNS = [
  ...DAY_COLUMNS,
  ["time", "time"],
  ["locationName", "text", 26],
  ["standNumber", "ordinal"],
  ["staffName", "text", 18],
  ["card", "text", 20],
  ["type", "text", 26],
  ["method", "text", 15],
  ["amountMinor", "price"],
  ["balanceChangeMinor", "amount"],
  ["slipRef", "text", 20],
  ["note", "text"],
  ["reason", "text"],
  ["offline", "text", 10],
  ["late", "text", 10],
  ["id", "text", 40],
  ["relatedId", "text", 40],
];

/** `movementBatches` yields `{ day, movements }`. */
export function createMovementSheet({ venue, days, standsById }, text, movementBatches) {
  function toRow(day, movement) {
    return {
      id: movement.id,
      relatedId: movement.relatedId,
      time: formatVenueTime(venue, movement.occurredAt),
      locationName: text.formatStandName(movement.standName),
      standNumber: standsById.get(movement.standId)?.number,
      staffName: movement.staffName,
      card: formatCardName({ uid: movement.cardUid, label: movement.cardLabel }),
      type: text.movementTypes[movement.type],
      method: text.methods[movement.method],
      amountMinor: getReportAmountMinor(movement),
      balanceChangeMinor: getBalanceChangeMinor(movement),
      slipRef: movement.slipRef,
      note: movement.note,
      reason: movement.isCancel ? text.cancelReason : movement.reason,
      offline: movement.offline ? text.yes : null,
      late: movement.isReceivedAfterClose ? text.yes : null,
      ...toDayCells(day, text),
    };
  }

  async function* generateRowBatches() {
    for await (const { day, movements } of movementBatches) {
      yield movements.map((movement) => toRow(day, movement));
    }
  }

  return createSheet(text, {
    sheetKey: "movements",
    columns: COLUMNS,
    rowBatches: generateRowBatches(),
    totals: listDayTotals(days, text),
  });
}
