import {
  advanceTime,
  device,
  fillAmountField,
  fillFields,
  listCharges,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  runUntilIdle,
  screen,
  setNetworkMode,
  SYNC_INTERVAL_MS,
  tapCard,
} from "../support/index.js";
import { CAKE, openStandWithPrices, putPrices, TEA } from "../support/priceFlows.js";

async function addPrice(name) {
  await openMenuItem("Price buttons");
  await pressButton("Add a price");
  await fillFields({ Item: name });
  await fillAmountField("Price", "0.75");
  await pressButton("Save");
}

test("a one-item sale is two touches and a tap", async () => {
  const { venue, card } = await openStandWithPrices();

  await pressButtons("Tea", "Arm");
  await runUntilIdle(() => device.controls.tapCardOnPhone(card.uid));

  expect(await listCharges(venue)).toMatchObject([
    { amountMinor: 1250, items: [{ ...TEA, quantity: 1 }] },
  ]);
});

test("prices add up and are sent as items after an offline cold start", async () => {
  const { venue, card } = await openStandWithPrices();
  await setNetworkMode("airplane");
  await restartAndUnlock();

  await pressButtons(/^Tea \d/, /^Tea \d/, "Cake", "Arm");
  await tapCard(card);
  await setNetworkMode("online");

  expect(await listCharges(venue)).toMatchObject([
    {
      amountMinor: 4500,
      note: null,
      items: [
        { ...TEA, quantity: 2 },
        { ...CAKE, quantity: 1 },
      ],
    },
  ]);
});

test("another phone's price change updates the open sale", async () => {
  const { venue } = await openStandWithPrices();
  await pressButtons("Tea", "Tea");

  await putPrices(venue, [{ ...TEA, amountMinor: 2000 }]);
  await advanceTime(SYNC_INTERVAL_MS);

  expect(screen).toShow("4.000", "JD", "Tea ×2");
});

describe("saving a renamed price", () => {
  let venue;

  beforeEach(async () => {
    ({ venue } = await openStandWithPrices());
    await pressButtons("Tea", "Tea");
    await openMenuItem("Price buttons");
    await pressButton("Tea");
    await fillFields({ Item: "Mint tea" });
  });

  test("updates the open sale", async () => {
    await pressButtons("Save", "Back");

    expect(screen).toShow("2.500", "JD", "Mint tea ×2");
  });

  test("keeps another phone's change of a different price", async () => {
    await putPrices(venue, [TEA, { ...CAKE, amountMinor: 3000 }]);

    await pressButton("Save");

    expect(screen).toShow("Mint tea", "1.250", "Cake", "3.000");
  });

  test("is refused after another phone's change of that price", async () => {
    await putPrices(venue, [{ ...TEA, amountMinor: 1500 }, CAKE]);

    await pressButton("Save");

    expect(screen).toShow(/^Not saved: another phone has just changed the prices/);
  });
});

test("a new price appears on Keypad", async () => {
  await openStand();

  await addPrice("Water");
  await pressButton("Back");

  expect(screen).toShow("Water", "0.750", "Arm");
});

test("removing the last price restores the plain keypad", async () => {
  await openStandWithPrices({ prices: [TEA] });

  await openMenuItem("Price buttons");
  await pressButtons("Tea", "Remove this price", "Back");

  expect(screen).toShow("1", "2", "3");
});

test("a second price with the same name is refused", async () => {
  await openStandWithPrices();

  await addPrice("Tea");

  expect(screen).toShow("There is already a price with this name.");
});

test("adding a price needs a connection", async () => {
  await openStand();
  await setNetworkMode("airplane");

  await addPrice("Water");

  expect(screen).toShow(/^This needs a connection/);
});

test("a 25th price cannot be added", async () => {
  await openStandWithPrices({
    prices: Array.from({ length: 24 }, (_, index) => ({ name: `Item ${index}`, amountMinor: 100 })),
  });

  await openMenuItem("Price buttons");

  expect(screen).toShow(/^The limit is 24 prices/);
  expect(screen).not.toShow("Add a price");
});
