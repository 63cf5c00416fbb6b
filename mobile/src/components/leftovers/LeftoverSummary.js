import { addDaysToDate } from "@naqra/domain/businessDate";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import Panel from "../ui/Panel.js";
import SelectField from "../ui/SelectField.js";
import ValueRow from "../ui/ValueRow.js";

const CUTOFF_DAY_OFFSETS = [0, -7, -30, -90, -180, -365];

/** Selects the cutoff date, whose options count back from the first `before`, and shows its totals. */
export default function LeftoverSummary({ before, totalsQuery, onChangeBefore }) {
  const { t } = useLocale();
  const { formatDate } = useFormatters();
  const [dates] = useState(() => CUTOFF_DAY_OFFSETS.map((offset) => addDaysToDate(before, offset)));
  const totals = totalsQuery.data;

  return (
    <Panel style={styles.panel}>
      <SelectField
        label={t("leftovers.before")}
        options={dates.map((date) => ({ value: date, label: formatDate(date) }))}
        value={before}
        onChange={onChangeBefore}
      />
      <ErrorNotice error={totalsQuery.error} />
      {totals?.cardCount > 0 && (
        <View>
          <ValueRow
            isTotal
            label={t("cards.cardCount", { count: totals.cardCount })}
            amountMinor={totals.balanceMinor}
          />
          {totals.promoMinor > 0 && (
            <ValueRow label={t("leftovers.promo")} amountMinor={totals.promoMinor} />
          )}
          {totals.debtMinor > 0 && (
            <ValueRow label={t("leftovers.debts")} amountMinor={-totals.debtMinor} />
          )}
          {totals.depositMinor > 0 && (
            <ValueRow label={t("leftovers.deposits")} amountMinor={totals.depositMinor} />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: theme.spacing.gap },
});
