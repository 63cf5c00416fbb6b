import {
  createVenueWithCard,
  openHomeScreen,
  openMenuItem,
  pressButton,
  pressButtons,
  screen,
  setNetworkMode,
  setTime,
  syncOfflineCharge,
  UNKNOWN_CARD,
} from "../support/index.js";

let venue, card;

async function syncCharges(stand, chargedCard, chargeCount) {
  const charges = [];
  while (charges.length < chargeCount) charges.push(await stand.buildCharge(chargedCard, 2000));
  await stand.syncOperations(charges);
}

async function openReview() {
  await openHomeScreen(venue.manager);
  await openMenuItem("Offline review");
}

beforeEach(async () => {
  ({ venue, card } = await createVenueWithCard({ balanceMinor: 1000 }));
});

describe("with 9 and 3 uncovered charges at two stands", () => {
  beforeEach(async () => {
    await syncCharges(venue.stand, card, 9);
    await syncCharges(await venue.addStand({ name: "Candles" }), card, 3);
    await openReview();
  });

  test("the confirmation states a group's count, total, stand and reason", async () => {
    await pressButton("Accept all (3)");

    expect(screen).toShow("Accept 3 movements totalling 6.000 JD?", /^Candles · Short balance/);
  });

  test("two presses accept the reason at every stand", async () => {
    await pressButtons("Accept all (12)", "Yes, accept");

    expect(screen).toShow("Nothing to review");
  });

  test("the activity log shows an accepted group", async () => {
    await pressButtons("Accept all (3)", "Yes, accept", "Back");

    await openMenuItem("Activity log");

    expect(screen).toShow(
      "Offline movements accepted together",
      /^Candles · Short balance · 3 movements · Maha/,
      "6.000",
    );
  });

  test("a charge that arrives during the confirmation stays in the review", async () => {
    await pressButton("Accept all (12)");
    await syncOfflineCharge(venue, card, 7500);

    await pressButton("Yes, accept");

    expect(screen).toShow("Mulled Drinks", /^Charge/, "7.500");
  });

  test("another manager's decision during the confirmation shows the new count", async () => {
    await pressButton("Accept all (12)");
    const [movement] = await venue.listMovements("review=pending");
    await venue.manager.bookCompensation("reversal", movement);

    await pressButton("Yes, accept");

    expect(screen).toShow(/^Some of these have just been decided/);
    expect(screen).toShow("Accept all (11)");
  });

  test("a lost response is reported as an unknown result", async () => {
    await pressButton("Accept all (12)");
    await setNetworkMode("responses_lost");

    await pressButton("Yes, accept");

    expect(screen).toShow(/^No answer arrived, so it isn't known whether this was saved/);
  });

  test("a group's screen counts down as its movements are decided", async () => {
    await pressButtons(/Candles/, "Accept");

    expect(screen).toShow("Accept all (2)");
  });
});

test.each([
  ["12:05", false, "This movement came first (15:05)."],
  ["12:15", false, "This movement came afterwards (15:15)."],
  [
    "12:05",
    true,
    "This movement says 15:05, but its phone's clock was set back, so it may have come afterwards.",
  ],
])(
  "a charge at %s UTC with isClockSetBack %s is compared with its card's hold",
  async (time, isClockSetBack, expectedText) => {
    await setTime("2027-01-07T12:10:00Z");
    await venue.holdCard(card);
    await setTime("2027-01-07T12:20:00Z");
    const fields = { createdAtDevice: `2027-01-07T${time}:00.000Z`, isClockSetBack };
    await venue.stand.syncOperations([await venue.stand.buildCharge(card, 500, fields)]);

    await openReview();

    expect(screen).toShow(`Card put on hold: 15:10. ${expectedText}`);
  },
);

describe("a charge that may be the previous guest's", () => {
  const fields = { earliestAt: "2027-01-07T12:00:00.000Z" };
  const buildCharge = (amountMinor) => venue.stand.buildCharge(card, amountMinor, fields);

  beforeEach(async () => {
    await venue.entrance.bookRefund(card, 1000);
    await venue.entrance.post(`/cards/${card.id}/return`);
    await setTime("2027-01-07T12:10:00Z");
    await venue.entrance.bookTopup(card, 5000, { acceptedTermsLang: "en" });
  });

  test("also shows its card's hold", async () => {
    await venue.holdCard(await venue.getCard(card));
    await venue.stand.syncOperations([await buildCharge(500)]);

    await openReview();

    expect(screen).toShow(/^The card passed to a new guest/, /^Card put on hold: 15:10/);
  });

  test("shows its shortfall on the item and in its group's confirmation", async () => {
    await venue.stand.syncOperations([await buildCharge(500), await buildCharge(6000)]);
    await openReview();

    await pressButton("Accept all (2)");

    expect(screen).toShow(/It was 1\.500 JD short\.$/);
    expect(screen).toShow(/balance didn't cover: 1\./);
  });
});

test.each([
  ["card", /Card A-0001 now holds/, "Put on hold"],
  ["movement", /Mulled Drinks/, "Movement"],
])("an item opens its %s", async (_, buttonName, expectedText) => {
  await syncOfflineCharge(venue, card, 2000);
  await openReview();

  await pressButton(buttonName);

  expect(screen).toShow(expectedText);
});

test("a top-up under review shows the effect of each decision", async () => {
  await venue.changeSettings({ maxBalanceMinor: 5000 });
  await venue.entrance.syncOperations([await venue.entrance.buildTopup(card, 5000)]);

  await openReview();

  expect(screen).toShow(
    "This top-up took the card over the maximum balance.",
    "Card A-0001 now holds",
    "6.000",
    "Accept: The top-up stays recorded. The card stays at 6.000 JD.",
    /^Reverse: 5.000 JD comes off the card/,
  );
});

describe("with 203 sync failures from one device", () => {
  beforeEach(async () => {
    const charge = await venue.stand.buildCharge(UNKNOWN_CARD, 500);
    await venue.stand.syncOperations(Array.from({ length: 203 }, (_, id) => ({ ...charge, id })));
    await openReview();
    await pressButton("Not recorded");
  });

  test("the newest one counts the omitted ones", () => {
    expect(screen).toShow(/Counted without details: 3\./);
  });

  test("two presses dismiss them all", async () => {
    await pressButtons("Mark all as settled (203)", "Remove");

    expect(screen).toShow("Everything was recorded");
  });
});
