import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import RecordList from "../../../components/lists/RecordList.js";
import ReviewGroupAcceptButton from "../../../components/review/ReviewGroupAcceptButton.js";
import ReviewItem from "../../../components/review/ReviewItem.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import {
  useMovementAcceptance,
  usePendingReviews,
  useReviewGroups,
} from "../../../hooks/queries/reviews.js";
import { useGroupAcceptance } from "../../../hooks/useGroupAcceptance.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useReviewText } from "../../../hooks/useReviewText.js";
import { getReviewGroupKey, listVenueGroups } from "../../../utils/reviewGroups.js";

/** `route.params` is `{ standId, standName, reviewReason, type }`. */
export default function ReviewGroupScreen({ route: { params } }) {
  const { t } = useLocale();
  const { getGroupStandName, getReasonLabel } = useReviewText();
  const { standId, reviewReason, type } = params;
  const query = usePendingReviews({ standId, reviewReason, type });
  const { data: standGroups = [] } = useReviewGroups();
  const acceptance = useMovementAcceptance();
  const groupAcceptance = useGroupAcceptance();
  const group = [...standGroups, ...listVenueGroups(standGroups)].find(
    (candidate) => getReviewGroupKey(candidate) === getReviewGroupKey(params),
  );

  return (
    <ScreenLayout
      title={getReasonLabel(params)}
      subtitle={getGroupStandName(params)}
      hasList
      footer={group && <ReviewGroupAcceptButton group={group} groupAcceptance={groupAcceptance} />}
    >
      <RecordList
        query={query}
        renderRecord={(movement) => <ReviewItem movement={movement} acceptance={acceptance} />}
        emptyProps={{
          icon: CircleCheckIcon,
          title: t("review.groupEmpty"),
          message: t("review.groupEmptyHint"),
        }}
      />
    </ScreenLayout>
  );
}
