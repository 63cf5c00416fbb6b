import { sumStandTotals } from "@naqra/domain/dayTotals";
import { toStandDayMovements } from "@naqra/domain/standDay";
import { sumBy } from "es-toolkit";
import { readSnapshot } from "../../database/query.js";
import { computeFingerprint } from "../../lib/sha256.js";
import { listStandDayMovements, listStandGroups } from "../stands/standDay.js";

/** Movements are never deleted, so their count changes whenever the list of them does. */
async function readTotals(database, { venueId, standId }, businessDate) {
  const groups = await listStandGroups(database, venueId, { standId, businessDate });
  const totals = { businessDate, ...sumStandTotals(groups) };
  const movementCount = sumBy(groups, (group) => group.movementCount);
  const standDayHash = computeFingerprint(JSON.stringify([standId, movementCount, totals]));
  return { totals, standDayHash };
}

async function readStandDay(client, device, businessDate) {
  const { standId } = device;
  const { totals, standDayHash } = await readTotals(client, device, businessDate);
  const movements = await listStandDayMovements(client, device, { standId, businessDate });
  return { standDay: { ...totals, movements: toStandDayMovements(movements) }, standDayHash };
}

/** Returns the day of the device's stand, or only its hash when that equals `knownHash`. */
export async function getStandDayUpdate(pool, { device, businessDate, knownHash }) {
  if (device.role !== "stand" || knownHash === undefined) return {};
  if (knownHash !== null) {
    const { standDayHash } = await readTotals(pool, device, businessDate);
    if (standDayHash === knownHash) return { standDayHash };
  }
  return readSnapshot(pool, (client) => readStandDay(client, device, businessDate));
}
