import { sumClosingTotals } from "@naqra/domain/dayClosing";
import { getAccountChangeMinor } from "@naqra/domain/movementTypes";
import { groupBy, sumBy } from "es-toolkit";
import { queryRows, readSnapshot } from "../database/query.js";
import { findCardMismatches } from "./verifyCards.js";
import { findBankReportMismatches, findLateCashMismatches, loadAllCash } from "./verifyCash.js";
import { findCorrectionMismatches } from "./verifyCorrections.js";
import { findSettlementMismatches } from "./verifySettlement.js";

/** `findCardMismatches` covers the accounts `card` and `deposits`, which each card stores. */
const ACCOUNT_RULES = {
  transfer: { requirement: "0", isValid: (sumMinor) => sumMinor === 0 },
  sales: { requirement: "0 or more", isValid: (sumMinor) => sumMinor >= 0 },
  tips: { requirement: "0 or more", isValid: (sumMinor) => sumMinor >= 0 },
  split_cash: { requirement: "0 or more", isValid: (sumMinor) => sumMinor >= 0 },
};

async function findAccountMismatches(client) {
  const rows = await queryRows(
    client,
    "SELECT venue_id, type, sum(amount_minor)::bigint AS amount_minor FROM movements GROUP BY 1, 2",
  );
  return Object.entries(groupBy(rows, ({ venueId }) => venueId)).flatMap(([venueId, groups]) =>
    Object.entries(ACCOUNT_RULES).flatMap(([account, { requirement, isValid }]) => {
      const sumMinor = sumBy(groups, (group) => getAccountChangeMinor(group, account));
      if (isValid(sumMinor)) return [];
      return [`Venue ${venueId}: the ${account} account is ${sumMinor}, expected ${requirement}`];
    }),
  );
}

/** A void skips a deposit that the card has stopped holding. */
async function findPartMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT part.id, part.type
     FROM movements AS part
     JOIN movements AS compensation
       ON (compensation.ref_movement_id, compensation.venue_id)
         = (part.parent_movement_id, part.venue_id)
     WHERE NOT EXISTS (
       SELECT FROM movements WHERE (ref_movement_id, venue_id) = (part.id, part.venue_id)
     ) AND NOT (part.type = 'deposit' AND EXISTS (
       SELECT FROM movements
       WHERE card_id = part.card_id AND type IN ('deposit_return', 'deposit_forfeit')
         AND sequence BETWEEN part.sequence AND compensation.sequence
     ))`,
  );
  return rows.map(
    ({ id, type }) => `Movement ${id}: this ${type} is not compensated, but its parent is`,
  );
}

async function findTotalMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT DISTINCT day_id, stand_id, type
     FROM (
       SELECT day_id, stand_id, staff_id, reporting_staff_id, type, method,
         is_received_after_close, is_cancel, movement_count, amount_minor
       FROM day_totals
       UNION ALL
       SELECT day_id, stand_id, staff_id, reporting_staff_id, type, coalesce(method, 'none'),
         is_received_after_close, is_cancel, -1, -amount_minor
       FROM movements
     ) AS terms
     GROUP BY day_id, stand_id, staff_id, reporting_staff_id, type, method,
       is_received_after_close, is_cancel
     HAVING sum(movement_count) <> 0 OR sum(amount_minor) <> 0`,
  );
  return rows.map(
    ({ dayId, standId, type }) =>
      `Day ${dayId}: the ${type} total of stand ${standId} differs from its movements`,
  );
}

async function findHourMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT day_id, reporting_hour, type
     FROM (
       SELECT day_id, reporting_hour, type, amount_minor FROM hour_totals
       UNION ALL
       SELECT day_id, date_trunc('hour', reporting_time, 'UTC'), type, -amount_minor FROM movements
     ) AS terms
     GROUP BY day_id, reporting_hour, type HAVING sum(amount_minor) <> 0`,
  );
  return rows.map(
    ({ dayId, reportingHour, type }) =>
      `Day ${dayId}: the ${type} total of hour ${reportingHour} differs from its movements`,
  );
}

async function findRefundAfterTopupMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT day_id, card_id
     FROM (
       SELECT day_id, card_id FROM refunds_after_topup
       UNION ALL
       SELECT DISTINCT day_id, card_id FROM movements
       WHERE type = 'refund' AND follows_own_topup(movements)
     ) AS terms
     GROUP BY day_id, card_id HAVING count(*) = 1`,
  );
  return rows.map(
    ({ dayId, cardId }) =>
      `Day ${dayId}: refunds_after_topup differs from the movements of card ${cardId}`,
  );
}

async function findClosedDayMismatches(client, { entries, lateMovements }) {
  const days = await queryRows(client, "SELECT * FROM days WHERE status = 'closed'");
  const groups = await queryRows(
    client,
    `SELECT day_id, type, method, is_received_after_close,
       count(*) AS movement_count, sum(amount_minor)::bigint AS amount_minor
     FROM movements GROUP BY 1, 2, 3, 4`,
  );
  const [groupsByDayId, entriesByDayId, lateMovementsByDayId] = [
    groups,
    entries,
    lateMovements,
  ].map((records) => groupBy(records, ({ dayId }) => dayId));
  return days.flatMap((day) => {
    const dayCash = {
      groups: groupsByDayId[day.id] ?? [],
      entries: entriesByDayId[day.id],
      lateMovements: lateMovementsByDayId[day.id],
    };
    const expectedTotals = sumClosingTotals(dayCash);
    const totalMismatches = Object.entries(expectedTotals)
      .filter(([field, sum]) => day[field] !== sum)
      .map(([field, sum]) => `Day ${day.id}: ${field} is ${day[field]}, its movements give ${sum}`);
    return [...totalMismatches, ...findBankReportMismatches(day, dayCash.groups)];
  });
}

async function findCashMismatches(client) {
  const cash = await loadAllCash(client);
  return [...(await findClosedDayMismatches(client, cash)), ...findLateCashMismatches(cash)];
}

/** Recomputes every balance and day total from the movements. Returns one line per mismatch. */
export function verifyLedger(pool) {
  return readSnapshot(pool, async (client) => [
    ...(await findCardMismatches(client)),
    ...(await findAccountMismatches(client)),
    ...(await findPartMismatches(client)),
    ...(await findCorrectionMismatches(client)),
    ...(await findTotalMismatches(client)),
    ...(await findHourMismatches(client)),
    ...(await findRefundAfterTopupMismatches(client)),
    ...(await findCashMismatches(client)),
    ...(await findSettlementMismatches(client)),
  ]);
}
