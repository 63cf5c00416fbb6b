import { changeCardStatus } from "@naqra/domain/cardLifecycle";
import { returnCard } from "@naqra/domain/ledger/returnCard";
import { writeOffCard } from "@naqra/domain/ledger/writeOffCard";
import fc from "fast-check";
import { DAY_MS, HOUR_MS } from "../../support/server/clock.js";
import { createModelRow, MAX_BALANCE_MINOR, MODEL_RULES } from "./cardModel.js";
import { buildCard, createTestLedger } from "./testLedger.js";

const UIDS = ["first", "second", "third"];
// The test venue's day starts at 06:00 at UTC+3.
const DAY_START_OFFSET_MS = 3 * HOUR_MS;

const ROLES_BY_TYPE = {
  topup: "entrance",
  refund: "entrance",
  charge: "stand",
  promo_grant: "manager",
  promo_revoke: "manager",
};
const MANAGER_TYPES_BY_TARGET_TYPE = { topup: "topup_void", charge: "reversal" };

const ONLINE_TIMING = { transitMs: 0, clockLeadMs: 0, sleepMs: 0 };

const getDayNumber = (timeMs) => Math.floor((timeMs - DAY_START_OFFSET_MS) / DAY_MS);

export const formatDayNumber = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

// A run is `{ ledger, rows, targets, refundsAllowed }`. The model's rows and the ledger's cards have
// the same order. A step function returns the ledger's `result` and the model's `plan`.

function findRow({ rows }, uid, timeMs = Infinity) {
  return rows.find((row) => row.uid === uid && timeMs <= (row.returnedAtMs ?? Infinity));
}

function getCard({ ledger, rows }, row) {
  return [...ledger.state.cardsById.values()][rows.indexOf(row)];
}

/** Selects the current row of the step's UID, or sometimes any row, which may be returned. */
function selectRow(run, { uid, index }) {
  return index < 3 ? findRow(run, uid) : run.rows[index % run.rows.length];
}

/**
 * The clock of a queued operation leads the true time by `clockLeadMs`, and its uptime lags by
 * `sleepMs`. With `isClockRestored`, its sync shows no sign of the lead.
 */
function dateOperation(run, { uid, transitMs, clockLeadMs, sleepMs, isClockRestored }) {
  const nowMs = run.ledger.clock.now();
  const trueTimeMs = nowMs - transitMs;
  const deviceTimeMs = trueTimeMs + clockLeadMs;
  const timeMs = Math.min(deviceTimeMs, nowMs);
  const isDeviceClockAhead = clockLeadMs > 0 && !isClockRestored;
  const earliestRow = findRow(run, uid, trueTimeMs - sleepMs);
  const isLeadEvident = isDeviceClockAhead || deviceTimeMs > nowMs;
  const row = isLeadEvident ? earliestRow : findRow(run, uid, timeMs);
  return {
    row,
    timeMs,
    earliestTimeMs: trueTimeMs - sleepMs,
    isDeviceClockAhead,
    isGuestUncertain: row !== earliestRow,
    isLaterGuest: run.rows.indexOf(row) > run.rows.indexOf(findRow(run, uid, trueTimeMs)),
    createdAtDevice: new Date(deviceTimeMs).toISOString(),
    earliestAt: new Date(trueTimeMs - sleepMs).toISOString(),
  };
}

