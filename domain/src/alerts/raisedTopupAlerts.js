import { keyBy } from "es-toolkit";
import { getShiftDifferenceMinor, listPaymentShifts } from "../drawers.js";

// A correction that raises a cash top-up adds to its cashier's expected cash. If the guest did not
// pay the increase, the cashier has the shortage, and only this alert names the manager.

/** Returns one finding for each correction that raised a cash top-up of a shift with a shortage. */
export function listRaisedTopupFindings(dayMovements, drawers) {
  const movementsById = keyBy(dayMovements, ({ id }) => id);
  const voidsByTargetId = keyBy(dayMovements, ({ refMovementId }) => refMovementId);
  const hasShortage = (topup) =>
    listPaymentShifts(topup, { drawers, movementsById }).some(
      (shift) => getShiftDifferenceMinor(shift) < 0,
    );
  return dayMovements
    .filter(({ method, correctedMovementId }) => method === "cash" && correctedMovementId)
    .filter(hasShortage)
    .map((topup) => {
      const topupVoid = voidsByTargetId[topup.correctedMovementId];
      return {
        type: "topup_raised",
        staffId: topupVoid.staffId,
        amountMinor: topup.amountMinor - topupVoid.amountMinor,
        movementIds: [topup.id, topupVoid.id, topup.correctedMovementId],
      };
    })
    .filter(({ amountMinor }) => amountMinor > 0);
}
