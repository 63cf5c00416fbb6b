import { millisecondsInHour } from "date-fns/constants";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";

/** Returns functions that name a day, and the hour that starts at `startMs`. */
export function usePeriodText() {
  const { t } = useLocale();
  const { formatDay, formatTime, joinParts } = useFormatters();

  function describeDay({ date, dayNumber, dateDayCount = dayNumber }) {
    return joinParts(formatDay(date), dateDayCount > 1 && t("days.part", { number: dayNumber }));
  }

  function describeHour(startMs) {
    const [start, end] = [startMs, startMs + millisecondsInHour].map((timeMs) =>
      formatTime(new Date(timeMs).toISOString()),
    );
    // The end's date is omitted.
    return t("filters.hourRange", { start, end: end.split(" ").at(-1) });
  }

  return { describeDay, describeHour };
}
