import { formatCardName } from "@naqra/domain/uid";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import ClockIcon from "lucide-react-native/icons/clock";
import InfoIcon from "lucide-react-native/icons/info";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";

const APPEARANCE_BY_STATUS = {
  pending: { icon: ClockIcon, tone: "neutral" },
  booked: { icon: CircleCheckIcon, tone: "primary" },
  alreadyGranted: { icon: InfoIcon, tone: "warning" },
  noPromo: { icon: InfoIcon, tone: "neutral" },
  unknown: { icon: TriangleAlertIcon, tone: "warning" },
  failed: { icon: CircleXIcon, tone: "danger" },
};

/** Returns the result of a tap of `usePromoBatch` as a sentence. */
export function describePromoTap(tap, { t, describeError, formatAmountWithSymbol }) {
  const { status, operation, errorCode, isRepeat } = tap;
  if (status === "failed") return t("freeCredit.failed", { cause: describeError(errorCode) });
  if (status !== "booked") return t(`freeCredit.statuses.${status}`);
  const amount = formatAmountWithSymbol(operation.amountMinor);
  return isRepeat
    ? t(`freeCredit.repeated.${operation.type}`, { amount })
    : t(`freeCredit.booked.${operation.type}`, { amount });
}

export default function PromoTapRow({ tap, onRetry, onSecondGrant }) {
  const { t } = useLocale();
  const formatters = useFormatters();
  const handlersByStatus = { unknown: onRetry, failed: onRetry, alreadyGranted: onSecondGrant };
  return (
    <ListRow
      {...APPEARANCE_BY_STATUS[tap.status]}
      title={t("card.name", { name: formatCardName(tap) })}
      subtitle={describePromoTap(tap, { t, ...formatters })}
      onPress={handlersByStatus[tap.status]}
    />
  );
}
