import { MAX_CARDS_PER_REQUEST } from "@naqra/domain/limits";
import { idSchema, labelSchema, registrableUidSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { cardComparisonSchema, cardRegistrationSchema, spareDeletionSchema } from "./responses.js";
import { compareCards, deleteSpareCards, registerCards } from "./service.js";

const BODY_LIMIT_BYTES = 2 * 1024 * 1024;

function createListSchema(itemSchema) {
  return z.array(itemSchema).min(1).max(MAX_CARDS_PER_REQUEST);
}

const cardsSchema = createListSchema(
  z.object({ uid: registrableUidSchema, label: labelSchema.optional() }),
);

export default async function registerCardListRoutes(app) {
  app.post("/cards", {
    config: { roles: ["manager"] },
    bodyLimit: BODY_LIMIT_BYTES,
    schema: {
      body: z.object({ cards: cardsSchema, updateLabels: z.boolean().default(false) }),
      response: { 201: cardRegistrationSchema },
    },
    async handler({ context, caller, body }, reply) {
      const counts = await registerCards(context, caller, body);
      return reply.code(201).send(counts);
    },
  });

  app.post("/cards/compare", {
    config: { roles: ["manager"] },
    bodyLimit: BODY_LIMIT_BYTES,
    schema: { body: z.object({ cards: cardsSchema }), response: { 200: cardComparisonSchema } },
    handler: ({ context, caller, body }) => compareCards(context, caller, body.cards),
  });

  app.post("/cards/delete-spares", {
    config: { roles: ["manager"] },
    bodyLimit: BODY_LIMIT_BYTES,
    schema: {
      body: z.object({ cardIds: createListSchema(idSchema) }),
      response: { 200: spareDeletionSchema },
    },
    handler: ({ context, caller, body }) => deleteSpareCards(context, caller, body.cardIds),
  });
}
