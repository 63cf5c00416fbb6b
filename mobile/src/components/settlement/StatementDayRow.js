import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatPercent } from "../../utils/percent.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import AmountColumns from "./AmountColumns.js";

export default function StatementDayRow({ day }) {
  const { t } = useLocale();
  const { formatDate, formatSaleCount } = useFormatters();
  const percent = `${formatPercent(day.commissionBasisPoints)}%`;
  return (
    <View accessible>
      <ListRow
        title={formatDate(day.date)}
        subtitle={formatSaleCount(day.chargeCount)}
        endElement={<Amount amountMinor={day.payableMinor} />}
      />
      <AmountColumns
        columns={[
          { label: t("settlement.cardSales"), amountMinor: day.chargedMinor },
          { label: t("settlement.commissionRate", { percent }), amountMinor: -day.commissionMinor },
          { label: t("settlement.tips"), amountMinor: day.tipMinor, isOptional: true },
          {
            label: t("settlement.splitCashHeld"),
            amountMinor: day.cashPartMinor,
            isOptional: true,
          },
        ]}
      />
    </View>
  );
}
