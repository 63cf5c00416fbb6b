import { answerTerms, changeCardStatus } from "@naqra/domain/cardLifecycle";
import { MIN_ENTRANCE_QUERY_LENGTH } from "@naqra/domain/limits";
import { toSearchKey } from "@naqra/domain/text";
import { formatCardName, hashUid, stripUidFormatting } from "@naqra/domain/uid";
import { ApiError, requireRecord } from "../../errors.js";
import { bookReplacement } from "../../ledger/bookReplacement.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { createPage, PAGE_SIZE } from "../../lib/pagination.js";
import { computeSha256 } from "../../lib/sha256.js";
import { insertActivityEntry } from "../activity/repository.js";
import { listCardMovements } from "../movements/repository.js";
import { toDeviceMovement } from "../movements/views.js";
import {
  findCard,
  findCardByUid,
  insertCards,
  listCardsWithLabel,
  searchCards,
  updateCard,
} from "./repository.js";

export async function lookUpCard({ pool }, { venueId, device }, uid) {
  const card = await findCardByUid(pool, venueId, uid);
  if (!card) throw new ApiError("unknown_card", { statusCode: 404 });
  const movements = await listCardMovements(pool, card.id);
  return { card, movements: movements.map((movement) => toDeviceMovement(movement, device)) };
}

async function findCardsByWholeLabel(pool, { venueId }, label) {
  return { cards: await listCardsWithLabel(pool, venueId, label), nextCursor: null };
}

export async function findMatchingCards({ pool }, caller, { query, label, cursor: offset = 0 }) {
  if (label) return findCardsByWholeLabel(pool, caller, label);

  // The minimum length keeps an entrance device from listing every card.
  const minLength = caller.role === "entrance" ? MIN_ENTRANCE_QUERY_LENGTH : 0;
  if (query.length < minLength) {
    const message = `query must have ${minLength} characters or more, received ${query.length}`;
    throw new ApiError("invalid_input", { message });
  }
  // A search key omits diacritics, so it can be shorter than its query.
  if (toSearchKey(query).length < minLength) return findCardsByWholeLabel(pool, caller, query);

  const uidPart = stripUidFormatting(query);
  const rows = await searchCards(pool, caller.venueId, {
    labelPart: query,
    // An empty query matches every card, but a query of separators only matches no UID.
    uidPart: query === "" || uidPart.length >= Math.max(minLength, 1) ? uidPart : null,
    offset,
  });
  const { items, nextCursor } = createPage(rows, () => offset + PAGE_SIZE);
  return { cards: items, nextCursor };
}

export async function registerCards({ pool }, { venueId }, cards) {
  const hashedCards = await Promise.all(
    cards.map(async (card) => ({
      ...card,
      uidHash: await hashUid({ venueId, uid: card.uid, sha256: computeSha256 }),
    })),
  );
  const createdCount = await runWithVenueLock(pool, venueId, (client) =>
    insertCards(client, venueId, hashedCards),
  );
  return { createdCount, duplicateCount: cards.length - createdCount };
}

export function changeCard({ pool, clock }, caller, cardId, changes) {
  return runWithVenueLock(pool, caller.venueId, async (client) => {
    const card = requireRecord(await findCard(client, caller.venueId, cardId), "card", cardId);
    const { status = card.status, ...otherChanges } = changes;
    const result = changeCardStatus(card, status);
    if (result.status === "rejected") throw new ApiError(result.code, { card });
    if (result.status === "applied") {
      await insertActivityEntry(client, caller, {
        action: status === "hold" ? "card_held" : "card_reactivated",
        details: { name: formatCardName(card) },
        timeMs: clock.now(),
      });
    }
    return updateCard(client, { ...result.card, ...otherChanges });
  });
}

export function recordTermsAnswer({ pool, clock }, { venueId }, cardId, answer) {
  return runWithVenueLock(pool, venueId, async (client) => {
    const card = requireRecord(await findCard(client, venueId, cardId), "card", cardId);
    const result = answerTerms(card, { ...answer, termsAt: new Date(clock.now()).toISOString() });
    if (result.status === "rejected") throw new ApiError(result.code, { card });
    return result.status === "applied" ? updateCard(client, result.card) : card;
  });
}

export function replaceLostCard({ pool, clock }, caller, { oldCardId, newUid }) {
  const { venueId, device, staffId } = caller;
  return runWithVenueLock(pool, venueId, async (client, venue) => {
    const replacement = { oldCardId, newUid, device, staffId, receivedAtMs: clock.now() };
    const { status, code, card, oldCard } = await bookReplacement(client, venue, replacement);
    if (status === "rejected") throw new ApiError(code, { card: oldCard });
    if (status === "applied") {
      await insertActivityEntry(client, caller, {
        action: "card_replaced",
        details: { oldName: formatCardName(oldCard), name: formatCardName(card) },
        timeMs: replacement.receivedAtMs,
      });
    }
    return { card, oldCard };
  });
}
