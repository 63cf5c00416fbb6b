import assert from "node:assert/strict";
import { camelCase, sumBy } from "es-toolkit";
import { getBusinessDate, getSignedAmount } from "../model/rules.js";
import { isSuccess } from "../screenRecord.js";
import { assertAmount } from "./assertAmount.js";

const UNDO_WINDOW_MS = 60_000;

function checkNetEffects({ submissions, effectiveOperations }, { movements }) {
  const amountsById = new Map(
    effectiveOperations.map((operation) => [operation.id, getSignedAmount(operation)]),
  );
  for (const { operation } of submissions.filter(({ target }) => !target)) {
    const { id, type } = operation;
    const related = movements.filter(
      (other) => other.id === id || (other.refMovementId ?? other.correctedMovementId) === id,
    );
    const actualMinor = sumBy(related, getSignedAmount);
    const expectedMinor = amountsById.get(id) ?? 0;
    assertAmount(`The net effect of ${type} ${id}`, actualMinor, expectedMinor);
  }
}

/** An undo or void whose target a manager has reversed is a sync failure, not a movement. */
function checkSuccessesAreBookedOnce({ submissions }, { movements, syncFailures }) {
  const records = [...movements, ...syncFailures.map(({ operation }) => operation)];
  for (const { operation } of submissions.filter(isSuccess)) {
    const recordCount = records.filter(({ id }) => id === operation.id).length;
    assert.equal(recordCount, 1, `${operation.type} ${operation.id} has ${recordCount} records`);
  }
}

function checkSyncFailures({ reversedIds }, { syncFailures }) {
  for (const { operation, code } of syncFailures) {
    const isExpected = code === "already_compensated" && reversedIds.has(operation.refMovementId);
    assert.ok(isExpected, `Queued ${operation.type} ${operation.id} failed with ${code}`);
  }
}

function checkUndoWindow({ submissions }) {
  for (const { operation, target } of submissions.filter(isSuccess)) {
    if (!target) continue;
    const delayMs = Date.parse(operation.createdAtDevice) - Date.parse(target.createdAtDevice);
    assert.ok(delayMs <= UNDO_WINDOW_MS, `${operation.id} succeeded after ${delayMs} ms`);
  }
}

/** A queued movement keeps its device's time, unless that is after its receipt. */
function checkMovementTimes(screens, { movements }) {
  for (const { id, offline, createdAtDevice, occurredAt, receivedAt } of movements) {
    const expected = offline && createdAtDevice < receivedAt ? createdAtDevice : receivedAt;
    assert.ok(occurredAt === expected, `${id} has occurredAt ${occurredAt}, expected ${expected}`);
  }
}

function checkNonCashTotals({ effectiveOperations }, { days }) {
  for (const method of ["terminal", "bank_transfer"]) {
    const payments = effectiveOperations.filter((operation) => operation.method === method);
    const prefix = camelCase(method);
    const getTotal = ({ totals }) => totals[`${prefix}TopupMinor`] - totals[`${prefix}RefundMinor`];
    assertAmount(`The ${method} total`, sumBy(days, getTotal), sumBy(payments, getSignedAmount));
  }
}

function checkStandTotals({ effectiveOperations }, { days }) {
  const allCharges = effectiveOperations.filter(({ type }) => type === "charge");
  const allTotals = days.flatMap(({ stands }) => stands);
  const standIds = [...allTotals.map(({ id }) => id), ...allCharges.map(({ standId }) => standId)];
  for (const standId of new Set(standIds)) {
    const charges = allCharges.filter((charge) => charge.standId === standId);
    const totals = allTotals.filter(({ id }) => id === standId);
    const expectedTotals = {
      chargeCount: charges.length,
      chargedMinor: sumBy(charges, ({ amountMinor }) => amountMinor),
      tipMinor: sumBy(charges, ({ tipMinor = 0 }) => tipMinor),
      cashPartMinor: sumBy(charges, ({ cashPart }) => cashPart?.amountMinor ?? 0),
    };
    for (const [field, expected] of Object.entries(expectedTotals)) {
      const actual = sumBy(totals, (total) => total[field]);
      assertAmount(`${field} of stand ${standId}`, actual, expected);
    }
  }
}

function checkClosedDaysAreUnchanged({ closedDays }, { days }) {
  for (const closedDay of closedDays) {
    const currentDay = days.find(({ day }) => day.id === closedDay.day.id);
    assert.deepEqual(currentDay, closedDay, `Closed day ${closedDay.day.date} changed`);
  }
}

/** A queued movement submitted before a close and received after it has isReceivedAfterClose. */
function checkLateMovements({ submissions, closedDays }, { movements }) {
  for (const { operation, submittedAtMs } of submissions) {
    const movement = movements.find(({ id }) => id === operation.id);
    const createdAtMs = Date.parse(operation.createdAtDevice);
    const isDeviceClockAhead = createdAtMs > submittedAtMs;
    if (!movement?.offline || isDeviceClockAhead) continue;

    // A top-up that arrives online after the close is not late, and its void must cancel it.
    const target = movements.find(({ id }) => id === movement.refMovementId);
    if (movement.method === "cash" && target?.dayId === movement.dayId) {
      const message = `${movement.id} is not on the cash line of its target`;
      assert.equal(movement.isReceivedAfterClose, target.isReceivedAfterClose, message);
      continue;
    }

    const businessDate = getBusinessDate(createdAtMs);
    const isLate = closedDays
      .filter(({ day }) => day.date === businessDate)
      .map(({ day }) => Date.parse(day.closedAt))
      .some((timeMs) => submittedAtMs < timeMs && timeMs < Date.parse(movement.receivedAt));
    assert.ok(!isLate || movement.isReceivedAfterClose, `${movement.id} is not marked as late`);
  }
}

export const MOVEMENT_CHECKS = [
  checkNetEffects,
  checkSuccessesAreBookedOnce,
  checkSyncFailures,
  checkUndoWindow,
  checkMovementTimes,
  checkNonCashTotals,
  checkStandTotals,
  checkClosedDaysAreUnchanged,
  checkLateMovements,
];
