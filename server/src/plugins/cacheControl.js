import fastifyPlugin from "fastify-plugin";

/** Keeps balances, tokens and PIN hashes out of the HTTP caches of devices and proxies. */
export default fastifyPlugin(async function registerCacheControl(app) {
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("Cache-Control", "no-store");
    done();
  });
});
