import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { API_ERRORS } from "@naqra/server/errors";
import { createApiClient, requireSuccess, setUpSharedServer } from "../../support/server/index.js";

const server = await setUpSharedServer();
const markdown = await readFile(new URL("../../../docs/api.md", import.meta.url), "utf8");

test("docs/api.md lists exactly the server's error codes, each with its status", () => {
  const errors = Object.entries(API_ERRORS).map(([code, [status]]) => `${status} ${code}`);

  const rows = [...markdown.matchAll(/^\| (\d{3}) +\| `(\w+)`/gm)];

  assert.deepEqual(rows.map(([, status, code]) => `${status} ${code}`).sort(), errors.sort());
});

test("docs/api.md lists exactly the server's routes", async () => {
  const { paths } = await requireSuccess(createApiClient(server).get("/openapi.json"));
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`,
    ),
  );

  const rows = [...markdown.matchAll(/^\| `([A-Z]+ \/[^?`]*)/gm)];

  assert.deepEqual(rows.map(([, route]) => route).sort(), routes.sort());
});
