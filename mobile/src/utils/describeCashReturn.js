/** Returns the instruction to repay the guest in cash or by terminal, or null when none is due. */
export function describeCashReturn(
  { type, method, amountMinor, cashPartMinor },
  { t, formatAmountWithSymbol },
) {
  if (cashPartMinor > 0) {
    return t("result.returnCash", { amount: formatAmountWithSymbol(cashPartMinor) });
  }
  if (type !== "topup") return null;
  const amount = formatAmountWithSymbol(amountMinor);
  return method === "cash"
    ? t("result.returnTopupCash", { amount })
    : t("result.voidOnTerminal", { amount });
}
