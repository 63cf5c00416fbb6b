import { executeStatement, queryRow, queryRows } from "../../database/query.js";

export function findVenue(database, venueId) {
  return queryRow(database, "SELECT * FROM venues WHERE id = $1", [venueId]);
}

export function listVenues(database) {
  return queryRows(
    database,
    `SELECT venues.id, name, type, currency, time_zone, email
     FROM venues LEFT JOIN accounts ON accounts.venue_id = venues.id
     ORDER BY created_at`,
  );
}

export function insertVenue(database, venue) {
  const { name, type, currency, timeZone, maxBalanceMinor, termsAr, termsEn, createdAt } = venue;
  return queryRow(
    database,
    `INSERT INTO venues
       (name, type, currency, time_zone, max_balance_minor, terms_ar, terms_en, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING *`,
    [name, type, currency, timeZone, maxBalanceMinor, termsAr, termsEn, createdAt],
  );
}

export function updateVenue(database, venue) {
  return queryRow(
    database,
    `UPDATE venues SET
       name = $2, type = $3, festive_theme = $4, terms_ar = $5, terms_en = $6, validity_days = $7,
       split_payment_allowed = $8, refunds_allowed = $9, max_balance_minor = $10,
       day_start_hour = $11, offline_allowance_minor = $12, card_deposit_minor = $13,
       contact_phone = $14, bank_transfer_alias = $15,
       previous_day_starts = $16, default_commission_basis_points = $17, tips_allowed = $18
     WHERE id = $1 RETURNING *`,
    [
      venue.id,
      venue.name,
      venue.type,
      venue.festiveTheme,
      venue.termsAr,
      venue.termsEn,
      venue.validityDays,
      venue.splitPaymentAllowed,
      venue.refundsAllowed,
      venue.maxBalanceMinor,
      venue.dayStartHour,
      venue.offlineAllowanceMinor,
      venue.cardDepositMinor,
      venue.contactPhone,
      venue.bankTransferAlias,
      JSON.stringify(venue.previousDayStarts),
      venue.defaultCommissionBasisPoints,
      venue.tipsAllowed,
    ],
  );
}

/** After a restore, devices hold cards and versions that the database no longer has. */
export function renewCardCacheIds(database) {
  return executeStatement(database, "UPDATE venues SET card_cache_id = gen_random_uuid()");
}

export function renewCardCacheId(database, venueId) {
  return executeStatement(
    database,
    "UPDATE venues SET card_cache_id = gen_random_uuid() WHERE id = $1",
    [venueId],
  );
}
