import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useLocale } from "../../hooks/useLocale.js";
import DateField from "../fields/DateField.js";
import ValueRow, { renderNonZeroRow } from "../lists/ValueRow.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import Panel from "../ui/Panel.js";

/** Selects the cutoff date and shows its totals. */
export default function LeftoverSummary({ before, totalsQuery, onChangeBefore }) {
  const { t } = useLocale();
  const businessDate = useBusinessDate();
  const totals = totalsQuery.data;

  return (
    <Panel style={styles.panel}>
      <DateField
        label={t("leftovers.before")}
        maxDate={businessDate}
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
          {renderNonZeroRow(t("leftovers.promo"), totals.promoMinor)}
          {renderNonZeroRow(t("leftovers.debts"), -totals.debtMinor)}
          {renderNonZeroRow(t("leftovers.deposits"), totals.depositMinor)}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: theme.spacing.gap },
});
