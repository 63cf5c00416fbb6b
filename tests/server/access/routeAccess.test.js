import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { describe, test } from "node:test";
import { buildApp } from "@naqra/server/app";
import {
  assertError,
  createApiClient,
  createTestDevice,
  createTestVenue,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";
import {
  ANYONE,
  createRouteFixture,
  getClient,
  ROUTE_TABLE,
  sendRouteRequest,
} from "../../support/server/routeTable.js";

const registeredRoutes = new Set();
subscribe("fastify.initialization", ({ fastify }) => {
  fastify.addHook("onRoute", ({ method, url }) => {
    if (method !== "HEAD") registeredRoutes.add(`${method} ${url}`);
  });
});
const server = await setUpTestServer();
const serverRoutes = [...registeredRoutes];

// A refused request changes nothing, so the refusal tests share one fixture.
const fixture = await createRouteFixture(server);
const otherStand = await fixture.venue.addStand({ name: "Candles" });
const revokedDevices = {};
const devicesWithDisabledStaff = {};
for (const device of [fixture.manager, fixture.entrance, fixture.stand]) {
  const { venue, manager } = fixture;
  const { role, standId } = device;
  revokedDevices[role] = await venue.addDevice(device);
  await manager.delete(`/devices/${revokedDevices[role].id}`);
  const { id } = await venue.addStaffMember({ role: role === "stand" ? "seller" : role, standId });
  await venue.disableStaffMember(id);
  devicesWithDisabledStaff[role] = createTestDevice(server, { ...device, staffId: id });
}

test("the route table lists every route", () => {
  assert.deepEqual(ROUTE_TABLE.map(([route]) => route).sort(), serverRoutes.sort());
});

test("a route without a role declaration fails at startup", async (context) => {
  const app = await buildApp(server);
  context.after(() => app.close());

  app.register(async (plugin) => plugin.get("/undeclared", () => ({})));

  await assert.rejects(app.ready(), /GET \/undeclared must declare config.roles/);
});

function testPermittedRoles(route, roles, buildRequest) {
  test(`serves ${roles.join(", ")}`, async () => {
    const ownFixture = route.startsWith("GET") ? fixture : await createRouteFixture(server);

    for (const role of roles) {
      const client = getClient(server, ownFixture.venue, role);
      await requireSuccess(sendRouteRequest(client, route, buildRequest(ownFixture, role)));
    }
  });
}

function testRefusedCallers(route, roles, sendRequestAs) {
  test("refuses a request without a token", async () => {
    assertError(await sendRequestAs(createApiClient(server)), 401, "invalid_token");
  });

  test("refuses a revoked device", async () => {
    const responses = await Promise.all(Object.values(revokedDevices).map(sendRequestAs));

    for (const response of responses) assertError(response, 401, "invalid_token");
  });

  const refusedRoles = ANYONE.filter((role) => role !== "anonymous" && !roles.includes(role));
  test(`refuses ${refusedRoles.join(", ")}`, async () => {
    for (const role of refusedRoles) {
      assertError(await sendRequestAs(getClient(server, fixture.venue, role)), 403, "wrong_role");
    }
  });

  if (route.includes(" /stands/:id") && roles.includes("stand")) {
    test("refuses another stand", async () => {
      assertError(await sendRequestAs(otherStand), 403, "wrong_stand");
    });
  } else {
    test("returns none of this stand's ids to another stand", async () => {
      const { body } = await sendRequestAs(await fixture.venue.addDevice(otherStand));

      const { standId, staffId } = fixture.stand;
      assert.doesNotMatch(JSON.stringify(body), new RegExp(`${standId}|${staffId}`));
    });
  }
}

function testOtherVenue(route, roles, { buildRequest, sendRequestAs }) {
  test("returns none of this venue's ids to another venue", async () => {
    const otherVenue = await createTestVenue(server);
    const { venue, manager, stand, card, charge, dayId } = fixture;
    const ids = [venue.id, manager.staffId, stand.id, stand.standId, card.id, charge.id, dayId];

    for (const role of roles) {
      const requestText = JSON.stringify(buildRequest(fixture, role));

      const { status, body } = await sendRequestAs(getClient(server, otherVenue, role));

      // A not_found message repeats an id from the request itself.
      const bodyText = JSON.stringify(body).replace(/with id (\S+) in this venue/, (text, id) =>
        requestText.includes(id) ? "" : text,
      );
      assert.doesNotMatch(bodyText, new RegExp(ids.join("|")));
      // PUT creates a missing device, so another venue's device id is a conflict.
      if (route.includes(":")) assert.equal(status, route === "PUT /devices/:id" ? 409 : 404);
    }
  });
}

function testStaffCheck(route, roles, sendRequestAs) {
  const deviceRoles = roles.filter((role) => role !== "account");
  if (route.startsWith("GET") || route === "POST /sync" || deviceRoles.length === 0) return;

  for (const role of deviceRoles) {
    test(`refuses a disabled staff member of the ${role} device`, async () => {
      assertError(await sendRequestAs(devicesWithDisabledStaff[role]), 403, "staff_disabled");
    });

    test(`refuses another stand's staff member on the ${role} device`, async () => {
      const device = createTestDevice(server, { ...fixture[role], staffId: otherStand.staffId });

      assertError(await sendRequestAs(device), 403, "wrong_staff");
    });
  }
}

for (const [route, roles, buildRequest = () => ({})] of ROUTE_TABLE) {
  /** The request names this venue's records and the client's own staff member. */
  function sendRequestAs(client) {
    const request = buildRequest(fixture, client.role);
    if (request.body?.staffId) request.body.staffId = client.staffId;
    return sendRouteRequest(client, route, request);
  }

  describe(route, () => {
    // The dashboard tests open /live over a real socket.
    if (route !== "GET /live") testPermittedRoles(route, roles, buildRequest);
    if (roles === ANYONE) return;
    testRefusedCallers(route, roles, sendRequestAs);
    testOtherVenue(route, roles, { buildRequest, sendRequestAs });
    testStaffCheck(route, roles, sendRequestAs);
  });
}

test("a not_found message names the record and its id", async () => {
  const { id } = fixture.card;

  const { body } = await fixture.manager.get(`/days/${id}`);

  assert.equal(body.message, `No day with id ${id} in this venue`);
});
