import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { buildApp } from "@naqra/server/app";
import { createPool } from "@naqra/server/database/createPool";
import { executeStatement, runTransaction } from "@naqra/server/database/query";
import { createHealthCheck } from "@naqra/server/modules/health/createHealthCheck";
import {
  assertError,
  createApiClient,
  createTestDevice,
  createVenueWithCard,
  holdVenueLock,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

const RAISE_DISK_FULL = "DO $$ BEGIN RAISE disk_full; END $$";

function createSecondPool(context, { sessionOptions = "", ...poolOptions }) {
  const url = new URL(server.database.url);
  url.searchParams.set("options", sessionOptions);
  const pool = createPool(url.href, poolOptions);
  context.after(() => pool.end());
  return pool;
}

/** Starts a second app on the test database, with its own pool, and creates a venue. */
async function startSecondApp(context, poolOptions) {
  const app = await buildApp({ ...server, pool: createSecondPool(context, poolOptions) });
  context.after(() => app.close());
  const secondServer = { ...server, app };
  const { venue, stand, card } = await createVenueWithCard(server);
  return {
    venue,
    getHealth: () => createApiClient(secondServer).get("/health"),
    sendCharge: () => createTestDevice(secondServer, stand).sendCharge(card, 1000),
  };
}

async function countWaitingBackends() {
  const { rowCount } = await server.pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND (wait_event_type = 'Lock' OR wait_event = 'PgSleep')`,
  );
  return rowCount;
}

describe("a charge whose venue is locked by an open transaction", () => {
  async function sendBlockedCharge(context) {
    const { venue, sendCharge } = await startSecondApp(context, { queryTimeoutMs: 500 });
    const lock = await holdVenueLock(server, venue);
    context.after(lock.release);
    return sendCharge();
  }

  test("returns 503", async (context) => {
    assertError(await sendBlockedCharge(context), 503, "database_unavailable");
  });

  test("leaves no PostgreSQL backend waiting", async (context) => {
    await sendBlockedCharge(context);

    assert.equal(await countWaitingBackends(), 0);
  });
});

test("PostgreSQL cancels a statement that exceeds the query timeout", async (context) => {
  const pool = createSecondPool(context, { queryTimeoutMs: 100 });

  await Promise.allSettled([executeStatement(pool, "SELECT pg_sleep(10)")]);

  assert.equal(await countWaitingBackends(), 0);
});

describe("on a read-only database", () => {
  const poolOptions = { sessionOptions: "--default_transaction_read_only=on" };

  test("GET /health returns 503", async (context) => {
    const { getHealth } = await startSecondApp(context, poolOptions);

    assertError(await getHealth(), 503, "database_unavailable");
  });

  test("a charge returns 503", async (context) => {
    const { sendCharge } = await startSecondApp(context, poolOptions);

    assertError(await sendCharge(), 503, "database_unavailable");
  });
});

describe("on a full disk", () => {
  test("the health check fails although reads succeed", async () => {
    const pool = {
      query: ({ text }) => server.pool.query(text.startsWith("SHOW") ? text : RAISE_DISK_FULL),
    };

    const checkHealth = createHealthCheck({ pool, clock: server.clock });

    await assert.rejects(checkHealth(), { code: "database_unavailable" });
  });

  test("a statement that follows the failed one reports the same failure", async () => {
    const transaction = runTransaction(server.pool, async (client) => {
      await Promise.allSettled([executeStatement(client, RAISE_DISK_FULL)]);
      await executeStatement(client, "SELECT 1");
    });

    await assert.rejects(transaction, { code: "database_unavailable" });
  });
});
