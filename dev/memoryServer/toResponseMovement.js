import { addApiFields } from "@naqra/domain/ledger/addApiFields";
import { movementSchema } from "@naqra/server/modules/movements/responses";
import { pick } from "es-toolkit";

const RESPONSE_FIELDS = Object.keys(movementSchema.shape);

/** Returns the fields of a Movement that the real server sends. */
export function toResponseMovement(movement) {
  return pick(addApiFields(movement), RESPONSE_FIELDS);
}
