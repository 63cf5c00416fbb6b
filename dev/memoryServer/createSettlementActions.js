import { APPROVED } from "@naqra/domain/cardChecks";
import { settleStandDay, sumSettlements } from "@naqra/domain/settlement";
import { evaluatePayout, getOwedMinor, sumStandEntries } from "@naqra/domain/standAccount";

/** Returns the stands' accounts, as direct calls. Every stand has the venue's default commission. */
export function createSettlementActions({ clock, crypto, ledger, movements }, { recordCashEntry }) {
  const entriesById = new Map();

  function getStandOwedMinor({ standId }) {
    const isOwn = (record) => record.standId === standId;
    const settlements = ledger.days
      .filter(({ status }) => status === "closed")
      .map((day) =>
        settleStandDay({
          groups: movements.filter((movement) => isOwn(movement) && movement.dayId === day.id),
          commissionBasisPoints: ledger.venue.defaultCommissionBasisPoints,
        }),
      );
    const entries = [...entriesById.values()].filter(isOwn);
    return getOwedMinor({ ...sumSettlements(settlements), ...sumStandEntries(entries) });
  }

  function bookOfficeCash({ isFromDayCash, amountMinor }, type) {
    if (!isFromDayCash) return;
    const date = ledger.getBusinessDate(clock.now());
    const isToday = (day) => day.date === date && day.status === "open";
    if (!ledger.days.some(isToday)) {
      ledger.days.push({ id: crypto.createUuid(), date, status: "open", closedAt: null });
    }
    recordCashEntry({ dayId: ledger.days.find(isToday).id, staffId: null, type, amountMinor });
  }

  return {
    getStandOwedMinor,

    /** Returns false when the payout is refused. */
    recordStandEntry({ standId }, entry) {
      if (entriesById.has(entry.id)) return true;
      const owedMinor = getStandOwedMinor({ standId });
      if (entry.type === "payout" && evaluatePayout({ ...entry, owedMinor }) !== APPROVED) {
        return false;
      }
      entriesById.set(entry.id, { ...entry, standId, isVoided: false });
      bookOfficeCash(entry, "cash_out");
      return true;
    },

    voidStandEntry({ id }) {
      const entry = entriesById.get(id);
      if (!entry.isVoided) bookOfficeCash(entry, "cash_in");
      entry.isVoided = true;
    },
  };
}
