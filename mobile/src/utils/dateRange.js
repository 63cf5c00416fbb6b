import { addDaysToDate } from "@naqra/domain/businessDate";

// A selection is `{ preset }`, or `{ preset: "custom", from, to }`.
export const ALL_DATES = { preset: "all" };

export function getMonthRange(date) {
  const getMonthStart = (anyDate) => `${anyDate.slice(0, 7)}-01`;
  const from = getMonthStart(date);
  return { from, to: addDaysToDate(getMonthStart(addDaysToDate(from, 31)), -1) };
}

/** Each function takes the range of all the venue's records, which ends today. */
export const RANGE_PRESETS = {
  all: (fullRange) => fullRange,
  today: ({ to }) => ({ from: to, to }),
  yesterday: ({ to }) => ({ from: addDaysToDate(to, -1), to: addDaysToDate(to, -1) }),
  lastWeek: ({ to }) => ({ from: addDaysToDate(to, -6), to }),
  thisMonth: ({ to }) => ({ from: getMonthRange(to).from, to }),
  lastMonth: ({ to }) => getMonthRange(addDaysToDate(getMonthRange(to).from, -1)),
};
