import { useLocale } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";
import Notice from "../ui/Notice.js";

export default function SuspensionNotice() {
  const { t } = useLocale();
  const { isSuspended } = useVenue();
  return isSuspended ? <Notice tone="warning" message={t("suspension.notice")} /> : null;
}
