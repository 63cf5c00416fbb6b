import { compareNames } from "@naqra/domain/text";
import { queryRow, queryRows } from "../../database/query.js";

export function listDaysInRange(database, venueId, { from, to }) {
  return queryRows(
    database,
    "SELECT id, status FROM days WHERE venue_id = $1 AND date BETWEEN $2 AND $3",
    [venueId, from, to],
  );
}

export async function listDayCommissions(database, dayIds) {
  const commissions = await queryRows(
    database,
    `SELECT day_id, date, stand_id, name AS stand_name, commission.commission_basis_points
     FROM day_commissions AS commission
     JOIN days ON days.id = day_id
     JOIN stands ON stands.id = stand_id
     WHERE day_id = ANY($1) ORDER BY stand_id, date, days.sequence`,
    [dayIds],
  );
  return commissions.sort((first, second) => compareNames(first.standName, second.standName));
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
