import { fireEvent } from "@testing-library/react-native";
import { FAKE_READERS } from "../../../dev/fakes/createFakeCardReader.js";
import {
  armCharge,
  device,
  openDashboard,
  openHomeScreen,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  runUntilIdle,
  screen,
  server,
  setNetworkMode,
  tapCardOnReader,
  UNKNOWN_CARD,
} from "../support/index.js";

const SEARCH = "Search for a Bluetooth reader";

let venue, card;

describe("reader pairing", () => {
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

  test("refuses an unregistered card as the test card", async () => {
    await pressButtons(SEARCH, FAKE_READERS.standard.name);

    await tapCardOnReader(UNKNOWN_CARD);

    expect(screen).toShow(/^That isn't a registered card/);
  });

  test("does not remember a reader that was tested with an unregistered card", async () => {
    await pressButtons(SEARCH, FAKE_READERS.standard.name);

    await tapCardOnReader(UNKNOWN_CARD);
    await pressButton("Cancel");

    expect(device.adapters.cardReader.getState().externalStatus).toBe("none");
  });

  test("explains a denied permission and offers phone NFC", async () => {
    device.controls.setBluetoothStatus("denied");

    await pressButton(SEARCH);

    expect(screen).toShow(
      /^Naqra needs the Bluetooth permission/,
      /settings$/,
      "Search again",
      "Use the phone's NFC",
    );
  });

  test("Search again lists the readers after Bluetooth is switched on", async () => {
    device.controls.setBluetoothStatus("off");
    await pressButton(SEARCH);
    device.controls.setBluetoothStatus("on");

    await pressButton("Search again");

    expect(screen).toShow(FAKE_READERS.standard.name);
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

describe("a venue without cards, on a manager device without NFC", () => {
  beforeEach(async () => {
    venue = await server.createVenue({});
    await openHomeScreen(venue.manager);
    await runUntilIdle(() => device.controls.setNfcStatus("unsupported"));
    await pressButtons("Cards", "Register spares", "Pair a reader", SEARCH);
  });

  test.each(["standard", "reversed"])(
    "registers its first card through a reader with %s byte order",
    async (order) => {
      await pressButton(FAKE_READERS[order].name);
      await tapCardOnReader(UNKNOWN_CARD);
      await pressButton("Back");

      await tapCardOnReader(UNKNOWN_CARD);

      expect(await venue.getBalance(UNKNOWN_CARD)).toBe(0);
    },
  );

  test("refuses a test card whose UID is valid in both byte orders", async () => {
    await pressButton(FAKE_READERS.standard.name);

    await tapCardOnReader({ uid: "04DEADBEEF0004" });

    expect(screen).toShow(/^That card can't check the reader/);
  });
});
