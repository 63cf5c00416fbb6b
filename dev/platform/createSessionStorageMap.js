/**
 * A Map-like view of the sessionStorage keys in `namespace`. sessionStorage is separate for each
 * tab and survives a reload, which makes each tab one device.
 */
export function createSessionStorageMap(namespace) {
  const prefix = `naqra.${namespace}:`;

  return {
    get: (key) => sessionStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => sessionStorage.setItem(prefix + key, value),
    has: (key) => sessionStorage.getItem(prefix + key) !== null,
    delete: (key) => sessionStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
