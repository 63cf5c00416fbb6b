import { listMovements } from "../operations.js";
import { bookMovements } from "./bookMovements.js";

/**
 * Books the right amount of a correction, after the void of `target`. `target.parts` are those that
 * the void compensated, and `validUntil` is the card's date before the void.
 */
export function rebookTopup(ledger, ledgerCommand, { card, target, validUntil }) {
  const operation = {
    type: "topup",
    amountMinor: ledgerCommand.operation.correctedAmountMinor,
    method: target.method,
    slipRef: target.slipRef,
    depositMinor: target.parts.find(({ type }) => type === "deposit")?.amountMinor,
  };
  const drafts = listMovements({ operation }).map((draft) => ({
    ...draft,
    correctedTopup: target,
  }));
  bookMovements(ledger, ledgerCommand, card, drafts);
  Object.assign(card, { validUntil, isDepositDue: false });
}
