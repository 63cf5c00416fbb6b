import { getBusinessDate } from "@naqra/domain/businessDate";
import { applyOperation } from "@naqra/domain/ledger/applyOperation";
import { createEmptyChanges, createLedgerState, indexCard } from "@naqra/domain/ledger/state";
import { serializeOperation } from "@naqra/domain/schemas/operation";

/** Asia/Amman, which has no daylight saving time. */
export const UTC_OFFSET_MINUTES = 180;

const DEFAULT_VENUE = {
  name: "Winter Market",
  type: "market",
  currency: "JOD",
  dayStartHour: 6,
  previousDayStarts: [],
  validityDays: 30,
  maxBalanceMinor: 1_000_000,
  splitPaymentAllowed: true,
  refundsAllowed: true,
  offlineAllowanceMinor: 0,
  cardDepositMinor: 0,
  contactPhone: null,
  bankTransferAlias: null,
  tipsAllowed: false,
  defaultCommissionBasisPoints: 0,
};

/** Holds the records of one venue, as the database does for the real server. */
export function createVenueState({ clock, crypto, venue: venueFields }) {
  const venue = { id: crypto.createUuid(), ...DEFAULT_VENUE, ...venueFields };
  const ledger = createLedgerState({
    venue,
    createId: crypto.createUuid,
    getBusinessDate: (timeMs) =>
      getBusinessDate({ ...venue, timeMs, utcOffsetMinutes: UTC_OFFSET_MINUTES }),
  });
  const movements = [];
  let lastCardVersion = 0;
  let lastSequence = 0;

  /** Movements, cash entries and cash counts share one order. */
  function createSequence() {
    lastSequence += 1;
    return lastSequence;
  }

  function saveCard(card) {
    lastCardVersion += 1;
    if (!card.returnedAt) card.version = lastCardVersion;
    indexCard(ledger, card);
  }

  function commitChanges() {
    for (const card of [...ledger.changes.cards, ...ledger.changes.newCards]) saveCard(card);
    for (const movement of ledger.changes.movements) movement.sequence = createSequence();
    movements.push(...ledger.changes.movements);
    ledger.changes = createEmptyChanges();
  }

  /** `caller` is `{ device, isQueued, signedInStaffId }`. Returns the result of applyOperation. */
  function bookOperation(operation, caller) {
    const fingerprint = serializeOperation(operation, caller.device.id);
    const ledgerCommand = { ...caller, operation, fingerprint, receivedAtMs: clock.now() };
    const result = applyOperation(ledger, ledgerCommand);
    commitChanges();
    return result;
  }

  return {
    clock,
    crypto,
    ledger,
    movements,
    cashEntries: [],
    cashCounts: [],
    createSequence,
    devicesById: new Map(),
    syncFailuresByKey: new Map(),
    saveCard,
    commitChanges,
    bookOperation,
  };
}
