import { HOLD_REVIEW_REASONS } from "@naqra/domain/ledger/cardOperation";
import { groupBy, takeRightWhile } from "es-toolkit";
import { listCardActivityEntries } from "../activity/repository.js";

/** Returns the id of the card whose hold or replacement concerns the movement's review, or null. */
function getBlockedCardId({ reviewReason, cardId, replacedCardId }) {
  return replacedCardId ?? (HOLD_REVIEW_REASONS.includes(reviewReason) ? cardId : null);
}

/** `entries` are the activity entries of one card, oldest first. */
function findBlockTimes(entries) {
  const replacement = entries.find(({ action }) => action === "card_replaced");
  // A change of holdReason adds a further card_held entry to the same hold.
  const hold = takeRightWhile(entries, ({ action }) => action !== "card_reactivated").find(
    ({ action }) => action === "card_held",
  );
  return {
    cardHeldAt: hold?.createdAt ?? null,
    cardReplacedAt: replacement?.createdAt ?? null,
  };
}

/**
 * Returns `{ cardHeldAt, cardReplacedAt }` for each of `movements`: the times of the hold and the
 * replacement that were in force when the server received it.
 */
export async function listCardBlockTimes(database, venueId, movements) {
  const cardIds = movements.map(getBlockedCardId).filter(Boolean);
  const entries =
    cardIds.length > 0 ? await listCardActivityEntries(database, venueId, cardIds) : [];
  const entriesByCardId = groupBy(entries, ({ cardId }) => cardId);
  return movements.map((movement) => {
    const cardEntries = entriesByCardId[getBlockedCardId(movement)] ?? [];
    return findBlockTimes(cardEntries.filter(({ createdAt }) => createdAt <= movement.receivedAt));
  });
}
