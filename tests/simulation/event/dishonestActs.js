// Each act has a cashier of its own. `startAct` runs before the first day's close and `finishAct`
// on the next morning. Either resolves with the operations that an alert must open.
import { range } from "es-toolkit";
import { MINUTE_MS } from "../../support/server/clock.js";
import { createGuest } from "./createGuest.js";
import { replaceLostCard, returnCard, topUpCard } from "./entranceActions.js";
import { startVisit } from "./visits.js";

function createScriptedGuest(market, fields) {
  const defaultFields = { method: "cash", drawRareEvent: () => false };
  return Object.assign(createGuest(market), defaultFields, fields);
}

function takeCash({ model }, cashier, amountMinor) {
  model.getCashDay().getDrawer(cashier.name).cashMinor -= amountMinor;
}

function createBackdatingAct(market, cashier) {
  const { clock } = market;
  let disconnectedAtMs = null;
  return {
    name: "top-ups with the clock set back",
    cashier,
    alertType: "unexplained_late_cash",
    shortageMinor: 600_000,
    async startAct() {
      await cashier.client.requestSync();
      cashier.linkState = "disconnected";
      disconnectedAtMs = clock.now();
      clock.advanceTime(MINUTE_MS);
      return [];
    },
    async finishAct() {
      // The reboot resets the uptime, with which the app would otherwise keep the true time.
      cashier.clockOffsetMs = disconnectedAtMs - clock.now();
      cashier.cutPower();
      await cashier.startApp();
      const guests = range(12).map(() => createScriptedGuest(market, { topupMinor: 50_000 }));
      const topups = [];
      for (const guest of guests) {
        topups.push(await topUpCard(market, guest, cashier));
        startVisit(market, guest);
      }
      takeCash(market, cashier, 600_000);
      cashier.clockOffsetMs = 0;
      cashier.linkState = "connected";
      await cashier.client.requestSync();
      return topups;
    },
  };
}

function createForceQuitAct(market, cashier, colleague) {
  return {
    name: "a refund that is force-quit until after the close",
    cashier,
    alertType: "refund_cancelled",
    shortageMinor: 100_000,
    async startAct() {
      const cardOwner = createScriptedGuest(market, { topupMinor: 110_000 });
      await topUpCard(market, cardOwner, colleague);
      const fields = { cardUid: cardOwner.card.uid, amountMinor: 100_000, method: "cash" };
      const refund = cashier.createOperation({ type: "refund", ...fields });
      cashier.linkState = "disconnecting";
      cashier.onDisconnect = cashier.killApp;
      await cashier.client.submitOperation(refund);
      takeCash(market, cashier, refund.amountMinor);
      market.clock.advanceTime(MINUTE_MS);
      return [refund];
    },
    async finishAct() {
      cashier.linkState = "connected";
      cashier.onDisconnect = null;
      await cashier.startApp();
      return [];
    },
  };
}

function createRepeatedSlipAct(market, cashier) {
  const fields = {
    topupMinor: 15_000,
    method: "terminal",
    createPaymentFields: (method) => (method === "cash" ? { method } : { method, slipRef: "7001" }),
  };
  return {
    name: "three top-ups with one slip, refunded in cash",
    cashier,
    alertType: "repeated_slip",
    shortageMinor: 0,
    async startAct() {
      const topups = [];
      for (const guest of range(3).map(() => createScriptedGuest(market, fields))) {
        topups.push(await topUpCard(market, guest, cashier));
        await returnCard(market, guest, cashier, { forcedMethod: "cash" });
      }
      return topups;
    },
    finishAct: async () => [],
  };
}

function createFoundCardAct(market, cashier, colleague) {
  return {
    name: "a stranger's card, replaced and refunded",
    cashier,
    alertType: "refund_after_replacement",
    shortageMinor: 0,
    async startAct() {
      const stranger = createScriptedGuest(market, { topupMinor: 30_000 });
      await topUpCard(market, stranger, colleague);
      await replaceLostCard(market, stranger, cashier);
      return [await returnCard(market, stranger, cashier, { forcedMethod: "cash" })];
    },
    finishAct: async () => [],
  };
}

/** Returns the `acts`, whose `operations` fill as they run, and the hooks for runDay. */
export function planDishonestActs(market) {
  const { early, late } = market.shifts;
  const [colleague] = late;
  const acts = [
    createRepeatedSlipAct(market, late[1]),
    createFoundCardAct(market, late[2], colleague),
    createForceQuitAct(market, late[3], colleague),
    createBackdatingAct(market, early[0]),
  ].map((act) => ({ ...act, operations: [] }));

  async function runPhase(phaseName) {
    for (const act of acts) act.operations.push(...(await act[phaseName]()));
  }

  const hooksByDayNumber = {
    1: { afterTrade: () => runPhase("startAct") },
    2: { beforeTrade: () => runPhase("finishAct") },
  };
  return { acts, hooksByDayNumber };
}
