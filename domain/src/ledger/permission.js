import { APPROVED } from "../cardChecks.js";

const ONLINE_TYPES_BY_ROLE = {
  stand: ["charge", "undo"],
  entrance: ["topup", "topup_void", "refund"],
  manager: ["reversal", "topup_void"],
};

const QUEUED_TYPES_BY_ROLE = {
  stand: ["charge", "undo", "cancel"],
  entrance: ["topup", "topup_void", "cancel"],
  manager: [],
};

/** Managers and manager devices both have a null `standId`. */
function isStaffOfDevice(staffMember, device) {
  return Boolean(staffMember) && staffMember.standId === device.standId;
}

/** Evaluates the staff member of an online write. */
export function evaluateSignedInStaff(staffMember, device) {
  if (!isStaffOfDevice(staffMember, device)) return "wrong_staff";
  return staffMember.active ? APPROVED : "staff_disabled";
}

export function evaluatePermission(ledger, { operation, device, isQueued, signedInStaffId }) {
  const typesByRole = isQueued ? QUEUED_TYPES_BY_ROLE : ONLINE_TYPES_BY_ROLE;
  if (!typesByRole[device.role].includes(operation.type)) return "wrong_role";

  const staffMember = ledger.staffById.get(operation.staffId);
  // A queued operation is booked even if its staff member has been disabled since.
  if (isQueued) return isStaffOfDevice(staffMember, device) ? APPROVED : "wrong_staff";
  if (operation.staffId !== signedInStaffId) return "wrong_staff";
  return evaluateSignedInStaff(staffMember, device);
}
