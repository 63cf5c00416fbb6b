import { UNDO_WINDOW_MS } from "@naqra/domain/movementTypes";
import { formatCardName } from "@naqra/domain/uid";
import { createStore } from "zustand";

/** Holds the device's last result, and an undo window for each operation that Undo is offered for. */
export function createResultStore({ clock }, { listUndoableOperations, serverClock }) {
  function createUndoWindow(operation) {
    const elapsedMs = serverClock.getTimeMs() - Date.parse(operation.createdAtDevice);
    return {
      operation,
      cardName: formatCardName({ uid: operation.cardUid, label: operation.cardLabel }),
      expiresAtMs: clock.now() + UNDO_WINDOW_MS - elapsedMs,
    };
  }

  const listUndoWindows = () => listUndoableOperations().map(createUndoWindow);

  return createStore((set, get) => ({
    /** The home screen opens the result screen when this changes. */
    lastResult: null,
    /** `{ operation, cardName, expiresAtMs }`, newest first. `expiresAtMs` is device time. */
    undoWindows: listUndoWindows(),

    recordResult: (result) => set({ lastResult: result, undoWindows: listUndoWindows() }),
    refreshUndoWindows: () => set({ undoWindows: listUndoWindows() }),
    closeUndoWindow: (operationId) =>
      set({
        undoWindows: get().undoWindows.filter(({ operation }) => operation.id !== operationId),
      }),
    clearUndoWindows: () => set({ undoWindows: [] }),
  }));
}
