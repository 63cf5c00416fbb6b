import { sumBalanceChanges } from "@naqra/domain/dayTotals";
import { REISSUE_REVIEW_REASON } from "@naqra/domain/ledger/cardOperation";
import { groupBy } from "es-toolkit";
import { listCardTotalsAtMovements } from "./repository.js";

/** Returns the part of a movement's debit, with its parts, that the card's balance did not cover. */
function getShortfallMinor(cardTotals) {
  const debtMinor = -sumBalanceChanges(cardTotals);
  const debitMinor = -sumBalanceChanges(cardTotals.filter(({ isOwn }) => isOwn));
  return Math.max(Math.min(debtMinor, debitMinor), 0);
}

/**
 * Returns `shortfallMinor` for each of `movements`. It is 0 unless the review reason is
 * `card_reissued`, which is stored in place of `short_balance`.
 */
export async function listShortfalls(database, venueId, movements) {
  const movementIds = movements
    .filter(({ reviewReason }) => reviewReason === REISSUE_REVIEW_REASON)
    .map(({ id }) => id);
  const totals =
    movementIds.length > 0 ? await listCardTotalsAtMovements(database, venueId, movementIds) : [];
  const totalsByMovementId = groupBy(totals, ({ movementId }) => movementId);
  return movements.map(({ id }) => getShortfallMinor(totalsByMovementId[id] ?? []));
}
