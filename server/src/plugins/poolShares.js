import fastifyPlugin from "fastify-plugin";
import { runWithPoolShare } from "../database/createFairPool.js";

/** Runs every handler in its venue's share of the pool. Each public route has a share of its own. */
export default fastifyPlugin(async function registerPoolShares(app) {
  app.addHook("preHandler", (request, reply, done) => {
    runWithPoolShare(request.caller?.venueId ?? request.routeOptions.url, done);
  });
});
