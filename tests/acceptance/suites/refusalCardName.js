import {
  dismissResult,
  openEntrance,
  pressButton,
  pressButtons,
  screen,
  setNetworkMode,
  tapCard,
  topUpCard,
} from "../support/index.js";

let venue, card;

function changeCashier(changes) {
  return venue.manager.patch(`/staff/${venue.entrance.staffId}`, changes);
}

beforeEach(async () => {
  ({ venue, card } = await openEntrance());
});

describe("after a cashier has lost canRefund since the last sync", () => {
  beforeEach(() => changeCashier({ canRefund: false }));

  test("a refused refund names the card by its label", async () => {
    await tapCard(card);

    await pressButtons("Refund", /^Whole balance/, /^Confirm/);

    expect(screen).toShow(/^You aren't allowed to refund/);
    expect(screen).toShow("Card A-0001");
  });

  test("a refused return names the card by its label", async () => {
    await tapCard(card);

    await pressButtons("Return card", /^Confirm/);

    expect(screen).toShow(/^You aren't allowed to refund/);
    expect(screen).toShow("Card A-0001");
  });

  test("the undo list keeps the card's label after a refused refund", async () => {
    await topUpCard(card, "5");
    await pressButton("Done");
    await tapCard(card);

    await pressButtons("Refund", /^Whole balance/, /^Confirm/);
    await dismissResult();

    expect(screen).toShow("Undo 5.000 · 1:00 · Card A-0001");
  });
});

test("an undo without a connection names the card as its Undo button did", async () => {
  await topUpCard(card, "5");
  await pressButton("Done");
  await setNetworkMode("airplane");

  await pressButton(/^Undo 5.000/);

  expect(screen).toShow("Card A-0001");
});
