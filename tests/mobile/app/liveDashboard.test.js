import { randomUUID } from "node:crypto";
import { createMemoryServer } from "../../../dev/memoryServer/createMemoryServer.js";
import { connectLiveDashboard } from "../../../mobile/src/services/liveDashboard.js";

let sockets, onDashboard, onDrop, disconnect;

/** Drops the current socket, and returns the time until the next one opens. */
function measureReconnectDelayMs() {
  const dropTimeMs = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return sockets.at(-1).openTimeMs - dropTimeMs;
}

function createWebSocket(options) {
  sockets.push({ options, openTimeMs: Date.now(), close: jest.fn() });
  return sockets.at(-1);
}

beforeEach(() => {
  jest.useFakeTimers();
  // The jitter then selects the longest delay.
  jest.spyOn(Math, "random").mockReturnValue(1);
  sockets = [];
  onDashboard = jest.fn();
  onDrop = jest.fn();
  disconnect = connectLiveDashboard(
    { createWebSocket, apiUrl: "https://api.naqra.test/" },
    { token: "device-token", onDashboard, onDrop },
  );
});

afterEach(() => Math.random.mockRestore());

test("connects over WSS without the token in the URL", () => {
  expect(sockets[0].options).toEqual({ url: "wss://api.naqra.test/live", token: "device-token" });
});

test("delivers each message as a dashboard", () => {
  const server = createMemoryServer({ clock: Date, crypto: { createUuid: randomUUID } });
  server.subscribeToLiveEvents((event) => sockets[0].onmessage({ data: JSON.stringify(event) }));

  server.emitLiveEvent({ pendingReviewCount: 2 });

  expect(onDashboard.mock.calls).toEqual([[{ pendingReviewCount: 2 }]]);
});

test("doubles the reconnect delay up to 30 s", () => {
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test("resets the reconnect delay after a message", () => {
  measureReconnectDelayMs();

  sockets.at(-1).onmessage({ data: "{}" });

  expect(measureReconnectDelayMs()).toBe(1000);
});

test("closes and reports a socket that misses two heartbeats", () => {
  jest.advanceTimersByTime(35_000);

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
  expect(onDrop).toHaveBeenCalledTimes(1);
});

test("keeps a socket that receives a heartbeat every 15 s", () => {
  for (let index = 0; index < 5; index += 1) {
    jest.advanceTimersByTime(15_000);
    sockets[0].onmessage({ data: "{}" });
  }

  expect(onDrop).not.toHaveBeenCalled();
});

test("does not reconnect after disconnect", () => {
  sockets[0].onclose();

  disconnect();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
