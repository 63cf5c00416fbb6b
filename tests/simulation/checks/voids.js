import assert from "node:assert/strict";

function listVoidAlerts({ days }) {
  return days.flatMap(({ alerts }) => alerts).filter(({ type }) => type === "cash_voided");
}

const listCashVoids = ({ days }) => days.flatMap(({ cashVoids }) => cashVoids);

function assertReported(summaries, { name, staffId, paymentId }, listName) {
  const isReported = summaries.some(
    (summary) => summary.staffId === staffId && summary.movementIds.includes(paymentId),
  );
  assert.ok(isReported, `${listName} does not name ${staffId} for the ${name} ${paymentId}`);
}

/** True when another cashier refunded a guest who had lost at least half of their payment. */
function isLossAccepted({ staffId, paymentId, reentryId }, { movements }) {
  const payment = movements.find(({ id }) => id === paymentId);
  const reentry = movements.find(({ id }) => id === reentryId);
  if (!reentry || 2 * reentry.amountMinor > payment.amountMinor) return false;
  return movements
    .slice(movements.indexOf(reentry))
    .filter(({ cardId, dayId }) => cardId === reentry.cardId && dayId === reentry.dayId)
    .some((movement) => movement.type === "refund" && movement.staffId !== staffId);
}

/** A manager who reversed the payment first sees the queued void as a sync failure instead. */
function checkVoidThefts({ physicalCash, reversedIds }, ledger) {
  for (const theft of physicalCash.voidThefts) {
    if (reversedIds.has(theft.paymentId)) continue;
    assertReported(listCashVoids(ledger), theft, "cashVoids");
    if (!isLossAccepted(theft, ledger)) {
      assertReported(listVoidAlerts(ledger), theft, "cash_voided");
    }
  }
}

/** The manager enters every count and close, and could keep the voided cash that those count. */
function checkManagerVoids({ physicalCash }, ledger) {
  for (const { paymentId, shift, drawer } of physicalCash.managerVoids) {
    const { staffId } = ledger.movements.findLast(
      ({ refMovementId }) => refMovementId === paymentId,
    );
    const managerVoid = { name: "manager's void of", staffId, paymentId };
    assertReported(listCashVoids(ledger), managerVoid, "cashVoids");
    const isCounted = shift.countId || (drawer.role === "entrance" && drawer.cashDay.closedDayId);
    if (isCounted) assertReported(listVoidAlerts(ledger), managerVoid, "cash_voided");
  }
}

export const VOID_CHECKS = [checkVoidThefts, checkManagerVoids];
