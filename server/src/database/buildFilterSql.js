import { isNotNil } from "es-toolkit";

/**
 * Builds the optional part of a WHERE clause. Each key of `valuesByCondition` is an SQL condition
 * in which `?` stands for its value. A condition whose value is null or undefined is left out, so
 * write required conditions, such as the venue, in the statement itself.
 *
 * `requiredValues` are the statement's own parameters, and the returned `values` start with them.
 *
 * @example
 * const { filterSql, values } = buildFilterSql([venueId], { "type = ?": type });
 * queryRows(database, `SELECT * FROM movements WHERE venue_id = $1 AND ${filterSql}`, values);
 */
export function buildFilterSql(requiredValues, valuesByCondition) {
  const filters = Object.entries(valuesByCondition).filter(([, value]) => isNotNil(value));
  const conditions = filters.map(([condition], index) => {
    const placeholder = `$${requiredValues.length + index + 1}`;
    return `(${condition.replaceAll("?", () => placeholder)})`;
  });
  return {
    filterSql: conditions.join(" AND ") || "true",
    values: [...requiredValues, ...filters.map(([, value]) => value)],
  };
}
