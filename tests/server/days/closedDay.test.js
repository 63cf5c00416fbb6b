import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { getStaffDrawer } from "../../support/server/cashActions.js";
import {
  assertFields,
  assertRecords,
  createVenueWithCharge,
  getCsvRecords,
  listIds,
  requireSuccess,
  setUpTestServer,
  START_TIME,
} from "../../support/server/index.js";
import { startUpgradedServer } from "../../support/server/upgradedServer.js";

const server = await setUpTestServer();

async function createClosedDay() {
  const fixture = await createVenueWithCharge(server);
  await fixture.venue.closeDay(fixture.dayId);
  return fixture;
}

async function renameRecords({ manager, entrance, stand, card }, suffix) {
  await requireSuccess(manager.patch(`/stands/${stand.standId}`, { name: `Stand ${suffix}` }));
  await requireSuccess(manager.patch(`/cards/${card.id}`, { label: `Card ${suffix}` }));
  for (const { staffId, role } of [manager, entrance, stand]) {
    await requireSuccess(manager.patch(`/staff/${staffId}`, { name: `${role} ${suffix}` }));
  }
}

describe("after two renames, a closed day", () => {
  for (const path of ["/days/:id", "/days/:id/report.csv", "/movements?dayId=:id"]) {
    test(`has the same GET ${path}`, async () => {
      const fixture = await createClosedDay();
      const url = path.replace(":id", fixture.dayId);
      const expectedBody = await requireSuccess(fixture.manager.get(url));

      await renameRecords(fixture, "B");
      await renameRecords(fixture, "C");

      assert.deepEqual(await requireSuccess(fixture.manager.get(url)), expectedBody);
    });
  }
});

test("a closed day's drawer keeps its staff member's name", async () => {
  const fixture = await createClosedDay();
  const { manager, entrance, dayId } = fixture;

  await renameRecords(fixture, "B");

  assert.equal((await getStaffDrawer(manager, entrance, dayId)).name, "Elias");
});

test("a closed day has the names of the moment of its close", async () => {
  const fixture = await createVenueWithCharge(server);
  await renameRecords(fixture, "B");
  await fixture.venue.closeDay(fixture.dayId);
  await renameRecords(fixture, "C");

  const [, charge] = await getCsvRecords(fixture.manager, `/days/${fixture.dayId}/report.csv`);

  assertFields(charge, { stand: "Stand B", staff: "stand B", card: "Card B" });
});

test("a closed day omits a stand that was created later", async () => {
  const { venue, stand, dayId } = await createClosedDay();

  await venue.addStand({ name: "Zaatar" });

  assert.deepEqual(listIds((await venue.getDay(dayId)).stands), [stand.standId]);
});

test("a day that release 1.0 closed keeps its CSV after a rename", async (context) => {
  const { devices, pool, close } = await startUpgradedServer();
  context.after(close);
  const { days } = await requireSuccess(devices.manager.get("/days"));
  const url = `/days/${days.at(-1).id}/report.csv`;
  const expectedCsv = await requireSuccess(devices.manager.get(url));

  await pool.query(
    "UPDATE stands SET name = id; UPDATE staff SET name = id; UPDATE cards SET label = id",
  );

  assert.equal(await requireSuccess(devices.manager.get(url)), expectedCsv);
});

test("the dashboard lists the closed days of the current date", async () => {
  const { venue, dayId } = await createClosedDay();

  assert.deepEqual((await venue.getDashboard()).closedDays, [{ id: dayId, closedAt: START_TIME }]);
});

describe("the day list", () => {
  test("has each day's sales and its number within the date", async () => {
    const { manager, stand, card } = await createClosedDay();
    await stand.bookCharge(card, 1000);

    assertRecords((await requireSuccess(manager.get("/days"))).days, [
      { status: "open", chargedMinor: 1000, dayNumber: 2, dateDayCount: 2 },
      { status: "closed", chargedMinor: 3500, dayNumber: 1, dateDayCount: 2 },
    ]);
  });

  test("has the count of the skipped devices instead of their list", async () => {
    const { manager } = await createClosedDay();

    const [day] = (await requireSuccess(manager.get("/days"))).days;

    assert.equal(day.skippedDeviceCount, 2);
    assert.equal("skippedDevices" in day, false);
  });
});
