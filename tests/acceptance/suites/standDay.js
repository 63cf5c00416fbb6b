import {
  advanceTime,
  chargeCard,
  countTexts,
  device,
  dismissResult,
  openStand,
  pressButton,
  restartAndUnlock,
  screen,
  setNetworkMode,
  SYNC_INTERVAL_MS,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await openStand());
});

test("a sale sends one request", async () => {
  const { requestPaths } = device.transport;
  const previousRequestCount = requestPaths.length;

  await chargeCard(card, "1");
  await dismissResult();

  expect(requestPaths.slice(previousRequestCount)).toEqual(["/movements"]);
});

test("a sync adds another device's sale to the open screen, with its items and card", async () => {
  await pressButton("Today at this stand");
  const items = [{ name: "Tea", amountMinor: 750, quantity: 2 }];
  await venue.stand.bookCharge(card, 1500, { items });

  await advanceTime(SYNC_INTERVAL_MS);

  expect(screen).toShow("Tea ×2", /^15:00 · .+\sCard A-0001$/, "1.500");
});

test("an undone sale is marked, and its undo has a negative amount", async () => {
  const charge = await venue.stand.bookCharge(card, 1500);
  await venue.stand.bookCompensation("undo", charge);

  await pressButton("Today at this stand");

  expect(screen).toShow("Undo", /^15:00/, "−1.500", "Charge", /^15:00/, "Undone", "1.500");
});

test("the latest 20 movements and Earlier sales add up to the total", async () => {
  for (let index = 0; index < 22; index += 1) await venue.stand.bookCharge(card, 100);

  await pressButton("Today at this stand");

  expect(screen).toShow("Charged today · 22 sales", "2.200");
  expect(countTexts("0.100")).toBe(20);
  expect(screen).toShow("Earlier sales", "0.200");
});

test("an offline restart shows the total and the time of the last sync", async () => {
  await chargeCard(card, "1");
  await dismissResult();
  await setNetworkMode("airplane");
  await advanceTime(120_000);
  await restartAndUnlock();

  await pressButton("Today at this stand");

  expect(screen).toShow("Charged today · 1 sale", "1.000", "JD", /^Updated 15:00\. Since then/);
});
