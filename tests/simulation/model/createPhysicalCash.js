import { sumBy } from "es-toolkit";
import { getBusinessDate, getSignedAmount } from "./rules.js";

export const OFFICE = { staffId: null, role: "office" };

export const BANK_METHODS = ["terminal", "bank_transfer"];

export const sumDrawerCash = ({ shifts }) => sumBy(shifts, ({ cashMinor }) => cashMinor);

export const createShift = () => ({ cashMinor: 0, countId: null, endedAtMs: Infinity });

function getTender(operation) {
  const { cashPart, method } = operation;
  if (cashPart) return { method: "cash", amountMinor: cashPart.amountMinor };
  return { method, amountMinor: method ? getSignedAmount(operation) : 0 };
}

/** Adds the signed `amountMinor` to a shift's cash, or to what the bank received for its drawer. */
export function addMoney({ drawer, shift }, method, amountMinor) {
  if (method === "cash") shift.cashMinor += amountMinor;
  else drawer.bankMinorByMethod[method] += amountMinor;
}

/**
 * Tracks the banknotes and the bank's receipts, which move when a screen tells staff to take or pay
 * money. A cash day is `{ date, closedDayId, drawers }`, and a drawer is `{ staffId, role, shifts,
 * bankMinorByMethod }`. The last shift is the open one; the office keeps each ended shift apart.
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
      const bankMinorByMethod = { terminal: 0, bank_transfer: 0 };
      cashDay.drawers.push({ staffId, role, cashDay, shifts: [createShift()], bankMinorByMethod });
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
    /** Voided cash that staff kept, as `{ name, staffId, paymentId, reentryId }`. */
    voidThefts: [],
    /** Cash that staff recorded as a bank payment and kept, as `{ name, drawer, method, amountMinor }`. */
    slipThefts: [],
    /** Cash that the manager took from a shift for a reversal, as `{ paymentId, shift }`. */
    managerVoids: [],
    getOpenCashDay,
    getDrawer,
    takePayment,
    isHandedBack: (operationId) => compensatedIds.has(operationId),

    recordSuccess({ device, operation, target, paidMinor = operation.amountMinor }) {
      const drawer = getDrawer(device.binding);
      const shift = drawer.shifts.at(-1);
      const tender = getTender({ ...operation, amountMinor: paidMinor });
      if (target) {
        const payment = takePayment(target.id);
        if (payment) addMoney({ drawer, shift }, payment.method, -payment.amountMinor);
      } else if (tender.amountMinor !== 0 && !compensatedIds.has(operation.id)) {
        addMoney({ drawer, shift }, tender.method, tender.amountMinor);
        paymentsById.set(operation.id, { drawer, shift, ...tender });
      }
    },
  };
}

export function findLedgerDay({ date, closedDayId }, { days }) {
  const isOpenDay = (day) => day.date === date && day.status === "open";
  return days.find(({ day }) => (closedDayId ? day.id === closedDayId : isOpenDay(day)))?.day;
}

/** Returns the cash that a close counts. A stand's split cash is outside it. */
export function sumCashOnHand({ drawers }) {
  return sumBy(drawers, (drawer) => (drawer.role === "stand" ? 0 : sumDrawerCash(drawer)));
}
