import { UNDO_WINDOW_MS } from "@naqra/domain/movementTypes";
import { isEqual } from "es-toolkit";
import { createStore } from "zustand";
import { openStoredValue } from "../offline/openStoredValue.js";
import { getResultCardName } from "../utils/resultCardName.js";

const UNDOABLE_TYPES = ["charge", "topup"];
const FINAL_UNDO_ERROR_CODES = ["already_compensated", "undo_expired"];

/** Returns the `{ operation, cardName }` entries that can be undone after `result`, newest first. */
function applyResult(entries, result) {
  const { operation, target, errorCode } = result;
  const otherEntries = entries.filter((entry) => entry.operation.id !== (target ?? operation).id);
  if (target) {
    return !errorCode || FINAL_UNDO_ERROR_CODES.includes(errorCode) ? otherEntries : entries;
  }
  if (errorCode || !UNDOABLE_TYPES.includes(operation.type)) return entries;
  const entry = { operation, cardName: getResultCardName(result) };
  // A stand has one Undo button, which always refers to the last charge.
  return operation.type === "charge" ? [entry] : [entry, ...otherEntries];
}

/** Holds the device's last result, and its undo windows, which survive a restart. */
export function createResultStore({ fileStorage, clock, crashReporter }, offlineClient) {
  const storedWindows = openStoredValue(fileStorage, "undo");

  /** The stored time is the server's, so a change of the device's clock extends no window. */
  function toOpenWindows(entries) {
    const nowMs = clock.now();
    const clockOffsetMs = nowMs - offlineClient.serverClock.getTimeMs();
    return entries
      .map(({ operation, cardName }) => ({
        operation,
        cardName,
        expiresAtMs: Date.parse(operation.createdAtDevice) + UNDO_WINDOW_MS + clockOffsetMs,
      }))
      .filter(({ expiresAtMs }) => expiresAtMs > nowMs);
  }

  function restoreWindows() {
    const entries = storedWindows.getValue()?.undoWindows ?? [];
    // The app can stop between saving a result and saving its window.
    const pendingResult = offlineClient.getPendingResult();
    return toOpenWindows(pendingResult ? applyResult(entries, pendingResult) : entries);
  }

  return createStore((set, get) => {
    function saveWindows(undoWindows) {
      if (isEqual(undoWindows, get().undoWindows)) return;
      set({ undoWindows });
      try {
        if (undoWindows.length === 0) storedWindows.clearValue();
        else storedWindows.saveValue({ undoWindows });
      } catch (error) {
        // The result stands without this write. The windows then last until the app restarts.
        crashReporter.captureException(error);
      }
    }

    return {
      /** The home screen opens the result screen when this changes. */
      lastResult: null,
      /** `{ operation, cardName, expiresAtMs }`, newest first. `expiresAtMs` is device time. */
      undoWindows: restoreWindows(),

      recordResult(result) {
        saveWindows(toOpenWindows(applyResult(get().undoWindows, result)));
        set({ lastResult: result });
      },
      closeUndoWindow: (operationId) =>
        saveWindows(get().undoWindows.filter(({ operation }) => operation.id !== operationId)),
      clearUndoWindows: () => saveWindows([]),
    };
  });
}
