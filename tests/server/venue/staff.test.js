import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  buildNewStaffMember,
  countStatuses,
  createTestVenue,
  createVenueWithCard,
  raceRequests,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

describe("a PIN", () => {
  async function createVenueWithSeller() {
    const venue = await createTestVenue(server);
    const sellerFields = { role: "seller", standId: venue.stand.standId, pin: "111111" };
    await venue.addStaffMember(sellerFields);
    return { ...venue, sellerFields };
  }

  test("of a new staff member must be unique in the stand", async () => {
    const { manager, sellerFields } = await createVenueWithSeller();

    assertError(
      await manager.post("/staff", buildNewStaffMember(sellerFields)),
      409,
      "duplicate_pin",
    );
  });

  test("cannot be reset to that of another staff member of the stand", async () => {
    const { manager, stand } = await createVenueWithSeller();

    assertError(
      await manager.patch(`/staff/${stand.staffId}`, { pin: "111111" }),
      409,
      "duplicate_pin",
    );
  });

  for (const active of [true, false]) {
    test(`of a staff member with active ${active} is refused with isStaffDisabled ${!active}`, async () => {
      const { manager, stand, sellerFields } = await createVenueWithSeller();
      await requireSuccess(manager.patch(`/staff/${stand.staffId}`, { pin: "222222", active }));

      const { body } = await manager.post(
        "/staff",
        buildNewStaffMember({ ...sellerFields, pin: "222222" }),
      );

      assert.deepEqual([body.code, body.isStaffDisabled], ["duplicate_pin", !active]);
    });
  }

  test("can be the same at another stand", async () => {
    const { manager, entrance } = await createVenueWithSeller();

    assert.equal(
      (await manager.patch(`/staff/${entrance.staffId}`, { pin: "111111" })).status,
      200,
    );
  });

  test("hash is not in the staff list", async () => {
    const { manager } = await createVenueWithSeller();

    const { staff } = await requireSuccess(manager.get("/staff"));

    assert.equal(staff.length, 4);
    assert.doesNotMatch(JSON.stringify(staff), /pin|v1\$/i);
  });
});

describe("staff", () => {
  test("must have the role of their stand", async () => {
    const { manager, entrance } = await createTestVenue(server);
    const body = buildNewStaffMember({ role: "seller", standId: entrance.standId });

    assertError(await manager.post("/staff", body), 400, "invalid_input");
  });

  test("can charge after being re-enabled", async () => {
    const { venue, manager, stand, card } = await createVenueWithCard(server);
    await venue.disableStaffMember(stand.staffId);

    await manager.patch(`/staff/${stand.staffId}`, { active: true });

    assert.equal((await stand.sendCharge(card, 1)).status, 201);
  });

  test("cannot disable the last active manager", async () => {
    const { manager } = await createTestVenue(server);

    assertError(
      await manager.patch(`/staff/${manager.staffId}`, { active: false }),
      409,
      "last_manager",
    );
  });

  test("keep one manager when two are disabled concurrently", async () => {
    const venue = await createTestVenue(server);
    const managerIds = [venue.manager.staffId, (await venue.addStaffMember()).id];
    const requests = managerIds.map(
      (id) => () => venue.manager.patch(`/staff/${id}`, { active: false }),
    );

    assert.deepEqual(countStatuses(await raceRequests(server, venue, requests)), {
      200: 1,
      409: 1,
    });
  });
});

describe("the account token", () => {
  for (const [description, role, changes, expectedStatus] of [
    ["resets a manager's PIN", "manager", { pin: "222222" }, 200],
    ["cannot reset a seller's PIN", "stand", { pin: "222222" }, 403],
    ["cannot disable a manager", "manager", { active: false }, 403],
  ]) {
    test(description, async () => {
      const venue = await createTestVenue(server);

      const response = await venue
        .getAccountClient()
        .patch(`/staff/${venue[role].staffId}`, changes);

      assert.equal(response.status, expectedStatus);
    });
  }
});

test("an entrance staff member without standId is assigned to the venue's entrance", async () => {
  const venue = await createTestVenue(server);

  const staffMember = await venue.addStaffMember({ role: "entrance", standId: null });

  assert.equal(staffMember.standId, venue.entrance.standId);
});
