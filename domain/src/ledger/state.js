import { sortBy } from "es-toolkit";
import { keyBy } from "es-toolkit/set";

/**
 * Indexes the records of one venue that a batch of operations needs. The ledger rules update this
 * state in memory and list each write in `changes`, which the caller then persists.
 *
 * The caller adds stored movements with `indexMovement`, in booking order. `cardsByUid` holds only
 * the rows that are not returned.
 *
 * `getBusinessDate(timeMs)` and `createId()` are parameters, so the rules need no time zone
 * database and no randomness.
 */
export function createLedgerState({
  venue,
  cards = [],
  days = [],
  staff = [],
  refusals = [],
  getBusinessDate,
  createId,
}) {
  const ledger = {
    venue,
    days,
    getBusinessDate,
    createId,
    cardsById: new Map(),
    cardsByUid: new Map(),
    returnedCardIdsByUid: new Map(),
    staffById: keyBy(new Set(staff), ({ id }) => id),
    refusalsById: keyBy(new Set(refusals), ({ id }) => id),
    movementsById: new Map(),
    partsByParentId: new Map(),
    movementsByCardId: new Map(),
    compensatedMovementIds: new Set(),
    changes: createEmptyChanges(),
  };
  for (const card of cards) indexCard(ledger, card);
  return ledger;
}

export function createEmptyChanges() {
  return {
    days: [],
    movements: [],
    cards: new Set(),
    newCards: [],
    // The cards that a refund emptied. Their balance links end.
    emptiedCardIds: [],
    acceptedReviewIds: [],
    reversedReviewIds: [],
    refusalsById: new Map(),
  };
}

function appendToList(listsByKey, key, value) {
  if (!listsByKey.has(key)) listsByKey.set(key, []);
  listsByKey.get(key).push(value);
}

export function indexCard(ledger, card) {
  const { id, uid } = card;
  ledger.cardsById.set(id, card);
  if (!card.returnedAt) {
    ledger.cardsByUid.set(uid, card);
    return;
  }
  if (ledger.cardsByUid.get(uid)?.id === id) ledger.cardsByUid.delete(uid);
  ledger.returnedCardIdsByUid.set(uid, new Set(ledger.returnedCardIdsByUid.get(uid)).add(id));
}

/** Returns the row that held `uid` at `timeMs`. After a spare's deletion, that is the deleted row. */
export function findCardAtTime(ledger, uid, timeMs) {
  const returnedIds = [...(ledger.returnedCardIdsByUid.get(uid) ?? [])];
  const returnedCards = sortBy(
    returnedIds.map((id) => ledger.cardsById.get(id)),
    ["returnedAt", "version"],
  );
  return (
    returnedCards.find(({ returnedAt }) => timeMs <= Date.parse(returnedAt)) ??
    ledger.cardsByUid.get(uid) ??
    returnedCards.at(-1)
  );
}

/** Returns the loaded movements of a card, in booking order. */
export function listCardMovements(ledger, cardId) {
  return ledger.movementsByCardId.get(cardId) ?? [];
}

export function listParts(ledger, movementId) {
  return ledger.partsByParentId.get(movementId) ?? [];
}

export function indexMovement(ledger, movement) {
  const { id, parentMovementId, refMovementId } = movement;
  ledger.movementsById.set(id, movement);
  if (refMovementId) ledger.compensatedMovementIds.add(refMovementId);
  if (parentMovementId) appendToList(ledger.partsByParentId, parentMovementId, movement);
  appendToList(ledger.movementsByCardId, movement.cardId, movement);
}

export function recordRefusal(ledger, refusal) {
  ledger.refusalsById.set(refusal.id, refusal);
  ledger.changes.refusalsById.set(refusal.id, refusal);
}

/** Returns the card of `cardId`, followed by each card that replaced it in turn. */
function listReplacementChain(ledger, cardId) {
  const card = ledger.cardsById.get(cardId);
  return card.replacedBy ? [card, ...listReplacementChain(ledger, card.replacedBy)] : [card];
}

/** Returns the whole chain that contains `cardId`, from the guest's first card. */
export function listFullReplacementChain(ledger, cardId) {
  const { replacesCardId } = ledger.cardsById.get(cardId);
  return replacesCardId
    ? listFullReplacementChain(ledger, replacesCardId)
    : listReplacementChain(ledger, cardId);
}

/** Follows `replacedBy` to the card that holds the balance. */
export function getCurrentCard(ledger, cardId) {
  return listReplacementChain(ledger, cardId).at(-1);
}
