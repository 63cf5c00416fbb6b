import {
  getCountExpectedMinor,
  getDrawer,
  getOffice,
  listShiftSummaries,
} from "@naqra/domain/drawers";
import { explainLateCash } from "@naqra/domain/explainLateCash";
import { listLateMovements } from "@naqra/domain/lateCash";

/** Returns the DayCash of `@naqra/domain/drawers`. */
export function getDayCash({ ledger, movements, cashEntries, cashCounts }, dayId) {
  const allMovements = movements.map((movement) => ({ ...movement, movementCount: 1 }));
  const { days, getBusinessDate } = ledger;
  const records = { movements: allMovements, days, getBusinessDate };

  function selectDayCash(selectedDayId, lateMovements) {
    const isInDay = (record) => record.dayId === selectedDayId;
    const dayMovements = allMovements.filter(isInDay);
    return {
      groups: dayMovements,
      movements: dayMovements,
      entries: cashEntries.filter(isInDay),
      counts: cashCounts.filter(isInDay),
      lateMovements: lateMovements.filter(isInDay),
    };
  }

  function getShiftSummaries(closedDayId) {
    const dayCash = selectDayCash(closedDayId, listLateMovements(records));
    return listShiftSummaries(dayCash, [...ledger.staffById.values()]);
  }

  return selectDayCash(dayId, explainLateCash(records, getShiftSummaries));
}

/** Returns the cash entries and counts that `manager` records, as direct calls without HTTP. */
export function createCashActions(state, manager) {
  const { clock, crypto, ledger } = state;
  const listStaff = () => [...ledger.staffById.values()];

  function createRecord(fields) {
    return {
      id: crypto.createUuid(),
      sequence: state.createSequence(),
      createdAt: new Date(clock.now()).toISOString(),
      createdBy: manager.staffId,
      staffRole: ledger.staffById.get(fields.staffId)?.role ?? null,
      ...fields,
    };
  }

  return {
    getDrawer: (dayId, staffId) =>
      getDrawer(getDayCash(state, dayId), { staffId, staff: listStaff() }),
    getOffice: (dayId) => getOffice(getDayCash(state, dayId)),

    listDrawers(dayId) {
      const dayCash = getDayCash(state, dayId);
      const staff = listStaff();
      return staff.map(({ id }) => getDrawer(dayCash, { staffId: id, staff }));
    },

    /** `fields` is `{ dayId, staffId, type, amountMinor }`. */
    recordCashEntry(fields) {
      state.cashEntries.push(createRecord(fields));
    },

    /** `fields` is `{ dayId, staffId, countedMinor, replacesCountId }`. Returns the count. */
    recordCashCount(fields) {
      const count = createRecord(fields);
      const dayCash = getDayCash(state, count.dayId);
      count.expectedMinor = getCountExpectedMinor(dayCash, { count, staff: listStaff() });
      state.cashCounts.push(count);
      return count;
    },
  };
}
