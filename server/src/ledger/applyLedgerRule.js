import { mapValues } from "es-toolkit/map";
import { loadLedger } from "./loadLedger.js";
import { saveChanges } from "./saveChanges.js";

/**
 * Loads the records that `keys` names, calls `applyRule(ledger)`, saves its changes and returns its
 * result. The number of statements does not depend on the number of cards.
 */
export async function applyLedgerRule(client, venueId, keys, applyRule) {
  const ledger = await loadLedger(client, venueId, keys);
  const storedCardsById = mapValues(ledger.cardsById, (card) => ({ ...card }));
  const result = applyRule(ledger);
  await saveChanges(client, ledger, storedCardsById);
  return result;
}
