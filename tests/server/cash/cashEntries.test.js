import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildCashEntry,
  getDrawers,
  getStaffDrawer,
  recordCashEntry,
} from "../../support/server/cashActions.js";
import {
  assertFields,
  buildCashPart,
  createTestVenue,
  createVenueWithCard,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

test("a drawer expects its float and cash top-ups, less the cash taken away", async () => {
  const { venue, manager, entrance, dayId } = await createVenueWithCard(server, {
    balanceMinor: 100_000,
  });

  await recordCashEntry(manager, entrance, 50_000);
  await recordCashEntry(manager, entrance, 80_000, { type: "cash_out" });

  const { day, cashByStaff } = await venue.getDay(dayId);
  assert.deepEqual([day.cashExpectedMinor, cashByStaff[0].cashExpectedMinor], [70_000, 70_000]);
});

test("a day with a float of 200 and a refund of 70 closes with 130 expected", async () => {
  const { venue, manager, entrance, card } = await createVenueWithCard(server, { balanceMinor: 0 });
  await entrance.bookTopup(card, 70_000, { method: "terminal", slipRef: "A1" });
  const { dayId } = await recordCashEntry(manager, entrance, 200_000);
  await entrance.bookRefund(card, 70_000);

  const day = await venue.closeDay(dayId);

  assert.equal(day.cashExpectedMinor, 130_000);
});

test("an office entry opens a day and counts in its expected cash", async () => {
  const { manager } = await createTestVenue(server);

  const { dayId } = await recordCashEntry(manager, null, 30_000);

  const [day] = (await manager.get("/days")).body.days;
  assertFields(day, { id: dayId, status: "open", cashExpectedMinor: 30_000 });
});

test("a stand's float and split cash are in its drawer and outside the day's", async () => {
  const { manager, stand, card } = await createVenueWithCard(server, { type: "night" });

  await recordCashEntry(manager, stand, 20_000);
  await stand.bookCharge(card, 10_000, buildCashPart(1500));

  assert.equal((await getStaffDrawer(manager, stand)).expectedMinor, 21_500);
  assert.equal((await getDrawers(manager)).cashExpectedMinor, 10_000);
});

test("a drawer lists its net terminal total outside its cash", async () => {
  const { manager, entrance, card } = await createVenueWithCard(server);

  await entrance.bookTopup(card, 9000, { method: "terminal", slipRef: "A1" });
  await entrance.bookRefund(card, 2000, { method: "terminal", slipRef: "A2" });

  const { totals } = await getStaffDrawer(manager, entrance);
  assertFields(totals, { terminalMinor: 7000, cashExpectedMinor: 10_000 });
});

test("a seller without cash has no drawer", async () => {
  const { manager, stand, card } = await createVenueWithCard(server);

  await stand.bookCharge(card, 3500);

  assert.equal(await getStaffDrawer(manager, stand), undefined);
});

test("concurrent requests with one id record one entry", async () => {
  const { manager, entrance } = await createTestVenue(server);
  const entry = buildCashEntry(entrance, 50_000);

  const responses = await Promise.all([1, 2].map(() => manager.post("/cash-entries", entry)));

  assert.deepEqual(responses[0].body, responses[1].body);
  assert.equal((await getDrawers(manager)).cashExpectedMinor, 50_000);
});

test("an id with another amount returns id_conflict", async () => {
  const { manager, entrance } = await createTestVenue(server);
  const { id } = await recordCashEntry(manager, entrance, 50_000);

  const response = await manager.post("/cash-entries", buildCashEntry(entrance, 5000, { id }));

  assert.equal(response.body.code, "id_conflict");
});

test("an entry for a closed day returns day_closed", async () => {
  const { venue, manager, dayId } = await createVenueWithCard(server);
  await venue.closeDay(dayId);

  const response = await manager.post("/cash-entries", buildCashEntry(null, 5000, { dayId }));

  assert.equal(response.body.code, "day_closed");
});

test("an entry for another venue's staff member returns not_found", async () => {
  const { manager } = await createTestVenue(server);
  const { entrance } = await createTestVenue(server);

  const response = await manager.post("/cash-entries", buildCashEntry(entrance, 5000));

  assert.equal(response.body.code, "not_found");
});

for (const table of ["cash_entries", "cash_counts"]) {
  test(`the database refuses a deletion from ${table}`, async () => {
    await assert.rejects(server.pool.query(`DELETE FROM ${table}`), /append-only/);
  });
}
