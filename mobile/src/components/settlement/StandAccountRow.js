import { getOtherDatesMinor } from "@naqra/domain/standAccount";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import StatusPill from "../ui/StatusPill.js";
import Touchable from "../ui/Touchable.js";
import Typography from "../ui/Typography.js";
import AmountColumns from "./AmountColumns.js";

export default function StandAccountRow({ stand, onPress }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <Touchable actionKey={stand.id} onPress={onPress}>
      <ListRow
        title={stand.displayName}
        badge={stand.archived && <StatusPill tone="neutral" label={t("archive.archived")} />}
        endElement={
          <View style={styles.owed}>
            <Typography variant="caption">{t("settlement.owed")}</Typography>
            <Amount
              amountMinor={stand.owedMinor}
              color={stand.owedMinor < 0 ? colors.danger : colors.primary}
            />
          </View>
        }
        hasChevron
      />
      <AmountColumns
        columns={[
          { label: t("settlement.earned"), amountMinor: stand.payableMinor },
          { label: t("settlement.fees"), amountMinor: stand.feeMinor },
          { label: t("settlement.paid"), amountMinor: stand.paidMinor },
          { label: t("settlement.credits"), amountMinor: stand.creditMinor, isOptional: true },
          {
            label: t("settlement.otherDates"),
            amountMinor: getOtherDatesMinor(stand),
            isOptional: true,
          },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ owed: { alignItems: "flex-end" } });
