import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { buildApp } from "@naqra/server/app";
import { noop } from "es-toolkit";
import { z } from "zod";
import { setUpSharedServer, waitUntil } from "../../support/server/index.js";

const server = await setUpSharedServer();

test("a client that disconnects before a compressed response is not reported", async (context) => {
  const reportError = context.mock.fn();
  const onError = context.mock.fn(async () => {});
  const app = await buildApp({ ...server, errorReporter: { reportError } });
  context.after(() => app.close());
  app.post("/large", {
    config: { roles: ["anyone"] },
    schema: { response: { 200: z.object({ text: z.string() }) } },
    onError,
    async handler(_request, reply) {
      clientRequest.destroy();
      await once(reply.raw, "close");
      return { text: "a".repeat(1_000_000) };
    },
  });
  const url = await app.listen({ port: 0, host: "127.0.0.1" });

  const headers = { "accept-encoding": "gzip", "content-type": "application/json" };
  const clientRequest = request(`${url}/large`, { method: "POST", headers });
  clientRequest.on("error", noop).end("{}");
  await waitUntil(() => onError.mock.callCount() > 0);

  assert.equal(reportError.mock.callCount(), 0);
});
