// A sync response and a device's card cache hold each card as a compact array.

export const CACHE_ROW_FIELDS = ["uidHash", "status", "balanceMinor", "validUntil", "version"];

export function toCacheRow(card) {
  return CACHE_ROW_FIELDS.map((field) => card[field]);
}

export function fromCacheRow([uidHash, status, balanceMinor, validUntil, version]) {
  return { uidHash, status, balanceMinor, validUntil, version };
}

export function getRowUidHash(row) {
  return row[0];
}

export function getRowVersion(row) {
  return row[4];
}
