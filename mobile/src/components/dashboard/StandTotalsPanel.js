import { useNavigation } from "@react-navigation/native";
import StoreIcon from "lucide-react-native/icons/store";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Amount from "../ui/Amount.js";
import ListRow from "../ui/ListRow.js";
import Panel from "../ui/Panel.js";

/** Each row opens the stand's movements, limited to `dayId` when it is set. */
export default function StandTotalsPanel({ stands, dayId }) {
  const { t } = useLocale();
  const { joinParts, formatAmountWithSymbol } = useFormatters();
  const navigation = useNavigation();
  if (stands.length === 0) return null;

  return (
    <Panel title={t("stands.title")} hasRows>
      {stands.map(({ id, name, chargedMinor, chargeCount, cashPartMinor }) => (
        <ListRow
          key={id}
          icon={StoreIcon}
          title={name}
          subtitle={joinParts(
            t("common.saleCount", { count: chargeCount }),
            cashPartMinor !== 0 &&
              t("totals.splitCashAmount", { amount: formatAmountWithSymbol(cashPartMinor) }),
          )}
          endElement={<Amount amountMinor={chargedMinor} />}
          onPress={() => navigation.navigate("Movements", { standId: id, dayId })}
        />
      ))}
    </Panel>
  );
}
