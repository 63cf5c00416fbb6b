import { formatAmount } from "@naqra/domain/amount";
import { formatLocalDateTime } from "@naqra/domain/businessDate";
import {
  formatDayAndMonth,
  formatFullDate,
  formatWeekdayDate,
  getCurrencySymbol,
  getGuestCurrencyName,
} from "@naqra/domain/localeFormat";
import { translateStandName } from "@naqra/domain/standNames";
import { isolateText } from "../utils/language.js";
import { useLocale } from "./useLocale.js";
import { useRuntime } from "./useRuntime.js";
import { useVenue } from "./useVenue.js";

/** Returns formatters for the current language and the venue's currency and time zone. */
export function useFormatters() {
  const { t, language } = useLocale();
  const { serverClock } = useRuntime().offlineClient;
  const currency = useVenue()?.currency;
  const currencySymbol = getCurrencySymbol(currency, language);

  function formatNumber(amountMinor) {
    return formatAmount(amountMinor, currency).replace("-", "−");
  }

  function formatAmountWithUnit(amountMinor, unit) {
    // Without a right-to-left mark, ₪ joins the number's left-to-right run and changes sides.
    const mark = language === "ar" && currency === "ILS" ? "\u200F" : "";
    return `${isolateText(formatNumber(amountMinor), language)}${mark}\u00A0${unit}`;
  }

  /** Joins the non-empty `parts` of a subtitle. */
  function joinParts(...parts) {
    return parts
      .filter(Boolean)
      .map((part) => isolateText(part, language))
      .join(" · ");
  }

  function formatVenueTime(timeMs) {
    return formatLocalDateTime(timeMs, serverClock.getUtcOffsetMinutes(timeMs));
  }

  /** Includes the date unless it is the venue's current date. */
  function formatTime(timestamp) {
    const [date, time] = formatVenueTime(Date.parse(timestamp)).split(" ");
    const isToday = formatVenueTime(serverClock.getTimeMs()).startsWith(date);
    return isToday ? time.slice(0, 5) : `${formatDayAndMonth(date, language)} ${time.slice(0, 5)}`;
  }

  /** A net `chargeCount` is negative when undos arrive after the close of their sales' day. */
  function formatSaleCount(chargeCount) {
    return chargeCount < 0
      ? t("common.undoneSaleCount", { count: -chargeCount })
      : t("common.saleCount", { count: chargeCount });
  }

  return {
    currencySymbol,
    formatNumber,
    formatAmountWithSymbol: (amountMinor) => formatAmountWithUnit(amountMinor, currencySymbol),
    formatGuestAmount: (amountMinor) =>
      formatAmountWithUnit(amountMinor, getGuestCurrencyName(currency, language)),
    formatTime,
    formatSaleCount,
    joinParts,
    formatStandName: (name) => translateStandName(name, language),
    /** A record that release 1.0 stored has no `number`, and gives nothing. */
    formatDeviceNumber: (number) => number && t("team.deviceNumber", { number }),
    formatDate: (date) => formatFullDate(date, language),
    formatDay: (date) => formatWeekdayDate(date, language),
    describeMovementType: (type) => t([`movementTypes.${type}`, "movement.unknownType"]),
    describeError: (errorCode) => t([`errors.${errorCode}`, "errors.internal_error"]),
  };
}
