import CalendarIcon from "lucide-react-native/icons/calendar";
import LockIcon from "lucide-react-native/icons/lock";
import Share2Icon from "lucide-react-native/icons/share-2";
import { StyleSheet, View } from "react-native";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import IconButton from "../../components/ui/IconButton.js";
import ListRow from "../../components/ui/ListRow.js";
import RecordList from "../../components/ui/RecordList.js";
import StatusPill from "../../components/ui/StatusPill.js";
import { theme } from "../../constants/theme.js";
import { useDayReportSharing, useDays } from "../../hooks/queries/days.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";

export default function DaysScreen({ navigation }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { formatDay, formatAmountWithSymbol } = useFormatters();
  const query = useDays();
  const sharing = useDayReportSharing();

  function renderDay(day) {
    const isOpen = day.status === "open";
    return (
      <View style={styles.row}>
        <View style={styles.summary}>
          <ListRow
            icon={isOpen ? CalendarIcon : LockIcon}
            tone={isOpen ? "primary" : "neutral"}
            title={formatDay(day.date)}
            subtitle={
              isOpen
                ? t("days.expected", { amount: formatAmountWithSymbol(day.cashExpectedMinor) })
                : t("days.counted", { amount: formatAmountWithSymbol(day.cashCountedMinor) })
            }
            badge={
              <StatusPill
                tone={isOpen ? "primary" : "neutral"}
                label={t(`days.statuses.${day.status}`)}
              />
            }
            hasChevron={isOpen}
            onPress={() => navigation.navigate("Day", { dayId: day.id })}
          />
        </View>
        {!isOpen && (
          <IconButton
            isOutlined
            icon={Share2Icon}
            color={colors.primary}
            label={t("common.shareCsv")}
            isDisabled={sharing.isPending}
            onPress={() => sharing.runAction(day)}
          />
        )}
      </View>
    );
  }

  return (
    <ScreenLayout title={t("days.title")} hasList>
      <RecordList
        query={query}
        renderRecord={renderDay}
        emptyProps={{ icon: CalendarIcon, title: t("days.empty"), message: t("days.emptyHint") }}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  summary: { flex: 1 },
});
