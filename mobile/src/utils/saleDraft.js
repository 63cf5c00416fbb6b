import { MAX_AMOUNT_MINOR, parseAmount } from "@naqra/domain/amount";
import { MAX_ITEM_COUNT, MAX_ITEM_QUANTITY, sumItemsMinor } from "@naqra/domain/saleItems";
import { normalizeText } from "@naqra/domain/text";
import { clamp } from "es-toolkit";

// A draft is `{ amountText, items, note }`. An item is `{ name, amountMinor, quantity }`, and keeps
// its index at quantity 0, so that no line of the order moves while the seller changes it.

export function getTypedAmountMinor({ amountText }, currency) {
  return parseAmount(amountText, currency) ?? 0;
}

export function getDraftAmountMinor(draft, currency) {
  return sumItemsMinor(draft.items) + getTypedAmountMinor(draft, currency);
}

export function getItemQuantity(items, name) {
  return items.find((item) => item.name === name)?.quantity ?? 0;
}

export function listOrderedItems({ items }) {
  return items.filter(({ quantity }) => quantity > 0);
}

/** Returns `items` with `quantityChange` added to the line of `price`, which is created if absent. */
export function changeItemQuantity(items, { name, amountMinor }, quantityChange) {
  const quantity = clamp(getItemQuantity(items, name) + quantityChange, 0, MAX_ITEM_QUANTITY);
  const changedItem = { name, amountMinor, quantity };
  return items.some((item) => item.name === name)
    ? items.map((item) => (item.name === name ? changedItem : item))
    : [...items, changedItem];
}

export function isDraftChargeable(draft, currency) {
  const amountMinor = getDraftAmountMinor(draft, currency);
  const itemCount = listOrderedItems(draft).length;
  return amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR && itemCount <= MAX_ITEM_COUNT;
}

/** Returns the fields that `draft` gives to a `charge` operation. */
export function toChargeFields(draft, currency) {
  const items = listOrderedItems(draft);
  // The field's maxLength can split a surrogate pair, and the server rejects half of one.
  const note = normalizeText(draft.note.replace(/[\0\uD800-\uDFFF]/gu, ""));
  return {
    amountMinor: getDraftAmountMinor(draft, currency),
    items: items.length > 0 ? items : undefined,
    note: note || undefined,
  };
}
