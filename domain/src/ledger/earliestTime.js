// An operation occurred between its earliest time and its receipt, whatever its device's clock
// says. When its card was returned in between, it may belong to either guest.
import { getMovementTimeMs } from "./bookingDay.js";

// More than the drift of a clock during several days offline.
const MAX_DEVICE_TIME_LEAD_MS = 60_000;

/** True when a sync shows that the device's clock is ahead, or has stepped back since it was read. */
export function isDeviceTimeAhead({ receivedAtMs, deviceTimeMs = receivedAtMs, isClockSetBack }) {
  return Boolean(isClockSetBack) || deviceTimeMs - receivedAtMs > MAX_DEVICE_TIME_LEAD_MS;
}

/** True when there is evidence that a queued operation occurred before its `createdAtDevice`. */
export function isClockSetForward({ operation, isQueued, isDeviceClockAhead, receivedAtMs }) {
  if (!isQueued) return false;
  const deviceTimeMs = Date.parse(operation.createdAtDevice);
  return Boolean(isDeviceClockAhead) || isDeviceTimeAhead({ receivedAtMs, deviceTimeMs });
}

/**
 * Returns the earliest time at which the operation can have occurred, or null when that is its
 * movement's time. Without `earliestAt`, a clock that was set forward has the last sync as its bound.
 */
export function getEarliestTimestamp(ledgerCommand) {
  const { operation, device } = ledgerCommand;
  if (!operation.earliestAt && !isClockSetForward(ledgerCommand)) return null;
  const earliestAt = operation.earliestAt ?? device.lastSyncAt ?? device.firstBoundAt;
  return Date.parse(earliestAt) < getMovementTimeMs(ledgerCommand) ? earliestAt : null;
}
