import { keyBy } from "es-toolkit";
import { getShiftDifferenceMinor, listPaymentShifts } from "../drawers.js";

// A correction that raises a cash top-up adds to its cashier's expected cash. If the guest did not
// pay the increase, the cashier has the shortage, and only this alert names the manager.

/** Returns one finding for each correction that raised a cash top-up, up to its shift's shortage. */
export function listRaisedTopupFindings(dayMovements, drawers) {
  const movementsById = keyBy(dayMovements, ({ id }) => id);
  const voids = dayMovements.filter(({ type }) => type === "topup_void");
  const voidsByTargetId = keyBy(voids, ({ refMovementId }) => refMovementId);

  function getShortageMinor(topup) {
    const shifts = listPaymentShifts(topup, { drawers, movementsById });
    return Math.max(0, ...shifts.map((shift) => -getShiftDifferenceMinor(shift)));
  }

  return dayMovements
    .filter(({ method, correctedMovementId }) => method === "cash" && correctedMovementId)
    .map((topup) => {
      const topupVoid = voidsByTargetId[topup.correctedMovementId];
      return {
        type: "topup_raised",
        staffId: topupVoid.staffId,
        amountMinor: Math.min(topup.amountMinor - topupVoid.amountMinor, getShortageMinor(topup)),
        movementIds: [topup.id, topupVoid.id, topup.correctedMovementId],
      };
    })
    .filter(({ amountMinor }) => amountMinor > 0);
}
