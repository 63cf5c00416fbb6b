// Every character but digits and the letters of the Latin, Hebrew and Arabic scripts.
const UNSAFE_CHARACTERS = /[^0-9A-Za-z\u00C0-\u024F\u05D0-\u05EA\u0621-\u0669\u066E-\u06D3]+/;

/** Joins `parts` into a name that every file system and share sheet accepts. */
export function createReportFileName(parts, extension) {
  const words = ["naqra", ...parts].flatMap((part) => part.split(UNSAFE_CHARACTERS));
  return `${words.filter(Boolean).join("-")}.${extension}`;
}

/** A date has a second day when trade continues after its close. */
export function getDayFileName({ date, dayNumber }) {
  return createReportFileName(["day", date, dayNumber > 1 ? String(dayNumber) : ""], "csv");
}

export function getWorkbookFileName({ from, to, lang }) {
  return createReportFileName(["report", from, to, lang], "xlsx");
}

export function getSettlementFileName({ from, to }) {
  return createReportFileName(["settlement", from, to], "csv");
}

export function getStatementFileName({ stand, from, to }) {
  return createReportFileName(["statement", stand.displayName, from, to], "csv");
}

export function getLeftoverFileName(before) {
  return createReportFileName(["leftover", "balances", before], "csv");
}
