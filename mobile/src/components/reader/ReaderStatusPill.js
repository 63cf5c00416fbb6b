import NfcIcon from "lucide-react-native/icons/nfc";
import { useReaderStatus } from "../../hooks/readerHooks.js";
import { useLocale } from "../../hooks/useLocale.js";
import StatusPill from "../ui/StatusPill.js";

export default function ReaderStatusPill() {
  const { t } = useLocale();
  const { status } = useReaderStatus();
  return (
    <StatusPill
      icon={NfcIcon}
      tone={status === "ready" ? "primary" : "warning"}
      label={t(`reader.statuses.${status}`)}
    />
  );
}
