import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import fc from "fast-check";
import { assertProperty } from "../../domain/support/property.js";
import {
  assertError,
  buildCashPart,
  createApiClient,
  createTestVenue,
  createVenueWithCard,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";
import {
  createRouteFixture,
  getClient,
  ROUTE_TABLE,
  sendRouteRequest,
} from "../../support/server/routeTable.js";

const server = await setUpTestServer();

const RUNS_PER_FIELD = 12;
const PLACEHOLDER = "<bad value>";

const BAD_STRINGS = [
  "",
  " ",
  "a\0b",
  "\uD800",
  "%",
  "%00",
  "%E0%A4%A",
  "_\\",
  "'; --",
  "constructor",
  "a".repeat(5000),
  "0000-01-01",
  "9999-12-31",
  "2027-02-30",
  "0000-01-01T00:00:00Z",
  "9998-12-31T23:59:59-23:59",
  "-1",
  "999999999999999",
  "99999999999999999999",
  "00000000-0000-0000-0000-000000000000",
];

const BAD_JSON_VALUES = [
  "null",
  "true",
  "0",
  "-0",
  "-1",
  "1.5",
  "2147483648",
  "9007199254740991",
  "9007199254740993",
  "1e400",
  "[]",
  "[null]",
  "{}",
  '{"__proto__":{"a":1}}',
  '{"toString":1}',
  "[".repeat(20_000) + "]".repeat(20_000),
];

const badJson = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...BAD_STRINGS).map((text) => JSON.stringify(text)) },
  { weight: 2, arbitrary: fc.constantFrom(...BAD_JSON_VALUES) },
  { weight: 1, arbitrary: fc.json({ maxDepth: 3, stringUnit: "binary" }) },
);

/** Returns the path of `value` and of everything nested in it. */
function listPaths(value, path) {
  if (value === undefined) return [];
  const entries = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, item]) => listPaths(item, [...path, key]))];
}

function listFieldPaths({ parameter, query = {}, body }) {
  const queryPaths = Object.keys(query).map((key) => ["query", key]);
  return [...listPaths(parameter, ["parameter"]), ...queryPaths, ...listPaths(body, ["body"])];
}

/** Replaces one field of a valid request with the JSON text `json`. */
function replaceField(validRequest, path, json) {
  const request = structuredClone(validRequest);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], request);
  const urlText = json.startsWith('"') ? JSON.parse(json) : json;
  parent[path.at(-1)] = path[0] === "body" ? PLACEHOLDER : urlText;
  return {
    ...request,
    body: JSON.stringify(request.body)?.replace(`"${PLACEHOLDER}"`, () => json),
  };
}

function assertNoServerError({ status, headers, body }) {
  assert.ok(status < 500, `status must be below 500, received ${status}`);
  if (status >= 400 && !headers["content-type"].startsWith("text/html")) {
    assert.deepEqual([typeof body.code, typeof body.message], ["string", "string"]);
  }
}

describe("a bad value in any field causes no 5xx", () => {
  for (const [route, roles, buildRequest] of ROUTE_TABLE.filter((entry) => entry[2])) {
    test(route, async () => {
      const fixture = await createRouteFixture(server);
      const fields = roles.flatMap((role) =>
        listFieldPaths(buildRequest(fixture, role)).map((path) => ({ role, path })),
      );

      const property = fc.asyncProperty(
        fc.constantFrom(...fields),
        badJson,
        async ({ role, path }, json) => {
          const request = replaceField(buildRequest(fixture, role), path, json);

          assertNoServerError(
            await sendRouteRequest(getClient(server, fixture.venue, role), route, request),
          );
        },
      );

      await assertProperty(property, {
        numRuns: Math.ceil(fields.length / roles.length) * RUNS_PER_FIELD,
        unbiased: true,
      });
      assert.deepEqual(await verifyLedger(server.pool), []);
    });
  }
});

test("a bad token, staff id or query string causes no 5xx on any route", async () => {
  const fixture = await createRouteFixture(server);
  const routes = fc.constantFrom(...ROUTE_TABLE);
  const credentials = fc.record({
    token: fc.oneof(fc.constant(fixture.manager.token), fc.string()),
    staffId: fc.string(),
  });

  await assertProperty(
    fc.asyncProperty(
      routes,
      credentials,
      badJson,
      async ([route, , buildRequest], headers, json) => {
        const request = { ...buildRequest?.(fixture, "manager"), query: { [json]: json } };

        assertNoServerError(
          await sendRouteRequest(createApiClient(server, headers), route, request),
        );
      },
    ),
    { numRuns: 200, unbiased: true },
  );
});

describe("any invalid operation in a sync", () => {
  /** Calls `assertOutcome({ venue, results })` after each sync of an invalid and a valid charge. */
  async function assertSyncProperty(assertOutcome) {
    const { venue, stand, card } = await createVenueWithCard(server);
    const buildRequest = () => ({
      body: {
        operations: [
          stand.buildCharge(card, 1, { note: "Tea", ...buildCashPart(1) }),
          stand.buildCharge(card, 1),
        ],
      },
    });
    const paths = listPaths(buildRequest().body.operations[0], ["body", "operations", 0]);
    // The JSON parser refuses a whole body that has a __proto__ key.
    const parsableJson = badJson.filter((json) => !json.includes("__proto__"));

    await assertProperty(
      fc.asyncProperty(fc.constantFrom(...paths), parsableJson, async (path, json) => {
        const request = replaceField(buildRequest(), path, json);

        const { results } = await requireSuccess(sendRouteRequest(stand, "POST /sync", request));

        await assertOutcome({ venue, results });
      }),
      { numRuns: paths.length * (RUNS_PER_FIELD / 2), unbiased: true },
    );
  }

  test("does not block the next operation", async () => {
    await assertSyncProperty(({ results }) => assert.equal(results[1].status, "applied"));
  });

  test("leaves GET /sync-failures readable", async () => {
    await assertSyncProperty(async ({ venue }) => {
      assert.equal((await venue.manager.get("/sync-failures")).status, 200);
    });
  });
});

for (const [description, contentType, payload] of [
  ["truncated JSON", "application/json", '{"id":'],
  ["an empty JSON body", "application/json", ""],
  ["invalid UTF-8", "application/json", Buffer.from([0x22, 0xff, 0x22])],
  ["an unsupported content type", "application/xml", "<charge/>"],
]) {
  test(`${description} is invalid_input`, async () => {
    const { stand } = await createTestVenue(server);

    const response = await stand.sendRequest("POST", "/movements", payload, {
      "content-type": contentType,
    });

    assertError(response, 400, "invalid_input");
  });
}
