import NfcIcon from "lucide-react-native/icons/nfc";
import { useLocale } from "../../hooks/useLocale.js";
import { useReaderStatus } from "../../hooks/useReaderStatus.js";
import StatusPill from "../ui/StatusPill.js";

/** With `isCompact`, only a problem is spelled out. */
export default function ReaderStatusPill({ isCompact }) {
  const { t } = useLocale();
  const { status } = useReaderStatus();
  return (
    <StatusPill
      icon={NfcIcon}
      tone={status === "ready" ? "primary" : "warning"}
      label={t(`reader.statuses.${status}`)}
      isLabelHidden={isCompact && status === "ready"}
    />
  );
}
