import { queryRow, queryRows } from "../../database/query.js";
import { CARD_COLUMNS } from "../../ledger/cardColumns.js";
import { PAGE_SIZE } from "../../lib/pagination.js";

// The conditions on card_search_keys, best match first. A null parameter matches no row.
// Each has an index except the last, which can read every card of the venue.
const MATCH_CONDITIONS = [
  "label = $2",
  "label_number = $3",
  "string_to_array(holder_name, ' ') @> string_to_array($2, ' ')",
  "$5 <> '' AND starts_with(reverse(uid), reverse($5))",
  "label LIKE $4 OR holder_name LIKE $4 OR uid LIKE $8",
];

const MATCHES_SQL = MATCH_CONDITIONS.map(
  (condition, rank) => `(
    SELECT ${rank} AS rank, sequence, card_id FROM card_search_keys
    WHERE venue_id = $1 AND (${condition}) ORDER BY sequence DESC LIMIT $7
  )`,
).join(" UNION ALL ");

/** Returns the LIKE pattern of the texts that contain `text`, or null for null. */
function toSubstringPattern(text) {
  return text === null ? null : `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

/**
 * `wholeKey` matches a whole label or whole words of a holder name, `labelNumber` the number that
 * ends a label, `partialKey` any part of a label or holder name, and `uidPart` any part of a UID.
 */
export function searchCards(
  database,
  venueId,
  { wholeKey, labelNumber, partialKey, uidPart, offset },
) {
  return queryRows(
    database,
    `WITH matches AS (${MATCHES_SQL}),
     page AS (
       SELECT min(rank) AS rank, sequence, card_id FROM matches GROUP BY sequence, card_id
       ORDER BY rank, sequence DESC OFFSET $6 LIMIT $7 - $6
     )
     SELECT ${CARD_COLUMNS} FROM page JOIN cards ON id = card_id
     ORDER BY rank, returned_at DESC NULLS FIRST, sequence DESC`,
    [
      venueId,
      wholeKey,
      labelNumber,
      toSubstringPattern(partialKey),
      uidPart,
      offset,
      offset + PAGE_SIZE + 1,
      toSubstringPattern(uidPart),
    ],
  );
}

/** Counts the unreturned cards by status. An expired card does not count as `active`. */
export function countCardsByState(database, venueId, businessDate) {
  return queryRow(
    database,
    `SELECT
       count(*) FILTER (WHERE status = 'active' AND (valid_until < $2) IS NOT TRUE) AS active,
       count(*) FILTER (WHERE status = 'active' AND valid_until < $2) AS expired,
       count(*) FILTER (WHERE status = 'spare') AS spare,
       count(*) FILTER (WHERE status = 'hold') AS hold,
       count(*) FILTER (WHERE status = 'replaced') AS replaced
     FROM cards WHERE venue_id = $1 AND returned_at IS NULL`,
    [venueId, businessDate],
  );
}
