import { advanceTime, createTestVenue, deliverRequest, hangRequest } from "./support/index.js";

async function createVenueWithCharge() {
  const venue = await createTestVenue();
  return { ...venue, charge: await venue.stand.submitCharge(3500) };
}

test("lists a dismissed charge after a restart", async () => {
  const { stand, charge } = await createVenueWithCharge();
  stand.client.dismissResult(charge.operation.id);

  await stand.restartApp();

  expect(stand.client.listUndoableOperations()).toMatchObject([charge.operation]);
});

test.each([
  [1, 60_000],
  [0, 60_001],
])("lists %i operations %i ms after a charge", async (expectedCount, delayMs) => {
  const { stand } = await createVenueWithCharge();

  await advanceTime(delayMs);

  expect(stand.client.listUndoableOperations()).toHaveLength(expectedCount);
});

test("lists consecutive top-ups, newest first", async () => {
  const { entrance } = await createTestVenue();
  const first = await entrance.submitTopup(5000);

  const second = await entrance.submitTopup(2000);

  expect(entrance.client.listUndoableOperations()).toMatchObject([
    second.operation,
    first.operation,
  ]);
});

test("does not list an earlier charge after an undo and a restart", async () => {
  const { stand } = await createVenueWithCharge();
  await stand.submitUndo(await stand.submitCharge(1000));

  await stand.restartApp();

  expect(stand.client.listUndoableOperations()).toEqual([]);
});

test("omits a refused charge", async () => {
  const { stand, charge } = await createVenueWithCharge();

  await stand.submitCharge(12_000);

  expect(stand.client.listUndoableOperations()).toMatchObject([charge.operation]);
});

test("omits a refund", async () => {
  const { entrance } = await createTestVenue();

  await entrance.submitRefund(1000);

  expect(entrance.client.listUndoableOperations()).toEqual([]);
});

test("removes the target of a successful undo", async () => {
  const { stand, charge } = await createVenueWithCharge();

  await stand.submitUndo(charge);

  expect(stand.client.listUndoableOperations()).toEqual([]);
});

test("removes the target of an undo that a restart interrupted", async () => {
  const { stand, charge } = await createVenueWithCharge();
  stand.transport = hangRequest;
  stand.submitUndo(charge);
  await advanceTime(1000);
  stand.transport = deliverRequest;

  await stand.restartApp();

  expect(stand.client.listUndoableOperations()).toEqual([]);
});

test("removes a target that is already compensated", async () => {
  const { server, stand, charge } = await createVenueWithCharge();
  server.reverseMovement(charge.operation);

  await stand.submitUndo(charge);

  expect(stand.client.listUndoableOperations()).toEqual([]);
});

test("keeps the target of an undo that could not be saved", async () => {
  const { stand, charge } = await createVenueWithCharge();
  stand.fileStorage.setDiskFull(true);

  await stand.submitUndo(charge);

  expect(stand.client.listUndoableOperations()).toMatchObject([charge.operation]);
});
