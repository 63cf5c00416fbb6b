import {
  chargeCard,
  device,
  getBackgroundColor,
  getButton,
  openEntrance,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  RESULT_COLORS,
  screen,
} from "../support/index.js";

const PANEL_COLORS = { light: "#FFFFFF", dark: "#1E293B" };

describe("the appearance", () => {
  test.each([
    ["market", "light"],
    ["night", "dark"],
  ])("of a %s venue is %s", async (type, appearanceName) => {
    await openStand({ type });

    expect(getBackgroundColor("7")).toBe(PANEL_COLORS[appearanceName]);
  });

  test("selected on a phone replaces the venue's, also after a restart", async () => {
    await openStand({ type: "night" });
    await openMenuItem("Settings");
    await pressButton("Light");

    await restartAndUnlock();

    expect(getBackgroundColor("7")).toBe(PANEL_COLORS.light);
  });

  test("does not change the colour of a result", async () => {
    const { card } = await openStand({ type: "night" });

    await chargeCard(card, "3");

    expect(getBackgroundColor("Charged")).toBe(RESULT_COLORS.green);
  });
});

test.each([
  ["3", "success"],
  ["30", "refusal"],
])("a charge of %s on a balance of 10 plays the %s sound", async (amountText, soundName) => {
  const { card } = await openStand();

  await chargeCard(card, amountText);

  expect(device.adapters.sounds.playedNames).toEqual([soundName]);
});

test("a muted phone vibrates without a sound", async () => {
  const { card } = await openStand();
  await pressButtons("Menu", "Settings", "Sounds", "Back");

  await chargeCard(card, "3");

  expect(device.adapters.sounds.playedNames).toEqual([]);
  expect(device.adapters.haptics.patterns).toEqual(["success"]);
});

test("Quick sale is off on a new stand phone", async () => {
  await openStand();

  await openMenuItem("Settings");

  expect(getButton("Quick sale")).not.toBeChecked();
});

test("the entrance has no Quick sale setting", async () => {
  await openEntrance();

  await openMenuItem("Settings");

  expect(screen).toShow("Sounds");
  expect(screen).not.toShow("Quick sale");
});
