import { requireSuccess } from "./apiClient.js";
import { buildCashPart } from "./testDevice.js";
import { createVenueWithCard } from "./testVenue.js";

async function bookSales({ venue, manager, stand, card }) {
  const otherStand = await venue.addStand({ name: "كنافة أبو علي" });
  const items = [{ name: "Tea", amountMinor: 1250, quantity: 2 }];
  await stand.bookCharge(card, 3500, { items, tipMinor: 500, note: "Table 4" });
  await stand.bookCompensation("undo", await stand.bookCharge(card, 2500, { items, tipMinor: 70 }));
  await otherStand.bookCharge(card, 8749);
  await manager.bookCompensation("reversal", await otherStand.bookCharge(card, 1200));

  const splitCard = await venue.addActiveCard({ balanceMinor: 2000 });
  await stand.bookCompensation("undo", await stand.bookCharge(splitCard, 2000, buildCashPart(900)));
  await stand.bookCharge(splitCard, 2000, buildCashPart(1500));
}

async function bookPayments({ entrance, card }) {
  await entrance.bookTopup(card, 20_000, { method: "terminal", slipRef: "7008123456789012" });
  await entrance.bookTopup(card, 15_000, { method: "bank_transfer", slipRef: "000123" });
  await entrance.bookCompensation("topup_void", await entrance.bookTopup(card, 30_000));
  await entrance.bookRefund(card, 4000);
  await entrance.bookRefund(card, 3000, { method: "terminal", slipRef: "R1" });
  await entrance.syncOperations([
    entrance.buildCompensation("cancel", await entrance.bookRefund(card, 600)),
  ]);
}

async function bookCardEvents({ venue, manager, entrance, card }) {
  await manager.bookGrant(card, 5000);
  await manager.bookGrant(card, 1000, { type: "promo_revoke" });
  await venue.changeSettings({ cardDepositMinor: 1000 });
  const lostCard = await venue.addActiveCard({ label: "000123" });
  await entrance.bookTopup(lostCard, 10_000, { depositMinor: 1000 });
  await venue.holdCard(lostCard);
  await venue.replaceCard(lostCard);
  const returnedCard = await venue.addActiveCard();
  await entrance.bookTopup(returnedCard, 7000, { depositMinor: 1000 });
  await entrance.bookRefund(returnedCard, 7000, { depositMinor: 1000 });
  await requireSuccess(entrance.post(`/cards/${returnedCard.id}/return`));
}

/** Creates a night venue whose open day has each kind of payment and sale, and their compensations. */
export async function createVenueWithMixedTrade(server) {
  const fixture = await createVenueWithCard(server, { balanceMinor: 50_000 });
  await fixture.venue.changeSettings({
    type: "night",
    splitPaymentAllowed: true,
    refundsAllowed: true,
    tipsAllowed: true,
    bankTransferAlias: "NAQRA",
  });
  await bookSales(fixture);
  await bookPayments(fixture);
  await bookCardEvents(fixture);
  return fixture;
}
