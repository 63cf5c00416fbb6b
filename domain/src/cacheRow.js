// A sync response and a device's card cache hold each card as a compact array.

export function toCacheRow({ uidHash, status, balanceMinor, validUntil, version }) {
  return [uidHash, status, balanceMinor, validUntil, version];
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
