import { createNfcSession } from "./createNfcSession.js";

/** Serialises sessions: Core NFC allows one, and can hang when the next begins too early. */
export function createSessionQueue({ createSheet, presenceTracker }) {
  let latestSession = null;
  let previousSheetClosed = Promise.resolve();

  return {
    startSession(options) {
      latestSession?.abort();
      const session = createNfcSession({ ...options, sheet: createSheet(), presenceTracker });
      latestSession = session;
      const outcome = previousSheetClosed.then(session.readCards);
      // The caller receives a rejection of `outcome`. The sheet closes in both cases.
      previousSheetClosed = outcome.then(session.closeSheet, session.closeSheet);
      return outcome;
    },

    setSessionMessage: (message) => latestSession?.setMessage(message),
    stopSession: () => latestSession?.stopReading(),
    finishSession: (result) => latestSession?.setResult(result),
  };
}
