import { findBankReport } from "@naqra/domain/bankReports";
import { useState } from "react";
import { useBankReports } from "./useBankReports.js";

/**
 * Holds the cash count and the bank's totals that a manager enters for a day. `hasUnsavedValues` is
 * true while the day lacks any of them, also after another device has closed it.
 */
export function useClosingForm({ day, totals }) {
  const [cashCountedMinor, setCashCountedMinor] = useState(null);
  const reports = useBankReports(totals);
  const hasUnsavedCount = cashCountedMinor !== null && cashCountedMinor !== day.cashCountedMinor;
  const hasUnsavedReport = reports.bankReports.some(
    ({ method, reportedMinor }) => findBankReport(day, method)?.reportedMinor !== reportedMinor,
  );
  return {
    ...reports,
    cashCountedMinor,
    setCashCountedMinor,
    hasUnsavedValues: hasUnsavedCount || hasUnsavedReport,
  };
}
