import { act, fireEvent } from "@testing-library/react-native";
import { BURST_TIMEOUT_MS } from "../../../mobile/src/hooks/useKeyboardReaderCapture.js";
import { describeOnPlatform } from "../../mobile/adapters/support/describeOnPlatform.js";
import {
  advanceTime,
  createVenueWithCard,
  device,
  fillFields,
  openHomeScreen,
  pressButton,
  pressButtons,
  pressKeys,
  runUntilIdle,
  screen,
  tapCardOnReader,
} from "../support/index.js";

const KEYBOARD_READER = { profile: "keyboard", id: "keyboard", name: null };
const OTHER_UID = "04ABCDEF123456";

let venue, card, reads;

function getSlipField() {
  return screen.getByLabelText("Slip reference");
}

/** Inserts `text` at `caretIndex` one character at a time, then presses Enter. */
async function typeLine(text, { caretIndex, keyIntervalMs }) {
  for (const [offset, character] of [...text].entries()) {
    const index = caretIndex + offset;
    const { value } = getSlipField().props;
    const selection = { start: index + 1, end: index + 1 };
    fireEvent.changeText(getSlipField(), value.slice(0, index) + character + value.slice(index));
    fireEvent(getSlipField(), "selectionChange", { nativeEvent: { selection } });
    await act(async () => jest.advanceTimersByTime(keyIntervalMs));
  }
  await runUntilIdle(() => fireEvent(getSlipField(), "submitEditing"));
}

beforeEach(async () => {
  ({ venue, card } = await createVenueWithCard());
  await openHomeScreen(venue.entrance, KEYBOARD_READER);
  await tapCardOnReader(card);
  await pressButtons("Top up", "Terminal");
  reads = [];
  device.adapters.cardReader.subscribeToReads((read) => reads.push(read));
});

describe("in a text field that holds 047", () => {
  beforeEach(async () => {
    await fillFields({ "Slip reference": "047" });
    await advanceTime(BURST_TIMEOUT_MS);
  });

  test.each([0, 3])("a reader's line at index %i is a card read", async (caretIndex) => {
    await typeLine(OTHER_UID, { caretIndex, keyIntervalMs: 20 });

    expect(reads).toEqual([{ uid: OTHER_UID, isExternal: true }]);
  });

  test("a reader's line of another card closes Top up and selects that card", async () => {
    const otherCard = await venue.addActiveCard({ label: "B-0002" });

    await typeLine(otherCard.uid, { caretIndex: 3, keyIntervalMs: 20 });

    expect(screen).toShow(/^Another card was tapped/, "Card B-0002");
  });

  test("a reader's line of the selected card leaves the text unchanged", async () => {
    await typeLine(card.uid, { caretIndex: 3, keyIntervalMs: 20 });
    await advanceTime(BURST_TIMEOUT_MS);

    expect(getSlipField()).toHaveDisplayValue("047");
  });

  test("8 digits that a person types stay text", async () => {
    await typeLine("12345678", { caretIndex: 3, keyIntervalMs: 100 });

    expect(reads).toEqual([]);
    expect(getSlipField()).toHaveDisplayValue("04712345678");
  });
});

describeOnPlatform("ios", () => {
  test("the on-screen keys enter the slip reference of a top-up", async () => {
    await pressKeys("5");
    await pressButtons("Show keys", "Letters", "Type A", "Digits", "Type 7", "Type 8");
    await pressButtons("Delete the last character", "Done");

    await pressButton(/^Confirm/);

    const [topup] = await venue.listMovements("type=topup");
    expect(topup).toMatchObject({ amountMinor: 5000, slipRef: "A7" });
  });
});
