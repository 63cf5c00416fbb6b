import assert from "node:assert/strict";
import { test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import { getDashboard } from "@naqra/server/modules/dashboard/service";
import { seedDemoVenues } from "../../../dev/seed/seedDemoVenues.js";
import { setUpTestServer } from "../../support/server/index.js";

const SOURCES_BY_FEATURE = {
  deposits: "movements WHERE type = 'deposit'",
  "returned deposits": "movements WHERE type = 'deposit_return'",
  "free credit": "movements WHERE type = 'promo_grant'",
  tips: "movements WHERE type = 'tip'",
  "bank transfers": "movements WHERE method = 'bank_transfer'",
  "holder names": "cards WHERE holder_name IS NOT NULL",
  "returned cards": "cards WHERE returned_at IS NOT NULL",
  items: "item_totals",
  floats: "cash_entries WHERE type = 'cash_in'",
  "shift counts": "cash_counts",
  fees: "stand_entries WHERE type = 'fee'",
  payouts: "stand_entries WHERE type = 'payout'",
};

const server = await setUpTestServer();
const venues = await seedDemoVenues({ ...server, nowMs: server.clock.now() });

test("the demo venues pass verify-ledger", async () => {
  assert.deepEqual(await verifyLedger(server.pool), []);
});

for (const [feature, source] of Object.entries(SOURCES_BY_FEATURE)) {
  test(`the demo venues have ${feature}`, async () => {
    const { rowCount } = await server.pool.query(`SELECT FROM ${source}`);

    assert.ok(rowCount > 0);
  });
}

for (const { email, venueId } of venues) {
  test(`the dashboard of ${email} has one alert`, async () => {
    const { alerts } = await getDashboard(server, venueId);

    assert.deepEqual(
      alerts.map(({ type }) => type),
      ["repeated_slip"],
    );
  });
}
