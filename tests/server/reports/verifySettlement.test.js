import assert from "node:assert/strict";
import { test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import { createVenueWithCard, setUpTestServer } from "../../support/server/index.js";
import { createVenueWithSettledDay } from "../../support/server/settledVenue.js";
import { buildPayout, recordStandEntry } from "../../support/server/settlementActions.js";

const server = await setUpTestServer();

function corruptStandRows(table, assignment, { standId }) {
  return server.pool.query(`
    ALTER TABLE ${table} DISABLE TRIGGER USER;
    UPDATE ${table} SET ${assignment} WHERE stand_id = '${standId}';
    ALTER TABLE ${table} ENABLE TRIGGER USER`);
}

async function listMismatches(id) {
  return (await verifyLedger(server.pool)).filter((line) => line.includes(id));
}

test("finds a stored commission that differs from the day's sales", async () => {
  const { stand, dayId } = await createVenueWithSettledDay(server);

  await corruptStandRows("stand_settlements", "commission_minor = 1", stand);

  assert.deepEqual(await listMismatches(dayId), [
    `Day ${dayId}: commissionMinor of stand ${stand.standId} is 1, its movements give 438`,
  ]);
});

test("finds an item quantity that differs from the movements", async () => {
  const { stand, card, dayId } = await createVenueWithCard(server);
  await stand.bookCharge(card, 500, { items: [{ name: "Tea", amountMinor: 500, quantity: 1 }] });

  await corruptStandRows("item_totals", "quantity = 2", stand);

  assert.deepEqual(await listMismatches(dayId), [
    `Day ${dayId}: the item quantities of stand ${stand.standId} differ from its movements`,
  ]);
});

test("finds a payout that differs from its cash entry", async () => {
  const { manager, stand } = await createVenueWithCard(server);
  const { id } = await recordStandEntry(
    manager,
    stand,
    buildPayout(500, 0, { isFromDayCash: true }),
  );

  await corruptStandRows("stand_entries", "amount_minor = 400", stand);

  assert.deepEqual(await listMismatches(id), [
    `Stand entry ${id}: its cash entries differ from its amount`,
  ]);
});
