import { sumBy } from "es-toolkit";
import { getPaidBalanceMinor } from "./cardChecks.js";

// An item is one line of a sale: { name, amountMinor, quantity }. `amountMinor` is the unit price.

export const MAX_ITEM_COUNT = 50;
export const MAX_ITEM_QUANTITY = 999;

export function sumItemsMinor(items) {
  return sumBy(items, ({ amountMinor, quantity }) => amountMinor * quantity);
}

/** Returns the whole amount of a `charge` operation: its card part and its cash part. */
export function getSaleTotalMinor({ amountMinor, cashPart }) {
  return amountMinor + (cashPart?.amountMinor ?? 0);
}

/** Returns what a `charge` operation takes from the card, including its tip. */
export function getCardTotalMinor({ amountMinor, tipMinor }) {
  return amountMinor + (tipMinor ?? 0);
}

/** Returns everything that the guest pays in a `charge` operation: the sale and its tip. */
export function getPaymentTotalMinor(operation) {
  return getSaleTotalMinor(operation) + (operation.tipMinor ?? 0);
}

/** Returns the top-up that `card` needs for a `charge` operation. Free credit cannot pay the tip. */
export function getMissingMinor({ operation, card }) {
  const missingMinor = getPaymentTotalMinor(operation) - card.balanceMinor;
  if (!operation.tipMinor) return missingMinor;
  return Math.max(missingMinor, operation.tipMinor - getPaidBalanceMinor(card));
}

/** Returns the fields of a `charge` that takes `balanceMinor` from the card and the rest in cash. */
export function splitSaleTotal(totalMinor, { balanceMinor, partId }) {
  return {
    amountMinor: balanceMinor,
    cashPart: { id: partId, amountMinor: totalMinor - balanceMinor },
  };
}
