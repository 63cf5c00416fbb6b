import {
  APPROVED,
  evaluateCardOperation,
  evaluateDebit,
  extendValidUntil,
} from "@naqra/domain/cardChecks";
import { getBalanceChangeMinor } from "@naqra/domain/movementTypes";
import { getEntryCardUid } from "./openOperationQueue.js";

// `state` is the offline state that openOfflineState returns. An entry is `{ operation, target }`.

function getOperationDate({ serverClock, profile }, operation) {
  const { venue } = profile.getValue();
  return serverClock.getBusinessDate(venue, Date.parse(operation.createdAtDevice));
}

/** Returns `card` as it is after the operation of `entry`. */
export function applyEntryToCard(state, card, { operation, target }) {
  const { amountMinor } = target ?? operation;
  const balanceMinor = card.balanceMinor + getBalanceChangeMinor({ ...operation, amountMinor });
  if (operation.type !== "topup") return { ...card, balanceMinor };
  const validUntil = extendValidUntil({
    validUntil: card.validUntil,
    businessDate: getOperationDate(state, operation),
    validityDays: state.profile.getValue().venue.validityDays,
  });
  return { ...card, balanceMinor, validUntil };
}

function listUnsentCardEntries({ queue, pendingRequest }, uid) {
  const entries = queue.listCardEntries(uid);
  const unflushedEntry = pendingRequest.getUnflushedEntry();
  if (unflushedEntry && getEntryCardUid(unflushedEntry) === uid) entries.push(unflushedEntry);
  return entries;
}

/** Returns the cached card with this device's queued operations applied, or null. */
export function findLocalCard(state, { uid, uidHash }) {
  const cachedCard = state.cardCache.findCard(uidHash);
  if (!cachedCard) return null;
  return listUnsentCardEntries(state, uid).reduce(
    (card, entry) => applyEntryToCard(state, card, entry),
    { ...cachedCard, uid },
  );
}

/** Applies the server's checks to a local card. Returns APPROVED or an error code. */
export function evaluateLocally(state, card, { operation, target }) {
  if (operation.type === "refund") return "no_connection";
  if (operation.type === "undo") return APPROVED;
  if (!card) return "card_not_cached";
  if (target) return evaluateDebit({ card, amountMinor: target.amountMinor });
  const { venue } = state.profile.getValue();
  const businessDate = getOperationDate(state, operation);
  return evaluateCardOperation({ operation, card, venue, businessDate });
}

/** Returns the queued operations that move money, as movements for display, newest first. */
export function listQueuedMovements(state) {
  return state
    .listUnsentEntries()
    .filter(getEntryCardUid)
    .map(({ operation, target }) => ({
      ...target,
      ...operation,
      occurredAt: operation.createdAtDevice,
      businessDate: getOperationDate(state, operation),
      isWaiting: true,
    }))
    .reverse();
}
