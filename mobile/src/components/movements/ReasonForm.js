import { zodResolver } from "@hookform/resolvers/zod";
import { reasonSchema } from "@naqra/domain/schemas/fields";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useLocale } from "../../hooks/useLocale.js";
import { useManagerOperation } from "../../hooks/useManagerOperation.js";
import { useTheme } from "../../hooks/useTheme.js";
import ReasonField from "../fields/ReasonField.js";
import ButtonRow from "../ui/ButtonRow.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

const formSchema = z.object({ reason: reasonSchema });

/** Asks a manager for a reason, and books the operation of `operationFields` with it. */
export default function ReasonForm({
  operationFields,
  description,
  confirmLabel,
  onSend,
  onBooked,
  onCancel,
}) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { runAction, isPending } = useManagerOperation({ onSend });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: "" },
  });
  const submitForm = handleSubmit((values) =>
    runAction({ ...operationFields, ...values }, onBooked),
  );

  return (
    <Panel>
      <Typography variant="badge" color={colors.secondaryStrong}>
        {description}
      </Typography>
      <ReasonField control={control} autoFocus />
      <ButtonRow>
        <PillButton
          variant="outline"
          label={t("common.goBack")}
          isDisabled={isPending}
          onPress={onCancel}
        />
        <PillButton
          variant="danger"
          isLarge={false}
          label={confirmLabel}
          isLoading={isPending}
          onPress={submitForm}
        />
      </ButtonRow>
    </Panel>
  );
}
