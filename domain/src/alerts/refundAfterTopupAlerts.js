import { groupBy, sumBy } from "es-toolkit";
import { CASH_REFUND_TOLERANCE_MINOR, omitCompensated } from "./refundAlerts.js";
import { REENTRY_WINDOW_MS } from "./voidAlerts.js";

// A cashier can lower a top-up with a refund instead of a void, while the card is still at the
// counter. A guest who changes their mind books the same movements, so a small total is tolerated.

/** Returns the unvoided top-ups that the cashier of `refund` entered just before it, since the last charge. */
function listPrecedingTopups(refund, cardMovements) {
  const history = cardMovements.slice(0, cardMovements.indexOf(refund));
  const earliestTimeMs = Date.parse(refund.occurredAt) - REENTRY_WINDOW_MS;
  const sinceLastCharge = history.slice(history.findLastIndex(({ type }) => type === "charge") + 1);
  return omitCompensated(sinceLastCharge)
    .filter(({ type, correctedMovementId }) => type === "topup" && !correctedMovementId)
    .filter(({ staffId }) => staffId === refund.staffId)
    .filter(({ occurredAt }) => Date.parse(occurredAt) >= earliestTimeMs);
}

/**
 * Returns one finding for each refund that follows its cashier's top-up, if that cashier's total
 * exceeds the tolerance. It ignores the refunds and top-ups in the set `reportedIds`.
 */
export function listRefundAfterTopupFindings(movements, { isInDay, currency, reportedIds }) {
  const movementsByCardId = groupBy(movements, ({ cardId }) => cardId);
  const isUnreported = ({ id }) => !reportedIds.has(id);
  const findings = omitCompensated(movements.filter(isInDay))
    .filter(({ type }) => type === "refund")
    .filter(isUnreported)
    .flatMap((refund) => {
      const { cardId, staffId, amountMinor } = refund;
      const topups = listPrecedingTopups(refund, movementsByCardId[cardId]).filter(isUnreported);
      const movementIds = [refund, ...topups].map(({ id }) => id);
      return topups.length > 0
        ? { type: "refund_after_topup", staffId, amountMinor, movementIds }
        : [];
    });
  return Object.values(groupBy(findings, ({ staffId }) => staffId))
    .filter(
      (staffFindings) =>
        sumBy(staffFindings, ({ amountMinor }) => amountMinor) >
        CASH_REFUND_TOLERANCE_MINOR[currency],
    )
    .flat();
}
