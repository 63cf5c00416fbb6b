import { Buffer } from "node:buffer";
import {
  advanceTime,
  createFixedTransport,
  createSlowTransport,
  createTestVenue,
  loseRequest,
  loseResponse,
  showCaptivePortal,
} from "./support/index.js";

/** Creates a venue whose offline stand has queued one charge for each of `amountsMinor`. */
async function createVenueWithQueue(amountsMinor) {
  const venue = await createTestVenue();
  venue.stand.disconnectNetwork();
  for (const amountMinor of amountsMinor) await venue.stand.submitCharge(amountMinor);
  const listBookedAmounts = () =>
    venue.server.listMovements().map(({ amountMinor }) => amountMinor);
  return { ...venue, listBookedAmounts };
}

describe("storage", () => {
  test("writes one numbered file per operation", async () => {
    const { stand } = await createVenueWithQueue([100, 200]);

    expect(stand.listRecordPaths("queue")).toEqual([
      "queue/000000000001.json",
      "queue/000000000002.json",
    ]);
  });

  test("flushes a temporary file, renames it and flushes the directory", async () => {
    const { stand } = await createVenueWithQueue([]);
    stand.beforeStorageStep = jest.fn();

    await stand.submitCharge(100);

    expect(
      stand.beforeStorageStep.mock.calls.filter(([, path]) => path.startsWith("queue")),
    ).toEqual([
      ["writeFile", "queue/record.tmp"],
      ["flushFile", "queue/record.tmp"],
      ["renameFile", "queue/record.tmp"],
      ["flushDirectory", "queue"],
    ]);
  });

  test("ignores the temporary file of an interrupted write", async () => {
    const { stand } = await createVenueWithQueue([100]);
    stand.files.set("queue/record.tmp", '{"operation":');

    await stand.restartApp();

    expect(stand.getQueuedCount()).toBe(1);
  });

  test("keeps the order across a restart and a clock reset", async () => {
    const { stand, listBookedAmounts } = await createVenueWithQueue([100, 200]);
    stand.clockOffsetMs = -Date.now();
    await stand.restartApp();
    await stand.submitCharge(300);

    await stand.reconnectNetwork();

    expect(listBookedAmounts()).toEqual([100, 200, 300]);
  });

  test("reports a damaged file as a sync failure and books the other entries", async () => {
    const { server, stand, listBookedAmounts } = await createVenueWithQueue([100, 200]);
    stand.files.set("queue/000000000001.json", '{"oper');
    await stand.restartApp();

    await stand.reconnectNetwork();

    expect(server.listSyncFailures()).toMatchObject([{ operation: { text: '{"oper' } }]);
    expect(listBookedAmounts()).toEqual([200]);
  });
});

describe("sending", () => {
  test("books each queued charge once, as offline, and deletes its file", async () => {
    const { server, stand } = await createVenueWithQueue([100, 200]);

    await stand.reconnectNetwork();

    expect(server.listMovements()).toMatchObject([
      { amountMinor: 100, offline: true },
      { amountMinor: 200, offline: true },
    ]);
    expect(stand.listRecordPaths("queue")).toEqual([]);
  });

  test.each([
    ["a lost response", loseResponse],
    ["a captive portal's page", showCaptivePortal],
    ["a response that acknowledges no operation", createFixedTransport(200, { results: [] })],
  ])("keeps the file after %s", async (_, transport) => {
    const { stand } = await createVenueWithQueue([100]);
    stand.transport = transport;

    await stand.client.requestSync();

    expect(stand.listRecordPaths("queue")).toHaveLength(1);
  });

  test("sends 500 operations per sync and reports the remainder", async () => {
    const { stand } = await createVenueWithQueue(Array(501).fill(1));

    await stand.reconnectNetwork();

    const bodies = stand.listRequestBodies("/sync");
    expect(bodies.map((body) => body.operations.length)).toEqual([500, 1]);
    expect(bodies.map((body) => body.remainingOperationCount)).toEqual([1, 0]);
  });

  test("keeps each sync body under 1 MiB when operations are large", async () => {
    const { stand, listBookedAmounts } = await createVenueWithQueue([]);
    const items = Array(50).fill({ name: "€".repeat(60), amountMinor: 1, quantity: 1 });
    for (let index = 0; index < 100; index += 1) await stand.submitCharge(50, { items });

    await stand.reconnectNetwork();

    const byteCounts = stand
      .listRequestBodies("/sync")
      .map((body) => Buffer.byteLength(JSON.stringify(body)));
    expect(Math.max(...byteCounts)).toBeLessThan(2 ** 20);
    expect(listBookedAmounts()).toHaveLength(100);
  });

  test("sends a charge that is queued during a sync", async () => {
    const { stand, listBookedAmounts } = await createVenueWithQueue([100]);
    stand.transport = createSlowTransport(1000);
    stand.client.requestSync();

    await stand.submitCharge(200);
    await advanceTime(2000);

    expect(listBookedAmounts()).toEqual([100, 200]);
  });

  test("books once when a delayed sync arrives while its retry is in flight", async () => {
    const { stand, listBookedAmounts } = await createVenueWithQueue([100, 200]);
    stand.transport = jest.fn(loseRequest);
    await stand.client.requestSync();
    const [deliverDelayedSync] = stand.transport.mock.lastCall;
    stand.transport = (callServer) => {
      deliverDelayedSync();
      return callServer();
    };

    await stand.client.requestSync();

    expect(listBookedAmounts()).toEqual([100, 200]);
    expect(stand.getQueuedCount()).toBe(0);
  });

  test("books the operations that follow an invalid one", async () => {
    const { stand, listBookedAmounts } = await createVenueWithQueue([]);
    await stand.submitCharge(100, { staffId: "not-a-uuid" });
    await stand.submitCharge(200);

    await stand.reconnectNetwork();

    expect(listBookedAmounts()).toEqual([200]);
    expect(stand.getQueuedCount()).toBe(0);
  });
});

describe("conflicts", () => {
  test("flags the second sale for review when two offline stands spend one balance", async () => {
    const { server, stand, addDevice, getServerBalance } = await createVenueWithQueue([8000]);
    const otherStand = await addDevice("stand");
    otherStand.disconnectNetwork();
    await otherStand.submitCharge(8000);

    await stand.reconnectNetwork();
    await otherStand.reconnectNetwork();

    expect(server.listMovements().map(({ review }) => review)).toEqual(["none", "pending"]);
    expect(getServerBalance()).toBe(-6000);
  });

  test("credits once when a queued undo follows a reversal", async () => {
    const { server, stand, getServerBalance } = await createTestVenue();
    const charge = await stand.submitCharge(3500);
    stand.disconnectNetwork();
    await stand.submitUndo(charge);
    server.reverseMovement(charge.operation);

    await stand.reconnectNetwork();

    expect(getServerBalance()).toBe(10_000);
    expect(server.listSyncFailures()).toMatchObject([{ status: "ignored" }]);
  });
});
