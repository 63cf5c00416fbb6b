/** Returns the instruction to repay the guest in cash or by terminal, or null when none is due. */
export function describePayback({ type, method, amountMinor, cashPartMinor }, { t, formatMoney }) {
  if (cashPartMinor > 0) return t("result.returnCash", { amount: formatMoney(cashPartMinor) });
  if (type !== "topup") return null;
  const amount = formatMoney(amountMinor);
  return method === "cash"
    ? t("result.returnTopupCash", { amount })
    : t("result.voidOnTerminal", { amount });
}
