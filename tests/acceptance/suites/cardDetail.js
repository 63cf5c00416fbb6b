import {
  device,
  fillAmountField,
  fillFields,
  openDashboard,
  openEntrance,
  openMenuItem,
  pressButton,
  pressButtons,
  screen,
  searchCards,
  setNetworkMode,
  tapCard,
} from "../support/index.js";

let venue, card;

describe("a manager", () => {
  async function openCard(selectedCard) {
    await pressButton("Cards");
    await tapCard(selectedCard);
  }

  async function grantFreeCredit() {
    await venue.manager.bookOperation(await venue.manager.buildGrant(card, 5000));
  }

  beforeEach(async () => {
    ({ venue, card } = await openDashboard());
  });

  test("sees the number of cards in each state", async () => {
    await venue.replaceCard(card);

    await pressButton("Cards");

    expect(screen).toShow("Active: 1", "Replaced: 1");
  });

  test("saves a holder name", async () => {
    await openCard(card);

    await fillFields({ "Holder name": "علي" });
    await pressButtons("Save", "Back");

    expect(screen).toShow("Card A-0001", "علي");
  });

  test("holds a card as disputed", async () => {
    await openCard(card);

    await pressButtons("Put on hold", "Disputed");

    expect(await venue.getCard(card)).toMatchObject({ status: "hold", holdReason: "disputed" });
  });

  test("is not warned about a hold that applied without a response", async () => {
    await openCard(card);
    device.transport.loseResponses(`/cards/${card.id}`);

    await pressButtons("Put on hold", "Disputed");

    expect(screen).toShow("Reactivate");
    expect(screen).not.toShow(/isn't known/);
  });

  test("is warned about a hold that no lookup confirms", async () => {
    await openCard(card);
    await setNetworkMode("responses_lost");

    await pressButtons("Put on hold", "Disputed");

    expect(screen).toShow("Put on hold", /isn't known/);
  });

  test("pages back to the top-up of the card that was replaced", async () => {
    const charges = [];
    while (charges.length < 50) charges.push(await venue.stand.buildCharge(card, 1));
    await venue.stand.syncOperations(charges);
    await openCard(await venue.replaceCard(card));

    await pressButton("Show more");

    expect(screen).toShow("+10.000");
  });

  test("sees which card replaced a card", async () => {
    await venue.manager.patch(`/cards/${(await venue.replaceCard(card)).id}`, { label: "B-7" });

    await openCard(card);

    expect(screen).toShow("Replaced by card B-7");
  });

  test("sees the refundable and free parts of a balance", async () => {
    await grantFreeCredit();

    await openCard(card);

    expect(screen).toShow("Refundable: 10.000 JD", "Free credit: 5.000 JD");
  });

  test("takes back the free credit of one card", async () => {
    await grantFreeCredit();
    await openCard(card);

    await pressButton("Take back free credit");
    await fillFields({ Reason: "Wrong card" });
    await pressButton("Take back");

    expect(await venue.getCard(card)).toMatchObject({ balanceMinor: 10_000, promoMinor: 0 });
  });

  test("makes a found card a spare", async () => {
    await venue.replaceCard(card);
    await pressButtons("Cards", "Card A-0001");

    await pressButtons("Card found: make it a spare", "Make it a spare");

    expect(screen).toShow("Card A-0001", "Spare");
  });

  test("is told why a held card with a refundable balance cannot be returned", async () => {
    await venue.holdCard(card);

    await openCard(card);

    expect(screen).toShow(/^It still holds money to pay back/);
  });

  test("opens the record of a returned card, not its successor", async () => {
    await venue.changeSettings({ refundsAllowed: false });
    await venue.manager.post(`/cards/${card.id}/return`);

    await pressButtons("Cards", "Returned");

    expect(screen).toShow("Card A-0001", "Returned", "10.000");
    expect(screen).toShow(/^Returned: 15:00/);
  });

  test("lifts the hold of a returned card", async () => {
    await venue.changeSettings({ refundsAllowed: false });
    await venue.manager.post(`/cards/${(await venue.holdCard(card)).id}/return`);

    await pressButtons("Cards", "Returned", "Reactivate");

    const { body } = await venue.manager.get(`/cards/${card.uid}?cardId=${card.id}`);
    expect(body.card).toMatchObject({ status: "active", holdReason: null });
  });

  test("deletes an unused spare", async () => {
    const spareCard = await venue.addSpareCard();
    await openCard(spareCard);

    await pressButtons("Delete this spare", "Delete the card");

    expect(await venue.manager.get(`/cards/${spareCard.uid}`)).toMatchObject({ status: 404 });
  });

  test("sets the deposit, the contact phone and the offline allowance", async () => {
    await openMenuItem("Settings");
    await pressButton("Venue settings");

    await fillFields({ "Contact phone": "٠٧٩٠٠٠٠٠٠٠" });
    await fillAmountField("Card deposit", "1");
    await fillAmountField("Offline allowance", "5");
    await pressButton("Save");

    expect((await venue.manager.get("/venue")).body.venue).toMatchObject({
      cardDepositMinor: 1000,
      contactPhone: "0790000000",
      offlineAllowanceMinor: 5000,
    });
  });
});

test("the entrance finds a card by a short holder name, without its balance", async () => {
  ({ venue, card } = await openEntrance());
  await venue.manager.patch(`/cards/${card.id}`, { holderName: "علي" });
  await openMenuItem("Replace card");

  await searchCards("علي");

  expect(screen).toShow("Card A-0001", "علي", "Active");
  expect(screen).not.toShow("10.000");
});
