import CheckCheckIcon from "lucide-react-native/icons/check-check";
import { useLocale } from "../../hooks/useLocale.js";
import { getReviewGroupKey } from "../../utils/reviewGroups.js";
import PillButton from "../ui/PillButton.js";

/** `groupAcceptance` is the result of useGroupAcceptance. */
export default function ReviewGroupAcceptButton({ group, groupAcceptance, variant }) {
  const { t } = useLocale();
  const { confirmAcceptance, pendingGroupKey } = groupAcceptance;
  const isLoading = pendingGroupKey === getReviewGroupKey(group);
  return (
    <PillButton
      variant={variant}
      icon={CheckCheckIcon}
      label={t("review.acceptAll", { total: group.movementCount })}
      actionKey="acceptGroup"
      isLoading={isLoading}
      isDisabled={pendingGroupKey !== null && !isLoading}
      onPress={() => confirmAcceptance(group)}
    />
  );
}
