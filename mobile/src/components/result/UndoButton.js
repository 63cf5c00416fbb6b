import { UNDO_WINDOW_MS } from "@naqra/domain/movementTypes";
import { getPaymentTotalMinor } from "@naqra/domain/saleItems";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { useCountdown } from "../../hooks/useCountdown.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useResults } from "../../hooks/useResults.js";
import { formatCountdown } from "../../utils/formatCountdown.js";
import PillButton from "../ui/PillButton.js";

/** Counts down `undoWindow` and closes it at zero. A press calls `onPress(undoWindow)`. */
export default function UndoButton({
  component: Button = PillButton,
  undoWindow,
  showsAmount,
  showsCard,
  onPress,
  ...buttonProps
}) {
  const { t } = useLocale();
  const { formatNumber, joinParts } = useFormatters();
  const closeUndoWindow = useResults((results) => results.closeUndoWindow);
  const seconds = useCountdown({
    deadlineMs: undoWindow.expiresAtMs,
    durationMs: UNDO_WINDOW_MS,
    onExpire: () => closeUndoWindow(undoWindow.operation.id),
  });
  const values = {
    time: formatCountdown(seconds),
    amount: formatNumber(getPaymentTotalMinor(undoWindow.operation)),
  };
  const label = showsAmount ? t("result.undoAmount", values) : t("result.undo", values);
  return (
    <Button
      variant="tint"
      icon={Undo2Icon}
      label={showsCard ? joinParts(label, t("card.name", { name: undoWindow.cardName })) : label}
      actionKey={undoWindow.operation.id}
      onPress={() => onPress(undoWindow)}
      {...buttonProps}
    />
  );
}
