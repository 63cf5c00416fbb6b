import { clsx } from "clsx";

/** Returns the entries of a StyleSheet that clsx selects: `selectStyles(styles, "a", { b: true })`. */
export function selectStyles(styles, ...conditions) {
  return clsx(conditions)
    .split(" ")
    .map((key) => styles[key]);
}
