import { getDrawerBankMinor } from "@naqra/domain/bankReports";
import { useNavigation } from "@react-navigation/native";
import { useDrawers } from "../../hooks/queries/cash.js";
import { useLocale } from "../../hooks/useLocale.js";
import CollapsiblePanel from "../lists/CollapsiblePanel.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import ErrorNotice from "../ui/ErrorNotice.js";

/** Lists each drawer's total of `method`. A row opens its payments, which show their slips. */
export default function BankDrawersPanel({ dayId, method }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { data, error } = useDrawers(dayId);
  if (!data) return <ErrorNotice error={error} />;

  return (
    <CollapsiblePanel
      title={t(`bankReport.${method}.byStaff`)}
      records={data.drawers.filter((drawer) => getDrawerBankMinor(drawer, method) !== 0)}
      renderRecord={(drawer) => (
        <ListRow
          key={drawer.staffId}
          title={drawer.name}
          subtitle={t("bankReport.checkSlips")}
          endElement={<Amount amountMinor={getDrawerBankMinor(drawer, method)} />}
          hasChevron
          onPress={() =>
            navigation.navigate("Movements", { dayId, staffId: drawer.staffId, method })
          }
        />
      )}
    />
  );
}
