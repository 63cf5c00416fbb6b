/** Named sums, such as `Days / 2027-01-07 / Counted`. An absent total is 0. */
export function createTotals() {
  const valuesByName = new Map();
  const getValue = (name) => valuesByName.get(name) ?? 0;
  return {
    getValue,
    listNames: () => [...valuesByName.keys()],

    /** Adds each of `valuesByKey` to the total that `path` and its key name. */
    addValues(path, valuesByKey) {
      for (const [key, value] of Object.entries(valuesByKey)) {
        const name = [...path, key].join(" / ");
        valuesByName.set(name, getValue(name) + value);
      }
    },
  };
}
