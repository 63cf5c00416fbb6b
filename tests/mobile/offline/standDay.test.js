import { MAX_OPERATIONS_PER_SYNC } from "@naqra/domain/limits";
import { millisecondsInDay } from "date-fns/constants";
import { START_TIME } from "../../support/server/clock.js";
import {
  advanceTime,
  createSlowTransport,
  createTestVenue,
  deliverRequest,
  loseRequest,
  loseResponse,
} from "./support/index.js";

let stand;

beforeEach(async () => {
  ({ stand } = await createTestVenue({ venue: { type: "night" } }));
});

function expectTotals(chargedMinor, chargeCount) {
  expect(stand.client.getStandDay()).toMatchObject({ chargedMinor, chargeCount });
}

function restartOffline() {
  stand.beforeStorageStep = () => {};
  stand.transport = loseRequest;
  return stand.restartApp();
}

function failStorageStep(failingMethodName, directory) {
  stand.beforeStorageStep = (methodName, path) => {
    if (methodName === failingMethodName && path.startsWith(directory)) throw new Error("EIO");
  };
}

test("an offline restart keeps synced, booked and queued sales, and the time of the sync", async () => {
  await stand.submitCharge(1000);
  await stand.client.requestSync();
  await advanceTime(1000);
  await stand.submitCharge(200);
  stand.disconnectNetwork();
  await stand.submitCharge(30);

  await restartOffline();

  expect(stand.client.getStandDay()).toMatchObject({
    chargedMinor: 1230,
    chargeCount: 3,
    queuedMinor: 30,
    syncedAt: new Date(START_TIME).toISOString(),
  });
});

test("a queued undo of a split subtracts both parts", async () => {
  const cashPart = { id: "7b0f6c1e-52d1-4c3a-9a57-0d6e4f8a2b19", amountMinor: 2000 };
  const result = await stand.submitCharge(10_000, { cashPart });
  stand.disconnectNetwork();

  await stand.submitUndo(result);

  expect(stand.client.getStandDay()).toMatchObject({
    chargedMinor: 0,
    cashPartMinor: 0,
    movements: [{ cashPartMinor: -2000, isQueued: true }, { cashPartMinor: 2000 }],
  });
});

test("a sync response that predates a booked sale does not remove it", async () => {
  await stand.submitCharge(200);
  stand.transport = createSlowTransport(1000);
  stand.client.requestSync();
  await advanceTime(0);
  stand.transport = deliverRequest;

  await stand.submitCharge(1000);
  await advanceTime(1000);

  expectTotals(1200, 2);
});

test("a sale whose response was lost counts once after the sync", async () => {
  stand.transport = loseResponse;
  await stand.submitCharge(1000);

  await stand.reconnectNetwork();

  expectTotals(1000, 1);
});

test("an acknowledged sale that could not be dequeued counts once after a restart", async () => {
  stand.disconnectNetwork();
  await stand.submitCharge(1000);
  failStorageStep("writeFile", "cards");
  await stand.reconnectNetwork();

  await restartOffline();

  expect(stand.getQueuedCount()).toBe(1);
  expectTotals(1000, 1);
});

test("a booked sale whose result could not be saved is subtracted by its cancel", async () => {
  stand.transport = (callServer) => {
    failStorageStep("writeFile", "pending");
    return callServer();
  };

  await stand.submitCharge(1000);

  expectTotals(0, 0);
});

test("the total is unchanged when the network fails between two batches", async () => {
  const saleCount = MAX_OPERATIONS_PER_SYNC + 1;
  stand.disconnectNetwork();
  for (let index = 0; index < saleCount; index += 1) await stand.submitCharge(1);
  stand.transport = (callServer) => {
    stand.transport = loseRequest;
    return callServer();
  };

  await stand.client.requestSync();

  expect(stand.getQueuedCount()).toBeLessThan(saleCount);
  expectTotals(saleCount, saleCount);
});

test("the next business date starts at zero while offline", async () => {
  await stand.submitCharge(1000);
  stand.disconnectNetwork();
  await stand.submitCharge(200);
  jest.setSystemTime(Date.now() + millisecondsInDay);

  await stand.submitCharge(30);

  expectTotals(30, 1);
});

test("clearVenueData deletes the stored day", async () => {
  await stand.submitCharge(1000);

  stand.client.clearVenueData();

  expect(stand.listRecordPaths("stand-day")).toEqual([]);
});
