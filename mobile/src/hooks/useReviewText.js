import { needsCorrection } from "../utils/reversal.js";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";

/** Returns functions that name a review group, and say what a manager's decision does. */
export function useReviewText() {
  const { t } = useLocale();
  const { formatAmountWithSymbol, joinParts, formatStandName } = useFormatters();

  function describeReversal(movement) {
    if (needsCorrection(movement)) return t("correction.useInstead");
    const { cardBalanceMinor, balanceChangeMinor, tipMinor, heldDepositMinor } = movement;
    const effectText = t(`movement.reversalEffects.${movement.type}`, {
      stand: formatStandName(movement.standName),
      amount: formatAmountWithSymbol(movement.amountMinor),
      balance: formatAmountWithSymbol(
        cardBalanceMinor - balanceChangeMinor + tipMinor + heldDepositMinor,
      ),
    });
    if (tipMinor === 0) return effectText;
    return `${effectText} ${t("tip.reversalEffect", { amount: formatAmountWithSymbol(tipMinor) })}`;
  }

  function describeAcceptance({ type, standName, cardBalanceMinor }) {
    const balance = formatAmountWithSymbol(cardBalanceMinor);
    const cardText =
      cardBalanceMinor < 0
        ? t("review.staysNegative", { balance })
        : t("review.keepsBalance", { balance });
    if (type === "charge") return `${t("review.keepsSale", { stand: standName })} ${cardText}`;
    return type === "topup" ? `${t("review.keepsTopup")} ${cardText}` : cardText;
  }

  function getGroupStandName({ standName }) {
    return formatStandName(standName) ?? t("review.allLocations");
  }

  function getReasonLabel({ reviewReason }) {
    return t([`review.reasonLabels.${reviewReason}`, "review.otherReason"]);
  }

  function describeGroup(group) {
    return joinParts(getGroupStandName(group), getReasonLabel(group));
  }

  return { describeReversal, describeAcceptance, describeGroup, getGroupStandName, getReasonLabel };
}
