import { partition, sumBy } from "es-toolkit";
import BriefcaseIcon from "lucide-react-native/icons/briefcase";
import SearchIcon from "lucide-react-native/icons/search";
import CashEntryButtons from "../../../components/cash/CashEntryButtons.js";
import DrawerRow from "../../../components/cash/DrawerRow.js";
import SplitCashTotal from "../../../components/cash/SplitCashTotal.js";
import SearchField from "../../../components/fields/SearchField.js";
import SelectField from "../../../components/fields/SelectField.js";
import ListHeader from "../../../components/lists/ListHeader.js";
import ListRow from "../../../components/lists/ListRow.js";
import RecordList from "../../../components/lists/RecordList.js";
import ValueRow from "../../../components/lists/ValueRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import Amount from "../../../components/ui/Amount.js";
import Panel from "../../../components/ui/Panel.js";
import { useDrawers } from "../../../hooks/queries/cash.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useRecordSearch } from "../../../hooks/useRecordSearch.js";

const isSellerDrawer = ({ role }) => role === "seller";

/** Split cash is outside the day's expected cash, so sellers follow a total of their own. */
function groupRecords(records) {
  const [sellerRecords, otherRecords] = partition(records, isSellerDrawer);
  if (sellerRecords.length === 0) return otherRecords;
  const expectedMinor = sumBy(sellerRecords, (drawer) => drawer.expectedMinor);
  return [...otherRecords, { isSplitCashTotal: true, expectedMinor }, ...sellerRecords];
}

function getRecordKey({ isSplitCashTotal, staffId }) {
  return isSplitCashTotal ? "splitCashTotal" : (staffId ?? "office");
}

export default function DrawersScreen({ navigation, route }) {
  const dayId = route.params?.dayId;
  const { t } = useLocale();
  const { formatDay } = useFormatters();
  const query = useDrawers(dayId);
  const { data } = query;
  const records = data && [
    { ...data.office, staffId: null, name: t("drawers.office") },
    ...data.drawers,
  ];
  const search = useRecordSearch(records, ({ name, standName }) => `${name} ${standName ?? ""}`);
  // With the keyboard open, the split cash total would push the matches out of view.
  const listedRecords = data && !search.isSearching ? groupRecords(records) : search.matches;

  function renderRecord(record) {
    if (record.isSplitCashTotal) return <SplitCashTotal amountMinor={record.expectedMinor} />;
    const openDrawer = () =>
      navigation.navigate("Drawer", { dayId: data.day.id, staffId: record.staffId });
    if (record.staffId) return <DrawerRow drawer={record} onPress={openDrawer} />;
    return (
      <ListRow
        icon={BriefcaseIcon}
        tone="violet"
        title={record.name}
        endElement={<Amount amountMinor={record.expectedMinor} />}
        hasChevron
        onPress={openDrawer}
      />
    );
  }

  const header = data && (
    <ListHeader>
      {data.otherOpenDays.length > 0 && (
        <SelectField
          label={t("drawers.day")}
          options={[data.day, ...data.otherOpenDays].map(({ id, date }) => ({
            value: id,
            label: formatDay(date),
          }))}
          value={data.day.id}
          onChange={(id) => navigation.setParams({ dayId: id })}
        />
      )}
      <Panel hasRows>
        <ValueRow label={t("day.expectedCash")} amountMinor={data.cashExpectedMinor} isTotal />
      </Panel>
      {search.isSearchable && <SearchField {...search.fieldProps} />}
    </ListHeader>
  );

  return (
    <ScreenLayout
      title={t("drawers.title")}
      subtitle={data && formatDay(data.day.date)}
      footer={data?.day.status === "open" && <CashEntryButtons dayId={data.day.id} />}
      hasList
    >
      <RecordList
        query={{ ...query, data: listedRecords }}
        listHeader={header}
        getKey={getRecordKey}
        renderRecord={renderRecord}
        emptyProps={{ icon: SearchIcon, title: t("drawers.noMatch") }}
      />
    </ScreenLayout>
  );
}
