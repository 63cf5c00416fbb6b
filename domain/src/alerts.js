import { groupBy, orderBy, sumBy, uniq } from "es-toolkit";
import { listUnreportedPayments } from "./alerts/lateBankAlerts.js";
import { listRaisedTopupFindings } from "./alerts/raisedTopupAlerts.js";
import { listRefundAfterTopupFindings } from "./alerts/refundAfterTopupAlerts.js";
import { listRefundFindings, omitCompensated } from "./alerts/refundAlerts.js";
import { listVoidFindings } from "./alerts/voidAlerts.js";
import { listUnexplainedCashByStaff } from "./lateCash.js";

export const ALERT_TYPES = [
  "repeated_slip",
  "refund_after_replacement",
  "cash_refund_of_non_cash",
  "refund_after_renewal",
  "refund_after_topup",
  "refund_cancelled",
  "cash_voided",
  "slip_voided",
  "topup_raised",
  "unexplained_late_cash",
  "uncounted_split_cash",
  "unreported_late_payment",
  "unreliable_device",
];

export const MAX_ALERT_COUNT = 50;
export const MAX_ALERT_MOVEMENT_COUNT = 50;

// A finding is `{ type, staffId, amountMinor, movementIds }`. An alert sums the findings of one
// type and staff member.

function toFinding(type, { id, staffId, amountMinor }, otherIds = []) {
  return { type, staffId, amountMinor, movementIds: [id, ...otherIds] };
}

function listRepeatedSlips(dayMovements) {
  const topups = omitCompensated(dayMovements).filter(
    ({ type, method }) => type === "topup" && method !== "cash",
  );
  return Object.values(groupBy(topups, ({ method, slipRef }) => `${method}/${slipRef}`))
    .filter((slipTopups) => slipTopups.length > 1)
    .flatMap((slipTopups) => {
      const ids = slipTopups.slice(0, MAX_ALERT_MOVEMENT_COUNT).map(({ id }) => id);
      return slipTopups.map((topup) => toFinding("repeated_slip", topup, ids));
    });
}

/** Each of these findings lists the movement that it reports first, and then its causes. */
function listSlipAndRefundFindings(movements, { isInDay, currency }) {
  const findings = [
    ...listRepeatedSlips(movements.filter(isInDay)),
    ...listRefundFindings(movements, { isInDay, currency }),
  ];
  const reportedIds = new Set(findings.map(({ movementIds }) => movementIds[0]));
  return [
    ...findings,
    ...listRefundAfterTopupFindings(movements, { isInDay, currency, reportedIds }),
  ];
}

/** The alert names who made the refund, whoever was signed in when the device cancelled it. */
function listCancelledRefunds(dayMovements) {
  return dayMovements
    .filter(({ type }) => type === "refund_void")
    .map((movement) => ({
      ...toFinding("refund_cancelled", movement, [movement.refMovementId]),
      staffId: movement.reportingStaffId,
    }));
}

/** No drawer expects this cash, so only the alert shows a split that was backdated. */
function listUncountedSplitCash(lateMovements) {
  return omitCompensated(lateMovements)
    .filter(({ type, isUncountedSplitCash }) => type === "cash_part" && isUncountedSplitCash)
    .map((movement) => toFinding("uncounted_split_cash", movement));
}

function listUnreliableMovements(dayMovements) {
  return dayMovements
    .filter((movement) => movement.isClockSetBack || movement.isStaffDisabled)
    .filter(({ parentMovementId }) => !parentMovementId)
    .map((movement) => toFinding("unreliable_device", movement));
}

/** The server never received the device's queue, so it has no amount and no movements. */
function toRevokedDeviceAlert({ number, label, lastStaffId }) {
  return {
    type: "unreliable_device",
    staffId: lastStaffId,
    amountMinor: 0,
    movementIds: [],
    movementCount: 0,
    revokedDeviceNumber: number,
    revokedDeviceLabel: label,
  };
}

function mergeFindings(findings) {
  const [{ type, staffId }] = findings;
  const movementIds = uniq(findings.flatMap((finding) => finding.movementIds));
  return {
    type,
    staffId,
    amountMinor: sumBy(findings, ({ amountMinor }) => amountMinor),
    movementIds: movementIds.slice(0, MAX_ALERT_MOVEMENT_COUNT),
    movementCount: movementIds.length,
  };
}

/** Returns one sum for each type and staff member, the largest first. */
function sumFindings(findings) {
  const findingLists = Object.values(
    groupBy(findings, ({ type, staffId }) => `${type}/${staffId}`),
  );
  return orderBy(
    findingLists.map(mergeFindings),
    [({ amountMinor }) => Math.abs(amountMinor)],
    ["desc"],
  );
}

/** Returns the cash by which each staff member's voids lowered `dayIds`, with or without an alert. */
export function listCashVoids({ dayIds, movements }) {
  const findings = listVoidFindings(movements, { isInDay: ({ dayId }) => dayIds.includes(dayId) });
  return sumFindings(findings.filter(({ type }) => type === "cash_voided"));
}

/**
 * Returns the alerts of `dayIds`: the MAX_ALERT_COUNT largest, then one for each revoked device.
 * `movements` are in booking order, and may omit those that no alert depends on.
 *
 * - A refund needs its card's earlier movements, and the charges only if it follows a top-up by
 *   its cashier within REENTRY_WINDOW_MS.
 * - A payment's void needs the payments and refunds of its own card and of its target's.
 * - A manager's cash void also needs `days`, and its drawer of `listCountedDrawers` in `drawers`.
 * - A late terminal payment or transfer needs all of them, all `days`, and `getBusinessDate`.
 */
export function listAlerts({
  dayIds,
  movements,
  lateMovements,
  drawers = [],
  days = [],
  getBusinessDate,
  revokedDevices = [],
  currency,
}) {
  const isInDay = ({ dayId }) => dayIds.includes(dayId);
  const dayMovements = movements.filter(isInDay);
  const findings = [
    ...listSlipAndRefundFindings(movements, { isInDay, currency }),
    ...listCancelledRefunds(dayMovements),
    ...listVoidFindings(movements, { isInDay, drawers, days })
      .filter(({ unconfirmedMinor }) => unconfirmedMinor > 0)
      .map((finding) => ({ ...finding, amountMinor: finding.unconfirmedMinor })),
    ...listRaisedTopupFindings(dayMovements, drawers),
    ...listUnexplainedCashByStaff(lateMovements).map((finding) => ({
      ...finding,
      type: "unexplained_late_cash",
    })),
    ...listUncountedSplitCash(lateMovements),
    ...listUnreportedPayments(movements, { isInDay, days, getBusinessDate }).map((payment) =>
      toFinding("unreported_late_payment", payment),
    ),
    ...listUnreliableMovements(dayMovements),
  ];
  return [
    ...sumFindings(findings).slice(0, MAX_ALERT_COUNT),
    ...revokedDevices.slice(0, MAX_ALERT_COUNT).map(toRevokedDeviceAlert),
  ];
}
