import { pick } from "es-toolkit";
import { APPROVED, getPaidBalanceMinor } from "../cardChecks.js";
import { evaluateReplacement } from "../cardLifecycle.js";
import { bookStaffMovement, forfeitDeposit } from "./staffCommand.js";
import { listCardMovements } from "./state.js";

const COPIED_FIELDS = ["validUntil", "termsAnswer", "termsLang", "termsAt", "holderName"];

function transferFunds(ledger, staffCommand, { oldCard, newCard }) {
  function bookTransfer(sourceCard, destinationCard, amounts) {
    bookStaffMovement(ledger, staffCommand, sourceCard, { type: "transfer_out", ...amounts });
    bookStaffMovement(ledger, staffCommand, destinationCard, { type: "transfer_in", ...amounts });
  }

  const { promoMinor } = oldCard;
  const paidMinor = getPaidBalanceMinor(oldCard);
  bookTransfer(oldCard, newCard, { amountMinor: promoMinor, promoMinor });
  // A debt is settled from the new card, which takes it over.
  if (paidMinor < 0) bookTransfer(newCard, oldCard, { amountMinor: -paidMinor });
  else bookTransfer(oldCard, newCard, { amountMinor: paidMinor });
}

/** Moves a card's balance, expiry, terms answer and holder to a spare, and forfeits its deposit. */
export function replaceCard(ledger, { oldCardId, newUid, ...staffCommand }) {
  const oldCard = ledger.cardsById.get(oldCardId);
  const replacement = ledger.cardsById.get(oldCard.replacedBy);
  if (replacement?.uid === newUid) return { status: "duplicate", card: replacement, oldCard };

  const newCard = ledger.cardsByUid.get(newUid);
  const oldCardMovements = listCardMovements(ledger, oldCard.id);
  const newCardMovements = listCardMovements(ledger, newCard?.id);
  const outcome = evaluateReplacement({ oldCard, oldCardMovements, newCard, newCardMovements });
  if (outcome !== APPROVED) return { status: "rejected", code: outcome };

  transferFunds(ledger, staffCommand, { oldCard, newCard });
  forfeitDeposit(ledger, staffCommand, oldCard);
  Object.assign(newCard, pick(oldCard, COPIED_FIELDS), {
    status: "active",
    isDepositDue: false,
    replacesCardId: oldCard.id,
  });
  Object.assign(oldCard, { status: "replaced", holdReason: null, replacedBy: newCard.id });
  ledger.changes.cards.add(oldCard).add(newCard);
  return { status: "applied", card: newCard, oldCard };
}
