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
    cardsById: indexBy(cards, "id"),
    cardsByUid: indexBy(cards, "uid"),
    staffById: indexBy(staff, "id"),
    refusalsById: indexBy(refusals, "id"),
    movementsById: new Map(),
    cashPartsByChargeId: new Map(),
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

function indexBy(records, key) {
  return new Map(records.map((record) => [record[key], record]));
}

export function indexMovement(ledger, movement) {
  ledger.movementsById.set(movement.id, movement);
  if (movement.type === "cash_part") {
    ledger.cashPartsByChargeId.set(movement.refMovementId, movement);
  } else if (movement.refMovementId) {
    ledger.compensatedMovementIds.add(movement.refMovementId);
  }
}

/**
 * Records that an operation id was not booked: { id, deviceId, fingerprint, code, isFinal }.
 * A queued operation overrides a refusal unless `isFinal` is true.
 */
export function recordRefusal(ledger, refusal) {
  ledger.refusalsById.set(refusal.id, refusal);
  ledger.changes.refusalsById.set(refusal.id, refusal);
}

/** Follows `replacedBy` to the card that holds the balance. */
export function getCurrentCard(ledger, cardId) {
  const card = ledger.cardsById.get(cardId);
  return card.replacedBy ? getCurrentCard(ledger, card.replacedBy) : card;
}
