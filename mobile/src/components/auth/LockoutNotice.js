import LockIcon from "lucide-react-native/icons/lock";
import { useCountdown } from "../../hooks/useCountdown.js";
import { useLocale } from "../../hooks/useLocale.js";
import { PIN_LOCKOUT_MS } from "../../hooks/usePinLock.js";
import { formatCountdown } from "../../utils/formatCountdown.js";
import Notice from "../ui/Notice.js";

export default function LockoutNotice({ lockedUntilMs, onExpire }) {
  const { t } = useLocale();
  const seconds = useCountdown({ deadlineMs: lockedUntilMs, durationMs: PIN_LOCKOUT_MS, onExpire });
  return (
    <Notice
      tone="danger"
      icon={LockIcon}
      message={t("pin.locked", { time: formatCountdown(seconds) })}
    />
  );
}
