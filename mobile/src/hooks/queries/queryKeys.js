/**
 * The key prefix of each resource. A query appends its parameters to the prefix, and a write lists
 * the prefixes that it outdates in the `invalidates` option of `useAction`.
 */
export const queryKeys = {
  activity: ["activity"],
  balanceLinks: ["balanceLinks"],
  cards: ["cards"],
  dashboard: ["dashboard"],
  days: ["days"],
  devices: ["devices"],
  // A drawer belongs to a day, so every write that outdates the days outdates the drawers.
  drawers: ["days", "drawers"],
  movements: ["movements"],
  pairingCodes: ["pairingCodes"],
  settlement: ["settlement"],
  setupOptions: ["setupOptions"],
  shifts: ["shifts"],
  staff: ["staff"],
  stands: ["stands"],
  syncFailures: ["syncFailures"],
};

/** The resources that change when a manager books a movement or decides its review. */
export const LEDGER_QUERY_KEYS = [
  queryKeys.cards,
  queryKeys.dashboard,
  queryKeys.days,
  queryKeys.movements,
];
