import { randomUUID } from "node:crypto";
import { getStaffRole } from "@naqra/domain/roles";
import { idSchema, nameSchema } from "@naqra/domain/schemas/fields";
import { firstStaffSchema, standKindSchema } from "@naqra/domain/schemas/venue";
import { isStandNameTaken } from "@naqra/domain/standNames";
import { z } from "zod";
import { ApiError } from "../../errors.js";
import { hashStaffPin } from "../staff/pinHash.js";
import { findIdenticalStaffMember, insertStaffMember } from "../staff/repository.js";
import { findStand, insertStand, listStands } from "./repository.js";

export const newStandSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: standKindSchema.default("stand"),
  firstStaff: firstStaffSchema,
});

/** The caller holds the venue lock, so no other request can take the name concurrently. */
export async function assertStandNameIsUnique(client, stand) {
  if (isStandNameTaken(await listStands(client, stand.venueId), stand)) {
    throw new ApiError("duplicate_stand_name");
  }
}

/** Creates a stand and its first staff member in the caller's transaction. A retry returns them. */
export async function insertStandWithStaff(client, { venueId, firstStaff, ...standFields }) {
  const pinHash = await hashStaffPin({ venueId, standId: standFields.id, pin: firstStaff.pin });
  const staffFields = { venueId, standId: standFields.id, name: firstStaff.name, pinHash };

  const newStand = await insertStand(client, { ...standFields, venueId });
  if (newStand) {
    await assertStandNameIsUnique(client, newStand);
    const role = getStaffRole(newStand);
    const staffMember = await insertStaffMember(client, { ...staffFields, id: randomUUID(), role });
    return { stand: newStand, staffMember };
  }

  const stand = await findStand(client, venueId, standFields.id);
  const staffMember = await findIdenticalStaffMember(client, staffFields);
  const isRetry =
    staffMember && stand?.name === standFields.name && stand.kind === standFields.kind;
  if (!isRetry) throw new ApiError("id_conflict");
  return { stand, staffMember };
}
