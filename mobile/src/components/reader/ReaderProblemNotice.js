import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useIosAnnouncement } from "../../hooks/useIosAnnouncement.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReaderState } from "../../hooks/useReaderState.js";
import ButtonRow from "../ui/ButtonRow.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";
import { getReaderAdvice } from "./getReaderAdvice.js";

/** Says why cards cannot be read and offers the fix. Renders nothing while a reader is ready. */
export default function ReaderProblemNotice() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { cardReader } = useAdapters();
  const advice = getReaderAdvice(useReaderState());
  const message = advice?.messageKeys.map((key) => t(key)).join(" ");
  useIosAnnouncement(message);
  if (!advice) return null;

  const handlersByAction = {
    enableNfc: cardReader.openNfcSettings,
    openSettings: cardReader.openAppSettings,
    pair: () => navigation.navigate("ReaderPairing"),
  };
  return (
    <View style={styles.notice}>
      <Notice tone="warning" message={message} />
      {advice.actions.length > 0 && (
        <ButtonRow>
          {advice.actions.map((action, index) => (
            <PillButton
              key={action}
              variant={index === 0 ? "tint" : "outline"}
              label={t(`reader.${action}`)}
              onPress={handlersByAction[action]}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: theme.spacing.tight } });
