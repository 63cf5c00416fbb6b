import { keyBy } from "es-toolkit/set";

/**
 * Indexes the records of one venue that a batch of operations needs. The ledger rules update this
 * state in memory and list each write in `changes`, which the caller then persists.
 *
 * `getBusinessDate(timeMs)` and `createId()` are parameters, so the rules need no time zone
 * database and no randomness.
 */
export function createLedgerState({
  venue,
  cards = [],
  movements = [],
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
    cardsById: keyBy(new Set(cards), ({ id }) => id),
    cardsByUid: keyBy(new Set(cards), ({ uid }) => uid),
    staffById: keyBy(new Set(staff), ({ id }) => id),
    refusalsById: keyBy(new Set(refusals), ({ id }) => id),
    movementsById: new Map(),
    partsByParentId: new Map(),
    compensatedMovementIds: new Set(),
    changes: createEmptyChanges(),
  };
  for (const movement of movements) indexMovement(ledger, movement);
  return ledger;
}

export function createEmptyChanges() {
  return {
    days: [],
    movements: [],
    cards: new Set(),
    reversedReviewIds: [],
    refusalsById: new Map(),
  };
}

export function listParts(ledger, movementId) {
  return ledger.partsByParentId.get(movementId) ?? [];
}

export function indexMovement(ledger, movement) {
  const { id, parentMovementId, refMovementId } = movement;
  ledger.movementsById.set(id, movement);
  if (refMovementId) ledger.compensatedMovementIds.add(refMovementId);
  if (parentMovementId) {
    ledger.partsByParentId.set(parentMovementId, [
      ...listParts(ledger, parentMovementId),
      movement,
    ]);
  }
}

export function recordRefusal(ledger, refusal) {
  ledger.refusalsById.set(refusal.id, refusal);
  ledger.changes.refusalsById.set(refusal.id, refusal);
}

/** Follows `replacedBy` to the card that holds the balance. */
export function getCurrentCard(ledger, cardId) {
  const card = ledger.cardsById.get(cardId);
  return card.replacedBy ? getCurrentCard(ledger, card.replacedBy) : card;
}
