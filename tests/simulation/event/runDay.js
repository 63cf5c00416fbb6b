import { range } from "es-toolkit";
import { DAY_MS, START_TIME } from "../../support/server/clock.js";
import { addFloat, collectCash, endShift } from "./drawerActions.js";
import {
  endOutage,
  endPowerCut,
  startOutage,
  startPowerCut,
  syncDevices,
} from "./environmentActions.js";
import { closeDay, payStand } from "./managerActions.js";
import { assertStandDay } from "./standActions.js";
import { admitGuest, runRound, startVisit } from "./visits.js";

// A round is 15 minutes, and round 0 starts at 15:00. The late shift ends with its last guest.
const SHIFT_ROUND_COUNT = 14;
const ARRIVAL_ROUND_COUNT = 24;
const CASH_COLLECTION_ROUND_INDEXES = [10, 22];
const OUTAGE_ACTIONS_BY_ROUND = { 16: startOutage, 20: endOutage };
const POWER_CUT_ACTIONS_BY_ROUND = { 8: startPowerCut, 9: endPowerCut };
const PAYOUT_INTERVAL_DAYS = 3;

export function startDay({ clock, model }, dayNumber) {
  clock.setTime(Date.parse(START_TIME) + (dayNumber - 1) * DAY_MS);
  model.startDay(clock.getTimestamp().slice(0, 10));
}

function createSchedule({ size, random }, dayNumber) {
  return {
    arrivalRoundIndexes: range(size.guestsPerDay).map(() =>
      random.getInteger(0, ARRIVAL_ROUND_COUNT - 1),
    ),
    actionsByRound: {
      ...(dayNumber === size.outageDayNumber && OUTAGE_ACTIONS_BY_ROUND),
      ...(dayNumber === size.powerCutDayNumber && POWER_CUT_ACTIONS_BY_ROUND),
    },
  };
}

async function runScheduledRound(market, { schedule, cashiers, roundIndex }) {
  await schedule.actionsByRound[roundIndex]?.(market);
  if (CASH_COLLECTION_ROUND_INDEXES.includes(roundIndex)) {
    for (const cashier of cashiers) await collectCash(market, cashier);
  }
  for (const index of schedule.arrivalRoundIndexes) if (index === roundIndex) admitGuest(market);
  await runRound(market, cashiers);
}

/** `beforeTrade` runs when the early shift has its floats, and `afterTrade` before the last count. */
export async function runDay(market, dayNumber, { beforeTrade, afterTrade } = {}) {
  const { shifts, stands, presentGuests, nextDayGuests } = market;
  const schedule = createSchedule(market, dayNumber);
  let roundIndex = 0;
  startDay(market, dayNumber);
  await syncDevices(market);
  for (const guest of nextDayGuests.splice(0)) startVisit(market, guest);

  for (const cashier of shifts.early) await addFloat(market, cashier);
  await beforeTrade?.();
  for (; roundIndex < SHIFT_ROUND_COUNT; roundIndex += 1) {
    await runScheduledRound(market, { schedule, cashiers: shifts.early, roundIndex });
  }
  for (const cashier of shifts.early) await endShift(market, cashier);

  await syncDevices(market);
  for (const cashier of shifts.late) await addFloat(market, cashier);
  for (; roundIndex < ARRIVAL_ROUND_COUNT || presentGuests.length > 0; roundIndex += 1) {
    await runScheduledRound(market, { schedule, cashiers: shifts.late, roundIndex });
  }
  await afterTrade?.();
  for (const cashier of shifts.late) await endShift(market, cashier);

  if (dayNumber % PAYOUT_INTERVAL_DAYS === 0) {
    for (const stand of stands) await payStand(market, stand);
  }
  await closeDay(market);
  for (const stand of stands) assertStandDay(stand);
}
