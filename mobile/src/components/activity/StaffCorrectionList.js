import { round } from "es-toolkit";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import UserIcon from "lucide-react-native/icons/user";
import { useStaffCorrections } from "../../hooks/queries/activity.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import RecordList from "../lists/RecordList.js";
import ValueRow from "../lists/ValueRow.js";
import StatusPill from "../ui/StatusPill.js";

export default function StaffCorrectionList() {
  const { t } = useLocale();
  const { formatDay, formatAmountWithSymbol, joinParts, formatStandName } = useFormatters();
  const query = useStaffCorrections();

  function describeShare({ correctionMinor, salesMinor }) {
    if (salesMinor === 0) return t("activity.noSales");
    return t("activity.shareOfSales", {
      percent: `${round((correctionMinor / salesMinor) * 100, 1)}%`,
      amount: formatAmountWithSymbol(salesMinor),
    });
  }

  function renderCorrections({ date, staffName, standName, totals, ...amounts }) {
    return (
      <>
        <ListRow
          icon={UserIcon}
          title={staffName}
          subtitle={joinParts(formatDay(date), formatStandName(standName))}
          badge={<StatusPill tone="neutral" label={describeShare(amounts)} />}
        />
        {totals.map(({ kind, count, amountMinor }) => (
          <ValueRow
            key={kind}
            label={t(`activity.kinds.${kind}`, { total: count })}
            amountMinor={amountMinor}
          />
        ))}
      </>
    );
  }

  return (
    <RecordList
      query={query}
      getKey={({ date, staffId }) => `${date} ${staffId}`}
      renderRecord={renderCorrections}
      emptyProps={{
        icon: Undo2Icon,
        title: t("activity.noCorrections"),
        message: t("activity.noCorrectionsHint"),
      }}
    />
  );
}
