import { parseAmount } from "@naqra/domain/amount";
import { MAX_NOTE_LENGTH } from "@naqra/domain/limits";
import { sumBy } from "es-toolkit";

// A draft is `{ amountText, items, note }`. `items` holds one price per press of a price button.

export function getDraftAmountMinor({ amountText, items }, currency) {
  return sumBy(items, (item) => item.amountMinor) + (parseAmount(amountText, currency) ?? 0);
}

export function countItems(items, name) {
  return items.filter((item) => item.name === name).length;
}

/** Returns the items and the typed note as one line, such as "Tea ×2 · Cake · no sugar". */
export function getDraftNote({ items, note }) {
  const itemTexts = [...new Set(items.map((item) => item.name))].map((name) => {
    const quantity = countItems(items, name);
    return quantity === 1 ? name : `${name} ×${quantity}`;
  });
  const text = [...itemTexts, note.trim()].filter(Boolean).join(" · ");
  // Truncation can split a surrogate pair, and the server rejects an operation with half of one.
  return text.slice(0, MAX_NOTE_LENGTH).replace(/[\0\uD800-\uDFFF]/gu, "");
}
