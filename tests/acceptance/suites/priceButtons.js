import {
  createVenueWithCard,
  device,
  fillAmountField,
  fillFields,
  listCharges,
  openHomeScreen,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  runUntilIdle,
  screen,
  setNetworkMode,
  tapCard,
} from "../support/index.js";

const PRICES = [
  { name: "Tea", amountMinor: 1250 },
  { name: "Cake", amountMinor: 2000 },
];

async function openStandWithPrices(prices = PRICES) {
  const fixture = await createVenueWithCard();
  const { stand } = fixture.venue;
  await stand.put(`/stands/${stand.standId}/prices`, { prices });
  await openHomeScreen(stand);
  return fixture;
}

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

  expect(await listCharges(venue)).toMatchObject([{ amountMinor: 1250, note: "Tea" }]);
});

test("prices add up and fill the note after an offline cold start", async () => {
  const { venue, card } = await openStandWithPrices();
  await setNetworkMode("airplane");
  await restartAndUnlock();

  await pressButtons(/^Tea \d/, /^Tea \d/, "Cake", "Arm");
  await tapCard(card);
  await setNetworkMode("online");

  expect(await listCharges(venue)).toMatchObject([{ amountMinor: 4500, note: "Tea ×2 · Cake" }]);
});

test("a new price appears on Keypad", async () => {
  await openStand();

  await addPrice("Water");
  await pressButton("Back");

  expect(screen).toShow("Water", "0.750", "Arm");
});

test("removing the last price restores the plain keypad", async () => {
  await openStandWithPrices(PRICES.slice(0, 1));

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
  await openStandWithPrices(
    Array.from({ length: 24 }, (_, index) => ({ name: `Item ${index}`, amountMinor: 100 })),
  );

  await openMenuItem("Price buttons");

  expect(screen).toShow(/^The limit is 24 prices/);
  expect(screen).not.toShow("Add a price");
});
