import { mapValues, pickBy } from "es-toolkit";
import { formatAmount } from "./amount.js";

export const UNDO_WINDOW_MS = 60_000;

/** The accounts in the order in which money passes from the guest to the venue. */
export const ACCOUNTS = [
  "tender",
  "transfer",
  "card",
  "sales",
  "split_cash",
  "tips",
  "deposits",
  "venue",
];

/**
 * Each movement moves `amountMinor` from the account `from` to the account `to`.
 *
 * - `partOf`: the type of the movement that a part belongs to.
 * - `compensatedBy`: the compensating type for each origin: the `device` that booked the movement,
 *   a `manager`, or the compensation of a part's `parent`.
 * - `reconciliationTerm`: the term of the reconciliation that counts its effect on card balances.
 */
const MOVEMENT_TABLE = {
  topup: {
    from: "tender",
    to: "card",
    compensatedBy: { device: "topup_void", manager: "topup_void" },
    reconciliationTerm: "topupMinor",
  },
  refund: {
    from: "card",
    to: "tender",
    compensatedBy: { device: "refund_void" },
    reconciliationTerm: "refundMinor",
  },
  charge: {
    from: "card",
    to: "sales",
    compensatedBy: { device: "undo", manager: "reversal" },
    reconciliationTerm: "chargedMinor",
  },
  cash_part: {
    from: "tender",
    to: "split_cash",
    partOf: "charge",
    compensatedBy: { parent: "cash_part_void" },
  },
  tip: {
    from: "card",
    to: "tips",
    partOf: "charge",
    compensatedBy: { parent: "tip_void" },
    reconciliationTerm: "tipMinor",
  },
  transfer_out: { from: "card", to: "transfer" },
  transfer_in: { from: "transfer", to: "card" },
  deposit: {
    from: "card",
    to: "deposits",
    partOf: "topup",
    compensatedBy: { parent: "deposit_void" },
    reconciliationTerm: "depositMinor",
  },
  deposit_return: {
    from: "deposits",
    to: "card",
    partOf: "refund",
    compensatedBy: { parent: "deposit_return_void" },
    reconciliationTerm: "depositMinor",
  },
  deposit_forfeit: { from: "deposits", to: "venue" },
  promo_grant: { from: "venue", to: "card", reconciliationTerm: "promoMinor" },
  promo_revoke: { from: "card", to: "venue", reconciliationTerm: "promoMinor" },
  write_off: { from: "card", to: "venue", reconciliationTerm: "writeOffMinor" },
  debt_write_off: { from: "venue", to: "card", reconciliationTerm: "writeOffMinor" },
};

/** A compensating type is its target's type with the accounts exchanged. */
function listDefinitions([baseType, { compensatedBy = {}, partOf, ...row }]) {
  const definition = { ...row, baseType, isPart: Boolean(partOf) };
  const compensation = { ...definition, from: row.to, to: row.from, compensatedBy: {} };
  return [
    [baseType, { ...definition, compensatedBy, isCompensation: false }],
    ...Object.values(compensatedBy).map((type) => [
      type,
      { ...compensation, isCompensation: true },
    ]),
  ];
}

const DEFINITIONS_BY_TYPE = new Map(Object.entries(MOVEMENT_TABLE).flatMap(listDefinitions));

export const MOVEMENT_TYPES = [...DEFINITIONS_BY_TYPE.keys()];

/**
 * Returns `{ from, to, baseType, isCompensation, isPart, compensatedBy, reconciliationTerm }`.
 * `baseType` is the type that a compensation compensates, and otherwise `type` itself.
 */
export function getMovementType(type) {
  const definition = DEFINITIONS_BY_TYPE.get(type);
  if (!definition) throw new RangeError(`type must be a movement type, received ${type}`);
  return definition;
}

function getCompensationTypes(origin) {
  return pickBy(
    mapValues(MOVEMENT_TABLE, (row) => row.compensatedBy?.[origin]),
    Boolean,
  );
}

/** The type that a device's own undo or cancel books for each target type. */
export const DEVICE_COMPENSATION_TYPES = getCompensationTypes("device");

/** The type that a manager's Reverse action books for each target type. */
export const MANAGER_COMPENSATION_TYPES = getCompensationTypes("manager");

/** Returns the signed effect of a movement, or of a group of movements, on `account`. */
export function getAccountChangeMinor({ type, amountMinor }, account) {
  const { from, to } = getMovementType(type);
  if (account === to) return amountMinor;
  return account === from ? -amountMinor : 0;
}

export function getBalanceChangeMinor(movement) {
  return getAccountChangeMinor(movement, "card");
}

/** Returns the amount as reports show it: negative when money moves back towards the guest. */
export function getReportAmountMinor({ type, amountMinor }) {
  const { from, to } = getMovementType(type);
  return ACCOUNTS.indexOf(from) < ACCOUNTS.indexOf(to) ? amountMinor : -amountMinor;
}

/**
 * Formats a movement's amount with the sign of its effect on the card, such as "−3.500". A movement
 * from the API states that effect, so its type may be one that only a newer server knows.
 */
export function formatMovementAmount(movement, currency) {
  const balanceChangeMinor = movement.balanceChangeMinor ?? getBalanceChangeMinor(movement);
  if (balanceChangeMinor === 0) return formatAmount(movement.amountMinor, currency);
  const amountText = formatAmount(Math.abs(balanceChangeMinor), currency);
  return `${balanceChangeMinor > 0 ? "+" : "−"}${amountText}`;
}
