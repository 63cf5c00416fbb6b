import { queryRow, queryRows } from "../../database/query.js";

export function listDaysInRange(database, venueId, { from, to }) {
  return queryRows(
    database,
    "SELECT id, status FROM days WHERE venue_id = $1 AND date BETWEEN $2 AND $3",
    [venueId, from, to],
  );
}

export function listDayCommissions(database, dayIds) {
  return queryRows(
    database,
    `SELECT day_id, date, stand_id, name AS stand_name, commission.commission_basis_points
     FROM day_commissions AS commission
     JOIN days ON days.id = day_id
     JOIN stands ON stands.id = stand_id
     WHERE day_id = ANY($1) ORDER BY name, stand_id, date, days.sequence`,
    [dayIds],
  );
}

export function sumUnspendableBalances(database, venueId, businessDate) {
  return queryRow(
    database,
    `SELECT
       coalesce(sum(balance_minor) FILTER (WHERE balance_minor > 0), 0)::bigint
         AS expired_balance_minor,
       coalesce(sum(balance_minor) FILTER (WHERE balance_minor < 0), 0)::bigint
         AS negative_balance_minor
     FROM cards WHERE venue_id = $1 AND (valid_until < $2 OR balance_minor < 0)`,
    [venueId, businessDate],
  );
}
