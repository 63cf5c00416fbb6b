import { STAFF_ROLES } from "@naqra/domain/roles";
import { z } from "zod";
import { responseIdSchema } from "../../lib/responses.js";

export const staffMemberSchema = z.object({
  id: responseIdSchema,
  venueId: responseIdSchema,
  standId: responseIdSchema.nullable(),
  name: z.string(),
  role: z.enum(STAFF_ROLES),
  active: z.boolean(),
  canRefund: z.boolean(),
});

export const staffListSchema = z.object({
  staff: z.array(staffMemberSchema.extend({ standName: z.string().nullable() })),
});

/** A device checks PINs offline, so it receives the hashes of its own staff. */
export const deviceStaffMemberSchema = staffMemberSchema
  .omit({ venueId: true })
  .extend({ pinHash: z.string() });
