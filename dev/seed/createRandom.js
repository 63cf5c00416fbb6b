const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** A Park-Miller generator: the same positive integer `seed` gives the same sequence. */
export function createRandom(seed) {
  let state = seed;

  /** Returns a number from `min` up to, but excluding, `max`. */
  function getNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))],
  };
}
