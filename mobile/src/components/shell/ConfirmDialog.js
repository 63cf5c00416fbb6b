import { ALTERNATIVE_ANSWER } from "../../constants/confirmation.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOverlay } from "../../hooks/useOverlay.js";
import { useTheme } from "../../hooks/useTheme.js";
import DialogFrame from "../ui/DialogFrame.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

/** Shows the question that `useConfirmation` asks. */
export default function ConfirmDialog() {
  const { colors } = useTheme();
  const { t } = useLocale();
  const confirmation = useOverlay((overlay) => overlay.confirmation);
  const answerConfirmation = useOverlay((overlay) => overlay.answerConfirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, alternativeLabel, isDestructive } = confirmation;
  const footer = (
    <>
      <PillButton
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        onPress={() => answerConfirmation(true)}
      />
      {alternativeLabel && (
        <PillButton
          variant="outline"
          label={alternativeLabel}
          onPress={() => answerConfirmation(ALTERNATIVE_ANSWER)}
        />
      )}
      <PillButton
        variant="outline"
        label={t("common.goBack")}
        onPress={() => answerConfirmation(false)}
      />
    </>
  );
  return (
    <DialogFrame title={title} footer={footer} onClose={() => answerConfirmation(false)}>
      <Typography isCentered color={colors.secondaryStrong}>
        {message}
      </Typography>
    </DialogFrame>
  );
}
