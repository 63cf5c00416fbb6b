export function isDayOpen(ledger, dayId) {
  return ledger.days.some((day) => day.id === dayId && day.status === "open");
}

/** A queued operation keeps its own time, clamped between the first binding and the receipt. */
export function getMovementTimeMs({ operation, device, isQueued, receivedAtMs }) {
  if (!isQueued) return receivedAtMs;
  const createdAtMs = Date.parse(operation.createdAtDevice);
  return Math.min(Math.max(createdAtMs, Date.parse(device.firstBoundAt)), receivedAtMs);
}

function getOrCreateOpenDay(ledger, date) {
  const openDay = ledger.days.find((day) => day.date === date && day.status === "open");
  if (openDay) return openDay;
  const newDay = { id: ledger.createId(), date, status: "open", closedAt: null };
  ledger.days.push(newDay);
  ledger.changes.days.push(newDay);
  return newDay;
}

/** Selects the day of a new movement. `target` is the movement that it compensates, if any. */
export function selectBookingDay(ledger, ledgerCommand, target) {
  const timeMs = getMovementTimeMs(ledgerCommand);
  const businessDate = ledger.getBusinessDate(timeMs);
  const isReceivedAfterClose =
    ledgerCommand.isQueued &&
    ledger.days.some(
      (day) =>
        day.date === businessDate && day.status === "closed" && Date.parse(day.closedAt) > timeMs,
    );

  if (target && isDayOpen(ledger, target.dayId)) {
    // A queued void returned its cash at once, so it goes on the same cash line as its target.
    const isQueuedCashVoid = ledgerCommand.isQueued && target.method === "cash";
    return {
      dayId: target.dayId,
      isReceivedAfterClose: isQueuedCashVoid ? target.isReceivedAfterClose : isReceivedAfterClose,
    };
  }
  const date = isReceivedAfterClose
    ? ledger.getBusinessDate(ledgerCommand.receivedAtMs)
    : businessDate;
  return { dayId: getOrCreateOpenDay(ledger, date).id, isReceivedAfterClose };
}
