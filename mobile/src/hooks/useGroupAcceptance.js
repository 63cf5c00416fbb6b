import { getReviewGroupKey } from "../utils/reviewGroups.js";
import { useReviewGroupAcceptance } from "./queries/reviews.js";
import { useConfirmation } from "./useConfirmation.js";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";
import { useReviewText } from "./useReviewText.js";
import { useToast } from "./useToast.js";

/** Accepts a review group as it was when its confirmation opened. */
export function useGroupAcceptance() {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const { describeGroup } = useReviewText();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const acceptance = useReviewGroupAcceptance();

  function showResult({ acceptedCount }) {
    showToast(
      acceptedCount > 0
        ? t("review.groupAccepted", { total: acceptedCount })
        : t("review.groupAlreadyDecided"),
    );
  }

  async function confirmAcceptance(group) {
    const amount = formatAmountWithSymbol(group.amountMinor);
    const paragraphs = [
      describeGroup(group),
      group.shortfallCount > 0 && t("review.groupShortfalls", { total: group.shortfallCount }),
      t("review.acceptGroupMessage"),
    ];
    const isConfirmed = await requestConfirmation({
      title: t("review.acceptGroupTitle", { count: group.movementCount, amount }),
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: t("review.acceptGroupConfirm"),
    });
    if (isConfirmed) acceptance.runAction(group, showResult);
  }

  return {
    confirmAcceptance,
    /** The key of the group whose request is in flight, or null. */
    pendingGroupKey: acceptance.isPending ? getReviewGroupKey(acceptance.input) : null,
  };
}
