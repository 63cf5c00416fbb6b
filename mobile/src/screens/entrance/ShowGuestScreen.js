import { StatusBar } from "expo-status-bar";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CardNameBadge from "../../components/cards/CardNameBadge.js";
import CardChangeNotice from "../../components/entrance/CardChangeNotice.js";
import GuestLanguage from "../../components/guest/GuestLanguage.js";
import GuestPanel from "../../components/guest/GuestPanel.js";
import GuestReceipt from "../../components/guest/GuestReceipt.js";
import ReturnReceipt from "../../components/guest/ReturnReceipt.js";
import UndoButton from "../../components/result/UndoButton.js";
import Notice from "../../components/ui/Notice.js";
import PillButton from "../../components/ui/PillButton.js";
import Typography from "../../components/ui/Typography.js";
import { theme } from "../../constants/theme.js";
import { useBackGuard } from "../../hooks/useBackGuard.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useOverlay } from "../../hooks/useOverlay.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useResultPresentation } from "../../hooks/useResultPresentation.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useUndoWindows } from "../../hooks/useUndoWindows.js";
import { useTheme } from "../../hooks/useTheme.js";

export default function ShowGuestScreen({ navigation, route }) {
  const { statusBarStyle, styles } = useTheme(createStyles);
  const { result, isRestored } = route.params;
  const { operation, card } = result;
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const insets = useSafeAreaInsets();
  const undoWindow = useUndoWindows().find((entry) => entry.operation.id === result.operation.id);
  const { submitUndo, isPending } = useOperationSubmission();
  const { dismissChange } = useRuntime().offlineClient.cardChanges;
  const cardReturn = useQueueStatus(({ cardChanges }) =>
    cardChanges.find(({ id }) => id === operation.id),
  );
  const hasToast = useOverlay((overlay) => Boolean(overlay.toast));
  const amount = formatAmountWithSymbol(operation.amountMinor);
  // The cash may have been paid before the restart or lock that interrupted this screen.
  const payoutKey = isRestored && operation.method === "cash" ? "cashIfUnpaid" : operation.method;
  useBackGuard();
  useResultPresentation(result, {
    feedbackKind: "success",
    announcement: t(`guest.done.${operation.type}`, { amount }),
  });

  useEffect(() => {
    if (!cardReturn) return undefined;
    return navigation.addListener("beforeRemove", () => dismissChange(cardReturn.id));
  }, [navigation, dismissChange, cardReturn]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style={statusBarStyle} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Typography
            variant="heading"
            role="heading"
            isControl
            style={[styles.title, hasToast && styles.covered]}
          >
            {t("guest.title")}
          </Typography>
          {undoWindow && (
            <UndoButton
              undoWindow={undoWindow}
              variant="outline"
              isLoading={isPending}
              onPress={submitUndo}
            />
          )}
          {operation.type === "refund" && <CardNameBadge card={card} />}
        </View>
        <GuestLanguage initialLanguage={card.termsLang}>
          {(toggleLanguage) => (
            <GuestPanel card={card} hasCheckMark onToggleLanguage={toggleLanguage}>
              {cardReturn ? <ReturnReceipt result={result} /> : <GuestReceipt result={result} />}
            </GuestPanel>
          )}
        </GuestLanguage>
        {operation.type === "refund" && (
          <Notice
            tone="warning"
            icon={HandCoinsIcon}
            message={t(`guest.payOut.${payoutKey}`, { amount })}
          />
        )}
        {cardReturn && <CardChangeNotice change={cardReturn} />}
        <PillButton label={t("common.done")} isDisabled={isPending} onPress={navigation.goBack} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.panel },
    content: {
      flex: 1,
      gap: theme.spacing.tight,
      paddingVertical: theme.spacing.tight,
      paddingHorizontal: theme.spacing.screen,
    },
    // The row keeps its height when Undo expires.
    titleRow: { flexDirection: "row", alignItems: "center", minHeight: theme.sizes.touchTarget },
    title: { flex: 1 },
    covered: { opacity: 0 },
  });
