import { digitTextSchema, pinSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";

export const EMPTY_PIN_VALUES = { pin: "", pinConfirmation: "" };

/** Returns the schema of a form that has NewPinFields and the fields of `shape`. */
export function createPinFormSchema(shape) {
  return z
    .object({ pin: pinSchema, pinConfirmation: digitTextSchema, ...shape })
    .refine(({ pin, pinConfirmation }) => pin === pinConfirmation, { path: ["pinConfirmation"] });
}
