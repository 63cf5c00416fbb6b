import { omit } from "es-toolkit";
import { executeStatement, queryRow } from "../../database/query.js";

// A failover, a recovery or a restored dump can lose commits that devices have cached. The first two
// change PostgreSQL's start time and the last changes an OID, so each one changes the reported id.
const CARD_CACHE_ID_SQL = `md5(concat_ws(
  ':', card_cache_id, extract(epoch FROM pg_postmaster_start_time()), tableoid,
  (SELECT oid FROM pg_database WHERE datname = current_database())
))::uuid`;

/** Devices and server processes discard their cached cards when `cardCacheId` changes. */
export async function findVenue(database, venueId) {
  const row = await queryRow(
    database,
    `SELECT *, ${CARD_CACHE_ID_SQL} AS reported_cache_id FROM venues WHERE id = $1`,
    [venueId],
  );
  return row && { ...omit(row, ["reportedCacheId"]), cardCacheId: row.reportedCacheId };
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
