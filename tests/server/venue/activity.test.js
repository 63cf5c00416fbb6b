import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  assertRecords,
  createTestVenue,
  createVenueWithCard,
  createVenueWithCharge,
  DAY_MS,
  requireSuccess,
  runConcurrently,
  setUpSharedServer,
  START_TIME,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

async function listEntries(manager, cursor = "") {
  return (await requireSuccess(manager.get(`/activity?cursor=${cursor}`))).entries;
}

const ACTIONS = {
  card_held: ["Maha", ({ venue, card }) => venue.holdCard(card)],
  card_reactivated: [
    "Maha",
    async ({ venue, manager, card }) => {
      await venue.holdCard(card);
      await manager.patch(`/cards/${card.id}`, { status: "active" });
    },
  ],
  card_replaced: ["Elias", ({ venue, card }) => venue.replaceCard(card)],
  pin_reset: [
    "Maha",
    ({ manager, stand }) => manager.patch(`/staff/${stand.staffId}`, { pin: "222222" }),
  ],
  staff_disabled: ["Maha", ({ venue, stand }) => venue.disableStaffMember(stand.staffId)],
  device_bound: [null, ({ venue, stand }) => venue.addDevice(stand)],
  device_revoked: ["Maha", ({ manager, stand }) => manager.delete(`/devices/${stand.id}`)],
  stand_changed: [
    "Maha",
    ({ manager, stand }) => manager.patch(`/stands/${stand.standId}`, { commissionBasisPoints: 1 }),
  ],
  close_overridden: ["Maha", ({ venue, dayId }) => venue.closeDay(dayId)],
};

for (const [action, [staffName, performAction]] of Object.entries(ACTIONS)) {
  test(`logs ${action} by ${staffName ?? "the venue account"}`, async () => {
    const fixture = await createVenueWithCard(server);

    await performAction(fixture);

    const [latestEntry] = await listEntries(fixture.manager);
    assertFields(latestEntry, { action, staffName, createdAt: START_TIME });
  });
}

test("logs only the changed settings, with the old and new terms text", async () => {
  const venue = await createTestVenue(server);

  await venue.changeSettings({ name: venue.name, termsEn: "No refunds." });

  const changes = [{ field: "termsEn", oldValue: venue.termsEn, newValue: "No refunds." }];
  assertRecords(await listEntries(venue.manager), [
    { action: "settings_changed", details: { changes } },
  ]);
});

test("logs a repeated hold once", async () => {
  const { venue, manager, card } = await createVenueWithCard(server);

  await venue.holdCard(await venue.holdCard(card));

  assert.equal((await listEntries(manager)).length, 1);
});

test("pages the log newest first", async () => {
  const { venue, manager, card } = await createVenueWithCard(server);
  await venue.holdCard(card);
  await runConcurrently(50, (index) => venue.changeSettings({ name: `Market ${index}` }));

  const { nextCursor } = await requireSuccess(manager.get("/activity"));

  assertRecords(await listEntries(manager, nextCursor), [{ action: "card_held" }]);
});

test("counts and sums each staff member's corrections by day", async () => {
  const { manager, entrance, stand, card, charge } = await createVenueWithCharge(server);
  await stand.bookCompensation("undo", charge);
  await stand.bookCompensation("undo", await stand.bookCharge(card, 500));
  await stand.syncOperations([stand.buildCompensation("cancel", await stand.bookCharge(card, 70))]);
  server.clock.advanceTime(DAY_MS);
  await entrance.bookCompensation("topup_void", await entrance.bookTopup(card, 900));
  await entrance.bookRefund(card, 200);

  const { corrections } = await requireSuccess(manager.get("/activity/corrections"));

  assertRecords(corrections, [
    {
      date: "2027-01-08",
      staffName: "Elias",
      totals: [
        { kind: "topup_void", count: 1, amountMinor: 900 },
        { kind: "refund", count: 1, amountMinor: 200 },
      ],
    },
    {
      date: "2027-01-07",
      staffName: "Samir",
      totals: [
        { kind: "undo", count: 2, amountMinor: 4000 },
        { kind: "cancel", count: 1, amountMinor: 70 },
      ],
    },
  ]);
});

test("ranks a date's staff by corrections relative to sales, with managers last", async () => {
  const { venue, manager, stand, card, charge } = await createVenueWithCharge(server);
  const bar = await venue.addStand({ name: "Bar", firstStaff: { name: "Rami", pin: "135790" } });
  await stand.bookCompensation("undo", await stand.bookCharge(card, 1000));
  await bar.bookCompensation("undo", await bar.bookCharge(card, 200));
  await manager.bookCompensation("reversal", charge);

  const { corrections } = await requireSuccess(manager.get("/activity/corrections"));

  assertRecords(corrections, [
    { staffName: "Rami", correctionMinor: 200, salesMinor: 200 },
    { staffName: "Samir", correctionMinor: 1000, salesMinor: 4500 },
    { staffName: "Maha", correctionMinor: 3500, salesMinor: 0 },
  ]);
});

test("counts a replacement once, with its paid and free amounts", async () => {
  const { venue, manager, card } = await createVenueWithCharge(server);
  await manager.bookGrant(card, 500);
  await venue.replaceCard(card);

  const { corrections } = await requireSuccess(manager.get("/activity/corrections"));

  assertRecords(corrections, [
    { staffName: "Elias", totals: [{ kind: "replacement", count: 1, amountMinor: 7000 }] },
  ]);
});

test("filters entries by category and staff member", async () => {
  const { venue, manager, card } = await createVenueWithCharge(server);
  await venue.holdCard(card);
  await venue.changeSettings({ validityDays: 7 });
  await venue.replaceCard(card);

  const { body } = await manager.get(`/activity?category=cards&staffId=${manager.staffId}`);

  assertRecords(body.entries, [{ action: "card_held" }]);
});
