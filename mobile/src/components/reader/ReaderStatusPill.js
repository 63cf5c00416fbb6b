import NfcIcon from "lucide-react-native/icons/nfc";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReaderStatus } from "../../hooks/useReaderStatus.js";
import StatusPill from "../ui/StatusPill.js";

export default function ReaderStatusPill() {
  const { t } = useLocale();
  const { status } = useReaderStatus();
  const isCompact = useIsCompactScreen();
  return (
    <StatusPill
      icon={NfcIcon}
      tone={status === "ready" ? "primary" : "warning"}
      label={t(`reader.statuses.${status}`)}
      isLabelHidden={isCompact && status === "ready"}
    />
  );
}
