import { useNavigation } from "@react-navigation/native";
import CalendarIcon from "lucide-react-native/icons/calendar";
import LockIcon from "lucide-react-native/icons/lock";
import Share2Icon from "lucide-react-native/icons/share-2";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useDayName } from "../../hooks/useDayName.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import DifferencePill from "../cash/DifferencePill.js";
import ListRow from "../lists/ListRow.js";
import IconButton from "../ui/IconButton.js";
import StatusPill from "../ui/StatusPill.js";

/** `sharing` is the result of `useDayReportSharing`. */
export default function DayRow({ day, sharing }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { formatAmountWithSymbol, joinParts } = useFormatters();
  const navigation = useNavigation();
  const { dateText, numberText } = useDayName(day);
  const { cashExpectedMinor: expectedMinor, cashCountedMinor: countedMinor } = day;
  const isOpen = day.status === "open";
  const hasBankDifference = day.bankReports.some(
    (report) => report.reportedMinor !== report.expectedMinor,
  );
  // "No difference" would contradict a difference at the bank.
  const showsCashDifference =
    countedMinor !== null && (countedMinor !== expectedMinor || !hasBankDifference);
  const tone = isOpen ? "primary" : "neutral";

  const badges = (
    <View style={styles.badges}>
      <StatusPill tone={tone} label={t(`days.statuses.${day.status}`)} />
      {!isOpen && countedMinor === null && (
        <StatusPill tone="neutral" label={t("day.notCounted")} />
      )}
      {showsCashDifference && <DifferencePill shifts={[{ expectedMinor, countedMinor }]} />}
      {hasBankDifference && <StatusPill tone="danger" label={t("bankReport.difference")} />}
    </View>
  );

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon={isOpen ? CalendarIcon : LockIcon}
          tone={tone}
          title={dateText}
          subtitle={joinParts(
            numberText,
            t("days.sales", { amount: formatAmountWithSymbol(day.chargedMinor) }),
          )}
          badge={badges}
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

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  summary: { flex: 1 },
  badges: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 4 },
});
