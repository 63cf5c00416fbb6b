import { groupBy, keyBy, sumBy } from "es-toolkit";

/** A card may be refunded this much more in cash than it received in cash: 20 JOD or 100 ILS. */
export const CASH_REFUND_TOLERANCE_MINOR = { JOD: 20_000, ILS: 10_000 };

/** Takes the totals of one card. `dayCashRefundMinor` is the day's part of `cashRefundMinor`. */
export function exceedsCashRefundTolerance(totals, currency) {
  const { cashTopupMinor, cashRefundMinor, dayCashRefundMinor } = totals;
  const excessMinor = Math.min(cashRefundMinor - cashTopupMinor, dayCashRefundMinor);
  return excessMinor > CASH_REFUND_TOLERANCE_MINOR[currency];
}

// A rule receives one card's `history`, the `activeMovements` of it that are not compensated, and
// among those the day's `refunds`. It returns the refunds to report, or nothing.

function selectType(movements, type) {
  return movements.filter((movement) => movement.type === type);
}

function selectCash(movements) {
  return movements.filter(({ method }) => method === "cash");
}

function sumType(movements, type) {
  return sumBy(selectType(movements, type), ({ amountMinor }) => amountMinor);
}

function findRefundAfterReplacement({ history, refunds }) {
  const causes = selectType(history.slice(0, history.indexOf(refunds.at(-1))), "transfer_in");
  return causes.length > 0 && { refunds, causes };
}

function findCashRefundOfNonCash({ activeMovements, refunds, currency }) {
  const cashMovements = selectCash(activeMovements);
  const cashRefunds = selectCash(refunds);
  const totals = {
    cashTopupMinor: sumType(cashMovements, "topup"),
    cashRefundMinor: sumType(cashMovements, "refund"),
    dayCashRefundMinor: sumType(cashRefunds, "refund"),
  };
  const causes = selectType(activeMovements, "topup");
  return exceedsCashRefundTolerance(totals, currency) && { refunds: cashRefunds, causes };
}

/** A voided renewal counts too, because its void can follow the refund. */
function findRefundAfterRenewal({ history, activeMovements, refunds }) {
  return history
    .filter(({ isBalanceRenewal }) => isBalanceRenewal)
    .map((renewal) => {
      const isLater = ({ sequence }) => sequence >= renewal.sequence;
      const movements = activeMovements.filter(isLater);
      // An expired card's deposit is refundable without a renewal.
      const depositMinor = sumType(movements, "deposit_return") - sumType(movements, "deposit");
      const refundableMinor = sumType(movements, "topup") + depositMinor;
      const isExceeded = sumType(movements, "refund") > refundableMinor;
      return isExceeded && { refunds: refunds.filter(isLater), causes: [renewal] };
    })
    .find(Boolean);
}

const RULES_BY_ALERT_TYPE = {
  refund_after_replacement: findRefundAfterReplacement,
  cash_refund_of_non_cash: findCashRefundOfNonCash,
  refund_after_renewal: findRefundAfterRenewal,
};

export function omitCompensated(movements) {
  const targetIds = new Set(movements.map(({ refMovementId }) => refMovementId));
  return movements.filter(({ id }) => !targetIds.has(id));
}

function listCardFindings(cardMovements, { isInDay, currency }) {
  // Later days change no alert of this one.
  const history = cardMovements.slice(0, cardMovements.findLastIndex(isInDay) + 1);
  const activeMovements = omitCompensated(history);
  const refunds = selectType(activeMovements, "refund").filter(isInDay);
  if (refunds.length === 0) return [];
  return Object.entries(RULES_BY_ALERT_TYPE).flatMap(([type, findRefunds]) => {
    const match = findRefunds({ history, activeMovements, refunds, currency });
    if (!match) return [];
    return match.refunds.map((refund) => ({
      type,
      staffId: refund.staffId,
      amountMinor: refund.amountMinor,
      movementIds: [refund, ...match.causes].map(({ id }) => id),
    }));
  });
}

/** Returns one finding for each refund of the day and each rule that it meets. */
export function listRefundFindings(movements, options) {
  const movementsById = keyBy(movements, ({ id }) => id);
  // A compensation counts with its target, also when it was booked on a replacement card.
  const getCardId = (movement) => (movementsById[movement.refMovementId] ?? movement).cardId;
  return Object.values(groupBy(movements, getCardId)).flatMap((cardMovements) =>
    listCardFindings(cardMovements, options),
  );
}
