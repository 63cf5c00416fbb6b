import { bookMovements } from "./bookMovements.js";

/**
 * @typedef {object} StaffCommand An online action on a card that has no operation id.
 * @property {object} device
 * @property {string} staffId
 * @property {number} receivedAtMs the server's time
 */

/** Books one MovementDraft of a StaffCommand on `card`, unless its amount is 0. */
export function bookStaffMovement(ledger, { device, staffId, receivedAtMs }, card, draft) {
  if (draft.amountMinor === 0) return;
  const operation = { staffId, createdAtDevice: new Date(receivedAtMs).toISOString() };
  bookMovements(ledger, { operation, device, isQueued: false, receivedAtMs }, card, [draft]);
}

export function revokePromo(ledger, staffCommand, card) {
  const { promoMinor } = card;
  const draft = { type: "promo_revoke", amountMinor: promoMinor, promoMinor };
  bookStaffMovement(ledger, staffCommand, card, draft);
}

export function forfeitDeposit(ledger, staffCommand, card) {
  const draft = { type: "deposit_forfeit", amountMinor: card.depositMinor };
  bookStaffMovement(ledger, staffCommand, card, draft);
}
