import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import {
  assertRecords,
  createApiClient,
  createVenueWithCard,
  MINUTE_MS,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

/** Runs a migration on the stored data, after `dropSql` has removed the objects that it creates. */
async function repeatMigration(fileName, dropSql) {
  const fileUrl = new URL(`../../../server/migrations/${fileName}`, import.meta.url);
  await server.pool.query(`${dropSql}; ${await readFile(fileUrl, "utf8")}`);
}

function repeatLateChargesMigration() {
  return repeatMigration("1799620000000_late_charges.sql", "DROP TABLE rule_starts");
}

test("a stored queued charge without earliest_at stays on the page of a reused card", async () => {
  const { entrance, stand, card } = await createVenueWithCard(server);
  await entrance.bookRefund(card, 10_000);
  server.clock.advanceTime(MINUTE_MS);
  await entrance.bookTopup(card, 2500);
  await stand.sendQueue([stand.buildCharge(card, 700)]);

  await repeatLateChargesMigration();

  const { url } = await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`));
  assert.match((await createApiClient(server).get(new URL(url).pathname)).body, /−0\.700/);
});

test("verifyLedger accepts a stored charge that spent later free credit", async () => {
  const { manager, stand, card } = await createVenueWithCard(server);
  const grantTimeMs = server.clock.now() + MINUTE_MS;
  await manager.bookGrant(card, 5000);
  await stand.sendQueue([stand.buildCharge(card, 700)]);
  await server.pool.query(`
    ALTER TABLE movements DISABLE TRIGGER movements_change_review_only;
    UPDATE movements SET occurred_at = to_timestamp(${grantTimeMs / 1000}) WHERE type = 'promo_grant'`);

  await repeatLateChargesMigration();

  assert.deepEqual(await verifyLedger(server.pool), []);
});

test("a stored refund after its cashier's top-up raises an alert", async () => {
  const { venue, entrance, card, dayId } = await createVenueWithCard(server, {
    balanceMinor: 50_000,
  });
  await entrance.bookRefund(card, 45_000);

  await repeatMigration(
    "1799630000000_refunds_after_topup.sql",
    "DROP TABLE refunds_after_topup; DROP FUNCTION follows_own_topup, add_to_refunds_after_topup CASCADE",
  );

  assertRecords((await venue.getDay(dayId)).alerts, [{ type: "refund_after_topup" }]);
});
