import {
  createVenueWithCard,
  fillAmountField,
  fillFields,
  openDashboard,
  openHomeScreen,
  pressButton,
  pressButtons,
  screen,
  setNetworkMode,
} from "../support/index.js";

let venue, card;

/** The top-up is 10.000, of which 3.500 is spent. */
async function enterCorrection(amountText) {
  ({ venue, card } = await createVenueWithCard());
  await venue.stand.bookCharge(card, 3500);
  await openHomeScreen(venue.manager);
  await pressButtons("Top-up", "Correct amount");
  await fillAmountField("Amount actually paid", amountText);
  await fillFields({ Reason: "Extra zero" });
}

test("a correction warns beforehand that the card goes negative", async () => {
  await enterCorrection("1");

  expect(screen).toShow(/^The card goes negative: it will owe 2.500 JD/);
});

test("a correction retried after a lost response is booked once", async () => {
  await enterCorrection("5");
  await setNetworkMode("responses_lost");
  await pressButton("Confirm correction");
  await setNetworkMode("online");

  await pressButton("Confirm correction");

  expect(screen).toShow("Top-up corrected");
  expect(await venue.getBalance(card)).toBe(1500);
});

async function submitEditedRetry() {
  await enterCorrection("5");
  await setNetworkMode("responses_lost");
  await pressButton("Confirm correction");
  await setNetworkMode("online");
  await fillFields({ Reason: "Paid less" });
  await pressButton("Confirm correction");
}

test("an edited retry after a lost response says that the first correction applies", async () => {
  await submitEditedRetry();

  expect(screen).toShow(/^An earlier attempt was already saved/);
  expect(await venue.getBalance(card)).toBe(1500);
});

test("Back asks nothing once the first correction is known to be saved", async () => {
  await submitEditedRetry();

  await pressButton("Back");

  expect(screen).toShow("This movement was taken back");
});

describe("the instruction to give cash back", () => {
  const INSTRUCTION = /give back the cash/;

  beforeEach(async () => {
    ({ venue } = await openDashboard());
    await pressButtons("Top-up", "Reverse");
    await fillFields({ Reason: "Wrong card" });
  });

  test("is absent before the reversal is booked", () => {
    expect(screen).not.toShow(INSTRUCTION);
  });

  test("follows this phone's reversal", async () => {
    await pressButton("Confirm reversal");

    expect(screen).toShow(INSTRUCTION);
  });

  test("is absent when the entrance undid the top-up first", async () => {
    const [topup] = await venue.listMovements();
    await venue.entrance.bookCompensation("topup_void", topup);

    await pressButton("Confirm reversal");

    expect(screen).toShow("This movement was taken back");
    expect(screen).not.toShow(INSTRUCTION);
  });
});
