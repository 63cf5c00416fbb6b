import { getBusinessDate } from "@naqra/domain/businessDate";
import { millisecondsInHour } from "date-fns/constants";
import { openStoredValue } from "./openStoredValue.js";
import { tryWrite } from "./tryWrite.js";

const UNSYNCED_STATE = { offsetMs: 0, lastServerTimeMs: 0, utcOffsetMinutes: 0 };

// Limits the error when a device clock that was set back is then set forward.
const MAX_ELAPSED_MS = millisecondsInHour;

/** Estimates the server's time from the device's clock and the last sync. */
export function openServerClock(fileStorage, deviceClock) {
  const storedState = openStoredValue(fileStorage, "clock");
  let state = storedState.getValue() ?? UNSYNCED_STATE;
  let lastReading = { timeMs: state.lastServerTimeMs, deviceTimeMs: deviceClock.now() };

  function estimateTimeMs(deviceTimeMs) {
    const correctedTimeMs = deviceTimeMs + state.offsetMs;
    if (correctedTimeMs >= state.lastServerTimeMs) return correctedTimeMs;
    // The device's clock was set back. Time continues from lastReading, so undo windows still end.
    const elapsedMs = Math.max(deviceTimeMs - lastReading.deviceTimeMs, 0);
    return lastReading.timeMs + Math.min(elapsedMs, MAX_ELAPSED_MS);
  }

  return {
    /** Never earlier than the last server time. */
    getTimeMs() {
      const deviceTimeMs = deviceClock.now();
      lastReading = { timeMs: estimateTimeMs(deviceTimeMs), deviceTimeMs };
      return lastReading.timeMs;
    },

    getUtcOffsetMinutes: () => state.utcOffsetMinutes,

    getBusinessDate({ dayStartHour }, timeMs) {
      return getBusinessDate({ timeMs, utcOffsetMinutes: state.utcOffsetMinutes, dayStartHour });
    },

    saveServerTime({ serverTime, utcOffsetMinutes }) {
      const timeMs = Date.parse(serverTime);
      const deviceTimeMs = deviceClock.now();
      lastReading = { timeMs, deviceTimeMs };
      state = { offsetMs: timeMs - deviceTimeMs, lastServerTimeMs: timeMs, utcOffsetMinutes };
      // A failed write does not fail the sync. A restart then uses the previous offsetMs.
      tryWrite(() => storedState.saveValue(state));
    },
  };
}
