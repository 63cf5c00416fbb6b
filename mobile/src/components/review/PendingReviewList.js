import { useNavigation } from "@react-navigation/native";
import CheckIcon from "lucide-react-native/icons/check";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useMovementAcceptance, usePendingReviews } from "../../hooks/queries/reviews.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReviewText } from "../../hooks/useReviewText.js";
import Amount from "../ui/Amount.js";
import ButtonRow from "../ui/ButtonRow.js";
import ListRow from "../ui/ListRow.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";
import RecordList from "../ui/RecordList.js";
import Typography from "../ui/Typography.js";
import ValueRow from "../ui/ValueRow.js";

export default function PendingReviewList() {
  const { t } = useLocale();
  const { formatTime, joinParts, describeMovementType } = useFormatters();
  const navigation = useNavigation();
  const query = usePendingReviews();
  const acceptance = useMovementAcceptance();
  const { describeAcceptance, describeReversal } = useReviewText();

  function renderReview(movement) {
    const { id, type, isReversible } = movement;
    return (
      <View style={styles.review}>
        <ListRow
          title={movement.standName}
          subtitle={joinParts(
            describeMovementType(type),
            formatTime(movement.occurredAt),
            movement.staffName,
          )}
          endElement={<Amount amountMinor={movement.amountMinor} size="metric" />}
        />
        <Notice tone="warning" message={t(`review.reasons.${movement.reviewReason}`)} />
        <ValueRow
          label={t("review.currentBalance", { name: movement.cardName })}
          amountMinor={movement.cardBalanceMinor}
        />
        <Typography variant="caption">
          {t("review.ifAccepted", { effect: describeAcceptance(movement) })}
        </Typography>
        {isReversible && (
          <Typography variant="caption">
            {t("review.ifReversed", { effect: describeReversal(movement) })}
          </Typography>
        )}
        <ButtonRow>
          <PillButton
            variant="tint"
            icon={CheckIcon}
            label={t("review.accept")}
            isLoading={acceptance.isPending && acceptance.input === id}
            onPress={() => acceptance.runAction(id)}
          />
          {isReversible && (
            <PillButton
              variant="dangerOutline"
              icon={Undo2Icon}
              label={t("movement.reverse")}
              onPress={() =>
                navigation.navigate("MovementDetail", { movementId: id, startsReversal: true })
              }
            />
          )}
        </ButtonRow>
      </View>
    );
  }

  return (
    <RecordList
      query={query}
      renderRecord={renderReview}
      emptyProps={{
        icon: CircleCheckIcon,
        title: t("review.empty"),
        message: t("review.emptyHint"),
      }}
    />
  );
}

const styles = StyleSheet.create({
  review: { gap: theme.spacing.tight, paddingBottom: theme.spacing.gap },
});
