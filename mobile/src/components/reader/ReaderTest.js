import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReaderState } from "../../hooks/useReaderState.js";
import { useReaderTest } from "../../hooks/useReaderTest.js";
import { useTheme } from "../../hooks/useTheme.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import Notice from "../ui/Notice.js";
import Typography from "../ui/Typography.js";
import TapTarget from "./TapTarget.js";

export default function ReaderTest({ reader, onPaired }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { externalStatus } = useReaderState();
  const { isFirstCard, isPending, error } = useReaderTest(reader, onPaired);
  const isReady = externalStatus === "ready";

  return (
    <View style={styles.test}>
      {!isReady && externalStatus !== "none" && (
        <Notice tone="warning" message={t(`reader.problems.${externalStatus}`)} />
      )}
      <TapTarget isBusy={isPending || !isReady} />
      <Typography variant="heading" isCentered>
        {isFirstCard ? t("reader.firstCardTestTitle") : t("reader.testTitle")}
      </Typography>
      <Typography color={colors.secondary} isCentered>
        {reader.profile === "keyboard" ? t("reader.keyboardTestHint") : t("reader.testHint")}
      </Typography>
      <ErrorNotice error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  test: { flexGrow: 1, justifyContent: "center", gap: theme.spacing.gap },
});
