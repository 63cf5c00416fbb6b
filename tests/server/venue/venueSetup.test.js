import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  buildNewStaffMember,
  buildNewStand,
  createTestVenue,
  requireSuccess,
  runConcurrently,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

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

describe("price buttons", () => {
  const prices = Array.from({ length: 24 }, (_, index) => ({
    name: `سحلب ${index}`,
    amountMinor: 1500,
  }));

  test("are in the next sync response of the stand's device", async () => {
    const { manager, stand } = await createTestVenue(server);
    const { profileHash } = await stand.syncOperations();

    await manager.put(`/stands/${stand.standId}/prices`, { prices });

    assert.deepEqual((await stand.syncOperations([], { profileHash })).stand.prices, prices);
  });

  test("are unchanged by a rename of the stand", async () => {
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
