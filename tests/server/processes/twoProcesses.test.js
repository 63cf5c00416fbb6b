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
import {
  countStatuses,
  getServerEnvironment,
  openLiveDashboard,
  runConcurrently,
  setUpTestServer,
  startServerProcess,
} from "../../support/server/index.js";

// The in-process app only creates fixtures. All load goes to real server processes.
const server = await setUpTestServer();
const { database } = server;
const environment = getServerEnvironment(database);
const processes = await runConcurrently(2, () => startServerProcess({ after }, environment));
const getUrl = (index) => processes[index % 2].url;

describe("two processes on one database", () => {
  test("book each charge once", async (context) => {
    const venue = await createVenueForLoad(server);

    const load = startChargeLoad(context, { ...venue, getUrl });
    await load.waitForCharges(200);

    await assertBookedOnce(context, { venue, loads: [load], database });
  });

  test("report the same cardCacheId", async () => {
    const venue = await createVenueForLoad(server);

    const [first, second] = await runConcurrently(2, (index) =>
      fetchJson(`${getUrl(index)}/sync`, venue.stand, {}),
    );

    assert.equal(first.body.venue.cardCacheId, second.body.venue.cardCacheId);
  });

  test("push one process's charges to a subscriber of the other", async (context) => {
    const venue = await createVenueForLoad(server);
    const live = await openLiveDashboard(context, getUrl(0), venue.manager);

    const load = startChargeLoad(context, { ...venue, getUrl: () => getUrl(1) });
    await waitForNotifiedPushes(live);
    await load.stopClients();

    await assert.doesNotReject(waitForLiveBalance(live, load));
  });

  test("book 10 of 50 charges, each sent to both, on a card that covers 10", async () => {
    const venue = await createVenueForLoad(server);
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
