import { idSchema } from "../schemas/fields.js";
import { compensationRules } from "./shared/compensation.js";
import { createOperationSchema } from "./shared/fields.js";

export const undo = {
  ...compensationRules,
  schema: createOperationSchema("undo", { refMovementId: idSchema }),
  onlineRoles: ["stand"],
  queuedRoles: ["stand"],
};
