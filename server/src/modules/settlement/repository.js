import { buildFilterSql } from "../../database/buildFilterSql.js";
import { executeStatement, queryRow, queryRows } from "../../database/query.js";

export function listDaysInRange(database, venueId, { from, to }) {
  return queryRows(
    database,
    "SELECT id, status FROM days WHERE venue_id = $1 AND date BETWEEN $2 AND $3",
    [venueId, from, to],
  );
}

/** Returns the range from the venue's first day or stand entry to its last, including `today`. */
export function findFullRange(database, venueId, today) {
  return queryRow(
    database,
    `SELECT least(min(date), $2) AS "from", greatest(max(date), $2) AS "to" FROM (
       SELECT date FROM days WHERE venue_id = $1
       UNION ALL SELECT date FROM stand_entries WHERE venue_id = $1
     ) AS dates`,
    [venueId, today],
  );
}

export function listDayCommissions(database, dayId) {
  return queryRows(database, "SELECT * FROM day_commissions WHERE day_id = $1", [dayId]);
}

/**
 * Sums the day's compensations of charges of other days, by the rate of the charge's day. It skips
 * a stand that has had one rate on all its days, whose commission the groups cannot change.
 */
export function listLateCompensationGroups(database, venueId, dayId) {
  return queryRows(
    database,
    `SELECT stand_id, type, commission_basis_points, sum(amount_minor)::bigint AS amount_minor
     FROM (
       SELECT stand_id, type, amount_minor, (
         SELECT day_id FROM movements WHERE (id, venue_id) = (compensation.ref_movement_id, $1)
       )
       FROM movements AS compensation
       WHERE venue_id = $1 AND day_id = $2 AND type IN ('undo', 'reversal')
         AND stand_id = ANY(ARRAY(
           SELECT stand_id FROM day_commissions JOIN days ON days.id = day_id
           WHERE days.venue_id = $1
           GROUP BY stand_id HAVING min(commission_basis_points) < max(commission_basis_points)
         ))
     ) AS compensated_charges
     JOIN day_commissions USING (day_id, stand_id)
     WHERE day_id <> $2 GROUP BY 1, 2, 3`,
    [venueId, dayId],
  );
}

export function insertStandSettlements(database, dayId, settlements) {
  return executeStatement(
    database,
    `INSERT INTO stand_settlements (
       day_id, venue_id, date, stand_id, charge_count, charged_minor, cash_part_minor, tip_minor,
       commission_minor, payable_minor
     )
     SELECT days.id, venue_id, date, settlement.*
     FROM days, json_to_recordset($2) AS settlement (
       "standId" uuid, "chargeCount" integer, "chargedMinor" bigint, "cashPartMinor" bigint,
       "tipMinor" bigint, "commissionMinor" bigint, "payableMinor" bigint
     )
     WHERE days.id = $1`,
    [dayId, JSON.stringify(settlements)],
  );
}

/** Returns each stand's sum of its closed days. Each filter is optional. */
export function listSettlementGroups(database, venueId, { standId, from, to }) {
  const { filterSql, values } = buildFilterSql([venueId], {
    "stand_id = ?": standId,
    "date >= ?": from,
    "date <= ?": to,
  });
  return queryRows(
    database,
    `SELECT
       stand_id, sum(charge_count) AS charge_count, sum(charged_minor)::bigint AS charged_minor,
       sum(cash_part_minor)::bigint AS cash_part_minor, sum(tip_minor)::bigint AS tip_minor,
       sum(commission_minor)::bigint AS commission_minor,
       sum(payable_minor)::bigint AS payable_minor
     FROM stand_settlements WHERE venue_id = $1 AND ${filterSql} GROUP BY stand_id`,
    values,
  );
}

export function listSettledDays(database, venueId, { standId, from, to }) {
  return queryRows(
    database,
    `SELECT
       day_id, date, commission_basis_points, charge_count, charged_minor, cash_part_minor,
       tip_minor, commission_minor, payable_minor
     FROM stand_settlements JOIN day_commissions USING (day_id, stand_id)
     WHERE venue_id = $1 AND stand_id = $2 AND date BETWEEN $3 AND $4
     ORDER BY date, (SELECT sequence FROM days WHERE id = day_id)`,
    [venueId, standId, from, to],
  );
}

/** Returns one row for each name and unit price, highest total first. */
export function listItemTotals(database, { standId, dayIds }) {
  return queryRows(
    database,
    `SELECT
       name, amount_minor, sum(quantity)::bigint AS quantity,
       sum(quantity * amount_minor)::bigint AS total_minor
     FROM item_totals WHERE stand_id = $1 AND day_id = ANY($2)
     GROUP BY name, amount_minor HAVING sum(quantity) <> 0 ORDER BY total_minor DESC, name`,
    [standId, dayIds],
  );
}

/** Returns the tips of each staff member, highest first. */
export function listStaffTips(database, { standId, dayIds }) {
  return queryRows(
    database,
    `SELECT staff_id, name, tip_minor FROM (
       SELECT
         reporting_staff_id AS staff_id,
         sum(CASE type WHEN 'tip' THEN amount_minor ELSE -amount_minor END)::bigint AS tip_minor
       FROM day_totals WHERE stand_id = $1 AND day_id = ANY($2) AND type IN ('tip', 'tip_void')
       GROUP BY 1
     ) AS tips JOIN staff ON staff.id = staff_id
     WHERE tip_minor <> 0 ORDER BY tip_minor DESC, staff.sequence`,
    [standId, dayIds],
  );
}

export function sumUnspendableBalances(database, venueId, businessDate) {
  return queryRow(
    database,
    `SELECT
       (SELECT coalesce(sum(balance_minor), 0)::bigint FROM cards
        WHERE venue_id = $1 AND balance_minor > 0 AND valid_until < $2) AS expired_balance_minor,
       (SELECT coalesce(sum(balance_minor), 0)::bigint FROM cards
        WHERE venue_id = $1 AND balance_minor < 0) AS negative_balance_minor`,
    [venueId, businessDate],
  );
}
