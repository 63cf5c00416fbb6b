import { buildCardBatch, DEMO_CARDS } from "../demoData.js";
import { listAlertEvents, listCurrentDayEvents, listFirstDayEvents } from "./demoCardEvents.js";
import { addFloats, endShifts } from "./drawerActions.js";
import { listGuestEvents } from "./guestEvents.js";
import { addStandFees, payStands } from "./settlementActions.js";
import { getCurrentPeriod, getPastPeriod } from "./tradingPeriods.js";

export const CLOSED_DAYS = [
  { daysAgo: 35, guestCount: 5 },
  { daysAgo: 4, guestCount: 8 },
  { daysAgo: 3, guestCount: 10 },
  { daysAgo: 2, guestCount: 9, hasPayouts: true },
  { daysAgo: 1, guestCount: 13 },
];
const CURRENT_GUEST_COUNT = 45;
const GUEST_CARDS = buildCardBatch({ firstNumber: 101, cardCount: 120 });

/** An event is `{ progress, run }`. `progress` is its position in the period, from 0 to 1. */
async function runEvents({ clock }, { startMs, endMs }, events) {
  for (const event of events.toSorted((first, second) => first.progress - second.progress)) {
    clock.setTime(startMs + Math.floor(event.progress * (endMs - startMs)));
    await event.run();
  }
  clock.setTime(endMs);
}

async function syncDevices({ manager, entrance, stands }) {
  await manager.syncOperations([]);
  for (const { clients } of [entrance, ...stands]) await clients[0].syncOperations([]);
}

async function closeLatestDay({ manager }, cashDifferenceMinor) {
  const { days } = await manager.sendRequest("GET", "/days");
  const [{ id, cashExpectedMinor }] = days;
  const cashCountedMinor = cashExpectedMinor + cashDifferenceMinor;
  await manager.sendRequest("POST", `/days/${id}/close`, { cashExpectedMinor, cashCountedMinor });
}

/** Registers the cards, then books the closed days and the current day in chronological order. */
export async function seedMovements(context) {
  const { manager, profile } = context;
  const spareCards = [...GUEST_CARDS];

  function listTradingEvents(guestCount) {
    return [
      { progress: 0, run: () => addFloats(context) },
      ...spareCards.splice(0, guestCount).flatMap(({ uid }) => listGuestEvents(context, uid)),
    ];
  }

  const demoCards = Object.values(DEMO_CARDS).map(({ uid, label }) => ({ uid, label }));
  await manager.sendRequest("POST", "/cards", { cards: [...demoCards, ...GUEST_CARDS] });

  for (const [index, { daysAgo, guestCount, hasPayouts }] of CLOSED_DAYS.entries()) {
    const demoEvents = index === 0 ? listFirstDayEvents(context) : [];
    await runEvents(context, getPastPeriod(context, daysAgo), [
      ...listTradingEvents(guestCount),
      ...demoEvents,
    ]);
    await syncDevices(context);
    await endShifts(context, profile.cashDifferencesMinor[index]);
    await closeLatestDay(context, profile.cashDifferencesMinor[index]);
    if (hasPayouts) {
      await addStandFees(context);
      await payStands(context);
    }
  }

  await runEvents(context, getCurrentPeriod(context), [
    ...listTradingEvents(CURRENT_GUEST_COUNT),
    ...listCurrentDayEvents(context),
    ...listAlertEvents(context, spareCards.splice(0, 2)),
  ]);
  await syncDevices(context);
}
