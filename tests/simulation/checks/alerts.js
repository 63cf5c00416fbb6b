import assert from "node:assert/strict";
import { difference, sumBy, uniq } from "es-toolkit";
import { listLateCash } from "../model/lateCash.js";

const CASH_REFUND_TOLERANCE_MINOR = 20_000;
const REFUND_WINDOW_MS = 5 * 60_000;
const OTHER_REFUND_ALERT_TYPES = [
  "refund_after_replacement",
  "cash_refund_of_non_cash",
  "refund_after_renewal",
];

const selectType = (movements, type) => movements.filter((movement) => movement.type === type);
const sumType = (movements, type) =>
  sumBy(selectType(movements, type), ({ amountMinor }) => amountMinor);
const selectCard = (movements, { cardId }) =>
  movements.filter((movement) => movement.cardId === cardId);

const listAlertedIds = (alerts, types) =>
  alerts.filter(({ type }) => types.includes(type)).flatMap(({ movementIds }) => movementIds);

// Each rule takes one day's records, and returns those whose `staffId` an alert must name.
// `activeMovements` are the day's uncompensated movements.

function listRepeatedSlips({ activeMovements }) {
  const topups = selectType(activeMovements, "topup").filter(({ method }) => method !== "cash");
  return topups.filter(({ id, method, slipRef }) =>
    topups.some((other) => other.id !== id && other.method === method && other.slipRef === slipRef),
  );
}

function listRefundsAfterReplacement({ activeMovements, allMovements }) {
  const transfers = selectType(allMovements, "transfer_in");
  const refunds = selectType(activeMovements, "refund");
  return refunds.filter((refund) =>
    selectCard(transfers, refund).some(({ receivedAt }) => receivedAt <= refund.receivedAt),
  );
}

function listCashRefundsOfNonCash({ activeMovements, allMovements }) {
  const isCash = ({ method }) => method === "cash";
  const refunds = selectType(activeMovements, "refund").filter(isCash);
  return refunds.filter((refund) => {
    const topupMinor = sumType(selectCard(allMovements, refund).filter(isCash), "topup");
    return (
      sumType(selectCard(refunds, refund), "refund") > topupMinor + CASH_REFUND_TOLERANCE_MINOR
    );
  });
}

function listRefundsAfterRenewal({ activeMovements, bookingsById }) {
  return activeMovements.flatMap((renewal, index) => {
    if (!bookingsById.get(renewal.id)?.isBalanceRenewal) return [];
    const movements = selectCard(activeMovements.slice(index), renewal);
    const depositMinor = sumType(movements, "deposit_return") - sumType(movements, "deposit");
    const refundableMinor = sumType(movements, "topup") + depositMinor;
    return sumType(movements, "refund") > refundableMinor ? selectType(movements, "refund") : [];
  });
}

/** Returns the cashier's own top-ups in the window before `refund`, back to the last charge. */
function listTopupsBefore(refund, allMovements) {
  const topups = [];
  const voidedIds = [];
  for (const movement of selectCard(
    allMovements.slice(0, allMovements.indexOf(refund)),
    refund,
  ).reverse()) {
    const { type, staffId, occurredAt, correctedMovementId } = movement;
    if (type === "charge") break;
    voidedIds.push(movement.refMovementId);
    if (voidedIds.includes(movement.id)) continue;
    const isRecent = Date.parse(refund.occurredAt) - Date.parse(occurredAt) <= REFUND_WINDOW_MS;
    const isOwnTopup = type === "topup" && staffId === refund.staffId && !correctedMovementId;
    if (isOwnTopup && isRecent) topups.push(movement);
  }
  return topups;
}

function listRefundsAfterTopup({ activeMovements, allMovements, alerts }) {
  const alertedRefundIds = listAlertedIds(alerts, OTHER_REFUND_ALERT_TYPES);
  const repeatedSlips = listRepeatedSlips({ activeMovements });
  const refunds = selectType(activeMovements, "refund")
    .filter(({ id }) => !alertedRefundIds.includes(id))
    .filter(
      (refund) => difference(listTopupsBefore(refund, allMovements), repeatedSlips).length > 0,
    );
  return refunds.filter(({ staffId }) => {
    const ownRefunds = refunds.filter((refund) => refund.staffId === staffId);
    return sumType(ownRefunds, "refund") > CASH_REFUND_TOLERANCE_MINOR;
  });
}

/** Returns the slips that their own cashier voided, and after which that card got no top-up. */
function listVoidedSlips({ movements, allMovements }) {
  return selectType(movements, "topup_void")
    .filter(({ method }) => method !== "cash")
    .filter(({ refMovementId, staffId }) => {
      const topupIndex = allMovements.findIndex(({ id }) => id === refMovementId);
      const [topup, ...laterMovements] = allMovements.slice(topupIndex);
      const laterTopups = selectType(selectCard(laterMovements, topup), "topup");
      return topup.staffId === staffId && laterTopups.length === 0;
    });
}

