import { MANAGER_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";
import { useLocale } from "../../hooks/useLocale.js";
import { useReviewText } from "../../hooks/useReviewText.js";
import { useToast } from "../../hooks/useToast.js";
import ReasonForm from "./ReasonForm.js";

export default function ReversalForm({ movement, onSend, onCancel }) {
  const { t } = useLocale();
  const showToast = useToast();
  const { describeReversal } = useReviewText();
  return (
    <ReasonForm
      operationFields={{
        type: MANAGER_COMPENSATION_TYPES[movement.type],
        refMovementId: movement.id,
      }}
      description={describeReversal(movement)}
      confirmLabel={t("movement.confirmReversal")}
      onSend={onSend}
      onBooked={() => showToast(t("movement.reversed"))}
      onCancel={onCancel}
    />
  );
}
