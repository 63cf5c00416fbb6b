import assert from "node:assert/strict";
import { test } from "node:test";
import { writeOffCard } from "@naqra/domain/ledger/writeOffCard";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import { applyLedgerRule } from "@naqra/server/ledger/applyLedgerRule";
import { runWithVenueLock } from "@naqra/server/ledger/venueLock";
import {
  assertError,
  assertFields,
  createVenueWithCard,
  DAY_MS,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

const DEPOSIT = { depositMinor: 1000 };

/** The guest has paid 10,000, of which 1000 is the deposit. */
async function createVenueWithDeposit() {
  const fixture = await createVenueWithCard(server, { balanceMinor: 0 });
  await fixture.venue.changeSettings({ cardDepositMinor: 1000 });
  return { ...fixture, topup: await fixture.entrance.bookTopup(fixture.card, 10_000, DEPOSIT) };
}

test("the deposit comes out of the first top-up", async () => {
  const { venue, card } = await createVenueWithDeposit();

  assertFields(await venue.getCard(card), { balanceMinor: 9000, ...DEPOSIT, isDepositDue: false });
});

test("a deposit has its own total and does not change the cash total", async () => {
  const { venue, topup } = await createVenueWithDeposit();

  assertFields((await venue.getDay(topup.dayId)).totals, { cashTopupMinor: 10_000, ...DEPOSIT });
});

test("a second deposit is refused online", async () => {
  const { entrance, card } = await createVenueWithDeposit();

  assertError(await entrance.sendTopup(card, 5000, DEPOSIT), 409, "deposit_not_due");
});

test("a void of the first top-up makes the deposit due and restores validUntil", async () => {
  const { entrance, topup } = await createVenueWithDeposit();

  const { body } = await entrance.sendCompensation("topup_void", topup);

  assertFields(body.card, {
    balanceMinor: 0,
    depositMinor: 0,
    isDepositDue: true,
    validUntil: null,
  });
});

test("a void keeps validUntil and isDepositDue when a later top-up exists", async () => {
  const { manager, entrance, card, topup } = await createVenueWithDeposit();
  server.clock.advanceTime(DAY_MS);
  await entrance.bookTopup(card, 5000);

  const { body } = await manager.sendCompensation("topup_void", topup);

  assertFields(body.card, { balanceMinor: 5000, isDepositDue: false, validUntil: "2027-02-07" });
});

test("a refund pays the balance and the deposit", async () => {
  const { entrance, card } = await createVenueWithDeposit();

  const { body } = await entrance.sendRefund(card, 10_000, DEPOSIT);

  assertFields(body.card, { balanceMinor: 0, depositMinor: 0 });
});

test("a refund of part of the deposit is refused", async () => {
  const { entrance, card } = await createVenueWithDeposit();

  assertError(await entrance.sendRefund(card, 500, { depositMinor: 500 }), 409, "deposit_mismatch");
});

test("the cancel of a refund restores the deposit", async () => {
  const { venue, entrance, card } = await createVenueWithDeposit();
  const refund = await entrance.bookRefund(card, 10_000, DEPOSIT);

  await entrance.sendQueue([entrance.buildCompensation("cancel", refund)]);

  assertFields(await venue.getCard(card), { balanceMinor: 9000, ...DEPOSIT });
});

test("a replacement holds no deposit and has none due", async () => {
  const { venue, card } = await createVenueWithDeposit();

  assertFields(await venue.replaceCard(card), {
    balanceMinor: 9000,
    depositMinor: 0,
    isDepositDue: false,
  });
});

test("a void skips a forfeited deposit", async () => {
  const { venue, entrance, card, topup } = await createVenueWithDeposit();
  const newCard = await venue.replaceCard(card);

  await entrance.sendQueue([entrance.buildCompensation("topup_void", topup)]);

  assertFields(await venue.getCard(newCard), { balanceMinor: -1000, isDepositDue: false });
  assert.deepEqual(await verifyLedger(server.pool), []);
});

test("the reconciliation has a term for free credit, deposits and write-offs", async () => {
  const { venue, manager, card, topup } = await createVenueWithDeposit();
  await manager.bookGrant(await venue.addSpareCard(), 700);
  await venue.closeDay(topup.dayId);
  server.clock.advanceTime(31 * DAY_MS);
  const writeOff = {
    cardId: card.id,
    before: "2027-02-07",
    device: manager,
    staffId: manager.staffId,
    receivedAtMs: server.clock.now(),
  };
  await runWithVenueLock(server.pool, venue.id, (client) =>
    applyLedgerRule(client, venue.id, { cardIds: [card.id] }, (ledger) =>
      writeOffCard(ledger, writeOff),
    ),
  );
  await venue.closeDay((await venue.listMovements())[0].dayId);

  const { body } = await manager.get("/settlement?from=2027-01-01&to=2027-02-28");

  assertFields(body.reconciliation, {
    topupMinor: 10_000,
    promoMinor: 700,
    depositMinor: 1000,
    writeOffMinor: 9000,
    closingBalanceMinor: 700,
    forfeitedDepositMinor: 1000,
  });
});
