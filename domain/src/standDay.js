import { sumBy } from "es-toolkit";
import { sumStandTotals } from "./dayTotals.js";
import { getAccountChangeMinor, getMovementType } from "./movementTypes.js";

// A stand day is `{ businessDate, chargedMinor, chargeCount, cashPartMinor, tipMinor, movements }`.
// It lists the latest charges and their compensations, newest first.

export const STAND_DAY_MOVEMENT_COUNT = 20;

function createEmptyStandDay(businessDate) {
  return { businessDate, ...sumStandTotals([]), movements: [] };
}

/** Returns the signed share of a movement and its `parts` in the amounts of a stand day. */
export function getStandDayShare(movement, parts) {
  return {
    chargedMinor: getAccountChangeMinor(movement, "sales"),
    cashPartMinor: sumBy(parts, (part) => getAccountChangeMinor(part, "split_cash")),
    tipMinor: sumBy(parts, (part) => getAccountChangeMinor(part, "tips")),
  };
}

/** Returns the share of the compensation of a stand day's movement. */
export function negateStandDayShare({ chargedMinor, cashPartMinor, tipMinor }) {
  return { chargedMinor: -chargedMinor, cashPartMinor: -cashPartMinor, tipMinor: -tipMinor };
}

/** Omits the parts, and adds its share to each other movement. */
export function toStandDayMovements(movements) {
  return movements
    .filter(({ type }) => !getMovementType(type).isPart)
    .map((movement) => {
      const parts = movements.filter((part) => part.parentMovementId === movement.id);
      return { ...movement, ...getStandDayShare(movement, parts) };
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

  return {
    businessDate: standDay.businessDate,
    chargedMinor: standDay.chargedMinor + movement.chargedMinor,
    chargeCount: standDay.chargeCount + Math.sign(movement.chargedMinor),
    cashPartMinor: standDay.cashPartMinor + movement.cashPartMinor,
    tipMinor: standDay.tipMinor + movement.tipMinor,
    movements: [movement, ...standDay.movements].slice(0, STAND_DAY_MOVEMENT_COUNT),
  };
}
