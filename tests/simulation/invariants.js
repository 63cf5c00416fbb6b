// These checks import no rule from domain, so a defect there cannot alter an expected value.
import assert from "node:assert/strict";
import { sumBy } from "es-toolkit";

const CREDIT_TYPES = ["topup", "undo", "reversal", "refund_void", "transfer_in"];
const DEBIT_TYPES = ["charge", "refund", "topup_void", "transfer_out"];
const UNDO_WINDOW_MS = 60_000;
// The business date starts at 06:00 in Asia/Amman, which is 03:00 UTC.
const DAY_START_UTC_MS = 3 * 3_600_000;

const isSuccess = ({ result }) => result?.errorCode === null;

function getSignedAmount({ type, amountMinor }) {
  if (CREDIT_TYPES.includes(type)) return amountMinor;
  return DEBIT_TYPES.includes(type) ? -amountMinor : 0;
}

/** Returns the operations that were displayed as successful, and not as undone or reversed. */
function listEffectiveOperations({ submissions, reversedIds }) {
  const successes = submissions.filter(isSuccess);
  const compensatedIds = new Set([...reversedIds, ...successes.map(({ target }) => target?.id)]);
  return successes
    .filter(({ operation, target }) => !target && !compensatedIds.has(operation.id))
    .map(({ operation, device }) => ({ ...operation, standId: device.binding.standId }));
}

function checkNetEffects({ submissions, effectiveOperations }, { movements }) {
  const effectiveIds = new Set(effectiveOperations.map(({ id }) => id));
  for (const { operation } of submissions.filter(({ target }) => !target)) {
    const { id, type } = operation;
    const related = movements.filter((other) => other.id === id || other.refMovementId === id);
    const actualMinor = sumBy(related, getSignedAmount);
    const expectedMinor = effectiveIds.has(id) ? getSignedAmount(operation) : 0;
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

function checkBalances({ effectiveOperations, getCurrentUid }, { cards, movements }) {
  for (const { id, uid, balanceMinor } of cards) {
    const operations = effectiveOperations.filter(({ cardUid }) => getCurrentUid(cardUid) === uid);
    const cardMovements = movements.filter(({ cardId }) => cardId === id);
    assertAmount(`The balance of ${uid}`, balanceMinor, sumBy(operations, getSignedAmount));
    assertAmount(`The movement sum of ${uid}`, sumBy(cardMovements, getSignedAmount), balanceMinor);
  }
}

function checkNegativeBalancesAreReviewed({ getCurrentUid }, { cards, movements }) {
  const reviewedUids = movements
    .filter(({ review }) => review !== "none")
    .map(({ cardId }) => getCurrentUid(cards.find(({ id }) => id === cardId).uid));
  for (const { uid } of cards.filter(({ balanceMinor }) => balanceMinor < 0)) {
    assert.ok(reviewedUids.includes(uid), `${uid} is negative without a review`);
  }
}

function checkEntranceTotals({ effectiveOperations }, { days }) {
  function sumPayments(method) {
    const payments = effectiveOperations.filter((operation) => operation.method === method);
    return sumBy(payments, getSignedAmount);
  }
  const getCash = ({ day, totals }) => day.cashExpectedMinor + totals.lateCashMinor;
  const getTerminal = ({ totals }) => totals.terminalTopupMinor - totals.terminalRefundMinor;
  assertAmount("Expected and late cash", sumBy(days, getCash), sumPayments("cash"));
  assertAmount("The terminal total", sumBy(days, getTerminal), sumPayments("terminal"));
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

    const businessDate = new Date(createdAtMs - DAY_START_UTC_MS).toISOString().slice(0, 10);
    const isLate = closedDays
      .filter(({ day }) => day.date === businessDate)
      .map(({ day }) => Date.parse(day.closedAt))
      .some((timeMs) => submittedAtMs < timeMs && timeMs < Date.parse(movement.receivedAt));
    assert.ok(!isLate || movement.isReceivedAfterClose, `${movement.id} is not marked as late`);
  }
}

function checkCardCaches(screens, { cards, cachedCards }) {
  const getFields = ({ status, balanceMinor, validUntil }) => [status, balanceMinor, validUntil];
  for (const cachedCard of cachedCards) {
    const card = cards.find(({ uid }) => uid === cachedCard.uid);
    assert.deepEqual(getFields(cachedCard), getFields(card), `A cache of ${card.uid} is stale`);
  }
}

function assertAmount(subject, actual, expected) {
  assert.ok(actual === expected, `${subject} is ${actual}, expected ${expected}`);
}

const CHECKS = [
  checkNetEffects,
  checkSuccessesAreBookedOnce,
  checkSyncFailures,
  checkUndoWindow,
  checkBalances,
  checkNegativeBalancesAreReviewed,
  checkEntranceTotals,
  checkStandTotals,
  checkClosedDaysAreUnchanged,
  checkLateMovements,
  checkCardCaches,
];

/** Throws when `ledger`, read after every device has synced, disagrees with `screenRecord`. */
export function checkInvariants(screenRecord, ledger) {
  const { reversedIds, newUidsByOldUid, closedDays } = screenRecord;
  const submissions = screenRecord.listSubmissions();
  const effectiveOperations = listEffectiveOperations({ submissions, reversedIds });

  function getCurrentUid(uid) {
    return newUidsByOldUid.has(uid) ? getCurrentUid(newUidsByOldUid.get(uid)) : uid;
  }

  const screens = { submissions, effectiveOperations, reversedIds, closedDays, getCurrentUid };
  for (const runCheck of CHECKS) runCheck(screens, ledger);
}
