import { useDay } from "./queries/days.js";
import { useStaff } from "./queries/staff.js";
import { useAllStands } from "./queries/stands.js";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";
import { usePeriodText } from "./usePeriodText.js";

// An active filter stays visible while its name is not loaded.
const UNKNOWN_NAME = "…";

function findName({ data: records }, recordId) {
  const record = records?.find(({ id }) => id === recordId);
  return record?.displayName ?? record?.name ?? UNKNOWN_NAME;
}

/** Returns the text of each filter's value by filter name, in display order. */
export function useMovementFilterTexts(filters) {
  const { card, amountMinor, hourStartMs, dayId, standId, staffId, type, method } = filters;
  const { t } = useLocale();
  const { formatAmountWithSymbol, describeMovementType } = useFormatters();
  const { data: day } = useDay(dayId);
  const standsQuery = useAllStands();
  const staffQuery = useStaff();
  const { describeDay, describeHour } = usePeriodText();
  return {
    card: card?.name,
    amountMinor: amountMinor && formatAmountWithSymbol(amountMinor),
    hourStartMs: hourStartMs && describeHour(hourStartMs),
    dayId: dayId && (day ? describeDay(day) : UNKNOWN_NAME),
    standId: standId && findName(standsQuery, standId),
    staffId: staffId && findName(staffQuery, staffId),
    type: type && describeMovementType(type),
    method: method && t(`methods.${method}`),
    slipRef: filters.slipRef,
  };
}
