import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  assertRecords,
  createVenueWithCard,
  DAY_MS,
  listIds,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();
const { clock } = server;

/** Leaves 7 and 8 January open, each with one top-up. The current date, 9 January, is open too. */
async function createEarlierDays() {
  const fixture = await createVenueWithCard(server);
  const { manager, entrance, stand, card } = fixture;
  for (const amountMinor of [2000, 3000]) {
    clock.advanceTime(DAY_MS);
    await entrance.bookTopup(card, amountMinor);
  }
  await entrance.syncOperations();
  await stand.syncOperations();
  return {
    ...fixture,
    listDays: async () => (await requireSuccess(manager.get("/days"))).days,
    sendClose: (fields) =>
      manager.post("/earlier-days/close", { lastDate: "2027-01-08", ...fields }),
  };
}

test("GET /earlier-days describes the open days before the current date", async () => {
  const { manager } = await createEarlierDays();

  assertFields(await requireSuccess(manager.get("/earlier-days")), {
    dayCount: 2,
    firstDate: "2027-01-07",
    lastDate: "2027-01-08",
    cashExpectedMinor: 12_000,
    unsyncedDevices: [],
  });
});

test("GET /earlier-days has no dates when only the current day is open", async () => {
  const { manager } = await createVenueWithCard(server);

  assertFields(await requireSuccess(manager.get("/earlier-days")), { dayCount: 0, lastDate: null });
});

describe("closing the earlier days", () => {
  test("stores each day's expected cash without a count", async () => {
    const { sendClose, listDays } = await createEarlierDays();

    await sendClose();

    assertRecords(await listDays(), [
      { status: "open" },
      { status: "closed", cashExpectedMinor: 2000, cashCountedMinor: null },
      { status: "closed", cashExpectedMinor: 10_000, cashCountedMinor: null },
    ]);
  });

  test("never closes the current date", async () => {
    const { sendClose } = await createEarlierDays();

    assert.deepEqual((await sendClose({ lastDate: "2027-01-09" })).body, { closedDayCount: 2 });
  });

  test("leaves open a day that ended after the manager saw the list", async () => {
    const { sendClose } = await createEarlierDays();
    clock.advanceTime(DAY_MS);

    assert.deepEqual((await sendClose()).body, { closedDayCount: 2 });
  });

  test("writes one activity entry, also when it is repeated", async () => {
    const { venue, sendClose } = await createEarlierDays();
    await sendClose();

    await requireSuccess(sendClose());

    const { rows } = await server.pool.query(
      "SELECT action FROM activity_entries WHERE venue_id = $1 AND action LIKE '%close%'",
      [venue.id],
    );
    assert.deepEqual(rows, [{ action: "day_batch_closed" }]);
  });

  test("closes no day when the last one has a pending review", async () => {
    const { venue, stand, card, sendClose } = await createEarlierDays();
    const createdAtDevice = "2027-01-08T12:00:00.000Z";
    await stand.syncOperations([stand.buildCharge(card, 99_000, { createdAtDevice })]);

    const response = await sendClose();

    assertError(response, 409, "pending_reviews");
    assert.equal((await venue.getDashboard()).openDays.length, 3);
  });

  test("is refused while a device has queued operations", async () => {
    const { stand, sendClose } = await createEarlierDays();
    await stand.syncOperations([], { remainingOperationCount: 1 });

    assertError(await sendClose(), 409, "devices_unsynced");
  });

  test("with the override records the skipped device", async () => {
    const { venue, stand, dayId, sendClose } = await createEarlierDays();
    await stand.syncOperations([], { remainingOperationCount: 1 });

    await sendClose({ overrideUnsynced: true, overriddenDeviceIds: [stand.id] });

    assert.deepEqual(listIds((await venue.getDay(dayId)).day.skippedDevices), [stand.id]);
  });

  test("makes their late cash expected in the current day", async () => {
    const { entrance, card, sendClose, listDays } = await createEarlierDays();
    await sendClose();
    const createdAtDevice = "2027-01-08T12:00:00.000Z";

    await entrance.syncOperations([entrance.buildTopup(card, 600, { createdAtDevice })]);

    assert.equal((await listDays())[0].cashExpectedMinor, 3600);
  });
});
