import { writeOffCard } from "@naqra/domain/ledger/writeOffCard";
import { sumBy } from "es-toolkit";
import { runTransaction } from "../../database/query.js";
import { ApiError } from "../../errors.js";
import { applyLedgerRule } from "../../ledger/applyLedgerRule.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { createPage } from "../../lib/pagination.js";
import { getBusinessDateStartMs, getVenueBusinessDate } from "../../lib/venueTime.js";
import { insertActivityEntry } from "../activity/repository.js";
import { findVenue } from "../venues/repository.js";
import {
  deleteWriteOffCards,
  findWriteOff,
  insertWriteOff,
  insertWriteOffCards,
  listAllLeftoverCards,
  listLeftoverCardPage,
  sumLeftoverCards,
  takeWriteOffCards,
  updateWriteOff,
  updateWriteOffActivity,
} from "./repository.js";

// A chunk holds the venue lock, so its size bounds the delay of a concurrent charge.
const CARDS_PER_CHUNK = 500;

async function getCutoff({ pool, clock }, venueId, before) {
  const venue = await findVenue(pool, venueId);
  const businessDate = getVenueBusinessDate(venue, clock.now());
  if (before > businessDate) {
    const message = `before must be ${businessDate} or earlier, received ${before}`;
    throw new ApiError("invalid_input", { message });
  }
  return { venue, venueId, before, beforeTime: new Date(getBusinessDateStartMs(venue, before)) };
}

export async function getLeftoverCardPage(context, { venueId }, { before, cursor }) {
  const cutoff = await getCutoff(context, venueId, before);
  const rows = await listLeftoverCardPage(context.pool, cutoff, cursor);
  const { items, nextCursor } = createPage(rows, (lastCard) => lastCard.version);
  return { cards: items, nextCursor };
}

export async function getLeftoverTotals(context, { venueId }, before) {
  return sumLeftoverCards(context.pool, await getCutoff(context, venueId, before));
}

export async function getAllLeftoverCards(context, { venueId }, before) {
  const cutoff = await getCutoff(context, venueId, before);
  return { venue: cutoff.venue, before, cards: await listAllLeftoverCards(context.pool, cutoff) };
}

function assertConfirmedTotals({ cardCount, balanceMinor }, confirmation) {
  const { expectedCardCount = cardCount, expectedBalanceMinor = balanceMinor } = confirmation;
  if (expectedCardCount === cardCount && expectedBalanceMinor === balanceMinor) return;
  const message = `The leftover cards have cardCount ${cardCount} and balanceMinor ${balanceMinor}`;
  throw new ApiError("totals_changed", { message });
}

/** Fixes the cards and amounts of a new write-off. A repeat of its id changes nothing. */
async function startWriteOff(client, cutoff, { id, ...confirmation }) {
  const writeOff = await insertWriteOff(client, cutoff, id);
  if (!writeOff) {
    const { before } = await findWriteOff(client, cutoff.venueId, id);
    if (before !== cutoff.before) throw new ApiError("id_conflict");
    return;
  }
  const totals = await insertWriteOffCards(client, cutoff, id);
  assertConfirmedTotals(totals, confirmation);
  await updateWriteOff(client, { ...writeOff, remainingCardCount: totals.cardCount });
}

function hasConfirmedAmounts(ledger, { cardId, balanceMinor, depositMinor }) {
  const card = ledger.cardsById.get(cardId);
  return card.balanceMinor === balanceMinor && card.depositMinor === depositMinor;
}

/** Writes off each of `confirmedCards` that has not changed, and returns the applied results. */
function bookCards(client, { venueId, device, staffId }, { confirmedCards, before, timeMs }) {
  const cardIds = confirmedCards.map(({ cardId }) => cardId);
  const staffCommand = { before, device, staffId, receivedAtMs: timeMs };
  return applyLedgerRule(client, venueId, { cardIds }, (ledger) =>
    confirmedCards
      .filter((confirmedCard) => hasConfirmedAmounts(ledger, confirmedCard))
      .map(({ cardId }) => writeOffCard(ledger, { ...staffCommand, cardId }))
      .filter(({ status }) => status === "applied"),
  );
}

/** A write-off has one activity entry, which is correct even if the write-off is never resumed. */
function saveActivityEntry(client, caller, { writeOff, isNewEntry, timeMs }) {
  const { id: writeOffId, cardCount, balanceMinor: amountMinor, depositMinor } = writeOff;
  const details = { writeOffId, cardCount, amountMinor, depositMinor };
  return isNewEntry
    ? insertActivityEntry(client, caller, { action: "write_off_booked", details, timeMs })
    : updateWriteOffActivity(client, caller.venueId, details);
}

/** Processes up to `chunkSize` cards and returns the write-off. The caller holds the venue lock. */
async function processChunk(client, caller, { id, chunkSize, timeMs }) {
  const previous = await findWriteOff(client, caller.venueId, id);
  const takenCardCount = Math.min(chunkSize, previous.remainingCardCount);
  const remainingCardCount = previous.remainingCardCount - takenCardCount;
  const confirmedCards = await takeWriteOffCards(client, { ...previous, remainingCardCount });
  const results = await bookCards(client, caller, {
    confirmedCards,
    before: previous.before,
    timeMs,
  });

  const writeOff = {
    ...previous,
    cardCount: previous.cardCount + results.length,
    balanceMinor: previous.balanceMinor + sumBy(results, ({ balanceMinor }) => balanceMinor),
    depositMinor: previous.depositMinor + sumBy(results, ({ depositMinor }) => depositMinor),
    skippedCardCount: previous.skippedCardCount + takenCardCount - results.length,
    remainingCardCount,
  };
  await updateWriteOff(client, writeOff);
  // A completed write-off has covered the cards of those that were abandoned before it.
  if (takenCardCount > 0 && remainingCardCount === 0) await deleteWriteOffCards(client, writeOff);
  if (results.length > 0) {
    const isNewEntry = previous.cardCount === 0;
    await saveActivityEntry(client, caller, { writeOff, isNewEntry, timeMs });
  }
  return writeOff;
}

/** Starts or resumes a write-off, one transaction per chunk, and resolves with its totals so far. */
export async function runWriteOff(context, caller, { before, maxCardCount = Infinity, ...fields }) {
  const { pool, clock } = context;
  const cutoff = await getCutoff(context, caller.venueId, before);
  await runTransaction(pool, (client) => startWriteOff(client, cutoff, fields));

  let writeOff;
  let processedCardCount = 0;
  do {
    const chunkSize = Math.min(CARDS_PER_CHUNK, maxCardCount - processedCardCount);
    writeOff = await runWithVenueLock(pool, caller.venueId, (client) =>
      processChunk(client, caller, { id: fields.id, chunkSize, timeMs: clock.now() }),
    );
    processedCardCount += chunkSize;
  } while (writeOff.remainingCardCount > 0 && processedCardCount < maxCardCount);
  return writeOff;
}
