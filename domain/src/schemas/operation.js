import { isNotNil, sortBy } from "es-toolkit";
import { z } from "zod";
import { OPERATION_MODULES } from "../operations.js";

export { paymentSchema } from "../operations/shared/payment.js";

export const operationSchema = z.discriminatedUnion(
  "type",
  OPERATION_MODULES.map(({ schema }) => schema),
);

/**
 * Returns a string that is equal for two parsed operations exactly when one replays the other.
 * Its hash is stored with each movement and refusal, so the positional values are a stored format.
 * Every other field follows them by name when it has a value, so adding an optional field to a
 * schema changes no stored fingerprint.
 */
export function serializeOperation(operation, deviceId) {
  const {
    id,
    type,
    staffId,
    createdAtDevice,
    cardUid,
    amountMinor,
    method,
    slipRef,
    note,
    cashPart,
    refMovementId,
    reason,
    ...namedFields
  } = operation;
  const namedEntries = Object.entries(namedFields).filter(([, value]) => isNotNil(value));
  return JSON.stringify([
    deviceId,
    type,
    staffId,
    createdAtDevice,
    cardUid,
    amountMinor,
    method,
    slipRef,
    note,
    cashPart?.id,
    cashPart?.amountMinor,
    refMovementId,
    reason,
    ...sortBy(namedEntries, [([name]) => name]),
  ]);
}
