// A sync response and a device's card cache hold each card as a compact array.

export const CACHE_ROW_FIELDS = [
  "uidHash",
  "status",
  "balanceMinor",
  "validUntil",
  "version",
  "termsAnswer",
  "promoMinor",
  "isDepositDue",
];

export function toCacheRow(card) {
  return CACHE_ROW_FIELDS.map((field) => card[field]);
}

/** A stored row of format version 1 ends at `version`, and the defaults derive its other fields. */
export function fromCacheRow([
  uidHash,
  status,
  balanceMinor,
  validUntil,
  version,
  termsAnswer = status === "spare" ? "none" : "accepted",
  promoMinor = 0,
  isDepositDue = validUntil === null,
]) {
  return {
    uidHash,
    status,
    balanceMinor,
    validUntil,
    version,
    termsAnswer,
    promoMinor,
    isDepositDue,
  };
}

export function getRowUidHash(row) {
  return row[0];
}

export function getRowVersion(row) {
  return row[4];
}
