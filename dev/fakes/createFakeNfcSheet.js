import { createStore } from "zustand/vanilla";

/** Models the iOS scan sheet, of which at most one is open. `createSheet` starts each session's. */
export function createFakeNfcSheet() {
  const store = createStore(() => ({ message: null, result: null }));
  let resolveDetection = null;

  function createSheet() {
    let alertMessage;
    let isOpen = false;
    return {
      detectCard() {
        isOpen = true;
        store.setState({ message: alertMessage, result: null });
        return new Promise((resolve) => {
          resolveDetection = resolve;
        });
      },
      setMessage(message) {
        alertMessage = message;
        if (isOpen) store.setState({ message });
      },
      async close(result) {
        if (!isOpen) return;
        isOpen = false;
        resolveDetection = null;
        store.setState({ message: null, result });
      },
    };
  }

  /** Returns false when no sheet is polling. */
  function settleDetection(detection) {
    if (!resolveDetection) return false;
    resolveDetection(detection);
    resolveDetection = null;
    return true;
  }

  return {
    createSheet,
    presentCard: (uid, chip) => settleDetection({ uid, ...chip }),
    endSession: (outcome) => settleDetection({ outcome }),
    /** Returns null while the sheet is closed. */
    getMessage: () => store.getState().message,
    /** Returns the `{ isSuccess, message }` with which the last sheet closed, or null. */
    getResult: () => store.getState().result,
    subscribe: store.subscribe,
  };
}
