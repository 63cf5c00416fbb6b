import { randomUUID } from "node:crypto";
import { APPROVED } from "@naqra/domain/cardChecks";
import { evaluatePayout, getOwedMinor } from "@naqra/domain/standAccount";
import { ApiError, requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { bookCashEntry } from "../cash/cashBooking.js";
import { loadStandAccounts } from "../settlement/standAccounts.js";
import { findStand } from "../stands/repository.js";
import { findStandEntry, insertStandEntry, insertStandEntryVoid } from "./repository.js";

async function requireSellingStand(client, venueId, standId) {
  const stand = requireRecord(await findStand(client, venueId, standId), "stand", standId);
  if (stand.kind === "entrance") {
    throw new ApiError("invalid_input", { message: `The stand ${standId} is an entrance` });
  }
  return stand;
}

/** Books the office's cash entry for a payout from the day's cash. Returns its id, or null. */
async function bookOfficeCash(client, venue, { entry, type, createdBy, timeMs }) {
  if (!entry.isFromDayCash) return null;
  const stand = await findStand(client, venue.id, entry.standId);
  const cashEntry = await bookCashEntry(client, venue, {
    id: randomUUID(),
    type,
    amountMinor: entry.amountMinor,
    staffId: null,
    reason: stand.name,
    createdBy,
    timeMs,
  });
  return cashEntry.id;
}

async function assertPayoutIsCurrent(client, venueId, { standId, expectedOwedMinor }) {
  const accounts = await loadStandAccounts(client, venueId, { standId });
  const owedMinor = getOwedMinor(accounts.getTotals(standId));
  const outcome = evaluatePayout({ expectedOwedMinor, owedMinor });
  if (outcome !== APPROVED) {
    const message = `expectedOwedMinor must be ${owedMinor}, received ${expectedOwedMinor}`;
    throw new ApiError(outcome, { message });
  }
}

async function recordStandEntry(client, venue, { expectedOwedMinor, ...entry }, author) {
  await requireSellingStand(client, venue.id, entry.standId);
  const storedEntry = await findStandEntry(client, venue.id, entry.id);
  if (storedEntry) {
    const isRetry = Object.entries(entry).every(([name, value]) => storedEntry[name] === value);
    if (!isRetry) throw new ApiError("id_conflict");
    return storedEntry;
  }

  if (entry.type === "payout") {
    await assertPayoutIsCurrent(client, venue.id, { standId: entry.standId, expectedOwedMinor });
  }
  await insertStandEntry(client, {
    ...entry,
    ...author,
    venueId: venue.id,
    date: getVenueBusinessDate(venue, author.timeMs),
    cashEntryId: await bookOfficeCash(client, venue, { ...author, entry, type: "cash_out" }),
  });
  return findStandEntry(client, venue.id, entry.id);
}

/** Records all of `entries` or none. An entry that is already stored is returned as it is. */
export function recordStandEntries({ pool, clock }, caller, entries) {
  return runWithVenueLock(pool, caller.venueId, async (client, venue) => {
    const author = { createdBy: caller.staffId, timeMs: clock.now() };
    const storedEntries = [];
    for (const entry of entries) {
      storedEntries.push(await recordStandEntry(client, venue, entry, author));
    }
    return storedEntries;
  });
}

/** An entry has at most one void. A repeated request returns the entry with its first void. */
export function voidStandEntry({ pool, clock }, { venueId, staffId }, entryId, reason) {
  return runWithVenueLock(pool, venueId, async (client, venue) => {
    const entry = requireRecord(
      await findStandEntry(client, venueId, entryId),
      "stand entry",
      entryId,
    );
    if (entry.isVoided) return entry;

    const author = { createdBy: staffId, timeMs: clock.now() };
    const cashEntryId = await bookOfficeCash(client, venue, { ...author, entry, type: "cash_in" });
    await insertStandEntryVoid(client, { ...author, venueId, entryId, reason, cashEntryId });
    return findStandEntry(client, venueId, entryId);
  });
}
