import {
  chargeCard,
  dismissResult,
  doublePressButton,
  getTotals,
  openStand,
  pressButton,
  pressButtons,
  screen,
  setNetworkMode,
} from "../support/index.js";

const SPLIT = "Split: card + cash";

async function openShortBalance(options) {
  const fixture = await openStand({ type: "night", balanceMinor: 2000, ...options });
  await chargeCard(fixture.card, "5");
  return fixture;
}

test.each([
  ["at a market", { type: "market" }],
  ["when the setting is off", { settings: { splitPaymentAllowed: false } }],
  ["for an empty card", { balanceMinor: 0 }],
])("a split is not offered %s", async (_title, options) => {
  await openShortBalance(options);

  expect(screen).toShow("Short balance");
  expect(screen).not.toShow(SPLIT);
});

test("a double press books one split", async () => {
  const { venue } = await openShortBalance();

  await doublePressButton(SPLIT);

  expect(await getTotals(venue)).toMatchObject({ chargedMinor: 2000, cashPartMinor: 3000 });
});

test("a split is refused when the balance has changed", async () => {
  const { venue, card } = await openShortBalance();
  await venue.entrance.bookTopup(card, 1000);

  await pressButton(SPLIT);

  expect(screen).toShow("Not charged", "5.000", "JD", /^The balance has just changed/);
  expect(await getTotals(venue)).toMatchObject({ chargedMinor: 0, cashPartMinor: 0 });
});

test("a split's Undo names the whole amount", async () => {
  await openShortBalance();

  await pressButton(SPLIT);
  await dismissResult();

  expect(screen).toShow("Undo 5.000 1:00");
});

test("undoing a split says how much cash to return", async () => {
  const { venue } = await openShortBalance();

  await pressButtons(SPLIT, /^Undo/);

  expect(screen).toShow("Cash to give back", "3.000", "JD", "Back on the card", "2.000");
  expect(screen).toShow("Balance left", "2.000", "JD", "Give the guest 3.000 JD back in cash.");
  expect(await getTotals(venue)).toMatchObject({ chargedMinor: 0, cashPartMinor: 0 });
});

describe("an offline split", () => {
  let venue;

  beforeEach(async () => {
    ({ venue } = await openShortBalance());
    await setNetworkMode("airplane");
    await pressButton(SPLIT);
  });

  test("books both parts on reconnection", async () => {
    await setNetworkMode("online");

    expect(await getTotals(venue)).toMatchObject({ chargedMinor: 2000, cashPartMinor: 3000 });
  });

  test("is listed at the outlet with its cash", async () => {
    await dismissResult();
    await pressButton("Tonight at this outlet");

    expect(screen).toShow("Charged tonight · 1 sale", "2.000", "JD");
    expect(screen).toShow(/plus 3\.000 JD in cash$/);
  });

  test("leaves no sale at the outlet after its undo", async () => {
    await pressButton(/^Undo/);
    await dismissResult();
    await pressButton("Tonight at this outlet");

    expect(screen).toShow("Charged tonight · 0 sales", "0.000");
  });
});
