import { createResultStore } from "../../../mobile/src/stores/createResultStore.js";

const CREATED_AT = "2027-01-08T18:00:00.000Z";
const SERVER_TIME_MS = Date.parse(CREATED_AT) + 20_000;
const DEVICE_TIME_MS = 5000;

let undoableOperations, getState;

function openStore() {
  return createResultStore(
    { clock: { now: () => DEVICE_TIME_MS } },
    {
      serverClock: { getTimeMs: () => SERVER_TIME_MS },
      listUndoableOperations: () => undoableOperations,
    },
  );
}

function recordUndoableOperation(type, id) {
  const operation = {
    id,
    type,
    cardUid: "04A1B2C3D4E5F6",
    cardLabel: "A-0001",
    createdAtDevice: CREATED_AT,
  };
  undoableOperations = [operation, ...undoableOperations];
  getState().recordResult({ operation, errorCode: null });
}

function listWindowIds({ undoWindows }) {
  return undoWindows.map(({ operation }) => operation.id);
}

beforeEach(() => {
  undoableOperations = [];
  ({ getState } = openStore());
});

describe("the undo window of a charge", () => {
  beforeEach(() => recordUndoableOperation("charge", "charge-1"));

  test("ends 60 s after the operation's creation, in device time", () => {
    expect(getState().undoWindows).toMatchObject([{ expiresAtMs: DEVICE_TIME_MS + 40_000 }]);
  });

  test("names the card", () => {
    expect(getState().undoWindows).toMatchObject([{ cardName: "A-0001" }]);
  });

  test("is restored by a restart", () => {
    expect(listWindowIds(openStore().getState())).toEqual(["charge-1"]);
  });

  test("closes when an undo has compensated the charge", () => {
    undoableOperations = [];

    getState().recordResult({ operation: { id: "undo-1", type: "undo" }, errorCode: null });

    expect(listWindowIds(getState())).toEqual([]);
  });

  test("stays open after a refused charge", () => {
    const operation = { id: "charge-2", type: "charge" };

    getState().recordResult({ operation, errorCode: "short_balance" });

    expect(listWindowIds(getState())).toEqual(["charge-1"]);
  });
});
