import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";

/** Returns a day's `dateText` with the year, and a `numberText` when its date has several days. */
export function useDayName({ date, dayNumber, dateDayCount = dayNumber }) {
  const { t } = useLocale();
  const { formatDay } = useFormatters();
  return {
    dateText: `${formatDay(date)} ${date.slice(0, 4)}`,
    numberText: dateDayCount > 1 && t("days.part", { number: dayNumber }),
  };
}
