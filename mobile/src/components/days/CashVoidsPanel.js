import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/useLocale.js";
import CollapsiblePanel from "../lists/CollapsiblePanel.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";

/** Lists the cash that each staff member voided or corrected. Renders nothing without any. */
export default function CashVoidsPanel({ cashVoids }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <CollapsiblePanel
      title={t("cashVoids.title")}
      records={cashVoids}
      getSearchText={({ staffName }) => staffName}
      renderRecord={(summary) => (
        <ListRow
          key={summary.staffId}
          title={summary.staffName}
          endElement={<Amount amountMinor={summary.amountMinor} />}
          hasChevron
          onPress={() => navigation.navigate("CashVoids", { summary })}
        />
      )}
    />
  );
}
