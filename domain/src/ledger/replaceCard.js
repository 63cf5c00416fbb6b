import { APPROVED } from "../cardChecks.js";
import { evaluateReplacement } from "../cardLifecycle.js";
import { bookMovements } from "./bookMovements.js";

function transferBalance(ledger, ledgerCommand, { oldCard, newCard }) {
  const amountMinor = Math.abs(oldCard.balanceMinor);
  if (amountMinor === 0) return;
  // A negative balance is settled from the new card, which takes over the debt.
  const [sourceCard, destinationCard] =
    oldCard.balanceMinor > 0 ? [oldCard, newCard] : [newCard, oldCard];
  bookMovements(ledger, ledgerCommand, sourceCard, [{ type: "transfer_out", amountMinor }]);
  bookMovements(ledger, ledgerCommand, destinationCard, [{ type: "transfer_in", amountMinor }]);
}

/** Moves a card's balance, expiry and terms answer to a spare card. */
export function replaceCard(ledger, { oldCardId, newUid, device, staffId, receivedAtMs }) {
  const oldCard = ledger.cardsById.get(oldCardId);
  const newCard = ledger.cardsByUid.get(newUid);
  if (newCard && oldCard.replacedBy === newCard.id) return { status: "duplicate", card: newCard };
  const outcome = evaluateReplacement({ oldCard, newCard });
  if (outcome !== APPROVED) return { status: "rejected", code: outcome };

  const operation = { staffId, createdAtDevice: new Date(receivedAtMs).toISOString() };
  const ledgerCommand = { operation, device, isQueued: false, receivedAtMs };
  transferBalance(ledger, ledgerCommand, { oldCard, newCard });

  const { validUntil, termsAnswer, termsLang, termsAt } = oldCard;
  Object.assign(newCard, { status: "active", validUntil, termsAnswer, termsLang, termsAt });
  Object.assign(oldCard, { status: "replaced", replacedBy: newCard.id });
  ledger.changes.cards.add(oldCard).add(newCard);
  return { status: "applied", card: newCard };
}
