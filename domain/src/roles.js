export const STAFF_ROLES = ["manager", "entrance", "seller"];

/** Returns the role of a device that is bound to `stand`. A manager device has no stand. */
export function getDeviceRole(stand) {
  if (!stand) return "manager";
  return stand.kind === "entrance" ? "entrance" : "stand";
}

/** Returns the role of the staff members of `stand`. A manager has no stand. */
export function getStaffRole(stand) {
  const deviceRole = getDeviceRole(stand);
  return deviceRole === "stand" ? "seller" : deviceRole;
}
