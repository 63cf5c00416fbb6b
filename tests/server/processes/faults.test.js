import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { describe, test } from "node:test";
import { promisify } from "node:util";
import { difference } from "es-toolkit";
import { fetchJson, startChargeLoad } from "../../support/server/chargeLoad.js";
import { startDatabaseProxy } from "../../support/server/databaseProxy.js";
import {
  assertError,
  assertFields,
  countStatuses,
  createEmptyDatabase,
  createTestVenue,
  getServerEnvironment,
  holdVenueLock,
  listIds,
  openLiveDashboard,
  runAdminCommand,
  runConcurrently,
  setUpTestServer,
  startServerProcess,
  waitUntil,
} from "../../support/server/index.js";

// The in-process app only creates fixtures. All load goes to real server processes.
const server = await setUpTestServer();
const environment = getServerEnvironment(server.database);
const runProgram = promisify(execFile);

const TOTAL_BALANCE_MINOR = 4 * 100_000;

async function createVenueForLoad() {
  // The processes use the real clock, so the cards must be valid at the real date.
  server.clock.setTime(Date.now());
  const venue = await createTestVenue(server);
  const cards = await runConcurrently(4, () => venue.addActiveCard({ balanceMinor: 100_000 }));
  return { ...venue, cards };
}

async function listChargeIds({ pool }, venue) {
  const { rows } = await pool.query(
    "SELECT id FROM movements WHERE venue_id = $1 AND type = 'charge'",
    [venue.id],
  );
  return listIds(rows);
}

/** Asserts that the charges are exactly the acknowledged ones, and that verify-ledger passes. */
async function assertBookedOnce(context, { venue, loads, database = server.database }) {
  await Promise.all(loads.map((load) => load.stopClients()));
  const acknowledgedIds = loads.flatMap((load) => load.acknowledgedIds);

  assert.deepEqual((await listChargeIds(database, venue)).sort(), acknowledgedIds.sort());
  assertFields(await runAdminCommand(database, ["verify-ledger"]), { exitCode: 0 });
  const statusCounts = countStatuses(loads.flatMap((load) => load.responses));
  context.diagnostic(`${acknowledgedIds.length} charges; statuses ${JSON.stringify(statusCounts)}`);
}

function waitForLiveBalance(live, { acknowledgedIds }) {
  const expectedMinor = TOTAL_BALANCE_MINOR - acknowledgedIds.length;
  return live.waitForDashboard(({ cardBalanceMinor }) => cardBalanceMinor === expectedMinor);
}

/** Without notifications, a reconnect and a heartbeat give at most two pushes within one wait. */
function waitForNotifiedPushes({ dashboards }) {
  const expectedCount = dashboards.length + 3;
  return waitUntil(() => dashboards.length >= expectedCount);
}

test("20 SIGKILLs under load lose and duplicate no charge", async (context) => {
  const venue = await createVenueForLoad();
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

  await assertBookedOnce(context, { venue, loads });
});

test("SIGTERM under load finishes the requests in flight and exits 0", async (context) => {
  const venue = await createVenueForLoad();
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
  await assertBookedOnce(context, { venue, loads: [load] });
});

test("losing every database connection returns 503s, then charges and live totals resume", async (context) => {
  const venue = await createVenueForLoad();
  const proxy = await startDatabaseProxy(context, server.database);
  const { url } = await startServerProcess(context, getServerEnvironment(proxy));
  const live = await openLiveDashboard(context, url, venue.manager);
  const load = startChargeLoad(context, { ...venue, getUrl: () => url });

  for (let outageIndex = 0; outageIndex < 3; outageIndex += 1) {
    await load.waitForCharges(50);
    proxy.startOutage();
    assertError(await fetchJson(`${url}/health`, {}), 503, "database_unavailable");
    await waitUntil(() => countStatuses(load.responses)[503] > 100 * (outageIndex + 1));
    proxy.endOutage();
  }
  await waitForNotifiedPushes(live);

  await assertBookedOnce(context, { venue, loads: [load] });
  await waitForLiveBalance(live, load);
  assert.ok(load.responses.every(({ status }) => [200, 201, 503].includes(status)));
});

