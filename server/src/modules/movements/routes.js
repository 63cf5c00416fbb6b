import { addApiFields } from "@naqra/domain/ledger/addApiFields";
import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import {
  amountSchema,
  dateSchema,
  idSchema,
  slipRefSchema,
  timestampSchema,
} from "@naqra/domain/schemas/fields";
import { operationSchema } from "@naqra/domain/schemas/operation";
import { z } from "zod";
import { ApiError } from "../../errors.js";
import { cursorSchema, PAGE_SIZE } from "../../lib/pagination.js";
import {
  codeSchema,
  createOptionalParameter,
  DEVICE_ROLES,
  idParamsSchema,
} from "../../lib/routeOptions.js";
import { cardSchema } from "../cards/responses.js";
import { managerMovementSchema, movementPageSchema, movementSchema } from "./responses.js";
import { acceptMovement, getMovementDetails, getMovementPage } from "./service.js";

const idListSchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.array(idSchema).max(PAGE_SIZE));

const amountTextSchema = z
  .string()
  .regex(/^\d+$/, "must be an integer")
  .transform(Number)
  .pipe(amountSchema);

const timeBoundSchema = z.union(
  [dateSchema, timestampSchema],
  "must be a business date or a timestamp",
);

const filtersSchema = z.object({
  ids: createOptionalParameter(idListSchema),
  review: createOptionalParameter(movementSchema.shape.review),
  reviewReason: createOptionalParameter(codeSchema),
  standId: createOptionalParameter(idSchema),
  cardId: createOptionalParameter(idSchema),
  dayId: createOptionalParameter(idSchema),
  type: createOptionalParameter(z.enum(MOVEMENT_TYPES)),
  method: createOptionalParameter(movementSchema.shape.method.unwrap()),
  staffId: createOptionalParameter(idSchema),
  amountMinor: createOptionalParameter(amountTextSchema),
  slipRef: createOptionalParameter(slipRefSchema),
  from: createOptionalParameter(timeBoundSchema),
  to: createOptionalParameter(timeBoundSchema),
  cursor: cursorSchema,
});

const bookingSchema = z.object({ movement: movementSchema, card: cardSchema });

export default async function registerMovementRoutes(app) {
  app.post("/movements", {
    // The ledger checks the staff member after deduplication, so a replay always succeeds.
    config: { roles: DEVICE_ROLES, skipStaffCheck: true },
    // Security headers cost CPU time, and no browser renders this response.
    helmet: false,
    // The response is about one packet, so compression would only cost CPU time.
    compress: false,
    schema: {
      body: z.compile(operationSchema),
      response: { 200: bookingSchema.describe("A replay"), 201: bookingSchema },
    },
    async handler({ context, caller, body }, reply) {
      const [result] = await context.ledgerWriter.submitOperations(caller, [body], {
        isQueued: false,
      });
      const { status, code, movement, card } = result;
      if (!movement) throw new ApiError(code, { card });
      reply.code(status === "applied" ? 201 : 200);
      return { movement: addApiFields(movement), card };
    },
  });

  app.get("/movements", {
    config: { roles: ["manager"] },
    schema: { querystring: filtersSchema, response: { 200: movementPageSchema } },
    handler: ({ context, caller, query }) => getMovementPage(context, caller, query),
  });

  app.get("/movements/:id", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      response: { 200: z.object({ movement: managerMovementSchema }) },
    },
    async handler({ context, caller, params }) {
      return { movement: await getMovementDetails(context, caller, params.id) };
    },
  });

  app.post("/movements/:id/accept", {
    config: { roles: ["manager"] },
    schema: {
      params: idParamsSchema,
      response: { 200: z.object({ movement: managerMovementSchema }) },
    },
    async handler({ context, caller, params }) {
      return { movement: await acceptMovement(context, caller, params.id) };
    },
  });
}
