import { getLeftoverFileName } from "@naqra/domain/reportFileNames";
import { chunk } from "es-toolkit";
import { toAmountCells } from "../../lib/csv.js";
import { formatVenueTime } from "../../lib/venueTime.js";

const ROWS_PER_BATCH = 1000;

function toRow(card, venue) {
  const amountsMinor = [card.balanceMinor, card.promoMinor, card.depositMinor];
  const amountCells = toAmountCells(amountsMinor, venue.currency);
  const returnTime = card.returnedAt && formatVenueTime(venue, card.returnedAt);
  return [card.uid, card.label, card.holderName, card.validUntil, returnTime, ...amountCells];
}

function* generateRowBatches(cards, venue) {
  for (const batch of chunk(cards, ROWS_PER_BATCH)) yield batch.map((card) => toRow(card, venue));
}

/** One row per card. */
export function createLeftoverReport({ venue, before, cards }) {
  return {
    fileName: getLeftoverFileName(before),
    header: [
      "cardUid",
      "cardLabel",
      "holderName",
      "validUntil",
      "returnedAt",
      "balance",
      "freeCredit",
      "deposit",
    ],
    rowBatches: generateRowBatches(cards, venue),
  };
}
