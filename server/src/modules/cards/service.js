import { MIN_ENTRANCE_QUERY_LENGTH } from "@naqra/domain/limits";
import { toSearchKey } from "@naqra/domain/text";
import { hashUid, stripUidFormatting } from "@naqra/domain/uid";
import { ApiError } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { createPage, PAGE_SIZE } from "../../lib/pagination.js";
import { computeSha256 } from "../../lib/sha256.js";
import { listCardMovements } from "../movements/repository.js";
import { toDeviceMovement } from "../movements/views.js";
import { findCardByUid, insertCards, listCardsWithLabel, searchCards } from "./repository.js";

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
