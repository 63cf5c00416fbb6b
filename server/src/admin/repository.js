import { compareAppVersions } from "@naqra/domain/appVersion";
import { sumNet } from "@naqra/domain/dayTotals";
import { queryRow, queryRows } from "../database/query.js";

const UNIQUE_VIOLATION_SQLSTATE = "23505";

/** `salesMinor` covers the business dates after `afterDate`. A device is active until revoked. */
export async function listVenueSummaries(database, { afterDate }) {
  const venues = await queryRows(
    database,
    `SELECT venues.id, name, type, currency, time_zone, email, is_suspended,
       ARRAY(
         SELECT app_version FROM devices WHERE venue_id = venues.id AND revoked_at IS NULL
       ) AS app_versions
     FROM venues LEFT JOIN accounts ON accounts.venue_id = venues.id
     ORDER BY created_at`,
  );
  const groups = await queryRows(
    database,
    `SELECT days.venue_id, type, sum(amount_minor)::bigint AS amount_minor
     FROM days JOIN day_totals ON day_id = days.id WHERE date > $1 GROUP BY 1, 2`,
    [afterDate],
  );
  return venues.map(({ appVersions, ...venue }) => ({
    ...venue,
    salesMinor: sumNet(
      groups.filter(({ venueId }) => venueId === venue.id),
      "charge",
    ),
    activeDeviceCount: appVersions.length,
    oldestAppVersion: appVersions.sort(compareAppVersions)[0] ?? null,
  }));
}

export function updateSuspension(database, venueId, isSuspended) {
  return queryRow(database, "UPDATE venues SET is_suspended = $2 WHERE id = $1 RETURNING name", [
    venueId,
    isSuspended,
  ]);
}

/** Invalidates the account's tokens. Device tokens stay valid. */
export async function updateEmail(database, accountId, newEmail) {
  try {
    await queryRow(
      database,
      "UPDATE accounts SET email = $2, token_version = token_version + 1 WHERE id = $1",
      [accountId, newEmail],
    );
  } catch (error) {
    if (error.code !== UNIQUE_VIOLATION_SQLSTATE) throw error;
    throw new Error(`An account with email ${newEmail} already exists`);
  }
}
