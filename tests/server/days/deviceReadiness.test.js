import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  assertRecords,
  createVenueWithCard,
  DAY_MS,
  HOUR_MS,
  listIds,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();
const { clock } = server;

/** Both devices sync, closing starts 10 s later, and then only the entrance syncs again. */
async function startClosing() {
  const fixture = await createVenueWithCard(server);
  const { manager, entrance, stand, dayId } = fixture;
  await stand.syncOperations();
  clock.advanceTime(10_000);
  const syncedSince = new Date(clock.now()).toISOString();
  await entrance.syncOperations();
  const request = { cashExpectedMinor: 10_000, cashCountedMinor: 10_000, syncedSince };
  return {
    ...fixture,
    getDetails: () => requireSuccess(manager.get(`/days/${dayId}?syncedSince=${syncedSince}`)),
    sendClose: (fields) => manager.post(`/days/${dayId}/close`, { ...request, ...fields }),
    revokeStand: () => requireSuccess(manager.delete(`/devices/${stand.id}`)),
  };
}

describe("with syncedSince", () => {
  test("a sync 10 s earlier refuses the close", async () => {
    const { sendClose } = await startClosing();

    assertError(await sendClose(), 409, "devices_unsynced");
  });

  test("a later sync stays valid during a long count", async () => {
    const { stand, sendClose } = await startClosing();
    await stand.syncOperations();
    clock.advanceTime(HOUR_MS);

    assert.equal((await sendClose()).status, 200);
  });

  test("the day lists the unsynced devices and counts the synced ones", async () => {
    const { stand, getDetails } = await startClosing();

    const { unsyncedDevices, syncedDeviceCount } = await getDetails();

    assert.deepEqual(listIds(unsyncedDevices), [stand.id]);
    assert.equal(syncedDeviceCount, 1);
  });

  test("a device with queued operations is listed first", async () => {
    const { venue, stand, getDetails } = await startClosing();
    const queuedDevice = await venue.addStand({ name: "Zaatar" });
    await queuedDevice.syncOperations([], { remainingOperationCount: 3 });

    assert.deepEqual(listIds((await getDetails()).unsyncedDevices), [queuedDevice.id, stand.id]);
  });
});

describe("an override with overriddenDeviceIds", () => {
  test("covers the listed devices", async () => {
    const { stand, sendClose } = await startClosing();

    const { body } = await sendClose({ overrideUnsynced: true, overriddenDeviceIds: [stand.id] });

    assert.deepEqual(listIds(body.day.skippedDevices), [stand.id]);
  });

  test("does not cover a device that became unsynced afterwards", async () => {
    const { entrance, stand, sendClose } = await startClosing();
    await entrance.syncOperations([], { remainingOperationCount: 1 });

    const response = await sendClose({ overrideUnsynced: true, overriddenDeviceIds: [stand.id] });

    assertError(response, 409, "devices_unsynced");
  });
});

describe("a revoked device", () => {
  test("refuses the close", async () => {
    const { revokeStand, sendClose } = await startClosing();
    await revokeStand();

    assertError(await sendClose(), 409, "devices_unsynced");
  });

  test("is recorded as revoked by the override", async () => {
    const { stand, revokeStand, sendClose } = await startClosing();
    await revokeStand();

    const { body } = await sendClose({ overrideUnsynced: true });

    assertRecords(body.day.skippedDevices, [{ id: stand.id, revokedAt: body.day.closedAt }]);
  });

  for (const [description, elapsedMs] of [
    ["a second day of the same date", 1000],
    ["the next date", DAY_MS],
  ]) {
    test(`needs no override for ${description}`, async () => {
      const { venue, entrance, card, dayId, revokeStand } = await startClosing();
      clock.advanceTime(HOUR_MS);
      await revokeStand();
      await venue.closeDay(dayId);
      clock.advanceTime(elapsedMs);
      await entrance.syncOperations();

      const topup = await entrance.bookTopup(card, 1000);

      assertFields(await venue.getDay(topup.dayId), { unsyncedDevices: [], revokedDevices: [] });
    });
  }

  test("stays in the closed day's revokedDevices with its last staff member", async () => {
    const { venue, stand, card, dayId, revokeStand } = await startClosing();
    await stand.bookCharge(card, 1000);
    clock.advanceTime(HOUR_MS);
    await revokeStand();

    await venue.closeDay(dayId);

    assertRecords((await venue.getDay(dayId)).revokedDevices, [
      { id: stand.id, lastStaffId: stand.staffId },
    ]);
  });

  test("stays in the closed day's revokedDevices after it is bound again", async () => {
    const { venue, stand, card, dayId, revokeStand } = await startClosing();
    await stand.bookCharge(card, 1000);
    clock.advanceTime(HOUR_MS);
    await revokeStand();

    await venue.closeDay(dayId);
    await venue.bindDevice(venue.stand);

    assertRecords((await venue.getDay(dayId)).revokedDevices, [
      { id: stand.id, lastStaffId: stand.staffId },
    ]);
  });

  test("is not in revokedDevices when it synced 10 s before its revocation", async () => {
    const { revokeStand, getDetails } = await startClosing();

    await revokeStand();

    assert.deepEqual((await getDetails()).revokedDevices, []);
  });
});

describe("a device that signed out", () => {
  test("with an empty queue needs no override", async () => {
    const { stand, sendClose } = await startClosing();
    await stand.post("/auth/logout");

    assert.equal((await sendClose()).status, 200);
  });

  test("with queued operations refuses the close", async () => {
    const { stand, sendClose } = await startClosing();
    await stand.syncOperations([], { remainingOperationCount: 1 });
    await stand.post("/auth/logout");

    assertError(await sendClose(), 409, "devices_unsynced");
  });
});
