/** Returns the instruction to repay the guest by the method that they used, or null when none is due. */
export function describeCashReturn(
  { type, method, amountMinor, cashPartMinor },
  { t, formatAmountWithSymbol },
) {
  if (cashPartMinor > 0) {
    return t("result.returnCash", { amount: formatAmountWithSymbol(cashPartMinor) });
  }
  if (type !== "topup") return null;
  const amount = formatAmountWithSymbol(amountMinor);
  if (method === "bank_transfer") return t("bankTransfer.sendBack", { amount });
  return method === "cash"
    ? t("result.returnTopupCash", { amount })
    : t("result.voidOnTerminal", { amount });
}
