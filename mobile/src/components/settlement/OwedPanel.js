import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";
import StatusPill from "../ui/StatusPill.js";
import StandEntryRow from "./StandEntryRow.js";

/** Names the stand in full, with what it is owed and its latest payout, whatever the range. */
export default function OwedPanel({ statement: { stand, owedMinor, lastPayout } }) {
  const { t } = useLocale();
  return (
    <Panel hasRows>
      <ListRow
        title={stand.displayName}
        badge={stand.archived && <StatusPill tone="neutral" label={t("archive.archived")} />}
      />
      <ListRow
        title={t("settlement.owed")}
        subtitle={owedMinor < 0 && t("statement.standOwes")}
        endElement={<Amount amountMinor={owedMinor} size="metric" hasSymbol />}
      />
      {lastPayout && <StandEntryRow entry={lastPayout} title={t("statement.lastPayout")} />}
    </Panel>
  );
}
