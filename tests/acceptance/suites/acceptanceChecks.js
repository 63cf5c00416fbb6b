import { fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  advanceTime,
  chargeCard,
  countCash,
  countTexts,
  createVenueWithCard,
  enterTopup,
  fillFields,
  findLostCard,
  getBackgroundColor,
  getSharedCsvLines,
  killApp,
  launchAndUnlock,
  launchApp,
  openEntrance,
  openStand,
  openStandWithQueue,
  pressButton,
  pressButtons,
  RESULT_COLORS,
  screen,
  server,
  setNetworkMode,
  setTime,
  signIn,
  submitStandSetup,
  SYNC_INTERVAL_MS,
  syncSellingDevices,
  tapCard,
} from "../support/index.js";

/** On an iPhone, the entrance presses "Read card" before a tap. */
const SCAN_PRESS_COUNT = Platform.OS === "ios" ? 1 : 0;

// Each check asserts its press count in release 1.0, which a venue with default settings must not
// exceed. The count includes every key, and so the 6 digits of the PIN.
let pressSpy;

beforeEach(() => {
  pressSpy = jest.spyOn(fireEvent, "press");
});

afterEach(() => pressSpy.mockRestore());

async function setUpFirstStand(pin) {
  const venue = await server.createEmptyVenue();
  await launchApp();
  await signIn(venue);
  await pressButton("New stand");
  await submitStandSetup({ standName: "Mulled Drinks", pin });
}

async function enterTerminalTopup() {
  const fixture = await openEntrance({
    entersPin: true,
    balanceMinor: 0,
    settings: { validityDays: 10 },
  });
  await enterTopup(fixture.card, "10");
  await pressButton("Terminal");
  return fixture;
}

test("acceptance check 1: a new stand with a 6-digit PIN opens Keypad", async () => {
  await setUpFirstStand("246810");

  expect(screen).toShow("Mulled Drinks", "Seller: Rania");
  expect(screen).toShow("Arm");
  expect(pressSpy).toHaveBeenCalledTimes(3);
});

test("acceptance check 1: a 5-digit PIN is rejected", async () => {
  await setUpFirstStand("24681");

  expect(screen).toShow("The PIN must be exactly 6 digits.");
  expect(pressSpy).toHaveBeenCalledTimes(3);
});

describe("acceptance check 2: a spare card", () => {
  let venue, spareCard;

  beforeEach(async () => {
    ({ venue } = await openEntrance({ entersPin: true }));
    spareCard = await venue.addSpareCard();
    await tapCard(spareCard);
  });

  test("shows Arabic terms", () => {
    expect(screen).toShow("شروط البطاقة");
  });

  test("opens Top up after Accept", async () => {
    await pressButton("أوافق");

    expect(screen).toShow("Top up", /^Balance 0.000 JD/);
    expect(await venue.getCard(spareCard)).toMatchObject({
      termsAnswer: "accepted",
      termsLang: "ar",
    });
    expect(pressSpy).toHaveBeenCalledTimes(7 + SCAN_PRESS_COUNT);
  });
});

test("acceptance check 3: a terminal top-up without a slip reference is blocked", async () => {
  const { venue } = await enterTerminalTopup();

  await pressButton("Confirm 10.000 JD");

  expect(screen).toShow("Enter the reference on the terminal slip.");
  expect(await venue.listMovements()).toEqual([]);
  expect(pressSpy).toHaveBeenCalledTimes(11 + SCAN_PRESS_COUNT);
});

test("acceptance check 3: Show the guest has the amount and today + validityDays", async () => {
  const { venue } = await enterTerminalTopup();

  await fillFields({ "Slip reference": "A123" });
  await pressButtons("Confirm 10.000 JD", "English");

  expect(screen).toShow("10.000 JD added", "On your card", "10.000");
  expect(screen).toShow("Valid until", "17 January 2027");
  expect(await venue.listMovements()).toMatchObject([
    { type: "topup", amountMinor: 10_000, method: "terminal", slipRef: "A123" },
  ]);
  expect(pressSpy).toHaveBeenCalledTimes(12 + SCAN_PRESS_COUNT);
});

test("acceptance check 4: charging 3.500 of 10.000 is green and leaves 6.500", async () => {
  const { venue, card } = await openStand({ entersPin: true });

  await chargeCard(card, "3.5");

  expect(getBackgroundColor("Charged")).toBe(RESULT_COLORS.green);
  expect(screen).toShow("Balance left", "6.500");
  expect(await venue.getBalance(card)).toBe(6500);
  expect(pressSpy).toHaveBeenCalledTimes(10);
});

test("acceptance check 5: Undo within 60 s restores the balance", async () => {
  const { venue, card } = await openStand({ entersPin: true });
  await chargeCard(card, "3.5");
  await advanceTime(59_000);

  await pressButton(/^Undo/);

  expect(screen).toShow("Undone", "3.500", "JD", "Balance left", "10.000");
  expect(await venue.getBalance(card)).toBe(10_000);
  expect(pressSpy).toHaveBeenCalledTimes(11);
});

test("acceptance check 5: Undo starts at 60 s", async () => {
  const { card } = await openStand({ entersPin: true });

  await chargeCard(card, "3.5");

  expect(screen).toShow("Undo 1:00");
});

