import { getBusinessDate } from "@naqra/domain/businessDate";
import { openStoredValue } from "./storedValue.js";

const UNSYNCED_STATE = { offsetMs: 0, lastServerTimeMs: 0, utcOffsetMinutes: 0 };

/** Estimates the server's time from the device's clock and the last sync. */
export function openServerClock(fileStorage, deviceClock) {
  const storedState = openStoredValue(fileStorage, "clock");
  const getState = () => storedState.getValue() ?? UNSYNCED_STATE;

  return {
    /** Never earlier than the last server time, even if the device's clock was reset since. */
    getTimeMs() {
      const { offsetMs, lastServerTimeMs } = getState();
      return Math.max(deviceClock.now() + offsetMs, lastServerTimeMs);
    },

    getUtcOffsetMinutes: () => getState().utcOffsetMinutes,

    getBusinessDate({ dayStartHour }, timeMs) {
      return getBusinessDate({
        timeMs,
        utcOffsetMinutes: getState().utcOffsetMinutes,
        dayStartHour,
      });
    },

    saveServerTime({ serverTime, utcOffsetMinutes }) {
      const lastServerTimeMs = Date.parse(serverTime);
      const offsetMs = lastServerTimeMs - deviceClock.now();
      storedState.saveValue({ offsetMs, lastServerTimeMs, utcOffsetMinutes });
    },
  };
}
