import { formatAmount } from "./amount.js";

export const UNDO_WINDOW_MS = 60_000;

const BALANCE_SIGN_BY_TYPE = {
  charge: -1,
  topup: 1,
  refund: -1,
  undo: 1,
  reversal: 1,
  topup_void: -1,
  refund_void: 1,
  cash_part: 0,
  cash_part_void: 0,
  transfer_out: -1,
  transfer_in: 1,
};

export const MOVEMENT_TYPES = Object.keys(BALANCE_SIGN_BY_TYPE);

/** The type that a device's own undo or cancel books for each target type. */
export const DEVICE_COMPENSATION_TYPES = {
  charge: "undo",
  topup: "topup_void",
  refund: "refund_void",
};

/** The type that a manager's Reverse action books for each target type. */
export const MANAGER_COMPENSATION_TYPES = { charge: "reversal", topup: "topup_void" };

/** Returns the signed effect of a movement, or of a group of movements, on card balances. */
export function getBalanceChangeMinor({ type, amountMinor }) {
  return BALANCE_SIGN_BY_TYPE[type] * amountMinor;
}

/** Formats a movement's amount with the sign of its effect on the card, such as "−3.500". */
export function formatMovementAmount(movement, currency) {
  const amountText = formatAmount(movement.amountMinor, currency);
  const balanceChangeMinor = getBalanceChangeMinor(movement);
  if (balanceChangeMinor === 0) return amountText;
  return `${balanceChangeMinor > 0 ? "+" : "−"}${amountText}`;
}
