import { fireEvent } from "@testing-library/react-native";
import { AUTO_DISMISSAL_DELAY_MS } from "../../../mobile/src/hooks/useAutoDismissal.js";
import {
  advanceTime,
  listCharges,
  pressButton,
  pressButtonAt,
  pressButtons,
  screen,
  tapCard,
  tapCardOnReader,
} from "../support/index.js";
import { CAKE, openStandWithPrices, TEA } from "../support/priceFlows.js";

function openQuickSale(options) {
  return openStandWithPrices({ isQuickSale: true, ...options });
}

async function sellTea(card) {
  await pressButton("Tea");
  await tapCard(card);
  await advanceTime(AUTO_DISMISSAL_DELAY_MS);
}

test("three sales of one drink take three presses", async () => {
  const { venue, card } = await openQuickSale();
  const pressSpy = jest.spyOn(fireEvent, "press");

  for (let saleIndex = 0; saleIndex < 3; saleIndex += 1) await sellTea(card);
  const pressCount = pressSpy.mock.calls.length;
  pressSpy.mockRestore();

  expect(pressCount).toBe(3);
  expect(await venue.getBalance(card)).toBe(10_000 - 3 * TEA.amountMinor);
});

test("another price joins the armed sale", async () => {
  const { venue, card } = await openQuickSale({ hasReader: true });

  await pressButtons("Tea", "Cake");
  await tapCardOnReader(card);

  expect(await listCharges(venue)).toMatchObject([{ amountMinor: 3250, items: [TEA, CAKE] }]);
});

test("clearing the sale disarms it", async () => {
  const { venue, card } = await openQuickSale({ hasReader: true });

  await pressButtons("Tea", "Clear the sale");
  await tapCardOnReader(card);

  expect(await listCharges(venue)).toEqual([]);
});

test("Undo is available after the result has closed by itself", async () => {
  const { venue, card } = await openQuickSale();
  await sellTea(card);

  await pressButton(/^Undo 1.250/);

  expect(await venue.getBalance(card)).toBe(10_000);
});

test("a press that was aimed at the closing result does not join the next sale", async () => {
  const { venue, card } = await openQuickSale();
  await sellTea(card);

  await pressButtonAt("Cake");
  await sellTea(card);

  expect(await venue.getBalance(card)).toBe(10_000 - 2 * TEA.amountMinor);
});

test("a result closes the menu that was opened over an armed sale", async () => {
  const { card } = await openQuickSale({ hasReader: true });
  await pressButtons("Tea", "Menu");

  await tapCardOnReader(card);

  expect(screen).toShow("Charged", "1.250");
  // The menu is a native modal, so it is visible even while Keypad is hidden.
  expect(screen.queryByText("Switch person", { includeHiddenElements: true })).toBeNull();
});

test("a refusal waits for the seller", async () => {
  const { card } = await openQuickSale({ balanceMinor: 1000 });

  await sellTea(card);

  expect(screen).toShow("Short balance");
});

test("a cash instruction waits for the seller", async () => {
  const { card } = await openQuickSale({ type: "night", balanceMinor: 1000 });
  await sellTea(card);

  await pressButton("Split: card + cash");
  await advanceTime(AUTO_DISMISSAL_DELAY_MS);

  expect(screen).toShow("Collect in cash", "0.250");
});

test("without Quick sale, a green result waits for the seller", async () => {
  const { card } = await openStandWithPrices();
  await pressButtons("Tea", "Arm");
  await tapCard(card);

  await advanceTime(AUTO_DISMISSAL_DELAY_MS);

  expect(screen).toShow("Charged", "1.250");
});
