import { groupBy } from "es-toolkit";
import { listCardActivityEntries } from "../activity/repository.js";

/** Returns the id of the held or replaced card that caused the movement's review, or null. */
function getBlockedCardId({ reviewReason, cardId, replacedCardId }) {
  return reviewReason === "card_on_hold" ? cardId : replacedCardId;
}

/** `entries` are the activity entries of one card, oldest first. */
function findBlockTimes(entries) {
  const replacement = entries.find(({ action }) => action === "card_replaced");
  const statusChange = entries.findLast(
    ({ action }) => action === "card_held" || action === "card_reactivated",
  );
  return {
    cardHeldAt: statusChange?.action === "card_held" ? statusChange.createdAt : null,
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
