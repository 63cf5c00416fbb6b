import { getBalanceChangeMinor } from "@naqra/domain/movementTypes";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";

/** Returns functions that say what a manager's decision does to the stand, the card and the cash. */
export function useReviewText() {
  const { t } = useLocale();
  const { formatMoney } = useFormatters();

  /** Returns the money that goes back to the guest by hand, or null. */
  function describePayback({ type, method, amountMinor, cashPartMinor }) {
    if (cashPartMinor > 0) return t("result.returnCash", { amount: formatMoney(cashPartMinor) });
    if (type !== "topup") return null;
    const amount = formatMoney(amountMinor);
    return method === "cash"
      ? t("result.returnTopupCash", { amount })
      : t("result.voidOnTerminal", { amount });
  }

  function describeReversal(movement) {
    const effectText = t(`movement.reversalEffects.${movement.type}`, {
      stand: movement.standName,
      amount: formatMoney(movement.amountMinor),
      balance: formatMoney(movement.cardBalanceMinor - getBalanceChangeMinor(movement)),
    });
    return [effectText, describePayback(movement)].filter(Boolean).join(" ");
  }

  function describeAcceptance({ type, standName, cardBalanceMinor }) {
    const balance = formatMoney(cardBalanceMinor);
    const cardText =
      cardBalanceMinor < 0
        ? t("review.staysNegative", { balance })
        : t("review.keepsBalance", { balance });
    return type === "charge"
      ? `${t("review.keepsSale", { stand: standName })} ${cardText}`
      : cardText;
  }

  return { describePayback, describeReversal, describeAcceptance };
}
