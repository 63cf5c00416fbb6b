import XIcon from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import IconButton from "../ui/IconButton.js";
import CardChangeNotice from "./CardChangeNotice.js";

/** Lists the replacements and returns whose result is unknown or has not been dismissed. */
export default function CardChangeList() {
  const { t } = useLocale();
  const { dismissChange } = useRuntime().offlineClient.cardChanges;
  return useQueueStatus((status) => status.cardChanges).map((change) => (
    <View key={change.id} style={styles.row}>
      <View style={styles.notice}>
        <CardChangeNotice change={change} />
      </View>
      {change.outcome && (
        <IconButton
          icon={XIcon}
          label={t("common.close")}
          onPress={() => dismissChange(change.id)}
        />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  notice: { flex: 1 },
});
