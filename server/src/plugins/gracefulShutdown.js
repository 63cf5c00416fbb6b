import fastifyPlugin from "fastify-plugin";

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Fastify closes only the connections that are idle when shutdown starts. One whose request
 * finishes later would stay open for its whole keep-alive timeout and delay the exit.
 */
export default fastifyPlugin(async function registerGracefulShutdown(app) {
  let idleCheckTimer = null;

  app.addHook("preClose", async () => {
    idleCheckTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  });
  app.addHook("onClose", async () => clearInterval(idleCheckTimer));
});
