import { createStore } from "zustand/vanilla";

/** Models the iOS scan sheet, of which at most one is open. */
export function createFakeNfcSession() {
  const store = createStore(() => ({ session: null, message: null }));

  function endSession(outcome) {
    store.getState().session?.resolve(outcome);
    store.setState({ session: null, message: null });
  }

  return {
    start({ message, isContinuous = false }) {
      endSession("cancelled");
      return new Promise((resolve) =>
        store.setState({ session: { isContinuous, resolve }, message }),
      );
    },

    /** Calls `dispatchRead` if a session is open, and returns whether it did. */
    readCard(dispatchRead) {
      const { session } = store.getState();
      if (!session) return false;
      if (!session.isContinuous) endSession("completed");
      dispatchRead();
      return true;
    },

    setMessage(message) {
      if (store.getState().session) store.setState({ message });
    },

    /** Returns null while no session is open. */
    getMessage: () => store.getState().message,
    subscribe: store.subscribe,
    end: endSession,
  };
}
