import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { isolateText } from "../../utils/language.js";
import ValueRow from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";

export default function MovementFields({ movement }) {
  const { t, language } = useLocale();
  const { formatTime, formatAmountWithSymbol, formatDeviceNumber, formatStandName, joinParts } =
    useFormatters();
  const fields = [
    [t("movement.time"), formatTime(movement.occurredAt)],
    [t("movement.receivedOffline"), movement.offline && formatTime(movement.receivedAt)],
    [t("movement.location"), formatStandName(movement.standName)],
    [t("movement.staff"), movement.staffName],
    [t("team.device"), joinParts(formatDeviceNumber(movement.deviceNumber), movement.deviceLabel)],
    [t("payment.method"), movement.method && t(`methods.${movement.method}`)],
    [
      t("movementTypes.cash_part"),
      movement.cashPartMinor > 0 && formatAmountWithSymbol(movement.cashPartMinor),
    ],
    [t("payment.slipRef"), movement.slipRef],
    [t("movementTypes.tip"), movement.tipMinor > 0 && formatAmountWithSymbol(movement.tipMinor)],
    [t("keypad.note"), movement.note],
    [t("movement.reason"), movement.isCancel ? t("movement.cancelReason") : movement.reason],
    [t("movement.review"), movement.review !== "none" && t(`review.statuses.${movement.review}`)],
  ];
  return (
    <Panel hasRows>
      {fields
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <ValueRow key={label} label={label} value={isolateText(value, language)} />
        ))}
    </Panel>
  );
}
