import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { buildApp } from "@naqra/server/app";
import { z } from "zod";
import {
  assertError,
  buildBinding,
  createApiClient,
  createTestVenue,
  createVenueWithCard,
  createVenueWithOverdraft,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();
const { paths } = await requireSuccess(createApiClient(server).get("/openapi.json"));

describe("the OpenAPI document", () => {
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { responses }]) => ({ method, path, responses })),
  );

  function hasDeclaredContent([status, { content = {} }]) {
    const jsonSchema = content["application/json"]?.schema;
    return (
      status === "204" ||
      Object.keys(jsonSchema ? (jsonSchema.properties ?? {}) : content).length > 0
    );
  }

  test("lists the fields of every JSON response", () => {
    const incompleteRoutes = routes.filter(
      ({ responses }) => !Object.entries(responses).every(hasDeclaredContent),
    );

    assert.deepEqual(incompleteRoutes, []);
  });

  test("describes the error body of every route", () => {
    const errorFields = routes.map(({ responses }) =>
      Object.keys(responses.default.content["application/json"].schema.properties).join(),
    );

    assert.deepEqual(new Set(errorFields), new Set(["code,message,card,isStaffDisabled"]));
  });

  test("describes a /live message with the fields of GET /dashboard", () => {
    const getFields = (response) => response.content["application/json"].schema.properties;

    assert.deepEqual(
      getFields(paths["/live"].get.responses[101]),
      getFields(paths["/dashboard"].get.responses[200]),
    );
  });
});

describe("a route", () => {
  const AMOUNT_SCHEMA = { response: { 200: z.object({ amountMinor: z.int() }) } };

  /** Adds a route that returns `body` to a new app, and resolves with its response. */
  async function requestTestRoute(context, { schema, body }) {
    const app = await buildApp(server);
    context.after(() => app.close());
    app.register(async (plugin) => {
      plugin.get("/test", { config: { roles: ["anyone"] }, schema }, async () => body);
    });
    await app.ready();
    return createApiClient({ app }).get("/test");
  }

  test("fails at startup without a response schema", async (context) => {
    const response = requestTestRoute(context, { body: {} });

    await assert.rejects(response, /GET \/test must declare schema.response/);
  });

  test("omits a field that its schema does not list", async (context) => {
    const body = { amountMinor: 5, pinHash: "hash" };

    const response = await requestTestRoute(context, { schema: AMOUNT_SCHEMA, body });

    assert.deepEqual(response.body, { amountMinor: 5 });
  });

  for (const amountMinor of [undefined, null, NaN, 1.5, "5"]) {
    test(`returns 500 when amountMinor is ${amountMinor} (${typeof amountMinor})`, async (context) => {
      const body = { amountMinor };

      const response = await requestTestRoute(context, { schema: AMOUNT_SCHEMA, body });

      assertError(response, 500, "internal_error");
    });
  }
});

describe("a movement's internal fields", async () => {
  const INTERNAL_FIELD =
    /"(sequence|fingerprint|reporting\w+|earliestAt|replacedCardId|previousCard|isBalanceRenewal)"/;
  const { manager, entrance, stand, card, charge } = await createVenueWithOverdraft(server);

  for (const [route, sendRequest] of [
    ["POST /movements", () => entrance.sendTopup(card, 1)],
    ["GET /movements", () => manager.get("/movements")],
    ["GET /movements/:id", () => manager.get(`/movements/${charge.id}`)],
    ["POST /movements/:id/accept", () => manager.post(`/movements/${charge.id}/accept`)],
    ["a manager's GET /cards/:uid", () => manager.get(`/cards/${card.uid}`)],
    ["a stand's GET /cards/:uid", () => stand.get(`/cards/${card.uid}`)],
    ["GET /dashboard", () => manager.get("/dashboard")],
    ["GET /stands/:id/today", () => stand.get(`/stands/${stand.standId}/today`)],
    ["POST /sync", () => stand.post("/sync", { standDayHash: null })],
  ]) {
    test(`are omitted from ${route}`, async () => {
      const json = JSON.stringify(await requireSuccess(sendRequest()));

      assert.match(json, /"occurredAt"/);
      assert.doesNotMatch(json, INTERNAL_FIELD);
    });
  }
});

test("POST /sync declares its charset", async () => {
  const { stand } = await createTestVenue(server);

  const { headers } = await stand.post("/sync", {});

  assert.equal(headers["content-type"], "application/json; charset=utf-8");
});

test("GET /devices omits tokenVersion", async () => {
  const { manager } = await createTestVenue(server);

  const { devices } = await requireSuccess(manager.get("/devices"));

  assert.equal("tokenVersion" in devices[0], false);
});

test("PUT /devices/:id omits tokenVersion", async () => {
  const { manager, getAccountClient } = await createTestVenue(server);

  const response = await getAccountClient().put(`/devices/${manager.id}`, buildBinding(manager));

  assert.equal("tokenVersion" in response.body.device, false);
});

test("a refusal's card has the fields of a card lookup", async () => {
  const { stand, card } = await createVenueWithCard(server);
  const expectedCard = (await stand.get(`/cards/${card.uid}`)).body.card;

  const { body } = await stand.post("/movements", stand.buildCharge(card, 10_001));

  assert.deepEqual(body.card, expectedCard);
});
