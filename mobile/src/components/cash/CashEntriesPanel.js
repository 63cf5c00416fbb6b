import { getEntryChangeMinor } from "@naqra/domain/drawers";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";

export default function CashEntriesPanel({ entries }) {
  const { t } = useLocale();
  const { formatTime, joinParts } = useFormatters();
  if (entries.length === 0) return null;

  return (
    <Panel title={t("cashEntry.list")} hasRows>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={t(`cashEntry.types.${entry.type}`)}
          subtitle={joinParts(formatTime(entry.createdAt), entry.createdByName, entry.reason)}
          endElement={<Amount amountMinor={getEntryChangeMinor(entry)} />}
        />
      ))}
    </Panel>
  );
}
