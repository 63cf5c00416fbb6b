import { settleStandDay } from "@naqra/domain/settlement";
import { groupBy } from "es-toolkit";
import { listTotalGroups } from "../days/totalsRepository.js";
import {
  insertStandSettlements,
  listDayCommissions,
  listLateCompensationGroups,
} from "./repository.js";

/** Settles each stand that has a movement in the day, at the rates in day_commissions. */
export async function settleDay(client, dayId, lateGroups) {
  const [commissions, groups] = await Promise.all([
    listDayCommissions(client, dayId),
    listTotalGroups(client, { dayIds: [dayId], groupColumns: ["stand_id"] }),
  ]);
  const groupsByStandId = groupBy(groups, ({ standId }) => standId);
  return commissions
    .filter(({ standId }) => standId in groupsByStandId)
    .map(({ standId, commissionBasisPoints }) => ({
      standId,
      ...settleStandDay({
        groups: groupsByStandId[standId],
        lateGroups: lateGroups.filter((group) => group.standId === standId),
        commissionBasisPoints,
      }),
    }));
}

/** Stores what each stand earned. A close calls this after `freezeCommissions`. */
export async function freezeSettlement(client, venueId, dayId) {
  const lateGroups = await listLateCompensationGroups(client, venueId, dayId);
  await insertStandSettlements(client, dayId, await settleDay(client, dayId, lateGroups));
}
