import { describeCashReturn } from "../utils/describeCashReturn.js";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";

/** Returns functions that say what a manager's decision does to the stand, the card and the cash. */
export function useReviewText() {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();

  function describeReversal(movement) {
    const effectText = t(`movement.reversalEffects.${movement.type}`, {
      stand: movement.standName,
      amount: formatAmountWithSymbol(movement.amountMinor),
      balance: formatAmountWithSymbol(movement.cardBalanceMinor - movement.balanceChangeMinor),
    });
    return [effectText, describeCashReturn(movement, { t, formatAmountWithSymbol })]
      .filter(Boolean)
      .join(" ");
  }

  function describeAcceptance({ type, standName, cardBalanceMinor }) {
    const balance = formatAmountWithSymbol(cardBalanceMinor);
    const cardText =
      cardBalanceMinor < 0
        ? t("review.staysNegative", { balance })
        : t("review.keepsBalance", { balance });
    return type === "charge"
      ? `${t("review.keepsSale", { stand: standName })} ${cardText}`
      : cardText;
  }

  return { describeReversal, describeAcceptance };
}
