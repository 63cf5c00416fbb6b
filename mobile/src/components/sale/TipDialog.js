import { useState } from "react";
import { useFeedback } from "../../hooks/useFeedback.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReads } from "../../hooks/useReads.js";
import AmountDialog from "../ui/AmountDialog.js";

const MAX_INTEGER_DIGITS = 3;

/** Takes a tip's amount. It refuses each tap, because the total is not known yet. */
export default function TipDialog({ onSubmit, onClose }) {
  const { t } = useLocale();
  const playFeedback = useFeedback();
  const [hasRefusedTap, setHasRefusedTap] = useState(false);

  useReads(() => {
    playFeedback("error");
    setHasRefusedTap(true);
  });

  return (
    <AmountDialog
      title={hasRefusedTap ? t("tip.finishFirst") : t("movementTypes.tip")}
      maxIntegerDigits={MAX_INTEGER_DIGITS}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
