import { idSchema } from "../schemas/fields.js";
import { compensationRules } from "./shared/compensation.js";
import { createOperationSchema, reasonField } from "./shared/fields.js";

export const reversal = {
  ...compensationRules,
  schema: createOperationSchema("reversal", { refMovementId: idSchema, reason: reasonField }),
  onlineRoles: ["manager"],
  queuedRoles: [],
};
