import {
  createVenueWithCard,
  enterTopup,
  fillFields,
  getButton,
  getTotals,
  openEntrance,
  openHomeScreen,
  pressButton,
  pressButtons,
  screen,
  tapCard,
} from "../support/index.js";

let venue, card;

test("a venue without an alias offers no transfer", async () => {
  ({ card } = await openEntrance());

  await enterTopup(card, "5");

  expect(screen).not.toShow("Transfer");
});

describe("a top-up by transfer", () => {
  async function confirmTransfer() {
    await pressButton("Done");
    await fillFields({ "Transfer reference": "771" });
    await pressButton(/^Confirm/);
  }

  beforeEach(async () => {
    ({ venue, card } = await createVenueWithCard());
    await venue.changeSettings({ bankTransferAlias: "WINTERMKT" });
    await openHomeScreen(venue.entrance);
    await enterTopup(card, "5");
    await pressButton("Transfer");
  });

  test("shows the guest the amount and the alias", () => {
    expect(screen).toShow("5.000", "JD", "Send it to this alias", "WINTERMKT");
  });

  test("counts in its own total", async () => {
    await confirmTransfer();

    expect(await getTotals(venue)).toMatchObject({ bankTransferTopupMinor: 5000 });
  });

  test("that is already on the card is refused without an instruction to repay", async () => {
    await venue.entrance.bookTopup(card, 5000, { method: "bank_transfer", slipRef: "771" });

    await confirmTransfer();

    expect(screen).toShow(/^This payment is already on the card/);
    expect(screen).not.toShow(/give the money back/);
  });
});

describe("a card with 10.000 paid in cash and 30.000 by terminal", () => {
  const HINT_TEXT = "Paid by terminal: refund the same way.";

  beforeEach(async () => {
    ({ venue, card } = await createVenueWithCard());
    await venue.entrance.bookTopup(card, 30_000, { method: "terminal", slipRef: "771" });
    await openHomeScreen(venue.entrance);
    await tapCard(card);
  });

  test("is refunded whole by terminal by default", async () => {
    await pressButtons("Refund", "Whole balance: 40.000 JD");
    await fillFields({ "Slip reference": "R77" });

    await pressButton("Confirm 40.000 JD");

    expect(await getTotals(venue)).toMatchObject({ terminalRefundMinor: 40_000 });
  });

  test("is refunded in cash if Cash was selected before the amount", async () => {
    await pressButtons("Refund", "Cash", "Whole balance: 40.000 JD", "Confirm 40.000 JD");

    expect(await getTotals(venue)).toMatchObject({ cashRefundMinor: 40_000 });
  });

  test("has Terminal preselected and explained on Return card", async () => {
    await pressButton("Return card");

    expect(screen).toShow(HINT_TEXT);
    expect(screen.getByRole("radio", { name: "Terminal" })).toBeChecked();
  });
});

describe("a cashier who cannot refund", () => {
  beforeEach(async () => {
    ({ venue, card } = await createVenueWithCard());
    await venue.manager.patch(`/staff/${venue.entrance.staffId}`, { canRefund: false });
    await openHomeScreen(venue.entrance);
    await tapCard(card);
  });

  test("has no Refund button", () => {
    expect(screen).not.toShow("Refund");
  });

  test("cannot return a card that has money to pay out", async () => {
    await pressButtons("Return card");

    expect(screen).toShow(/^You aren't allowed to refund/);
    expect(getButton(/^Confirm/)).toBeDisabled();
  });
});
