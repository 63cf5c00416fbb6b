import { APPROVED } from "@naqra/domain/cardChecks";
import { getRefundableBalanceMinor } from "@naqra/domain/cardFunds";
import { isCardReplaceable } from "@naqra/domain/cardLifecycle";
import { useIsMutating } from "@tanstack/react-query";
import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import { ScrollView, StyleSheet, View } from "react-native";
import CardOverview from "../../components/cards/CardOverview.js";
import CardChangeList from "../../components/entrance/CardChangeList.js";
import SelectedCardActions from "../../components/entrance/SelectedCardActions.js";
import TopupUndoList from "../../components/entrance/TopupUndoList.js";
import CardPrompt from "../../components/reader/CardPrompt.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import SuspensionNotice from "../../components/shell/SuspensionNotice.js";
import ButtonRow from "../../components/ui/ButtonRow.js";
import Notice from "../../components/ui/Notice.js";
import PillButton from "../../components/ui/PillButton.js";
import { theme } from "../../constants/theme.js";
import { useCardChangeRetries } from "../../hooks/queries/cardChanges.js";
import { useCardLookup } from "../../hooks/queries/cards.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useCanRefund } from "../../hooks/useCanRefund.js";
import { useCardReissue } from "../../hooks/useCardReissue.js";
import { useCardSelection } from "../../hooks/useCardSelection.js";
import { useEntrance } from "../../hooks/useEntrance.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useGuestChangeCheck } from "../../hooks/useGuestChangeCheck.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useResultNavigation } from "../../hooks/useResultNavigation.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";
import { useTopupCheck } from "../../hooks/useTopupCheck.js";
import { useVenue } from "../../hooks/useVenue.js";

const MOVEMENT_COUNT = 2;

export default function EntranceHomeScreen({ navigation }) {
  const { t } = useLocale();
  const { joinParts, describeError, formatAmountWithSymbol } = useFormatters();
  const venue = useVenue();
  const canRefund = useCanRefund();
  const businessDate = useBusinessDate();
  const staffMember = useSignedInStaff();
  const uid = useEntrance((entrance) => entrance.selectedUid);
  const noticeCode = useEntrance((entrance) => entrance.noticeCode);
  const deselectCard = useEntrance((entrance) => entrance.deselectCard);
  const { submitUndo } = useOperationSubmission();
  const isPending = useIsMutating() > 0;
  const lookup = useCardLookup(uid);
  const isOffline = useQueueStatus((status) => status.isOffline);
  const hasCardChanges = useQueueStatus((status) => status.cardChanges.length > 0);
  const evaluateAnyTopup = useTopupCheck();
  const mayHaveNewGuest = useGuestChangeCheck();
  const { offerReissue } = useCardReissue();
  useKeepAwake();
  useResultNavigation();
  useCardSelection();
  useCardChangeRetries();

  const card = lookup.data?.card;
  const topupRefusalText = card && !venue.isSuspended && getTopupRefusalText();
  const isRefundable =
    card?.status === "active" && getRefundableBalanceMinor({ card, venue, businessDate }) > 0;

  function getTopupRefusalText() {
    const outcome = evaluateAnyTopup({ card, isOffline });
    if (outcome === "card_change_unknown") return t("cardChange.blocked");
    if (card.holdReason === "disputed") return describeError("card_disputed");
    if (outcome === "no_connection") return t("entrance.termsNeedConnection");
    if (outcome === "max_balance_exceeded") {
      return t("payment.maxBalance", { amount: formatAmountWithSymbol(venue.maxBalanceMinor) });
    }
    return outcome === APPROVED ? null : describeError(outcome);
  }

  function startTopup() {
    const openPayment = () => navigation.navigate("Payment", { type: "topup", card });
    // A return needs a connection and the id of an online lookup.
    const canReissue = !isOffline && Boolean(card.id);
    if (card.status === "spare") navigation.navigate("Terms", { card });
    else if (canReissue && mayHaveNewGuest(lookup.data)) offerReissue(card, openPayment);
    else openPayment();
  }

  function startReplacement() {
    const isLostCard = card?.status === "hold" && isCardReplaceable(card);
    if (isLostCard) navigation.navigate("ReplaceCard", { uid });
    else navigation.navigate("FindLostCard");
  }

  const clearButton = uid && (
    <PillButton
      variant="outline"
      icon={XIcon}
      label={t("entrance.clearCard")}
      isDisabled={isPending}
      onPress={deselectCard}
    />
  );

  const footer = (
    <>
      <ButtonRow>
        <PillButton
          variant="outline"
          label={t("entrance.check")}
          isDisabled={isPending}
          onPress={() => navigation.navigate("CheckCard", { uid })}
        />
        <PillButton
          variant="outline"
          label={t("entrance.replace")}
          isDisabled={isPending || isOffline}
          onPress={startReplacement}
        />
        {venue.refundsAllowed && canRefund && (
          <PillButton
            variant="outline"
            label={t("entrance.refund")}
            isDisabled={isPending || isOffline || !isRefundable}
            onPress={() => navigation.navigate("Payment", { type: "refund", card })}
          />
        )}
      </ButtonRow>
      <PillButton
        icon={PlusIcon}
        label={t("payment.titles.topup")}
        isDisabled={isPending || !card || venue.isSuspended || Boolean(topupRefusalText)}
        onPress={startTopup}
      />
    </>
  );

  return (
    <ScreenLayout
      hasMenu
      hasList
      title={t("deviceRoles.entrance")}
      subtitle={joinParts(staffMember.name, !uid && venue.name)}
      headerEnd={clearButton}
      footer={footer}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <SuspensionNotice />
        <TopupUndoList selectedUid={uid} isBusy={isPending} onUndo={submitUndo} />
        <CardChangeList />
        {noticeCode && <Notice tone="warning" message={t(`entrance.notices.${noticeCode}`)} />}
        {uid && (
          <CardOverview lookup={lookup} movementCount={MOVEMENT_COUNT}>
            {topupRefusalText && <Notice tone="warning" message={topupRefusalText} />}
            {/* A cached row has no id. */}
            {card?.id && (
              <SelectedCardActions
                card={card}
                movements={lookup.data.movements}
                isDisabled={isPending || isOffline}
              />
            )}
          </CardOverview>
        )}
      </ScrollView>
      {/* The prompt does not scroll, because on an iPhone it holds the button that reads a card. */}
      <View style={styles.prompt}>
        <CardPrompt
          title={uid ? t("reader.tapAnother") : t("reader.tapCard")}
          sessionMessage={t("reader.tapCard")}
          isCompact={Boolean(uid) || hasCardChanges || venue.isSuspended}
          isBusy={isPending}
          // A failed iPhone session delivers no read, although the next guest may have tapped.
          onReadError={deselectCard}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: {
    gap: theme.spacing.gap,
    paddingTop: theme.spacing.gap,
    paddingHorizontal: theme.spacing.screen,
  },
  prompt: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingVertical: theme.spacing.tight,
    paddingHorizontal: theme.spacing.screen,
  },
});
