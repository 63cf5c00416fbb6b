import { sumBy } from "es-toolkit";
import { getBusinessDate, getSignedAmount } from "./rules.js";

export const OFFICE = { staffId: null, role: "office" };

export const sumDrawerCash = ({ shifts }) => sumBy(shifts, ({ cashMinor }) => cashMinor);

export const createShift = () => ({ cashMinor: 0, countId: null, endedAtMs: Infinity });

function getReceivedCashMinor(operation) {
  if (operation.cashPart) return operation.cashPart.amountMinor;
  return operation.method === "cash" ? getSignedAmount(operation) : 0;
}

/**
 * Tracks the banknotes, which move when a screen tells staff to take or pay them. A cash day is
 * `{ date, closedDayId, drawers }`, and a drawer is `{ staffId, role, shifts }`. The last shift is
 * the open one; the office keeps the cash of each ended shift apart.
 */
export function createPhysicalCash(clock) {
  const cashDays = [];
  const paymentsById = new Map();
  const compensatedIds = new Set();

  function getOpenCashDay(date) {
    const isOpenDay = (cashDay) => cashDay.date === date && !cashDay.closedDayId;
    if (!cashDays.some(isOpenDay)) cashDays.push({ date, closedDayId: null, drawers: [] });
    return cashDays.find(isOpenDay);
  }

  function getDrawer({ staffId, role }, date = getBusinessDate(clock.now())) {
    const cashDay = getOpenCashDay(date);
    const isOwnDrawer = (drawer) => drawer.staffId === staffId;
    if (!cashDay.drawers.some(isOwnDrawer)) {
      cashDay.drawers.push({ staffId, role, cashDay, shifts: [createShift()] });
    }
    return cashDay.drawers.find(isOwnDrawer);
  }

  /** Returns the payment to hand back, if the guest made it and has not had it back already. */
  function takePayment(operationId) {
    const payment = compensatedIds.has(operationId) ? null : paymentsById.get(operationId);
    compensatedIds.add(operationId);
    return payment;
  }

  return {
    cashDays,
    /** Each is `{ name, staffId, amountMinor }`. */
    thefts: [],
    /** Cash that a void owed to a guest and that staff kept, as `{ name, staffId, paymentId }`. */
    voidThefts: [],
    getOpenCashDay,
    getDrawer,
    takePayment,
    isHandedBack: (operationId) => compensatedIds.has(operationId),

    recordSuccess({ device, operation, target, paidMinor = operation.amountMinor }) {
      const drawer = getDrawer(device.binding);
      const shift = drawer.shifts.at(-1);
      const amountMinor = getReceivedCashMinor({ ...operation, amountMinor: paidMinor });
      if (target) {
        shift.cashMinor -= takePayment(target.id)?.amountMinor ?? 0;
      } else if (amountMinor !== 0 && !compensatedIds.has(operation.id)) {
        shift.cashMinor += amountMinor;
        paymentsById.set(operation.id, { drawer, shift, amountMinor });
      }
    },
  };
}

/** Returns the cash that a close counts. A stand's split cash is outside it. */
export function sumCashOnHand({ drawers }) {
  return sumBy(drawers, (drawer) => (drawer.role === "stand" ? 0 : sumDrawerCash(drawer)));
}
