import assert from "node:assert/strict";

export const isSuccess = ({ result }) => result?.errorCode === null;

/** Records each displayed result. It reads neither a device's files nor the ledger. */
export function createScreenRecord({ clock, log, physicalCash }) {
  /**
   * Each is `{ device, operation, target, usesAllowance, paidMinor, submittedAtMs, result }`.
   * `result` may stay null. `paidMinor` is what the guest paid for a mistyped top-up.
   */
  const submissionsById = new Map();
  const cardEvents = [];

  return {
    /** The ids of the movements that the manager reversed. */
    reversedIds: new Set(),
    /** The ids of the mistyped top-ups that the manager corrected to their `paidMinor`. */
    correctedIds: new Set(),
    /** Refunds whose cash the cashier kept, as `{ name, staffId, topupId, refundId }`. */
    refundThefts: [],
    /** False corrections of a counted top-up, as `{ name, topupId, changeMinor, shift }`. */
    correctionThefts: [],
    /** Each is `{ card, movements, isOffline, requestedAtMs }`. */
    lookups: [],
    cardEvents,
    /** The totals of each day, as displayed when it was closed. */
    closedDays: [],
    /** The payouts, fees and credits that were displayed as saved, with `standId` and `isVoided`. */
    standEntries: [],

    listSubmissions: () => [...submissionsById.values()],

    /** Records an online action. `type` names a handler in model/replayCardEvent.js. */
    recordCardEvent(type, { isApplied = true, ...fields }) {
      log(`  ${type} is ${isApplied ? "applied" : "refused"}`);
      cardEvents.push({ type, isApplied, timeMs: clock.now(), ...fields });
    },

    recordSubmission(submission) {
      const { device, operation } = submission;
      log(`  ${device.name} submits ${operation.type} ${operation.id}`);
      submissionsById.set(operation.id, {
        ...submission,
        submittedAtMs: clock.now(),
        result: null,
      });
    },

    /** An undo of any other operation would credit the cached card, or return cash, twice. */
    assertUndoable(operations) {
      const successes = [...submissionsById.values()].filter(isSuccess);
      for (const { id } of operations) {
        const isSuccessful = successes.some(({ operation }) => operation.id === id);
        const isUndone = successes.some(({ target }) => target?.id === id);
        assert.ok(
          isSuccessful && !isUndone,
          `Operation ${id} is undoable, but failed or is undone`,
        );
      }
    },

    recordResult(result) {
      const { operation, errorCode, card } = result;
      const submission = submissionsById.get(operation.id);
      const outcome = `${errorCode ?? "success"}, balance ${card?.balanceMinor ?? "unknown"}`;
      log(`  ${submission.device.name} displays ${operation.id}: ${outcome}`);
      if (submission.result) {
        const message = `Operation ${operation.id} was displayed as a success and as a failure`;
        assert.equal(errorCode === null, submission.result.errorCode === null, message);
      } else if (errorCode === null) {
        physicalCash.recordSuccess(submission);
      }
      submission.result = result;
    },
  };
}
