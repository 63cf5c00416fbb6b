import { StatusBar } from "expo-status-bar";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { describeResult } from "../../components/sale/describeResult.js";
import ResultSummary from "../../components/sale/ResultSummary.js";
import UndoButton from "../../components/sale/UndoButton.js";
import PillButton from "../../components/ui/PillButton.js";
import { theme } from "../../constants/theme.js";
import { useBackGuard } from "../../hooks/useBackGuard.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useResultPresentation } from "../../hooks/useResultPresentation.js";
import { useUndoWindows } from "../../hooks/useUndoWindows.js";
import { useVenue } from "../../hooks/useVenue.js";

export default function ResultScreen({ navigation, route }) {
  const { result } = route.params;
  const { t } = useLocale();
  const { formatAmountWithSymbol, describeError } = useFormatters();
  const insets = useSafeAreaInsets();
  const venue = useVenue();
  const undoWindow = useUndoWindows().find((entry) => entry.operation.id === result.operation.id);
  const { submitUndo, submitSplit, isPending } = useOperationSubmission();
  useBackGuard();

  const description = describeResult(result, { t, venue, formatAmountWithSymbol, describeError });
  const { tone, vibration, word, amountLabel, amountMinor, nextStep, canSplit } = description;
  const { background, foreground } = theme.results[tone];
  const announcement = [word, amountLabel, formatAmountWithSymbol(amountMinor), nextStep]
    .filter(Boolean)
    .join(". ");
  useResultPresentation(result, { vibration, announcement });

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: background, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style={tone === "warning" ? "dark" : "light"} />
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.scrollContent}>
        <Pressable
          accessible={false}
          disabled={isPending}
          onPress={() => navigation.goBack()}
          style={styles.body}
        >
          <ResultSummary description={description} />
        </Pressable>
      </ScrollView>
      <View style={styles.actions}>
        {undoWindow && (
          <UndoButton
            undoWindow={undoWindow}
            isLarge
            palette={{ background, border: foreground, foreground }}
            isLoading={isPending}
            onPress={submitUndo}
          />
        )}
        {canSplit && (
          <PillButton
            icon={BanknoteIcon}
            label={t("result.split")}
            palette={{
              background: foreground,
              border: foreground,
              foreground: theme.results.neutral.foreground,
            }}
            isLoading={isPending}
            onPress={() => submitSplit(result)}
          />
        )}
        <PillButton
          isLarge={false}
          label={tone === "success" ? t("result.nextSale") : t("result.dismiss")}
          palette={{ background, border: background, foreground }}
          isDisabled={isPending}
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, paddingVertical: theme.spacing.gap, paddingHorizontal: 24 },
  actions: { gap: 4, paddingHorizontal: 24, paddingBottom: 4 },
});
