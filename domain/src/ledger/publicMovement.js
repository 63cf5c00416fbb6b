import { getBalanceChangeMinor } from "../movementTypes.js";

/** Returns a Movement with the fields that the API derives. Response schemas omit the internal ones. */
export function toPublicMovement(movement) {
  return {
    balanceChangeMinor: getBalanceChangeMinor(movement),
    ...movement,
    // The API names the charge of a cash part in both reference fields.
    refMovementId:
      movement.type === "cash_part" ? movement.parentMovementId : movement.refMovementId,
  };
}