function runCardOperation(run, step) {
  const { ledger, refundsAllowed } = run;
  const { action: type, uid } = step;
  const isQueued = step.isQueued && (type === "topup" || type === "charge");
  const dating = dateOperation(run, isQueued ? step : { uid, ...ONLINE_TIMING });
  const { row, timeMs, earliestTimeMs, isDeviceClockAhead } = dating;
  const isFullRefund = type === "refund" && step.index % 2 === 0;
  const depositMinor = isFullRefund ? row.depositMinor : step.depositMinor;
  const amountMinor = isFullRefund ? Math.max(row.paidMinor + depositMinor, 1) : step.amountMinor;
  const operation = ledger.buildOperation(ROLES_BY_TYPE[type], {
    type,
    cardUid: uid,
    amountMinor,
    depositMinor,
    tipMinor: step.tipMinor,
    method: "cash",
    reason: "Volunteer meal",
    acceptedTermsLang: step.acceptsTerms ? "ar" : null,
    createdAtDevice: dating.createdAtDevice,
    earliestAt: dating.earliestAt,
  });
  const fields = {
    ...step,
    amountMinor,
    depositMinor,
    refundsAllowed,
    timeMs,
    earliestTimeMs,
    day: getDayNumber(timeMs),
  };
  return {
    operation,
    isQueued,
    dating,
    plan: MODEL_RULES[type](row, fields),
    result: ledger.submitOperation(operation, { isQueued, isDeviceClockAhead }),
  };
}

/** A device cancels the target from its queue, or a manager reverses it online. */
function runCompensation({ ledger, targets }, step) {
  if (targets.length === 0) return null;
  const [{ operation: target, planCompensation }] = targets.splice(-1 - (step.index % 3), 1);
  const managerType = MANAGER_TYPES_BY_TARGET_TYPE[target.type];
  const isQueued = step.isQueued || !managerType;
  const operation = ledger.buildOperation(isQueued ? target.staffId : "manager", {
    type: isQueued ? "cancel" : managerType,
    refMovementId: target.id,
    reason: "Wrong amount",
  });
  return {
    isQueued,
    plan: planCompensation(),
    result: ledger.submitOperation(operation, { isQueued }),
  };
}

function runCorrection({ ledger, targets, hasCorrections }, step) {
  const index = targets.findLastIndex(({ operation }) => operation.type === "topup");
  if (!hasCorrections || index === -1) return null;
  const [{ operation: target, planCompensation }] = targets.splice(index, 1);
  const correctedAmountMinor = step.amountMinor * (step.index % 4);
  const operation = ledger.buildOperation("manager", {
    type: "topup_void",
    refMovementId: target.id,
    reason: "Wrong amount",
    correctedAmountMinor,
  });
  return {
    plan: planCompensation(correctedAmountMinor),
    result: ledger.submitOperation(operation),
  };
}

function runStatusChange(run, step) {
  const row = selectRow(run, step);
  const { holdReason } = step;
  const status = holdReason ? "hold" : "active";
  const result = changeCardStatus(getCard(run, row), status, { holdReason });
  Object.assign(getCard(run, row), result.card);
  return { result, plan: MODEL_RULES.changeStatus(row, { status, holdReason }) };
}

function runReturn(run, { uid, role }) {
  const { ledger, refundsAllowed } = run;
  const row = findRow(run, uid);
  const timeMs = ledger.clock.now();
  return {
    result: ledger.applyCardRule(returnCard, role, { cardId: getCard(run, row).id }),
    plan: MODEL_RULES.returnCard(row, { role, refundsAllowed, timeMs, day: getDayNumber(timeMs) }),
  };
}

function runReplacement(run, step) {
  const row = selectRow(run, step);
  if (row.replacement) return null;
  return {
    result: run.ledger.submitReplacement(getCard(run, row).id, step.newUid),
    plan: MODEL_RULES.replaceCard(row, { spareRow: findRow(run, step.newUid) }),
  };
}

function runWriteOff(run, step) {
  const row = selectRow(run, step);
  const timeMs = run.ledger.clock.now();
  const day = getDayNumber(timeMs);
  const fields = { cardId: getCard(run, row).id, before: formatDayNumber(day) };
  const dayStartMs = day * DAY_MS + DAY_START_OFFSET_MS;
  return {
    result: run.ledger.applyCardRule(writeOffCard, "manager", fields),
    plan: MODEL_RULES.writeOffCard(row, { day, timeMs, dayStartMs }),
  };
}

