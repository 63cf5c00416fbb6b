import { getBalanceChangeMinor } from "../movementTypes.js";

/** Returns a Movement as the API shows it, without the fields that only the ledger uses. */
export function toPublicMovement(movement) {
  const {
    sequence,
    fingerprint,
    reportingStaffId,
    reportingTime,
    earliestAt,
    replacedCardId,
    previousCard,
    isBalanceRenewal,
    ...publicFields
  } = movement;
  return {
    ...publicFields,
    balanceChangeMinor: getBalanceChangeMinor(movement),
    // The API names the charge of a cash part in both reference fields.
    refMovementId:
      movement.type === "cash_part" ? movement.parentMovementId : movement.refMovementId,
  };
}
