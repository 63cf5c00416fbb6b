import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  createApiClient,
  createTestVenue,
  DAY_MS,
  listIds,
  MINUTE_MS,
  requireSuccess,
  runConcurrently,
  setUpTestServer,
  TEST_PASSWORD,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const anonymous = createApiClient(server);

function signIn(email, password = TEST_PASSWORD) {
  return anonymous.post("/auth/login", { email, password });
}

function getVenueWithToken(token) {
  return createApiClient(server, { token }).get("/venue");
}

describe("sign-in", () => {
  test("returns an account token of the venue, for an email in any case", async () => {
    const venue = await createTestVenue(server);

    const { token } = await requireSuccess(signIn(venue.email.toUpperCase()));

    assertFields(server.app.jwt.decode(token), { venueId: venue.id, role: "account" });
  });

  test("responds identically to a wrong password and an unknown email", async () => {
    const venue = await createTestVenue(server);

    const wrongPasswordResponse = await signIn(venue.email, "wrong-password");
    const { status, body } = await signIn("unknown@naqra.test");

    assertError(wrongPasswordResponse, 401, "invalid_credentials");
    assertFields(wrongPasswordResponse, { status, body });
  });

  test("returns no_venue for an account without a venue", async () => {
    const { email } = await createTestVenue(server);
    await server.pool.query("UPDATE accounts SET venue_id = NULL WHERE email = $1", [email]);

    assertError(await signIn(email), 403, "no_venue");
  });

  async function createVenueWithFailedSignIns(failureCount) {
    const venue = await createTestVenue(server);
    await runConcurrently(failureCount, () => signIn(venue.email, "wrong-password"));
    return venue;
  }

  test("is rate-limited after 10 failures, even with the correct password", async () => {
    const response = await signIn((await createVenueWithFailedSignIns(10)).email);

    assertError(response, 429, "rate_limited");
    assert.ok(Number(response.headers["retry-after"]) > 0);
  });

  test("is not limited by another email's failures", async () => {
    await createVenueWithFailedSignIns(11);

    assert.equal((await signIn((await createTestVenue(server)).email)).status, 200);
  });

  test("does not count a success towards the limit", async () => {
    const { email } = await createVenueWithFailedSignIns(9);
    await signIn(email);

    assert.equal((await signIn(email)).status, 200);
  });
});

describe("a token", () => {
  for (const [ageMs, expectedStatus] of [
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 401],
  ]) {
    test(`of an account gets ${expectedStatus} after ${ageMs} ms`, async () => {
      const { token } = await requireSuccess(signIn((await createTestVenue(server)).email));

      server.clock.advanceTime(ageMs);

      assert.equal((await getVenueWithToken(token)).status, expectedStatus);
    });
  }

  test("of a device does not expire", async () => {
    const { manager } = await createTestVenue(server);

    server.clock.advanceTime(400 * DAY_MS);

    assert.equal((await getVenueWithToken(manager.token)).status, 200);
  });

  test("signed with another secret is refused", async () => {
    const { manager } = await createTestVenue(server);
    const { jwt } = server.app;

    const token = jwt.sign(jwt.decode(manager.token), { key: "another-secret" });

    assertError(await getVenueWithToken(token), 401, "invalid_token");
  });
});

describe("binding", () => {
  test("returns a token with the venue and the device's role", async () => {
    const venue = await createTestVenue(server);

    const { token } = await venue.addDevice(venue.entrance);

    assertFields(server.app.jwt.decode(token), { venueId: venue.id, role: "entrance" });
  });

  test("again invalidates the device's earlier token", async () => {
    const venue = await createTestVenue(server);

    await venue.bindDevice(venue.manager);

    assertError(await getVenueWithToken(venue.manager.token), 401, "invalid_token");
  });

  for (const [role, standOwner] of [
    ["stand", "entrance"],
    ["stand", "manager"],
    ["entrance", "stand"],
    ["manager", "stand"],
  ]) {
    test(`refuses role ${role} with the ${standOwner} device's standId`, async () => {
      const venue = await createTestVenue(server);

      await assert.rejects(venue.addDevice({ ...venue[standOwner], role }), /400.*invalid_input/);
    });
  }

  test("refuses another venue's stand", async () => {
    const [venue, otherVenue] = await runConcurrently(2, () => createTestVenue(server));

    await assert.rejects(venue.addDevice(otherVenue.stand), /404.*not_found/);
  });
});

test("the device list omits a revoked device", async () => {
  const { manager, entrance, stand } = await createTestVenue(server);

  const { status } = await manager.delete(`/devices/${stand.id}`);

  assert.equal(status, 204);
  assert.deepEqual(listIds((await manager.get("/devices")).body.devices), [
    manager.id,
    entrance.id,
  ]);
});

test("signing out invalidates the device's token", async () => {
  const { manager } = await createTestVenue(server);

  await manager.post("/auth/logout");

  assertError(await getVenueWithToken(manager.token), 401, "invalid_token");
});

test("a burst of correct sign-ins does not block the next one", async () => {
  const { email } = await createTestVenue(server);
  await runConcurrently(25, () => signIn(email));

  assert.equal((await signIn(email)).status, 200);
});

test("accepts a sign-out with a JSON content type and no body", async () => {
  const { token, staffId } = (await createTestVenue(server)).stand;
  const headers = {
    authorization: `Bearer ${token}`,
    "x-staff-id": staffId,
    "content-type": "application/json",
  };

  const response = await server.app.inject({ method: "POST", url: "/auth/logout", headers });

  assert.equal(response.statusCode, 204);
});
