import { replaceCard } from "@naqra/domain/ledger/replaceCard";
import { requireRecord } from "../errors.js";
import { loadLedger } from "./loadLedger.js";
import { saveChanges } from "./saveChanges.js";

/** Applies `replaceCard` and returns its result with `oldCard`. The caller holds the venue lock. */
export async function bookReplacement(client, venue, replacement) {
  const { oldCardId, newUid } = replacement;
  const ledger = await loadLedger(client, venue.id, { cardIds: [oldCardId], cardUids: [newUid] });
  const oldCard = requireRecord(ledger.cardsById.get(oldCardId), "card", oldCardId);
  const result = replaceCard(ledger, replacement);
  await saveChanges(client, ledger);
  return { ...result, oldCard };
}
