import {
  DEBOUNCE_INTERVAL_MS,
  createReadDispatcher,
} from "../../../../mobile/src/adapters/cardReader/createReadDispatcher.js";

const UID = "04A1B2C3D4E5F6";
const OTHER_UID = "04112233445566";

let dispatcher;
let listener;

beforeEach(() => {
  jest.useFakeTimers();
  dispatcher = createReadDispatcher();
  listener = jest.fn();
});

test("does not replay a read to a later subscriber", () => {
  dispatcher.dispatchDebouncedRead(UID);

  dispatcher.subscribeToReads(listener);

  expect(listener).not.toHaveBeenCalled();
});

test("an undelivered read does not debounce the next read", () => {
  dispatcher.dispatchDebouncedRead(UID);
  dispatcher.subscribeToReads(listener);

  dispatcher.dispatchDebouncedRead(UID);

  expect(listener.mock.calls).toEqual([[{ uid: UID, isExternal: false }]]);
});

test("delivers the same UID again after DEBOUNCE_INTERVAL_MS", () => {
  dispatcher.subscribeToReads(listener);

  dispatcher.dispatchDebouncedRead(UID);
  jest.advanceTimersByTime(DEBOUNCE_INTERVAL_MS);
  dispatcher.dispatchDebouncedRead(UID);

  expect(listener).toHaveBeenCalledTimes(2);
});

test("debounces two alternating UIDs independently", () => {
  dispatcher.subscribeToReads(listener);

  [UID, OTHER_UID, UID, OTHER_UID].forEach((uid) => dispatcher.dispatchDebouncedRead(uid));

  expect(listener.mock.calls).toEqual([
    [{ uid: UID, isExternal: false }],
    [{ uid: OTHER_UID, isExternal: false }],
  ]);
});

test("a delivered card that stays on the reader does not reach the next subscriber", () => {
  const unsubscribe = dispatcher.subscribeToReads(() => {});
  dispatcher.dispatchDebouncedRead(UID);
  unsubscribe();
  jest.advanceTimersByTime(DEBOUNCE_INTERVAL_MS - 1);
  dispatcher.dispatchDebouncedRead(UID);

  dispatcher.subscribeToReads(listener);
  jest.advanceTimersByTime(DEBOUNCE_INTERVAL_MS - 1);
  dispatcher.dispatchDebouncedRead(UID);

  expect(listener).not.toHaveBeenCalled();
});

test("a listener added during dispatch does not receive that read", () => {
  dispatcher.subscribeToReads(() => dispatcher.subscribeToReads(listener));

  dispatcher.dispatchRead(UID);

  expect(listener).not.toHaveBeenCalled();
});

test("stops delivering after unsubscribe", () => {
  const unsubscribe = dispatcher.subscribeToReads(listener);

  unsubscribe();
  dispatcher.dispatchRead(UID);

  expect(listener).not.toHaveBeenCalled();
});
