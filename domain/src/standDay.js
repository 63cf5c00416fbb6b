import { sumBy } from "es-toolkit";
import { sumStandTotals } from "./dayTotals.js";
import { getAccountChangeMinor, getMovementType } from "./movementTypes.js";

// A stand day is `{ businessDate, chargedMinor, chargeCount, cashPartMinor, movements }`. It lists
// the latest charges and their compensations, newest first, each with a signed `cashPartMinor`.

export const STAND_DAY_MOVEMENT_COUNT = 20;

function createEmptyStandDay(businessDate) {
  return { businessDate, ...sumStandTotals([]), movements: [] };
}

/** Returns the signed effect of a listed movement on `chargedMinor`. */
export function getSalesChangeMinor(movement) {
  return getAccountChangeMinor(movement, "sales");
}

/** Replaces the parts in `movements` with `cashPartMinor` on their parents. */
export function mergeCashParts(movements) {
  return movements
    .filter(({ type }) => !getMovementType(type).isPart)
    .map((movement) => {
      const parts = movements.filter((part) => part.parentMovementId === movement.id);
      const cashChangeMinor = sumBy(parts, (part) => getAccountChangeMinor(part, "split_cash"));
      return { ...movement, cashPartMinor: cashChangeMinor };
    });
}

/** Returns `standDay` if it has reached `businessDate`, otherwise an empty day of that date. */
export function advanceStandDay(standDay, businessDate) {
  return standDay?.businessDate >= businessDate ? standDay : createEmptyStandDay(businessDate);
}

/** Returns `standDay` with `movement`, unless it lists it or another compensation of its target. */
export function addToStandDay(standDay, movement) {
  const isListed = standDay.movements.some(
    ({ id, refMovementId }) =>
      id === movement.id || (refMovementId && refMovementId === movement.refMovementId),
  );
  if (isListed) return standDay;

  const change = sumStandTotals([{ ...movement, movementCount: 1 }]);
  return {
    businessDate: standDay.businessDate,
    chargedMinor: standDay.chargedMinor + change.chargedMinor,
    chargeCount: standDay.chargeCount + change.chargeCount,
    cashPartMinor: standDay.cashPartMinor + movement.cashPartMinor,
    movements: [movement, ...standDay.movements].slice(0, STAND_DAY_MOVEMENT_COUNT),
  };
}
