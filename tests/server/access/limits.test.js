import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createLedgerWriter } from "@naqra/server/ledger/createLedgerWriter";
import errorMapping from "@naqra/server/plugins/errorMapping";
import rateLimits from "@naqra/server/plugins/rateLimits";
import Fastify from "fastify";
import {
  assertError,
  assertRecords,
  buildCashPart,
  buildNewCards,
  countStatuses,
  createApiClient,
  createTestVenue,
  createVenueWithCard,
  createVenueWithCharge,
  holdVenueLock,
  runConcurrently,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

for (const [url, limitKibibytes] of [
  ["/movements", 64],
  ["/sync", 1024],
  ["/cards", 2048],
]) {
  test(`POST ${url} refuses a body over ${limitKibibytes} KiB`, async () => {
    const { manager } = await createTestVenue(server);

    assertError(
      await manager.post(url, { note: "a".repeat(limitKibibytes * 1024) }),
      413,
      "too_large",
    );
  });
}

for (const [excessCount, expectedStatuses] of [
  [0, { sync: 200, cards: 201 }],
  [1, { sync: 400, cards: 400 }],
]) {
  test(`a sync of ${500 + excessCount} of the largest operations gets ${expectedStatuses.sync}`, async () => {
    const { stand, card } = await createVenueWithCard(server);
    const operations = Array.from({ length: 500 + excessCount }, () =>
      stand.buildCharge(card, 1, { note: "₪".repeat(200), ...buildCashPart(1) }),
    );

    assert.equal((await stand.post("/sync", { operations })).status, expectedStatuses.sync);
  });

  test(`registering ${5000 + excessCount} cards with the longest label gets ${expectedStatuses.cards}`, async () => {
    const { manager } = await createTestVenue(server);
    const cards = buildNewCards(5000 + excessCount).map(({ uid }) => ({
      uid,
      label: "₪".repeat(60),
    }));

    assert.equal((await manager.post("/cards", { cards })).status, expectedStatuses.cards);
  });
}

describe("with 20,000 operations in a venue's write queue", () => {
  /** Resolves with `submitReplays(fixture, count)`, which queues copies of `fixture.operation`. */
  async function fillWriteQueue(context, fixture) {
    const ledgerWriter = createLedgerWriter(server);

    function submitReplays({ venue, stand, operation }, count) {
      const caller = { venueId: venue.id, device: stand, staffId: stand.staffId };
      return ledgerWriter.submitOperations(caller, Array(count).fill(operation), {
        isQueued: false,
      });
    }

    const lock = await holdVenueLock(server, fixture.venue);
    const jobs = [submitReplays(fixture, 1), submitReplays(fixture, 20_000)];
    context.after(() => Promise.all([lock.release(), ...jobs]));
    return submitReplays;
  }

  test("its next operation is refused immediately", async (context) => {
    const fixture = await createVenueWithCharge(server);
    const submitReplays = await fillWriteQueue(context, fixture);

    await assert.rejects(submitReplays(fixture, 1), { statusCode: 429, code: "write_queue_full" });
  });

  test("another venue is still served", async (context) => {
    const submitReplays = await fillWriteQueue(context, await createVenueWithCharge(server));

    assertRecords(await submitReplays(await createVenueWithCharge(server), 1), [
      { status: "duplicate" },
    ]);
  });
});

describe("with a limit of 3 requests per device", () => {
  /** The request path is the caller's device id. */
  async function createRateLimitedClient() {
    const app = Fastify();
    app.addHook("onRequest", async (request) => {
      request.caller = { device: request.params };
    });
    await app.register(errorMapping);
    await app.register(rateLimits, { maxRequestsPerDevice: 3 });
    app.get("/:id", async () => ({}));
    return createApiClient({ app });
  }

  test("a device's further requests return 429", async () => {
    const client = await createRateLimitedClient();

    const responses = await runConcurrently(5, () => client.get("/first-device"));

    assert.deepEqual(countStatuses(responses), { 200: 3, 429: 2 });
  });

  test("another device at the same address is not limited", async () => {
    const client = await createRateLimitedClient();
    await runConcurrently(5, () => client.get("/first-device"));

    assert.equal((await client.get("/second-device")).status, 200);
  });
});

test("a locked venue does not exhaust the connection pool", async () => {
  const [lockedVenue, otherVenue] = await runConcurrently(2, () => createTestVenue(server));
  const lock = await holdVenueLock(server, lockedVenue);
  const blockedWrites = runConcurrently(20, () => lockedVenue.addSpareCard());
  await lock.waitForBlockedTransactions(2);

  const card = await otherVenue.addSpareCard().finally(lock.release);

  await blockedWrites;
  assert.equal(card.status, "spare");
});
