import { advanceTime, createSlowTransport, createTestVenue } from "./support/index.js";

async function createVenueWithQueuedCharge() {
  const venue = await createTestVenue();
  venue.stand.disconnectNetwork();
  await venue.stand.submitCharge(3500);
  return venue;
}

describe("a revoked device", () => {
  test("reports invalid_token and keeps its queue", async () => {
    const { server, stand } = await createVenueWithQueuedCharge();
    server.revokeDevice(stand.binding);

    await stand.reconnectNetwork();

    expect(stand.onInvalidToken).toHaveBeenCalledTimes(1);
    expect(stand.getQueuedCount()).toBe(1);
  });

  test("sends its queue after it is bound again", async () => {
    const { server, stand, listBookedTypes } = await createVenueWithQueuedCharge();
    server.revokeDevice(stand.binding);
    await stand.reconnectNetwork();

    stand.binding.token = server.rebindDevice(stand.binding);
    await stand.client.startSync();

    expect(listBookedTypes()).toEqual(["charge"]);
  });
});

describe("a disabled seller", () => {
  test("still has queued charges booked", async () => {
    const { server, stand, listBookedTypes } = await createVenueWithQueuedCharge();
    server.setStaffActive(stand.binding.staffId, false);

    await stand.reconnectNetwork();

    expect(listBookedTypes()).toEqual(["charge"]);
  });

  test("is not an active staff member of the profile after the next sync", async () => {
    const { server, stand } = await createVenueWithQueuedCharge();
    server.setStaffActive(stand.binding.staffId, false);

    await stand.reconnectNetwork();

    expect(stand.client.getStatus().profile.staff.filter(({ active }) => active)).toEqual([]);
  });
});

describe("clearVenueData", () => {
  test("throws while the queue is not empty", async () => {
    const { stand } = await createVenueWithQueuedCharge();

    expect(() => stand.client.clearVenueData()).toThrow("queue_not_empty");
  });

  test("throws from the moment that a submission starts", async () => {
    const { stand } = await createTestVenue();

    const submission = stand.submitCharge(3500);

    expect(() => stand.client.clearVenueData()).toThrow("queue_not_empty");
    await submission;
  });

  test("deletes the cards, the profile and the last result, even on a full disk", async () => {
    const { stand } = await createTestVenue();
    await stand.submitCharge(3500);
    stand.fileStorage.setDiskFull(true);

    stand.client.clearVenueData();

    expect(["cards", "profile", "pending"].flatMap(stand.listRecordPaths)).toEqual([]);
  });

  test("leaves no cursor in use when a kill follows the deletion of the profile", async () => {
    const { stand } = await createTestVenue();
    for (const path of stand.listRecordPaths("profile")) stand.files.delete(path);

    await stand.restartApp();

    expect(stand.listRequestBodies("/sync")).toMatchObject([
      { cardCursor: null },
      { cardCursor: null },
    ]);
  });

  test("is not undone by the sync response of the previous binding", async () => {
    const { stand, entrance } = await createTestVenue();
    await entrance.submitTopup(5000);
    stand.transport = createSlowTransport(1000);
    stand.client.requestSync();

    stand.client.clearVenueData();
    stand.binding.id = null;
    await advanceTime(1000);

    expect(stand.listRecordPaths("cards")).toEqual([]);
  });
});
