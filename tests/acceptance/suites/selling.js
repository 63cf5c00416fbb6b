import { AccessibilityInfo } from "react-native";
import {
  advanceTime,
  armCharge,
  chargeCard,
  DAY_MS,
  device,
  dismissResult,
  doublePressButton,
  fillFields,
  getBackgroundColor,
  getButton,
  listCharges,
  openStand,
  pressButton,
  pressKeys,
  RESULT_COLORS,
  runUntilIdle,
  screen,
  suspendApp,
  tapCardOnReader,
  UNKNOWN_CARD,
} from "../support/index.js";

describe("Keypad", () => {
  test("disables Arm at 0", async () => {
    await openStand();

    await pressKeys("0.0");

    expect(getButton("Arm")).toBeDisabled();
  });

  test("re-renders no key on a key press", async () => {
    await openStand();
    // A render gives an element a new props object.
    const listKeyProps = () => screen.getAllByLabelText(/^\d$/).map((key) => key.props);
    const initialProps = listKeyProps();

    await pressKeys("7");

    expect(screen).toShow("7.000");
    expect(listKeyProps().filter((props) => initialProps.includes(props))).toHaveLength(10);
  });

  test("charges 3.5 as 350 agorot at an ILS venue", async () => {
    const { venue, card } = await openStand({ currency: "ILS" });

    await chargeCard(card, "3.5");

    expect(screen).toShow("Charged", "3.50", "₪", "Balance left", "96.50");
    expect(await venue.getBalance(card)).toBe(9650);
  });

  test("stores the note with the charge", async () => {
    const { venue, card } = await openStand();

    await pressButton("Add a note");
    await fillFields({ Note: "No sugar" });
    await chargeCard(card, "5");

    expect(await listCharges(venue)).toMatchObject([{ amountMinor: 5000, note: "No sugar" }]);
  });
});

describe("one arming", () => {
  test("accepts one read, however often the card is tapped or Arm is pressed", async () => {
    const { venue, card } = await openStand({ hasReader: true });
    await pressKeys("1");
    await doublePressButton("Arm");

    await runUntilIdle(() => {
      device.controls.tapCardOnReader(card.uid);
      device.controls.tapCardOnReader(card.uid);
    });
    await tapCardOnReader(card);
    await dismissResult();
    await tapCardOnReader(card);

    expect(await venue.getBalance(card)).toBe(9000);
  });

  test("accepts no read after Cancel", async () => {
    const { venue, card } = await openStand({ hasReader: true });
    await armCharge("1");

    await pressButton("Cancel");
    await tapCardOnReader(card);

    expect(await listCharges(venue)).toEqual([]);
  });
});

const REFUSAL = { color: "red", vibration: "error", sound: "refusal", balanceMinor: 10_000 };

test.each([
  {
    title: "Charged",
    color: "green",
    vibration: "success",
    sound: "success",
    balanceMinor: 0,
    nextStep: "Hand the order to the guest",
  },
  {
    title: "Short balance",
    color: "amber",
    vibration: "warning",
    sound: "refusal",
    balanceMinor: 9999,
    nextStep: "Send the guest to the entrance to top up",
    changeCard: (venue, card) => venue.stand.bookCharge(card, 1),
  },
  {
    ...REFUSAL,
    title: "Expired",
    nextStep: "Send the guest to the entrance: a top-up renews it",
    changeCard: () => suspendApp(31 * DAY_MS),
  },
  {
    ...REFUSAL,
    title: "On hold",
    nextStep: "Send the guest to the entrance",
    changeCard: (venue, card) => venue.holdCard(card),
  },
  {
    ...REFUSAL,
    title: "Replaced",
    balanceMinor: 0,
    nextStep: "Ask for the new card, or send the guest to the entrance",
    changeCard: (venue, card) => venue.replaceCard(card),
  },
  {
    ...REFUSAL,
    title: "Not activated",
    nextStep: "Send the guest to the entrance to activate it",
    getOtherCard: (venue) => venue.addSpareCard(),
  },
  {
    ...REFUSAL,
    title: "Not this venue",
    nextStep: "Send the guest to the entrance for a card",
    getOtherCard: () => UNKNOWN_CARD,
  },
])("Result $title is $color, with its feedback, next step and announcement", async (row) => {
  const { venue, card } = await openStand();
  await row.changeCard?.(venue, card);

  await chargeCard((await row.getOtherCard?.(venue)) ?? card, "10");

  expect(getBackgroundColor(row.title)).toBe(RESULT_COLORS[row.color]);
  expect(screen).toShow(row.nextStep);
  expect(device.adapters.haptics.patterns).toEqual([row.vibration]);
  expect(device.adapters.sounds.playedNames).toEqual([row.sound]);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(`^${row.title}\\. .+\\. ${row.nextStep}$`)],
  ]);
  expect(await venue.getBalance(card)).toBe(row.balanceMinor);
});

describe("Undo on Keypad", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openStand());
    await chargeCard(card, "3.5");
    await advanceTime(20_000);
    await dismissResult();
  });

  test("continues the countdown of the dismissed result", () => {
    expect(screen).toShow("Undo 3.500 0:40");
  });

  test("counts the time spent in the background", async () => {
    await suspendApp(30_000);
    await advanceTime(1000);

    expect(screen).toShow("Undo 3.500 0:09");
  });

  test("credits the card once on a double press", async () => {
    await doublePressButton(/^Undo/);

    expect(screen).toShow("Undone");
    expect(await venue.getBalance(card)).toBe(10_000);
  });

  test("does nothing once the window has passed in the background", async () => {
    await suspendApp(41_000);

    await pressButton(/^Undo/);

    expect(screen).not.toShow(/^Undo/);
    expect(await venue.getBalance(card)).toBe(6500);
  });

  describe("after the manager's reversal", () => {
    beforeEach(async () => {
      const [charge] = await listCharges(venue);
      await venue.manager.bookCompensation("reversal", charge);
      await pressButton(/^Undo/);
    });

    test("is refused", () => {
      expect(screen).toShow("Not undone", "3.500", "JD", "It has already been undone or reversed.");
    });

    test("is not offered again", async () => {
      await dismissResult();

      expect(screen).not.toShow(/^Undo/);
    });
  });
});
