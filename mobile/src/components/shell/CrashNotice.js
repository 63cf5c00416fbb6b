import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import EmptyNotice from "../ui/EmptyNotice.js";

export default function CrashNotice() {
  const { styles } = useTheme(createStyles);
  const { t } = useLocale();
  const { restartApp } = useAdapters();
  return (
    <View style={styles.screen}>
      <EmptyNotice
        icon={CircleAlertIcon}
        title={t("crash.title")}
        message={t("crash.message")}
        actionLabel={t("crash.restart")}
        onAction={restartApp}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      justifyContent: "center",
      padding: theme.spacing.screen,
      backgroundColor: colors.screen,
    },
  });
