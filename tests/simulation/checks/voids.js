import assert from "node:assert/strict";

function selectAlerts({ days }, type) {
  return days.flatMap(({ alerts }) => alerts).filter((alert) => alert.type === type);
}

const listVoidAlerts = (ledger) => selectAlerts(ledger, "cash_voided");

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

/** The manager could keep the voided cash that their own count or close covers. */
function checkManagerVoids({ physicalCash }, ledger) {
  for (const { paymentId, shift, drawer } of physicalCash.managerVoids) {
    const { staffId } = ledger.movements.findLast(
      ({ refMovementId }) => refMovementId === paymentId,
    );
    const managerVoid = { name: "manager's void of", staffId, paymentId };
    assertReported(listCashVoids(ledger), managerVoid, "cashVoids");
    const isCountedAtClose = drawer.role === "entrance" && drawer.cashDay.closedDayId;
    const isCounted = shift.countId ? shift.isCountedByManager : isCountedAtClose;
    if (isCounted) assertReported(listVoidAlerts(ledger), managerVoid, "cash_voided");
  }
}

/** The shift's other differences can cancel that of a false correction, which then has no alert. */
function checkCorrectionThefts({ correctionThefts }, ledger) {
  const shifts = [...ledger.drawersByDayId.values()].flat().flatMap((drawer) => drawer.shifts);
  for (const { name, topupId, changeMinor, shift } of correctionThefts) {
    const { expectedMinor, countedMinor } = shifts.find(
      ({ counts }) => counts.at(-1).id === shift.countId,
    );
    if (Math.sign(expectedMinor - countedMinor) !== Math.sign(changeMinor)) continue;
    const { staffId } = ledger.movements.find(({ refMovementId }) => refMovementId === topupId);
    const type = changeMinor > 0 ? "topup_raised" : "cash_voided";
    assertReported(selectAlerts(ledger, type), { name, staffId, paymentId: topupId }, type);
  }
}

function checkRaisesAreThefts({ correctionThefts }, ledger) {
  for (const { movementIds } of selectAlerts(ledger, "topup_raised")) {
    const isTheft = correctionThefts.some(({ topupId }) => movementIds.includes(topupId));
    assert.ok(isTheft, `topup_raised lists ${movementIds}, which no manager raised`);
  }
}

export const VOID_CHECKS = [
  checkVoidThefts,
  checkManagerVoids,
  checkCorrectionThefts,
  checkRaisesAreThefts,
];
