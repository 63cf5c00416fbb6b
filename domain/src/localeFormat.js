// Names that the app and the guest balance page share. Hermes takes Intl data from the operating
// system, whose Arabic month names and digits vary, so they are fixed here.

const MONTH_NAMES = {
  ar: "كانون الثاني,شباط,آذار,نيسان,أيار,حزيران,تموز,آب,أيلول,تشرين الأول,تشرين الثاني,كانون الأول",
  en: "January,February,March,April,May,June,July,August,September,October,November,December",
};

const WEEKDAY_NAMES = {
  ar: "الأحد,الاثنين,الثلاثاء,الأربعاء,الخميس,الجمعة,السبت",
  en: "Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday",
};

const CURRENCY_SYMBOLS = {
  ar: { JOD: "د.أ", ILS: "₪" },
  en: { JOD: "JD", ILS: "₪" },
};

export function getCurrencySymbol(currency, language) {
  return CURRENCY_SYMBOLS[language][currency];
}

/** An Arabic sentence for a guest names the dinar in full. */
export function getGuestCurrencyName(currency, language) {
  return currency === "JOD" && language === "ar" ? "دينار" : getCurrencySymbol(currency, language);
}

function getMonthName(date, language) {
  return MONTH_NAMES[language].split(",")[Number(date.slice(5, 7)) - 1];
}

/** Formats "2027-02-06" as "February 2027". */
export function formatMonthAndYear(date, language) {
  return `${getMonthName(date, language)} ${date.slice(0, 4)}`;
}

/** Formats "2027-02-06" as "6 February". */
export function formatDayAndMonth(date, language) {
  return `${Number(date.slice(8))} ${getMonthName(date, language)}`;
}

/** Formats "2027-02-06" as "6 February 2027". */
export function formatFullDate(date, language) {
  return `${formatDayAndMonth(date, language)} ${date.slice(0, 4)}`;
}

/** Formats "2027-02-06" as "Saturday 6 February". */
export function formatWeekdayDate(date, language) {
  const weekday = WEEKDAY_NAMES[language].split(",")[new Date(date).getUTCDay()];
  return `${weekday} ${formatDayAndMonth(date, language)}`;
}
