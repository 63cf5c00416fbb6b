import { groupBy, remove, sortBy, zip } from "es-toolkit";
import { MINUTE_MS } from "../../support/server/clock.js";
import { createGuest } from "./createGuest.js";
import { replaceLostCard, returnCard, topUpCard } from "./entranceActions.js";
import { correctTopup, grantFreeCredit } from "./managerActions.js";
import { PROBABILITIES } from "./parameters.js";
import { buyItem } from "./standActions.js";

const ROUND_MS = 15 * MINUTE_MS;

// `runStep(market, guest, counter)` receives a cashier's device, a stand or the manager's device.
const STEPS = {
  topUp: { role: "entrance", runStep: topUpCard, worksOffline: true },
  buy: { role: "stand", runStep: buyItem, worksOffline: true },
  replaceCard: { role: "entrance", runStep: replaceLostCard },
  returnCard: { role: "entrance", runStep: returnCard },
  receiveFreeCredit: { role: "manager", runStep: grantFreeCredit },
  correctTopup: { role: "manager", runStep: correctTopup },
};

function listPurchases({ random }, minCount, maxCount) {
  return Array(random.getInteger(minCount, maxCount)).fill("buy");
}

/** Plans the rest of a visit, for a guest who has a card or whose first step gets one. */
export function startVisit(market, guest) {
  const { random, stepNames } = guest;
  market.presentGuests.push(guest);
  stepNames.push(...listPurchases(guest, 1, 5));
  if (guest.drawRareEvent("lostCard")) {
    market.caseNames.push("lost card");
    if (!random.getBoolean(PROBABILITIES.lossReport)) return;
    stepNames.push("replaceCard", ...listPurchases(guest, 0, 2));
  }
  if (random.getBoolean(PROBABILITIES.cardReturn)) stepNames.push("returnCard");
  else if (random.getBoolean(PROBABILITIES.nextDayVisit)) market.nextDayGuests.push(guest);
}

export function admitGuest(market) {
  const guest = createGuest(market);
  guest.stepNames.push("topUp");
  if (guest.drawRareEvent("freeCredit")) guest.stepNames.push("receiveFreeCredit");
  startVisit(market, guest);
}

/** Takes each guest's next step, and returns one queue of tasks for each counter. */
function buildQueues(market, cashiers) {
  const { presentGuests, stands, venue, isOutage } = market;
  const countersByRole = { entrance: cashiers, stand: stands, manager: [venue.manager] };
  const tasks = presentGuests
    .filter(({ stepNames }) => !isOutage || STEPS[stepNames[0]].worksOffline)
    .map((guest) => {
      const { role, runStep } = STEPS[guest.stepNames.shift()];
      const counters = countersByRole[role];
      const index = guest.random.getInteger(0, counters.length - 1);
      return { key: `${role} ${index}`, runTask: () => runStep(market, guest, counters[index]) };
    });
  return Object.values(groupBy(tasks, ({ key }) => key));
}

/**
 * Each present guest takes one step. Counters work concurrently, each on one guest at a time, so
 * no two concurrent requests concern one card or one drawer.
 */
export async function runRound(market, cashiers) {
  const { clock, presentGuests, spareCards, returnedCards } = market;
  const endTimeMs = clock.now() + ROUND_MS;
  const batches = zip(...buildQueues(market, cashiers));
  for (const tasks of batches) {
    await Promise.all(tasks.map((task) => task?.runTask()));
    clock.advanceTime(Math.floor(ROUND_MS / batches.length));
  }
  clock.setTime(endTimeMs);
  remove(presentGuests, ({ stepNames }) => stepNames.length === 0);
  // The order of `returnedCards` depends on the timing of requests.
  spareCards.push(...sortBy(returnedCards.splice(0), ["label"]));
}
