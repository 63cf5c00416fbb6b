import { useResults } from "./useResults.js";

/** Returns `{ operation, cardName, expiresAtMs }` for each undoable operation, newest first. */
export function useUndoWindows() {
  return useResults((results) => results.undoWindows);
}
