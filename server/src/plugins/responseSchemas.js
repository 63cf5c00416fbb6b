import { memoize } from "es-toolkit";
import fastifyPlugin from "fastify-plugin";
import { z } from "zod";
import { API_ERRORS } from "../errors.js";
import { createSerializer } from "../lib/responses.js";
import { cardSchema } from "../modules/cards/responses.js";

const errorSchema = z
  .object({
    code: z.enum(Object.keys(API_ERRORS)),
    message: z.string(),
    card: cardSchema.optional(),
    isStaffDisabled: z
      .boolean()
      .optional()
      .describe("With duplicate_pin: the PIN's owner is disabled"),
  })
  .describe("An error");

/** Applies to every response and error body that has a `card`. */
function omitHolderNameForStand(body, caller) {
  if (caller?.role !== "stand" || !body.card) return body;
  return { ...body, card: { ...body.card, holderName: undefined } };
}

/** Requires `schema.response` of each route, and sends only the fields that it lists. */
export default fastifyPlugin(async function registerResponseSchemas(app) {
  // A schema is compiled at its first use, which keeps the memory of rarely used routes free.
  const getSerializer = memoize(createSerializer);
  app.setSerializerCompiler(function createLazySerializer({ schema }) {
    return (body) => getSerializer(schema)(body);
  });

  app.addHook("preSerialization", ({ caller }, _reply, body, done) => {
    done(null, omitHolderNameForStand(body, caller));
  });

  app.addHook("onRoute", (route) => {
    if (!route.schema?.response) {
      throw new Error(`Route ${route.method} ${route.url} must declare schema.response`);
    }
    route.schema = {
      ...route.schema,
      response: { ...route.schema.response, default: errorSchema },
    };
  });
});
