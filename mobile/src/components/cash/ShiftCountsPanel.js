import { useNavigation } from "@react-navigation/native";
import { sortBy, sumBy } from "es-toolkit";
import { useDrawers } from "../../hooks/queries/cash.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import CollapsiblePanel from "../lists/CollapsiblePanel.js";
import ListRow from "../lists/ListRow.js";
import ValueRow from "../lists/ValueRow.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import DifferencePill from "./DifferencePill.js";

function hasDifference({ shifts }) {
  return shifts.some(({ countedMinor, expectedMinor }) => countedMinor !== expectedMinor);
}

/** Drawers with a difference come first, so that a collapsed list shows them. */
function selectDrawers(drawers) {
  const listedDrawers = drawers.filter(
    ({ role, shifts, isShiftOpen }) => shifts.length > 0 || (isShiftOpen && role !== "seller"),
  );
  return sortBy(listedDrawers, [(drawer) => (hasDifference(drawer) ? 0 : 1)]);
}

/** Lists a day's shift counts and uncounted cashiers. Renders nothing without any count. */
export default function ShiftCountsPanel({ dayId }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, joinParts } = useFormatters();
  const navigation = useNavigation();
  const { data, error } = useDrawers(dayId);
  if (!data) return <ErrorNotice error={error} />;
  if (data.drawers.every(({ shifts }) => shifts.length === 0)) return null;

  function renderDrawer({ staffId, name, role, shifts, isShiftOpen, expectedMinor }) {
    const countedText = formatAmountWithSymbol(sumBy(shifts, (shift) => shift.countedMinor));
    return (
      <ListRow
        key={staffId}
        title={name}
        subtitle={joinParts(
          role === "seller" && t("drawers.splitCash"),
          shifts.length > 0 && t("shift.countedAmount", { amount: countedText }),
          isShiftOpen && t("shift.uncounted", { amount: formatAmountWithSymbol(expectedMinor) }),
        )}
        badge={shifts.length > 0 && <DifferencePill shifts={shifts} />}
        onPress={() => navigation.navigate("Drawer", { dayId, staffId })}
      />
    );
  }

  return (
    <CollapsiblePanel
      title={t("shift.counts")}
      records={selectDrawers(data.drawers)}
      renderRecord={renderDrawer}
    >
      <ValueRow label={t("drawers.inOffice")} amountMinor={data.office.expectedMinor} />
      <ListRow title={t("drawers.all")} onPress={() => navigation.navigate("Drawers", { dayId })} />
    </CollapsiblePanel>
  );
}
