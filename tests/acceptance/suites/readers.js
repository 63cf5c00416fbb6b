import { ABSENCE_TIMEOUT_MS } from "../../../mobile/src/adapters/cardReader/createPresenceTracker.js";
import { describeOnPlatform } from "../../mobile/adapters/support/describeOnPlatform.js";
import {
  advanceTime,
  armCharge,
  BANK_CARD,
  chargeCard,
  device,
  dismissResult,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  runUntilIdle,
  screen,
  tapCard,
  tapCardOnReader,
} from "../support/index.js";

let venue, card;

describe("phone NFC", () => {
  beforeEach(async () => {
    ({ venue, card } = await openStand());
  });

  test("that is off offers to turn it on or pair a reader", async () => {
    await runUntilIdle(() => device.controls.setNfcStatus("off"));
    await armCharge("1");

    expect(screen).toShow(/^NFC is off/, "Turn on NFC", "Pair a reader");
  });

  test("that is off opens the NFC settings from Turn on NFC", async () => {
    await runUntilIdle(() => device.controls.setNfcStatus("off"));
    await armCharge("1");

    await pressButton("Turn on NFC");

    expect(device.adapters.cardReader.openedSettings).toEqual(["nfc"]);
  });

  test("that is unsupported offers to pair a reader", async () => {
    await runUntilIdle(() => device.controls.setNfcStatus("unsupported"));
    await armCharge("1");

    expect(screen).toShow(/^This phone has no NFC/, "Pair a reader");
  });

  test("names a random UID as a phone or bank card", async () => {
    await chargeCard(BANK_CARD, "1");

    expect(screen).toShow(/^That is a phone or a bank card/);
  });

  test("stays armed after a random UID", async () => {
    await chargeCard(BANK_CARD, "1");

    await tapCard(card);

    expect(await venue.getBalance(card)).toBe(9000);
  });

  test("removes the previous card from Check card after a failed read", async () => {
    await pressButton("Check card");
    await tapCard(card);

    await tapCard(BANK_CARD);

    expect(screen).not.toShow("Card A-0001");
  });

  describeOnPlatform("ios", () => {
    beforeEach(() => armCharge("3.5"));

    test("Arm opens the system sheet with the amount", () => {
      expect(device.controls.getSessionMessage()).toBe("Tap the card to pay 3.500\u00A0JD");
    });

    test("Cancel closes the sheet", async () => {
      await pressButton("Cancel");

      expect(device.controls.getSessionMessage()).toBeNull();
    });

    test.each([
      ["cancelled", "Hold it near the top of the phone"],
      ["timeout", /^No card was read in time/],
      ["busy", /^The phone's NFC is busy/],
    ])("the session outcome %s offers Read card", async (outcome, expectedText) => {
      await runUntilIdle(() => device.controls.endSession(outcome));

      expect(screen).toShow(expectedText, "Read card");
    });

    test("Read card completes the charge after a session timeout", async () => {
      await runUntilIdle(() => device.controls.endSession("timeout"));

      await pressButton("Read card");
      await tapCard(card);

      expect(screen).toShow("Charged", "3.500");
    });
  });

  describeOnPlatform("android", () => {
    test("there is no Read card button", async () => {
      await armCharge("3.5");

      expect(screen).toShow(
        "Hold it against the back of the phone",
        /^Card already there/,
        "Cancel",
      );
    });
  });
});

describeOnPlatform("ios", () => {
  test.each([
    { amountText: "3.5", isSuccess: true, text: "Charged" },
    { amountText: "12", isSuccess: false, text: "Short balance" },
  ])("the sheet closes with the result $text", async ({ amountText, isSuccess, text }) => {
    ({ card } = await openStand());

    await chargeCard(card, amountText);

    const message = expect.stringContaining(text);
    expect(device.controls.getSessionResult()).toEqual({ isSuccess, message });
  });

  test("the sheet closes as a failure after a random UID", async () => {
    await openStand();

    await chargeCard(BANK_CARD, "1");

    const message = expect.stringContaining("bank card");
    expect(device.controls.getSessionResult()).toEqual({ isSuccess: false, message });
  });
});

describe.each([
  { readerName: "the phone", hasReader: false },
  { readerName: "a paired reader", hasReader: true },
])("a card that stays on $readerName after a sale", ({ hasReader }) => {
  beforeEach(async () => {
    ({ venue, card } = await openStand({ hasReader }));
    device.controls.setLeavesCard(true);
    await armCharge("1");
    await runUntilIdle(() => device.controls.tapCard(card.uid));
    await advanceTime(5000);
    await dismissResult();
    await armCharge("2");
    await advanceTime(1000);
  });

  test("does not pay for the next sale, and Armed says to lift it", async () => {
    expect(screen).toShow(/^A card is still on the reader/);
    expect(await venue.getBalance(card)).toBe(9000);
  });

  test("pays for the next sale after it is lifted and tapped", async () => {
    device.controls.setLeavesCard(false);
    await advanceTime(ABSENCE_TIMEOUT_MS);

    await runUntilIdle(() => device.controls.tapCard(card.uid));

    expect(await venue.getBalance(card)).toBe(7000);
  });
});

test("a card that stays on a reader across a restart does not pay when the reader connects", async () => {
  ({ venue, card } = await openStand({ hasReader: true }));
  await armCharge("1");
  await tapCardOnReader(card);
  await dismissResult();
  await runUntilIdle(() => device.controls.setReaderLost(true));
  await restartAndUnlock();
  await advanceTime(5000);
  await armCharge("2");

  await runUntilIdle(() => device.controls.setReaderLost(false));
  await runUntilIdle(() => device.adapters.cardReader.leaveCard(card.uid, { isNewTap: false }));

  expect(screen).toShow(/^A card is still on the reader/);
  expect(await venue.getBalance(card)).toBe(9000);
});

describe("a paired reader", () => {
  beforeEach(async () => {
    ({ card } = await openStand({ hasReader: true }));
  });

  describe("that is lost while armed", () => {
    beforeEach(async () => {
      await armCharge("3.5");
      await runUntilIdle(() => device.controls.setReaderLost(true));
    });

    test("is reported beside the amount", () => {
      expect(screen).toShow("To pay", "3.500", "JD", /^Reader lost/);
    });

    test("completes the charge after it reconnects", async () => {
      await runUntilIdle(() => device.controls.setReaderLost(false));
      await tapCardOnReader(card);

      expect(screen).toShow("Charged", "3.500");
    });
  });

  test("is disconnected by Forget", async () => {
    await openMenuItem("Settings");
    await pressButtons("Card reader", "Forget");

    expect(device.adapters.cardReader.getState().externalStatus).toBe("none");
  });
});
