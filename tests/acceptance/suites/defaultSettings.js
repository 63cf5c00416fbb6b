import {
  armCharge,
  chargeCard,
  enterTopup,
  listButtonNames,
  listScreenTexts,
  openEntrance,
  openMenuItem,
  openStand,
  pressButton,
  screen,
  setNetworkMode,
  tapCard,
  topUpCard,
} from "../support/index.js";

// A new market has no tips, deposit, bank transfers, offline allowance, splits or free credit.
const DISABLED_FEATURE_PATTERN = /\btips?\b|deposit|transfer|just topped up|split|free credit/i;

function listDisabledFeatureTexts() {
  const texts = [...listScreenTexts(), ...listButtonNames()];
  return texts.filter((text) => DISABLED_FEATURE_PATTERN.test(text));
}

describe("a stand of a new market sees no disabled feature", () => {
  let card;

  beforeEach(async () => {
    ({ card } = await openStand());
  });

  test("in the menu", async () => {
    await pressButton("Menu");

    expect(screen).toShow(
      "Check card",
      "Today at this stand",
      "My statement",
      "Price buttons",
      "Settings",
      "Switch person",
    );
    expect(listDisabledFeatureTexts()).toEqual([]);
  });

  test("on an armed sale", async () => {
    await armCharge("3.5");

    expect(screen).toShow("To pay");
    expect(listDisabledFeatureTexts()).toEqual([]);
  });

  test("on an offline short balance", async () => {
    await setNetworkMode("airplane");

    await chargeCard(card, "11");

    expect(screen).toShow("Short balance");
    expect(listDisabledFeatureTexts()).toEqual([]);
  });

  test("on its statement", async () => {
    await openMenuItem("My statement");

    expect(screen).toShow("Still owed");
    expect(listDisabledFeatureTexts()).toEqual([]);
  });
});

describe("the entrance of a new market sees no disabled feature", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openEntrance());
  });

  test("in the terms", async () => {
    await tapCard(await venue.addSpareCard());
    await pressButton("English");

    expect(screen).toShow("Card terms");
    expect(listDisabledFeatureTexts()).toEqual([]);
  });

  test("on Top up", async () => {
    await enterTopup(card, "10");

    expect(screen).toShow("Cash", "Terminal");
    expect(listDisabledFeatureTexts()).toEqual([]);
  });

  test("on Show the guest", async () => {
    await topUpCard(card, "10");
    await pressButton("English");

    expect(screen).toShow("10.000 JD added");
    expect(listDisabledFeatureTexts()).toEqual([]);
  });

  test.each(["Refund", "Return card"])("on %s", async (buttonName) => {
    await tapCard(card);
    await pressButton(buttonName);

    expect(screen).toShow("Cash", "Terminal");
    expect(listDisabledFeatureTexts()).toEqual([]);
  });
});
