import { getRowUidHash, getRowVersion, toCacheRow } from "@naqra/domain/cacheRow";
import { amountSchema, idSchema } from "@naqra/domain/schemas/fields";
import { requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { createPage } from "../../lib/pagination.js";
import { computeFingerprint } from "../../lib/sha256.js";
import { getUtcOffsetMinutes, getVenueBusinessDate } from "../../lib/venueTime.js";
import { markDeviceSynced } from "../devices/repository.js";
import { listDeviceStaff } from "../staff/repository.js";
import { findStand } from "../stands/repository.js";
import { findVenue } from "../venues/repository.js";
import { bookQueuedOperations } from "./queuedOperations.js";
import { dismissSyncFailure, listMovementAmounts, listSyncFailures } from "./repository.js";
import { getStandDayUpdate } from "./standDay.js";

function addTouchedCards(pageRows, touchedCards) {
  if (touchedCards.length === 0) return pageRows;
  const extraRowsByUidHash = new Map(touchedCards.map((card) => [card.uidHash, toCacheRow(card)]));
  for (const row of pageRows) extraRowsByUidHash.delete(getRowUidHash(row));
  return [...pageRows, ...extraRowsByUidHash.values()];
}

async function getCardPage(
  cardChangeCache,
  { venue, role },
  { cardCursor, cardLimit, touchedCards },
) {
  if (role === "manager") return { cards: [], cardCursor, hasMoreCards: false };

  const afterVersion = cardCursor ?? 0;
  const limit = cardLimit + 1;
  const rows = await cardChangeCache.listChangedCards(venue, { afterVersion, limit });
  const pageRows = rows.slice(0, cardLimit);
  return {
    cards: addTouchedCards(pageRows, touchedCards),
    cardCursor: pageRows.length > 0 ? getRowVersion(pageRows.at(-1)) : afterVersion,
    hasMoreCards: rows.length > cardLimit,
  };
}

/** Returns the device's venue, stand and staff, or only their hash when the device has them. */
async function getProfile(pool, { device, venue, knownProfileHash }) {
  const [stand = null, staff] = await Promise.all([
    findStand(pool, device.venueId, device.standId),
    listDeviceStaff(pool, device),
  ]);
  const profile = { venue, stand, staff };
  const profileHash = computeFingerprint(JSON.stringify(profile));
  return profileHash === knownProfileHash ? { profileHash } : { ...profile, profileHash };
}

export async function syncDevice(context, caller, request) {
  const { pool, clock, cardChangeCache } = context;
  const { device } = caller;
  const { results, touchedCards } = await bookQueuedOperations(context, caller, request.operations);

  const venue = await findVenue(pool, caller.venueId);
  const businessDate = getVenueBusinessDate(venue, clock.now());
  const [cardPage, profile, standDayUpdate] = await Promise.all([
    getCardPage(cardChangeCache, { venue, role: caller.role }, { ...request, touchedCards }),
    getProfile(pool, { device, venue, knownProfileHash: request.profileHash }),
    getStandDayUpdate(pool, { device, businessDate, knownHash: request.standDayHash }),
  ]);
  const timeMs = clock.now();
  await markDeviceSynced(pool, device.id, {
    timeMs,
    queuedOperationCount: request.remainingOperationCount,
    appVersion: request.appVersion,
  });
  return {
    results,
    ...cardPage,
    ...profile,
    ...standDayUpdate,
    serverTime: new Date(timeMs).toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(venue, timeMs),
  };
}

/** Each failure has `amountMinor`: its own, its target's, or null when neither is known. */
export async function getSyncFailurePage({ pool }, { venueId }, cursor) {
  const { items, nextCursor } = createPage(await listSyncFailures(pool, venueId, cursor));
  const targetIds = items.map(({ operation }) => idSchema.safeParse(operation?.refMovementId).data);
  const targets = await listMovementAmounts(pool, venueId, targetIds);
  const syncFailures = items.map(({ sequence, ...failure }, index) => {
    const ownAmountMinor = amountSchema.safeParse(failure.operation?.amountMinor).data;
    const target = targets.find(({ id }) => id === targetIds[index]);
    return { ...failure, amountMinor: ownAmountMinor ?? target?.amountMinor ?? null };
  });
  return { syncFailures, nextCursor };
}

export function dismissFailure({ pool, clock }, { venueId }, failureId) {
  return runWithVenueLock(pool, venueId, async (client) => {
    const failure = await dismissSyncFailure(client, venueId, failureId, clock.now());
    requireRecord(failure, "sync failure", failureId);
  });
}
