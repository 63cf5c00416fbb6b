import { getOtherDatesMinor, sumStandEntries } from "@naqra/domain/standAccount";
import { pickBy, sortBy } from "es-toolkit";
import { formatVenueTime } from "../../../lib/venueTime.js";
import { createSheet, STAND_COLUMNS } from "./createSheet.js";

function toStandCells({ displayName, number }) {
  return { standName: displayName, standNumber: number };
}

export function createStandSheet({ settlement, standsById }, text) {
  const rows = settlement.stands.map((stand) => ({
    ...stand,
    ...toStandCells(standsById.get(stand.id)),
    otherDatesMinor: getOtherDatesMinor(stand),
  }));
  return createSheet(text, {
    sheetKey: "stands",
    columns: [
      ...STAND_COLUMNS,
      ["chargeCount", "count"],
      ["chargedMinor", "amount"],
      ["commissionMinor", "amount"],
      ["tipMinor", "amount"],
      ["payableMinor", "amount"],
      ["creditMinor", "amount"],
      ["feeMinor", "amount"],
      ["paidMinor", "amount"],
      ["otherDatesMinor", "amount"],
      ["owedMinor", "amount"],
      ["cashPartMinor", "amount"],
    ],
    rowBatches: [sortBy(rows, ["standNumber"])],
  });
}

export function createPayoutSheet({ venue, standEntries, standsById }, text) {
  const rows = standEntries.toReversed().map((entry) => ({
    ...entry,
    ...toStandCells(standsById.get(entry.standId)),
    ...pickBy(sumStandEntries([entry]), (amountMinor) => amountMinor !== 0),
    time: formatVenueTime(venue, entry.createdAt),
    type: text.standEntryTypes[entry.type],
    method: text.methods[entry.method],
    fromDayCash: entry.isFromDayCash ? text.yes : null,
    voidedMinor: entry.isVoided ? entry.amountMinor : null,
  }));
  return createSheet(text, {
    sheetKey: "payouts",
    columns: [
      ["date", "date"],
      ["time", "time"],
      ...STAND_COLUMNS,
      ["type", "text", 14],
      ["creditMinor", "amount"],
      ["feeMinor", "amount"],
      ["paidMinor", "amount"],
      ["method", "text", 15],
      ["fromDayCash", "text", 12],
      ["reference", "text"],
      ["reason", "text"],
      ["createdByName", "text", 18],
      ["voidedMinor", "amount"],
      ["voidReason", "text"],
    ],
    rowBatches: [rows],
  });
}

export function createItemSheet({ items, standsById }, text) {
  const rows = items.map((item) => ({
    ...item,
    ...toStandCells(standsById.get(item.standId)),
    itemName: item.name,
    priceMinor: item.amountMinor,
  }));
  return createSheet(text, {
    sheetKey: "items",
    columns: [
      ...STAND_COLUMNS,
      ["itemName", "text", 32],
      ["priceMinor", "price"],
      ["quantity", "count"],
      ["totalMinor", "amount"],
    ],
    rowBatches: [sortBy(rows, ["standNumber"])],
  });
}
