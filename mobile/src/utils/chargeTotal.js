/** Returns what the guest pays for an operation: the card amount plus a split's cash part. */
export function getChargeTotalMinor({ amountMinor, cashPart }) {
  return amountMinor + (cashPart?.amountMinor ?? 0);
}
