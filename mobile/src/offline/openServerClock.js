import { findUtcOffsetMinutes, getBusinessDate } from "@naqra/domain/businessDate";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { openStoredValue } from "./openStoredValue.js";
import { tryWrite } from "./tryWrite.js";

const UNSYNCED_STATE = {
  offsetMs: 0,
  lastServerTimeMs: 0,
  lastSyncUptimeMs: Infinity,
  utcOffsetMinutes: 0,
  // The sum of the corrections that syncs made while older operations stayed in the queue.
  queueLagMs: 0,
};

// Automatic time adjustments move a clock back by less than this.
const SET_BACK_TOLERANCE_MS = millisecondsInMinute;
// Longer than a sync's response can take. An older reading would only add the drift of the uptime.
const RESPONSE_READING_MAX_AGE_MS = millisecondsInMinute;
// A smaller step back is never followed, so that it cannot reopen an undo window.
const MIN_CORRECTION_MS = millisecondsInHour;

/**
 * Returns the earliest time that can follow `reading` at `uptimeMs`. Uptime pauses during sleep
 * and restarts at boot, so it can undercount the elapsed time but never overcount it.
 */
function getEarliestTimeMs(reading, uptimeMs) {
  return reading.timeMs + Math.max(uptimeMs - reading.uptimeMs, 0);
}

/** Returns the time in the newest operation that has `fieldName`, or 0. A damaged entry has none. */
function getNewestEntryTimeMs(entries, fieldName) {
  const entry = entries.findLast(({ operation }) => operation[fieldName]);
  return entry ? Date.parse(entry.operation[fieldName]) : 0;
}

/** Returns the latest time that storage proves at launch. After a reboot, the queue may hold it. */
function restoreProvenReading(state, queuedEntries, uptimeMs) {
  const syncReading = { timeMs: state.lastServerTimeMs, uptimeMs: state.lastSyncUptimeMs };
  const queueTimeMs = getNewestEntryTimeMs(queuedEntries, "earliestAt");
  return { timeMs: Math.max(getEarliestTimeMs(syncReading, uptimeMs), queueTimeMs), uptimeMs };
}

/**
 * Estimates the server's time from the device's `clock` and the last sync. `uptimeClock`, which
 * the user cannot set, keeps the estimate running when `clock` is set back.
 */
export function openServerClock({ fileStorage, clock, uptimeClock }, { profile, queuedEntries }) {
  const storedState = openStoredValue(fileStorage, "clock");
  const getUptimeMs = () => Math.floor(uptimeClock.now());
  let state = { ...UNSYNCED_STATE, ...storedState.getValue() };
  let provenReading = restoreProvenReading(state, queuedEntries, getUptimeMs());
  let responseReading = null;
  let latestReading = {
    timeMs: getNewestEntryTimeMs(queuedEntries, "createdAtDevice"),
    uptimeMs: getUptimeMs(),
  };

  /**
   * Returns `{ timeMs, minTimeMs, isClockSetBack }`. No setting of `clock` affects `minTimeMs`, and
   * neither `timeMs` nor the server's time is before it.
   */
  function readTime() {
    const uptimeMs = getUptimeMs();
    const clockTimeMs = clock.now() + state.offsetMs;
    const minTimeMs = Math.max(
      getEarliestTimeMs(provenReading, uptimeMs),
      getEarliestTimeMs(responseReading ?? provenReading, uptimeMs),
    );
    const timeMs = Math.max(clockTimeMs, minTimeMs, getEarliestTimeMs(latestReading, uptimeMs));
    latestReading = { timeMs, uptimeMs };

    const setBackMs = timeMs - clockTimeMs;
    // The clock may have been ahead. Staying ahead would refuse valid cards as expired.
    const isCorrection =
      setBackMs >= MIN_CORRECTION_MS && clockTimeMs >= minTimeMs - SET_BACK_TOLERANCE_MS;
    return {
      timeMs: isCorrection ? Math.max(clockTimeMs, minTimeMs) : timeMs,
      minTimeMs,
      isClockSetBack: setBackMs > SET_BACK_TOLERANCE_MS,
    };
  }

  const getTimeMs = () => readTime().timeMs;

  function getUtcOffsetMinutes(timeMs) {
    const transitions = profile.getValue()?.utcOffsetTransitions ?? [];
    return findUtcOffsetMinutes(transitions, timeMs) ?? state.utcOffsetMinutes;
  }

  return {
    readTime,
    getTimeMs,
    getUtcOffsetMinutes,

    /** Returns the current time by the estimate that dated the queued operations. */
    getQueueTimeMs: () => getTimeMs() - state.queueLagMs,

    getBusinessDate({ dayStartHour, previousDayStarts }, timeMs) {
      return getBusinessDate({
        timeMs,
        utcOffsetMinutes: getUtcOffsetMinutes(timeMs),
        dayStartHour,
        previousDayStarts,
      });
    },

    /** A card's response proves a later time than a sync that was slow, or that preceded a sleep. */
    recordResponseTime({ serverTime }) {
      if (!serverTime) return;
      const timeMs = Date.parse(serverTime);
      responseReading = { timeMs, uptimeMs: getUptimeMs() };
      // Otherwise `clock` would seem to have been set back by the delay of that sync.
      state = { ...state, offsetMs: Math.max(state.offsetMs, timeMs - clock.now()) };
    },

    saveServerTime({ serverTime, utcOffsetMinutes }, { hasRemainingOperations }) {
      const timeMs = Date.parse(serverTime);
      const uptimeMs = getUptimeMs();
      state = {
        offsetMs: timeMs - clock.now(),
        lastServerTimeMs: timeMs,
        lastSyncUptimeMs: uptimeMs,
        utcOffsetMinutes,
        queueLagMs: hasRemainingOperations ? state.queueLagMs + timeMs - getTimeMs() : 0,
      };
      provenReading = { timeMs, uptimeMs };
      latestReading = provenReading;
      if (responseReading && uptimeMs - responseReading.uptimeMs > RESPONSE_READING_MAX_AGE_MS) {
        responseReading = null;
      }
      // A failed write does not fail the sync. A restart then uses the previous offsetMs.
      tryWrite(() => storedState.saveValue(state));
    },
  };
}
