import assert from "node:assert/strict";
import { test } from "node:test";
import { buildApp } from "@naqra/server/app";
import { createPool } from "@naqra/server/database/createPool";
import { ApiError } from "@naqra/server/errors";
import { startDatabaseProxy } from "../../support/server/databaseProxy.js";
import { setUpTestServer } from "../../support/server/index.js";

const UNKNOWN_PATH = `/balance/${"A".repeat(22)}`;

const server = await setUpTestServer();

function assertPage(response, statusCode, textPattern) {
  assert.equal(response.statusCode, statusCode);
  assert.match(response.headers["content-type"], /^text\/html/);
  assert.match(response.body, textPattern);
}

for (const [description, path] of [
  ["no token", "/balance"],
  ["an empty token", "/balance/"],
  ["an unknown token with a trailing slash", `${UNKNOWN_PATH}/`],
  ["an extra path segment", `${UNKNOWN_PATH}/more`],
  ["a malformed escape", "/balance/%E0%A4%A"],
  ["a token of 500 characters", `/balance/${"A".repeat(500)}`],
]) {
  test(`responds to ${description} with the invalid-link page`, async () => {
    assertPage(await server.app.inject(`${path}?lang=en`), 404, /This link is not valid/);
  });
}

for (const [acceptLanguage, expectedLanguage] of [
  ["en-GB,en;q=0.9,ar;q=0.8", "en"],
  ["ar-JO,en;q=0.5", "ar"],
  ["fr", "ar"],
]) {
  test(`a failure page is in ${expectedLanguage} for Accept-Language ${acceptLanguage}`, async () => {
    const headers = { "accept-language": acceptLanguage };

    const response = await server.app.inject({ url: UNKNOWN_PATH, headers });

    assertPage(response, 404, new RegExp(`<html lang="${expectedLanguage}"`));
  });
}

test("responds to a database outage with a page that offers a retry", async (context) => {
  const proxy = await startDatabaseProxy(context, server.database);
  const pool = createPool(proxy.url);
  const app = await buildApp({ ...server, pool });
  context.after(() => app.close().then(() => pool.end()));
  proxy.startOutage();

  assertPage(await app.inject(`${UNKNOWN_PATH}?lang=en`), 503, /Try again/);
});

test("responds to a rate limit with a page that offers a retry", async (context) => {
  const app = await buildApp(server);
  context.after(() => app.close());
  app.addHook("onRequest", () => Promise.reject(new ApiError("rate_limited")));

  assertPage(await app.inject(`${UNKNOWN_PATH}?lang=en`), 429, /Try again/);
});
