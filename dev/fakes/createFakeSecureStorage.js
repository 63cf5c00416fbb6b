function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`key must contain only letters, digits, ".", "-" and "_", received ${key}`);
  }
}

/** The secureStorage adapter over `items`, a Map-like object. It rejects what the keychain does. */
export function createFakeSecureStorage(items = new Map()) {
  return {
    async getItem(key) {
      assertValidKey(key);
      return items.get(key) ?? null;
    },

    async setItem(key, value) {
      assertValidKey(key);
      if (typeof value !== "string") {
        throw new Error(`value must be a string, received ${typeof value}`);
      }
      items.set(key, value);
    },

    async deleteItem(key) {
      assertValidKey(key);
      items.delete(key);
    },
  };
}
