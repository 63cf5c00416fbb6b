import { replacePrice } from "../../../mobile/src/utils/priceList.js";

const TEA = { name: "Tea", amountMinor: 750 };
const REPRICED_TEA = { name: "Tea", amountMinor: 1000 };
const CAKE = { name: "Cake", amountMinor: 2000 };
const WATER = { name: "Water", amountMinor: 500 };

test.each([
  ["adds a price", null, WATER, [TEA, CAKE, WATER]],
  ["changes an amount", TEA, REPRICED_TEA, [REPRICED_TEA, CAKE]],
  ["renames a price", TEA, WATER, [WATER, CAKE]],
  ["removes a price", TEA, null, [CAKE]],
  ["accepts a repeated addition", null, CAKE, [TEA, CAKE]],
  ["accepts a repeated change", REPRICED_TEA, TEA, [TEA, CAKE]],
  ["accepts a repeated rename", WATER, TEA, [TEA, CAKE]],
  ["accepts a repeated removal", WATER, null, [TEA, CAKE]],
])("replacePrice %s", (_title, oldPrice, newPrice, expectedPrices) => {
  expect(replacePrice([TEA, CAKE], { oldPrice, newPrice })).toEqual(expectedPrices);
});

test.each([
  ["a change of a price that has changed", REPRICED_TEA, WATER, "prices_changed"],
  ["a change of a removed price", WATER, { ...WATER, amountMinor: 600 }, "prices_changed"],
  ["the removal of a price that has changed", REPRICED_TEA, null, "prices_changed"],
  ["an addition with a name in use", null, REPRICED_TEA, "duplicate_price"],
  ["a rename to a name in use", CAKE, TEA, "duplicate_price"],
])("replacePrice refuses %s", (_title, oldPrice, newPrice, code) => {
  expect(() => replacePrice([TEA, CAKE], { oldPrice, newPrice })).toThrow(
    expect.objectContaining({ code }),
  );
});
