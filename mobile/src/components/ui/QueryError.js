import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { getErrorCode } from "../../lib/errors.js";
import EmptyNotice from "./EmptyNotice.js";

export default function QueryError({ query }) {
  const { t } = useLocale();
  const { describeError } = useFormatters();
  const errorCode = getErrorCode(query.error);
  return (
    <EmptyNotice
      icon={errorCode === "no_connection" ? WifiOffIcon : CircleAlertIcon}
      title={t("common.loadFailed")}
      message={describeError(errorCode)}
      actionLabel={t("common.retry")}
      onAction={query.refetch}
    />
  );
}
