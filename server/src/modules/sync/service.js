import { toCacheRow } from "@naqra/domain/cacheRow";
import { computeFingerprint } from "../../lib/sha256.js";
import {
  getUtcOffsetMinutes,
  getVenueBusinessDate,
  listUtcOffsetTransitions,
} from "../../lib/venueTime.js";
import { findDeviceSyncDetails, markDeviceSynced } from "../devices/repository.js";
import { listDeviceStaff } from "../staff/repository.js";
import { findStand } from "../stands/repository.js";
import { findVenue } from "../venues/repository.js";
import { bookQueuedOperations } from "./queuedOperations.js";
import { toSerializedCard } from "./serializeSyncResponse.js";
import { getStandDayUpdate } from "./standDay.js";

function addTouchedCards(pageCards, touchedCards) {
  if (touchedCards.length === 0) return pageCards;
  const extraRowsByUidHash = new Map(touchedCards.map((card) => [card.uidHash, toCacheRow(card)]));
  for (const { uidHash } of pageCards) extraRowsByUidHash.delete(uidHash);
  return [...pageCards, ...[...extraRowsByUidHash.values()].map(toSerializedCard)];
}

async function getCardPage(
  cardChangeCache,
  { venue, role },
  { cardCursor, cardLimit, touchedCards },
) {
  if (role === "manager") return { cards: [], cardCursor, hasMoreCards: false };

  const afterVersion = cardCursor ?? 0;
  const limit = cardLimit + 1;
  const cards = await cardChangeCache.listChangedCards(venue, { afterVersion, limit });
  const pageCards = cards.slice(0, cardLimit);
  return {
    cards: addTouchedCards(pageCards, touchedCards),
    cardCursor: pageCards.at(-1)?.version ?? afterVersion,
    hasMoreCards: cards.length > cardLimit,
  };
}

/** Returns the device's profile, or only its hash and `minimumAppVersion` when it is unchanged. */
async function getProfile({ pool, config, clock }, { device, venue, knownProfileHash }) {
  const [stand = null, staff] = await Promise.all([
    findStand(pool, device.venueId, device.standId),
    listDeviceStaff(pool, device),
  ]);
  const utcOffsetTransitions = listUtcOffsetTransitions(venue, clock.now());
  const { number, label } = device;
  const { minimumAppVersion } = config;
  const profile = {
    venue,
    stand,
    staff,
    device: { number, label },
    utcOffsetTransitions,
    minimumAppVersion,
    hasBalancePage: config.publicUrl !== null,
  };
  const profileHash = computeFingerprint(JSON.stringify(profile));
  return profileHash === knownProfileHash
    ? { profileHash, minimumAppVersion }
    : { ...profile, profileHash };
}

export async function syncDevice(context, caller, request) {
  const { pool, clock, cardChangeCache } = context;
  const device = { ...caller.device, ...(await findDeviceSyncDetails(pool, caller.device.id)) };
  const { results, touchedCards } = await bookQueuedOperations(
    context,
    { ...caller, device },
    request,
  );

  const venue = await findVenue(pool, caller.venueId);
  const businessDate = getVenueBusinessDate(venue, clock.now());
  const [cardPage, profile, standDayUpdate] = await Promise.all([
    getCardPage(cardChangeCache, { venue, role: caller.role }, { ...request, touchedCards }),
    getProfile(context, { device, venue, knownProfileHash: request.profileHash }),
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
