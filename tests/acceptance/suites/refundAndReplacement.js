import {
  advanceTime,
  fillFields,
  findLostCard,
  getButton,
  getTotals,
  openEntrance,
  pressButton,
  pressButtonAt,
  pressButtons,
  pressKeys,
  restoreInternet,
  screen,
  searchCards,
  setNetworkMode,
  SYNC_INTERVAL_MS,
  tapCard,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await openEntrance());
});

test("Refund is hidden after a sync sets refundsAllowed to false", async () => {
  await venue.changeSettings({ refundsAllowed: false });

  await advanceTime(SYNC_INTERVAL_MS);

  expect(screen).not.toShow("Refund");
});

describe("a refund", () => {
  beforeEach(async () => {
    await tapCard(card);
    await pressButton("Refund");
  });

  test("of the whole balance in cash ends on Show the guest", async () => {
    await pressButtons("Whole balance: 10.000 JD", "Confirm 10.000 JD", "English");

    expect(screen).toShow("10.000 JD refunded", "On your card", "0.000");
    expect(screen).toShow("Give the guest 10.000 JD in cash");
    expect(await getTotals(venue)).toMatchObject({ cashRefundMinor: 10_000 });
  });

  test("of a part by terminal records the slip reference", async () => {
    await pressKeys("4");
    await pressButton("Terminal");
    await fillFields({ "Slip reference": "R77" });
    await pressButton("Confirm 4.000 JD");

    expect(await venue.listMovements("type=refund")).toMatchObject([
      { amountMinor: 4000, method: "terminal", slipRef: "R77" },
    ]);
  });

  test("keeps its payout instruction after a double press on Confirm", async () => {
    await pressKeys("4");

    await pressButtonAt(/^Confirm/);
    await advanceTime(300);
    await pressButtonAt("Done");

    expect(screen).toShow("Give the guest 4.000 JD in cash");
  });

  test("is blocked above the balance", async () => {
    await pressKeys("10.001");

    expect(screen).toShow("The card doesn't hold that much.");
    expect(getButton(/^Confirm/)).toBeDisabled();
  });

  test("is blocked offline", async () => {
    await setNetworkMode("airplane");
    await pressKeys("4");

    expect(screen).toShow("A refund needs a connection.");
    expect(getButton(/^Confirm/)).toBeDisabled();
  });

  describe("whose response is lost", () => {
    beforeEach(async () => {
      await pressKeys("4");
      await setNetworkMode("responses_lost");
      await pressButton(/^Confirm/);
    });

    test("is shown as refused", () => {
      expect(screen).toShow("Not refunded", "4.000");
    });

    test("is cancelled when the connection returns", async () => {
      await restoreInternet();

      expect(await venue.getBalance(card)).toBe(10_000);
    });
  });
});

describe("Replace card", () => {
  test("finds a card by its UID tail, and shows its balance and movements", async () => {
    await findLostCard(card.uid.slice(-6));

    expect(screen).toShow("Check the movements with the guest", "Card A-0001", "Active", "10.000");
    expect(screen).toShow("Top-up", /Cash$/, "+10.000");
  });

  test("finds a held card by its label, and moves its balance to an active card", async () => {
    await venue.holdCard(card);
    const spareCard = await venue.addSpareCard();

    await findLostCard("A-00");
    await tapCard(spareCard);
    await pressButton("Replace the card");

    expect(await venue.getCard(spareCard)).toMatchObject({
      status: "active",
      balanceMinor: 10_000,
    });
  });

  test("confirms the current balance after a charge of the lost card", async () => {
    await findLostCard(card.uid);
    await venue.stand.bookCharge(card, 3000);

    await tapCard(await venue.addSpareCard());

    expect(screen).toShow("Move 7.000 JD to the new card?");
  });

  test("selects the new card", async () => {
    await findLostCard(card.uid);
    await tapCard(await venue.addSpareCard({ label: "S-1" }));

    await pressButton("Replace the card");

    expect(screen).toShow("Card S-1", "Active", "10.000");
  });

  test("changes nothing without the confirmation", async () => {
    await findLostCard(card.uid);
    await tapCard(await venue.addSpareCard());

    await pressButton("Go back");

    expect(await venue.getCard(card)).toMatchObject({ status: "active", balanceMinor: 10_000 });
  });

  test("refuses a new card that is in use", async () => {
    await findLostCard(card.uid);

    await tapCard(await venue.addActiveCard());

    expect(screen).toShow("This card is already in use. Take an unused one.");
  });

  test("needs a connection", async () => {
    await pressButton("Replace card");

    await setNetworkMode("airplane");

    expect(screen).toShow("Replacing a card needs a connection.");
  });
});

test("the entrance finds a lost card by a one-digit label", async () => {
  await venue.addActiveCard({ label: "3" });
  await pressButton("Replace card");

  await searchCards("3");

  expect(screen).toShow("Card 3");
});

test("Replace card skips the search when a held card is shown", async () => {
  await tapCard(await venue.holdCard(card));

  await pressButton("Replace card");

  expect(screen).toShow("Tap a spare card to move the balance to it");
});
