import { NO_CONTENT_RESPONSE } from "@naqra/server/lib/responses";

const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Methods": "GET, HEAD, POST, PUT, PATCH, DELETE",
  "Access-Control-Allow-Headers": "Authorization, Content-Type, X-Staff-Id",
  "Access-Control-Expose-Headers": "Content-Disposition, Retry-After",
  "Access-Control-Max-Age": "7200",
};

function moveTokenToHeader(request) {
  const [path, query] = request.url.split("?");
  const token = new URLSearchParams(query).get("token");
  if (!token) return;
  request.headers.authorization = `Bearer ${token}`;
  request.url = path;
}

/** Adds CORS, and accepts a WebSocket's token as the query parameter `token`. */
export function addBrowserSupport(app) {
  // @fastify/cors cannot be registered, because its preflight route declares no roles.
  app.options("*", {
    config: { roles: ["anyone"] },
    schema: { response: NO_CONTENT_RESPONSE },
    handler: (_request, reply) => reply.code(204).send(),
  });
  // Unlike an onRequest hook added here, onSend also runs when authentication fails.
  app.addHook("onSend", (_request, reply, _payload, done) => {
    reply.headers(CORS_HEADERS);
    done();
  });
  app.server.prependListener("upgrade", moveTokenToHeader);
}
