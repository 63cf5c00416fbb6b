import { evaluateReplacement, isCardReplaceable } from "@naqra/domain/cardLifecycle";
import { formatCardName } from "@naqra/domain/uid";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";
import CardOverview from "../../components/cards/CardOverview.js";
import CardPrompt from "../../components/reader/CardPrompt.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Notice from "../../components/ui/Notice.js";
import Panel from "../../components/ui/Panel.js";
import { theme } from "../../constants/theme.js";
import { useCardLookup, useCardReplacement, useSpareCardCheck } from "../../hooks/queries/cards.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useToast } from "../../hooks/useToast.js";

export default function ReplaceCardScreen({ navigation, route }) {
  const { styles } = useTheme(createStyles);
  const { t } = useLocale();
  const { formatAmountWithSymbol, describeError } = useFormatters();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const lookup = useCardLookup(route.params.uid);
  const spareCheck = useSpareCardCheck();
  const replacement = useCardReplacement();
  const card = lookup.data?.card;

  function handleReplaced() {
    showToast(t("replace.done"));
    navigation.popToTop();
  }

  async function confirmReplacement({ oldCard, newCard }) {
    const isConfirmed = await requestConfirmation({
      title: t("replace.confirmTitle", { amount: formatAmountWithSymbol(oldCard.balanceMinor) }),
      message: t("replace.confirmMessage", {
        oldName: formatCardName(oldCard),
        newName: formatCardName(newCard),
      }),
      confirmLabel: t("replace.confirm"),
    });
    if (isConfirmed) {
      replacement.runAction({ oldCardId: oldCard.id, newUid: newCard.uid }, handleReplaced);
    }
  }

  function renderFooter() {
    if (lookup.data.isOffline) {
      return <Notice tone="warning" icon={WifiOffIcon} message={t("replace.needsConnection")} />;
    }
    if (!isCardReplaceable(card)) {
      return (
        <Notice tone="warning" message={describeError(evaluateReplacement({ oldCard: card }))} />
      );
    }
    return (
      <Panel style={styles.prompt}>
        <CardPrompt
          isCompact
          title={t("replace.tapSpare")}
          isBusy={replacement.isPending}
          onCard={(newUid) =>
            spareCheck.runAction({ oldUid: card.uid, newUid }, confirmReplacement)
          }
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
      <CardOverview lookup={lookup} />
    </ScreenLayout>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    prompt: { borderColor: colors.accent, borderRadius: theme.radii.notice },
  });
