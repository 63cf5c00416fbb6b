import { addDaysToDate } from "@naqra/domain/businessDate";
import { formatMonthAndYear } from "@naqra/domain/localeFormat";
import { range } from "es-toolkit";
import CalendarIcon from "lucide-react-native/icons/calendar";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { getMonthRange } from "../../utils/dateRange.js";
import DialogFrame from "../ui/DialogFrame.js";
import IconButton from "../ui/IconButton.js";
import PillButton from "../ui/PillButton.js";
import { selectStyles } from "../ui/selectStyles.js";
import Touchable from "../ui/Touchable.js";
import Typography from "../ui/Typography.js";
import PickerField from "./PickerField.js";

const MAX_MONTH_DAY_COUNT = 31;

function MonthGrid({ selectedDate, maxDate, onSelect }) {
  const { colors, styles } = useTheme(createStyles);
  const { t, language, isRtl } = useLocale();
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(() => getMonthRange(selectedDate));

  function renderDay(dayIndex) {
    const date = addDaysToDate(month.from, dayIndex);
    // Every month has the same height, so the arrows do not move between presses.
    if (date > month.to) return <View key={date} style={styles.day} />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        label={formatDate(date)}
        isDisabled={Boolean(maxDate) && date > maxDate}
        onPress={() => onSelect(date)}
        style={selectStyles(styles, "day", { selected: isSelected })}
      >
        <Typography variant="strong" color={isSelected ? colors.inverse : undefined}>
          {dayIndex + 1}
        </Typography>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon={isRtl ? ChevronRightIcon : ChevronLeftIcon}
          label={t("dateRange.previousMonth")}
          onPress={() => setMonth(getMonthRange(addDaysToDate(month.from, -1)))}
        />
        <Typography variant="strong" isCentered style={styles.month}>
          {formatMonthAndYear(month.from, language)}
        </Typography>
        <IconButton
          icon={isRtl ? ChevronLeftIcon : ChevronRightIcon}
          label={t("dateRange.nextMonth")}
          isDisabled={Boolean(maxDate) && month.to >= maxDate}
          onPress={() => setMonth(getMonthRange(addDaysToDate(month.to, 1)))}
        />
      </View>
      <View role="radiogroup" style={styles.grid}>
        {range(MAX_MONTH_DAY_COUNT).map(renderDay)}
      </View>
    </>
  );
}

/** `value` and the optional `maxDate` are business dates, such as "2027-01-07". */
export default function DateField({ label, value, maxDate, onChange }) {
  const { t } = useLocale();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function selectDate(date) {
    closeDialog();
    onChange(date);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={formatDate(value)}
        icon={CalendarIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DialogFrame
          title={label}
          footer={<PillButton variant="outline" label={t("common.cancel")} onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <MonthGrid selectedDate={value} maxDate={maxDate} onSelect={selectDate} />
        </DialogFrame>
      )}
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center" },
    month: { flex: 1 },
    grid: { flexDirection: "row", flexWrap: "wrap" },
    day: {
      alignItems: "center",
      justifyContent: "center",
      width: "20%",
      minHeight: theme.sizes.touchTarget,
      borderRadius: theme.radii.tile,
    },
    selected: { backgroundColor: colors.primary },
  });
