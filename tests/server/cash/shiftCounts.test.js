import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildCashCount,
  endShift,
  getDrawers,
  getStaffDrawer,
  recordCashCount,
  recordCashEntry,
} from "../../support/server/cashActions.js";
import {
  assertFields,
  assertRecords,
  createVenueWithCard,
  DAY_MS,
  MINUTE_MS,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

// In each test the cashier starts with one cash top-up of 10,000.

test("a count returns the expected and the counted cash", async () => {
  const { entrance } = await createVenueWithCard(server);

  const count = await endShift(entrance, 9000);

  assertFields(count, { expectedMinor: 10_000, countedMinor: 9000 });
});

test("a cashier's device receives no amount before the count", async () => {
  const { entrance, dayId } = await createVenueWithCard(server);

  const { body } = await entrance.get("/shifts");

  const openShifts = [{ dayId, date: "2027-01-07", shiftIndex: 0 }];
  assert.deepEqual(body, { openShifts, lastCount: null });
});

test("the counted cash passes to the office, and the day still expects all cash", async () => {
  const { manager, entrance } = await createVenueWithCard(server);

  await endShift(entrance, 9000);

  const { office, drawers, cashExpectedMinor } = await getDrawers(manager);
  assert.deepEqual([office.expectedMinor, cashExpectedMinor], [9000, 10_000]);
  assertRecords(drawers, [{ expectedMinor: 0, isShiftOpen: false }]);
});

test("the next shift expects only the cash since the last count", async () => {
  const { manager, entrance, card } = await createVenueWithCard(server);
  await endShift(entrance, 9000);
  await recordCashEntry(manager, entrance, 20_000);
  await entrance.bookTopup(card, 3000);

  const count = await endShift(entrance, 23_000);

  assert.equal(count.expectedMinor, 23_000);
});

test("a retry returns the stored count, even after the close", async () => {
  const { venue, entrance, dayId } = await createVenueWithCard(server);
  const count = await endShift(entrance, 9000);
  await venue.closeDay(dayId);

  const repeatedCount = await endShift(entrance, 9000, { id: count.id });

  assert.deepEqual(repeatedCount, count);
});

test("a second count with the same shiftIndex returns already_counted", async () => {
  const { manager, entrance } = await createVenueWithCard(server);
  await recordCashCount(manager, entrance, 10_000, { shiftIndex: 0 });

  const response = await entrance.post(
    "/cash-counts",
    buildCashCount(entrance, 10_000, { shiftIndex: 0 }),
  );

  assert.equal(response.body.code, "already_counted");
});

test("a count from a device with a queue returns operations_queued", async () => {
  const { entrance } = await createVenueWithCard(server);
  await entrance.syncOperations([], { remainingOperationCount: 1 });

  const response = await entrance.post("/cash-counts", buildCashCount(entrance, 10_000));

  assert.equal(response.body.code, "operations_queued");
});

test("a count of another staff member's drawer returns wrong_staff", async () => {
  const { entrance, stand } = await createVenueWithCard(server);

  const response = await stand.post("/cash-counts", buildCashCount(entrance, 0));

  assert.equal(response.body.code, "wrong_staff");
});

test("a count after the business date ends goes to the drawer's open day", async () => {
  const { entrance, stand, card, dayId } = await createVenueWithCard(server);
  server.clock.advanceTime(DAY_MS);
  await stand.bookCharge(card, 500);

  const count = await endShift(entrance, 10_000);

  assertFields(count, { dayId, expectedMinor: 10_000 });
});

test("a recount replaces the shift's figure and keeps both counts", async () => {
  const { manager, entrance, card } = await createVenueWithCard(server);
  const { id } = await endShift(entrance, 1000);
  await entrance.bookTopup(card, 3000);

  await recordCashCount(manager, entrance, 10_000, { replacesCountId: id });

  const { shifts, expectedMinor } = await getStaffDrawer(manager, entrance);
  assert.equal(expectedMinor, 3000);
  assertRecords(shifts, [{ countedMinor: 10_000 }]);
  assertRecords(shifts[0].counts, [
    { expectedMinor: 10_000, countedMinor: 1000 },
    { expectedMinor: 10_000, countedMinor: 10_000 },
  ]);
});

test("a recount by the cashier returns wrong_role", async () => {
  const { entrance } = await createVenueWithCard(server);
  const { id } = await endShift(entrance, 1000);

  const response = await entrance.post(
    "/cash-counts",
    buildCashCount(entrance, 10_000, { replacesCountId: id }),
  );

  assert.equal(response.body.code, "wrong_role");
});

test("a second recount of one count returns already_counted", async () => {
  const { manager, entrance } = await createVenueWithCard(server);
  const fields = { replacesCountId: (await endShift(entrance, 1000)).id };
  await recordCashCount(manager, entrance, 10_000, fields);

  const response = await manager.post("/cash-counts", buildCashCount(entrance, 9000, fields));

  assert.equal(response.body.code, "already_counted");
});

test("a manager's void counts in its target's ended shift", async () => {
  const { manager, entrance, card } = await createVenueWithCard(server);
  const topup = await entrance.bookTopup(card, 100_000);
  await endShift(entrance, 10_000);

  await manager.bookCompensation("topup_void", topup);

  const drawer = await getStaffDrawer(manager, entrance);
  assertRecords(drawer.shifts, [{ expectedMinor: 10_000 }]);
  assertFields(drawer, { expectedMinor: 0, isShiftOpen: false });
});

test("an entry with countId counts in that ended shift", async () => {
  const { manager, entrance } = await createVenueWithCard(server);
  const count = await endShift(entrance, 60_000);

  await recordCashEntry(manager, entrance, 50_000, { countId: count.id });

  assertRecords((await getStaffDrawer(manager, entrance)).shifts, [{ expectedMinor: 60_000 }]);
});

for (const [description, countedMinor, expectedAmounts] of [
  ["the ended shift whose surplus explains it", 15_000, [15_000, 0]],
  ["the next shift when the count had no surplus", 10_000, [10_000, 5000]],
]) {
  test(`a top-up from another device's queue is expected in ${description}`, async () => {
    const { venue, manager, entrance, card } = await createVenueWithCard(server);
    const otherDevice = await venue.addDevice(entrance);
    const topup = otherDevice.buildTopup(card, 5000);
    server.clock.advanceTime(MINUTE_MS);
    await endShift(entrance, countedMinor);

    await otherDevice.syncOperations([topup]);

    const { shifts, expectedMinor } = await getStaffDrawer(manager, entrance);
    assert.deepEqual([shifts[0].expectedMinor, expectedMinor], expectedAmounts);
  });
}
