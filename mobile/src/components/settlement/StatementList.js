import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import { useState } from "react";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListHeader from "../lists/ListHeader.js";
import ListRow from "../lists/ListRow.js";
import RecordList from "../lists/RecordList.js";
import ValueRow from "../lists/ValueRow.js";
import Amount from "../ui/Amount.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import SegmentedControl from "../ui/SegmentedControl.js";
import OwedPanel from "./OwedPanel.js";
import RefreshFailure from "./RefreshFailure.js";
import SettlementTotals from "./SettlementTotals.js";
import StandEntryRow from "./StandEntryRow.js";
import StatementDayRow from "./StatementDayRow.js";

/** Shows a statement `query`. `actions` follow its totals. */
export default function StatementList({ query, rangeField, actions, onSelectEntry }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const [listName, setListName] = useState("days");
  const statement = query.data;

  const listsByName = {
    days: { getKey: ({ dayId }) => dayId, renderRecord: (day) => <StatementDayRow day={day} /> },
    items: {
      getKey: ({ name, amountMinor }) => `${amountMinor}:${name}`,
      renderRecord: ({ name, amountMinor, quantity, totalMinor }) => (
        <ListRow
          title={name}
          subtitle={t("statement.quantity", {
            quantity,
            price: formatAmountWithSymbol(amountMinor),
          })}
          endElement={<Amount amountMinor={totalMinor} />}
        />
      ),
    },
    entries: {
      renderRecord: (entry) => (
        <StandEntryRow
          entry={entry}
          onPress={onSelectEntry && !entry.isVoided ? () => onSelectEntry(entry) : undefined}
        />
      ),
    },
  };

  function renderTotals({ totals, tips, openChargedMinor }) {
    return (
      <>
        {openChargedMinor !== 0 && (
          <Notice
            message={t("statement.openSales", { amount: formatAmountWithSymbol(openChargedMinor) })}
          />
        )}
        <SettlementTotals totals={totals} />
        {actions}
        {tips.length > 0 && (
          <Panel title={t("statement.tipsByPerson")} hasRows>
            {tips.map(({ staffId, name, tipMinor }) => (
              <ValueRow key={staffId} label={name} amountMinor={tipMinor} />
            ))}
          </Panel>
        )}
        <SegmentedControl
          label={t("statement.title")}
          options={Object.keys(listsByName).map((value) => ({
            value,
            label: t(`statement.lists.${value}`),
          }))}
          value={listName}
          onChange={setListName}
        />
      </>
    );
  }

  return (
    <RecordList
      {...listsByName[listName]}
      query={{
        ...query,
        data: listName === "days" ? statement?.days.slice().reverse() : statement?.[listName],
      }}
      listHeader={
        <ListHeader>
          <RefreshFailure query={query} />
          {statement && <OwedPanel statement={statement} />}
          {rangeField}
          {statement && renderTotals(statement)}
        </ListHeader>
      }
      emptyProps={{ icon: ReceiptTextIcon, title: t(`statement.emptyLists.${listName}`) }}
    />
  );
}
