import { APPROVED } from "@naqra/domain/cardChecks";
import { changeCardStatus } from "@naqra/domain/cardLifecycle";
import { evaluateDayClosing, sumExpectedCash } from "@naqra/domain/dayClosing";
import { sumDayTotals, sumStandTotals } from "@naqra/domain/dayTotals";
import { toPublicMovement } from "@naqra/domain/ledger/publicMovement";
import { replaceCard } from "@naqra/domain/ledger/replaceCard";
import { deleteSpareCard, returnCard } from "@naqra/domain/ledger/returnCard";
import { writeOffCard } from "@naqra/domain/ledger/writeOffCard";
import { MANAGER_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";

/** Returns what the `manager` device reads and changes, as direct calls without HTTP. */
export function createManagerActions(state, manager) {
  const { clock, crypto, ledger, movements, devicesById } = state;
  const getTimestamp = () => new Date(clock.now()).toISOString();

  function listDayGroups(dayId) {
    return movements
      .filter((movement) => movement.dayId === dayId)
      .map((movement) => ({ ...movement, movementCount: 1 }));
  }

  function getDay(dayId) {
    const day = ledger.days.find(({ id }) => id === dayId);
    const groups = listDayGroups(dayId);
    const totals = sumDayTotals(groups);
    const stands = [...devicesById.values()]
      .filter(({ role }) => role === "stand")
      .map(({ stand }) => ({
        ...stand,
        ...sumStandTotals(groups.filter(({ standId }) => standId === stand.id)),
      }));
    return { day: { ...day, cashExpectedMinor: sumExpectedCash(groups) }, totals, stands };
  }

  /** Applies a ledger rule that takes a StaffCommand, and returns its result. */
  function applyCardRule(applyRule, device, fields) {
    const staffCommand = { device, staffId: device.staffId, receivedAtMs: clock.now() };
    const result = applyRule(ledger, { ...fields, ...staffCommand });
    state.commitChanges();
    return result;
  }

  /** Returns false when a ledger rule refuses. */
  function bookManagerOperation(fields) {
    const { staffId } = manager;
    const operation = {
      id: crypto.createUuid(),
      createdAtDevice: getTimestamp(),
      staffId,
      ...fields,
    };
    const caller = { device: manager, signedInStaffId: staffId, isQueued: false };
    return state.bookOperation(operation, caller).status === "applied";
  }

  function createPromoAction(type) {
    return ({ uid }, amountMinor) =>
      bookManagerOperation({ type, cardUid: uid, amountMinor, reason: "Volunteer meal" });
  }

  return {
    getDay,
    getCard: ({ uid }) => ({ ...ledger.cardsByUid.get(uid) }),
    listSyncFailures: () => [...state.syncFailuresByKey.values()],

    /** Returns the movements, oldest first. */
    listMovements: () => movements.map(toPublicMovement),

    /** Returns the days, oldest first. */
    listDays: () => [...ledger.days].sort((first, second) => first.date.localeCompare(second.date)),

    setCardStatus({ id }, status, holdReason) {
      const result = changeCardStatus(ledger.cardsById.get(id), status, { holdReason });
      if (result.status === "rejected") {
        throw new Error(`Status ${status} was refused with ${result.code}`);
      }
      state.saveCard(result.card);
    },

    replaceCard: (entrance, { id }, { uid }) =>
      applyCardRule(replaceCard, entrance, { oldCardId: id, newUid: uid }),
    returnCard: ({ id }, device = manager) => applyCardRule(returnCard, device, { cardId: id }),
    deleteCard: ({ id }) => applyCardRule(deleteSpareCard, manager, { cardId: id }),
    writeOffCard: ({ id }, before) => applyCardRule(writeOffCard, manager, { cardId: id, before }),
    grantPromo: createPromoAction("promo_grant"),
    revokePromo: createPromoAction("promo_revoke"),

    /** Reverses a charge or voids a top-up. Returns false when a ledger rule refuses. */
    reverseMovement(target) {
      const type = MANAGER_COMPENSATION_TYPES[target.type];
      return bookManagerOperation({ type, refMovementId: target.id, reason: "Wrong amount" });
    },

    acceptMovement({ id }) {
      ledger.movementsById.get(id).review = "accepted";
    },

    /** Closes a day without regard to unsynced devices. Throws when another rule refuses. */
    closeDay(dayId) {
      const day = ledger.days.find(({ id }) => id === dayId);
      const groups = listDayGroups(dayId);
      const outcome = evaluateDayClosing({
        day,
        groups,
        closing: { cashExpectedMinor: sumExpectedCash(groups) },
        pendingReviewCount: groups.filter(({ review }) => review === "pending").length,
        unsyncedDeviceCount: 0,
      });
      if (outcome !== APPROVED) throw new Error(`Closing day ${dayId} was refused with ${outcome}`);
      Object.assign(day, { status: "closed", closedAt: getTimestamp() });
    },
  };
}
