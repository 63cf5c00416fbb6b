import { zodResolver } from "@hookform/resolvers/zod";
import { reasonSchema } from "@naqra/domain/schemas/fields";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import AmountField from "../../../components/fields/AmountField.js";
import ReasonField from "../../../components/fields/ReasonField.js";
import ValueRow from "../../../components/lists/ValueRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ErrorNotice from "../../../components/ui/ErrorNotice.js";
import Notice from "../../../components/ui/Notice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import Typography from "../../../components/ui/Typography.js";
import { useMovement } from "../../../hooks/queries/movements.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useFormGuard } from "../../../hooks/useFormGuard.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useManagerOperation } from "../../../hooks/useManagerOperation.js";
import { useToast } from "../../../hooks/useToast.js";

function createFormSchema({ amountMinor }) {
  return z.object({
    correctedAmountMinor: z.int().refine((correctedMinor) => correctedMinor !== amountMinor),
    reason: reasonSchema,
  });
}

/** Replaces the amount of the top-up `route.params.movement` with what the guest really paid. */
export default function CorrectTopupScreen({ route }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, joinParts } = useFormatters();
  const showToast = useToast();
  const { data: latestMovement } = useMovement(route.params.movement.id);
  // After a lost response, the latest balance may already include this correction.
  const movement = latestMovement?.isReversible ? latestMovement : route.params.movement;
  const correction = useManagerOperation({ isErrorInline: true });
  const { runAction, isPending, error } = correction;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(movement)),
    defaultValues: { correctedAmountMinor: null, reason: "" },
  });
  const { field, fieldState } = useController({ control, name: "correctedAmountMinor" });
  const leaveAfterSave = useFormGuard(formState.isDirty, correction);
  const hasAmount = field.value !== null;
  const balanceMinor = movement.cardBalanceMinor - movement.amountMinor + field.value;
  const debtMinor = movement.cardPromoMinor - balanceMinor;

  const submitForm = handleSubmit((values) =>
    runAction({ type: "topup_void", refMovementId: movement.id, ...values }, () => {
      showToast(t("correction.done"));
      leaveAfterSave();
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      {!error && hasAmount && debtMinor > 0 && (
        <Notice
          tone="warning"
          message={t("correction.debt", { amount: formatAmountWithSymbol(debtMinor) })}
        />
      )}
      <PillButton label={t("correction.confirm")} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <ScreenLayout
      title={t("correction.title")}
      subtitle={joinParts(t("card.name", { name: movement.cardName }), movement.staffName)}
      footer={footer}
    >
      <Panel>
        <AmountField
          label={t("correction.amount")}
          hint={t("correction.amountHint")}
          errorText={fieldState.error && t("correction.invalidAmount")}
          amountMinor={field.value}
          onChange={field.onChange}
        />
        <ReasonField control={control} />
      </Panel>
      <Panel hasRows>
        <ValueRow label={t("correction.recorded")} amountMinor={movement.amountMinor} />
        <ValueRow label={t("correction.balanceNow")} amountMinor={movement.cardBalanceMinor} />
        {hasAmount && (
          <ValueRow label={t("correction.balanceAfter")} amountMinor={balanceMinor} isTotal />
        )}
      </Panel>
      <Typography variant="caption" isCentered>
        {t("correction.hint")}
      </Typography>
    </ScreenLayout>
  );
}
