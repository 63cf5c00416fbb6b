import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useIosAnnouncement } from "../../hooks/useIosAnnouncement.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReaderStatus } from "../../hooks/useReaderStatus.js";
import ButtonRow from "../ui/ButtonRow.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";

/** Says why cards cannot be read and offers the fix. Renders nothing while a reader is ready. */
export default function ReaderProblemNotice() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { cardReader } = useAdapters();
  const { status } = useReaderStatus();
  const message = status === "ready" ? null : t(`reader.problems.${status}`);
  useIosAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.notice}>
      <Notice tone="warning" message={message} />
      {status !== "connecting" && status !== "lost" && (
        <ButtonRow>
          {status === "nfc_off" && (
            <PillButton
              variant="tint"
              label={t("reader.enableNfc")}
              onPress={cardReader.openNfcSettings}
            />
          )}
          {status === "bluetooth_denied" && (
            <PillButton
              variant="tint"
              label={t("reader.openSettings")}
              onPress={cardReader.openAppSettings}
            />
          )}
          <PillButton
            variant="outline"
            label={t("reader.pair")}
            onPress={() => navigation.navigate("ReaderPairing")}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: theme.spacing.tight } });
