import { sortBy } from "es-toolkit";
import { getPromoChangeMinor } from "../cardFunds.js";
import { listCardMovements, listFullReplacementChain } from "./state.js";

/** Lists the guest's uncompensated movements of free credit, in the order of their times. */
function listPromoMovements(ledger, card) {
  const movements = listFullReplacementChain(ledger, card.id)
    .flatMap(({ id }) => listCardMovements(ledger, id))
    .filter(({ promoMinor, refMovementId }) => promoMinor > 0 && !refMovementId)
    .filter(({ id }) => !ledger.compensatedMovementIds.has(id));
  return sortBy(movements, ["occurredAt"]);
}

/**
 * Returns the part of the card's `promoMinor` that was granted after `timestamp`. A charge of that
 * time must not spend it, because the paid money that it spared could then be refunded.
 */
export function getLaterPromoMinor(ledger, card, timestamp) {
  if (card.promoMinor === 0) return 0;
  let spendableMinor = card.promoMinor;
  let runningPromoMinor = 0;
  for (const movement of listPromoMovements(ledger, card)) {
    if (movement.type === "promo_grant" && movement.occurredAt > timestamp) {
      spendableMinor = Math.min(spendableMinor, runningPromoMinor);
    }
    runningPromoMinor += getPromoChangeMinor(movement);
  }
  return card.promoMinor - Math.max(spendableMinor, 0);
}
