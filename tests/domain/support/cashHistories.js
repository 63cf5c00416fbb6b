import { sum } from "es-toolkit";
import fc from "fast-check";
import { createFakeCrypto } from "../../../dev/fakes/createFakeCrypto.js";
import { createMemoryServer } from "../../../dev/memoryServer/createMemoryServer.js";
import { createFakeClock, DAY_MS, START_TIME } from "../../support/server/clock.js";

const CARD_UID = "04A1B2C3D4E5F6";

export const SHIFT_ACTIONS = [
  "topUp",
  "refund",
  "queueTopup",
  "queueVoid",
  "mistypeTopup",
  "correctTopup",
  "sendQueues",
  "addFloat",
  "takeCash",
  "endShift",
];

export function createCashHistories(actions) {
  const steps = fc.record({
    action: fc.constantFrom(...actions),
    cashierIndex: fc.integer({ min: 0, max: 1 }),
    amountMinor: fc.integer({ min: 1, max: 9000 }),
  });
  return fc.array(steps, { minLength: 1, maxLength: 40, size: "max" });
}

/**
 * Runs a history on the in-memory server, and tracks the physical cash without any ledger rule.
 * It ends with every queue sent and every day closed.
 */
export async function runCashHistory(history) {
  const clock = createFakeClock();
  const crypto = createFakeCrypto();
  const server = createMemoryServer({ clock, crypto });
  await server.addCard({ uid: CARD_UID, balanceMinor: 400_000, validUntil: "2028-01-01" });
  const cashiers = ["North", "South"].map((name) => ({
    ...server.addStand({ name, kind: "entrance" }),
    drawerMinor: 0,
    queue: [],
  }));
  const mistypedTopups = [];
  let officeMinor = 0;
  let stolenMinor = 0;

  const findOpenDayId = () => server.listDays().find(({ status }) => status === "open")?.id;

  function sendRequest({ token, staffId }, url, body) {
    const headers = { authorization: `Bearer ${token}`, "x-staff-id": staffId };
    const { status, text } = server.handleRequest({ method: "POST", url, headers, body });
    if (status >= 400) throw new Error(`POST ${url} returned ${text}`);
    return body;
  }

  function buildOperation({ staffId }, fields) {
    return { id: crypto.createUuid(), staffId, createdAtDevice: clock.getTimestamp(), ...fields };
  }

  function buildPayment(cashier, type, amountMinor) {
    return buildOperation(cashier, { type, amountMinor, method: "cash", cardUid: CARD_UID });
  }

  function sendPayment(cashier, type, amountMinor) {
    return sendRequest(cashier, "/movements", buildPayment(cashier, type, amountMinor));
  }

  function recordEntry(cashier, type, changeMinor) {
    const dayId = findOpenDayId();
    if (!dayId) return;
    const { staffId } = cashier;
    server.recordCashEntry({ dayId, staffId, type, amountMinor: Math.abs(changeMinor) });
    cashier.drawerMinor += changeMinor;
  }

  const actions = {
    addFloat: (cashier, amountMinor) => recordEntry(cashier, "cash_in", amountMinor),
    takeCash: (cashier, amountMinor) => recordEntry(cashier, "cash_out", -amountMinor),
    topUp(cashier, amountMinor) {
      cashier.lastTopup = sendPayment(cashier, "topup", amountMinor);
      cashier.drawerMinor += amountMinor;
    },
    refund(cashier, amountMinor) {
      sendPayment(cashier, "refund", amountMinor);
      cashier.drawerMinor -= amountMinor;
    },
    queueTopup(cashier, amountMinor) {
      cashier.lastTopup = buildPayment(cashier, "topup", amountMinor);
      cashier.queue.push(cashier.lastTopup);
      cashier.drawerMinor += amountMinor;
    },
    queueVoid(cashier) {
      if (!cashier.lastTopup) return;
      const { id, amountMinor } = cashier.lastTopup;
      cashier.queue.push(buildOperation(cashier, { type: "topup_void", refMovementId: id }));
      cashier.drawerMinor -= amountMinor;
      cashier.lastTopup = null;
    },
    // No cash is received, and the manager voids it before the close.
    mistypeTopup(cashier, amountMinor) {
      mistypedTopups.push(sendPayment(cashier, "topup", amountMinor));
    },
    correctTopup(cashier, amountMinor) {
      server.correctTopup(sendPayment(cashier, "topup", amountMinor * 10), amountMinor);
      cashier.drawerMinor += amountMinor;
    },
    stealBackdatedTopup(cashier, amountMinor) {
      const topup = buildPayment(cashier, "topup", amountMinor);
      cashier.queue.push({ ...topup, createdAtDevice: START_TIME });
      stolenMinor += amountMinor;
    },
    sendQueues() {
      for (const cashier of cashiers) {
        sendRequest(cashier, "/sync", { operations: cashier.queue.splice(0) });
      }
    },
    endShift(cashier) {
      const dayId = findOpenDayId();
      if (!dayId) return;
      server.recordCashCount({
        dayId,
        staffId: cashier.staffId,
        countedMinor: cashier.drawerMinor,
      });
      officeMinor += cashier.drawerMinor;
      cashier.drawerMinor = 0;
    },
    closeDay() {
      const dayId = findOpenDayId();
      if (!dayId) return;
      for (const topup of mistypedTopups.splice(0)) server.reverseMovement(topup);
      server.closeDay(dayId, officeMinor + sum(cashiers.map(({ drawerMinor }) => drawerMinor)));
      for (const cashier of cashiers) Object.assign(cashier, { drawerMinor: 0, lastTopup: null });
      officeMinor = 0;
      // Every second close is followed by another day of the same date.
      if (server.listDays().length % 2 === 0) clock.advanceTime(DAY_MS);
    },
  };

  for (const step of [...history, { action: "sendQueues" }, { action: "closeDay" }]) {
    clock.advanceTime(1000);
    actions[step.action](cashiers[step.cashierIndex], step.amountMinor);
  }
  const dayIds = server.listDays().map(({ id }) => id);
  return {
    stolenMinor,
    days: dayIds.map(server.getDay),
    offices: dayIds.map(server.getOffice),
    drawers: dayIds.flatMap((id) => cashiers.map(({ staffId }) => server.getDrawer(id, staffId))),
  };
}
