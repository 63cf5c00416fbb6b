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
 * `{ max, keyGenerator }`, keyed by client address by default. A success does not count, so all
 * the devices of a venue can sign in from one address.
 */
export function createFailureLimitHooks(app, limits) {
  const limiters = limits.map((limit) => app.createRateLimit(limit));
  return {
    async preHandler(request, reply) {
      for (const applyLimit of limiters) assertWithinLimit(await applyLimit(request), reply);
    },
    async onResponse(request, reply) {
      if (reply.statusCode >= 400) return;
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

  app.addHook("onRequest", async (request, reply) => {
    if (request.caller) assertWithinLimit(await applyDeviceLimit(request), reply);
  });
});
