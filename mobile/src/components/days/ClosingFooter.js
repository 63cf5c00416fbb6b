import LockIcon from "lucide-react-native/icons/lock";
import { useLocale } from "../../hooks/useLocale.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

/** `closing` is the action that the button runs. The button is disabled while there is a `blockingText`. */
export default function ClosingFooter({ label, blockingText, closing, onPress }) {
  const { t } = useLocale();
  return (
    <>
      {closing.error?.isResultUnknown && <ErrorNotice error={closing.error} />}
      <Typography variant="caption" isCentered>
        {blockingText ?? t("day.finalNotice")}
      </Typography>
      <PillButton
        icon={LockIcon}
        label={label}
        isDisabled={Boolean(blockingText)}
        isLoading={closing.isPending}
        onPress={onPress}
      />
    </>
  );
}
