import { useNavigation } from "@react-navigation/native";
import StoreIcon from "lucide-react-native/icons/store";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import CollapsiblePanel from "../lists/CollapsiblePanel.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";

/** Each row opens the stand's movements, limited to `dayId` when it is set. */
export default function StandTotalsPanel({ stands, dayId }) {
  const { t } = useLocale();
  const { joinParts, formatAmountWithSymbol, formatSaleCount } = useFormatters();
  const navigation = useNavigation();

  function renderStand({ id, displayName, chargedMinor, chargeCount, cashPartMinor, tipMinor }) {
    const salesLine = joinParts(
      formatSaleCount(chargeCount),
      cashPartMinor !== 0 &&
        t("totals.splitCashAmount", { amount: formatAmountWithSymbol(cashPartMinor) }),
    );
    const tipLine = t("tip.total", { amount: formatAmountWithSymbol(tipMinor) });
    return (
      <ListRow
        key={id}
        icon={StoreIcon}
        title={displayName}
        subtitle={tipMinor === 0 ? salesLine : `${salesLine}\n${tipLine}`}
        endElement={<Amount amountMinor={chargedMinor} />}
        onPress={() => navigation.navigate("Movements", { standId: id, dayId })}
      />
    );
  }

  return <CollapsiblePanel title={t("stands.title")} records={stands} renderRecord={renderStand} />;
}
