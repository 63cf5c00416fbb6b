const NFC_ADVICE = {
  off: { messageKeys: ["reader.problems.nfc_off"], actions: ["enableNfc", "pair"] },
  unsupported: { messageKeys: ["reader.problems.nfc_unsupported"], actions: ["pair"] },
};

/**
 * Returns the sentences and the buttons that lead from a CardReaderState to a working reader, or
 * null when the preferred reader is ready. Each action is a key under `reader` in the locale files.
 */
export function getReaderAdvice({ nfcStatus, externalStatus }) {
  if (externalStatus === "ready") return null;
  if (externalStatus === "none") return NFC_ADVICE[nfcStatus] ?? null;

  const messageKeys = [`reader.problems.${externalStatus}`];
  if (nfcStatus !== "unsupported") messageKeys.push(`reader.fallbacks.${nfcStatus}`);

  const actions = [];
  if (externalStatus === "bluetooth_denied") actions.push("openSettings");
  if (nfcStatus === "off") actions.push("enableNfc");
  if (nfcStatus === "unsupported" && externalStatus === "lost") actions.push("pair");
  return { messageKeys, actions };
}
