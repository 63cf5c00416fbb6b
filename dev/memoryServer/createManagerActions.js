import { listAlerts, listCashVoids } from "@naqra/domain/alerts";
import { APPROVED } from "@naqra/domain/cardChecks";
import { answerTerms, changeCardStatus } from "@naqra/domain/cardLifecycle";
import { evaluateDayClosing, sumExpectedCash, sumTotalsWithCash } from "@naqra/domain/dayClosing";
import { sumStandTotals } from "@naqra/domain/dayTotals";
import { listCountedDrawers } from "@naqra/domain/drawers";
import { toStoredLateCash } from "@naqra/domain/lateCash";
import { replaceCard } from "@naqra/domain/ledger/replaceCard";
import { deleteSpareCard, returnCard } from "@naqra/domain/ledger/returnCard";
import { writeOffCard } from "@naqra/domain/ledger/writeOffCard";
import { MANAGER_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";
import { sumBy } from "es-toolkit";
import { getDayCash } from "./createCashActions.js";
import { toResponseMovement } from "./toResponseMovement.js";

/** Returns what the `manager` device reads and changes, as direct calls without HTTP. */
export function createManagerActions(state, manager) {
  const { clock, crypto, ledger, movements, devicesById } = state;
  const getTimestamp = () => new Date(clock.now()).toISOString();

  function getDay(dayId) {
    const day = ledger.days.find(({ id }) => id === dayId);
    const dayCash = getDayCash(state, dayId);
    const { groups, lateMovements } = dayCash;
    const totals = sumTotalsWithCash(dayCash);
    const stands = [...devicesById.values()]
      .filter(({ role }) => role === "stand")
      .map(({ stand }) => ({
        ...stand,
        ...sumStandTotals(groups.filter(({ standId }) => standId === stand.id)),
      }));
    const { days, getBusinessDate, venue } = ledger;
    const drawers = listCountedDrawers(dayCash, [...ledger.staffById.values()]);
    const records = { dayIds: [dayId], movements, lateMovements, drawers, days, getBusinessDate };
    const alerts = listAlerts({ ...records, currency: venue.currency });
    const cashVoids = listCashVoids(records);
    const cashExpectedMinor = sumExpectedCash(dayCash);
    return { day: { ...day, cashExpectedMinor }, totals, stands, alerts, cashVoids };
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

  function saveCardChange({ status, code, card }) {
    if (status === "rejected") throw new Error(`Changing card ${card.id} was refused with ${code}`);
    state.saveCard(card);
  }

  function createPromoAction(type) {
    return ({ uid }, amountMinor) =>
      bookManagerOperation({ type, cardUid: uid, amountMinor, reason: "Volunteer meal" });
  }

  return {
    getDay,
    getCard: ({ uid }) => ({ ...ledger.cardsByUid.get(uid) }),
    /** Returns the row of `id`, which may be a returned one. */
    getCardRow: ({ id }) => ({ ...ledger.cardsById.get(id) }),
    listSyncFailures: () => [...state.syncFailuresByKey.values()],

    /** Returns the movements, oldest first. */
    listMovements: () => movements.map(toResponseMovement),

    /** Returns the days, oldest first. */
    listDays: () => [...ledger.days].sort((first, second) => first.date.localeCompare(second.date)),

    setCardStatus({ id }, status, holdReason) {
      saveCardChange(changeCardStatus(ledger.cardsById.get(id), status, { holdReason }));
    },

    answerTerms({ id }, termsAnswer) {
      const answer = { termsAnswer, termsLang: "ar", termsAt: getTimestamp() };
      saveCardChange(answerTerms(ledger.cardsById.get(id), answer));
    },

    deleteCard({ id }) {
      const result = applyCardRule(deleteSpareCard, manager, { cardId: id });
      if (result.status === "applied") ledger.venue.cardCacheId = crypto.createUuid();
      return result;
    },

    writeOffCards(before) {
      const results = [...ledger.cardsById.keys()]
        .map((cardId) => applyCardRule(writeOffCard, manager, { cardId, before }))
        .filter(({ status }) => status === "applied");
      const balanceMinor = sumBy(results, (result) => result.balanceMinor);
      return { cardCount: results.length, balanceMinor };
    },

    replaceCard: (entrance, { id }, { uid }) =>
      applyCardRule(replaceCard, entrance, { oldCardId: id, newUid: uid }),
    returnCard: ({ id }, device = manager) => applyCardRule(returnCard, device, { cardId: id }),
    writeOffCard: ({ id }, before) => applyCardRule(writeOffCard, manager, { cardId: id, before }),
    grantPromo: createPromoAction("promo_grant"),
    revokePromo: createPromoAction("promo_revoke"),

    /** Reverses a charge or voids a top-up. Returns false when a ledger rule refuses. */
    reverseMovement(target) {
      const type = MANAGER_COMPENSATION_TYPES[target.type];
      return bookManagerOperation({ type, refMovementId: target.id, reason: "Wrong amount" });
    },

    correctTopup({ id: refMovementId }, correctedAmountMinor) {
      const fields = { refMovementId, correctedAmountMinor, reason: "Wrong amount" };
      return bookManagerOperation({ type: "topup_void", ...fields });
    },

    acceptMovement({ id }) {
      ledger.movementsById.get(id).review = "accepted";
    },

    /** Closes a day without regard to unsynced devices. Throws when another rule refuses. */
    closeDay(dayId, countedMinor, bankReports = []) {
      const day = ledger.days.find(({ id }) => id === dayId);
      const dayCash = getDayCash(state, dayId);
      const { groups, lateMovements } = dayCash;
      const cashExpectedMinor = sumExpectedCash(dayCash);
      const outcome = evaluateDayClosing({
        day,
        dayCash,
        closing: { cashExpectedMinor, bankReports },
        pendingReviewCount: groups.filter(({ review }) => review === "pending").length,
      });
      if (outcome !== APPROVED) throw new Error(`Closing day ${dayId} was refused with ${outcome}`);
      Object.assign(day, {
        status: "closed",
        closedAt: getTimestamp(),
        closedBy: manager.staffId,
        cashExpectedMinor,
        cashCountedMinor: countedMinor === undefined ? cashExpectedMinor : countedMinor,
        bankReports,
        ...toStoredLateCash(lateMovements),
      });
    },
  };
}
