import assert from "node:assert/strict";
import { test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import {
  copyMovement,
  createVenueWithCard,
  createVenueWithCharge,
  MINUTE_MS,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

async function listMismatches({ id }) {
  return (await verifyLedger(server.pool)).filter((line) => line.includes(id));
}

for (const [assignment, expectedText] of [
  ["promo_minor = 1", "promoMinor is 1, its movements sum to 0"],
  ["deposit_minor = 1", "depositMinor is 1, its movements sum to 0"],
  ["is_deposit_due = true", "isDepositDue is true, its movements give false"],
  ["replaces_card_id = id", "replacesCardId must be null"],
]) {
  test(`verifyLedger reports a card with ${assignment}`, async () => {
    const { card } = await createVenueWithCard(server);

    await server.pool.query(`UPDATE cards SET ${assignment} WHERE id = $1`, [card.id]);

    assert.deepEqual(await listMismatches(card), [`Card ${card.id}: ${expectedText}`]);
  });
}

test("verifyLedger reports a returned row with a newer version than its successor", async () => {
  const { entrance, card } = await createVenueWithCard(server, { balanceMinor: 0 });
  await requireSuccess(entrance.post(`/cards/${card.id}/return`));

  await server.pool.query("UPDATE cards SET version = DEFAULT WHERE id = $1", [card.id]);

  assert.match((await listMismatches(card)).join(), /version is not below its successor's/);
});

test("verifyLedger reports an unreviewed movement that may precede its card's reissue", async () => {
  const { entrance, card } = await createVenueWithCard(server, { balanceMinor: 0 });
  await requireSuccess(entrance.post(`/cards/${card.id}/return`));
  server.clock.advanceTime(MINUTE_MS);
  const topup = entrance.buildTopup(card, 500, { acceptedTermsLang: "en" });
  await entrance.sendQueue([topup]);

  await copyMovement(server.pool, topup, { earliest_at: "2027-01-01T00:00:00Z" });

  const { body } = await entrance.get(`/cards/${card.uid}`);
  assert.match((await listMismatches(body.card)).join(), /may be an earlier guest's/);
});

test("verifyLedger reports a queued charge that spends free credit of a later grant", async () => {
  const { manager, stand, card } = await createVenueWithCard(server);
  const charge = stand.buildCharge(card, 500);
  server.clock.advanceTime(MINUTE_MS);
  await manager.bookGrant(card, 5000);
  await stand.sendQueue([charge]);

  await copyMovement(server.pool, charge, { promo_minor: 500 });

  assert.match((await listMismatches(card)).join(), /free credit that was granted after it/);
});

test("verifyLedger reports a transfer without its counterpart", async () => {
  const { venue, charge } = await createVenueWithCharge(server);

  await copyMovement(server.pool, charge, { type: "transfer_out" });

  assert.deepEqual(await listMismatches(venue), [
    `Venue ${venue.id}: the transfer account is 3500, expected 0`,
  ]);
});
