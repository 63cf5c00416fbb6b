import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import {
  assertBookedOnce,
  createVenueForLoad,
  fetchJson,
  startChargeLoad,
  waitForLiveBalance,
  waitForNotifiedPushes,
} from "../../support/server/chargeLoad.js";
import { startDatabaseProxy } from "../../support/server/databaseProxy.js";
import {
  assertError,
  assertFields,
  countStatuses,
  getServerEnvironment,
  holdVenueLock,
  openLiveDashboard,
  runConcurrently,
  setUpTestServer,
  startServerProcess,
  waitUntil,
} from "../../support/server/index.js";

// The in-process app only creates fixtures. All load goes to real server processes.
const server = await setUpTestServer();
const { database } = server;
const environment = getServerEnvironment(database);

async function causeOutagesUnderLoad(context) {
  const venue = await createVenueForLoad(server);
  const proxy = await startDatabaseProxy(context, database);
  const { url } = await startServerProcess(context, getServerEnvironment(proxy));
  const live = await openLiveDashboard(context, url, venue.manager);
  const load = startChargeLoad(context, { ...venue, getUrl: () => url });
  const healthResponses = [];
  for (let outageIndex = 0; outageIndex < 3; outageIndex += 1) {
    await load.waitForCharges(50);
    proxy.startOutage();
    healthResponses.push(await fetchJson(`${url}/health`, {}));
    await waitUntil(() => countStatuses(load.responses)[503] > 100 * (outageIndex + 1));
    proxy.endOutage();
  }
  await waitForNotifiedPushes(live);
  await load.stopClients();
  return { venue, live, load, healthResponses };
}

const outages = await causeOutagesUnderLoad({ after });

describe("losing every database connection under load", () => {
  const { venue, live, load, healthResponses } = outages;

  test("fails the health check", () => {
    for (const response of healthResponses) assertError(response, 503, "database_unavailable");
  });

  test("returns no error other than 503", () => {
    assert.ok(load.responses.every(({ status }) => [200, 201, 503].includes(status)));
  });

  test("loses and duplicates no charge", async (context) => {
    await assertBookedOnce(context, { venue, loads: [load], database });
  });

  test("leaves the live totals current", async () => {
    await assert.doesNotReject(waitForLiveBalance(live, load));
  });
});

test("20 SIGKILLs under load lose and duplicate no charge", async (context) => {
  const venue = await createVenueForLoad(server);
  const loads = [];
  const processes = [await startServerProcess(context, environment)];

  while (loads.length < 20) {
    // Starting two successors at a time halves the test's duration.
    if (processes.length === 1) {
      processes.push(...(await runConcurrently(2, () => startServerProcess(context, environment))));
    }
    const load = startChargeLoad(context, { ...venue, getUrl: () => processes[0].url });
    loads.push(load);
    await load.waitForCharges(10 + loads.length);
    await processes[0].stopProcess("SIGKILL");
    processes.shift();
    await load.stopClients();
  }

  await assertBookedOnce(context, { venue, loads, database });
});

test("SIGTERM under load finishes the requests in flight and exits 0", async (context) => {
  const venue = await createVenueForLoad(server);
  const { stand, manager, cards } = venue;
  const processes = await runConcurrently(2, () => startServerProcess(context, environment));
  const [{ url, stopProcess }] = processes;
  // Neither a subscriber that has stopped reading nor an idle connection may delay the exit.
  (await openLiveDashboard(context, url, manager)).socket.pause();
  const load = startChargeLoad(context, { ...venue, getUrl: () => processes[0].url });
  await load.waitForCharges(50);
  const lock = await holdVenueLock(server, venue);
  await lock.waitForBlockedTransactions(1);
  const acknowledgedCountAtSignal = load.acknowledgedIds.length;
  load.stopClients();

  const exitPromise = stopProcess("SIGTERM");
  await waitUntil(
    async () => (await fetchJson(`${url}/cards/${cards[0].uid}`, stand)).status !== 200,
  );
  lock.release();

  assertFields(await exitPromise, { exitCode: 0 });
  assert.ok(load.acknowledgedIds.length > acknowledgedCountAtSignal);
  processes.shift();
  await assertBookedOnce(context, { venue, loads: [load], database });
});
