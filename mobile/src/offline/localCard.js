import { toCacheRow } from "@naqra/domain/cacheRow";
import { getBalanceChangeMinor } from "@naqra/domain/movementTypes";
import { isWithinOfflineAllowance } from "@naqra/domain/offlineAllowance";
import {
  applyOperationToCard,
  canQueueOperation,
  evaluateOfflineOperation,
  listMovements,
  toTargetMovement,
} from "@naqra/domain/operations";
import { getCardTotalMinor } from "@naqra/domain/saleItems";
import { getEntryCardUid } from "./openOperationQueue.js";
import { tryWrite } from "./tryWrite.js";

// `state` is the return value of openOfflineState. An entry is `{ operation, target }`.

/** Returns the OperationContext of `entry` for the rules in domain, without its `card`. */
function createOperationContext({ serverClock, profile }, { operation, target }) {
  const { venue } = profile.getValue();
  const businessDate = serverClock.getBusinessDate(venue, Date.parse(operation.createdAtDevice));
  return { operation, target: target && toTargetMovement(target), venue, businessDate };
}

/** Caches a card from a response. After a failed write, the next sync delivers the card again. */
export function cacheCard({ cardCache }, card) {
  // A returned row does not hold its UID, and a deleted spare has no later row to replace it.
  if (card.returnedAt) return;
  tryWrite(() => cardCache.saveRows([toCacheRow(card)]));
}

/**
 * Call before a request. Returns `cacheCard` for its response, which caches nothing once the
 * venue's `cardCacheId` has changed, because the card may have been deleted meanwhile.
 */
export function prepareCardCaching(state) {
  const getCacheId = () => state.profile.getValue()?.venue.cardCacheId;
  const cacheId = getCacheId();
  return function cacheResponseCard(card) {
    if (getCacheId() === cacheId) cacheCard(state, card);
  };
}

/** Returns `card` as it is after the operation of `entry`. */
export function applyEntryToCard(state, card, entry) {
  return applyOperationToCard({ ...createOperationContext(state, entry), card });
}

/** Returns the cached card with this device's queued operations applied, or null. */
export function findLocalCard(state, { uid, uidHash }) {
  const cachedCard = state.cardCache.findCard(uidHash);
  if (!cachedCard) return null;
  return state
    .listQueuedCardEntries(uid)
    .reduce((card, entry) => applyEntryToCard(state, card, entry), { ...cachedCard, uid });
}

/** Applies the server's checks to a local card, which may be null. Returns APPROVED or a code. */
export function evaluateEntry(state, card, entry) {
  if (!canQueueOperation(entry.operation)) return "no_connection";
  if (!card && entry.operation.type !== "undo") return "card_not_cached";
  return evaluateOfflineOperation({ ...createOperationContext(state, entry), card });
}

/** Returns the cached balance with the queued undos of charges that it already includes. */
function getBalanceBeforeQueuedCharges(state, { uid, uidHash }) {
  const entries = state.listQueuedCardEntries(uid);
  const queuedIds = entries.map(({ operation }) => operation.id);
  const undoEntries = entries.filter(({ target }) => target && !queuedIds.includes(target.id));
  const applyEntry = (card, entry) => applyEntryToCard(state, card, entry);
  return undoEntries.reduce(applyEntry, state.cardCache.findCard(uidHash)).balanceMinor;
}

/** Returns true for a charge that a local card refuses and the venue's offline allowance covers. */
export function isEntryWithinAllowance(state, card, entry) {
  const { type, cashPart } = entry.operation;
  if (!card || type !== "charge" || cashPart) return false;
  const { venue, businessDate } = createOperationContext(state, entry);
  const amountMinor = getCardTotalMinor(entry.operation);
  const cachedBalanceMinor = getBalanceBeforeQueuedCharges(state, card);
  return isWithinOfflineAllowance({ card, cachedBalanceMinor, amountMinor, venue, businessDate });
}

function toQueuedMovement(state, entry) {
  const context = createOperationContext(state, entry);
  const [movement, ...parts] = listMovements(context).map(({ target, ...draft }) => ({
    ...draft,
    balanceChangeMinor: getBalanceChangeMinor(draft),
  }));
  return {
    ...entry.target,
    ...entry.operation,
    ...movement,
    parts,
    occurredAt: entry.operation.createdAtDevice,
    businessDate: context.businessDate,
    isQueued: true,
  };
}

/** Returns one movement, with its `parts`, for each of `entries` that has a card, newest first. */
export function toQueuedMovements(state, entries) {
  return entries
    .filter(getEntryCardUid)
    .map((entry) => toQueuedMovement(state, entry))
    .reverse();
}
