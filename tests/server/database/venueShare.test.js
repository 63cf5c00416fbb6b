import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createPoolShare, MAX_CONNECTIONS_PER_SHARE } from "@naqra/server/database/createPoolShare";
import { executeStatement } from "@naqra/server/database/query";
import {
  countStatuses,
  createVenueWithCard,
  runConcurrently,
  setUpTestServer,
  waitUntil,
} from "../../support/server/index.js";

const server = await setUpTestServer();

test("recording a device's staff member does not wait for the device's row lock", async () => {
  const { stand, card } = await createVenueWithCard(server);
  const client = await server.pool.connect();
  await client.query("BEGIN; SELECT FROM devices FOR NO KEY UPDATE");

  const response = await stand.sendCharge(card, 1).finally(() => client.release(true));

  assert.equal(response.status, 201);
});

describe("with 30 blocked reads of one venue", () => {
  async function countBlockedReads() {
    const { rowCount } = await server.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  /** Runs `callback(fixture)` during the reads. Resolves with its `result` and their `responses`. */
  async function runDuringBlockedReads(callback) {
    const fixture = await createVenueWithCard(server);
    const client = await server.pool.connect();
    await client.query("BEGIN; LOCK TABLE pairing_codes");
    const reads = runConcurrently(30, () => fixture.manager.get("/pairing-codes"));
    const result = await waitUntil(
      async () => (await countBlockedReads()) >= MAX_CONNECTIONS_PER_SHARE,
    )
      .then(() => callback(fixture))
      .finally(() => client.release(true));
    return { result, responses: await reads };
  }

  test("the venue holds only its share of the pool", async () => {
    const { result } = await runDuringBlockedReads(countBlockedReads);

    assert.equal(result, 4);
  });

  test("another venue's read succeeds", async () => {
    const { manager } = await createVenueWithCard(server);

    const { result } = await runDuringBlockedReads(() => manager.get("/dashboard"));

    assert.equal(result.status, 200);
  });

  test("the venue's own charge succeeds", async () => {
    const { result } = await runDuringBlockedReads(({ stand, card }) => stand.sendCharge(card, 1));

    assert.equal(result.status, 201);
  });

  test("every read succeeds once the lock is released", async () => {
    const { responses } = await runDuringBlockedReads(() => {});

    assert.deepEqual(countStatuses(responses), { 200: 30 });
  });
});

describe("a query that finds its share exhausted", () => {
  function acquireWholeShare(poolShare) {
    return runConcurrently(MAX_CONNECTIONS_PER_SHARE, () => poolShare.connect());
  }

  /** Resolves with the query's error, after releasing the share. */
  async function queryExhaustedShare(poolShare) {
    const clients = await acquireWholeShare(poolShare);
    const query = executeStatement(poolShare, "SELECT 1");
    const [{ reason }] = await Promise.allSettled([query]);
    for (const client of clients) client.release();
    return reason;
  }

  test("fails after the timeout", async () => {
    const error = await queryExhaustedShare(createPoolShare(server.pool, { timeoutMs: 1 }));

    assert.equal(error.code, "database_unavailable");
  });

  test("leaks no permit", async () => {
    const poolShare = createPoolShare(server.pool, { timeoutMs: 1 });
    await queryExhaustedShare(poolShare);

    const clients = await acquireWholeShare(poolShare);

    for (const client of clients) client.release();
    assert.equal(clients.length, MAX_CONNECTIONS_PER_SHARE);
  });
});
