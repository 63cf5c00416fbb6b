import assert from "node:assert/strict";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import { createAuthHeaders } from "./apiClient.js";
import { listIds } from "./assertFields.js";
import { countStatuses, runConcurrently, waitUntil } from "./concurrency.js";
import { createTestVenue } from "./testVenue.js";

const CLIENT_COUNT = 8;
const MAX_CHARGE_COUNT = 20_000;
const CARD_COUNT = 4;
const CARD_BALANCE_MINOR = 100_000;

/** Sends a request over HTTP. `status` is null when there is no complete response. */
export async function fetchJson(url, device, body) {
  try {
    const response = await fetch(url, {
      method: body ? "POST" : "GET",
      headers: { ...createAuthHeaders(device), "content-type": "application/json" },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(10_000),
    });
    return { status: response.status, body: await response.json() };
  } catch {
    return { status: null };
  }
}

/**
 * Runs clients that each charge 1 minor unit at a time, and retry with the same id after a 5xx or
 * no response. `getUrl(clientIndex)` selects the server of each attempt.
 */
export function startChargeLoad(context, { stand, cards, getUrl }) {
  const acknowledgedIds = [];
  const operations = [];
  const responses = [];
  let isStopping = false;

  /** Resolves with the status, or with null when the attempt must be retried. */
  async function sendAttempt(url, operation) {
    const { status } = await fetchJson(`${url}/movements`, stand, operation);
    responses.push({ status });
    return status >= 500 ? null : status;
  }

  async function runClient(clientIndex) {
    while (!isStopping && acknowledgedIds.length < MAX_CHARGE_COUNT) {
      const operation = stand.buildCharge(cards[clientIndex % cards.length], 1);
      operations.push(operation);
      const status = await waitUntil(() => sendAttempt(getUrl(clientIndex), operation));
      assert.ok(status < 300, `status must be 200 or 201, received ${status}`);
      acknowledgedIds.push(operation.id);
    }
  }

  const completion = runConcurrently(CLIENT_COUNT, runClient);
  context.after(() => {
    isStopping = true;
  });

  return {
    acknowledgedIds,
    responses,
    waitForCharges(chargeCount) {
      const expectedCount = Math.min(acknowledgedIds.length + chargeCount, MAX_CHARGE_COUNT);
      return waitUntil(() => acknowledgedIds.length >= expectedCount);
    },
    /** Sends every charge again, with its original id, to the server at `url`. */
    repeatCharges(url) {
      const remainingOperations = [...operations];
      return runConcurrently(CLIENT_COUNT, async () => {
        while (remainingOperations.length > 0) await sendAttempt(url, remainingOperations.pop());
      });
    },
    /** Starts no further charge, and resolves when those in flight are acknowledged. */
    stopClients() {
      isStopping = true;
      return completion;
    },
  };
}

export async function createVenueForLoad(server) {
  // The processes use the real clock, so the cards must be valid at the real date.
  server.clock.setTime(Date.now());
  const venue = await createTestVenue(server);
  const cards = await runConcurrently(CARD_COUNT, () =>
    venue.addActiveCard({ balanceMinor: CARD_BALANCE_MINOR }),
  );
  return { ...venue, cards };
}

export async function listChargeIds({ pool }, venue) {
  const { rows } = await pool.query(
    "SELECT id FROM movements WHERE venue_id = $1 AND type = 'charge'",
    [venue.id],
  );
  return listIds(rows);
}

/** Asserts that the charges are exactly the acknowledged ones, and that verify-ledger passes. */
export async function assertBookedOnce(context, { venue, loads, database }) {
  await Promise.all(loads.map((load) => load.stopClients()));
  const acknowledgedIds = loads.flatMap((load) => load.acknowledgedIds);

  assert.deepEqual((await listChargeIds(database, venue)).sort(), acknowledgedIds.sort());
  assert.deepEqual(await verifyLedger(database.pool), []);
  const statusCounts = countStatuses(loads.flatMap((load) => load.responses));
  context.diagnostic(`${acknowledgedIds.length} charges; statuses ${JSON.stringify(statusCounts)}`);
}

export function waitForLiveBalance(live, { acknowledgedIds }) {
  const expectedMinor = CARD_COUNT * CARD_BALANCE_MINOR - acknowledgedIds.length;
  return live.waitForDashboard(({ cardBalanceMinor }) => cardBalanceMinor === expectedMinor);
}

/** Without notifications, a reconnect and a heartbeat give at most two pushes within one wait. */
export function waitForNotifiedPushes({ dashboards }) {
  const expectedCount = dashboards.length + 3;
  return waitUntil(() => dashboards.length >= expectedCount);
}
