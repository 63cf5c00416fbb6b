import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import {
  useMovementAcceptance,
  usePendingReviews,
  useReviewGroups,
} from "../../hooks/queries/reviews.js";
import { useGroupAcceptance } from "../../hooks/useGroupAcceptance.js";
import { useLocale } from "../../hooks/useLocale.js";
import { countMovements, getReviewGroupKey, listVenueGroups } from "../../utils/reviewGroups.js";
import RecordList from "../lists/RecordList.js";
import ReviewGroupItem from "./ReviewGroupItem.js";
import ReviewItem from "./ReviewItem.js";

// Up to this many movements are listed below their groups, so deciding one takes a single press.
const MAX_INLINE_MOVEMENT_COUNT = 10;

function isGroup(record) {
  return "movementCount" in record;
}

/** Returns a query whose `data` is the groups, then the movements if there are few of them. */
function useReviewRecords() {
  const groupQuery = useReviewGroups();
  const standGroups = groupQuery.data ?? [];
  const movementCount = countMovements(standGroups);
  const hasInlineMovements = movementCount > 0 && movementCount <= MAX_INLINE_MOVEMENT_COUNT;
  const movementQuery = usePendingReviews({}, { enabled: hasInlineMovements });

  const venueGroups = listVenueGroups(standGroups).filter(({ standCount }) => standCount > 1);
  const groups = [...venueGroups, ...standGroups];
  if (!hasInlineMovements) return { ...groupQuery, data: groupQuery.data && groups };
  return {
    ...movementQuery,
    data: movementQuery.data && [
      ...groups.filter((group) => group.movementCount > 1),
      ...movementQuery.data,
    ],
    refetch: () => Promise.all([groupQuery.refetch(), movementQuery.refetch()]),
  };
}

export default function PendingReviewList() {
  const { t } = useLocale();
  const query = useReviewRecords();
  const acceptance = useMovementAcceptance();
  const groupAcceptance = useGroupAcceptance();
  return (
    <RecordList
      query={query}
      getKey={(record) => (isGroup(record) ? getReviewGroupKey(record) : record.id)}
      renderRecord={(record) =>
        isGroup(record) ? (
          <ReviewGroupItem group={record} groupAcceptance={groupAcceptance} />
        ) : (
          <ReviewItem movement={record} acceptance={acceptance} />
        )
      }
      emptyProps={{
        icon: CircleCheckIcon,
        title: t("review.empty"),
        message: t("review.emptyHint"),
      }}
    />
  );
}
