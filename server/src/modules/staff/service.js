import { getStaffRole } from "@naqra/domain/roles";
import { ApiError, requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { insertActivityEntry } from "../activity/repository.js";
import { requireStandOfRole, resolveStandId } from "../stands/standReference.js";
import { hashStaffPin } from "./pinHash.js";
import {
  countActiveManagers,
  findIdenticalStaffMember,
  findStaffMember,
  insertStaffMember,
  updateStaffMember,
} from "./repository.js";

export async function createStaffMember({ pool, clock }, caller, { pin, ...fields }) {
  const { venueId } = caller;
  // Without the lock, a concurrent retry could fail on its own PIN instead of finding its id.
  return runWithVenueLock(pool, venueId, async (client) => {
    const standId = await resolveStandId(client, { ...fields, venueId, timeMs: clock.now() });
    const pinHash = await hashStaffPin({ venueId, standId, pin });
    const record = { ...fields, venueId, standId, pinHash };
    await requireStandOfRole(client, record, getStaffRole);

    const staffMember = await insertStaffMember(client, record);
    if (!staffMember) {
      const existingStaffMember = await findIdenticalStaffMember(client, record);
      if (!existingStaffMember) throw new ApiError("id_conflict");
      return existingStaffMember;
    }
    await insertActivityEntry(client, caller, {
      action: "staff_added",
      details: { name: staffMember.name },
      timeMs: clock.now(),
    });
    return staffMember;
  });
}

function listStaffActions(staffMember, { name, pin, active, canRefund }) {
  return [
    name !== undefined && name !== staffMember.name && "staff_renamed",
    pin !== undefined && "pin_reset",
    active === true && !staffMember.active && "staff_enabled",
    active === false && staffMember.active && "staff_disabled",
    canRefund === true && !staffMember.canRefund && "staff_refunds_enabled",
    canRefund === false && staffMember.canRefund && "staff_refunds_disabled",
  ].filter(Boolean);
}

export async function changeStaffMember({ pool, clock }, caller, staffId, changes) {
  const { venueId } = caller;
  const { pin, ...fields } = changes;
  const staffMember = requireRecord(
    await findStaffMember(pool, venueId, staffId),
    "staff member",
    staffId,
  );
  const isManagerPinReset = staffMember.role === "manager" && Object.keys(fields).length === 0;
  if (caller.role === "account" && !isManagerPinReset) throw new ApiError("wrong_role");
  const pinHash = pin && (await hashStaffPin({ venueId, standId: staffMember.standId, pin }));

  // The lock keeps two managers from disabling each other concurrently.
  return runWithVenueLock(pool, venueId, async (client) => {
    const updatedStaffMember = await updateStaffMember(client, venueId, staffId, {
      ...fields,
      pinHash,
    });
    if (staffMember.role === "manager" && (await countActiveManagers(client, venueId)) === 0) {
      throw new ApiError("last_manager");
    }
    for (const action of listStaffActions(staffMember, changes)) {
      const details = { name: updatedStaffMember.name, oldName: staffMember.name };
      await insertActivityEntry(client, caller, { action, details, timeMs: clock.now() });
    }
    return updatedStaffMember;
  });
}
