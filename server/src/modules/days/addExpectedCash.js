import { sumExpectedCash } from "@naqra/domain/dayClosing";

/** A closed day stores its expected cash. An open day's comes from its current records. */
export function addExpectedCash(day, dayCash) {
  const cashExpectedMinor = day.cashExpectedMinor ?? sumExpectedCash(dayCash);
  return { ...day, cashExpectedMinor };
}
