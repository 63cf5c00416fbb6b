import { BANK_METHODS, findBankReport } from "@naqra/domain/bankReports";
import BankComparison from "./BankComparison.js";

/** `onReport(method, reportedMinor)` is omitted for a closed day. */
export default function BankComparisons({ details, bankReports, onReport }) {
  return BANK_METHODS.map((method) => (
    <BankComparison
      key={method}
      details={details}
      method={method}
      reportedMinor={findBankReport({ bankReports }, method)?.reportedMinor}
      onChange={onReport && ((reportedMinor) => onReport(method, reportedMinor))}
    />
  ));
}
