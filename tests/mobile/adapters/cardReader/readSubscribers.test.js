import { UID, registerCardReaderHooks, startCardReader } from "../support/cardReaderHarness.js";

registerCardReaderHooks();

let cardReader;
let listener;

beforeEach(async () => {
  ({ cardReader } = await startCardReader());
  listener = jest.fn();
});

test("does not replay a read to a later subscriber", () => {
  cardReader.submitKeyboardInput(UID);

  cardReader.subscribeToReads(listener);

  expect(listener).not.toHaveBeenCalled();
});

test("a listener added during dispatch does not receive that read", () => {
  cardReader.subscribeToReads(() => cardReader.subscribeToReads(listener));

  cardReader.submitKeyboardInput(UID);

  expect(listener).not.toHaveBeenCalled();
});

test("stops delivering after unsubscribe", () => {
  const unsubscribe = cardReader.subscribeToReads(listener);

  unsubscribe();
  cardReader.submitKeyboardInput(UID);

  expect(listener).not.toHaveBeenCalled();
});
