import { useNavigation } from "@react-navigation/native";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import RepeatIcon from "lucide-react-native/icons/repeat";
import ScrollTextIcon from "lucide-react-native/icons/scroll-text";
import WalletIcon from "lucide-react-native/icons/wallet";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReviewText } from "../../hooks/useReviewText.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import StatusPill from "../ui/StatusPill.js";
import ReviewGroupAcceptButton from "./ReviewGroupAcceptButton.js";

const ICONS_BY_REASON = {
  short_balance: WalletIcon,
  negative_balance: WalletIcon,
  max_balance_exceeded: WalletIcon,
  deposit_not_due: WalletIcon,
  card_on_hold: CirclePauseIcon,
  card_replaced: RepeatIcon,
  card_expired: CalendarXIcon,
  card_not_activated: CreditCardIcon,
  card_returned: CreditCardIcon,
  card_reissued: CreditCardIcon,
  terms_declined: ScrollTextIcon,
};

export default function ReviewGroupItem({ group, groupAcceptance }) {
  const { t } = useLocale();
  const { joinParts, describeMovementType } = useFormatters();
  const { getGroupStandName, getReasonLabel } = useReviewText();
  const navigation = useNavigation();
  const { standId, standName, reviewReason, type, movementCount, amountMinor } = group;
  return (
    <View style={styles.group}>
      <ListRow
        title={getGroupStandName(group)}
        subtitle={joinParts(
          describeMovementType(type),
          t("review.movementCount", { count: movementCount }),
        )}
        badge={
          <StatusPill
            tone="warning"
            icon={ICONS_BY_REASON[reviewReason]}
            label={getReasonLabel(group)}
          />
        }
        endElement={<Amount amountMinor={amountMinor} />}
        hasChevron
        onPress={() =>
          navigation.navigate("ReviewGroup", { standId, standName, reviewReason, type })
        }
      />
      <ReviewGroupAcceptButton variant="tint" group={group} groupAcceptance={groupAcceptance} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: theme.spacing.tight, paddingBottom: theme.spacing.gap },
});
