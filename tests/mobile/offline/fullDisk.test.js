import { createTestVenue, loseResponse } from "./support/index.js";

// The first write saves the submission. Offline it includes the result, and the queue file follows.
const SUBMISSION_WRITE_COUNT = 1;

test("sends nothing and returns storage_failed when the submission cannot be saved", async () => {
  const { stand } = await createTestVenue();
  stand.fileStorage.setDiskFull(true);

  const result = await stand.submitCharge(3500);

  expect(result.errorCode).toBe("storage_failed");
  expect(stand.requests).toEqual([]);
});

test("books nothing when an offline result cannot be saved", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  stand.disconnectNetwork();
  stand.fileStorage.setDiskFull(true);

  const result = await stand.submitCharge(3500);
  await stand.reconnectNetwork();

  expect(result.errorCode).toBe("storage_failed");
  expect(listBookedTypes()).toEqual([]);
});

test("cancels an online success that cannot be saved", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  stand.fillDiskAfterWrites(SUBMISSION_WRITE_COUNT);

  const result = await stand.submitCharge(3500);
  await stand.client.requestSync();

  expect(result.errorCode).toBe("storage_failed");
  expect(listBookedTypes()).toEqual(["charge", "undo"]);
});

test("returns the server's refusal when it cannot be saved", async () => {
  const { stand } = await createTestVenue();
  stand.fillDiskAfterWrites(SUBMISSION_WRITE_COUNT);

  const result = await stand.submitCharge(12_000);

  expect(result.errorCode).toBe("short_balance");
});

test("sends the cancel of a lost response while the disk is still full", async () => {
  const { stand, getServerBalance } = await createTestVenue();
  stand.transport = loseResponse;
  stand.fillDiskAfterWrites(SUBMISSION_WRITE_COUNT);
  await stand.submitCharge(3500);

  await stand.reconnectNetwork();

  expect(getServerBalance()).toBe(10_000);
});

test("treats a saved success as queued when its queue file cannot be written", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  stand.fillDiskAfterWrites(SUBMISSION_WRITE_COUNT);

  const result = await stand.submitCharge(3500);
  stand.client.dismissResult(result.operation.id);
  await stand.restartApp();

  expect(stand.getQueuedCount()).toBe(1);
  expect(await stand.getBalance()).toBe(6500);
});

test("keeps the queue when the cards of a sync cannot be saved", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  await stand.submitCharge(3500);
  stand.fileStorage.setDiskFull(true);

  await stand.reconnectNetwork();

  expect(stand.listRecordPaths("queue")).toHaveLength(1);
});

test("stays online after a sync without operations or changed cards", async () => {
  const { stand } = await createTestVenue();
  stand.fileStorage.setDiskFull(true);

  await stand.client.requestSync();

  expect(stand.client.getStatus().isOffline).toBe(false);
});

test("books the next charge after disk space is freed", async () => {
  const { stand, getServerBalance } = await createTestVenue();
  stand.fillDiskAfterWrites(SUBMISSION_WRITE_COUNT);
  await stand.submitCharge(3500);
  stand.fileStorage.setDiskFull(false);

  await stand.submitCharge(3500);
  await stand.client.requestSync();

  expect(getServerBalance()).toBe(6500);
});
