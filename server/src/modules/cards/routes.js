import { HOLD_REASONS } from "@naqra/domain/cardLifecycle";
import { MAX_LABEL_LENGTH } from "@naqra/domain/limits";
import {
  createTextSchema,
  idSchema,
  labelSchema,
  languageSchema,
  uidSchema,
} from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { cursorSchema } from "../../lib/pagination.js";
import { NO_CONTENT_RESPONSE } from "../../lib/responses.js";
import { DEVICE_ROLES, idParamsSchema } from "../../lib/routeOptions.js";
import {
  changeCard,
  deleteCard,
  recordTermsAnswer,
  replaceLostCard,
  returnUsedCard,
} from "./lifecycleService.js";
import {
  cardCountsSchema,
  cardLookupSchema,
  cardPageSchema,
  cardReplacementSchema,
  cardReturnSchema,
  cardSchema,
} from "./responses.js";
import { findMatchingCards, getCardCounts } from "./searchService.js";
import { lookUpCard } from "./service.js";

const searchSchema = z.object({
  query: createTextSchema({ minLength: 0, maxLength: MAX_LABEL_LENGTH }).default(""),
  label: labelSchema.optional(),
  cursor: cursorSchema,
});

const cardChangesSchema = z
  .strictObject({
    status: z.enum(["hold", "active"]),
    holdReason: z.enum(HOLD_REASONS),
    label: labelSchema,
    holderName: labelSchema,
  })
  .partial();

const termsAnswerSchema = z.object({
  termsAnswer: z.enum(["accepted", "declined"]),
  termsLang: languageSchema,
});

export default async function registerCardRoutes(app) {
  app.get("/cards/:uid", {
    config: { roles: DEVICE_ROLES },
    schema: {
      params: z.object({ uid: uidSchema }),
      querystring: z.object({ cardId: idSchema.optional() }),
      response: { 200: cardLookupSchema },
    },
    handler: ({ context, caller, params, query }) =>
      lookUpCard(context, caller, { ...params, ...query }),
  });

  app.get("/cards", {
    config: { roles: ["entrance", "manager"] },
    schema: { querystring: searchSchema, response: { 200: cardPageSchema } },
    handler: ({ context, caller, query }) => findMatchingCards(context, caller, query),
  });

  app.get("/card-counts", {
    config: { roles: ["manager"] },
    schema: { response: { 200: cardCountsSchema } },
    handler: ({ context, caller }) => getCardCounts(context, caller),
  });

  app.patch("/cards/:id", {
    config: { roles: ["entrance", "manager"] },
    schema: {
      params: idParamsSchema,
      body: cardChangesSchema,
      response: { 200: z.object({ card: cardSchema }) },
    },
    async handler({ context, caller, params, body }) {
      return { card: await changeCard(context, caller, params.id, body) };
    },
  });

  app.delete("/cards/:id", {
    config: { roles: ["manager"] },
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    async handler({ context, caller, params }, reply) {
      await deleteCard(context, caller, params.id);
      return reply.code(204).send();
    },
  });

  app.post("/cards/:id/return", {
    config: { roles: ["entrance", "manager"] },
    schema: { params: idParamsSchema, response: { 200: cardReturnSchema } },
    async handler({ context, caller, params }) {
      const card = await returnUsedCard(context, caller, params.id);
      return { card, serverTime: new Date(context.clock.now()).toISOString() };
    },
  });

  app.post("/cards/:id/terms", {
    config: { roles: ["entrance"] },
    schema: {
      params: idParamsSchema,
      body: termsAnswerSchema,
      response: { 200: z.object({ card: cardSchema }) },
    },
    async handler({ context, caller, params, body }) {
      return { card: await recordTermsAnswer(context, caller, params.id, body) };
    },
  });

  app.post("/cards/:id/replace", {
    config: { roles: ["entrance"] },
    schema: {
      params: idParamsSchema,
      body: z.object({ newUid: uidSchema }),
      response: { 200: cardReplacementSchema },
    },
    handler: ({ context, caller, params, body }) =>
      replaceLostCard(context, caller, { oldCardId: params.id, newUid: body.newUid }),
  });
}
