import { STAFF_ROLES } from "@naqra/domain/roles";
import { idSchema, nameSchema, pinSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { idParamsSchema } from "../../lib/routeOptions.js";
import { listStaff } from "./repository.js";
import { staffListSchema, staffMemberSchema } from "./responses.js";
import { changeStaffMember, createStaffMember } from "./service.js";

const newStaffMemberSchema = z.object({
  id: idSchema,
  name: nameSchema,
  role: z.enum(STAFF_ROLES),
  standId: idSchema.nullable().default(null),
  pin: pinSchema,
  canRefund: z.boolean().optional(),
});

const staffChangesSchema = z
  .strictObject({ name: nameSchema, pin: pinSchema, active: z.boolean(), canRefund: z.boolean() })
  .partial();

export default async function registerStaffRoutes(app) {
  app.get("/staff", {
    config: { roles: ["account", "manager"] },
    schema: { response: { 200: staffListSchema } },
    async handler({ context, caller }) {
      return { staff: await listStaff(context.pool, caller.venueId) };
    },
  });

  app.post("/staff", {
    config: { roles: ["account", "manager"] },
    schema: {
      body: newStaffMemberSchema,
      response: { 201: z.object({ staffMember: staffMemberSchema }) },
    },
    async handler({ context, caller, body }, reply) {
      const staffMember = await createStaffMember(context, caller, body);
      return reply.code(201).send({ staffMember });
    },
  });

  app.patch("/staff/:id", {
    config: { roles: ["account", "manager"] },
    schema: {
      params: idParamsSchema,
      body: staffChangesSchema,
      response: { 200: z.object({ staffMember: staffMemberSchema }) },
    },
    async handler({ context, caller, params, body }) {
      return { staffMember: await changeStaffMember(context, caller, params.id, body) };
    },
  });
}
