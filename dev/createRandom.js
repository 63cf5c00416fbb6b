import { createHash } from "node:crypto";

const BLOCK_BYTE_LENGTH = 4096;

/** Returns a generator whose values depend on `seed` alone. */
export function createRandom(seed) {
  let block = null;
  let byteCount = 0;

  function getUint32() {
    const byteOffset = byteCount % BLOCK_BYTE_LENGTH;
    if (byteOffset === 0) {
      const hash = createHash("shake128", { outputLength: BLOCK_BYTE_LENGTH });
      block = hash.update(`${seed}:${byteCount}`).digest();
    }
    byteCount += 4;
    return block.readUInt32LE(byteOffset);
  }

  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    return min + (getUint32() % (max - min + 1));
  }

  const getHexWord = () => getUint32().toString(16).padStart(8, "0");

  return {
    getInteger,
    getBoolean: (probability = 0.5) => getUint32() < probability * 2 ** 32,
    createUuid: () => `${getHexWord()}-0000-4000-8000-0000${getHexWord()}`,

    /** Returns a number from `min` up to, but excluding, `max`. */
    getNumber: (min, max) => min + (getUint32() / 2 ** 32) * (max - min),

    /** Returns undefined when `items` is empty. */
    pickItem: (items) => items[getInteger(0, items.length - 1)],

    /** Each of `choices` is `[weight, value]`. */
    pickWeighted(choices) {
      const totalWeight = choices.reduce((sum, [weight]) => sum + weight, 0);
      let remainingWeight = getInteger(1, totalWeight);
      for (const [weight, value] of choices) {
        remainingWeight -= weight;
        if (remainingWeight <= 0) return value;
      }
    },
  };
}
