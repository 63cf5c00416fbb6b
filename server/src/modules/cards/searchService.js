import { MIN_ENTRANCE_QUERY_LENGTH } from "@naqra/domain/limits";
import { toSearchKey } from "@naqra/domain/text";
import { stripUidFormatting } from "@naqra/domain/uid";
import { ApiError } from "../../errors.js";
import { createPage, PAGE_SIZE } from "../../lib/pagination.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { findVenue } from "../venues/repository.js";
import { countCardsByState, searchCards } from "./searchRepository.js";

/** Returns the terms of `searchCards`. A part shorter than `minPartLength` matches nothing. */
function toSearchTerms(text, minPartLength) {
  const searchKey = toSearchKey(text);
  const uidPart = stripUidFormatting(text);
  return {
    wholeKey: searchKey || null,
    labelNumber: /^0*(\d+)$/.exec(searchKey)?.[1] ?? null,
    partialKey: searchKey.length >= minPartLength ? searchKey : null,
    // An empty text matches every card, but a text of separators only matches no UID.
    uidPart: text === "" || uidPart.length >= Math.max(minPartLength, 1) ? uidPart : null,
  };
}

/** `label` matches whole values only. `query` also matches parts. */
export async function findMatchingCards({ pool }, caller, { query, label, cursor: offset = 0 }) {
  // The minimum length keeps an entrance device from listing every card.
  const minPartLength = caller.role === "entrance" ? MIN_ENTRANCE_QUERY_LENGTH : 0;
  if (minPartLength > 0 && !query && !label) {
    throw new ApiError("invalid_input", { message: "query or label is required at the entrance" });
  }
  const terms = label ? toSearchTerms(label, Infinity) : toSearchTerms(query, minPartLength);
  const rows = await searchCards(pool, caller.venueId, { ...terms, offset });
  const { items, nextCursor } = createPage(rows, () => offset + PAGE_SIZE);
  return { cards: items, nextCursor };
}

export async function getCardCounts({ pool, clock }, { venueId }) {
  const venue = await findVenue(pool, venueId);
  return countCardsByState(pool, venueId, getVenueBusinessDate(venue, clock.now()));
}
