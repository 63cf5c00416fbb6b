import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  assertError,
  assertRecords,
  buildNewStand,
  buildRedemption,
  countStatuses,
  createApiClient,
  createTestDevice,
  createTestVenue,
  DAY_MS,
  raceRequests,
  requireSuccess,
  runConcurrently,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const vendor = createApiClient(server);

/** `getTarget(venue)` returns the role and stand of the code. */
async function createVenueWithCode(getTarget = (venue) => venue.stand) {
  const venue = await createTestVenue(server);
  const { role, standId } = getTarget(venue);
  const response = venue.manager.post("/pairing-codes", { id: randomUUID(), role, standId });
  return { venue, ...(await requireSuccess(response)) };
}

const createVenueWithNewStandCode = () => createVenueWithCode(() => ({ role: "stand" }));

function redeemCode(code, fields) {
  return vendor.post("/pairing-codes/redeem", buildRedemption(code, fields));
}

async function assertCodeIsRefused(code, fields) {
  assertError(await vendor.post("/pairing-codes/lookup", { code }), 401, "invalid_pairing_code");
  assertError(await redeemCode(code, fields), 401, "invalid_pairing_code");
}

describe("a pairing code", () => {
  test("has 8 unambiguous characters", async () => {
    assert.match((await createVenueWithCode()).code, /^[2-9A-HJKMNP-Z]{8}$/);
  });

  test("is stored only as a hash", async () => {
    const { code } = await createVenueWithCode();

    const results = await server.pool.query("TABLE pairing_codes; TABLE activity_entries");

    assert.ok(!JSON.stringify(results.map(({ rows }) => rows)).includes(code));
  });

  for (const role of ["stand", "entrance"]) {
    test(`binds a device to its ${role}`, async () => {
      const { venue, code } = await createVenueWithCode((newVenue) => newVenue[role]);

      const { device, token } = await requireSuccess(redeemCode(code));

      const { stand } = await createTestDevice(server, { token }).syncOperations();
      assert.deepEqual([device.role, stand.id], [role, venue[role].standId]);
    });
  }

  test("ignores case and spaces", async () => {
    const { code } = await createVenueWithCode();

    assert.equal((await redeemCode([...code.toLowerCase()].join(" "))).status, 200);
  });

  test("reveals only its venue and its own stand in a lookup", async () => {
    const { venue, code } = await createVenueWithCode();

    assert.deepEqual((await vendor.post("/pairing-codes/lookup", { code })).body, {
      role: "stand",
      venue: { id: venue.id, name: "Winter Market", type: "market" },
      stand: { id: venue.stand.standId, name: "Mulled Drinks" },
    });
  });

  test("is listed for the manager while unredeemed", async () => {
    const { venue, pairingCode } = await createVenueWithCode();

    const { body } = await venue.manager.get("/pairing-codes");

    assert.deepEqual(body.pairingCodes, [pairingCode]);
  });

  test("is not listed after its redemption", async () => {
    const { venue, code } = await createVenueWithCode();
    await redeemCode(code);

    const { body } = await venue.manager.get("/pairing-codes");

    assert.deepEqual(body.pairingCodes, []);
  });

  test("can be redeemed again by the same device after a lost response", async () => {
    const { code } = await createVenueWithCode();
    const { device } = await requireSuccess(redeemCode(code));

    assert.deepEqual((await redeemCode(code, { deviceId: device.id })).body.device, device);
  });

  test("binds one of two racing devices", async () => {
    const { venue, code } = await createVenueWithCode();

    const responses = await raceRequests(server, venue, [
      () => redeemCode(code),
      () => redeemCode(code),
    ]);

    assert.deepEqual(countStatuses(responses), { 200: 1, 401: 1 });
  });

  test("cannot be created for the manager role", async () => {
    await assert.rejects(
      createVenueWithCode((venue) => venue.manager),
      /400.*invalid_input/,
    );
  });

  test("cannot be created for another venue's stand", async () => {
    const { stand } = await createTestVenue(server);

    await assert.rejects(
      createVenueWithCode(() => stand),
      /404.*not_found/,
    );
  });

  test("cannot rebind the manager's device", async () => {
    const { venue, code } = await createVenueWithCode();

    assertError(await redeemCode(code, { deviceId: venue.manager.id }), 409, "id_conflict");
  });
});

describe("a pairing code is refused", () => {
  test("when unknown", () => assertCodeIsRefused("ABCD2345"));

  test("after one use", async () => {
    const { code } = await createVenueWithCode();
    await redeemCode(code);

    await assertCodeIsRefused(code);
  });

  test("after 24 hours", async () => {
    const { code } = await createVenueWithCode();
    server.clock.advanceTime(DAY_MS);

    await assertCodeIsRefused(code);
  });

  test("after the manager revokes it", async () => {
    const { venue, code, pairingCode } = await createVenueWithCode();
    await venue.manager.delete(`/pairing-codes/${pairingCode.id}`);

    await assertCodeIsRefused(code);
  });

  test("to its own device after the manager revokes that device", async () => {
    const { venue, code } = await createVenueWithCode();
    const { device } = await requireSuccess(redeemCode(code));
    await venue.manager.delete(`/devices/${device.id}`);

    await assertCodeIsRefused(code, { deviceId: device.id });
  });

  test("from an address with 30 failures", async () => {
    const { code } = await createVenueWithCode();
    const client = createApiClient(server, { remoteAddress: "127.0.0.2" });
    await runConcurrently(30, () => client.post("/pairing-codes/lookup", { code: "ABCD2345" }));

    assertError(
      await client.post("/pairing-codes/redeem", buildRedemption(code)),
      429,
      "rate_limited",
    );
  });
});

describe("a code for a new stand", () => {
  test("creates the stand and its first seller", async () => {
    const { code } = await createVenueWithNewStandCode();

    const { token } = await requireSuccess(
      redeemCode(code, { newStand: buildNewStand({ name: "Toys" }) }),
    );

    const { stand, staff } = await createTestDevice(server, { token }).syncOperations();
    assert.equal(stand.name, "Toys");
    assertRecords(staff, [{ role: "seller", standId: stand.id }]);
  });

  test("cannot reuse an existing stand's id", async () => {
    const { venue, code } = await createVenueWithNewStandCode();
    const newStand = buildNewStand();
    await venue.addStand(newStand);

    assertError(await redeemCode(code, { newStand }), 409, "id_conflict");
  });

  test("cannot create an entrance", async () => {
    const { code } = await createVenueWithNewStandCode();

    assertError(
      await redeemCode(code, { newStand: buildNewStand({ kind: "entrance" }) }),
      400,
      "invalid_input",
    );
  });

  test("requires newStand", async () => {
    const { code } = await createVenueWithNewStandCode();

    assertError(await redeemCode(code), 400, "invalid_input");
  });

  test("remains redeemable after a request without newStand", async () => {
    const { code } = await createVenueWithNewStandCode();
    await redeemCode(code);

    assert.equal((await redeemCode(code, { newStand: buildNewStand() })).status, 200);
  });
});
