import fastifyPlugin from "fastify-plugin";

/** Accepts a JSON content type without a body, which many clients send with every request. */
export default fastifyPlugin(async function registerOptionalJsonBody(app) {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) => {
    if (body === "") done(null, undefined);
    else parseJson(request, body, done);
  });
});
