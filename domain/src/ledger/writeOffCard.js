import { pick } from "es-toolkit";
import { isCardExpired } from "../cardChecks.js";
import { hasFunds } from "../cardFunds.js";
import { reissueCard } from "./returnCard.js";
import { bookStaffMovement, forfeitDeposit, revokePromo } from "./staffCommand.js";

function isWriteOffDue(ledger, card, before) {
  if (card.status === "hold" || card.status === "replaced" || !hasFunds(card)) return false;
  if (isCardExpired(card, before)) return true;
  return card.returnedAt !== null && ledger.getBusinessDate(Date.parse(card.returnedAt)) < before;
}

/**
 * Empties and returns a card with funds that expired or was returned before the business date
 * `before`. Any other card is `ignored`. An `applied` result has the amounts that the card held.
 */
export function writeOffCard(ledger, { cardId, before, ...staffCommand }) {
  const card = ledger.cardsById.get(cardId);
  if (!isWriteOffDue(ledger, card, before)) return { status: "ignored" };

  const funds = pick(card, ["balanceMinor", "promoMinor", "depositMinor"]);
  revokePromo(ledger, staffCommand, card);
  bookStaffMovement(ledger, staffCommand, card, {
    type: card.balanceMinor > 0 ? "write_off" : "debt_write_off",
    amountMinor: Math.abs(card.balanceMinor),
  });
  forfeitDeposit(ledger, staffCommand, card);
  if (!card.returnedAt) reissueCard(ledger, card, staffCommand.receivedAtMs);
  return { status: "applied", ...funds };
}
