import { APPROVED } from "../cardChecks.js";
import { isOperationPermitted } from "../operations.js";
import { isCorrection } from "../operations/topupVoid.js";

/** Managers and manager devices both have a null `standId`. */
function isStaffOfDevice(staffMember, device) {
  return Boolean(staffMember) && staffMember.standId === device.standId;
}

/** Evaluates the staff member of an online write. */
export function evaluateSignedInStaff(staffMember, device) {
  if (!isStaffOfDevice(staffMember, device)) return "wrong_staff";
  return staffMember.active ? APPROVED : "staff_disabled";
}

/** A device's stored profile may lack `canRefund`, which defaults to true. */
export function canStaffRefund(staffMember) {
  return staffMember?.canRefund ?? true;
}

export function evaluatePermission(ledger, { operation, device, isQueued, signedInStaffId }) {
  if (!isOperationPermitted(operation, { role: device.role, isQueued })) return "wrong_role";
  if (isCorrection(operation) && device.role !== "manager") return "wrong_role";

  const staffMember = ledger.staffById.get(operation.staffId);
  // A queued operation is booked even if its staff member has been disabled since.
  if (isQueued) return isStaffOfDevice(staffMember, device) ? APPROVED : "wrong_staff";
  if (operation.staffId !== signedInStaffId) return "wrong_staff";
  const outcome = evaluateSignedInStaff(staffMember, device);
  if (outcome !== APPROVED) return outcome;
  // An archived stand can still compensate its own movements.
  if (staffMember.isStandArchived && !operation.refMovementId) return "stand_archived";
  return operation.type === "refund" && !canStaffRefund(staffMember)
    ? "refund_not_permitted"
    : APPROVED;
}
