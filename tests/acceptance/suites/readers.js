import { fireEvent } from "@testing-library/react-native";
import { FAKE_READERS } from "../../../dev/fakes/createFakeCardReader.js";
import { describeOnPlatform } from "../../mobile/adapters/support/describeOnPlatform.js";
import {
  armCharge,
  BANK_CARD,
  chargeCard,
  device,
  openDashboard,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  runUntilIdle,
  screen,
  setNetworkMode,
  tapCard,
  tapCardOnReader,
  UNKNOWN_CARD,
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

    await pressButton("Turn on NFC");

    expect(device.adapters.cardReader.openedSettings).toEqual(["nfc"]);
  });

  test("that is unsupported offers to pair a reader", async () => {
    await runUntilIdle(() => device.controls.setNfcStatus("unsupported"));
    await armCharge("1");

    expect(screen).toShow(/^This phone has no NFC/, "Pair a reader");
  });

  test("names a random UID as a phone or bank card, and stays armed", async () => {
    await chargeCard(BANK_CARD, "1");
    expect(screen).toShow(/^That is a phone or a bank card/);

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
    ])("Read card completes the charge after the outcome %s", async (outcome, expectedText) => {
      await runUntilIdle(() => device.controls.endSession(outcome));
      expect(screen).toShow(expectedText, "Read card");

      await pressButton("Read card");
      await tapCard(card);

      expect(screen).toShow("Charged", "3.500");
    });
  });

  describeOnPlatform("android", () => {
    test("there is no Read card button", async () => {
      await armCharge("3.5");

      expect(screen).toShow("Hold it against the back of the phone", "Cancel");
    });
  });
});

describe("reader pairing", () => {
  const SEARCH = "Search for a Bluetooth reader";

  function typeOnKeyboardReader(text) {
    const input = screen.getByTestId("keyboardReaderInput", { includeHiddenElements: true });
    return runUntilIdle(() => fireEvent(input, "submitEditing", { nativeEvent: { text } }));
  }

  beforeEach(async () => {
    ({ venue, card } = await openStand());
    await openMenuItem("Settings");
    await pressButton("Card reader");
  });

  test.each(["standard", "reversed"])("remembers a reader with %s byte order", async (order) => {
    await pressButtons(SEARCH, FAKE_READERS[order].name);
    await tapCardOnReader(card);

    await restartAndUnlock();
    await armCharge("1");
    await tapCardOnReader(card);

    expect(await venue.getBalance(card)).toBe(9000);
  });

  test("does not remember a reader that was tested with an unregistered card", async () => {
    await pressButtons(SEARCH, FAKE_READERS.standard.name);

    await tapCardOnReader(UNKNOWN_CARD);
    expect(screen).toShow(/^That isn't a registered card/);
    await pressButton("Cancel");

    expect(device.adapters.cardReader.getState().externalStatus).toBe("none");
  });

  test("explains a denied permission and offers phone NFC", async () => {
    device.controls.setBluetoothStatus("denied");

    await pressButton(SEARCH);

    expect(screen).toShow(
      /^Naqra needs the Bluetooth permission/,
      /settings$/,
      "Use the phone's NFC",
    );
  });

  test("a keyboard-mode reader charges under an Arabic keyboard layout", async () => {
    const otherCard = await venue.addActiveCard({ uid: "04ABCDEF123456", balanceMinor: 5000 });
    await pressButton("Keyboard-mode reader");
    await typeOnKeyboardReader(card.uid);
    await pressButtons("Back", "Back");

    await armCharge("1");
    await typeOnKeyboardReader("٠٤شلاؤيثب١٢٣٤٥٦");

    expect(await venue.getBalance(otherCard)).toBe(4000);
  });
});

test("testing a reader on an offline manager device says that it needs a connection", async () => {
  ({ card } = await openDashboard());
  await pressButtons("Settings", "Card reader", "Keyboard-mode reader");
  await setNetworkMode("airplane");

  await tapCardOnReader(card);

  expect(screen).toShow(/^This needs a connection/);
});

describe("a paired reader", () => {
  beforeEach(async () => {
    ({ card } = await openStand({ hasReader: true }));
  });

  test("that is lost while armed completes the charge after it reconnects", async () => {
    await armCharge("3.5");
    await runUntilIdle(() => device.controls.setReaderLost(true));
    expect(screen).toShow("To pay", "3.500", "JD", /^Reader lost/);

    await runUntilIdle(() => device.controls.setReaderLost(false));
    await tapCardOnReader(card);

    expect(screen).toShow("Charged", "3.500");
  });

  test("is disconnected by Forget", async () => {
    await openMenuItem("Settings");
    await pressButtons("Card reader", "Forget");

    expect(device.adapters.cardReader.getState().externalStatus).toBe("none");
  });
});
