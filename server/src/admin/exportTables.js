// Every table belongs to one of these two lists. A test fails for a table that is in neither.

const OF_VENUE = "venue_id = $1";
const OF_VENUE_DAYS = "day_id IN (SELECT id FROM days WHERE venue_id = $1)";

/** `condition` selects the rows of the venue with id $1. */
export const EXPORTED_TABLES = {
  venues: { condition: "id = $1" },
  accounts: { condition: OF_VENUE, omittedColumns: ["password_hash", "token_version"] },
  stands: { condition: OF_VENUE },
  staff: { condition: OF_VENUE, omittedColumns: ["pin_hash"] },
  devices: { condition: OF_VENUE, omittedColumns: ["token_version"] },
  pairing_codes: { condition: OF_VENUE, omittedColumns: ["code_hash", "code_suffix"] },
  former_names: { condition: OF_VENUE },
  activity_entries: { condition: OF_VENUE },
  cards: { condition: OF_VENUE, omittedColumns: ["uid_hash"] },
  movements: { condition: OF_VENUE },
  refusals: { condition: OF_VENUE },
  sync_failures: { condition: OF_VENUE, omittedColumns: ["operation_hash", "omitted_hashes"] },
  write_offs: { condition: OF_VENUE },
  write_off_cards: { condition: OF_VENUE },
  days: { condition: OF_VENUE },
  day_totals: { condition: OF_VENUE_DAYS },
  hour_totals: { condition: OF_VENUE_DAYS },
  item_totals: { condition: OF_VENUE_DAYS },
  day_commissions: { condition: OF_VENUE_DAYS },
  cash_counts: { condition: OF_VENUE },
  cash_entries: { condition: OF_VENUE },
  stand_settlements: { condition: OF_VENUE },
  stand_entries: { condition: OF_VENUE },
  stand_entry_voids: { condition: OF_VENUE },
};

export const EXCLUDED_TABLE_NAMES = [
  "balance_links", // Secret tokens.
  "card_search_keys", // An index of cards.
  "refunds_after_topup", // An index of movements.
  "slip_counts", // An index of movements.
  "migrations", // Belongs to no venue.
  "rule_starts", // Belongs to no venue.
];