test("acceptance check 5: Undo is gone after 61 s", async () => {
  const { card } = await openStand({ entersPin: true });
  await chargeCard(card, "3.5");

  await advanceTime(61_000);

  expect(screen).not.toShow(/^Undo/);
  expect(pressSpy).toHaveBeenCalledTimes(10);
});

describe("acceptance check 6: a charge above the balance", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openStand({ entersPin: true, type: "night", balanceMinor: 2000 }));
    await chargeCard(card, "5");
  });

  test("shows the short balance", () => {
    expect(screen).toShow("Short balance", "On the card", "2.000");
  });

  test("empties the card and records the cash part when it is split", async () => {
    await pressButton("Split: card + cash");

    expect(screen).toShow("Charged", "Collect in cash", "3.000");
    expect(await venue.getBalance(card)).toBe(0);
    expect(await venue.listMovements("type=cash_part")).toMatchObject([{ amountMinor: 3000 }]);
    expect(pressSpy).toHaveBeenCalledTimes(9);
  });
});

test("acceptance check 7: a held card is red On hold, with a next step", async () => {
  const { venue, card } = await openStand({ entersPin: true });
  await venue.holdCard(card);

  await chargeCard(card, "1");

  expect(getBackgroundColor("On hold")).toBe(RESULT_COLORS.red);
  expect(screen).toShow("Send the guest to the entrance");
  expect(pressSpy).toHaveBeenCalledTimes(8);
});

test("acceptance check 8: Check card lists 10 of 12 movements and adds none", async () => {
  const { venue, card } = await openStand({ entersPin: true });
  for (let index = 0; index < 11; index += 1) await venue.stand.bookCharge(card, 100);

  await pressButton("Check card");
  await tapCard(card);

  expect(screen).toShow("Card A-0001", "Active", "8.900", "JD", "Valid until 6 February 2027");
  expect([countTexts("Charge"), countTexts("Top-up")]).toEqual([10, 0]);
  expect(await venue.listMovements()).toHaveLength(12);
  expect(pressSpy).toHaveBeenCalledTimes(7);
});

describe("acceptance check 9: two offline charges", () => {
  beforeEach(async () => {
    const { venue, card } = await openStandWithQueue({ entersPin: true });
    await chargeCard(card, "2");
    await setTime("2027-01-07T12:05:00Z");
    await setNetworkMode("online");
    killApp();
    await launchAndUnlock(venue.manager);
  });

  test("reach the dashboard once each", () => {
    expect(screen).toShow("Charged today · 2 sales", "5.500");
    expect([countTexts("−3.500"), countTexts("−2.000")]).toEqual([1, 1]);
  });

  test("update the device's last sync", async () => {
    await pressButton("Devices and staff");

    expect(screen).toShow("Phone 3 · Mulled Drinks", /Last sync 15:05$/);
    expect(pressSpy).toHaveBeenCalledTimes(20);
  });
});

test("acceptance check 10: replacing a lost card moves its 4.000 to the spare", async () => {
  const { venue, card } = await openEntrance({ entersPin: true, balanceMinor: 4000 });
  const spareCard = await venue.addSpareCard({ label: "B-0002" });

  await findLostCard(card.uid);
  await tapCard(spareCard);
  await pressButton("Replace the card");

  expect(screen).toShow("Card B-0002", "Active", "4.000");
  expect(await venue.getCard(card)).toMatchObject({ status: "replaced", balanceMinor: 0 });
  expect(pressSpy).toHaveBeenCalledTimes(9 + SCAN_PRESS_COUNT);
});

describe("acceptance check 11: counted cash that is 1.000 short", () => {
  beforeEach(async () => {
    const { venue, card } = await createVenueWithCard();
    await venue.stand.bookCharge(card, 3500);
    await launchAndUnlock(venue.manager);
    await countCash("9");
    await syncSellingDevices(venue);
    await advanceTime(SYNC_INTERVAL_MS);
  });

  test("shows the difference", () => {
    expect(screen).toShow("Shortage", "1.000");
    expect(pressSpy).toHaveBeenCalledTimes(10);
  });

  test("closes the day, after which Reverse is unavailable", async () => {
    await pressButtons("Close the day", "Yes, close", "Mulled Drinks", "Charge");

    expect(screen).toShow("Its day is closed, so it can't be changed.");
    expect(screen).not.toShow("Reverse");
    expect(pressSpy).toHaveBeenCalledTimes(14);
  });

  test("closes the day, after which the CSV shares", async () => {
    await pressButtons("Close the day", "Yes, close", "Share CSV");

    expect(getSharedCsvLines()).toEqual([
      "time,stand,staff,card,type,method,amount,slipRef,reason",
      "2027-01-07 15:00:00,Main Gate,Elias,A-0001,topup,cash,10.000,,",
      "2027-01-07 15:00:00,Mulled Drinks,Samir,A-0001,charge,card,3.500,,",
    ]);
    expect(pressSpy).toHaveBeenCalledTimes(13);
  });
});

test("acceptance check 12: Today shows no movement of another stand", async () => {
  const { venue, card } = await openStand({ entersPin: true });
  const otherStand = await venue.addStand({ name: "Toys" });
  await venue.stand.bookCharge(card, 1000);
  await otherStand.bookCharge(card, 2000);

  await pressButton("Today at this stand");

  expect(screen).toShow("Charged today · 1 sale", "1.000");
  expect(screen).toShow("Charge", /^15:00/, "1.000");
  expect(screen).not.toShow("2.000");
  expect(pressSpy).toHaveBeenCalledTimes(7);
});
