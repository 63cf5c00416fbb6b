import { createFakeCrashReporter } from "../../../dev/fakes/createFakeCrashReporter.js";
import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { createResultStore } from "../../../mobile/src/stores/createResultStore.js";

const CREATED_AT_MS = Date.parse("2027-01-08T18:00:00Z");
const CLOCK_OFFSET_MS = 5000;

let fileStorage, serverTimeMs, getState;

function openStore(pendingResult = null) {
  const clock = { now: () => serverTimeMs + CLOCK_OFFSET_MS };
  return createResultStore(
    { fileStorage, clock, crashReporter: createFakeCrashReporter() },
    { serverClock: { getTimeMs: () => serverTimeMs }, getPendingResult: () => pendingResult },
  );
}

function createResult(type, id, { target = null, errorCode = null } = {}) {
  const createdAtDevice = new Date(CREATED_AT_MS).toISOString();
  const operation = { id, type, cardUid: "04A1B2C3D4E5F6", createdAtDevice };
  return { operation, target, errorCode, card: { label: "A-0001" } };
}

function listUndoableIds({ undoWindows }) {
  return undoWindows.map(({ operation }) => operation.id);
}

beforeEach(() => {
  fileStorage = createFakeFileStorage();
  serverTimeMs = CREATED_AT_MS;
  ({ getState } = openStore());
});

describe("after a charge", () => {
  const chargeResult = createResult("charge", "charge-1");
  const target = chargeResult.operation;

  beforeEach(() => getState().recordResult(chargeResult));

  test("the undo window ends 60 s after the operation's creation, in device time", () => {
    const expiresAtMs = CREATED_AT_MS + 60_000 + CLOCK_OFFSET_MS;

    expect(getState().undoWindows).toEqual([
      { operation: target, cardName: "A-0001", expiresAtMs },
    ]);
  });

  test.each([
    [59_000, ["charge-1"]],
    [60_000, []],
  ])("a restart after %i ms restores the windows %j", (elapsedMs, expectedIds) => {
    serverTimeMs += elapsedMs;

    expect(listUndoableIds(openStore().getState())).toEqual(expectedIds);
  });

  test.each([
    [null, []],
    ["already_compensated", []],
    ["undo_expired", []],
    ["storage_failed", ["charge-1"]],
  ])("an undo with errorCode %s leaves the stored windows %j", (errorCode, expectedIds) => {
    getState().recordResult(createResult("undo", "undo-1", { target, errorCode }));

    expect(listUndoableIds(openStore().getState())).toEqual(expectedIds);
  });

  test("an undo that a restart interrupted closes the window", () => {
    const store = openStore(createResult("undo", "undo-1", { target }));

    expect(listUndoableIds(store.getState())).toEqual([]);
  });

  test("a refused charge keeps the window", () => {
    getState().recordResult(createResult("charge", "charge-2", { errorCode: "short_balance" }));

    expect(listUndoableIds(getState())).toEqual(["charge-1"]);
  });

  test("the next charge replaces the window", () => {
    getState().recordResult(createResult("charge", "charge-2"));

    expect(listUndoableIds(getState())).toEqual(["charge-2"]);
  });
});

test("each top-up keeps its own window, newest first", () => {
  getState().recordResult(createResult("topup", "topup-1"));
  getState().recordResult(createResult("topup", "topup-2"));

  expect(listUndoableIds(getState())).toEqual(["topup-2", "topup-1"]);
});

test("a refund opens no window and closes none", () => {
  getState().recordResult(createResult("topup", "topup-1"));
  getState().recordResult(createResult("refund", "refund-1"));

  expect(listUndoableIds(getState())).toEqual(["topup-1"]);
});

test("a restart opens the window of a pending result that was not recorded", () => {
  const store = openStore(createResult("charge", "charge-1"));

  expect(listUndoableIds(store.getState())).toEqual(["charge-1"]);
});

test("a window opens when a full disk cannot save it", () => {
  fileStorage.setDiskFull(true);

  getState().recordResult(createResult("charge", "charge-1"));

  expect(listUndoableIds(getState())).toEqual(["charge-1"]);
});
