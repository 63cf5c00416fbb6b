import {
  advanceTime,
  createSlowTransport,
  createTestVenue,
  deliverRequest,
  hangRequest,
  loseRequest,
} from "./support/index.js";

/** Returns the delay before each of the next five syncs, which all fail. */
async function measureRetryDelays(device) {
  const timesMs = [];
  device.transport = () => {
    timesMs.push(Date.now());
    return null;
  };
  await device.client.requestSync();
  await advanceTime(300_000);
  return timesMs.slice(1, 6).map((timeMs, index) => timeMs - timesMs[index]);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [2, 44_999],
  [3, 45_000],
])("sends %i scheduled syncs in %i ms", async (expectedSyncCount, durationMs) => {
  const { stand } = await createTestVenue();

  await advanceTime(durationMs);

  expect(stand.requests).toHaveLength(expectedSyncCount);
});

test("starts no sync while another is in flight", async () => {
  const { stand } = await createTestVenue();
  stand.transport = createSlowTransport(1000);
  stand.client.requestSync();

  stand.client.requestSync();
  await advanceTime(999);

  expect(stand.requests).toHaveLength(1);
});

test("coalesces the requestSync calls made during a sync into one more sync", async () => {
  const { stand } = await createTestVenue();
  stand.transport = createSlowTransport(1000);

  stand.client.requestSync();
  stand.client.requestSync();
  stand.client.requestSync();
  await advanceTime(5000);

  expect(stand.requests).toHaveLength(2);
});

test.each([
  [0, [7500, 15_000, 30_000, 30_000, 30_000]],
  [0.999_999, [14_999, 29_999, 59_999, 59_999, 59_999]],
])(
  "backs off to 60 s at most when Math.random returns %d",
  async (randomValue, expectedDelaysMs) => {
    const { stand } = await createTestVenue();
    jest.spyOn(Math, "random").mockReturnValue(randomValue);

    expect(await measureRetryDelays(stand)).toEqual(expectedDelaysMs);
  },
);

test("returns to the 15 s interval after a successful sync", async () => {
  const { stand } = await createTestVenue();
  stand.transport = loseRequest;
  await advanceTime(300_000);
  await stand.reconnectNetwork();
  stand.requests = [];

  await advanceTime(15_000);

  expect(stand.requests).toHaveLength(1);
});

test("drains the queue when the server becomes reachable without a NetInfo event", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  stand.transport = hangRequest;
  stand.submitCharge(3500);
  await advanceTime(600_000);

  stand.transport = deliverRequest;
  await advanceTime(70_000);

  expect(listBookedTypes()).toEqual(["charge"]);
  expect(stand.client.getStatus().isOffline).toBe(false);
});

test.each([
  [1, 14_999],
  [3, 15_000],
])(
  "sends %i syncs for two requestEarlySync calls %i ms apart",
  async (expectedSyncCount, delayMs) => {
    const { stand } = await createTestVenue();
    stand.client.requestEarlySync();
    await advanceTime(delayMs);

    stand.client.requestEarlySync();
    await advanceTime(0);

    expect(stand.requests).toHaveLength(expectedSyncCount);
  },
);

test("sends nothing after stopSync", async () => {
  const { stand } = await createTestVenue();

  stand.client.stopSync();
  await advanceTime(60_000);

  expect(stand.requests).toEqual([]);
});

test("sends no crash report for a network failure", async () => {
  const { stand } = await createTestVenue();
  stand.transport = loseRequest;

  await stand.client.requestSync();

  expect(stand.captureException).not.toHaveBeenCalled();
});
