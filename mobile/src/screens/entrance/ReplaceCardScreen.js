import { APPROVED, evaluateCardStatus, isCardExpired } from "@naqra/domain/cardChecks";
import { evaluateReplacedCard } from "@naqra/domain/cardLifecycle";
import { formatCardName } from "@naqra/domain/uid";
import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";
import CardOverview from "../../components/cards/CardOverview.js";
import CardPrompt from "../../components/reader/CardPrompt.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Notice from "../../components/ui/Notice.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import { theme } from "../../constants/theme.js";
import { useCardChange, useSpareCardCheck } from "../../hooks/queries/cardChanges.js";
import { useCardLookup, useCardUpdate } from "../../hooks/queries/cards.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useEntrance } from "../../hooks/useEntrance.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useToast } from "../../hooks/useToast.js";

export default function ReplaceCardScreen({ navigation, route }) {
  const { styles } = useTheme(createStyles);
  const { t } = useLocale();
  const { formatAmountWithSymbol, describeError } = useFormatters();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const businessDate = useBusinessDate();
  const completeFlow = useEntrance((entrance) => entrance.completeFlow);
  const isOffline = useQueueStatus((status) => status.isOffline);
  const lookup = useCardLookup(route.params.uid, route.params.cardId);
  const spareCheck = useSpareCardCheck();
  const replacement = useCardChange("replacement");
  const card = lookup.data?.card;
  const cardUpdate = useCardUpdate(card);
  const isServerCard = Boolean(card?.id) && !isOffline;

  /** Entrance home reports an unknown result, for which `newCard` is null. */
  function handleReplaced(newCard) {
    navigation.popToTop();
    if (!newCard) completeFlow();
    else if (isCardExpired(newCard, businessDate)) showToast(t("replace.doneExpired"), "warning");
    else showToast(t("replace.done"));
  }

  async function confirmReplacement({ oldCard, newCard }) {
    const names = { oldName: formatCardName(oldCard), newName: formatCardName(newCard) };
    const deposit = formatAmountWithSymbol(oldCard.depositMinor);
    const sentences = [
      t(oldCard.returnedAt ? "replace.confirmReturned" : "replace.confirmMessage", names),
      oldCard.depositMinor > 0 && t("replace.depositForfeited", { deposit }),
      isCardExpired(oldCard, businessDate) && t("replace.expired"),
    ];
    const isConfirmed = await requestConfirmation({
      title: t("replace.confirmTitle", { amount: formatAmountWithSymbol(oldCard.balanceMinor) }),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t("replace.confirm"),
    });
    if (isConfirmed) replacement.runAction({ card: oldCard, newCard }, handleReplaced);
  }

  async function confirmHold() {
    const isConfirmed = await requestConfirmation({
      title: t("replace.stopTitle", { name: formatCardName(card) }),
      message: t("replace.stopMessage"),
      confirmLabel: t("replace.stopConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const changes = { status: "hold", holdReason: "lost" };
    cardUpdate.runAction(changes, () => showToast(t("replace.stopped")));
  }

  function renderFooter() {
    if (!isServerCard) {
      return <Notice tone="warning" icon={WifiOffIcon} message={t("replace.needsConnection")} />;
    }
    const outcome = evaluateReplacedCard(card, lookup.data.movements);
    if (outcome !== APPROVED) return <Notice tone="warning" message={describeError(outcome)} />;
    return (
      <Panel style={styles.prompt}>
        <CardPrompt
          isCompact
          title={t("replace.tapSpare")}
          isBusy={replacement.isPending || cardUpdate.isPending}
          onCard={(newUid) => spareCheck.runAction({ card, newUid }, confirmReplacement)}
        />
      </Panel>
    );
  }

  return (
    <ScreenLayout
      title={t("replace.title")}
      subtitle={t("replace.checkWithGuest")}
      footer={card && renderFooter()}
    >
      <CardOverview lookup={lookup}>
        {isServerCard && evaluateCardStatus(card) === APPROVED && (
          <PillButton
            variant="dangerOutline"
            icon={CirclePauseIcon}
            label={t("replace.stop")}
            isDisabled={replacement.isPending}
            isLoading={cardUpdate.isPending}
            onPress={confirmHold}
          />
        )}
      </CardOverview>
    </ScreenLayout>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    prompt: { borderColor: colors.accent, borderRadius: theme.radii.notice },
  });
