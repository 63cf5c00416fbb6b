import { isCardReissuable } from "@naqra/domain/cardLifecycle";
import { useNavigation } from "@react-navigation/native";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import UserPenIcon from "lucide-react-native/icons/user-pen";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useBalanceLinkRequest } from "../../hooks/queries/cards.js";
import { useCardReissue } from "../../hooks/useCardReissue.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useToast } from "../../hooks/useToast.js";
import { canShowBalanceLink } from "../../utils/balanceLink.js";
import IconButton from "../ui/IconButton.js";
import PillButton from "../ui/PillButton.js";

/** The less frequent actions on an active card. Each needs a connection. */
export default function SelectedCardActions({ card, movements, isDisabled }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const showToast = useToast();
  const { reissueCard, isPending } = useCardReissue();
  const linkRequest = useBalanceLinkRequest();
  const hasBalancePage = useQueueStatus(({ profile }) => profile?.hasBalancePage);
  // A deposit_return is a part of its refund.
  const lastMovement = movements.find(({ type }) => type !== "deposit_return");
  const hasQrCode = hasBalancePage && canShowBalanceLink(card, lastMovement?.type);

  function showQrCode({ url }) {
    if (url) navigation.navigate("ShowQrCode", { card, url });
    else showToast(t("entrance.noBalancePage"), "warning");
  }

  if (card.status !== "active") return null;
  const returnProps = isCardReissuable(card)
    ? { label: t("cardReturn.newGuest"), onPress: () => reissueCard(card) }
    : { label: t("cardReturn.title"), onPress: () => navigation.navigate("ReturnCard", { card }) };

  return (
    <View style={styles.row}>
      <View style={styles.returnButton}>
        <PillButton
          {...returnProps}
          variant="outline"
          isDisabled={isDisabled}
          isLoading={isPending}
        />
      </View>
      <IconButton
        isOutlined
        icon={UserPenIcon}
        label={t("cards.holderName")}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate("HolderName", { card })}
      />
      {hasQrCode && (
        <IconButton
          isOutlined
          icon={QrCodeIcon}
          label={t("entrance.showQrCode")}
          isDisabled={isDisabled}
          onPress={() => linkRequest.runAction(card.id, showQrCode)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  returnButton: { flex: 1 },
});
