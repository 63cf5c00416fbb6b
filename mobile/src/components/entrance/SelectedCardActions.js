import { isCardReissuable } from "@naqra/domain/cardLifecycle";
import { formatCardName } from "@naqra/domain/uid";
import { useNavigation } from "@react-navigation/native";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import UserPenIcon from "lucide-react-native/icons/user-pen";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useCardChange } from "../../hooks/queries/cardChanges.js";
import { useBalanceLinkRequest } from "../../hooks/queries/cards.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useReturnNotes } from "../../hooks/useReturnNotes.js";
import { useToast } from "../../hooks/useToast.js";
import { useVenue } from "../../hooks/useVenue.js";
import { canShowBalanceLink } from "../../utils/balanceLink.js";
import { getReturnAmounts } from "../../utils/returnAmounts.js";
import IconButton from "../ui/IconButton.js";
import PillButton from "../ui/PillButton.js";

/** The less frequent actions on an active card. Each needs a connection. */
export default function SelectedCardActions({ card, movements, isDisabled }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const listReturnNotes = useReturnNotes();
  const cardReturn = useCardChange("return");
  const linkRequest = useBalanceLinkRequest();
  const hasBalancePage = useQueueStatus(({ profile }) => profile?.hasBalancePage);
  // A deposit_return is a part of its refund.
  const lastMovement = movements.find(({ type }) => type !== "deposit_return");
  const hasQrCode = hasBalancePage && canShowBalanceLink(card, lastMovement?.type);

  function confirmReissue() {
    const notes = listReturnNotes(getReturnAmounts({ card, venue, businessDate }));
    if (card.holderName) notes.push(t("cardReturn.notes.holder", { name: card.holderName }));
    if (notes.length === 0) return true;
    return requestConfirmation({
      title: t("cardReturn.newGuestTitle", { name: formatCardName(card) }),
      message: notes.join(" "),
      confirmLabel: t("cardReturn.newGuestConfirm"),
    });
  }

  async function reissueCard() {
    if (!(await confirmReissue())) return;
    cardReturn.runAction({ card }, (spareCard) => {
      if (spareCard?.status === "spare") navigation.navigate("Terms", { card: spareCard });
    });
  }

  function showQrCode({ url }) {
    if (url) navigation.navigate("ShowQrCode", { card, url });
    else showToast(t("entrance.noBalancePage"), "warning");
  }

  if (card.status !== "active") return null;
  const returnProps = isCardReissuable(card)
    ? { label: t("cardReturn.newGuest"), onPress: reissueCard }
    : { label: t("cardReturn.title"), onPress: () => navigation.navigate("ReturnCard", { card }) };

  return (
    <View style={styles.row}>
      <View style={styles.returnButton}>
        <PillButton
          {...returnProps}
          variant="outline"
          isDisabled={isDisabled}
          isLoading={cardReturn.isPending}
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
