import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  buildNewStaffMember,
  buildNewStand,
  countStatuses,
  createTestVenue,
  createVenueWithCard,
  raceRequests,
  requireSuccess,
  runConcurrently,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

describe("venue settings", () => {
  test("have the documented defaults", async () => {
    const { manager } = await createTestVenue(server, { currency: "ILS" });

    assertFields((await manager.get("/venue")).body.venue, {
      timeZone: "Asia/Hebron",
      dayStartHour: 6,
      splitPaymentAllowed: true,
      refundsAllowed: true,
      festiveTheme: false,
    });
  });

  test("are all stored", async () => {
    const venue = await createTestVenue(server);
    const settings = {
      name: "نادي القمر",
      type: "night",
      festiveTheme: true,
      termsAr: "شروط",
      termsEn: "Terms",
      validityDays: 90,
      splitPaymentAllowed: false,
      refundsAllowed: false,
      maxBalanceMinor: 250_000,
      dayStartHour: 0,
    };

    await venue.changeSettings(settings);

    assertFields((await venue.stand.syncOperations()).venue, settings);
  });

  for (const settings of [{ currency: "ILS" }, { validityDays: 0 }, { dayStartHour: 24 }]) {
    test(`refuse ${JSON.stringify(settings)}`, async () => {
      const { manager } = await createTestVenue(server);

      assertError(await manager.patch("/venue", settings), 400, "invalid_input");
    });
  }
});

describe("stand setup", () => {
  for (const [kind, role] of [
    ["bar", "seller"],
    ["entrance", "entrance"],
  ]) {
    test(`of kind ${kind} creates a first staff member with role ${role}`, async () => {
      const { manager } = await createTestVenue(server);

      const { body } = await manager.post("/stands", buildNewStand({ kind }));

      assertFields(body.staffMember, { name: "Samir", role, standId: body.stand.id, active: true });
    });
  }

  test("refuses a 5-digit PIN", async () => {
    const { manager } = await createTestVenue(server);
    const newStand = buildNewStand({ firstStaff: { name: "Samir", pin: "12345" } });

    assertError(await manager.post("/stands", newStand), 400, "invalid_input");
  });
});

for (const [url, buildBody] of [
  ["/stands", buildNewStand],
  ["/staff", buildNewStaffMember],
]) {
  test(`concurrent retries of POST ${url} return the same record`, async () => {
    const { manager } = await createTestVenue(server);
    const body = buildBody();

    const [firstBody, secondBody] = await runConcurrently(2, () =>
      requireSuccess(manager.post(url, body)),
    );

    assert.deepEqual(secondBody, firstBody);
  });

  test(`POST ${url} refuses an id that another venue uses`, async () => {
    const [venue, otherVenue] = await runConcurrently(2, () => createTestVenue(server));
    const body = buildBody();
    await otherVenue.manager.post(url, body);

    assertError(await venue.manager.post(url, body), 409, "id_conflict");
  });
}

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

  test("cannot be reset to a colleague's", async () => {
    const { manager, stand } = await createVenueWithSeller();

    assertError(
      await manager.patch(`/staff/${stand.staffId}`, { pin: "111111" }),
      409,
      "duplicate_pin",
    );
  });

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

  test("can sell again after being enabled", async () => {
    const { venue, manager, stand, card } = await createVenueWithCard(server);
    await venue.disableStaffMember(stand.staffId);

    await manager.patch(`/staff/${stand.staffId}`, { active: true });

    assert.equal((await stand.sendCharge(card, 1)).status, 201);
  });

  test("keep their last active manager", async () => {
    const { manager } = await createTestVenue(server);

    assertError(
      await manager.patch(`/staff/${manager.staffId}`, { active: false }),
      409,
      "last_manager",
    );
  });

  test("keep one manager when two are disabled at once", async () => {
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

describe("price buttons", () => {
  const prices = Array.from({ length: 24 }, (_, index) => ({
    name: `سحلب ${index}`,
    amountMinor: 1500,
  }));

  test("reach the stand's device at its next sync", async () => {
    const { manager, stand } = await createTestVenue(server);
    const { profileHash } = await stand.syncOperations();

    await manager.put(`/stands/${stand.standId}/prices`, { prices });

    assert.deepEqual((await stand.syncOperations([], { profileHash })).stand.prices, prices);
  });

  test("survive a rename of the stand", async () => {
    const { manager, stand } = await createTestVenue(server);
    await stand.put(`/stands/${stand.standId}/prices`, { prices });

    const { body } = await manager.patch(`/stands/${stand.standId}`, { name: "Sahlab" });

    assertFields(body.stand, { name: "Sahlab", prices });
  });

  test("are limited to 24", async () => {
    const { stand } = await createTestVenue(server);

    const response = await stand.put(`/stands/${stand.standId}/prices`, {
      prices: [...prices, prices[0]],
    });

    assertError(response, 400, "invalid_input");
  });
});

test("an entrance staff member without standId joins the venue's entrance", async () => {
  const venue = await createTestVenue(server);

  const staffMember = await venue.addStaffMember({ role: "entrance", standId: null });

  assert.equal(staffMember.standId, venue.entrance.standId);
});