describe("two processes on one database", () => {
  async function startTwoProcesses(context) {
    const processes = await runConcurrently(2, () => startServerProcess(context, environment));
    return { venue: await createVenueForLoad(), getUrl: (index) => processes[index % 2].url };
  }

  test("book each charge once", async (context) => {
    const { venue, getUrl } = await startTwoProcesses(context);

    const load = startChargeLoad(context, { ...venue, getUrl });
    await load.waitForCharges(200);

    await assertBookedOnce(context, { venue, loads: [load] });
  });

  test("report the same cardCacheId", async (context) => {
    const { venue, getUrl } = await startTwoProcesses(context);

    const [first, second] = await runConcurrently(2, (index) =>
      fetchJson(`${getUrl(index)}/sync`, venue.stand, {}),
    );

    assert.equal(first.body.venue.cardCacheId, second.body.venue.cardCacheId);
  });

  test("push one process's charges to a subscriber of the other", async (context) => {
    const { venue, getUrl } = await startTwoProcesses(context);
    const live = await openLiveDashboard(context, getUrl(0), venue.manager);

    const load = startChargeLoad(context, { ...venue, getUrl: () => getUrl(1) });
    await waitForNotifiedPushes(live);
    await load.stopClients();

    await assert.doesNotReject(waitForLiveBalance(live, load));
  });

  test("book 10 of 50 charges, each sent to both, on a card that covers 10", async (context) => {
    const { venue, getUrl } = await startTwoProcesses(context);
    const { stand, cards } = venue;

    const responsePairs = await runConcurrently(50, () => {
      const operation = stand.buildCharge(cards[0], 10_000);
      return runConcurrently(2, (index) =>
        fetchJson(`${getUrl(index)}/movements`, stand, operation),
      );
    });

    assert.deepEqual(countStatuses(responsePairs.flat()), { 200: 10, 201: 10, 409: 80 });
  });
});

describe("a pg_dump restored into a new database", () => {
  async function restoreBackup(context) {
    const restoredDatabase = await createEmptyDatabase();
    context.after(() => restoredDatabase.drop());
    const dumpArguments = ["--format=custom", "--dbname", server.database.url];
    const { stdout } = await runProgram("pg_dump", dumpArguments, {
      encoding: "buffer",
      maxBuffer: 2 ** 28,
    });
    const restore = runProgram("pg_restore", [
      "--single-transaction",
      "--no-owner",
      "--dbname",
      restoredDatabase.url,
    ]);
    restore.child.stdin.end(stdout);
    await restore;
    return restoredDatabase;
  }

  async function restoreBackupUnderLoad(context) {
    const venue = await createVenueForLoad();
    const { url } = await startServerProcess(context, environment);
    const load = startChargeLoad(context, { ...venue, getUrl: () => url });
    await load.waitForCharges(100);
    const idsBeforeDump = [...load.acknowledgedIds];
    const database = await restoreBackup(context);
    await load.stopClients();
    return { venue, load, idsBeforeDump, database };
  }

  test("contains each charge acknowledged before the dump", async (context) => {
    const { venue, idsBeforeDump, database } = await restoreBackupUnderLoad(context);

    const restoredIds = await listChargeIds(database, venue);

    assert.deepEqual(difference(idsBeforeDump, restoredIds), []);
  });

  test("books each retried charge once", async (context) => {
    const { venue, load, database } = await restoreBackupUnderLoad(context);
    const { url } = await startServerProcess(context, getServerEnvironment(database));

    await load.repeatCharges(url);

    await assertBookedOnce(context, { venue, loads: [load], database });
  });

  test("reports a new cardCacheId", async (context) => {
    const { stand } = await createVenueForLoad();
    const { venue, profileHash } = await stand.syncOperations();
    const database = await restoreBackup(context);

    const { url } = await startServerProcess(context, getServerEnvironment(database));

    const { body } = await fetchJson(`${url}/sync`, stand, { profileHash });
    assert.notEqual(body.venue.cardCacheId, venue.cardCacheId);
  });
});
