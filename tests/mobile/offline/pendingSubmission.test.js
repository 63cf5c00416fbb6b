import {
  advanceTime,
  createSlowTransport,
  createTestVenue,
  deliverRequest,
  hangRequest,
  hangResponse,
} from "./support/index.js";

/** Restarts the app, with a working network, while its request is in flight. */
async function restartDuringRequest(device) {
  await advanceTime(1000);
  device.transport = deliverRequest;
  await device.restartApp();
}

test("saves the submission before sending it", async () => {
  const { stand } = await createTestVenue();
  let pathsAtSending = [];
  stand.transport = (callServer) => {
    pathsAtSending = stand.listRecordPaths("pending");
    return callServer();
  };

  await stand.submitCharge(3500);

  expect(pathsAtSending).toHaveLength(1);
});

test("restores an undismissed result after a restart, and cancels nothing", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  const result = await stand.submitCharge(3500);

  await stand.restartApp();

  expect(stand.client.getPendingResult()).toEqual(result);
  expect(listBookedTypes()).toEqual(["charge"]);
});

test("does not restore a dismissed result after a restart", async () => {
  const { stand } = await createTestVenue();
  const { operation } = await stand.submitCharge(3500);
  stand.client.dismissResult(operation.id);

  await stand.restartApp();

  expect(stand.client.getPendingResult()).toBeNull();
});

test("deletes the record when a result is dismissed and nothing is undoable", async () => {
  const { stand } = await createTestVenue();
  const { operation } = await stand.submitCharge(12_000);

  stand.client.dismissResult(operation.id);

  expect(stand.listRecordPaths("pending")).toEqual([]);
});

test("keeps the current result when an earlier one is dismissed", async () => {
  const { stand } = await createTestVenue();
  const charge = await stand.submitCharge(3500);
  const undo = await stand.submitUndo(charge);

  stand.client.dismissResult(charge.operation.id);

  expect(stand.client.getPendingResult()).toEqual(undo);
});

test("keeps a submission in flight when dismissResult receives no id", async () => {
  const { stand } = await createTestVenue();
  stand.transport = hangResponse;
  stand.submitCharge(3500);
  await advanceTime(1000);

  stand.client.dismissResult(undefined);

  expect(stand.listRecordPaths("pending")).toHaveLength(1);
});

test("enqueues at startup the operation of a saved result", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  stand.client.markOffline();
  stand.beforeStorageStep = (methodName, path) =>
    stand.fileStorage.setDiskFull(path.startsWith("queue"));
  await stand.submitCharge(3500);
  stand.beforeStorageStep = () => stand.fileStorage.setDiskFull(false);

  await stand.restartApp();

  expect(listBookedTypes()).toEqual(["charge"]);
});

test("cancels at startup a charge that has no result", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  stand.transport = hangResponse;
  stand.submitCharge(3500);

  await restartDuringRequest(stand);

  expect(listBookedTypes()).toEqual(["charge", "undo"]);
});

test("reports the amount of a submission that a restart cancelled", async () => {
  const { entrance } = await createTestVenue();
  entrance.transport = hangResponse;
  entrance.submitTopup(5000);

  await restartDuringRequest(entrance);

  expect(entrance.client.getPendingResult()).toMatchObject({
    errorCode: "interrupted",
    operation: { type: "topup", amountMinor: 5000 },
  });
});

test("enqueues at startup an undo that has no result, and reports its success", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  const charge = await stand.submitCharge(3500);
  stand.transport = hangRequest;
  stand.submitUndo(charge);

  await restartDuringRequest(stand);

  expect(listBookedTypes()).toEqual(["charge", "undo"]);
  expect(stand.client.getPendingResult()).toMatchObject({
    errorCode: null,
    target: { amountMinor: 3500 },
  });
});

test("rejects a submission while another is in flight", async () => {
  const { stand } = await createTestVenue();
  stand.transport = createSlowTransport(1000);
  stand.submitCharge(3500);

  await expect(stand.submitCharge(3500)).rejects.toThrow("during another submission");
});

test("counts a submission in flight in remainingOperationCount", async () => {
  const { stand } = await createTestVenue();
  stand.transport = hangRequest;
  stand.submitCharge(3500);
  await advanceTime(1000);

  await stand.reconnectNetwork();

  expect(stand.listRequestBodies("/sync")).toMatchObject([{ remainingOperationCount: 1 }]);
});
