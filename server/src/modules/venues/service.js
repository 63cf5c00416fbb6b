import { CURRENCIES } from "@naqra/domain/amount";
import { changeDayStartHour } from "@naqra/domain/businessDate";
import { runTransaction } from "../../database/query.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { hashPassword } from "../../lib/passwords.js";
import { getUtcOffsetMinutes } from "../../lib/venueTime.js";
import { listChanges } from "../activity/changes.js";
import { insertActivityEntry } from "../activity/repository.js";
import { insertAccount } from "../auth/repository.js";
import { findVenue, insertVenue, updateVenue } from "./repository.js";

const DEFAULT_TERMS = {
  termsAr:
    "تُستخدم البطاقة هنا فقط، ويستطيع من يحملها الدفع بها. إذا فقدتها فأبلغ المدخل فورًا لنوقفها وننقل رصيدها إلى بطاقة جديدة.",
  termsEn:
    "The card works here only, and whoever holds it can pay with it. If you lose it, tell the entrance at once: we stop it and move its balance to a new card.",
};

export function insertVenueWithAccount({ pool, clock }, { email, passwordHash, ...fields }) {
  const { defaultTimeZone, defaultMaxBalanceMinor } = CURRENCIES[fields.currency];
  return runTransaction(pool, async (client) => {
    const venue = await insertVenue(client, {
      ...DEFAULT_TERMS,
      ...fields,
      timeZone: fields.timeZone ?? defaultTimeZone,
      maxBalanceMinor: defaultMaxBalanceMinor,
      createdAt: new Date(clock.now()),
    });
    const account = await insertAccount(client, { venueId: venue.id, email, passwordHash });
    if (!account) throw new Error(`An account with email ${email} already exists`);
    return venue;
  });
}

export async function createVenueAccount(context, { password, ...fields }) {
  return insertVenueWithAccount(context, { ...fields, passwordHash: await hashPassword(password) });
}

function getDayStartChange(venue, { dayStartHour = venue.dayStartHour }, timeMs) {
  if (dayStartHour === venue.dayStartHour) return {};
  const utcOffsetMinutes = getUtcOffsetMinutes(venue, timeMs);
  return changeDayStartHour(venue, { dayStartHour, timeMs, utcOffsetMinutes });
}

export function changeVenueSettings({ pool, clock }, caller, settings) {
  return runWithVenueLock(pool, caller.venueId, async (client, venue) => {
    const changes = listChanges(venue, settings);
    if (changes.length === 0) return findVenue(client, venue.id);
    await insertActivityEntry(client, caller, {
      action: "settings_changed",
      details: { changes },
      timeMs: clock.now(),
    });
    const dayStartChange = getDayStartChange(venue, settings, clock.now());
    await updateVenue(client, { ...venue, ...settings, ...dayStartChange });
    return findVenue(client, venue.id);
  });
}
