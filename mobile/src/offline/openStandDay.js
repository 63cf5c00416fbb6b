import { listMovements, toTargetMovement } from "@naqra/domain/operations";
import { SELLING_STAND_KINDS } from "@naqra/domain/schemas/venue";
import {
  addToStandDay,
  advanceStandDay,
  getStandDayShare,
  negateStandDayShare,
} from "@naqra/domain/standDay";
import { formatCardName } from "@naqra/domain/uid";
import { getEntryCardUid } from "./openOperationQueue.js";
import { openStoredValue } from "./openStoredValue.js";
import { tryWrite } from "./tryWrite.js";

const SALE_OPERATION_TYPES = ["charge", "undo"];
const EMPTY_RECORD = { day: null, hash: null, syncedAt: null, lastOperationId: null };

/**
 * Opens the stored day of the device's stand: the server's copy of `syncedAt`, plus the operations
 * that the server has acknowledged since. `hash` is null once the day differs from that copy.
 * The day includes the queue's entries up to `lastOperationId`, because it is saved before they are
 * deleted.
 */
export function openStandDay(fileStorage, { serverClock, profile, listQueuedEntries }) {
  const storedRecord = openStoredValue(fileStorage, "stand-day");
  let record = storedRecord.getValue() ?? EMPTY_RECORD;

  /** A failed write must not fail a sale. The next save includes its changes. */
  function updateRecord(changes) {
    record = { ...record, ...changes };
    tryWrite(() => storedRecord.saveValue(record));
  }

  function isStandDevice() {
    return SELLING_STAND_KINDS.includes(profile.getValue()?.stand?.kind);
  }

  function getBusinessDate(timeMs) {
    return serverClock.getBusinessDate(profile.getValue().venue, timeMs);
  }

  function toSaleMovement(entry) {
    const { operation, target, cardLabel } = entry;
    const [movement, ...parts] = listMovements({
      operation,
      target: target && toTargetMovement(target),
    });
    const { type, items, note } = movement;
    const cardName = formatCardName({ uid: getEntryCardUid(entry), label: cardLabel });
    return { type, items, note, cardName, ...getStandDayShare(movement, parts) };
  }

  /** A cancel has an effect only when `day` lists its target. */
  function toCancelMovement(day, { refMovementId }) {
    const target = day.movements.find(({ id }) => id === refMovementId);
    if (!target) return null;
    return { type: "undo", cardName: target.cardName, ...negateStandDayShare(target) };
  }

  function applyEntry(previousDay, entry) {
    const { operation, target, isQueued } = entry;
    const isCancel = operation.type === "cancel";
    if (!isCancel && !SALE_OPERATION_TYPES.includes(operation.type)) return previousDay;

    // The server books an undo on the day of its target.
    const businessDate = getBusinessDate(Date.parse((target ?? operation).createdAtDevice));
    const day = advanceStandDay(previousDay, businessDate);
    const movement = isCancel ? toCancelMovement(day, operation) : toSaleMovement(entry);
    if (!movement || day.businessDate !== businessDate) return day;

    return addToStandDay(day, {
      ...movement,
      id: operation.id,
      refMovementId: operation.refMovementId,
      occurredAt: operation.createdAtDevice,
      staffName: profile.getValue().staff.find(({ id }) => id === operation.staffId)?.name,
      isQueued,
    });
  }

  function listExcludedEntries() {
    const entries = listQueuedEntries();
    if (!record.lastOperationId) return entries;
    const index = entries.findIndex(({ operation }) => operation.id === record.lastOperationId);
    return entries.slice(index + 1);
  }

  return {
    /** Returns the same object until the day is saved again. */
    getRecord: () => record,

    /** Returns today with the queued operations applied. `queuedMinor` is their net amount. */
    getCurrentDay() {
      const businessDate = getBusinessDate(serverClock.getTimeMs());
      const bookedDay = advanceStandDay(record.day, businessDate);
      const queuedEntries = listExcludedEntries().map((entry) => ({ ...entry, isQueued: true }));
      const day = queuedEntries.reduce(applyEntry, bookedDay);
      const queuedMinor = day.chargedMinor - bookedDay.chargedMinor;
      return { ...day, queuedMinor, syncedAt: record.syncedAt };
    },

    /** Adds an operation that the server booked online on `card`. */
    addBookedEntry({ operation, target }, card) {
      if (!isStandDevice()) return;
      const day = applyEntry(record.day, { operation, target, cardLabel: card.label });
      updateRecord({ day, hash: null });
    },

    /** Adds the queued `operations` that a sync acknowledged without sending the server's copy. */
    addSyncedOperations(operations) {
      const syncedOperations = new Set(operations);
      const entries = listExcludedEntries().filter((entry) =>
        syncedOperations.has(entry.operation),
      );
      if (!isStandDevice() || entries.length === 0) return;
      const day = entries.reduce(applyEntry, record.day);
      updateRecord({ day, hash: null, lastOperationId: operations.at(-1).id });
    },

    /** The server's copy must include the queued `operations` and no other queued operation. */
    saveServerCopy({ standDay = record.day, standDayHash, serverTime }, operations) {
      const lastOperationId = operations.at(-1)?.id ?? record.lastOperationId;
      updateRecord({ day: standDay, hash: standDayHash, syncedAt: serverTime, lastOperationId });
    },

    clearRecord() {
      storedRecord.clearValue();
      record = EMPTY_RECORD;
    },
  };
}
