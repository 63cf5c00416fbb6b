import { getCashExpectedMinor, sumDayTotals, sumStandTotals } from "@naqra/domain/dayTotals";
import { toPublicMovement } from "@naqra/domain/ledger/publicMovement";
import { replaceCard } from "@naqra/domain/ledger/replaceCard";
import { MANAGER_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";

/** Returns what the `manager` device reads and changes, as direct calls without HTTP. */
export function createManagerActions(state, manager) {
  const { clock, crypto, ledger, movements, devicesById } = state;
  const getTimestamp = () => new Date(clock.now()).toISOString();

  function getDay(dayId) {
    const day = ledger.days.find(({ id }) => id === dayId);
    const groups = movements
      .filter((movement) => movement.dayId === dayId)
      .map((movement) => ({ ...movement, movementCount: 1 }));
    const totals = sumDayTotals(groups);
    const stands = [...devicesById.values()]
      .filter(({ role }) => role === "stand")
      .map(({ stand }) => ({
        ...stand,
        ...sumStandTotals(groups.filter(({ standId }) => standId === stand.id)),
      }));
    return { day: { ...day, cashExpectedMinor: getCashExpectedMinor(totals) }, totals, stands };
  }

  return {
    getDay,
    getCard: ({ uid }) => ({ ...ledger.cardsByUid.get(uid) }),
    listSyncFailures: () => [...state.syncFailuresByKey.values()],

    /** Returns the movements, oldest first. */
    listMovements: () => movements.map(toPublicMovement),

    /** Returns the days, oldest first. */
    listDays: () => [...ledger.days].sort((first, second) => first.date.localeCompare(second.date)),

    setCardStatus({ id }, status) {
      state.saveCard({ ...ledger.cardsById.get(id), status });
    },

    replaceCard(entrance, oldCard, newCard) {
      replaceCard(ledger, {
        oldCardId: oldCard.id,
        newUid: newCard.uid,
        device: entrance,
        staffId: entrance.staffId,
        receivedAtMs: clock.now(),
      });
      state.commitChanges();
    },

    /** Reverses a charge or voids a top-up. Returns false when a ledger rule refuses. */
    reverseMovement(target) {
      const { staffId } = manager;
      const operation = {
        id: crypto.createUuid(),
        type: MANAGER_COMPENSATION_TYPES[target.type],
        refMovementId: target.id,
        reason: "Wrong amount",
        createdAtDevice: getTimestamp(),
        staffId,
      };
      const caller = { device: manager, signedInStaffId: staffId, isQueued: false };
      return state.bookOperation(operation, caller).status === "applied";
    },

    acceptMovement({ id }) {
      ledger.movementsById.get(id).review = "accepted";
    },

    /** Closes a day, overriding any unsynced device. */
    closeDay(dayId) {
      const day = ledger.days.find(({ id }) => id === dayId);
      Object.assign(day, { status: "closed", closedAt: getTimestamp() });
    },
  };
}
