import {
  createVenueWithCard,
  dismissResult,
  listCharges,
  openHomeScreen,
  pressButton,
  pressButtons,
  pressKeys,
  screen,
  tapCard,
} from "../support/index.js";
import { CAKE, openStandWithPrices, TEA } from "../support/priceFlows.js";

describe("a typed amount beside an item", () => {
  beforeEach(async () => {
    await openStandWithPrices();
    await pressButton("Type an amount");
    await pressKeys("5");
    await pressButtons("Show the prices", "Tea");
  });

  test("is shown under the total", () => {
    expect(screen).toShow("6.250", "JD", "5.000 + Tea ×1");
  });

  test("is a line of the order on Armed", async () => {
    await pressButton("Arm");

    expect(screen).toShow("To pay", "6.250", "JD", "Tea ×1", "1.250", "Other amount", "5.000");
  });

  test("can be removed by itself", async () => {
    await pressButtons(/^Change the order/, "Remove the other amount", "Back");

    expect(screen).toShow("1.250", "JD", "Tea ×1");
  });
});

describe("an order after Short balance", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openStandWithPrices({ type: "night", balanceMinor: 4000 }));
    await pressButtons("Tea", "Tea", "Cake", "Arm");
    await tapCard(card);
  });

  test("is charged with one item less", async () => {
    await pressButtons("Change the order", "One less Tea", "Arm");
    await tapCard(card);

    const items = [TEA, CAKE].map((price) => ({ ...price, quantity: 1 }));
    expect(await listCharges(venue)).toMatchObject([{ amountMinor: 3250, items }]);
  });

  test("keeps its items in a split", async () => {
    await pressButton("Split: card + cash");

    expect(await listCharges(venue)).toMatchObject([{ amountMinor: 4000, items: [TEA, CAKE] }]);
  });

  test("is marked as not paid on Keypad", async () => {
    await dismissResult();

    expect(screen).toShow("4.500", "JD", "Not paid: Tea ×2 + Cake ×1");
  });
});

test("the manager's movement detail lists the items", async () => {
  const { venue, card } = await createVenueWithCard();
  await venue.stand.bookCharge(card, 2500, { items: [{ ...TEA, quantity: 2 }] });
  await openHomeScreen(venue.manager);

  await pressButton(/^(Charge|Tea ×2)$/);

  expect(screen).toShow("Order", "Tea ×2", "2.500");
});
