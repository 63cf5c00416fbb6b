import { MAX_AMOUNT_MINOR } from "@naqra/domain/amount";
import { createSaleStore } from "../../../mobile/src/stores/createSaleStore.js";
import { BACKSPACE_KEY } from "../../../mobile/src/utils/amountInput.js";

const TEA = { name: "Tea", amountMinor: 750 };
const CAKE = { name: "Cake", amountMinor: 2000 };

let getState;

function pressKeys(keys) {
  for (const key of keys) getState().pressKey(key, 3);
}

function addItems(...prices) {
  for (const price of prices) getState().addItem(price);
}

function armSale(options) {
  return getState().armSale("JOD", options);
}

function recordCharge(errorCode) {
  getState().recordResult({ operation: { type: "charge" }, errorCode });
}

beforeEach(() => {
  ({ getState } = createSaleStore());
});

describe("an armed charge", () => {
  test("has one item per price, and adds the typed amount to the total", () => {
    addItems(TEA, CAKE, TEA);
    pressKeys("1.005");

    expect(armSale()).toEqual({
      amountMinor: 4505,
      items: [
        { ...TEA, quantity: 2 },
        { ...CAKE, quantity: 1 },
      ],
    });
  });

  test("omits an item of quantity 0", () => {
    addItems(TEA, CAKE);

    getState().changeQuantity(TEA, -1);

    expect(armSale().items).toEqual([{ ...CAKE, quantity: 1 }]);
  });

  test("limits a quantity to 999", () => {
    getState().changeQuantity(TEA, 1000);

    expect(armSale().items).toEqual([{ ...TEA, quantity: 999 }]);
  });

  test("drops outer spaces and half a surrogate pair from the note", () => {
    pressKeys("5");

    getState().setNote(" no sugar 🍵".slice(0, -1));

    expect(armSale().note).toBe("no sugar");
  });

  test("is refused above the largest amount", () => {
    addItems({ name: "Carpet", amountMinor: MAX_AMOUNT_MINOR }, TEA);

    expect(armSale()).toBeNull();
  });

  test("is returned once", () => {
    pressKeys("5");
    armSale();

    const charges = [getState().takeArmedCharge(), getState().takeArmedCharge()];

    expect(charges).toEqual([{ amountMinor: 5000 }, null]);
  });
});

test("Delete removes typed digits before the last item", () => {
  pressKeys("5");
  addItems(TEA, CAKE);

  pressKeys([BACKSPACE_KEY, BACKSPACE_KEY]);

  expect(armSale()).toEqual({ amountMinor: 750, items: [{ ...TEA, quantity: 1 }] });
});

test("a successful charge clears the draft", () => {
  addItems(TEA);
  pressKeys("5");

  recordCharge(null);

  expect(getState().draft).toEqual({ amountText: "", items: [], note: "" });
});

describe.each([
  ["a return to Keypad", () => getState().resumeSale()],
  ["a refusal", () => recordCharge("card_on_hold")],
])("an amount typed before %s", (_title, interruptSale) => {
  beforeEach(() => {
    pressKeys("75");
    interruptSale();
  });

  test("can be armed again", () => {
    expect(armSale().amountMinor).toBe(75_000);
  });

  test("is replaced by the next digits", () => {
    pressKeys("0.75");

    expect(armSale().amountMinor).toBe(750);
  });

  test("is replaced by the next price", () => {
    addItems(TEA);

    expect(armSale().amountMinor).toBe(750);
  });

  test("can be corrected with Delete", () => {
    pressKeys([BACKSPACE_KEY, "4"]);

    expect(armSale().amountMinor).toBe(74_000);
  });
});

describe("an order", () => {
  beforeEach(() => addItems(TEA, TEA));

  test("continues after a return to Keypad", () => {
    getState().resumeSale();

    addItems(CAKE);

    expect(armSale().amountMinor).toBe(3500);
  });

  test("is replaced by the next price after another screen interrupted its quick sale", () => {
    armSale({ isQuickArmed: true });
    getState().resumeSale();

    addItems(CAKE);

    expect(armSale().amountMinor).toBe(2000);
  });

  test("is replaced by the next price after a refusal", () => {
    recordCharge("short_balance");

    addItems(CAKE);

    expect(armSale().amountMinor).toBe(2000);
  });

  test("continues after a refusal once a line is changed", () => {
    recordCharge("short_balance");
    getState().changeQuantity(TEA, -1);

    addItems(CAKE);

    expect(armSale().amountMinor).toBe(2750);
  });

  test("takes a changed price", () => {
    getState().applyPrices([{ ...TEA, amountMinor: 1000 }]);

    expect(armSale().amountMinor).toBe(2000);
  });

  test("keeps its armed amount when a price changes", () => {
    armSale();

    getState().applyPrices([{ ...TEA, amountMinor: 1000 }]);

    expect(getState().takeArmedCharge().amountMinor).toBe(1500);
  });

  test("follows a renamed price", () => {
    const newPrice = { name: "Mint tea", amountMinor: 1000 };

    getState().replaceItemPrice({ oldPrice: TEA, newPrice });

    expect(armSale().items).toEqual([{ ...newPrice, quantity: 2 }]);
  });

  test("loses the line of a removed price", () => {
    getState().replaceItemPrice({ oldPrice: TEA, newPrice: null });

    expect(getState().draft.items).toEqual([]);
  });

  test.each([
    ["a key", false, () => pressKeys("1")],
    ["a changed price", false, () => getState().applyPrices([{ ...TEA, amountMinor: 1000 }])],
    ["a return to Keypad", false, () => getState().resumeSale()],
    ["a refusal", false, () => recordCharge("card_on_hold")],
    ["a sync with the same prices", true, () => getState().applyPrices([TEA, CAKE])],
  ])("that is a quick sale is armed after %s: %s", (_title, isQuickArmed, performAction) => {
    armSale({ isQuickArmed: true });

    performAction();

    expect(getState().isQuickArmed).toBe(isQuickArmed);
  });
});
