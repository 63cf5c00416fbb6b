import { getBalanceChangeMinor } from "../movementTypes.js";

/** Adds the derived fields to a Movement. Its internal fields remain, for a response schema to omit. */
export function addApiFields(movement) {
  return {
    balanceChangeMinor: getBalanceChangeMinor(movement),
    ...movement,
    // The API names the charge of a cash part in both reference fields.
    refMovementId:
      movement.type === "cash_part" ? movement.parentMovementId : movement.refMovementId,
  };
}
