import fastifyPlugin from "fastify-plugin";

/**
 * Provides `request.context`: the process's `services`, with the share of the caller's venue as
 * `pool`. Each public route has a share of its own.
 */
export default fastifyPlugin(async function registerRequestContext(app, { services }) {
  app.decorateRequest("context", {
    getter() {
      const shareKey = this.caller?.venueId ?? this.routeOptions.url;
      return { ...services, pool: services.getPoolShare(shareKey) };
    },
  });
});
