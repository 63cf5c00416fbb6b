import { DEVICE_COMPENSATION_TYPES } from "../movementTypes.js";
import { idSchema } from "../schemas/fields.js";
import { compensationRules, listCompensations } from "./shared/compensation.js";
import { createOperationSchema } from "./shared/fields.js";

export const REQUEST_CANCELLED = "request_cancelled";

/** Withdraws an operation that a device sent without receiving a response. */
export const cancel = {
  ...compensationRules,
  schema: createOperationSchema("cancel", { refMovementId: idSchema }),
  onlineRoles: [],
  queuedRoles: ["stand", "entrance"],

  listMovements({ operation, target }) {
    return listCompensations(target, {
      id: operation.id,
      type: DEVICE_COMPENSATION_TYPES[target.type],
      isCancel: true,
      reason: REQUEST_CANCELLED,
    });
  },
};
