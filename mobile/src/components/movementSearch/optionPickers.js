import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { PAYMENT_METHODS } from "@naqra/domain/operations/shared/payment";
import { compareNames } from "@naqra/domain/text";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { range } from "es-toolkit";
import { useDay, useDays } from "../../hooks/queries/days.js";
import { useStaff } from "../../hooks/queries/staff.js";
import { useAllStands } from "../../hooks/queries/stands.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { usePeriodText } from "../../hooks/usePeriodText.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useVenue } from "../../hooks/useVenue.js";
import OptionList from "../lists/OptionList.js";

// Each picker takes `{ value, onSelect }`.

function sortOptions(options) {
  return options?.sort((first, second) => compareNames(first.label, second.label));
}

/** Returns the starts of `hourCount` hours, from the one that contains `timeMs` backwards. */
function listHourStarts(timeMs, hourCount) {
  const lastStartMs = timeMs - (timeMs % millisecondsInHour);
  return range(hourCount).map((index) => lastStartMs - index * millisecondsInHour);
}

export function StandPicker(pickerProps) {
  const query = useAllStands();
  const options = query.data?.map(({ id, displayName }) => ({ value: id, label: displayName }));
  return <OptionList {...pickerProps} isSearchable query={query} options={sortOptions(options)} />;
}

export function StaffPicker(pickerProps) {
  const query = useStaff();
  const { data: stands } = useAllStands();
  const options = query.data?.map(({ id, name, standId }) => ({
    value: id,
    label: name,
    subtitle: stands?.find((stand) => stand.id === standId)?.displayName,
  }));
  return <OptionList {...pickerProps} isSearchable query={query} options={sortOptions(options)} />;
}

export function TypePicker(pickerProps) {
  const { describeMovementType } = useFormatters();
  const options = MOVEMENT_TYPES.map((value) => ({ value, label: describeMovementType(value) }));
  return <OptionList {...pickerProps} options={options} />;
}

export function MethodPicker(pickerProps) {
  const { t } = useLocale();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }));
  return <OptionList {...pickerProps} options={options} />;
}

export function DayPicker(pickerProps) {
  const query = useDays();
  const { describeDay } = usePeriodText();
  const options = query.data?.map((day) => ({ value: day.id, label: describeDay(day) }));
  return <OptionList {...pickerProps} query={query} options={options} />;
}

/** Lists the hours of the day `dayId`, or the last 24 hours without it. */
export function HourPicker({ dayId, ...pickerProps }) {
  const { serverClock } = useRuntime().offlineClient;
  const venue = useVenue();
  const dayQuery = useDay(dayId);
  const { describeHour } = usePeriodText();
  const nowMs = serverClock.getTimeMs();

  /** In every time zone, a business date lies within four days around its UTC midnight. */
  function listDayHourStarts({ date }) {
    return listHourStarts(Date.parse(date) + 3 * millisecondsInDay, 4 * 24).filter(
      (startMs) => startMs <= nowMs && serverClock.getBusinessDate(venue, startMs) === date,
    );
  }

  const hourStarts = dayId
    ? dayQuery.data && listDayHourStarts(dayQuery.data)
    : listHourStarts(nowMs, 24);
  const options = hourStarts?.map((value) => ({ value, label: describeHour(value) }));
  return <OptionList {...pickerProps} query={dayId ? dayQuery : undefined} options={options} />;
}
