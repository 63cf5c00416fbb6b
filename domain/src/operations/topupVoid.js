import { idSchema } from "../schemas/fields.js";
import { compensationRules } from "./shared/compensation.js";
import { createOperationSchema, reasonField } from "./shared/fields.js";

export const topupVoid = {
  ...compensationRules,
  schema: createOperationSchema("topup_void", {
    refMovementId: idSchema,
    reason: reasonField.nullish(),
  }),
  onlineRoles: ["entrance", "manager"],
  queuedRoles: ["entrance"],
};
