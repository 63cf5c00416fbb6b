import LockIcon from "lucide-react-native/icons/lock";
import { useLocale } from "../../hooks/useLocale.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

/** The button is disabled while there is a `blockingText`. */
export default function ClosingFooter({ label, blockingText, isLoading, onPress }) {
  const { t } = useLocale();
  return (
    <>
      <Typography variant="caption" isCentered>
        {blockingText ?? t("day.finalNotice")}
      </Typography>
      <PillButton
        icon={LockIcon}
        label={label}
        isDisabled={Boolean(blockingText)}
        isLoading={isLoading}
        onPress={onPress}
      />
    </>
  );
}
