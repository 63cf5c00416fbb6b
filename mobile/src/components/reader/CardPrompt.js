import NfcIcon from "lucide-react-native/icons/nfc";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useCardTaps } from "../../hooks/useCardTaps.js";
import { useIosAnnouncement } from "../../hooks/useIosAnnouncement.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReaderState } from "../../hooks/useReaderState.js";
import { useReaderStatus } from "../../hooks/useReaderStatus.js";
import { useTheme } from "../../hooks/useTheme.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";
import { selectStyles } from "../ui/selectStyles.js";
import Typography from "../ui/Typography.js";
import ReaderProblemNotice from "./ReaderProblemNotice.js";
import TapTarget from "./TapTarget.js";

/**
 * Waits for a card and calls `onCard(uid)`, or `onReadError()` for an attempt that gave no UID. On
 * an iPhone it offers the button that opens the NFC sheet: `sessionMessage` is the sheet's text,
 * `startsSession` opens it at once, and `isContinuous` keeps it open for many cards. With
 * `isPayment` the sheet stays open until `cardReader.finishSession`. `isRegistration` also refuses
 * a card that may be a bank card.
 */
export default function CardPrompt({
  title,
  onCard,
  onReadError,
  isBusy,
  isCompact,
  isPayment,
  compactTitleVariant = isPayment ? "title" : "badge",
  isRegistration,
  sessionMessage = title,
  startsSession,
  isContinuous,
}) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { canRead } = useReaderStatus();
  const { externalStatus } = useReaderState();
  const { errorText, needsSession, restartSession } = useCardTaps({
    onCard,
    onReadError,
    isEnabled: !isBusy,
    isPayment,
    isRegistration,
    sessionMessage,
    startsSession,
    isContinuous,
  });

  useIosAnnouncement(errorText);

  function getHint() {
    if (externalStatus === "ready") return t("reader.hints.external");
    return needsSession ? t("reader.hints.session") : t("reader.hints.phone");
  }

  function renderTitleRow() {
    return (
      <View style={styles.compactTitle}>
        <NfcIcon size={isPayment ? 28 : 20} color={colors.accent} />
        <Typography
          variant={compactTitleVariant}
          isControl
          color={colors.primary}
          isCentered
          style={styles.compactText}
        >
          {title}
        </Typography>
      </View>
    );
  }

  function renderTapTarget() {
    return (
      <>
        {!(needsSession && errorText) && <TapTarget isBusy={isBusy} />}
        <View>
          <Typography variant="title" isCentered>
            {isBusy ? t("common.oneMoment") : title}
          </Typography>
          <Typography color={colors.secondary} isCentered>
            {isBusy ? t("reader.cardRead") : getHint()}
          </Typography>
          {/* Android and some external readers never report that a card has stayed. */}
          {isPayment && !isBusy && !needsSession && !errorText && (
            <Typography variant="caption" isCentered>
              {t("reader.hints.restingCard")}
            </Typography>
          )}
        </View>
      </>
    );
  }

  return (
    <View style={selectStyles(styles, "prompt", { large: !isCompact })}>
      <ReaderProblemNotice />
      {(canRead || isBusy) && (isCompact ? renderTitleRow() : renderTapTarget())}
      {errorText && <Notice tone="danger" message={errorText} />}
      {needsSession && (
        <PillButton
          variant={isCompact ? "tint" : "primary"}
          icon={NfcIcon}
          label={t("reader.readCard")}
          isDisabled={isBusy}
          onPress={restartSession}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: theme.spacing.gap },
  large: { flexGrow: 1, justifyContent: "center" },
  compactTitle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.tight,
  },
  compactText: { flexShrink: 1 },
});
