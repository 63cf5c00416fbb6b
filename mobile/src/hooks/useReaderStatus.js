import { useReaderState } from "./useReaderState.js";

const PROBLEM_BY_NFC_STATUS = { off: "nfc_off", unsupported: "nfc_unsupported" };

/**
 * `status` is "ready" or the reason why the preferred reader cannot read.
 * `needsSession` is true when cards are read through the iPhone's system sheet.
 */
export function useReaderStatus() {
  const { nfcStatus, externalStatus, requiresSession } = useReaderState();
  const nfcProblem = PROBLEM_BY_NFC_STATUS[nfcStatus];
  return {
    status: externalStatus === "none" ? (nfcProblem ?? "ready") : externalStatus,
    canRead: !nfcProblem || externalStatus === "ready",
    needsSession: requiresSession && !nfcProblem && externalStatus !== "ready",
  };
}
