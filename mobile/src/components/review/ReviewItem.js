import { useNavigation } from "@react-navigation/native";
import CheckIcon from "lucide-react-native/icons/check";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReviewText } from "../../hooks/useReviewText.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import ButtonRow from "../ui/ButtonRow.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";
import CardBlockTimes from "./CardBlockTimes.js";
import ShortfallNotice from "./ShortfallNotice.js";

/** One pending movement. `acceptance` is the result of useMovementAcceptance. */
export default function ReviewItem({ movement, acceptance }) {
  const { t } = useLocale();
  const { formatTime, joinParts, describeMovementType, formatStandName } = useFormatters();
  const { describeAcceptance, describeReversal } = useReviewText();
  const navigation = useNavigation();
  const { id, type, reviewReason, isReversible } = movement;
  const isCardBlocked = Boolean(movement.cardHeldAt || movement.cardReplacedAt);
  return (
    <View style={styles.review}>
      <ListRow
        title={formatStandName(movement.standName)}
        subtitle={joinParts(
          describeMovementType(type),
          formatTime(movement.occurredAt),
          movement.staffName,
        )}
        endElement={<Amount amountMinor={movement.amountMinor} size="metric" />}
        hasChevron
        onPress={() => navigation.navigate("MovementDetail", { movementId: id })}
      />
      {(!isCardBlocked || reviewReason === "card_reissued") && (
        <Notice
          tone="warning"
          message={t([`review.reasons.${reviewReason}`, "review.otherReason"])}
        />
      )}
      <ShortfallNotice movement={movement} />
      {isCardBlocked && <CardBlockTimes movement={movement} />}
      <ListRow
        title={t("review.currentBalance", { name: movement.cardName })}
        endElement={<Amount amountMinor={movement.cardBalanceMinor} />}
        hasChevron
        onPress={() =>
          navigation.navigate("CardDetail", { uid: movement.cardUid, cardId: movement.cardId })
        }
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

const styles = StyleSheet.create({
  review: { gap: theme.spacing.tight, paddingBottom: theme.spacing.gap },
});
