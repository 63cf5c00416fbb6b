import { compact } from "es-toolkit";
import DoorOpenIcon from "lucide-react-native/icons/door-open";
import StoreIcon from "lucide-react-native/icons/store";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import Typography from "../ui/Typography.js";
import DifferencePill from "./DifferencePill.js";

export default function DrawerRow({ drawer, onPress }) {
  const { name, role, standName, totals, shifts, expectedMinor, isShiftOpen } = drawer;
  const { t } = useLocale();
  const { formatNumber, joinParts, formatStandName } = useFormatters();
  const describeTotal = (key, amountMinor) =>
    amountMinor !== 0 && t(key, { amount: formatNumber(amountMinor) });
  const subtitleLines = [
    joinParts(formatStandName(standName)),
    describeTotal("drawers.terminalAmount", totals.terminalMinor),
    describeTotal("drawers.transferAmount", totals.bankTransferMinor),
  ];

  return (
    <ListRow
      icon={role === "seller" ? StoreIcon : DoorOpenIcon}
      tone={role === "seller" ? "neutral" : "primary"}
      title={name}
      subtitle={compact(subtitleLines).join("\n")}
      badge={shifts.length > 0 && <DifferencePill shifts={shifts} />}
      endElement={
        shifts.length > 0 && !isShiftOpen ? (
          <Typography variant="caption">{t("shift.ended")}</Typography>
        ) : (
          <Amount amountMinor={expectedMinor} />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}
