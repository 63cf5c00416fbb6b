import fc from "fast-check";

// A fixed seed keeps runs repeatable. Set TEST_SEED to explore other values.
const seed = Number(process.env.TEST_SEED ?? 20270107);

export function assertProperty(property, options) {
  return fc.assert(property, { seed, numRuns: 300, ...options });
}
