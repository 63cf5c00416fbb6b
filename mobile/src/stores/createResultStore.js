import { UNDO_WINDOW_MS } from "@naqra/domain/movementTypes";
import { createStore } from "zustand";
import { getResultCardName } from "../utils/resultCardName.js";

/** Holds the device's last result, and an undo window for each operation that Undo is offered for. */
export function createResultStore({ clock }, { listUndoableOperations, serverClock }) {
  function createUndoWindow({ operation, card }) {
    const elapsedMs = serverClock.getTimeMs() - Date.parse(operation.createdAtDevice);
    return {
      operation,
      cardName: getResultCardName({ operation, card }),
      expiresAtMs: clock.now() + UNDO_WINDOW_MS - elapsedMs,
    };
  }

  function isStillUndoable({ operation }) {
    return listUndoableOperations().some(({ id }) => id === operation.id);
  }

  function updateUndoWindows(undoWindows, result) {
    const openWindows = undoWindows.filter(isStillUndoable);
    if (!isStillUndoable(result)) return openWindows;
    // A stand has one Undo button, which must not pass to an earlier charge after an undo.
    const earlierWindows = result.operation.type === "charge" ? [] : openWindows;
    return [createUndoWindow(result), ...earlierWindows];
  }

  return createStore((set, get) => ({
    /** The home screen opens the result screen when this changes. */
    lastResult: null,
    /** `{ operation, cardName, expiresAtMs }`, newest first. `expiresAtMs` is device time. */
    undoWindows: listUndoableOperations().map((operation) => createUndoWindow({ operation })),

    recordResult: (result) =>
      set({ lastResult: result, undoWindows: updateUndoWindows(get().undoWindows, result) }),
    closeUndoWindow: (operationId) =>
      set({
        undoWindows: get().undoWindows.filter(({ operation }) => operation.id !== operationId),
      }),
    clearUndoWindows: () => set({ undoWindows: [] }),
  }));
}
