import { memoize } from "es-toolkit";
import fastifyPlugin from "fastify-plugin";

/**
 * Provides `request.context`: the process's `services`, with the share of the caller's venue as
 * `pool`. Each public route has a share of its own.
 */
export default fastifyPlugin(async function registerRequestContext(app, { services }) {
  const getContext = memoize((shareKey) => ({
    ...services,
    pool: services.getPoolShare(shareKey),
  }));
  app.decorateRequest("context", {
    getter() {
      return getContext(this.caller?.venueId ?? this.routeOptions.url);
    },
  });
});
