import fastifyRateLimit from "@fastify/rate-limit";
import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../errors.js";

function assertWithinLimit({ isExceeded, ttlInSeconds }, reply) {
  if (!isExceeded) return;
  reply.header("Retry-After", ttlInSeconds);
  throw new ApiError("rate_limited");
}

/**
 * Returns route hooks that limit failed attempts per minute. Each of `limits` is
 * `{ max, keyGenerator }`, keyed by client address by default. Only a 401 stays counted, so all
 * the devices of a venue can sign in from one address.
 */
export function createFailureLimitHooks(app, limits) {
  const limiters = limits.map((limit) => app.createRateLimit(limit));
  return {
    async preHandler(request, reply) {
      request.isAttemptCounted = true;
      const results = await Promise.all(limiters.map((applyLimit) => applyLimit(request)));
      for (const result of results) assertWithinLimit(result, reply);
    },
    async onResponse(request, reply) {
      if (!request.isAttemptCounted || reply.statusCode === 401) return;
      for (const applyLimit of limiters) await applyLimit(request, { refund: true });
    },
  };
}

export default fastifyPlugin(async function registerRateLimits(app, { maxRequestsPerDevice }) {
  await app.register(fastifyRateLimit, { global: false, timeWindow: "1 minute" });
  const applyDeviceLimit = app.createRateLimit({
    max: maxRequestsPerDevice,
    keyGenerator: ({ caller }) => caller.device?.id ?? caller.venueId,
  });

  app.decorateRequest("isAttemptCounted", false);
  app.addHook("onRequest", async (request, reply) => {
    if (request.caller) assertWithinLimit(await applyDeviceLimit(request), reply);
  });
});
