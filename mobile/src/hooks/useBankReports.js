import { getBankTotals } from "@naqra/domain/bankReports";
import { useState } from "react";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";

/** Holds the bank's totals of an open day. A null `reportedMinor` removes the method's report. */
export function useBankReports(totals) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const [reportedMinorByMethod, setReportedMinorByMethod] = useState({});
  const bankReports = Object.entries(reportedMinorByMethod)
    .filter(([, reportedMinor]) => reportedMinor !== null)
    .map(([method, reportedMinor]) => ({
      method,
      expectedMinor: getBankTotals(totals, method).expectedMinor,
      reportedMinor,
    }));

  function describeDifference({ method, expectedMinor, reportedMinor }) {
    return t("bankReport.confirmDifference", {
      name: t(`bankReport.${method}.reported`),
      reported: formatAmountWithSymbol(reportedMinor),
      expected: formatAmountWithSymbol(expectedMinor),
    });
  }

  return {
    bankReports,
    differenceTexts: bankReports
      .filter(({ expectedMinor, reportedMinor }) => reportedMinor !== expectedMinor)
      .map(describeDifference),
    setReportedMinor: (method, reportedMinor) =>
      setReportedMinorByMethod({ ...reportedMinorByMethod, [method]: reportedMinor }),
  };
}
