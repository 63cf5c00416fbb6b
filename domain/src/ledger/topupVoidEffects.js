import { takeRightWhile } from "es-toolkit";
import { listCardMovements, listFullReplacementChain } from "./state.js";

/**
 * Undoes the renewals of every top-up after the last top-up or grant that is still in effect, so
 * the order of voids does not matter. A top-up without `previousCard` restores nothing.
 */
function getRestoredValidUntil(ledger, card, topup) {
  const renewals = listFullReplacementChain(ledger, topup.cardId)
    .flatMap(({ id }) => listCardMovements(ledger, id))
    .filter(({ type }) => type === "topup" || type === "promo_grant");

  // A corrected top-up keeps its position, and is in effect for as long as its correction is.
  function isVoided({ id }) {
    const correction = renewals.find(({ correctedMovementId }) => correctedMovementId === id);
    return correction ? isVoided(correction) : ledger.compensatedMovementIds.has(id);
  }

  const originalRenewals = renewals.filter(({ correctedMovementId }) => !correctedMovementId);
  const voidedTopups = takeRightWhile(originalRenewals, isVoided);
  const firstVoidedTopup = voidedTopups.find(({ previousCard }) => previousCard);
  return (firstVoidedTopup?.previousCard ?? card).validUntil;
}

function isDepositDue(ledger, card) {
  const hasTopup = listCardMovements(ledger, card.id).some(
    ({ id, type }) => type === "topup" && !ledger.compensatedMovementIds.has(id),
  );
  return card.depositMinor === 0 && !hasTopup && !card.replacesCardId;
}

/** Returns the fields that `card`, which holds the balance, has once `topup` has been voided. */
export function getCardChangesAfterVoid(ledger, card, topup) {
  return {
    validUntil: getRestoredValidUntil(ledger, card, topup),
    isDepositDue: isDepositDue(ledger, card),
  };
}
