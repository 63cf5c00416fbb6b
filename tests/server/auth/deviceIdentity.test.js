import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  createTestDevice,
  createTestVenue,
  createVenueWithCard,
  createVenueWithCharge,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

async function listDevices({ manager }) {
  return (await requireSuccess(manager.get("/devices"))).devices;
}

async function getDevice(venue, device = venue.stand) {
  return (await listDevices(venue)).find(({ id }) => id === device.id);
}

function renameStandDevice({ manager, stand }, label) {
  return manager.patch(`/devices/${stand.id}`, { label });
}

describe("a device's number", () => {
  test("is consecutive within its venue for concurrent bindings", async () => {
    const venue = await createTestVenue(server);

    await Promise.all([venue.addDevice(venue.stand), venue.addDevice(venue.stand)]);

    const numbers = (await listDevices(venue)).map(({ number }) => number);
    assert.deepEqual(numbers.sort(), [1, 2, 3, 4, 5]);
  });

  test("is not reused after a revocation", async () => {
    const venue = await createTestVenue(server);
    await venue.manager.delete(`/devices/${venue.stand.id}`);

    const device = await venue.addDevice(venue.stand);

    assert.equal((await getDevice(venue, device)).number, 4);
  });

  test("is kept when the device is bound again", async () => {
    const venue = await createTestVenue(server);

    await venue.bindDevice(venue.stand);

    assert.equal((await getDevice(venue)).number, 3);
  });

  test("reaches the device in its profile", async () => {
    const { stand } = await createTestVenue(server);

    assert.equal((await stand.syncOperations()).device.number, 3);
  });

  test("is in a movement's details", async () => {
    const { venue, operation } = await createVenueWithCharge(server);

    assert.equal((await venue.getMovement(operation)).deviceNumber, 3);
  });

  test("is in a sync failure", async () => {
    const venue = await createTestVenue(server);

    await venue.stand.syncOperations([{ type: "charge" }]);

    assert.equal((await venue.listSyncFailures())[0].deviceNumber, 3);
  });

  test("is stored with a close that skips the device", async () => {
    const { venue, dayId } = await createVenueWithCard(server);

    const { skippedDevices } = await venue.closeDay(dayId);

    assert.deepEqual(skippedDevices.map(({ number }) => number).sort(), [2, 3]);
  });

  test("is in the alert of its movements", async () => {
    const { venue, entrance, card, dayId } = await createVenueWithCard(server);
    const payment = { method: "terminal", slipRef: "1234" };

    await entrance.bookTopup(card, 1000, payment);
    await entrance.bookTopup(card, 2000, payment);

    assert.deepEqual((await venue.getDay(dayId)).alerts[0].deviceNumbers, [2]);
  });

  test("is in the activity entry of its revocation", async () => {
    const { manager, stand } = await createTestVenue(server);

    await manager.delete(`/devices/${stand.id}`);

    const { entries } = await requireSuccess(manager.get("/activity"));
    assert.equal(entries[0].details.deviceNumber, 3);
  });
});

describe("a device's label", () => {
  test("is set by a manager", async () => {
    const venue = await createTestVenue(server);

    await renameStandDevice(venue, "Red case");

    assert.equal((await getDevice(venue)).label, "Red case");
  });

  test("that a manager set is kept when the device is bound again", async () => {
    const venue = await createTestVenue(server);
    await renameStandDevice(venue, "Red case");

    await venue.bindDevice(venue.stand);

    assert.equal((await getDevice(venue)).label, "Red case");
  });

  test("cannot be blank", async () => {
    assertError(await renameStandDevice(await createTestVenue(server), " "), 400, "invalid_input");
  });
});

describe("a device's lastStaffName", () => {
  function syncAs({ stand }, staffId) {
    return createTestDevice(server, { token: stand.token, staffId }).syncOperations();
  }

  test("is set by an online charge", async () => {
    const { venue } = await createVenueWithCharge(server);

    assert.equal((await getDevice(venue)).lastStaffName, "Samir");
  });

  test("follows a change of staff member", async () => {
    const { venue, stand } = await createVenueWithCharge(server);
    const { id } = await venue.addStaffMember({ role: "seller", standId: stand.standId });

    await syncAs(venue, id);

    assert.equal((await getDevice(venue)).lastStaffName, "Nour");
  });

  test("is kept while the device is locked", async () => {
    const { venue } = await createVenueWithCharge(server);

    await syncAs(venue, null);

    assert.equal((await getDevice(venue)).lastStaffName, "Samir");
  });

  test("ignores a staff member of another venue", async () => {
    const [venue, otherVenue] = await Promise.all([
      createTestVenue(server),
      createTestVenue(server),
    ]);

    await syncAs(venue, otherVenue.stand.staffId);

    assert.equal((await getDevice(venue)).lastStaffName, null);
  });
});
