import { addDisplayNames } from "@naqra/domain/standNames";
import { queryRows } from "../../database/query.js";

// A closed day shows the names of the moment of its close; see the former_names table.

/** Returns an expression for a name as of the row `days`. The arguments are column names. */
export function buildNameSql(idColumn, nameColumn) {
  return `coalesce(
    (SELECT name FROM former_names
     WHERE record_id = ${idColumn} AND former_names.sequence > days.close_sequence
     ORDER BY former_names.sequence LIMIT 1),
    ${nameColumn})`;
}

export const MOVEMENT_NAME_COLUMNS = `
  ${buildNameSql("stands.id", "stands.name")} AS stand_name,
  ${buildNameSql("staff.id", "staff.name")} AS staff_name,
  nullif(${buildNameSql("cards.id", "cards.label")}, '') AS card_label,
  cards.uid AS card_uid`;

/** Joins the tables of MOVEMENT_NAME_COLUMNS to the rows named `movement`. */
export const MOVEMENT_NAME_JOINS = `
  JOIN days ON days.id = movement.day_id
  LEFT JOIN stands ON stands.id = movement.stand_id
  JOIN staff ON staff.id = movement.staff_id
  JOIN cards ON cards.id = movement.card_id`;

/** Returns a Map with the names in a closed day of those `recordIds` that were renamed since. */
async function loadClosedNames(database, dayId, recordIds) {
  const rows = await queryRows(
    database,
    `SELECT DISTINCT ON (record_id) record_id, name FROM former_names
     WHERE record_id = ANY($2) AND sequence > (SELECT close_sequence FROM days WHERE id = $1)
     ORDER BY record_id, sequence`,
    [dayId, recordIds],
  );
  return new Map(rows.map(({ recordId, name }) => [recordId, name]));
}

/** Returns `staff` with the `name` and `standName` that apply to `day`. */
export async function toDayStaff(database, day, staff) {
  if (day.status === "open") return staff;
  const recordIds = staff.flatMap(({ id, standId }) => [id, standId]);
  const namesById = await loadClosedNames(database, day.id, recordIds);
  return staff.map((staffMember) => ({
    ...staffMember,
    name: namesById.get(staffMember.id) ?? staffMember.name,
    standName: namesById.get(staffMember.standId) ?? staffMember.standName,
  }));
}

/** Returns the selling stands that existed when a day closed, with their names at that time. */
export async function listClosedDayStands(database, dayId) {
  const stands = await queryRows(
    database,
    `SELECT stands.id, kind, stands.created_at, ${buildNameSql("stands.id", "stands.name")} AS name
     FROM day_commissions
     JOIN days ON days.id = day_id
     JOIN stands ON stands.id = stand_id
     WHERE day_id = $1 ORDER BY stands.created_at, stands.id`,
    [dayId],
  );
  return addDisplayNames(stands);
}
