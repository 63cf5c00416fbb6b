import { isUnusedSpare } from "@naqra/domain/cardLifecycle";
import { deleteSpareCard } from "@naqra/domain/ledger/returnCard";
import { hashUid } from "@naqra/domain/uid";
import { countBy, uniqBy } from "es-toolkit";
import { applyLedgerRule } from "../../ledger/applyLedgerRule.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { computeSha256 } from "../../lib/sha256.js";
import { insertActivityEntry } from "../activity/repository.js";
import { insertCards } from "../cards/repository.js";
import { renewCardCacheId } from "../venues/repository.js";
import {
  listCardsByUid,
  listSameLabelCards,
  listSpareCards,
  updateCardLabels,
} from "./repository.js";

/** With `updateLabels`, a null label clears a card's label and an omitted one keeps it. */
export async function registerCards({ pool, clock }, caller, { cards, updateLabels }) {
  const { venueId } = caller;
  const hashedCards = await Promise.all(
    uniqBy(cards, ({ uid }) => uid).map(async (card) => ({
      ...card,
      uidHash: await hashUid({ venueId, uid: card.uid, sha256: computeSha256 }),
    })),
  );
  return runWithVenueLock(pool, venueId, async (client) => {
    const createdCount = await insertCards(client, venueId, hashedCards);
    const counts = { createdCount, duplicateCount: cards.length - createdCount };
    if (!updateLabels) return counts;

    const labeledCards = hashedCards.filter(({ label }) => label !== undefined);
    const updatedCount = await updateCardLabels(client, venueId, labeledCards);
    if (updatedCount > 0) {
      await insertActivityEntry(client, caller, {
        action: "card_labels_updated",
        details: { cardCount: updatedCount },
        timeMs: clock.now(),
      });
    }
    return { ...counts, updatedCount };
  });
}

export async function compareCards({ pool }, { venueId }, cards) {
  const uids = cards.map(({ uid }) => uid);
  const labels = cards.map(({ label }) => label).filter(Boolean);
  const registeredCards = await listCardsByUid(pool, venueId, uids);
  return {
    registeredCards: registeredCards.map((card) => ({
      ...card,
      isUnusedSpare: isUnusedSpare(card, card.movementIds),
    })),
    sameLabelCards: await listSameLabelCards(pool, venueId, { labels, excludedUids: uids }),
  };
}

/** Deletes those of `cardIds` that are still unused spares, and leaves the others unchanged. */
export function deleteSpareCards({ pool, clock }, caller, cardIds) {
  const { venueId } = caller;
  return runWithVenueLock(pool, venueId, async (client) => {
    const timeMs = clock.now();
    const cards = await listSpareCards(client, venueId, cardIds);
    const uids = cards.map(({ uid }) => uid);
    const keys = { cardIds: cards.map(({ id }) => id), cardUids: uids, historyUids: uids };
    const results = await applyLedgerRule(client, venueId, keys, (ledger) =>
      keys.cardIds.map((cardId) => deleteSpareCard(ledger, { cardId, receivedAtMs: timeMs })),
    );
    const { applied = 0, duplicate = 0 } = countBy(results, ({ status }) => status);
    if (applied > 0) {
      await renewCardCacheId(client, venueId);
      const details = { cardCount: applied };
      await insertActivityEntry(client, caller, { action: "card_spares_deleted", details, timeMs });
    }
    return { deletedCount: applied + duplicate };
  });
}
