import { UNDO_WINDOW_MS } from "@naqra/domain/movementTypes";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { useCountdown } from "../../hooks/useCountdown.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import { formatCountdown } from "../../utils/formatCountdown.js";
import PillButton from "../ui/PillButton.js";

/** Counts down the undo window of the last charge or top-up, and ends the window at zero. */
export default function UndoButton({ undoWindow, showsAmount, ...buttonProps }) {
  const { t } = useLocale();
  const { formatNumber } = useFormatters();
  const clearUndoWindow = useSale((sale) => sale.clearUndoWindow);
  const seconds = useCountdown({
    deadlineMs: undoWindow.expiresAtMs,
    durationMs: UNDO_WINDOW_MS,
    onExpire: clearUndoWindow,
  });
  const values = {
    time: formatCountdown(seconds),
    amount: formatNumber(undoWindow.operation.amountMinor),
  };
  return (
    <PillButton
      variant="tint"
      icon={Undo2Icon}
      label={showsAmount ? t("result.undoAmount", values) : t("result.undo", values)}
      {...buttonProps}
    />
  );
}
