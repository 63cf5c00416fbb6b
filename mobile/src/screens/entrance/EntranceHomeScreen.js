import PlusIcon from "lucide-react-native/icons/plus";
import CardOverview from "../../components/cards/CardOverview.js";
import CardPrompt from "../../components/reader/CardPrompt.js";
import UndoButton from "../../components/sale/UndoButton.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import ButtonRow from "../../components/ui/ButtonRow.js";
import Notice from "../../components/ui/Notice.js";
import PillButton from "../../components/ui/PillButton.js";
import { useCardLookup, useCardRefresh } from "../../hooks/queries/cards.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useResultNavigation } from "../../hooks/useResultNavigation.js";
import { useSale } from "../../hooks/useSale.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";
import { useUndoWindows } from "../../hooks/useUndoWindows.js";
import { useVenue } from "../../hooks/useVenue.js";

const MOVEMENT_COUNT = 2;

export default function EntranceHomeScreen({ navigation }) {
  const { t } = useLocale();
  const { joinParts, describeError } = useFormatters();
  const venue = useVenue();
  const staffMember = useSignedInStaff();
  const uid = useSale((sale) => sale.cardUid);
  const selectCard = useSale((sale) => sale.selectCard);
  const [undoWindow = null] = useUndoWindows();
  const { submitUndo, isPending } = useOperationSubmission();
  const lookup = useCardLookup(uid);
  const refreshCard = useCardRefresh();
  useKeepAwake();
  useResultNavigation();

  const card = lookup.data?.card;
  const statusErrorCode = { hold: "card_on_hold", replaced: "card_replaced" }[card?.status];

  // Above another guest's card, Undo would seem to concern that card.
  const isUndoVisible = undoWindow !== null && (!uid || uid === undoWindow.operation.cardUid);

  async function handleCard(tappedUid) {
    selectCard(tappedUid);
    const tappedCard = (await refreshCard(tappedUid))?.card;
    if (tappedCard?.status === "spare" && navigation.isFocused()) {
      navigation.navigate("Terms", { card: tappedCard });
    }
  }

  function startTopup() {
    if (card.status === "spare") navigation.navigate("Terms", { card });
    else navigation.navigate("Payment", { type: "topup", card });
  }

  function startReplacement() {
    if (card?.status === "hold") navigation.navigate("ReplaceCard", { uid });
    else navigation.navigate("FindLostCard");
  }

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
          isDisabled={isPending}
          onPress={startReplacement}
        />
        {venue.refundsAllowed && (
          <PillButton
            variant="outline"
            label={t("entrance.refund")}
            isDisabled={card?.status !== "active" || card.balanceMinor <= 0}
            onPress={() => navigation.navigate("Payment", { type: "refund", card })}
          />
        )}
      </ButtonRow>
      <PillButton
        icon={PlusIcon}
        label={t("payment.titles.topup")}
        isDisabled={!card || Boolean(statusErrorCode)}
        onPress={startTopup}
      />
    </>
  );

  return (
    <ScreenLayout
      hasMenu
      title={t("deviceRoles.entrance")}
      subtitle={joinParts(staffMember.name, venue.name)}
      footer={footer}
    >
      {isUndoVisible && (
        <UndoButton
          key={undoWindow.operation.id}
          undoWindow={undoWindow}
          showsAmount
          isLoading={isPending}
          onPress={submitUndo}
        />
      )}
      <CardPrompt
        title={uid ? t("reader.tapAnother") : t("reader.tapCard")}
        sessionMessage={t("reader.tapCard")}
        isCompact={Boolean(uid)}
        isBusy={isPending}
        onCard={handleCard}
        // Otherwise the next top-up would be booked on the previously selected card.
        onReadError={() => selectCard(null)}
      />
      {uid && (
        <CardOverview lookup={lookup} movementCount={MOVEMENT_COUNT}>
          {statusErrorCode && <Notice tone="warning" message={describeError(statusErrorCode)} />}
        </CardOverview>
      )}
    </ScreenLayout>
  );
}
