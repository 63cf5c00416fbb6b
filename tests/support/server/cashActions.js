import { randomUUID } from "node:crypto";
import { requireSuccess } from "./apiClient.js";

/** Returns the body of `POST /cash-entries`. A null `owner` is the office. */
export function buildCashEntry(owner, amountMinor, fields) {
  const staffId = owner?.staffId ?? null;
  return { id: randomUUID(), type: "cash_in", amountMinor, staffId, ...fields };
}

/** Returns the body of `POST /cash-counts`. */
export function buildCashCount({ staffId }, countedMinor, fields) {
  return { id: randomUUID(), staffId, countedMinor, ...fields };
}

export async function recordCashEntry(manager, ...args) {
  return (await requireSuccess(manager.post("/cash-entries", buildCashEntry(...args)))).cashEntry;
}

export async function recordCashCount(device, ...args) {
  return (await requireSuccess(device.post("/cash-counts", buildCashCount(...args)))).cashCount;
}

export function endShift(device, countedMinor, fields) {
  return recordCashCount(device, device, countedMinor, fields);
}

export function getDrawers(manager, dayId) {
  return requireSuccess(manager.get(dayId ? `/drawers?dayId=${dayId}` : "/drawers"));
}

export async function getStaffDrawer(manager, { staffId }, dayId) {
  const { drawers } = await getDrawers(manager, dayId);
  return drawers.find((drawer) => drawer.staffId === staffId);
}

export async function closeDayWithDifference(venue, dayId, differenceMinor) {
  const { cashExpectedMinor } = (await venue.getDay(dayId)).day;
  const cashCountedMinor = cashExpectedMinor + differenceMinor;
  const request = { cashExpectedMinor, cashCountedMinor, overrideUnsynced: true };
  return (await requireSuccess(venue.manager.post(`/days/${dayId}/close`, request))).day;
}