/** Nobody else has an alert of these types. */
const EXACT_RULES_BY_TYPE = {
  repeated_slip: listRepeatedSlips,
  refund_after_replacement: listRefundsAfterReplacement,
  refund_after_topup: listRefundsAfterTopup,
  refund_cancelled: ({ movements }) => selectType(movements, "refund_void"),
  unexplained_late_cash: ({ cashierDrawers, office }) =>
    [...cashierDrawers, office].filter(({ totals }) => totals.unexplainedLateCashMinor !== 0),
};

/** These types have further causes: earlier days, voided or lowered top-ups and disabled staff. */
const MINIMUM_RULES_BY_TYPE = {
  cash_refund_of_non_cash: listCashRefundsOfNonCash,
  refund_after_renewal: listRefundsAfterRenewal,
  slip_voided: listVoidedSlips,
  unreliable_device: ({ movements }) => movements.filter(({ isClockSetBack }) => isClockSetBack),
};

function selectDayRecords({ cashierIds, cardModel }, ledger, day) {
  const movements = ledger.movements.filter(({ dayId }) => dayId === day.id);
  const compensatedIds = new Set(movements.map(({ refMovementId }) => refMovementId));
  const drawers = ledger.drawersByDayId.get(day.id);
  return {
    movements,
    activeMovements: movements.filter(({ id }) => !compensatedIds.has(id)),
    allMovements: ledger.movements,
    cashierDrawers: drawers.filter(({ staffId }) => cashierIds.includes(staffId)),
    office: { staffId: null, totals: ledger.officesByDayId.get(day.id) },
    bookingsById: cardModel.bookingsById,
  };
}

const listStaffIds = (records) => uniq(records.map(({ staffId }) => staffId)).sort();

function checkAlerts(screens, ledger) {
  const rules = Object.entries({ ...EXACT_RULES_BY_TYPE, ...MINIMUM_RULES_BY_TYPE });
  for (const { day, alerts } of ledger.days) {
    const dayRecords = { ...selectDayRecords(screens, ledger, day), alerts };
    for (const [type, listRecords] of rules) {
      const expectedIds = listStaffIds(listRecords(dayRecords));
      const actualIds = listStaffIds(alerts.filter((alert) => alert.type === type)).filter(
        (staffId) => type in EXACT_RULES_BY_TYPE || expectedIds.includes(staffId),
      );
      const message = `${type} on ${day.date} names [${actualIds}], expected [${expectedIds}]`;
      assert.deepEqual(actualIds, expectedIds, message);
    }
  }
}

/** Late split cash that no count included is expected in no drawer, so it must raise an alert. */
function checkUncountedSplitCash(screens, ledger) {
  if (!screens.scenario.hasAccurateTime) return;
  const alerts = ledger.days.flatMap((day) => day.alerts);
  const actualIds = selectType(alerts, "uncounted_split_cash").flatMap(
    ({ movementIds }) => movementIds,
  );
  const lateCash = listLateCash(screens, ledger);
  const expectedIds = lateCash
    .filter(
      ({ isSplitCash, isInShiftCount, cashMinor }) =>
        isSplitCash && !isInShiftCount && cashMinor > 0,
    )
    .filter(({ id }) => !lateCash.some(({ refMovementId }) => refMovementId === id))
    .map(({ id }) => id);
  assert.deepEqual(difference(expectedIds, actualIds), [], "Uncounted split cash has no alert");
}

/** A queued charge that arrives between the top-up and the refund hides the theft. */
function checkRefundThefts({ refundThefts }, { days, movements }) {
  const types = ["refund_after_topup", ...OTHER_REFUND_ALERT_TYPES];
  for (const { staffId, topupId, refundId } of refundThefts) {
    const [topupIndex, refundIndex] = [topupId, refundId].map((id) =>
      movements.findIndex((movement) => movement.id === id),
    );
    const cardMovements = selectCard(
      movements.slice(topupIndex, refundIndex),
      movements[refundIndex],
    );
    if (selectType(cardMovements, "charge").length > 0) continue;
    const ownAlerts = days
      .flatMap(({ alerts }) => alerts)
      .filter((alert) => alert.staffId === staffId);
    const isAlerted = listAlertedIds(ownAlerts, types).includes(refundId);
    assert.ok(isAlerted, `No alert names ${staffId} for the kept refund ${refundId}`);
  }
}

export const ALERT_CHECKS = [checkAlerts, checkRefundThefts, checkUncountedSplitCash];