const STEP_FUNCTIONS = {
  topup: runCardOperation,
  charge: runCardOperation,
  refund: runCardOperation,
  promo_grant: runCardOperation,
  promo_revoke: runCardOperation,
  compensation: runCompensation,
  correction: runCorrection,
  statusChange: runStatusChange,
  return: runReturn,
  replacement: runReplacement,
  writeOff: runWriteOff,
};

export const ACTIONS = Object.keys(STEP_FUNCTIONS);

// Small amounts make equal amounts and exact limits frequent.
const cardSteps = fc.record({
  action: fc.constantFrom(...ACTIONS, "topup", "topup", "charge", "refund", "compensation"),
  uid: fc.constantFrom(...UIDS, "first", "first"),
  newUid: fc.constantFrom(...UIDS),
  index: fc.nat(7),
  amountMinor: fc.integer({ min: 1, max: 10 }),
  depositMinor: fc.constantFrom(0, 2),
  tipMinor: fc.constantFrom(0, 0, 1, 3),
  acceptsTerms: fc.constantFrom(true, true, false),
  holdReason: fc.constantFrom(undefined, undefined, "lost", "disputed"),
  role: fc.constantFrom("entrance", "manager"),
  isQueued: fc.constantFrom(false, false, true),
  transitMs: fc.constantFrom(0, 2500, HOUR_MS, HOUR_MS),
  clockLeadMs: fc.constantFrom(0, HOUR_MS),
  isClockRestored: fc.constantFrom(true, true, false),
  sleepMs: fc.constantFrom(0, 0, 2500),
  delayMs: fc.oneof(
    { weight: 12, arbitrary: fc.constant(1000) },
    { weight: 1, arbitrary: fc.constantFrom(DAY_MS, 31 * DAY_MS) },
  ),
});

export const cardHistories = fc.record({
  refundsAllowed: fc.constantFrom(true, true, false),
  hasOutages: fc.boolean(),
  hasCorrections: fc.boolean(),
  steps: fc.array(cardSteps, { minLength: 1, maxLength: 80, size: "max" }),
});

function getLedgerOutcome({ status, movement }) {
  if (status === "rejected" || status === "ignored") return "refused";
  return movement?.reviewReason ? "reviewed" : "booked";
}

function applyPlan({ rows, targets }, { plan, isQueued, operation, dating }) {
  if (!plan.isValid && !isQueued) return "refused";
  const planCompensation = plan.applyChanges();
  if (operation && planCompensation) targets.push({ operation, planCompensation });
  rows.push(...UIDS.filter((uid) => !findRow({ rows }, uid)).map(createModelRow));
  return plan.isValid && !dating?.isGuestUncertain ? "booked" : "reviewed";
}

/** Runs a value of `cardHistories` on the ledger and on the model. */
export function runCardHistory({ refundsAllowed, hasOutages, hasCorrections, steps }) {
  const cards = UIDS.map((uid) => buildCard({ id: uid, uid, status: "spare" }));
  const ledger = createTestLedger(cards, {
    refundsAllowed,
    tipsAllowed: true,
    maxBalanceMinor: MAX_BALANCE_MINOR,
  });
  const run = {
    ledger,
    refundsAllowed,
    hasCorrections,
    rows: UIDS.map(createModelRow),
    targets: [],
  };
  const outcomes = [];

  // No operation is dated before the devices' first binding.
  ledger.clock.advanceTime(HOUR_MS);
  for (const step of steps) {
    ledger.clock.advanceTime(step.delayMs);
    const stepResult = STEP_FUNCTIONS[step.action](run, {
      ...step,
      isQueued: hasOutages && step.isQueued,
    });
    if (!stepResult) continue;
    outcomes.push({
      action: step.action,
      actual: getLedgerOutcome(stepResult.result),
      expected: applyPlan(run, stepResult),
      isLaterGuest: stepResult.dating?.isLaterGuest,
    });
  }
  const { cardsById, changes } = ledger.state;
  return { outcomes, rows: run.rows, cards: [...cardsById.values()], movements: changes.movements };
}
