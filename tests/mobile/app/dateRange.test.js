import { RANGE_PRESETS } from "../../../mobile/src/utils/dateRange.js";

test.each([
  ["all", "2028-03-03", "2025-06-01", "2028-03-03"],
  ["today", "2028-03-03", "2028-03-03", "2028-03-03"],
  ["yesterday", "2028-03-01", "2028-02-29", "2028-02-29"],
  ["lastWeek", "2028-03-03", "2028-02-26", "2028-03-03"],
  ["thisMonth", "2028-03-03", "2028-03-01", "2028-03-03"],
  ["lastMonth", "2028-03-31", "2028-02-01", "2028-02-29"],
  ["lastMonth", "2028-01-01", "2027-12-01", "2027-12-31"],
])("the preset %s on %s is %s to %s", (preset, today, from, to) => {
  expect(RANGE_PRESETS[preset]({ from: "2025-06-01", to: today })).toEqual({ from, to });
});
