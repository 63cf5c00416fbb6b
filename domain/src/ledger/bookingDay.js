// Longer than a request can take, plus the drift of a clock during several days offline.
const MAX_DEVICE_TIME_LAG_MS = 5 * 60_000;

export function isDayOpen(ledger, dayId) {
  return ledger.days.some((day) => day.id === dayId && day.status === "open");
}

/** A queued operation keeps its own time, clamped between the first binding and the receipt. */
export function getMovementTimeMs({ operation, device, isQueued, receivedAtMs }) {
  if (!isQueued) return receivedAtMs;
  const createdAtMs = Date.parse(operation.createdAtDevice);
  return Math.min(Math.max(createdAtMs, Date.parse(device.firstBoundAt)), receivedAtMs);
}

/** Compares the `deviceTimeMs` of a sync, which is optional, with its time of receipt. */
export function isDeviceTimeBehind({ receivedAtMs, deviceTimeMs = receivedAtMs }) {
  return receivedAtMs - deviceTimeMs > MAX_DEVICE_TIME_LAG_MS;
}

/** True when a queued operation may have occurred later than its `createdAtDevice`. */
export function isClockSetBack({ operation, isQueued, isDeviceClockBehind }) {
  return isQueued && Boolean(operation.isClockSetBack || isDeviceClockBehind);
}

export function findOpenDay(ledger, date) {
  return ledger.days.find((day) => day.date === date && day.status === "open");
}

function getOrCreateOpenDay(ledger, date) {
  const openDay = findOpenDay(ledger, date);
  if (openDay) return openDay;
  const newDay = { id: ledger.createId(), date, status: "open", closedAt: null };
  ledger.days.push(newDay);
  ledger.changes.days.push(newDay);
  return newDay;
}

/**
 * Selects the day of a new movement. `target` is the movement that it compensates, if any.
 * `isDatedByReceipt` is true when the movement counts at its time of receipt instead of its own.
 */
export function selectBookingDay(ledger, ledgerCommand, target) {
  const timeMs = getMovementTimeMs(ledgerCommand);
  const businessDate = ledger.getBusinessDate(timeMs);
  const isReceivedAfterClose =
    ledgerCommand.isQueued &&
    ledger.days.some(
      (day) =>
        day.date === businessDate && day.status === "closed" && Date.parse(day.closedAt) > timeMs,
    );
  // A time from a clock that was set back never opens a day.
  const isDatedByReceipt =
    isReceivedAfterClose || (isClockSetBack(ledgerCommand) && !findOpenDay(ledger, businessDate));

  if (target && isDayOpen(ledger, target.dayId)) {
    // A queued void returned its cash at once, so it goes on the same cash line as its target.
    const isQueuedCashVoid = ledgerCommand.isQueued && target.method === "cash";
    return {
      dayId: target.dayId,
      isReceivedAfterClose: isQueuedCashVoid ? target.isReceivedAfterClose : isReceivedAfterClose,
      isDatedByReceipt,
    };
  }
  const date = isDatedByReceipt ? ledger.getBusinessDate(ledgerCommand.receivedAtMs) : businessDate;
  return { dayId: getOrCreateOpenDay(ledger, date).id, isReceivedAfterClose, isDatedByReceipt };
}
