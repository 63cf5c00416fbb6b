import {
  advanceTime,
  chargeCard,
  openStand,
  pressButtonAt,
  pressElementAt,
  pressKeys,
  screen,
} from "../support/index.js";

const OTHER_POSITION = { x: 20, y: 20 };

async function pressArm() {
  await openStand();
  await pressKeys("5");
  await pressButtonAt("Arm");
}

async function pressSplit() {
  const { card } = await openStand({ type: "night", balanceMinor: 2000 });
  await chargeCard(card, "5");
  await pressButtonAt("Split: card + cash");
}

async function pressResult(amountText, title) {
  const { card } = await openStand();
  await chargeCard(card, amountText);
  await pressElementAt(screen.getByText(title));
}

const pressCharged = () => pressResult("3.5", "Charged");
const pressShortBalance = () => pressResult("50", "Short balance");

describe.each([
  ["Cancel after Arm", pressArm, "Cancel", "Arm"],
  ["Undo after Split", pressSplit, /^Undo/, "Undone"],
  ["a digit after Charged", pressCharged, "5", "5.000"],
  ["Undo after Charged", pressCharged, /^Undo/, "Undone"],
  ["Arm after Short balance", pressShortBalance, "Arm", "To pay"],
])("%s, at the same position,", (_title, pressFirstControl, secondButtonName, effectText) => {
  beforeEach(pressFirstControl);

  test("is ignored after 500 ms", async () => {
    await advanceTime(500);

    await pressButtonAt(secondButtonName);

    expect(screen).not.toShow(effectText);
  });

  test("takes effect after 700 ms", async () => {
    await advanceTime(700);

    await pressButtonAt(secondButtonName);

    expect(screen).toShow(effectText);
  });
});

test("a digit at another position takes effect at once after Charged", async () => {
  await pressCharged();

  await pressButtonAt("5", OTHER_POSITION);

  expect(screen).toShow("5.000");
});
