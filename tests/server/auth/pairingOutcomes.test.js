import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  assertError,
  assertRecords,
  buildNewStand,
  buildRedemption,
  createApiClient,
  createTestVenue,
  requireSuccess,
  setUpTestServer,
  TEST_PIN,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const vendor = createApiClient(server);

function createCode({ manager }, { role, standId }) {
  return requireSuccess(manager.post("/pairing-codes", { id: randomUUID(), role, standId }));
}

function redeemCode(redemption) {
  return requireSuccess(vendor.post("/pairing-codes/redeem", redemption));
}

test("a code is listed with its last two characters", async () => {
  const venue = await createTestVenue(server);
  const { code } = await createCode(venue, venue.stand);

  const { pairingCodes } = await requireSuccess(venue.manager.get("/pairing-codes"));

  assertRecords(pairingCodes, [{ codeSuffix: code.slice(6) }]);
});

describe("a used code", () => {
  async function createUsedCode() {
    const venue = await createTestVenue(server);
    const { code, pairingCode } = await createCode(venue, venue.stand);
    await redeemCode(buildRedemption(code));
    return { manager: venue.manager, id: pairingCode.id };
  }

  test("cannot be revoked", async () => {
    const { manager, id } = await createUsedCode();

    assertError(await manager.delete(`/pairing-codes/${id}`), 409, "pairing_code_used");
  });

  test("is listed with its device", async () => {
    const { manager, id } = await createUsedCode();

    const { usedPairingCodes } = await requireSuccess(manager.get("/pairing-codes"));

    assertRecords(usedPairingCodes, [{ id, deviceNumber: 4, deviceLabel: "Vendor device" }]);
  });
});

describe("the second of two codes for a venue's first entrance", () => {
  async function redeemFirstCode() {
    const venue = await createTestVenue(server);
    await server.pool.query("UPDATE stands SET archived = true WHERE id = $1", [
      venue.entrance.standId,
    ]);
    const first = await createCode(venue, { role: "entrance" });
    const second = await createCode(venue, { role: "entrance" });
    const newStand = buildNewStand({ name: "Entrance", kind: "entrance" });
    await redeemCode(buildRedemption(first.code, { newStand }));
    return { venue, code: second.code, entranceId: newStand.id };
  }

  function buildSecondRedemption(code) {
    const firstStaff = { name: "Nour", pin: "246802" };
    return buildRedemption(code, {
      newStand: buildNewStand({ name: "المدخل", kind: "entrance", firstStaff }),
    });
  }

  test("grants the entrance that the first created", async () => {
    const { code, entranceId } = await redeemFirstCode();

    const { stand } = await requireSuccess(vendor.post("/pairing-codes/lookup", { code }));

    assert.equal(stand.id, entranceId);
  });

  test("binds to that entrance in spite of a newStand", async () => {
    const { code, entranceId } = await redeemFirstCode();

    const { device } = await redeemCode(buildSecondRedemption(code));

    assert.equal(device.standId, entranceId);
  });

  test("adds the firstStaff of its newStand to that entrance", async () => {
    const { venue, code, entranceId } = await redeemFirstCode();

    const { firstStaffId } = await redeemCode(buildSecondRedemption(code));

    const { staff } = await requireSuccess(venue.manager.get("/staff"));
    assertRecords(
      staff.filter(({ id }) => id === firstStaffId),
      [{ name: "Nour", standId: entranceId }],
    );
  });
});

for (const [fieldName, changes] of [
  ["name", { name: "Toys" }],
  ["PIN", { firstStaff: { name: "Samir", pin: "246802" } }],
  ["staff name", { firstStaff: { name: "Nour", pin: TEST_PIN } }],
]) {
  test(`a repeated redemption with another ${fieldName} returns the values that apply`, async () => {
    const { code } = await createCode(await createTestVenue(server), { role: "stand" });
    const redemption = buildRedemption(code, { newStand: buildNewStand() });
    await redeemCode(redemption);

    const response = await redeemCode({
      ...redemption,
      newStand: { ...redemption.newStand, ...changes },
    });

    assert.deepEqual(response.earlierSetup, { standName: "Sweets", staffName: "Samir" });
    assert.equal(response.firstStaffId, undefined);
  });
}
