import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_REASON_LENGTH } from "@naqra/domain/limits";
import { reasonSchema } from "@naqra/domain/schemas/fields";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useMovementReversal } from "../../hooks/queries/movements.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReviewText } from "../../hooks/useReviewText.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useToast } from "../../hooks/useToast.js";
import ButtonRow from "../ui/ButtonRow.js";
import FormField from "../ui/FormField.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

const formSchema = z.object({ reason: reasonSchema });

export default function ReversalForm({ movement, onCancel }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const showToast = useToast();
  const reversal = useMovementReversal(movement);
  const { describeReversal } = useReviewText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: "" },
  });
  const submitForm = handleSubmit((values) =>
    reversal.runAction(values, () => showToast(t("movement.reversed"))),
  );

  return (
    <Panel>
      <Typography variant="badge" color={colors.secondaryStrong}>
        {describeReversal(movement)}
      </Typography>
      <FormField
        control={control}
        name="reason"
        label={t("movement.reason")}
        errorText={t("validation.reason")}
        maxLength={MAX_REASON_LENGTH}
        autoFocus
      />
      <ButtonRow>
        <PillButton
          variant="outline"
          isLarge
          label={t("common.cancel")}
          isDisabled={reversal.isPending}
          onPress={onCancel}
        />
        <PillButton
          variant="danger"
          label={t("movement.confirmReversal")}
          isLoading={reversal.isPending}
          onPress={submitForm}
        />
      </ButtonRow>
    </Panel>
  );
}
