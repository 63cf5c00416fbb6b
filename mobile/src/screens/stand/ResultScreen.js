import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { describeResult, describeUnarmedTap } from "../../components/result/describeResult.js";
import RefusalActions from "../../components/result/RefusalActions.js";
import ResultHeader from "../../components/result/ResultHeader.js";
import ResultSummary from "../../components/result/ResultSummary.js";
import UndoButton from "../../components/result/UndoButton.js";
import PillButton from "../../components/ui/PillButton.js";
import { selectStyles } from "../../components/ui/selectStyles.js";
import Touchable from "../../components/ui/Touchable.js";
import { theme } from "../../constants/theme.js";
import { useAutoDismissal } from "../../hooks/useAutoDismissal.js";
import { useBackGuard } from "../../hooks/useBackGuard.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useIsShortScreen } from "../../hooks/useIsShortScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useResultCardName } from "../../hooks/useResultCardName.js";
import { useResultPresentation } from "../../hooks/useResultPresentation.js";
import { useSession } from "../../hooks/useSession.js";
import { useUndoWindows } from "../../hooks/useUndoWindows.js";
import { useVenue } from "../../hooks/useVenue.js";

/** `unarmedTap` is `{ cardName, timestamp }` of another card's tap, which covers the result. */
export default function ResultScreen({ navigation, route }) {
  const { result, unarmedTap } = route.params;
  const { operation } = result;
  const { t } = useLocale();
  const { formatAmountWithSymbol, describeError } = useFormatters();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const venue = useVenue();
  const cardName = useResultCardName(result);
  const isQuickSale = usePreferences((preferences) => preferences.isQuickSale);
  const staffId = useSession((session) => session.staffId);
  const undoWindow = useUndoWindows().find((entry) => entry.operation.id === operation.id);
  const isQueueEmpty = useQueueStatus((status) => status.queuedOperationCount === 0);
  const { submitUndo, submitSplit, submitWithoutTip, submitOnAllowance, isPending } =
    useOperationSubmission();
  useBackGuard();

  const description = describeResult(result, {
    t,
    venue,
    isQueueEmpty,
    formatAmountWithSymbol,
    describeError,
  });
  const { feedbackKind, title, amountLabel, amountMinor, nextStep, isPlainCharge } = description;
  const announcement = [title, amountLabel, formatAmountWithSymbol(amountMinor), nextStep]
    .filter(Boolean)
    .join(". ");
  useResultPresentation(result, { feedbackKind, announcement });
  useAutoDismissal(isQuickSale && isPlainCharge && !unarmedTap && !isPending);

  const visibleDescription = unarmedTap ? describeUnarmedTap(t) : description;
  const { tone } = visibleDescription;
  const { background, foreground } = theme.results[tone];

  function dismissResult() {
    // A split's cash instruction must outlast the tap that covered it.
    if (unarmedTap && !isPlainCharge) navigation.setParams({ unarmedTap: null });
    else navigation.goBack();
  }

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: background, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style={tone === "warning" ? "dark" : "light"} />
      <ResultHeader
        cardName={unarmedTap?.cardName ?? cardName}
        timestamp={unarmedTap?.timestamp ?? operation.createdAtDevice}
        isOtherStaff={!unarmedTap && operation.staffId !== staffId}
        color={foreground}
      >
        {undoWindow && !unarmedTap && (
          <UndoButton
            undoWindow={undoWindow}
            showsAmount={!isPlainCharge || operation.tipMinor > 0}
            palette={{ background, border: foreground, foreground }}
            isLoading={isPending}
            onPress={submitUndo}
          />
        )}
      </ResultHeader>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.scrollContent}>
        <Touchable
          isSurface
          actionKey={tone}
          isBusy={isPending}
          onPress={dismissResult}
          style={styles.body}
        >
          <ResultSummary description={visibleDescription} />
        </Touchable>
      </ScrollView>
      <View style={selectStyles(styles, "actions", { shortActions: isShortScreen })}>
        <RefusalActions
          result={result}
          description={visibleDescription}
          isBusy={isPending}
          onSplit={submitSplit}
          onRemoveTip={submitWithoutTip}
          onAllowance={submitOnAllowance}
        />
        <PillButton
          isLarge={false}
          label={tone === "success" ? t("result.nextSale") : t("result.dismiss")}
          palette={{ background, border: background, foreground }}
          isDisabled={isPending}
          onPress={dismissResult}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, paddingBottom: theme.spacing.tight, paddingHorizontal: 24 },
  actions: { gap: theme.spacing.gap, paddingHorizontal: 24, paddingBottom: 4 },
  shortActions: { gap: 4 },
});
